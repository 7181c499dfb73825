import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceField, FormSection, PersonField, SwitchField, TextField } from '..';
import { INCIDENT_TYPE_LABELS, listOptions, SEVERITY_DISPLAY } from '../../constants/labels/incidents';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { InstantField } from './InstantField';
import { MAX_PHOTO_COUNT, PhotoGallery } from './PhotoGallery';

const TYPE_OPTIONS = Object.entries(INCIDENT_TYPE_LABELS).map(([value, label]) => ({ value, label }));
const SEVERITY_OPTIONS = listOptions(SEVERITY_DISPLAY);

function PhotosField({ control }) {
  const { files } = useServices();
  const { field } = useController({ control, name: 'photos' });

  function removePhoto(photo) {
    field.onChange(field.value.filter(({ id }) => id !== photo.id));
    files.deleteLocalFile(photo.file);
  }

  return (
    <PhotoGallery
      photos={field.value}
      onAdd={(photos) => field.onChange([...field.value, ...photos])}
      onRemove={removePhoto}
    />
  );
}

/** `isLocked` ignores touches, since an edit made while the report is being sent would be lost. */
export function IncidentFormFields({ control, participantOptions, isLocked }) {
  const severity = useWatch({ control, name: 'severity' });

  return (
    <View style={[styles.sections, isLocked && styles.locked]}>
      <FormSection title="Who, when and where">
        <PersonField
          required
          control={control}
          name="participantId"
          label="Participant"
          icon="account-heart-outline"
          people={participantOptions}
          emptyMessage="No participants to choose from"
        />
        <InstantField control={control} name="occurredAt" />
        <TextField
          required
          control={control}
          name="location"
          label="Location"
          icon="map-marker-outline"
          returnKeyType="done"
        />
      </FormSection>
      <FormSection title="What happened">
        <ChoiceField required control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <ChoiceField
          required
          control={control}
          name="severity"
          label="Severity"
          options={SEVERITY_OPTIONS}
          hint={SEVERITY_DISPLAY[severity]?.hint ?? 'If you’re not sure, choose the higher one.'}
        />
        <TextField
          required
          multiline
          control={control}
          name="description"
          label="Description"
          hint="What you saw and heard. You can add more later."
        />
        <TextField
          control={control}
          name="witnesses"
          label="Witnesses"
          icon="account-multiple-outline"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </FormSection>
      <FormSection title="What you did">
        <TextField
          required
          multiline
          minLineCount={2}
          control={control}
          name="actionsTaken"
          label="Immediate actions"
        />
        <SwitchField control={control} name="emergencyServices" label="Emergency services were called" />
      </FormSection>
      <FormSection title="Photos" trailing={`Optional, up to ${MAX_PHOTO_COUNT}`}>
        <PhotosField control={control} />
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  locked: { pointerEvents: 'none' },
});

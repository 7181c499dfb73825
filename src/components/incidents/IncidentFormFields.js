import { useController, useWatch } from 'react-hook-form';

import { ChoiceField, FormSection, PersonField, SwitchField, TextField } from '..';
import { INCIDENT_TYPE_DISPLAY, listOptions, SEVERITY_DISPLAY } from '../../constants/labels/incidents';
import { useServices } from '../../contexts/ServicesContext';
import { InstantField } from './InstantField';
import { MAX_PHOTO_COUNT, PhotoGallery } from './PhotoGallery';

const TYPE_OPTIONS = listOptions(INCIDENT_TYPE_DISPLAY);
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

export function IncidentFormFields({ control, participantOptions }) {
  const severity = useWatch({ control, name: 'severity' });

  return (
    <>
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
          selectTextOnFocus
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
          segmented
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
    </>
  );
}

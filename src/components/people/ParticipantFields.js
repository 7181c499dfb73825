import { FormSection, TextField } from '..';
import { PERSON_FIELD_LABELS } from '../../constants/labels/people';
import { PARTICIPANT_CHARACTER_LIMITS } from '../../utils/peopleForms';
import { CoordinatesField } from '../participants/CoordinatesField';

const PROPER_NOUN_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false };

/** The sections of the participant form. */
export function ParticipantFields({ form, hasFutureShifts }) {
  const { control, getFieldState, setFocus, setValue } = form;
  const getFieldProps = (name) => ({
    control,
    name,
    label: PERSON_FIELD_LABELS[name],
    characterLimit: PARTICIPANT_CHARACTER_LIMITS[name],
  });

  // Saved coordinates belong to the saved address. Ones entered in this form are kept.
  function clearSavedCoordinates() {
    if (!getFieldState('coordinates').isDirty) {
      setValue('coordinates', '', { shouldDirty: true });
    }
  }

  return (
    <>
      <FormSection title="Details">
        <TextField
          {...getFieldProps('name')}
          {...PROPER_NOUN_INPUT_PROPS}
          required
          icon="account-heart-outline"
          onNext={() => setFocus('ndisNumber')}
        />
        <TextField
          {...getFieldProps('ndisNumber')}
          icon="card-account-details-outline"
          hint="Only coordinators can see this."
          keyboardType="number-pad"
          onNext={() => setFocus('address')}
        />
      </FormSection>
      <FormSection title="Home">
        <TextField
          {...getFieldProps('address')}
          {...PROPER_NOUN_INPUT_PROPS}
          required
          icon="map-marker-outline"
          hint={
            hasFutureShifts
              ? 'Upcoming shifts at this address move with it.'
              : 'Include the suburb, for directions.'
          }
          onChangeText={clearSavedCoordinates}
          onNext={() => setFocus('suburb')}
        />
        <TextField
          {...getFieldProps('suburb')}
          {...PROPER_NOUN_INPUT_PROPS}
          icon="home-city-outline"
          hint="Cover offers show this instead of the address."
          onNext={() => setFocus('coordinates')}
        />
        <CoordinatesField control={control} name="coordinates" />
      </FormSection>
      <FormSection title="Support">
        <TextField
          {...getFieldProps('safetyAlerts')}
          multiline
          minLineCount={2}
          placeholder="Peanut allergy: EpiPen is in the top drawer"
          hint="One on each line."
        />
        <TextField
          {...getFieldProps('supportSummary')}
          multiline
          placeholder="What a worker should know before their first shift"
        />
      </FormSection>
      <FormSection title="In an emergency">
        <TextField
          {...getFieldProps('emergencyContactName')}
          {...PROPER_NOUN_INPUT_PROPS}
          icon="account-outline"
          onNext={() => setFocus('emergencyContactPhone')}
        />
        <TextField
          {...getFieldProps('emergencyContactPhone')}
          icon="phone-outline"
          keyboardType="phone-pad"
          autoComplete="off"
        />
      </FormSection>
    </>
  );
}

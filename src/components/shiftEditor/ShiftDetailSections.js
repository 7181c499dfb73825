import { useWatch } from 'react-hook-form';

import { FormSection, TextField } from '..';
import { CoordinatesField } from '../participants/CoordinatesField';

/** The address and the notes. Coordinates are asked for only away from the participant's own address. */
export function ShiftDetailSections({ form, participants }) {
  const { control, setFocus, setValue } = form;
  const [participantId, address] = useWatch({ control, name: ['participantId', 'address'] });
  const participant = participants.find(({ id }) => id === participantId);
  const isOtherAddress = address.trim() !== '' && address.trim() !== participant?.address;

  return (
    <>
      <FormSection title="Where">
        <TextField
          required
          control={control}
          name="address"
          label="Address"
          icon="map-marker-outline"
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={() => setValue('coordinates', '', { shouldDirty: true })}
          onNext={() => setFocus('notes')}
        />
        {isOtherAddress && <CoordinatesField control={control} name="coordinates" />}
      </FormSection>
      <FormSection title="For the worker">
        <TextField
          multiline
          control={control}
          name="notes"
          label="Notes"
          minLineCount={2}
          placeholder="What’s planned, or what to bring"
        />
      </FormSection>
    </>
  );
}

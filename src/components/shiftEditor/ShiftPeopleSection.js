import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { FormSection, Notice, PersonField } from '..';
import { NO_WORKER_NAME } from '../../utils/rosterRows';

export function ShiftPeopleSection({ form, users, participants }) {
  const navigation = useNavigation();
  const { control, getValues, setValue } = form;
  const [participantId, workerId] = useWatch({ control, name: ['participantId', 'workerId'] });
  const selectableParticipants = participants.filter(({ id, active }) => active || id === participantId);
  const selectableWorkers = users.filter(
    ({ id, role, active }) => (active && role === 'worker') || id === workerId,
  );
  const findAddress = (id) => participants.find((participant) => participant.id === id)?.address;

  // An address that the coordinator typed is kept.
  function followParticipantAddress(nextParticipantId) {
    const address = getValues('address').trim();
    if (address === '' || address === findAddress(participantId)) {
      setValue('address', findAddress(nextParticipantId), { shouldDirty: true, shouldValidate: true });
      setValue('coordinates', '', { shouldDirty: true });
    }
  }

  return (
    <FormSection title="Who">
      {selectableParticipants.length === 0 && (
        <Notice
          message="Add a participant before you roster a shift."
          action={{ label: 'Add participant', onPress: () => navigation.navigate('ParticipantEditor', {}) }}
        />
      )}
      <PersonField
        required
        control={control}
        name="participantId"
        label="Participant"
        icon="account-heart-outline"
        people={selectableParticipants.map(({ id, name, address }) => ({ id, name, description: address }))}
        emptyMessage="No participants yet"
        onChange={followParticipantAddress}
      />
      <PersonField
        control={control}
        name="workerId"
        label="Worker"
        people={selectableWorkers}
        noneLabel={NO_WORKER_NAME}
      />
    </FormSection>
  );
}

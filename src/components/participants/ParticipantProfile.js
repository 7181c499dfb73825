import { Card, Divider, Text } from '..';
import { PersonHeading } from '../people/PersonHeading';
import { AddressRow } from './AddressRow';
import { DeactivatedParticipantNotice } from './DeactivatedParticipantNotice';
import { SafetyAlertsNotice } from './SafetyAlertsNotice';
import { SupportSummaryCard } from './SupportSummaryCard';

function formatNdisNumber(ndisNumber) {
  return ndisNumber.match(/\d{3}/g).join(' ');
}

/** The cards above a participant's timeline. */
export function ParticipantProfile({ participant, isCoordinator }) {
  return (
    <>
      <Card featured>
        <PersonHeading name={participant.name}>
          {participant.ndisNumber && (
            <Text
              selectable
              tabular
              tone="secondary"
            >{`NDIS ${formatNdisNumber(participant.ndisNumber)}`}</Text>
          )}
        </PersonHeading>
        <Divider />
        <AddressRow destination={participant} />
      </Card>
      <SafetyAlertsNotice participant={participant} />
      {isCoordinator && !participant.active && <DeactivatedParticipantNotice participant={participant} />}
      <SupportSummaryCard participant={participant} />
    </>
  );
}

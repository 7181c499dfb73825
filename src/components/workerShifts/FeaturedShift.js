import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '..';
import { useClockRecorder } from '../../hooks/useClockRecorder';
import { useShiftActions } from '../../hooks/useShiftActions';
import { getAvailableClockKind } from '../../utils/clockState';
import { ClockStatus } from '../clock/ClockStatus';
import { LocationAccessNotice } from '../clock/LocationAccessNotice';
import { RoundClockButton } from '../clock/RoundClockButton';
import { FeaturedShiftCard } from './FeaturedShiftCard';
import { OtherShiftCard } from './OtherShiftCard';

/** The current or next `shift` with the round clock button, then `otherShifts` with their own buttons. */
export function FeaturedShift({ shift, otherShifts, now }) {
  const { recordClockEvent, failedKind } = useClockRecorder();
  const { caseNoteAction, incidentAction } = useShiftActions(shift);
  // After a tap the button changes in the first frame, and what surrounds it follows in the next.
  const deferredShift = useDeferredValue(shift);

  return (
    <>
      <FeaturedShiftCard shift={deferredShift} now={now} />
      <RoundClockButton shift={shift} now={now} onClock={recordClockEvent} />
      <ClockStatus shift={deferredShift} failedKind={failedKind} />
      {deferredShift.status === 'in_progress' && (
        <Row wrap gap="md">
          <Button variant="outlined" style={styles.action} {...caseNoteAction} />
          <Button variant="outlined" style={styles.action} {...incidentAction} />
        </Row>
      )}
      {otherShifts.map((otherShift) => (
        <OtherShiftCard key={otherShift.id} shift={otherShift} now={now} onClock={recordClockEvent} />
      ))}
      <LocationAccessNotice canClockIn={getAvailableClockKind(shift, now) === 'in'} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

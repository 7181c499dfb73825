import { useClockRecorder } from '../../hooks/useClockRecorder';
import { ClockStatus } from '../clock/ClockStatus';
import { InlineClockButton } from '../clock/InlineClockButton';
import { CaseNoteOffer } from './CaseNoteOffer';

/** The main action of the shift detail screen: the clock button, then the offer to write a case note. */
export function ShiftFooter({ shift, now }) {
  const { recordClockEvent, failedKind } = useClockRecorder();

  return (
    <>
      <ClockStatus shift={shift} failedKind={failedKind} />
      {shift.status === 'completed' ? (
        <CaseNoteOffer shift={shift} />
      ) : (
        <InlineClockButton shift={shift} now={now} onClock={recordClockEvent} />
      )}
    </>
  );
}

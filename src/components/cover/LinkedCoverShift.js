import { useNavigation } from '@react-navigation/native';

import { Notice, QueryState } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { isAwaitingWorker } from '../../utils/coverRows';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { ExpandedCoverCard } from './ExpandedCoverCard';

function describeResolution({ status, workerName }) {
  if (status === 'cancelled') {
    return { tone: 'neutral', icon: 'cancel', title: 'This shift was cancelled' };
  }
  if (status === 'missed') {
    return { tone: 'danger', title: `${workerName} missed this shift` };
  }
  if (workerName) {
    return { tone: 'success', title: `Covered by ${workerName}` };
  }
  return { tone: 'danger', title: 'This shift ended without cover' };
}

/** The shift that an alert or the shift editor opened, or what became of it. */
export function LinkedCoverShift({ query, now }) {
  if (query.error?.code === 'not_found') {
    return <Notice tone="neutral" icon="eye-off-outline" title="This shift is no longer available" />;
  }
  return (
    <QueryState compact query={query}>
      {(shift) =>
        isAwaitingWorker(shift, now) ? (
          <ExpandedCoverCard shift={shift} now={now} />
        ) : (
          <ResolutionNotice shift={shift} now={now} />
        )
      }
    </QueryState>
  );
}

function ResolutionNotice({ shift, now }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <Notice
      announce
      {...describeResolution(shift)}
      message={`${shift.participantName}\n${formatShiftTimes(shift, now, timeZone)}`}
      action={{
        label: 'Open shift',
        onPress: () => navigation.navigate('ShiftEditor', { shiftId: shift.id }),
      }}
    />
  );
}

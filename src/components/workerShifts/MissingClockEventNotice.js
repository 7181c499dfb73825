import { useNavigation } from '@react-navigation/native';

import { Notice } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate } from '../../utils/dateTimeFormat';

/** For a `shift` whose clock window closed without a clock-in or a clock-out. It leads to a correction. */
export function MissingClockEventNotice({ shift }) {
  const navigation = useNavigation();
  const dateText = formatDate(getLocalDate(shift.start, useTimeZone()));
  const hasClockIn = shift.status === 'in_progress';

  return (
    <Notice
      tone="warning"
      icon="timer-off-outline"
      title={`${hasClockIn ? 'No clock-out' : 'No clock-in'} on ${dateText}`}
      message={
        hasClockIn
          ? `Tell your coordinator when you finished with ${shift.participantName}, so you’re paid for it.`
          : 'If you worked this shift, tell your coordinator your times, so you’re paid for it.'
      }
      action={{
        label: 'Fix times',
        onPress: () => navigation.navigate('TimesheetEntry', { shiftId: shift.id }),
      }}
    />
  );
}

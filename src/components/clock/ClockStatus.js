import { Notice, Text } from '..';
import { CLOCK_KIND_DISPLAY } from '../../constants/labels/clockEvents';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatLatestClockEvent } from '../../utils/clockText';

/** The result of the last tap, shown beside a clock button: a failed local write, or the recorded time. */
export function ClockStatus({ shift, failedKind }) {
  const statusText = formatLatestClockEvent(shift, useTimeZone());

  if (failedKind) {
    return (
      <Notice
        announce
        tone="danger"
        title={`Your ${CLOCK_KIND_DISPLAY[failedKind].noun.toLowerCase()} wasn’t saved`}
        message="This phone couldn’t store it. Free up some space and tap again, or tell your coordinator the time."
      />
    );
  }
  return (
    statusText && (
      <Text tone="secondary" centered tabular>
        {statusText}
      </Text>
    )
  );
}

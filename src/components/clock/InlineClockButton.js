import { Button } from '..';
import { CLOCK_KIND_DISPLAY } from '../../constants/labels/clockEvents';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getAvailableClockKind } from '../../utils/clockState';
import { describeClockInOpening } from '../../utils/clockText';

/** RoundClockButton's counterpart for a card or a footer. Other props go to the enabled Button. */
export function InlineClockButton({ shift, now, onClock, ...buttonProps }) {
  const timeZone = useTimeZone();
  const kind = getAvailableClockKind(shift, now);
  if (!kind) {
    return (
      <Button disabled icon="lock-clock" label={describeClockInOpening(shift, now, timeZone).sentence} />
    );
  }

  const { action, icon, tone } = CLOCK_KIND_DISPLAY[kind];
  return (
    <Button label={action} icon={icon} tone={tone} onPress={() => onClock(shift, kind)} {...buttonProps} />
  );
}

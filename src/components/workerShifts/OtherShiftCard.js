import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow, Tag } from '..';
import { CLOCK_KIND_DISPLAY } from '../../constants/labels/clockEvents';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getAvailableClockKind } from '../../utils/clockState';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { InlineClockButton } from '../clock/InlineClockButton';

const TAG_BY_KIND = {
  in: { label: 'Up next', icon: 'clock-outline', tone: 'info' },
  out: { label: 'Still clocked in', icon: 'progress-clock', tone: 'warning' },
};

/** A shift that can be clocked in or out while another one has the round button. */
export function OtherShiftCard({ shift, now, onClock }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const kind = getAvailableClockKind(shift, now);

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={shift.participantName} />}
        title={shift.participantName}
        subtitle={formatShiftTimes(shift, now, timeZone)}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <Tag {...TAG_BY_KIND[kind]} />
      </ListRow>
      <InlineClockButton
        shift={shift}
        now={now}
        onClock={onClock}
        variant="outlined"
        aria-label={`${CLOCK_KIND_DISPLAY[kind].action}, ${shift.participantName}`}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Avatar, Card, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useRosterLayout } from '../../hooks/useRosterLayout';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatRowTotal } from '../../utils/rosterRows';
import { describeRosterCell } from '../../utils/rosterText';
import { RosterCell } from './RosterCell';

/** One person's strip of seven cells. */
export const RosterWeekRow = memo(function RosterWeekRow({ row, days, view, now, onPressCell }) {
  const theme = useTheme();
  const timeZone = useTimeZone();
  const { stripStyle } = useRosterLayout();
  const avatarProps = row.personId === null ? { icon: 'help', tone: 'warning' } : { name: row.name };

  return (
    <Card padded={false} style={styles.card}>
      <Row style={styles.header}>
        <Avatar size={28} {...avatarProps} />
        <Text role="heading" aria-level={2} variant="cardTitle" style={styles.name}>
          {row.name}
        </Text>
        <Text tone="secondary">{formatRowTotal(row)}</Text>
      </Row>
      <View style={stripStyle}>
        {row.shiftsByDay.map((shifts, dayIndex) => (
          <RosterCell
            key={dayIndex}
            label={describeRosterCell({
              name: row.name,
              dayLabel: days[dayIndex].label,
              shifts,
              view,
              now,
              timeZone,
            })}
            shifts={shifts}
            canAddShift={row.isActive}
            now={now}
            timeZone={timeZone}
            theme={theme}
            onPress={() => onPressCell(row, dayIndex)}
          />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 5 },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  name: { flex: 1 },
});

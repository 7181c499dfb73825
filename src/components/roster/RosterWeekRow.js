import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '..';
import { useRosterLayout } from '../../hooks/useRosterLayout';
import { useTimeZone } from '../../hooks/useTimeZone';
import { describeRosterCell } from '../../utils/rosterText';
import { RosterCell } from './RosterCell';
import { RosterRowHeader } from './RosterRowHeader';

/** One person's strip of seven cells. */
export const RosterWeekRow = memo(function RosterWeekRow({ row, days, view, now, onPressCell }) {
  const theme = useTheme();
  const timeZone = useTimeZone();
  const { stripStyle } = useRosterLayout();

  return (
    <Card padded={false} style={styles.card}>
      <RosterRowHeader row={row} />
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
});

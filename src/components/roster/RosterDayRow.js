import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Text } from '..';
import { SPACING } from '../../constants/theme';
import { formatRowTotal } from '../../utils/rosterRows';
import { RosterShiftRow } from './RosterShiftRow';

/** One person's shifts on one day. It replaces the week strip at large font scales. */
export function RosterDayRow({ row, dayIndex, view, now, onOpenShift, onAddShift }) {
  return (
    <Card padded={false}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {row.name}
        </Text>
        <Text variant="caption" tone="secondary">{`${formatRowTotal(row)} this week`}</Text>
      </View>
      {row.shiftsByDay[dayIndex].map((shift) => (
        <Fragment key={shift.id}>
          <Divider />
          <RosterShiftRow shift={shift} view={view} now={now} onPress={() => onOpenShift(shift)} />
        </Fragment>
      ))}
      {row.isActive && (
        <>
          <Divider />
          <Button
            variant="text"
            icon="plus"
            label="Add shift"
            aria-label={`Add shift for ${row.name}`}
            onPress={() => onAddShift(row, dayIndex)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconRow, SectionTitle } from '..';
import { SPACING } from '../../constants/theme';
import { UPCOMING_DAY_COUNT } from '../../utils/homeShifts';
import { ShiftRow } from './ShiftRow';

const FIRST_FRAME_SHIFT_COUNT = 3;

// Memoised so that a tap on the clock button does not render the list again.
const UpcomingShiftCard = memo(function UpcomingShiftCard({ shift }) {
  const navigation = useNavigation();

  return (
    <Card padded={false}>
      <ShiftRow shift={shift} onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })} />
    </Card>
  );
});

export function UpcomingShifts({ shifts }) {
  // The cards below the fold are left out of the first frame, so the clock button appears sooner.
  const renderedCount = useDeferredValue(Infinity, FIRST_FRAME_SHIFT_COUNT);

  return (
    <View style={styles.list}>
      <SectionTitle title={`Next ${UPCOMING_DAY_COUNT} days`} />
      {shifts.slice(0, renderedCount).map((shift) => (
        <UpcomingShiftCard key={shift.id} shift={shift} />
      ))}
      {shifts.length === 0 && (
        <Card>
          <IconRow icon="calendar-blank-outline" tone="secondary">
            No other shifts rostered yet.
          </IconRow>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});

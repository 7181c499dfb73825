import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '..';
import { RADIUS, SPACING } from '../../constants/theme';
import { useRosterLayout } from '../../hooks/useRosterLayout';
import { formatDate } from '../../utils/dateTimeFormat';

/** The column headings. Screen readers skip them, since every cell names its own day. */
export function RosterDayHeader({ days, today }) {
  const { colors } = useTheme();
  const { screenMargin, stripStyle } = useRosterLayout();
  const todayStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <View aria-hidden style={[stripStyle, styles.header, { marginHorizontal: screenMargin }]}>
      {days.map(({ date }, dayIndex) => (
        <View key={dayIndex} style={[styles.day, date === today && todayStyle]}>
          <Text variant="caption" tone={date === today ? 'info' : 'default'}>
            {formatDate(date, 'weekday')}
          </Text>
          <Text variant="bodyStrong" tone={date === today ? 'info' : 'default'}>
            {formatDate(date, 'day')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
});

import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '..';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { addLocalDays, getWeekRange } from '../../utils/dateTimeCalendar';
import { formatDate, formatDateRange } from '../../utils/dateTimeFormat';

function getPeriod(unit, date) {
  if (unit === 'day') {
    return { from: date, to: date, dayCount: 1, label: formatDate(date, 'short') };
  }
  const { from, to } = getWeekRange(date);
  return { from, to, dayCount: daysInWeek, label: formatDateRange(from, to) };
}

/** Steps `date` by one `unit` ('week' or 'day'), jumps to a picked date, or returns to `today`. */
export function RosterNavigator({ unit, date, today, onChange }) {
  const { PickerDialog } = useServices().dateTimePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const period = getPeriod(unit, date);
  const year = date.slice(0, 4);
  const label =
    today.startsWith(year) || period.label.includes(year) ? period.label : `${period.label} ${year}`;
  const includesToday = period.from <= today && today <= period.to;

  function jumpToDate(pickedDate) {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <Row spread style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        onPress={() => onChange(addLocalDays(date, -period.dayCount))}
      />
      <Row style={styles.period}>
        <Touchable
          aria-label={`${label}, go to a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.dateButton}
        >
          <Text variant="cardTitle" centered maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
          <Icon name="menu-down" tone="default" />
        </Touchable>
        {!includesToday && (
          <IconButton
            icon="calendar-today"
            tone="primary"
            label="Go to today"
            onPress={() => onChange(today)}
          />
        )}
      </Row>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        onPress={() => onChange(addLocalDays(date, period.dayCount))}
      />
      {isPickerOpen && (
        <PickerDialog
          mode="date"
          title="Go to a date"
          value={date}
          onConfirm={jumpToDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  navigator: { gap: 0, marginHorizontal: -SPACING.xs, marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  period: { flexShrink: 1, gap: 0 },
  dateButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});

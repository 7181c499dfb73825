import { StyleSheet, View } from 'react-native';

import { ListRow, ShiftStatusTag, Text } from '..';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate, formatTimeRange } from '../../utils/dateTimeFormat';

// The last part of an address, unless it starts with a street number as in "Unit 4, 12 Smith St".
const SUBURB_PATTERN = /,\s*[^\d\s,][^,]*$/;

/** One of the worker's shifts with its date. Other props go to ListRow. */
export function ShiftRow({ shift, ...rowProps }) {
  const timeZone = useTimeZone();
  const date = getLocalDate(shift.start, timeZone);
  const timeRange = formatTimeRange(shift.start, shift.end, timeZone);
  const statusLabel = SHIFT_STATUS_DISPLAY[shift.status].label;
  const addressWithoutSuburb = shift.address.replace(SUBURB_PATTERN, '');

  return (
    <ListRow
      aria-label={`${shift.participantName}, ${formatDate(date, 'long')}, ${timeRange}, ${statusLabel}`}
      title={shift.participantName}
      subtitle={`${timeRange} · ${addressWithoutSuburb}`}
      leading={
        <View style={styles.date}>
          <Text variant="caption" tone="secondary">
            {formatDate(date, 'weekday')}
          </Text>
          <Text variant="screenTitle">{formatDate(date, 'day')}</Text>
        </View>
      }
      {...rowProps}
    >
      {shift.status !== 'scheduled' && <ShiftStatusTag status={shift.status} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'center', minWidth: SPACING.xxl },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ENTRY_FIELD_DISPLAY } from '../../constants/labels/timesheets';
import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCorrectTimes } from '../../hooks/useTimesheets';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockTime, formatClockTimes } from '../../utils/timesheetFormat';
import { Button, Card, Columns, IconRow, SaveNotice, Text, useSnackbar } from '..';

const CORRECTION_REASON = 'Overlapped another shift';

function getSuggestionLabel({ suggestedTimes, clockedInAt, date }, timeZone) {
  return suggestedTimes.clockIn === clockedInAt
    ? `End at ${formatClockTime(suggestedTimes.clockOut, timeZone, date)}`
    : `Start at ${formatClockTime(suggestedTimes.clockIn, timeZone, date)}`;
}

/** Names the entry that blocks this one's approval, and offers the correction that removes the overlap. */
export function OverlapCard({ entry, isCoordinator }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const correction = useCorrectTimes({ onSuccess: () => showSnackbar('Hours corrected') });
  const { shiftId, workerId, version, overlappingEntry, suggestedTimes } = entry;

  function applySuggestion() {
    correction.mutate({ shiftId, workerId, version, ...suggestedTimes, reason: CORRECTION_REASON });
  }

  return (
    <Card title="Overlaps another shift" edgeTone={ENTRY_FIELD_DISPLAY.hasOverlap.tone}>
      <Text tone="secondary">
        The same time can’t be paid twice, so one of the two needs correcting first.
      </Text>
      <IconRow icon="clock-outline">
        {formatClockTimes(overlappingEntry.start, overlappingEntry.end, timeZone, entry.date)} with{' '}
        {overlappingEntry.participantName}
      </IconRow>
      <SaveNotice error={correction.error} errorTitle="Not corrected" onRetry={applySuggestion} />
      <Columns gap="sm" style={styles.buttons}>
        <Button
          variant="outlined"
          label="Other shift"
          onPress={() => navigation.push('TimesheetEntry', { shiftId: overlappingEntry.shiftId, workerId })}
        />
        {isCoordinator && suggestedTimes && (
          <Button
            label={getSuggestionLabel(entry, timeZone)}
            loading={correction.isPending}
            disabled={!isOnline}
            onPress={applySuggestion}
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.xs },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Columns,
  DetailRow,
  Divider,
  IconRow,
  Row,
  Screen,
  ShiftStatusTag,
  StaleDataNotice,
  Text,
} from '..';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getMinutesBetween } from '../../utils/dateTime';
import {
  formatClockChange,
  formatDateTime,
  formatDuration,
  formatShiftTimes,
} from '../../utils/dateTimeFormat';
import { NO_WORKER_NAME } from '../../utils/rosterRows';
import { formatNoticeGiven } from '../../utils/shiftEditorText';
import { ShiftHistory } from '../timesheets/ShiftHistory';
import { SeriesSummary } from './SeriesSummary';

function CancellationCard({ shift, timeZone }) {
  return (
    <Card title="Cancellation">
      <DetailRow
        label="Who asked"
        value={shift.cancellationRequestedBy === 'participant' ? 'Participant' : 'Provider'}
      />
      <DetailRow label="When" value={formatDateTime(shift.cancelledAt, timeZone, 'short')} />
      <DetailRow label="Notice given" value={formatNoticeGiven(shift.cancelledAt, shift.start)} />
    </Card>
  );
}

function ClockTimesCard({ shift, timeZone }) {
  const formatClockTime = (instant) =>
    instant ? formatDateTime(instant, timeZone, 'short') : 'Not recorded';

  return (
    <Card title="Clock times">
      <DetailRow label="Clock-in" value={formatClockTime(shift.clockedInAt)} />
      <DetailRow label="Clock-out" value={formatClockTime(shift.clockedOutAt)} />
      <Text variant="caption" tone="secondary">
        This shift can no longer be edited. Correct its hours on the timesheet.
      </Text>
    </Card>
  );
}

/** The coordinator's screen for a shift that has started, was missed or was cancelled. */
export function ReadOnlyShift({ shiftQuery, onDuplicate }) {
  const shift = shiftQuery.data;
  const navigation = useNavigation();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const hasTimesheet = shift.status !== 'cancelled';
  const clockChange = formatClockChange(shift, timeZone);

  const footer = (
    <Columns>
      <Button variant="outlined" label="Duplicate" onPress={onDuplicate} />
      {hasTimesheet && (
        <Button
          label="View timesheet"
          onPress={() => navigation.navigate('TimesheetEntry', { shiftId: shift.id })}
        />
      )}
    </Columns>
  );

  return (
    <Screen title="Shift" footer={footer} onRefresh={shiftQuery.refetch}>
      <StaleDataNotice query={shiftQuery} />
      <Card featured>
        <Row spread wrap>
          <ShiftStatusTag status={shift.status} />
          <Text tone="secondary">{`${formatDuration(getMinutesBetween(shift.start, shift.end))} rostered`}</Text>
        </Row>
        <Row gap="md">
          <Avatar name={shift.participantName} size={48} />
          <View style={styles.heading}>
            <Text variant="featured" tone="primary">
              {shift.participantName}
            </Text>
            <Text variant="bodyStrong" tabular>
              {formatShiftTimes(shift, now, timeZone)}
            </Text>
          </View>
        </Row>
        <Divider />
        <IconRow icon="account-outline">{shift.workerName ?? NO_WORKER_NAME}</IconRow>
        <IconRow icon="map-marker-outline">{shift.address}</IconRow>
        {clockChange && <IconRow icon="clock-alert-outline">{clockChange}</IconRow>}
        {shift.notes !== '' && <IconRow icon="text">{shift.notes}</IconRow>}
      </Card>
      {shift.series && <SeriesSummary series={shift.series} />}
      {hasTimesheet && <ClockTimesCard shift={shift} timeZone={timeZone} />}
      {shift.cancelledAt && <CancellationCard shift={shift} timeZone={timeZone} />}
      <ShiftHistory shiftId={shift.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';

import {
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
import { CANCELLATION_REQUESTER_LABELS } from '../../constants/labels/shiftEditor';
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
import { PersonHeading } from '../people/PersonHeading';
import { ShiftHistory } from '../timesheets/ShiftHistory';
import { SeriesSummary } from './SeriesSummary';

function CancellationCard({ shift, timeZone }) {
  return (
    <Card title="Cancellation">
      <DetailRow label="Who asked" value={CANCELLATION_REQUESTER_LABELS[shift.cancellationRequestedBy]} />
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
        Correct these times on the timesheet.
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
        <PersonHeading name={shift.participantName}>
          <Text variant="bodyStrong" tabular>
            {formatShiftTimes(shift, now, timeZone)}
          </Text>
        </PersonHeading>
        <Divider />
        <IconRow icon="account-outline">{shift.workerName ?? NO_WORKER_NAME}</IconRow>
        <IconRow icon="map-marker-outline">{shift.address}</IconRow>
        {clockChange && <IconRow icon="sun-clock-outline">{clockChange}</IconRow>}
        {shift.notes !== '' && <IconRow icon="text">{shift.notes}</IconRow>}
      </Card>
      {shift.series && <SeriesSummary series={shift.series} />}
      {hasTimesheet && <ClockTimesCard shift={shift} timeZone={timeZone} />}
      {shift.cancelledAt && <CancellationCard shift={shift} timeZone={timeZone} />}
      <ShiftHistory shiftId={shift.id} />
    </Screen>
  );
}

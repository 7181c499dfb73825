import { ListRow, ShiftStatusTag, Tag } from '..';
import { SCREENING_EXPIRED_DISPLAY } from '../../constants/labels/people';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimeRange } from '../../utils/dateTimeFormat';
import { getCounterpartName } from '../../utils/rosterText';
import { getDisplayStatus } from '../../utils/shiftStatus';

/** A shift in the list of one person's day. */
export function RosterShiftRow({ shift, view, now, ...rowProps }) {
  const timeZone = useTimeZone();

  return (
    <ListRow
      title={formatTimeRange(shift.start, shift.end, timeZone)}
      subtitle={getCounterpartName(shift, view)}
      {...rowProps}
    >
      <ShiftStatusTag status={getDisplayStatus(shift, now)} />
      {shift.screeningExpired && <Tag {...SCREENING_EXPIRED_DISPLAY} />}
    </ListRow>
  );
}

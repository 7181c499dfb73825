import { UNAVAILABILITY_REASON_DISPLAY } from '../constants/labels/cover';
import { getLocalDate } from './dateTime';
import { getWeekStart } from './dateTimeCalendar';
import { formatHours } from './dateTimeFormat';
import { getFirstName } from './names';
import { formatCount } from './text';

const MAX_LISTED_NAMES = 3;
const NO_BREAK_SPACE = '\u00a0';

function preventWrapping(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns "Tom Walsh can’t attend · illness" or "Tom Walsh has time off". */
export function formatUnavailability({ workerName, reason, isTimeOff }) {
  if (isTimeOff) {
    return `${workerName} has time off`;
  }
  return `${workerName} can’t attend · ${UNAVAILABILITY_REASON_DISPLAY[reason].label.toLowerCase()}`;
}

/** Returns "14 shifts with Ruby · 23 h this week". */
export function formatCandidateFigures({ completedShiftCount, weekMinutes }, shift, now, timeZone) {
  const firstName = getFirstName(shift.participantName);
  const history =
    completedShiftCount > 0
      ? `${formatCount(completedShiftCount, 'shift')} with ${firstName}`
      : `New to ${firstName}`;
  const isCurrentWeek =
    getWeekStart(getLocalDate(shift.start, timeZone)) === getWeekStart(getLocalDate(now, timeZone));
  const hours = `${formatHours(weekMinutes)} ${isCurrentWeek ? 'this' : 'that'} week`;
  return `${history} · ${preventWrapping(hours)}`;
}

/** Returns "Noah Patel, Mia Rossi, Jack Lee and 2 more". */
export function formatNames(people) {
  const names = people.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const otherCount = people.length - names.length;
  return otherCount > 0
    ? `${names.join(', ')} ${preventWrapping(`and ${otherCount} more`)}`
    : names.join(', ');
}

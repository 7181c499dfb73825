import { daysInWeek } from 'date-fns/constants';

import {
  addLocalDays,
  getDaysBetween,
  getIsoWeekday,
  getWeekStart,
} from '../../../src/utils/dateTimeCalendar';
import { getShiftTimeValues, resolveShiftTimes } from '../../../src/utils/shiftTimes';
import { assignShiftFields, insertShift } from '../shiftRecords';

/** Returns the `{ start, end }` of each repeat of `firstShift`. */
function listOccurrences(firstShift, { intervalWeeks, weekdays, untilDate }, timeZone) {
  const timeValues = getShiftTimeValues(firstShift, timeZone);
  const firstWeekStart = getWeekStart(timeValues.date);
  const occurrences = [];
  for (let date = timeValues.date; date <= untilDate; date = addLocalDays(date, 1)) {
    const weekIndex = Math.floor(getDaysBetween(firstWeekStart, date) / daysInWeek);
    if (weekIndex % intervalWeeks === 0 && weekdays.includes(getIsoWeekday(date))) {
      occurrences.push(resolveShiftTimes({ ...timeValues, date }, timeZone));
    }
  }
  return occurrences;
}

function listSeriesShifts({ params, getRecords }) {
  return getRecords('shifts').filter(({ seriesId }) => seriesId === params.seriesId);
}

function listFollowingShifts(context) {
  const fromShift = context.findRecord('shifts', context.body.fromShiftId);
  return listSeriesShifts(context).filter(({ start }) => Date.parse(start) >= Date.parse(fromShift.start));
}

/** Eligibility is not checked. A test arranges the `unfilledOccurrences` and `movedOccurrences` collections. */
function buildPreviewResponse(occurrences, { getRecords }) {
  return {
    shiftCount: occurrences.length,
    unfilledOccurrences: getRecords('unfilledOccurrences'),
    movedOccurrences: getRecords('movedOccurrences'),
  };
}

function buildChangeResponse(id, occurrences, context) {
  return { id, keptCount: 0, ...buildPreviewResponse(occurrences, context) };
}

export const shiftSeriesRoutes = [
  {
    method: 'POST',
    path: '/shift-series/preview',
    handle(context) {
      const { body, organisation } = context;
      return buildPreviewResponse(listOccurrences(body, body, organisation.timeZone), context);
    },
  },
  {
    method: 'POST',
    path: '/shift-series',
    status: 201,
    handle(context) {
      const { id, intervalWeeks, weekdays, untilDate, ...fields } = context.body;
      const series = { id, intervalWeeks, weekdays, untilDate };
      const occurrences = listOccurrences(fields, series, context.organisation.timeZone);
      occurrences.forEach((times) => insertShift({ ...fields, ...times, seriesId: id, series }, context));
      return buildChangeResponse(id, occurrences, context);
    },
  },
  {
    method: 'PATCH',
    path: '/shift-series/:seriesId',
    handle(context) {
      const {
        params,
        organisation: { timeZone },
        findRecord,
      } = context;
      const { fromShiftId, ...changes } = context.body;
      const timeValues = getShiftTimeValues({ ...findRecord('shifts', fromShiftId), ...changes }, timeZone);
      const shifts = listFollowingShifts(context);
      for (const shift of shifts) {
        const { date } = getShiftTimeValues(shift, timeZone);
        const times = resolveShiftTimes({ ...timeValues, date }, timeZone);
        assignShiftFields(shift, { ...changes, ...times, version: shift.version + 1 }, findRecord);
      }
      return buildChangeResponse(params.seriesId, shifts, context);
    },
  },
  {
    method: 'POST',
    path: '/shift-series/:seriesId/cancel',
    handle(context) {
      const { params, body, now } = context;
      const shifts = listFollowingShifts(context);
      for (const shift of shifts) {
        Object.assign(shift, {
          status: 'cancelled',
          cancelledAt: now.toISOString(),
          cancellationRequestedBy: body.requestedBy,
          version: shift.version + 1,
        });
      }
      return buildChangeResponse(params.seriesId, shifts, context);
    },
  },
  {
    method: 'POST',
    path: '/shift-series/:seriesId/extend',
    handle(context) {
      const shifts = listSeriesShifts(context);
      const [firstShift] = shifts;
      // The shifts of a series share one `series` object.
      const series = Object.assign(firstShift.series, context.body);
      const occurrences = listOccurrences(firstShift, series, context.organisation.timeZone).slice(
        shifts.length,
      );
      occurrences.forEach((times) =>
        insertShift({ ...firstShift, ...times, id: context.createId() }, context),
      );
      return buildChangeResponse(series.id, occurrences, context);
    },
  },
];

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { zKilometresRequest, zReasonRequest } from '../services/api/generated/schemas';
import { getLocalDate, getLocalTime, getMinutesBetween, resolveEditedInstant, toEpochMs } from './dateTime';
import { createFormResolver } from './formResolver';

export const REASON_CHARACTER_LIMIT = zReasonRequest.shape.reason.maxLength;

const FIELD_MESSAGES = { reason: 'Enter a reason.' };
const SKIPPED_TIME_MESSAGE = 'Daylight saving skips this time.';
const ONE_DECIMAL_PATTERN = /^\d+([.,]\d?)?$/;

const reasonFormSchema = z.looseObject({ reason: zReasonRequest.shape.reason });
const kilometresFormSchema = z.object({
  kilometres: z
    .string()
    .trim()
    .regex(ONE_DECIMAL_PATTERN)
    // The decimal pad of some phone languages has a comma and no point.
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(zKilometresRequest.shape.kilometres),
});

function getKilometresMessage({ code, maximum }) {
  return code === 'too_big' ? `Enter ${maximum} km or less.` : 'Enter a distance such as 12 or 12.5.';
}

export const reasonResolver = createFormResolver(reasonFormSchema, FIELD_MESSAGES);
export const kilometresResolver = zodResolver(kilometresFormSchema, { error: getKilometresMessage });

/** Returns the instants that a correction starts from: clocked, or else awaiting review, or else rostered. */
export function getInitialTimes(entry, now) {
  const findReviewTime = (kind) =>
    entry.clockEvents.find((event) => event.isAwaitingReview && event.kind === kind)?.effectiveTime;
  return {
    clockIn: entry.clockedInAt ?? findReviewTime('in') ?? entry.start,
    clockOut: entry.clockedOutAt ?? findReviewTime('out') ?? Math.min(toEpochMs(entry.end), toEpochMs(now)),
  };
}

export function buildCorrectionValues({ clockIn, clockOut, reason = '' }, timeZone) {
  return {
    clockInDate: getLocalDate(clockIn, timeZone),
    clockInTime: getLocalTime(clockIn, timeZone),
    clockOutDate: getLocalDate(clockOut, timeZone),
    clockOutTime: getLocalTime(clockOut, timeZone),
    reason,
  };
}

function readInstant(localDate, localTime, initialInstant, timeZone) {
  const instant = resolveEditedInstant(localDate, localTime, initialInstant, timeZone);
  return instant && new Date(instant);
}

/** Converts the correction form's `values` to Dates. A time that daylight saving skips is null. */
export function readCorrectionTimes(values, initialTimes, timeZone) {
  return {
    clockIn: readInstant(values.clockInDate, values.clockInTime, initialTimes.clockIn, timeZone),
    clockOut: readInstant(values.clockOutDate, values.clockOutTime, initialTimes.clockOut, timeZone),
  };
}

function findTimeIssue({ clockIn, clockOut }) {
  if (!clockIn || !clockOut) {
    return { path: [clockIn ? 'clockOutTime' : 'clockInTime'], message: SKIPPED_TIME_MESSAGE };
  }
  if (getMinutesBetween(clockIn, clockOut) <= 0) {
    return { path: ['clockOutTime'], message: 'Choose a time after the clock-in.' };
  }
  return null;
}

export function createCorrectionResolver(initialTimes, timeZone) {
  const schema = reasonFormSchema.superRefine((values, context) => {
    const issue = findTimeIssue(readCorrectionTimes(values, initialTimes, timeZone));
    if (issue) {
      context.addIssue({ code: 'custom', ...issue });
    }
  });
  return createFormResolver(schema, FIELD_MESSAGES);
}

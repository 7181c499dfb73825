import { z } from 'zod';

import { zCreateTimeOffRequest, zUnavailabilityRequest } from '../services/api/generated/schemas';
import { getRangeError } from './dateRange';
import { createFormResolver } from './formResolver';

export const NOTE_CHARACTER_LIMIT = zUnavailabilityRequest.shape.note.unwrap().unwrap().maxLength;

const FIELD_MESSAGES = {
  reason: 'Choose a reason.',
  workerId: 'Choose a worker.',
  from: 'Choose the first day.',
  to: 'Choose the last day.',
};

const timeOffSchema = zCreateTimeOffRequest
  .extend({ workerId: z.string() })
  .refine((range) => !getRangeError(range), { path: ['to'], error: ({ input }) => getRangeError(input) });

export const cantAttendResolver = createFormResolver(zUnavailabilityRequest, FIELD_MESSAGES);
export const timeOffResolver = createFormResolver(timeOffSchema, FIELD_MESSAGES);

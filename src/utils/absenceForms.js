import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { zCreateTimeOffRequest, zUnavailabilityRequest } from '../services/api/generated/schemas';
import { getRangeError } from './dateRange';
import { countCodePoints } from './text';

export const NOTE_CHARACTER_LIMIT = zUnavailabilityRequest.shape.note.unwrap().unwrap().maxLength;

const FIELD_MESSAGES = {
  reason: 'Choose a reason.',
  workerId: 'Choose a worker.',
  from: 'Choose the first day.',
  to: 'Choose the last day.',
};

// zod's max() counts UTF-16 code units, while the server counts code points.
const noteSchema = z
  .string()
  .refine(
    (note) => countCodePoints(note) <= NOTE_CHARACTER_LIMIT,
    `Use ${NOTE_CHARACTER_LIMIT} characters or fewer.`,
  );

const timeOffSchema = zCreateTimeOffRequest
  .extend({ workerId: z.string(), note: noteSchema })
  .refine((range) => !getRangeError(range), { path: ['to'], error: ({ input }) => getRangeError(input) });

function createResolver(schema) {
  return zodResolver(schema, { error: ({ path }) => FIELD_MESSAGES[path[0]] });
}

export const cantAttendResolver = createResolver(zUnavailabilityRequest.extend({ note: noteSchema }));
export const timeOffResolver = createResolver(timeOffSchema);

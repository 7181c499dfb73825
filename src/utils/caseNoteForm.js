import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { zCreateCaseNoteRequest } from '../services/api/generated/schemas';

const { category, body } = zCreateCaseNoteRequest.shape;

export const CASE_NOTE_CHARACTER_LIMIT = body.maxLength;

function getBodyMessage({ code }) {
  return code === 'too_big'
    ? `Use ${CASE_NOTE_CHARACTER_LIMIT.toLocaleString('en-AU')} characters or fewer.`
    : 'Write your note first.';
}

export const caseNoteResolver = zodResolver(z.object({ category, body: z.string().trim().pipe(body) }), {
  error: getBodyMessage,
});

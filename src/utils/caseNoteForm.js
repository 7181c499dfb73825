import { zCreateCaseNoteRequest } from '../services/api/generated/schemas';
import { createFormResolver } from './formResolver';

export const CASE_NOTE_CHARACTER_LIMIT = zCreateCaseNoteRequest.shape.body.maxLength;

export const caseNoteResolver = createFormResolver(
  zCreateCaseNoteRequest.pick({ category: true, body: true }),
  {
    body: 'Write your note first.',
  },
);

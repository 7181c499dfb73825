import { toEpochMs } from './dateTime';
import { matchesSearch } from './text';

export function matchesNoteFilters(caseNote, { category, search }) {
  return (!category || caseNote.category === category) && matchesSearch(caseNote.body, search);
}

/** Adds `author`'s queued notes that `fetchedNotes` lacks, and sorts the result newest first. */
export function mergePendingNotes(fetchedNotes, pendingNotes, author) {
  const fetchedIds = new Set(fetchedNotes.map(({ id }) => id));
  return pendingNotes
    .filter(({ id }) => !fetchedIds.has(id))
    .map((note) => ({ ...note, authorId: author.id, authorName: author.name }))
    .concat(fetchedNotes)
    .sort((first, second) => toEpochMs(second.createdAt) - toEpochMs(first.createdAt));
}

/** A queued note has no `editableUntil`, so it is read-only until the server has it. */
export function canEditCaseNote(caseNote, userId, now) {
  const { authorId, editableUntil } = caseNote;
  return authorId === userId && Boolean(editableUntil) && toEpochMs(now) < toEpochMs(editableUntil);
}

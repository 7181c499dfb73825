import { CLOCK_KIND_DISPLAY } from '../constants/labels/clockEvents';

const CASE_NOTE_DISPLAY = { noun: 'Case note', icon: 'note-edit-outline' };

/** Returns the `noun` and `icon` of a queue entry. */
export function getEntryDisplay({ type, payload }) {
  return type === 'clockEvent' ? CLOCK_KIND_DISPLAY[payload.kind] : CASE_NOTE_DISPLAY;
}

/** Returns the subject of a sentence about `entries`: "Your clock-in" or "3 items". */
export function formatEntrySubject(entries) {
  return entries.length === 1
    ? `Your ${getEntryDisplay(entries[0]).noun.toLowerCase()}`
    : `${entries.length} items`;
}

/** Returns "Your clock-in is saved on this phone." or "3 items are saved on this phone." */
export function formatSavedEntries(entries) {
  return `${formatEntrySubject(entries)} ${entries.length === 1 ? 'is' : 'are'} saved on this phone.`;
}

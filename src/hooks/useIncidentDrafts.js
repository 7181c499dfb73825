import { useDraftCollection } from './useDraftCollection';

/**
 * A report that has not been submitted. It is never sent automatically.
 *
 * @typedef {object} IncidentDraft
 * @property {string} id Becomes the incident's id, so a retry makes no second incident.
 * @property {string | null} shiftId
 * @property {string} [participantName]
 * @property {object} values The form's values.
 */

export function useIncidentDrafts() {
  const { records, saveRecord, removeRecord } = useDraftCollection('incident');
  return { drafts: records, saveDraft: saveRecord, removeDraft: removeRecord };
}

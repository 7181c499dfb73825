export const caseNoteErrorMessages = {
  case_note_locked: 'The time for changing this note has passed. Add a new note instead.',
};

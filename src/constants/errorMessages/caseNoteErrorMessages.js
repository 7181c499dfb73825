export const caseNoteErrorMessages = {};

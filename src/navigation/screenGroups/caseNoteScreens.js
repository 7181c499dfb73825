export const caseNoteScreens = [];

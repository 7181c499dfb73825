export const caseNoteRoutes = [];

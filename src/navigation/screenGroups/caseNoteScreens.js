const roles = ['coordinator', 'worker'];

export const caseNoteScreens = [
  {
    name: 'Participant',
    roles,
    getComponent: () => require('../../screens/shared/ParticipantScreen').ParticipantScreen,
  },
  {
    name: 'CaseNoteEditor',
    roles,
    getComponent: () => require('../../screens/shared/CaseNoteEditorScreen').CaseNoteEditorScreen,
  },
];

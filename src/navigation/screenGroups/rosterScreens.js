export const rosterScreens = [
  {
    name: 'Roster',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/RosterScreen').RosterScreen,
    tab: { position: 1, label: 'Roster', icon: 'calendar-month-outline', focusedIcon: 'calendar-month' },
  },
  {
    name: 'ShiftEditor',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/ShiftEditorScreen').ShiftEditorScreen,
    // An alert for another shift then opens above an edited form instead of replacing it.
    getId: ({ params }) => (params?.shiftId && !params.isDuplicate ? params.shiftId : 'new'),
  },
];

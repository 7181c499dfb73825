export const rosterScreens = [
  {
    name: 'Roster',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/RosterScreen').RosterScreen,
    tab: { position: 1, label: 'Roster', icon: 'calendar-month-outline', focusedIcon: 'calendar-month' },
  },
];

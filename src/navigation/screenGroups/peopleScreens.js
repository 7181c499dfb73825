const roles = ['coordinator'];

export const peopleScreens = [
  {
    name: 'People',
    roles,
    getComponent: () => require('../../screens/coordinator/PeopleScreen').PeopleScreen,
    tab: { position: 5, label: 'People', icon: 'account-group-outline', focusedIcon: 'account-group' },
  },
  {
    name: 'UserEditor',
    roles,
    getComponent: () => require('../../screens/coordinator/UserEditorScreen').UserEditorScreen,
  },
  {
    name: 'InviteWorkers',
    roles,
    getComponent: () => require('../../screens/coordinator/InviteWorkersScreen').InviteWorkersScreen,
  },
  {
    name: 'ParticipantEditor',
    roles,
    getComponent: () => require('../../screens/coordinator/ParticipantEditorScreen').ParticipantEditorScreen,
  },
  {
    name: 'Import',
    roles,
    getComponent: () => require('../../screens/coordinator/ImportScreen').ImportScreen,
  },
];

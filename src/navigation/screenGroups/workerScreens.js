export const workerScreens = [
  {
    name: 'Home',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/WorkerHomeScreen').WorkerHomeScreen,
    tab: { position: 1, label: 'Home', icon: 'home-outline', focusedIcon: 'home' },
  },
  {
    name: 'ShiftDetail',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/ShiftDetailScreen').ShiftDetailScreen,
  },
  {
    name: 'UnsentItems',
    roles: ['worker', 'coordinator'],
    getComponent: () => require('../../screens/shared/UnsentItemsScreen').UnsentItemsScreen,
  },
];

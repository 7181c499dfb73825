import { useUnreadAlertCount } from '../../hooks/useAlerts';

const getComponent = () => require('../../screens/shared/AlertsScreen').AlertsScreen;

export const alertScreens = [
  {
    name: 'Alerts',
    roles: ['worker'],
    getComponent,
    tab: {
      position: 4,
      label: 'Alerts',
      icon: 'bell-outline',
      focusedIcon: 'bell',
      useBadgeCount: useUnreadAlertCount,
    },
  },
  { name: 'Alerts', roles: ['coordinator'], getComponent },
];

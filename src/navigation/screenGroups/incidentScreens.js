import { useOutstandingIncidentCount } from '../../hooks/useIncidents';

export const incidentScreens = [
  {
    name: 'Incidents',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/IncidentsScreen').IncidentsScreen,
    tab: {
      position: 3,
      label: 'Incidents',
      icon: 'shield-alert-outline',
      focusedIcon: 'shield-alert',
      useBadgeCount: useOutstandingIncidentCount,
    },
  },
  {
    name: 'IncidentForm',
    roles: ['coordinator', 'worker'],
    getComponent: () => require('../../screens/shared/IncidentFormScreen').IncidentFormScreen,
  },
  {
    name: 'IncidentDetail',
    roles: ['coordinator', 'worker'],
    getComponent: () => require('../../screens/shared/IncidentDetailScreen').IncidentDetailScreen,
  },
  {
    name: 'MyReports',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/MyReportsScreen').MyReportsScreen,
  },
  {
    name: 'PublicHolidays',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/PublicHolidaysScreen').PublicHolidaysScreen,
  },
];

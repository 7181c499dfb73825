import { useUnsentCount } from '../../hooks/useQueue';

export const accountScreens = [
  {
    name: 'More',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/MoreScreen').MoreScreen,
    tab: {
      position: 5,
      label: 'More',
      icon: 'dots-horizontal-circle-outline',
      focusedIcon: 'dots-horizontal-circle',
      useBadgeCount: useUnsentCount,
    },
  },
  {
    name: 'Settings',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/SettingsScreen').SettingsScreen,
  },
  {
    name: 'OrganisationEditor',
    roles: ['coordinator'],
    getComponent: () =>
      require('../../screens/coordinator/OrganisationEditorScreen').OrganisationEditorScreen,
  },
];

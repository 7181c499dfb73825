import { useCoverCount } from '../../hooks/useCover';
import { useOpenOfferCount } from '../../hooks/useOffers';

export const coverScreens = [
  {
    name: 'Cover',
    roles: ['coordinator'],
    getComponent: () => require('../../screens/coordinator/CoverBoardScreen').CoverBoardScreen,
    tab: {
      position: 2,
      label: 'Cover',
      icon: 'account-switch-outline',
      focusedIcon: 'account-switch',
      useBadgeCount: useCoverCount,
    },
  },
  {
    name: 'Offers',
    roles: ['worker'],
    getComponent: () => require('../../screens/worker/CoverOffersScreen').CoverOffersScreen,
    tab: {
      position: 2,
      label: 'Offers',
      icon: 'inbox-outline',
      focusedIcon: 'inbox',
      useBadgeCount: useOpenOfferCount,
    },
  },
  {
    name: 'TimeOff',
    roles: ['coordinator', 'worker'],
    getComponent: () => require('../../screens/shared/TimeOffScreen').TimeOffScreen,
  },
];

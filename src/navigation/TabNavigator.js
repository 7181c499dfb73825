import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadAlertCount } from '../hooks/useAlerts';
import { useCoverCount } from '../hooks/useCover';
import { useOutstandingIncidentCount } from '../hooks/useIncidents';
import { useOpenOfferCount } from '../hooks/useOffers';
import { useUnsentCount } from '../hooks/useQueue';
import { useSession } from '../hooks/useSession';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// A tab's `name` is both its route name and its label.
const TABS_BY_ROLE = {
  worker: [
    {
      name: 'Home',
      icon: 'home',
      getComponent: () => require('../screens/worker/WorkerHomeScreen').WorkerHomeScreen,
    },
    {
      name: 'Offers',
      icon: 'inbox',
      useBadgeCount: useOpenOfferCount,
      getComponent: () => require('../screens/worker/CoverOffersScreen').CoverOffersScreen,
    },
    {
      name: 'Hours',
      icon: 'clock',
      getComponent: () => require('../screens/worker/HoursScreen').HoursScreen,
    },
    {
      name: 'Alerts',
      icon: 'bell',
      useBadgeCount: useUnreadAlertCount,
      getComponent: () => require('../screens/shared/AlertsScreen').AlertsScreen,
    },
    {
      name: 'More',
      icon: 'dots-horizontal-circle',
      useBadgeCount: useUnsentCount,
      getComponent: () => require('../screens/worker/MoreScreen').MoreScreen,
    },
  ],
  coordinator: [
    {
      name: 'Roster',
      icon: 'calendar-month',
      getComponent: () => require('../screens/coordinator/RosterScreen').RosterScreen,
    },
    {
      name: 'Cover',
      icon: 'account-switch',
      useBadgeCount: useCoverCount,
      getComponent: () => require('../screens/coordinator/CoverBoardScreen').CoverBoardScreen,
    },
    {
      name: 'Incidents',
      icon: 'shield-alert',
      useBadgeCount: useOutstandingIncidentCount,
      getComponent: () => require('../screens/coordinator/IncidentsScreen').IncidentsScreen,
    },
    {
      name: 'Timesheets',
      icon: 'clock-check',
      getComponent: () => require('../screens/coordinator/TimesheetsScreen').TimesheetsScreen,
    },
    {
      name: 'People',
      icon: 'account-group',
      getComponent: () => require('../screens/coordinator/PeopleScreen').PeopleScreen,
    },
  ],
};

export function TabNavigator() {
  const tabs = TABS_BY_ROLE[useSession().user.role];

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

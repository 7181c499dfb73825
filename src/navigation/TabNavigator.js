import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSession } from '../hooks/useSession';
import { listTabScreens } from './screenRegistry';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const screens = listTabScreens(useSession().user.role);
  const tabs = screens.map(({ tab }) => tab);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {screens.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

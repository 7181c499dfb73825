import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { signInScreens } from './screenGroups/signInScreens';
import { listStackScreens } from './screenRegistry';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const TABS_SCREEN = { name: 'Tabs', getComponent: () => TabNavigator };

/** The tabs of `role` and the screens that cover them. Without `role`, the sign-in screens. */
export function RootStack({ role }) {
  const animation = useTheme().animation.scale === 0 ? 'none' : undefined;
  const screens = role ? [TABS_SCREEN, ...listStackScreens(role)] : signInScreens;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}>
      {screens.map(({ name, getComponent, getId }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} getId={getId} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AlertsBell } from '../components/alerts/AlertsBell';
import { Avatar } from '../components/Avatar';
import { ScreenHeader } from '../components/ScreenHeader';
import { Touchable } from '../components/Touchable';
import { RADIUS, SIZE } from '../constants/theme';
import { useSession } from '../hooks/useSession';

/** The `header` of every coordinator tab. */
export function CoordinatorHeader({ title }) {
  return <ScreenHeader title={title} left={<SettingsButton />} right={<AlertsBell />} />;
}

function SettingsButton() {
  const navigation = useNavigation();
  const { user } = useSession();

  return (
    <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')} style={styles.button}>
      <Avatar name={user.name} size={32} tone="info" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

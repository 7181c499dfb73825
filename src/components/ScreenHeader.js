import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MAX_PINNED_FONT_SCALE, SIZE, SPACING } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Leaves the screen. It is absent on a tab and on the first screen of a stack. */
export function BackButton({ icon = 'arrow-left', label = 'Back' }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.routes[0].key !== route.key);

  return isPushed ? <IconButton icon={icon} label={label} onPress={() => navigation.goBack()} /> : null;
}

/** A centred `title` between the `left` control (Back by default) and the `right` controls. */
export function ScreenHeader({ title, left = <BackButton />, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      {title ? (
        <Text
          role="heading"
          variant="screenTitle"
          centered
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.sm },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: SIZE.touchTarget },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '70%' },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** A red `count`, absent at 0. Screen readers skip it, so its control's name must include the count. */
export function Badge({ count, style }) {
  const { colors } = useTheme();
  if (!count) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.badge }, style]}>
      <Text variant="captionStrong" color={colors.onBadge} maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
  // Android scales lineHeight beyond maxFontSizeMultiplier.
  count: { lineHeight: undefined },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A card-shaped button with `icon` above `label`, for `<Columns gap="sm">`. With large text it is a row. */
export function ActionTile({ icon, label, onPress, tone = 'primary', disabled }) {
  const isLargeText = useIsLargeText();
  const contentTone = disabled ? 'secondary' : tone;

  return (
    <Card
      aria-label={label}
      padded={false}
      onPress={onPress}
      disabled={disabled}
      style={isLargeText ? styles.row : styles.tile}
    >
      <Icon name={icon} size={24} tone={contentTone} />
      <Text variant="bodyStrong" tone={contentTone} centered={!isLargeText} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});

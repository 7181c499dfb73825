import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A card-shaped button with `icon` above `label`, for `<Columns gap="sm">`. */
export function ActionTile({ icon, label, onPress, tone = 'primary', disabled }) {
  const contentTone = disabled ? 'secondary' : tone;

  return (
    <Card aria-label={label} padded={false} onPress={onPress} disabled={disabled} style={styles.tile}>
      <Icon name={icon} size={24} tone={contentTone} />
      <Text variant="bodyStrong" tone={contentTone} centered>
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
});

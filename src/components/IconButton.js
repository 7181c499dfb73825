import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../constants/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessible name. It should include `badgeCount`.
 * @param {() => void} props.onPress
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {number} [props.badgeCount]
 * @param {boolean} [props.disabled]
 */
export function IconButton({
  icon,
  label,
  tone = 'default',
  badgeCount,
  disabled,
  style,
  ...touchableProps
}) {
  return (
    <View style={[disabled && styles.disabled, style]}>
      <Touchable aria-label={label} disabled={disabled} style={styles.button} {...touchableProps}>
        <Icon name={icon} size={24} tone={tone} />
      </Touchable>
      <Badge count={badgeCount} style={styles.badge} />
    </View>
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
  disabled: { opacity: 0.38 },
  badge: { position: 'absolute', top: 3, right: 0 },
});

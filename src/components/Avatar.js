import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';
import { getInitials } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TONES = ['info', 'success', 'active'];
const FONT_SIZE_RATIO = 0.38;
const ICON_SIZE_RATIO = 0.52;

function getNameTone(name) {
  const hash = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length];
}

/**
 * A decorative circle with the initials of `name`, or with `icon`.
 *
 * @param {object} props
 * @param {string} [props.name]
 * @param {string} [props.icon]
 * @param {number} [props.size]
 * @param {import('../constants/theme').Tone} [props.tone] Defaults to a stable tone for `name`.
 */
export function Avatar({ name = '', icon, size = 40, tone = getNameTone(name) }) {
  const { tones } = useTheme();
  const initialsStyle = { fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size };

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} tone={tone} />
      ) : (
        <Text variant="cardTitle" tone={tone} allowFontScaling={false} style={initialsStyle}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

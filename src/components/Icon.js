import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { getForegroundColor } from '../constants/theme';

/**
 * A MaterialCommunityIcons glyph, hidden from screen readers unless it has a `label`.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {string} [props.color] A theme colour that overrides `tone`.
 * @param {string} [props.label]
 */
export function Icon({ name, size = 20, tone = 'secondary', color, label, style }) {
  const theme = useTheme();
  const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };

  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? getForegroundColor(theme, tone)}
      style={style}
      {...accessibilityProps}
    />
  );
}

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

import { getForegroundColor } from '../constants/theme';

/**
 * A MaterialCommunityIcons glyph, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {string} [props.color] A theme colour that overrides `tone`.
 */
export const Icon = memo(function Icon({ name, size = 20, tone = 'secondary', color, style }) {
  const theme = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getForegroundColor(theme, tone)}
      style={style}
    />
  );
});

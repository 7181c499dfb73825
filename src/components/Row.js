import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';

/**
 * A vertically centred row.
 *
 * @param {object} props
 * @param {string} [props.gap] A key of SPACING.
 * @param {boolean} [props.wrap] Continues on the next line, for tags and chips.
 * @param {boolean} [props.spread] Pushes the children to both ends.
 */
export function Row({ gap = 'sm', wrap, spread, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: SPACING[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
      {...viewProps}
    />
  );
}

/** Equal-width columns for buttons, fields or tiles. They stack at large font scales. */
export function Columns({ gap = 'md', style, children }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[!isLargeText && styles.columns, { gap: SPACING[gap] }, style]}>
      {Children.map(children, (child) => child && <View style={!isLargeText && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});

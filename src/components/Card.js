import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SHADOW, SPACING } from '../constants/theme';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

/**
 * A rounded surface with 8 between its children. Other props go to the View or Touchable.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {React.ReactNode} [props.trailing] Text or an element at the end of the title.
 * @param {boolean} [props.featured] The screen's main card: rounder and raised.
 * @param {import('../constants/theme').Tone} [props.tone] Fills the card.
 * @param {import('../constants/theme').Tone} [props.edgeTone] Colours the left edge.
 * @param {boolean} [props.padded] False for a card of ListRows and Dividers.
 * @param {() => void} [props.onPress] Makes the card one button, which must hold no other control.
 */
export function Card({
  title,
  trailing,
  featured,
  tone,
  edgeTone,
  padded = true,
  style,
  children,
  ...containerProps
}) {
  const { colors, tones } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const fillStyle = tone
    ? { backgroundColor: tones[tone].fill }
    : { backgroundColor: colors.surface, boxShadow: featured ? SHADOW.featured : SHADOW.card };
  const radiusStyle = featured ? styles.featured : styles.regular;

  return (
    <Container style={[radiusStyle, fillStyle, padded && styles.padded, style]} {...containerProps}>
      {edgeTone && (
        <View style={[StyleSheet.absoluteFill, styles.edgeClip, radiusStyle]}>
          <View style={[styles.edge, { backgroundColor: tones[edgeTone].text }]} />
        </View>
      )}
      {title && <SectionTitle title={title} trailing={trailing} style={styles.title} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  regular: { borderRadius: RADIUS.card },
  featured: { borderRadius: RADIUS.featured },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  title: { marginTop: 0 },
  edgeClip: { overflow: 'hidden', pointerEvents: 'none' },
  edge: { flex: 1, width: SPACING.xs },
});

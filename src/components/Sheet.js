import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { FadeIn } from './FadeIn';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

/**
 * A bottom sheet that stays above the keyboard and closes on Android's back button.
 * Its children mount when it opens. Keep an input's text in a TextField or in a child's state:
 * state from outside crosses the portal one render late, which moves the cursor.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {React.ReactNode} [props.footer] Actions that stay visible below the content.
 * @param {boolean} [props.scrollable] False gives a full-height, unpadded sheet for a list.
 */
export function Sheet({ visible, onDismiss, title, subtitle, footer, scrollable = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }

  const surfaceStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom };
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}
    >
      <FadeIn distance={SPACING.xxxl} style={[styles.sheet, !scrollable && styles.fill, surfaceStyle]}>
        <Row style={styles.header}>
          <View style={styles.heading}>
            <Text
              role="heading"
              aria-level={2}
              variant="screenTitle"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text tone="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" tone="secondary" onPress={onDismiss} />
        </Row>
        {scrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>{footer}</View>}
      </FadeIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fill: { flex: 1 },
  header: { alignItems: 'flex-start', padding: SPACING.sm, paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  heading: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: 1 },
});

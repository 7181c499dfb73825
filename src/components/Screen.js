import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { FadeIn } from './FadeIn';
import { FormScrollView } from './FormScrollView';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader } from './ScreenHeader';

const BottomPaddingContext = createContext(SPACING.lg);

/** Returns the padding that lets a list's last row scroll clear of the Screen's FAB and bottom inset. */
export function useScreenBottomPadding() {
  return useContext(BottomPaddingContext);
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, and a padded column with 12 between children.
 *
 * @param {object} props
 * @param {string} [props.title]
 * @param {React.ReactNode} [props.headerLeft] Defaults to Back on a pushed screen.
 * @param {React.ReactNode} [props.headerRight]
 * @param {React.ReactNode} [props.header] Replaces the whole header; `null` removes it.
 * @param {React.ReactNode} [props.toolbar] Stays below the header: a banner, tabs, search or filters.
 * @param {React.ReactNode} [props.footer] Stays above the keyboard and the bottom inset.
 * @param {React.ReactNode} [props.fab]
 * @param {() => Promise} [props.onRefresh] Enables pull to refresh.
 * @param {boolean} [props.scrollable] False leaves scrolling and padding to the child, such as a QueryList.
 * @param {object} [props.contentStyle]
 */
export function Screen({
  title,
  headerLeft,
  headerRight,
  header = <ScreenHeader title={title} left={headerLeft} right={headerRight} />,
  toolbar,
  footer,
  fab,
  onRefresh,
  scrollable = true,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.lg + (footer ? 0 : bottomInset) + (fab ? SIZE.fab + SPACING.lg : 0);
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: bottomInset + SPACING.md,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs a behavior too.
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, insetStyle]}>
        {header}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <FadeIn style={styles.fill}>
          {scrollable ? (
            <FormScrollView
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              style={styles.fill}
              contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
            >
              {children}
            </FormScrollView>
          ) : (
            <BottomPaddingContext.Provider value={paddingBottom}>
              <View style={[styles.fill, contentStyle]}>{children}</View>
            </BottomPaddingContext.Provider>
          )}
        </FadeIn>
        {fab}
      </View>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});

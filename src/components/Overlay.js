import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { FadeIn } from './FadeIn';
import { useHideSnackbar } from './Snackbar';

const OverlayContext = createContext(null);

/**
 * Renders open sheets and dialogs above `children`, which it hides from screen readers meanwhile.
 * Overlay content sees only the contexts that are provided above this host.
 */
export function OverlayHost({ children }) {
  const [openIds, setOpenIds] = useState([]);

  return (
    <OverlayContext.Provider value={{ openIds, setOpenIds }}>
      <Portal.Host>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext.Provider>
  );
}

/**
 * The modal layer of Sheet and ConfirmDialog. It is a portal because iOS cannot present a native
 * modal, such as a picker or the share sheet, while a sibling React Native Modal is open or closing.
 */
export function Overlay(props) {
  // A tapped notification can open another screen, which the portal would otherwise cover.
  return useIsFocused() ? <OverlayLayer {...props} /> : null;
}

function OverlayLayer({ label, onDismiss, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { openIds, setOpenIds } = useContext(OverlayContext);
  const hideSnackbar = useHideSnackbar();
  const id = useId();
  const isCovered = openIds.slice(0, -1).includes(id);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    hideSnackbar();
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [hideSnackbar, id, setOpenIds]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isCovered) {
        onDismiss();
      }
      return !isCovered;
    });
    return () => subscription.remove();
  }, [isCovered, onDismiss]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={!isCovered}
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={styles.layer}
      >
        <FadeIn distance={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
        </FadeIn>
        {/* The content pads the bottom inset, which the keyboard covers. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.content}
        >
          <View style={[styles.content, style]}>{children}</View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
});

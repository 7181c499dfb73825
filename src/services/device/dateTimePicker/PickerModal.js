import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '../../../constants/theme';

/** A native modal, so that it also opens above another sheet, with Cancel and OK around `title`. */
export function PickerModal({ title, onConfirm, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onDismiss}>
      <View onAccessibilityEscape={onDismiss} style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={styles.dismissArea}
          onPress={onDismiss}
        />
        <View style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <Button contentStyle={styles.button} onPress={onDismiss}>
              Cancel
            </Button>
            <Text role="heading" variant="titleMedium" style={styles.title}>
              {title}
            </Text>
            <Button contentStyle={styles.button} onPress={onConfirm}>
              OK
            </Button>
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dismissArea: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: SIZE.button },
});

import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { SaveNotice } from './SaveNotice';
import { Text } from './Text';

/**
 * Asks before an action. `children` go below the message.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.confirmDisabled]
 * @param {boolean} [props.isSaving]
 * @param {Error | null} [props.error] The failed action. The confirm button retries it.
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
  destructive,
  confirmDisabled,
  isSaving,
  error,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }

  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <FadeIn style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text
            role="heading"
            aria-level={2}
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          {children}
          <SaveNotice error={error} />
        </ScrollView>
        <Row wrap style={styles.actions}>
          <Button variant="text" label={cancelLabel} onPress={onDismiss} />
          <Button
            label={confirmLabel}
            tone={destructive ? 'danger' : 'primary'}
            loading={isSaving}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
        </Row>
      </FadeIn>
    </Overlay>
  );
}

/** Asks before unsaved input is thrown away. Takes `visible`, `onConfirm` and `onDismiss`. */
export function DiscardDialog(dialogProps) {
  return (
    <ConfirmDialog
      destructive
      title="Discard changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...dialogProps}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: SPACING.xl },
  dialog: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 400, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.xl, paddingTop: SPACING.md },
});

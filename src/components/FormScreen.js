import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardDialog } from './ConfirmDialog';
import { FormActions } from './FormActions';
import { Screen } from './Screen';
import { BackButton } from './ScreenHeader';

/**
 * A Screen with FormActions in its footer, which asks before an edited form is left.
 * Other props go to FormActions.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ReactNode} [props.headerRight]
 * @param {React.ReactNode} [props.toolbar]
 * @param {boolean} [props.isSaved] Lifts the confirmation, then leaves the screen. Navigating from a
 *   mutation's onSuccess instead would meet the confirmation.
 * @param {() => void} [props.onSaved] Replaces going back once `isSaved` is true.
 * @param {boolean} [props.hasUnsavedChanges] Overrides the form's `isDirty`.
 * @param {() => void} [props.onDiscard] Called when the user confirms leaving without saving.
 * @param {object} [props.leaveDialog] ConfirmDialog props that replace the wording of the confirmation.
 */
export function FormScreen({
  title,
  headerRight,
  toolbar,
  isSaved = false,
  onSaved,
  hasUnsavedChanges,
  onDiscard,
  leaveDialog,
  children,
  ...actionProps
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: actionProps.form.control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove((hasUnsavedChanges ?? isDirty) && !isSaved, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      title={title}
      headerLeft={<BackButton icon="close" label="Close" />}
      headerRight={headerRight}
      toolbar={toolbar}
      footer={<FormActions {...actionProps} isSaving={actionProps.isSaving || isSaved} />}
    >
      {children}
      <DiscardDialog
        {...leaveDialog}
        visible={blockedAction !== null}
        onConfirm={discardChanges}
        onDismiss={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardDialog } from './ConfirmDialog';
import { FormActions } from './FormActions';
import { Sheet } from './Sheet';

/**
 * A Sheet with FormActions in its footer, which asks before an edited form is dismissed.
 * Props other than Sheet's go to FormActions. The caller closes it after a successful save.
 * `hasUnsavedChanges` overrides the form's `isDirty`.
 */
export function FormSheet({
  visible,
  onDismiss,
  title,
  subtitle,
  hasUnsavedChanges,
  children,
  ...actionProps
}) {
  const { form } = actionProps;
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChanges() {
    setIsConfirmingDiscard(false);
    form.reset();
    onDismiss();
  }

  return (
    <>
      <Sheet
        visible={visible}
        onDismiss={(hasUnsavedChanges ?? isDirty) ? () => setIsConfirmingDiscard(true) : discardChanges}
        title={title}
        subtitle={subtitle}
        footer={<FormActions {...actionProps} />}
      >
        {children}
      </Sheet>
      <DiscardDialog
        visible={visible && isConfirmingDiscard}
        onConfirm={discardChanges}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

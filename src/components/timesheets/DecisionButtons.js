import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { reasonResolver } from '../../utils/timesheetForms';
import { Button, Columns, FormSheet, SaveNotice } from '..';
import { ReasonField } from './ReasonField';

/**
 * Accepts with one tap, or rejects after asking for a reason.
 *
 * @param {object} props
 * @param {object} props.variables Passed to either mutation. A rejection adds `reason`.
 * @param {object} props.acceptMutation
 * @param {object} props.rejectMutation
 * @param {string} props.rejectLabel
 * @param {string} props.rejectTitle The reason sheet's title and submit button.
 * @param {boolean} [props.disabled]
 */
export function DecisionButtons({
  variables,
  acceptMutation,
  rejectMutation,
  rejectLabel,
  rejectTitle,
  disabled,
}) {
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm({ resolver: reasonResolver, defaultValues: { reason: '' } });
  const isDisabled = !useIsOnline() || disabled;
  const sendAcceptance = () => acceptMutation.mutate(variables);

  function closeSheet() {
    setIsRejecting(false);
    form.reset();
    rejectMutation.reset();
  }

  return (
    <>
      <SaveNotice error={acceptMutation.error} errorTitle="Not accepted" onRetry={sendAcceptance} />
      <Columns gap="sm" style={styles.buttons}>
        <Button
          variant="outlined"
          label={rejectLabel}
          disabled={isDisabled || acceptMutation.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          icon="check"
          label="Accept"
          loading={acceptMutation.isPending}
          disabled={isDisabled}
          onPress={sendAcceptance}
        />
      </Columns>
      <FormSheet
        visible={isRejecting}
        title={rejectTitle}
        form={form}
        submitLabel={rejectTitle}
        isSaving={rejectMutation.isPending}
        error={rejectMutation.error}
        onSubmit={({ reason }) => rejectMutation.mutate({ ...variables, reason }, { onSuccess: closeSheet })}
        onDismiss={closeSheet}
      >
        <ReasonField autoFocus control={form.control} hint="The worker will see this." />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.xs },
});

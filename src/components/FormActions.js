import { useFormSubmit } from '../hooks/useFormSubmit';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { Columns } from './Row';
import { SaveNotice } from './SaveNotice';
import { Text } from './Text';

/**
 * A form's submit button with its saving, failed and offline states.
 *
 * @typedef {object} FormActionsProps
 * @property {object} form The result of react-hook-form's `useForm`.
 * @property {(values: object) => void} onSubmit Receives valid values. It must not reject: use `mutate`.
 * @property {string} submitLabel
 * @property {string} [submitIcon]
 * @property {string} [submitTone]
 * @property {boolean} [submitDisabled]
 * @property {string} [disabledReason] Shown while `submitDisabled` is true.
 * @property {boolean} [isSaving]
 * @property {Error | null} [error] The failed save. The fields of a 422 are marked.
 * @property {string} [errorTitle]
 * @property {boolean} [worksOffline] Keeps the button enabled offline.
 * @property {string} [offlineMessage]
 * @property {object} [secondaryAction] Props of an outlined Button beside the submit button.
 *
 * @param {FormActionsProps} props
 */
export function FormActions({
  form,
  onSubmit,
  submitLabel,
  submitIcon,
  submitTone,
  submitDisabled,
  disabledReason,
  isSaving,
  error,
  errorTitle = 'Not saved',
  worksOffline,
  offlineMessage = 'You’re offline. Reconnect to save.',
  secondaryAction,
}) {
  const isBlockedOffline = !useIsOnline() && !worksOffline;
  const { submitForm, isSubmitting, hasFieldErrors } = useFormSubmit({ form, onSubmit, error });

  return (
    <>
      <SaveNotice
        isOffline={isBlockedOffline}
        offlineMessage={offlineMessage}
        error={error}
        errorTitle={errorTitle}
        onRetry={submitDisabled ? undefined : submitForm}
      />
      {hasFieldErrors && !error && (
        <Text variant="captionStrong" tone="danger" centered>
          Check the fields marked above.
        </Text>
      )}
      {submitDisabled && disabledReason && (
        <Text variant="caption" tone="secondary" centered>
          {disabledReason}
        </Text>
      )}
      <Columns>
        {secondaryAction && <Button variant="outlined" disabled={isSaving} {...secondaryAction} />}
        <Button
          label={submitLabel}
          icon={submitIcon}
          tone={submitTone}
          loading={isSaving || isSubmitting}
          disabled={submitDisabled || isBlockedOffline}
          onPress={submitForm}
        />
      </Columns>
    </>
  );
}

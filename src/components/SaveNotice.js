import { MAX_PINNED_FONT_SCALE } from '../constants/theme';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';

/**
 * Says why an action is disabled (`isOffline`) or why it failed (`error`). Otherwise it renders nothing.
 * Retry is offered unless the API refused the request, which would be refused again.
 */
export function SaveNotice({
  isOffline,
  offlineMessage = 'You’re offline. Reconnect to do this.',
  error,
  errorTitle,
  onRetry,
}) {
  const errorMessage = useErrorMessage(error);

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={offlineMessage}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      />
    );
  }
  if (!error) {
    return null;
  }
  const canRetry = onRetry && error.isRetryable !== false;
  return (
    <Notice
      announce
      tone="danger"
      title={errorTitle}
      message={errorMessage}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      action={canRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimeSince } from '../../utils/dateTimeFormat';
import { Notice } from '../Notice';

/**
 * Renders nothing while online.
 *
 * @param {object} props
 * @param {string} [props.message] What still works, or why an action is disabled.
 * @param {number} [props.updatedAt] The `dataUpdatedAt` of the screen's query, shown as the cache's age.
 */
export function OfflineBanner(props) {
  return useIsOnline() ? null : <OfflineNotice {...props} />;
}

function OfflineNotice({ message = 'Showing what’s saved on this phone.', updatedAt }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const ageText = updatedAt ? `\nLast updated ${formatTimeSince(updatedAt, now, timeZone)}.` : '';

  return (
    <Notice tone="warning" icon="cloud-off-outline" title="You’re offline" message={message + ageText} />
  );
}

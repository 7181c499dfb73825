import { useCurrentTime } from '../hooks/useCurrentTime';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTimeZone } from '../hooks/useTimeZone';
import { formatTimeSince } from '../utils/dateTimeFormat';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonCards } from './Skeleton';

function getRetryAction(query) {
  return { label: 'Retry', loading: query.isFetching, onPress: () => query.refetch() };
}

/** Reports whether `query` has data to show. The query cache erases it once the API answers 403 or 404. */
export function hasQueryData(query) {
  return query.data !== undefined;
}

/** Says why `query` has no data, with Retry. */
export function LoadError({ query, compact }) {
  const message = useErrorMessage(query.error);
  const isOnline = useIsOnline();

  if (query.error?.isAccessDenied) {
    return (
      <EmptyState
        compact={compact}
        tone="neutral"
        icon="eye-off-outline"
        title="Not available"
        message={message}
      />
    );
  }
  return (
    <EmptyState
      compact={compact}
      tone="warning"
      icon={isOnline ? 'cloud-alert' : 'cloud-off-outline'}
      title="Couldn’t load this"
      message={message}
      action={{ icon: 'refresh', ...getRetryAction(query) }}
    />
  );
}

function DataAgeNotice({ query, isOnline }) {
  const age = formatTimeSince(query.dataUpdatedAt, useCurrentTime(), useTimeZone());

  return (
    <Notice
      tone="warning"
      icon={isOnline ? 'cloud-alert' : 'cloud-off-outline'}
      title={isOnline ? 'Couldn’t refresh' : 'You’re offline'}
      message={`Last updated ${age}.`}
      action={getRetryAction(query)}
    />
  );
}

/** Shows the age of `query`'s data while offline or after a failed refetch. Otherwise it renders nothing. */
export function StaleDataNotice({ query, hasOfflineBanner }) {
  const isOnline = useIsOnline();
  const isVisible = isOnline ? query.isError && !query.isFetchNextPageError : !hasOfflineBanner;
  return isVisible ? <DataAgeNotice query={query} isOnline={isOnline} /> : null;
}

/**
 * Renders a TanStack query: a skeleton, a failed load, or its data below a StaleDataNotice.
 *
 * @param {object} props
 * @param {object} props.query
 * @param {(data: *) => React.ReactNode} props.children
 * @param {React.ReactNode} [props.skeleton]
 * @param {boolean} [props.compact] For one section of a screen. It implies `hasOfflineBanner`.
 * @param {boolean} [props.hasOfflineBanner] The screen says elsewhere that it is offline.
 */
export function QueryState({
  query,
  compact,
  skeleton = <SkeletonCards count={compact ? 1 : 4} lineCount={2} />,
  hasOfflineBanner = compact,
  children,
}) {
  if (!hasQueryData(query)) {
    return query.isError ? <LoadError query={query} compact={compact} /> : skeleton;
  }

  return (
    <>
      <StaleDataNotice query={query} hasOfflineBanner={hasOfflineBanner} />
      {children(query.data)}
    </>
  );
}

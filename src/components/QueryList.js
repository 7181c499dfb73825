import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Notice } from './Notice';
import { PullToRefresh } from './PullToRefresh';
import { hasQueryData, QueryState } from './QueryState';
import { useScreenBottomPadding } from './Screen';
import { SkeletonCards } from './Skeleton';

// By default FlashList holds the visible row still, which hides a row that is added at the top.
const KEEP_SCROLL_OFFSET = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

function NextPageState({ query }) {
  if (query.isFetchingNextPage) {
    return <SkeletonCards count={1} />;
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Couldn’t load more"
      action={{ label: 'Retry', onPress: () => query.fetchNextPage() }}
    />
  );
}

/**
 * A FlashList with QueryState's states, pull to refresh, and paging for an infinite query.
 * It is the child of a `<Screen scrollable={false}>`. Other props go to FlashList.
 *
 * @param {object} props
 * @param {object} props.query
 * @param {object[] | undefined} props.items The rows, keyed by `id` unless `keyExtractor` is given.
 * @param {(info: { item: object, index: number }) => React.ReactElement} props.renderItem
 * @param {React.ReactNode} props.empty Shown when the loaded list has no rows.
 * @param {React.ReactNode} [props.header] Scrolls with the rows and is shown in every state.
 * @param {React.ReactNode} [props.footer]
 * @param {React.ReactNode} [props.skeleton]
 * @param {() => Promise} [props.onRefresh] Defaults to refetching `query`.
 * @param {boolean} [props.hasOfflineBanner]
 */
export function QueryList({
  query,
  items = [],
  empty,
  header,
  footer,
  skeleton = <SkeletonCards avatar count={6} />,
  onRefresh = query.refetch,
  hasOfflineBanner,
  contentContainerStyle,
  ...listProps
}) {
  const paddingBottom = useScreenBottomPadding();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={hasQueryData(query) ? items : []}
      keyExtractor={(item) => item.id}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ ...styles.content, paddingBottom, ...contentContainerStyle }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          <QueryState query={query} skeleton={skeleton} hasOfflineBanner={hasOfflineBanner}>
            {() => items.length === 0 && empty}
          </QueryState>
          {/* An empty sibling adds the gap beside the rows only when the section has content. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={styles.section}>
          <View />
          <NextPageState query={query} />
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  section: { gap: SPACING.md },
  separator: { height: SPACING.sm },
});

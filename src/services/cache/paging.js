/** The options of an infinite query over the API's `{ items, nextCursor }` pages. */
export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/** Returns the items of every loaded page, and none before the first has loaded. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

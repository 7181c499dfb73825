import { EmptyState } from '..';

/** The result of a search that finds no person. */
export function NoMatches() {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Check the spelling, or try fewer words."
    />
  );
}

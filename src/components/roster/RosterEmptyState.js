import { EmptyState } from '..';
import { NoMatches } from '../people/NoMatches';

/** Explains a roster with no rows: the search, the status filters, or a week without shifts. */
export function RosterEmptyState({ searchText, statuses, onClearFilters, onCreateShift }) {
  if (searchText !== '') {
    return <NoMatches />;
  }
  if (statuses.length > 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="None this week"
        message="No shifts match the filters you’ve chosen."
        action={{ label: 'Show all shifts', variant: 'outlined', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title="No shifts rostered yet"
      message="Add a one-off shift, or one that repeats each week."
      action={{ label: 'Create shift', icon: 'plus', onPress: onCreateShift }}
    />
  );
}

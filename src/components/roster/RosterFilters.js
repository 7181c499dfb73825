import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, IconButton, Row, SearchField } from '..';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { SPACING } from '../../constants/theme';
import { filterShiftsByStatus } from '../../utils/rosterRows';

const FILTER_STATUSES = ['needs_cover', 'unfilled'];

/** The status filters with their counts in `shifts`, and a name search that opens in their place. */
export function RosterFilters({
  shifts,
  now,
  view,
  statuses,
  onChangeStatuses,
  searchText,
  onChangeSearchText,
}) {
  const [isSearchOpen, setIsSearchOpen] = useState(searchText !== '');

  function toggleStatus(status) {
    onChangeStatuses(
      statuses.includes(status) ? statuses.filter((other) => other !== status) : [...statuses, status],
    );
  }

  // The search hides the chips, so a filter that stayed on would remove rows for no visible reason.
  function openSearch() {
    onChangeStatuses([]);
    setIsSearchOpen(true);
  }

  function closeSearch() {
    onChangeSearchText('');
    setIsSearchOpen(false);
  }

  if (isSearchOpen) {
    return (
      <Row>
        <SearchField
          autoFocus
          label={`Search ${view}s`}
          value={searchText}
          onChangeText={onChangeSearchText}
          style={styles.fill}
        />
        <Button variant="text" label="Cancel" aria-label="Cancel search" onPress={closeSearch} />
      </Row>
    );
  }

  return (
    <Row style={styles.filters}>
      <Row wrap style={[styles.fill, styles.chips]}>
        {FILTER_STATUSES.map((status) => {
          const { label, icon, tone } = SHIFT_STATUS_DISPLAY[status];
          const count = filterShiftsByStatus(shifts, [status], now).length;
          return (
            <Chip
              key={status}
              label={count > 0 ? `${label} ${count}` : label}
              icon={icon}
              tone={count > 0 ? tone : 'neutral'}
              selected={statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          );
        })}
      </Row>
      <IconButton icon="magnify" label="Search" onPress={openSearch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { gap: 0, marginRight: -SPACING.xs },
  chips: { rowGap: 0 },
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, SearchField, SectionTitle, Sheet } from '..';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { buildCandidateRows } from '../../utils/coverRows';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { NoMatches } from '../people/NoMatches';
import { CandidateRow } from './CandidateRow';

/** A searchable list of every active worker for `shift`. */
export function CandidateSheet({ visible, onDismiss, shift, candidates, now, onAssign }) {
  const subtitle = `${shift.participantName}\n${formatShiftTimes(shift, now, useTimeZone())}`;

  return (
    <Sheet scrollable={false} visible={visible} title="All workers" subtitle={subtitle} onDismiss={onDismiss}>
      <CandidateList shift={shift} candidates={candidates} now={now} onAssign={onAssign} />
    </Sheet>
  );
}

function CandidateList({ candidates, ...rowProps }) {
  const [searchText, setSearchText] = useState('');

  function renderRow({ item: { type, heading, candidate } }) {
    return type === 'heading' ? (
      <SectionTitle {...heading} style={styles.heading} />
    ) : (
      <CandidateRow candidate={candidate} {...rowProps} />
    );
  }

  return (
    <>
      <SearchField
        label="Search workers"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={buildCandidateRows(candidates, searchText)}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          candidates.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState icon="account-group-outline" title="No active workers yet" />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { marginTop: SPACING.md },
});

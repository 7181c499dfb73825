import { useRef, useState } from 'react';
import { View } from 'react-native';

import { ChoiceChips, EmptyState, QueryList, SearchField, SectionTitle, SkeletonCards } from '..';
import { CASE_NOTE_CATEGORY_OPTIONS } from '../../constants/labels/caseNotes';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useParticipantTimeline } from '../../hooks/useParticipantTimeline';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { CaseNoteCard } from '../caseNotes/CaseNoteCard';
import { IncidentCard } from '../incidents/IncidentCard';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const ALL_OPTION = { value: 'all', label: 'All' };
const INCIDENTS_OPTION = {
  value: 'incidents',
  label: 'Incidents',
  icon: 'shield-alert-outline',
  tone: 'danger',
};

function EmptyTimeline({ isFiltered, onClearFilters }) {
  return isFiltered ? (
    <EmptyState
      compact
      icon="magnify"
      tone="neutral"
      title="Nothing matches"
      action={{ label: 'Show everything', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      compact
      icon="note-text-outline"
      title="No case notes yet"
      message="Notes from each shift build up here."
    />
  );
}

/** A paged, searchable list of a participant's records, below `children`. It fills a `<Screen scrollable={false}>`. */
export function ParticipantTimeline({ participantId, isCoordinator, onExport, children }) {
  const refreshScreen = useRefreshScreen();
  const listRef = useRef(null);
  const searchFieldOffset = useRef(0);
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const { query, entries } = useParticipantTimeline({
    participantId,
    includesIncidents: isCoordinator,
    filter,
    search,
  });
  const filterOptions = [
    ALL_OPTION,
    ...(isCoordinator ? [INCIDENTS_OPTION] : []),
    ...CASE_NOTE_CATEGORY_OPTIONS,
  ];
  const isFiltered = filter !== 'all' || search !== '';

  function clearFilters() {
    setFilter('all');
    setSearchText('');
  }

  // The keyboard would otherwise cover every result.
  function scrollToSearchField() {
    listRef.current.scrollToOffset({ offset: searchFieldOffset.current, animated: true });
  }

  const exportAction = {
    icon: 'export-variant',
    label: 'Export',
    'aria-label': 'Export case notes',
    onPress: onExport,
  };
  const header = (
    <>
      {children}
      <SectionTitle
        title={isCoordinator ? 'Timeline' : 'Case notes'}
        action={isCoordinator && exportAction}
      />
      <View onLayout={({ nativeEvent }) => (searchFieldOffset.current = nativeEvent.layout.y)}>
        <SearchField
          label="Search notes"
          value={searchText}
          onChangeText={setSearchText}
          onFocus={scrollToSearchField}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <ChoiceChips scrollable label="Show" options={filterOptions} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <QueryList
      ref={listRef}
      hasOfflineBanner
      query={query}
      items={entries}
      header={header}
      skeleton={<SkeletonCards count={3} lineCount={2} />}
      empty={<EmptyTimeline isFiltered={isFiltered} onClearFilters={clearFilters} />}
      onRefresh={refreshScreen}
      getItemType={({ incident }) => (incident ? 'incident' : 'caseNote')}
      renderItem={({ item: { caseNote, incident } }) =>
        incident ? (
          <IncidentCard hidesParticipant incident={incident} />
        ) : (
          <CaseNoteCard caseNote={caseNote} />
        )
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, hasQueryData, QueryState, SectionTitle } from '..';
import { useRecentCaseNotes } from '../../hooks/useCaseNotes';
import { CaseNoteCard } from './CaseNoteCard';

/** A Screen section with a participant's latest notes and a link to all of them. */
export function RecentCaseNotes({ participantId }) {
  const navigation = useNavigation();
  const { query, caseNotes } = useRecentCaseNotes(participantId);
  // The user's own queued notes stay visible when the others cannot be loaded.
  const visibleNotes = hasQueryData(query) ? caseNotes : caseNotes.filter((note) => note.sendStatus);

  return (
    <>
      <SectionTitle
        title="Recent case notes"
        action={{
          label: 'See all',
          'aria-label': 'See all case notes',
          onPress: () => navigation.navigate('Participant', { participantId }),
        }}
      />
      {visibleNotes.map((caseNote) => (
        <CaseNoteCard key={caseNote.id} caseNote={caseNote} />
      ))}
      <QueryState compact query={query}>
        {() =>
          visibleNotes.length === 0 && (
            <Card>
              <EmptyState
                compact
                icon="note-text-outline"
                title="No case notes yet"
                message="Add one so the next worker knows how things went."
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}

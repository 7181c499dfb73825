import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, ListRow, QueryList, SectionTitle } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useParticipants } from '../../hooks/useParticipants';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useUsers } from '../../hooks/useUsers';
import { getLocalDate } from '../../utils/dateTime';
import { buildParticipantRows, buildUserRows, isPendingWorker } from '../../utils/peopleRows';
import { formatCount } from '../../utils/text';
import { NoMatches } from './NoMatches';
import { ParticipantCard } from './ParticipantCard';
import { UserCard } from './UserCard';

function SectionedList({ renderPerson, ...listProps }) {
  return (
    <QueryList
      getItemType={(row) => (row.person ? 'person' : 'title')}
      renderItem={({ item: row }) =>
        row.person ? (
          renderPerson(row.person)
        ) : (
          <SectionTitle title={row.title} trailing={String(row.count)} />
        )
      }
      {...listProps}
    />
  );
}

export function UserList({ searchText, onAdd }) {
  const navigation = useNavigation();
  const today = getLocalDate(useServices().clock.getCurrentTime(), useTimeZone());
  const query = useUsers();
  const users = query.data ?? [];
  const pendingCount = users.filter(isPendingWorker).length;
  // The only user of a new organisation is the coordinator who is looking at the list.
  const isNewOrganisation = users.length === 1 && !searchText;

  const inviteLink = (
    <Card padded={false} tone="info">
      <ListRow
        icon="send-outline"
        tone="info"
        title="Invite and activate"
        subtitle={formatCount(pendingCount, 'pending worker')}
        onPress={() => navigation.navigate('InviteWorkers')}
      />
    </Card>
  );
  const noWorkers = (
    <EmptyState
      icon="account-group-outline"
      title="No workers yet"
      message="Invite them by email, or import your staff spreadsheet."
      action={{ label: 'Invite your first worker', onPress: onAdd }}
    />
  );

  return (
    <SectionedList
      query={query}
      items={isNewOrganisation ? [] : buildUserRows(users, searchText)}
      header={pendingCount > 1 && !searchText && inviteLink}
      empty={searchText ? <NoMatches /> : noWorkers}
      renderPerson={(user) => <UserCard user={user} today={today} />}
    />
  );
}

export function ParticipantList({ searchText, onAdd }) {
  const query = useParticipants();
  const noParticipants = (
    <EmptyState
      icon="account-heart-outline"
      title="No participants yet"
      message="Add the people you support, or import them from a spreadsheet."
      action={{ label: 'Add your first participant', onPress: onAdd }}
    />
  );

  return (
    <SectionedList
      query={query}
      items={buildParticipantRows(query.data ?? [], searchText)}
      empty={searchText ? <NoMatches /> : noParticipants}
      renderPerson={(participant) => <ParticipantCard participant={participant} />}
    />
  );
}

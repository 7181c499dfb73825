import { Button, EmptyState, QueryList, Screen, SkeletonCards } from '../../components';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { UnsentIncidentCard } from '../../components/incidents/UnsentIncidentCard';
import { useIncidents } from '../../hooks/useIncidents';

export function MyReportsScreen({ navigation }) {
  const query = useIncidents();

  return (
    <Screen
      scrollable={false}
      title="My reports"
      footer={
        <Button
          icon="shield-alert-outline"
          label="Report incident"
          onPress={() => navigation.navigate('IncidentForm', {})}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ item }) => <IncidentCard incident={item} />}
        header={<UnsentIncidentCard />}
        skeleton={<SkeletonCards count={4} lineCount={4} />}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="No incidents reported."
            message="Reports you send appear here, with their progress."
          />
        }
      />
    </Screen>
  );
}

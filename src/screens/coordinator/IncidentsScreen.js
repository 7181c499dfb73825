import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ChoiceChips,
  EmptyState,
  Fab,
  Notice,
  QueryList,
  Screen,
  SectionTitle,
  SkeletonCards,
} from '../../components';
import { CsvExportSheet } from '../../components/exports/CsvExportSheet';
import { IncidentCard } from '../../components/incidents/IncidentCard';
import { UnsentIncidentCard } from '../../components/incidents/UnsentIncidentCard';
import { INCIDENT_STATUS_DISPLAY, listOptions } from '../../constants/labels/incidents';
import { SPACING } from '../../constants/theme';
import { useIncidents, useOutstandingIncidents } from '../../hooks/useIncidents';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';
import { exportIncidentRegister } from '../../services/api/incidents';
import { buildIncidentRows } from '../../utils/incidentRows';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...listOptions(INCIDENT_STATUS_DISPLAY)];
const EMPTY_TITLE_BY_STATUS = {
  submitted: 'No new reports',
  under_review: 'Nothing under review',
  closed: 'No closed incidents',
};

export function IncidentsScreen({ navigation }) {
  const [status, setStatus] = useState(undefined);
  const [isExporting, setIsExporting] = useState(false);
  const query = useIncidents({ status });
  const outstandingQuery = useOutstandingIncidents();
  const rows = buildIncidentRows({
    incidents: query.data ?? [],
    outstandingIncidents: outstandingQuery.data ?? [],
    status,
  });

  const reportAction = { label: 'Report incident', onPress: () => navigation.navigate('IncidentForm', {}) };
  const exportAction = {
    icon: 'export-variant',
    label: 'Export register',
    onPress: () => setIsExporting(true),
  };

  function renderRow({ item: { incident, title }, index }) {
    return incident ? (
      <IncidentCard incident={incident} />
    ) : (
      <SectionTitle title={title} action={index === 0 && exportAction} style={styles.title} />
    );
  }

  const empty = status ? (
    <EmptyState
      icon="filter-variant"
      title={EMPTY_TITLE_BY_STATUS[status]}
      action={{ label: 'Show all incidents', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      title="No incidents reported."
      message="You’ll be alerted as soon as a worker reports one."
      action={reportAction}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<CoordinatorHeader title="Incidents" />}
      toolbar={
        <ChoiceChips scrollable label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      }
      fab={<Fab {...reportAction} />}
    >
      <QueryList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={({ incident }) => (incident ? 'incident' : 'title')}
        header={
          <>
            <UnsentIncidentCard />
            {outstandingQuery.isError && query.isSuccess && (
              <Notice
                tone="warning"
                title="Couldn’t check which incidents need action"
                action={{ label: 'Retry', onPress: () => outstandingQuery.refetch() }}
              />
            )}
          </>
        }
        skeleton={<SkeletonCards count={4} lineCount={4} />}
        empty={empty}
        onRefresh={() => Promise.all([query.refetch(), outstandingQuery.refetch()])}
      />
      {isExporting && (
        <CsvExportSheet
          title="Export register"
          subtitle="Every incident in these dates"
          fileNamePrefix="incident-register"
          downloadCsv={exportIncidentRegister}
          onDismiss={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});

import { DateRangeSheet } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useTimeZone } from '../../hooks/useTimeZone';
import { exportCaseNotes } from '../../services/api/caseNotes';
import { getLocalDate } from '../../utils/dateTime';
import { addLocalDays } from '../../utils/dateTimeCalendar';

const PRESET_DAY_COUNTS = { '30 days': 30, '90 days': 90, '12 months': 365 };

export function CaseNoteExportSheet({ participant, visible, onDismiss }) {
  const today = getLocalDate(useServices().clock.getCurrentTime(), useTimeZone());
  const csvExport = useCsvExport();
  const presets = Object.entries(PRESET_DAY_COUNTS).map(([label, dayCount]) => ({
    label,
    from: addLocalDays(today, 1 - dayCount),
    to: today,
  }));

  function exportRange(range) {
    csvExport.mutate(
      {
        fileName: `case-notes-${range.from}-to-${range.to}.csv`,
        download: (httpClient) => exportCaseNotes(httpClient, { participantId: participant.id, ...range }),
      },
      { onSuccess: onDismiss },
    );
  }

  return (
    <DateRangeSheet
      needsConnection
      visible={visible}
      title="Export case notes"
      subtitle={participant.name}
      presets={presets}
      initialRange={presets[0]}
      confirmLabel="Export CSV"
      confirmIcon="export-variant"
      isSaving={csvExport.isPending}
      error={csvExport.error}
      onConfirm={exportRange}
      onDismiss={onDismiss}
    />
  );
}

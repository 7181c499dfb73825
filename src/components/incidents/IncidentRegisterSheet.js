import { DateRangeSheet } from '..';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { exportIncidentRegister } from '../../services/api/incidents';
import { getLocalDate } from '../../utils/dateTime';
import { addLocalDays } from '../../utils/dateTimeCalendar';

const DAY_COUNT_BY_PRESET = { 'Last 30 days': 30, 'Last 90 days': 90, 'Last 12 months': 365 };

export function IncidentRegisterSheet({ onDismiss }) {
  const today = getLocalDate(useCurrentTime(), useTimeZone());
  const csvExport = useCsvExport();
  const presets = Object.entries(DAY_COUNT_BY_PRESET).map(([label, dayCount]) => ({
    label,
    from: addLocalDays(today, 1 - dayCount),
    to: today,
  }));

  function exportRange(range) {
    const fileName = `incident-register-${range.from}-to-${range.to}.csv`;
    const downloadRegister = (httpClient) => exportIncidentRegister(httpClient, range);
    csvExport.mutate({ fileName, download: downloadRegister }, { onSuccess: onDismiss });
  }

  return (
    <DateRangeSheet
      visible
      needsConnection
      title="Export register"
      subtitle="Every incident that happened between these dates."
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

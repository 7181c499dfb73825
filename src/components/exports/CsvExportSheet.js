import { DateRangeSheet } from '..';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { addLocalDays } from '../../utils/dateTimeCalendar';

const DAY_COUNT_BY_PRESET = { '30 days': 30, '90 days': 90, '12 months': 365 };

/**
 * Asks for a date range and shares its CSV.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {string} props.fileNamePrefix
 * @param {(httpClient: object, range: { from: string, to: string }) => Promise<string>} props.downloadCsv
 * @param {() => void} props.onDismiss
 */
export function CsvExportSheet({ title, subtitle, fileNamePrefix, downloadCsv, onDismiss }) {
  const today = getLocalDate(useCurrentTime(), useTimeZone());
  const csvExport = useCsvExport();
  const presets = Object.entries(DAY_COUNT_BY_PRESET).map(([label, dayCount]) => ({
    label,
    from: addLocalDays(today, 1 - dayCount),
    to: today,
  }));

  function exportRange(range) {
    csvExport.mutate(
      {
        fileName: `${fileNamePrefix}-${range.from}-to-${range.to}.csv`,
        download: (httpClient) => downloadCsv(httpClient, range),
      },
      { onSuccess: onDismiss },
    );
  }

  return (
    <DateRangeSheet
      visible
      needsConnection
      title={title}
      subtitle={subtitle}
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

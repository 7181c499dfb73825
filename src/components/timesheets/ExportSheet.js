import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useCsvExport } from '../../hooks/useCsvExport';
import { exportTimesheets } from '../../services/api/timesheets';
import { formatDateRange, formatDuration } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';
import { Avatar, Icon, ListRow, SaveNotice, Sheet, Tag, useSnackbar } from '..';

function listExportOptions({ rowCount, approvedCount, approvedMinutes, clockedMinutes }) {
  const unapprovedCount = rowCount - approvedCount;
  return [
    {
      exportKind: 'payroll',
      title: 'Payroll',
      icon: 'account-cash-outline',
      subtitle:
        approvedCount > 0
          ? `${formatCount(approvedCount, 'approved shift')} · ${formatDuration(approvedMinutes)}`
          : 'Approve some hours first.',
      warning: unapprovedCount > 0 && `${formatCount(unapprovedCount, 'unapproved shift')} left out`,
      disabled: approvedCount === 0,
    },
    {
      exportKind: 'timesheets',
      title: 'Timesheet',
      icon: 'table-clock',
      subtitle: `${formatCount(rowCount, 'shift')} · ${formatDuration(clockedMinutes)}, with flags`,
    },
    {
      exportKind: 'supports',
      title: 'Supports delivered',
      icon: 'account-heart-outline',
      subtitle: 'By participant, with short-notice cancellations',
    },
  ];
}

export function ExportSheet({ filter, worker, totals, onDismiss }) {
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const csvExport = useCsvExport();
  const pendingKind = csvExport.isPending && csvExport.variables.option.exportKind;

  function shareCsv(option) {
    const { exportKind, title, warning } = option;
    const fileName = `${exportKind}-${filter.from}-to-${filter.to}.csv`;
    const downloadExport = (httpClient) => exportTimesheets(httpClient, exportKind, filter);
    csvExport.mutate(
      { fileName, download: downloadExport, option },
      {
        onSuccess() {
          showSnackbar(warning ? `${title} exported. ${warning}.` : `${title} exported`);
          onDismiss();
        },
      },
    );
  }

  function renderOption(option) {
    const { exportKind, title, subtitle, icon, warning, disabled } = option;
    const shareIcon = disabled ? null : <Icon name="export-variant" tone="primary" />;
    return (
      <ListRow
        key={exportKind}
        padded={false}
        title={title}
        subtitle={subtitle}
        tone={disabled ? 'secondary' : 'default'}
        leading={<Avatar icon={icon} tone={disabled ? 'neutral' : 'info'} />}
        trailing={
          pendingKind === exportKind ? <ActivityIndicator aria-hidden color={colors.primary} /> : shareIcon
        }
        aria-busy={pendingKind === exportKind}
        disabled={disabled || csvExport.isPending}
        onPress={() => shareCsv(option)}
      >
        {warning && !disabled && <Tag icon="alert-outline" tone="warning" label={warning} />}
      </ListRow>
    );
  }

  return (
    <Sheet
      visible
      title="Export a CSV"
      subtitle={`${formatDateRange(filter.from, filter.to)} · ${worker?.name ?? 'All workers'}`}
      onDismiss={onDismiss}
    >
      <SaveNotice
        error={csvExport.error}
        errorTitle="Not exported"
        onRetry={() => shareCsv(csvExport.variables.option)}
      />
      <View>{listExportOptions(totals).map(renderOption)}</View>
    </Sheet>
  );
}

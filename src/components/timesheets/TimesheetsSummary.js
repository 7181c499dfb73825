import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTotalHours } from '../../utils/timesheetFormat';
import { Button, Columns, NumberTile, Row } from '..';
import { ExportSheet } from './ExportSheet';

function getApproveLabel({ unflaggedCount, approvedCount, rowCount }) {
  if (unflaggedCount > 0) {
    return `Approve ${unflaggedCount.toLocaleString('en-AU')} unflagged`;
  }
  return approvedCount === rowCount ? 'All approved' : 'No unflagged left';
}

/** The totals of the whole range, and the actions that apply to all of it. */
export function TimesheetsSummary({ filter, worker, totals, isApproving, onApprove }) {
  const [isExportOpen, setIsExportOpen] = useState(false);
  const isOnline = useIsOnline();
  const isReadyToExport = totals.unflaggedCount === 0 && totals.approvedCount > 0;

  return (
    <>
      <Columns gap="sm">
        <NumberTile label="Rostered" value={formatTotalHours(totals.rosteredMinutes)} />
        <NumberTile label="Clocked" value={formatTotalHours(totals.clockedMinutes)} tone="primary" />
        <NumberTile
          label="Flagged"
          value={totals.needsAttentionCount.toLocaleString('en-AU')}
          tone={totals.needsAttentionCount > 0 ? 'warning' : 'success'}
        />
      </Columns>
      <Row wrap>
        <Button
          icon="check-all"
          label={getApproveLabel(totals)}
          loading={isApproving}
          disabled={totals.unflaggedCount === 0 || !isOnline}
          onPress={onApprove}
          style={styles.approveButton}
        />
        <Button
          variant={isReadyToExport ? 'filled' : 'outlined'}
          icon="export-variant"
          label="Export"
          disabled={!isOnline}
          onPress={() => setIsExportOpen(true)}
          style={styles.exportButton}
        />
      </Row>
      {isExportOpen && (
        <ExportSheet
          filter={filter}
          worker={worker}
          totals={totals}
          onDismiss={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen Export wraps to a line of its own and fills it.
  approveButton: { flexGrow: 100, flexShrink: 1 },
  exportButton: { flexGrow: 1 },
});

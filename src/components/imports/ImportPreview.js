import { Button, Card, IconRow, QueryList, SaveNotice, Screen, SkeletonCards } from '..';
import { IMPORT_KIND_DISPLAY, IMPORT_ROW_STATUS_DISPLAY } from '../../constants/labels/imports';
import { useImport, useImportPreview } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/text';
import { ImportColumnsCard } from './ImportColumnsCard';
import { ImportRowCard } from './ImportRowCard';
import { ImportSummary } from './ImportSummary';

function sortRowsByStatus(rows) {
  return Object.keys(IMPORT_ROW_STATUS_DISPLAY).flatMap((status) =>
    rows.filter((row) => row.status === status),
  );
}

function countImportableRows(preview) {
  return preview?.invalidCount === 0 ? preview.newCount + preview.updatedCount : 0;
}

/**
 * The Import screen once `file` is chosen.
 *
 * @param {object} props
 * @param {object} props.choice The mutation that opens the file picker.
 * @param {(result: object) => void} props.onImported
 */
export function ImportPreview({ kind, file, choice, onImported }) {
  const isOnline = useIsOnline();
  const query = useImportPreview(kind, file);
  const saving = useImport(kind);
  const preview = query.data;
  const importableCount = countImportableRows(preview);
  const isRefused = query.error?.isRetryable === false;
  const saveRows = () => saving.mutate(file, { onSuccess: onImported });
  const chooseAction = {
    disabled: !isOnline || saving.isPending || choice.isPending,
    onPress: () => choice.mutate(),
  };

  const fileCard = (
    <Card>
      <IconRow
        icon="file-table-outline"
        action={{ label: 'Change', 'aria-label': 'Change file', ...chooseAction }}
      >
        {file.name}
      </IconRow>
    </Card>
  );
  const footer = (
    <>
      <SaveNotice error={choice.error} />
      <SaveNotice
        isOffline={!isOnline}
        offlineMessage="You’re offline. Reconnect to import."
        error={saving.error}
        errorTitle="Not imported"
        onRetry={saveRows}
      />
      {importableCount > 0 ? (
        <Button
          label={`Import ${formatCount(importableCount, IMPORT_KIND_DISPLAY[kind].noun)}`}
          loading={saving.isPending}
          disabled={!isOnline}
          onPress={saveRows}
        />
      ) : (
        <Button
          label={query.isPending ? 'Checking the file' : 'Choose file again'}
          loading={query.isPending}
          {...chooseAction}
        />
      )}
    </>
  );

  return (
    <Screen title={`Import ${kind}`} scrollable={isRefused} footer={footer}>
      {isRefused ? (
        <>
          {fileCard}
          <SaveNotice error={query.error} errorTitle="Couldn’t use this file" />
          <ImportColumnsCard kind={kind} />
        </>
      ) : (
        <QueryList
          hasOfflineBanner
          query={query}
          items={sortRowsByStatus(preview?.rows ?? [])}
          keyExtractor={(row) => String(row.rowNumber)}
          skeleton={<SkeletonCards count={4} lineCount={2} />}
          header={
            <>
              {fileCard}
              {preview && <ImportSummary preview={preview} />}
            </>
          }
          renderItem={({ item }) => <ImportRowCard row={item} />}
        />
      )}
    </Screen>
  );
}

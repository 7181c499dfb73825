import { Button, Card, Divider, EmptyState, IconRow, SaveNotice, Screen } from '..';
import { IMPORT_KIND_DISPLAY } from '../../constants/labels/imports';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ImportColumnsCard } from './ImportColumnsCard';

/** The Import screen before a file is chosen. `choice` is the mutation that opens the file picker. */
export function ImportInstructions({ kind, choice }) {
  const { matchingHint } = IMPORT_KIND_DISPLAY[kind];
  const isOnline = useIsOnline();

  const footer = (
    <>
      <SaveNotice
        isOffline={!isOnline}
        offlineMessage="You’re offline. Reconnect to import."
        error={choice.error}
      />
      <Button
        icon="file-search-outline"
        label="Choose file"
        loading={choice.isPending}
        disabled={!isOnline}
        onPress={() => choice.mutate()}
      />
    </>
  );

  return (
    <Screen title={`Import ${kind}`} footer={footer}>
      <Card featured>
        <EmptyState
          compact
          icon="file-table-outline"
          title="Use the spreadsheet you have"
          message="An Excel (.xlsx) or CSV file with one person on each row."
        />
        <Divider />
        <IconRow icon="eye-check-outline">You see a preview before anything is saved.</IconRow>
        <IconRow icon="account-sync-outline">{matchingHint}</IconRow>
        <IconRow icon="shield-check-outline">An empty cell never erases what’s in Rosella.</IconRow>
      </Card>
      <ImportColumnsCard kind={kind} />
    </Screen>
  );
}

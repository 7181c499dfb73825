import { Button, Card, Divider, EmptyState, IconRow, Row, SaveNotice, Screen, Tag, Text } from '..';
import { IMPORT_KIND_DISPLAY } from '../../constants/labels/imports';
import { PERSON_FIELD_LABELS } from '../../constants/labels/people';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { downloadImportTemplate } from '../../services/api/imports';

function ColumnTags({ title, fields, tone }) {
  return (
    <>
      <Text variant="captionStrong" tone="secondary">
        {title}
      </Text>
      <Row wrap>
        {fields.map((field) => (
          <Tag key={field} label={PERSON_FIELD_LABELS[field]} tone={tone} />
        ))}
      </Row>
    </>
  );
}

/** The Import screen before a file is chosen. `choice` is the mutation that opens the file picker. */
export function ImportInstructions({ kind, choice }) {
  const { requiredFields, optionalFields, matchingHint } = IMPORT_KIND_DISPLAY[kind];
  const isOnline = useIsOnline();
  const templateExport = useCsvExport();

  function shareTemplate() {
    templateExport.mutate({
      fileName: `${kind}-template.csv`,
      download: (httpClient) => downloadImportTemplate(httpClient, kind),
    });
  }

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
      <Card title="Column headings">
        <ColumnTags title="Needed" fields={requiredFields} tone="info" />
        <ColumnTags title="Optional" fields={optionalFields} />
        <Text variant="caption" tone="secondary">
          Similar headings work too, such as First name with Surname.
        </Text>
        <SaveNotice error={templateExport.error} onRetry={shareTemplate} />
        <Button
          variant="outlined"
          icon="export-variant"
          label="Share a template"
          loading={templateExport.isPending}
          disabled={!isOnline}
          onPress={shareTemplate}
        />
      </Card>
    </Screen>
  );
}

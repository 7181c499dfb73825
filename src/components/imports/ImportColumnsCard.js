import { Button, Card, Row, SaveNotice, Tag, Text } from '..';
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

/** The headings that an import of `kind` reads, and a template that has them. */
export function ImportColumnsCard({ kind }) {
  const { requiredFields, optionalFields } = IMPORT_KIND_DISPLAY[kind];
  const isOnline = useIsOnline();
  const templateExport = useCsvExport();

  function shareTemplate() {
    templateExport.mutate({
      fileName: `${kind}-template.csv`,
      download: (httpClient) => downloadImportTemplate(httpClient, kind),
    });
  }

  return (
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
  );
}

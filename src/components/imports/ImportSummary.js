import { Columns, Notice, NumberTile } from '..';
import { IMPORT_ROW_STATUS_DISPLAY } from '../../constants/labels/imports';
import { formatCount } from '../../utils/text';

const DATE_ORDER_NOTICES = {
  assumed_day_first: {
    title: 'Dates were read day first',
    message: '03/04/2028 means 3 April. Check them below.',
  },
  month_first: {
    title: 'This file puts the month first',
    message: '03/04/2028 means 4 March. Check the dates below.',
  },
};

function CountTile({ status, count }) {
  const { label, tone } = IMPORT_ROW_STATUS_DISPLAY[status];
  return (
    <NumberTile value={count.toLocaleString('en-AU')} label={label} tone={count > 0 ? tone : 'secondary'} />
  );
}

/** The counts of a `preview`, and what the coordinator should know about how the file was read. */
export function ImportSummary({ preview }) {
  const { newCount, updatedCount, invalidCount, ignoredColumns, dateOrder } = preview;

  return (
    <>
      <Columns gap="sm">
        <CountTile status="new" count={newCount} />
        <CountTile status="updated" count={updatedCount} />
        <CountTile status="invalid" count={invalidCount} />
      </Columns>
      {invalidCount > 0 && (
        <Notice
          announce
          tone="danger"
          title={`Fix ${formatCount(invalidCount, 'row')} first`}
          message="Nothing is saved until every row is right. Edit your spreadsheet, then choose it again."
        />
      )}
      {newCount + updatedCount + invalidCount === 0 && (
        <Notice
          announce
          tone="success"
          title="Already up to date"
          message="Rosella has everything in this file."
        />
      )}
      {invalidCount === 0 && dateOrder in DATE_ORDER_NOTICES && (
        <Notice icon="calendar-question" {...DATE_ORDER_NOTICES[dateOrder]} />
      )}
      {invalidCount === 0 && ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          icon="table-column-remove"
          title={`${formatCount(ignoredColumns.length, 'column')} won’t be imported`}
          message={ignoredColumns.join(', ')}
        />
      )}
    </>
  );
}

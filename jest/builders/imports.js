export function buildImportRow(fields) {
  return {
    rowNumber: 2,
    name: 'Noah Patel',
    status: 'new',
    changes: { name: 'Noah Patel', email: 'noah@example.org' },
    errors: [],
    ...fields,
  };
}

export function buildImportResult({ rows = [buildImportRow()], ...fields } = {}) {
  const countRows = (status) => rows.filter((row) => row.status === status).length;
  return {
    newCount: countRows('new'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    invalidCount: countRows('invalid'),
    ignoredColumns: [],
    dateOrder: null,
    rows,
    ...fields,
  };
}

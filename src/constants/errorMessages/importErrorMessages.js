function quoteNames(names) {
  return names.map((name) => `“${name}”`).join(' and ');
}

export const importErrorMessages = {
  import_file_too_large: ({ maxMegabytes }) =>
    `This file is over ${maxMegabytes} MB. Split it, or save just this sheet as a CSV.`,
  import_workbook_too_large: 'This workbook holds too much data. Save just this sheet as a CSV.',
  import_too_many_rows: ({ maxRowCount }) =>
    `This file has more than ${maxRowCount.toLocaleString('en-AU')} rows. Split it, or delete the empty rows at its end.`,
  import_not_utf8:
    'Rosella can’t read this kind of file. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)” with no password.',
  import_invalid_quoting: ({ rowNumber }) =>
    `Row ${rowNumber} has a quotation mark out of place. Fix that row and save the file again.`,
  import_unreadable_workbook:
    'This file is damaged or isn’t an Excel workbook. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  import_ambiguous_sheet: ({ sheetNames }) =>
    `The sheets ${quoteNames(sheetNames)} could each be the one to import. Save the right one as its own file.`,
  import_missing_columns: ({ columns }) =>
    `Rosella couldn’t find the ${quoteNames(columns)} ${columns.length === 1 ? 'column' : 'columns'}. Check the headings against the template.`,
  import_duplicate_column: ({ columns }) =>
    `The columns ${quoteNames(columns)} mean the same thing. Remove or rename one.`,
  import_no_rows: 'This file has headings, but nobody listed under them.',
  import_invalid_rows:
    'Your people have changed since this preview, so nothing was saved. Choose the file again.',
};

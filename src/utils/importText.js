import { PERSON_FIELD_LABELS } from '../constants/labels/people';
import { formatDate } from './dateTimeFormat';
import { formatCount } from './text';

const EXPECTED_VALUES = {
  email: 'a complete email address',
  phone: 'a phone number',
  emergencyContactPhone: 'a phone number',
  screeningExpiryDate: 'a date like 31/03/2028',
  ndisNumber: 'nine digits',
};

export function describeRowError({ code, field, value, maxLength, otherRowNumber }) {
  const label = PERSON_FIELD_LABELS[field];
  switch (code) {
    case 'missing':
      return `${label} is missing.`;
    case 'too_long':
      return `${label} is longer than ${formatCount(maxLength, 'character')}.`;
    case 'spreadsheet_error':
      return `${label} was saved as “${value}”. Format the cell as text and type it again.`;
    case 'extra_cells':
      return 'This row has more cells than there are headings. Put quotation marks around text with a comma in it.';
    case 'duplicate':
      return `${field === 'name' ? 'Name and address are' : `${label} is`} the same as in row ${otherRowNumber}.`;
    case 'ambiguous_match':
      return 'More than one participant has this name. Give each their NDIS number, here and in Rosella.';
    default:
      return `${label} “${value}” isn’t ${EXPECTED_VALUES[field] ?? 'valid'}.`;
  }
}

export function formatImportedValue(field, value) {
  return field === 'screeningExpiryDate' ? formatDate(value, 'dayMonthYear') : value;
}

export function describeImportResult({ newCount, updatedCount }, noun) {
  const parts = [
    newCount > 0 && `${formatCount(newCount, noun)} added`,
    updatedCount > 0 && `${formatCount(updatedCount, noun)} updated`,
  ];
  return parts.filter(Boolean).join(', ') || 'Nothing changed';
}

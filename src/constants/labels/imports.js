export const IMPORT_KIND_DISPLAY = {
  workers: {
    noun: 'worker',
    requiredFields: ['name', 'email'],
    optionalFields: ['phone', 'payrollId', 'screeningExpiryDate'],
    matchingHint: 'Workers you already have are matched by email and updated. Nobody is emailed yet.',
  },
  participants: {
    noun: 'participant',
    requiredFields: ['name', 'address'],
    optionalFields: [
      'suburb',
      'supportSummary',
      'safetyAlerts',
      'emergencyContactName',
      'emergencyContactPhone',
      'ndisNumber',
    ],
    matchingHint: 'Participants you already have are matched by NDIS number or name, and updated.',
  },
};

// In the order that the preview lists them.
export const IMPORT_ROW_STATUS_DISPLAY = {
  invalid: { label: 'To fix', icon: 'alert-circle-outline', tone: 'danger' },
  updated: { label: 'Updated', icon: 'pencil-outline', tone: 'info' },
  new: { label: 'New', icon: 'plus', tone: 'success' },
  unchanged: { label: 'No change', icon: 'check', tone: 'neutral' },
};

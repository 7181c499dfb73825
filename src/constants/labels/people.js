export const USER_STATUS_DISPLAY = {
  not_invited: { label: 'Not invited yet', icon: 'email-off-outline', tone: 'neutral' },
  invited: { label: 'Invited', icon: 'email-check-outline', tone: 'info' },
  activation_requested: { label: 'Waiting for you to activate', icon: 'account-clock', tone: 'warning' },
  active: { label: 'Active', icon: 'check-circle', tone: 'success' },
  deactivated: { label: 'Deactivated', icon: 'cancel', tone: 'neutral' },
};

export const SCREENING_EXPIRED_DISPLAY = { label: 'Screening expired', icon: 'shield-off', tone: 'danger' };

export const PERSON_FIELD_LABELS = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  payrollId: 'Payroll ID',
  screeningExpiryDate: 'Screening expiry date',
  address: 'Address',
  suburb: 'Suburb',
  supportSummary: 'Support summary',
  safetyAlerts: 'Safety alerts',
  emergencyContactName: 'Emergency contact name',
  emergencyContactPhone: 'Emergency contact phone',
  ndisNumber: 'NDIS number',
};

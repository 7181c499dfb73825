export const UNAVAILABILITY_REASON_DISPLAY = {
  illness: { label: 'Illness', icon: 'emoticon-sick-outline' },
  emergency: { label: 'Emergency', icon: 'alert-octagon-outline' },
  other: { label: 'Other', icon: 'account-remove-outline' },
};

export const INELIGIBILITY_ICONS = {
  shift_conflict: 'calendar-alert',
  time_off: 'calendar-remove-outline',
  screening_expired: 'shield-off-outline',
  worker_inactive: 'account-off-outline',
};

/** `label` is the tag of an earlier offer, and `title` is the notice on a card that has just closed. */
export const OFFER_OUTCOME_DISPLAY = {
  assigned: { label: 'Your shift', title: 'This shift is yours.', icon: 'check-circle', tone: 'success' },
  declined: { label: 'Declined', title: 'You declined this offer.', icon: 'close', tone: 'neutral' },
  already_covered: {
    label: 'Already covered',
    title: 'Already covered.',
    icon: 'account-check-outline',
    tone: 'neutral',
  },
  withdrawn: {
    label: 'No longer offered',
    title: 'This offer is no longer open.',
    icon: 'cancel',
    tone: 'neutral',
  },
};

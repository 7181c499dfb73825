export const INCIDENT_TYPE_LABELS = {
  injury: 'Injury',
  behaviour: 'Behaviour',
  medication: 'Medication',
  property: 'Property',
  abuse_neglect: 'Abuse or neglect',
  other: 'Other',
};

export const SEVERITY_DISPLAY = {
  low: { label: 'Low', icon: 'chevron-down', tone: 'neutral', hint: 'Nobody was hurt.' },
  medium: { label: 'Medium', icon: 'equal', tone: 'warning', hint: 'Needed first aid, or caused distress.' },
  high: {
    label: 'High',
    icon: 'chevron-double-up',
    tone: 'danger',
    hint: 'Needed a doctor, or could have caused serious harm.',
  },
  critical: {
    label: 'Critical',
    icon: 'alert-octagon',
    tone: 'danger',
    hint: 'A life was at risk, or you suspect abuse or a crime.',
  },
};

export const INCIDENT_STATUS_DISPLAY = {
  submitted: { label: 'Submitted', icon: 'inbox-arrow-down-outline', tone: 'info' },
  under_review: { label: 'Under review', icon: 'eye-outline', tone: 'warning' },
  closed: { label: 'Closed', icon: 'check-circle-outline', tone: 'success' },
};

export const REPORTABLE_CATEGORY_DISPLAY = {
  not_reportable: { label: 'Not reportable', hint: 'It stays in your incident register, with no deadline.' },
  death: { label: 'Death', hint: 'The death of a participant.' },
  serious_injury: {
    label: 'Serious injury',
    hint: 'For example a fracture, burn, deep cut or head injury, or any injury that needs hospital.',
  },
  abuse_neglect: {
    label: 'Abuse or neglect',
    hint: 'Physical, emotional or financial abuse, or a failure to give the care that was needed.',
  },
  unlawful_contact: { label: 'Unlawful contact', hint: 'Unlawful sexual or physical contact, or assault.' },
  sexual_misconduct: {
    label: 'Sexual misconduct',
    hint: 'Against a participant or in their presence, including grooming.',
  },
  restrictive_practice: {
    label: 'Restrictive practice',
    hint: 'Used without authorisation, or not in line with a behaviour support plan.',
  },
};

export const INFORMED_PARTY_LABELS = {
  family: 'Family',
  guardian: 'Guardian',
  support_coordinator: 'Support coordinator',
  doctor: 'Doctor',
  police: 'Police',
};

/** Converts a `*_DISPLAY` table to the options of a choice field. */
export function listOptions(displayByValue) {
  return Object.entries(displayByValue).map(([value, { label, tone }]) => ({ value, label, tone }));
}

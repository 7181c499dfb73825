export const INCIDENT_TYPE_LABELS = {
  injury: 'Injury',
  behaviour: 'Behaviour',
  medication: 'Medication',
  property: 'Property',
  abuse_neglect: 'Abuse or neglect',
  other: 'Other',
};

// The hints are Rosella's own examples. They do not decide whether an incident is reportable.
export const SEVERITY_DISPLAY = {
  low: {
    label: 'Low',
    icon: 'chevron-down',
    tone: 'neutral',
    hint: 'For example, nobody was hurt or at risk.',
  },
  medium: {
    label: 'Medium',
    icon: 'equal',
    tone: 'warning',
    hint: 'For example, someone needed first aid or was distressed.',
  },
  high: {
    label: 'High',
    icon: 'chevron-double-up',
    tone: 'danger',
    hint: 'For example, someone needed a doctor or could have been seriously harmed.',
  },
  critical: {
    label: 'Critical',
    icon: 'alert-octagon',
    tone: 'danger',
    hint: 'For example, a life was at risk, or you suspect abuse or a crime.',
  },
};

export const INCIDENT_STATUS_DISPLAY = {
  submitted: { label: 'Submitted', icon: 'inbox-arrow-down-outline', tone: 'info' },
  under_review: { label: 'Under review', icon: 'eye-outline', tone: 'warning' },
  closed: { label: 'Closed', icon: 'check-circle-outline', tone: 'success' },
};

// Summarises ndiscommission.gov.au/rules-and-standards/managing-and-reporting-incidents/reportable-incidents.
export const REPORTABLE_CATEGORY_DISPLAY = {
  not_reportable: { label: 'Not reportable', hint: 'None of the others applies. It stays in your register.' },
  death: { label: 'Death', hint: 'The death of a person with disability.' },
  serious_injury: {
    label: 'Serious injury',
    hint: 'Serious injury of a person with disability, such as a fracture, burn, deep cut, extensive bruising or concussion.',
  },
  abuse_neglect: {
    label: 'Abuse or neglect',
    hint: 'Abuse or neglect of a person with disability.',
  },
  unlawful_contact: {
    label: 'Unlawful contact',
    hint: 'Unlawful sexual or physical contact with a person with disability, or assault of them.',
  },
  sexual_misconduct: {
    label: 'Sexual misconduct',
    hint: 'Against a person with disability or in their presence, including grooming.',
  },
  restrictive_practice: {
    label: 'Restrictive practice',
    hint: 'Used without an authorisation that your state or territory requires, or not in line with a behaviour support plan.',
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

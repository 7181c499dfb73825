import { useForm, useWatch } from 'react-hook-form';

import { FormSheet, Notice, TextField } from '..';
import { useUpdateIncident } from '../../hooks/useIncidents';
import { getNextDeadline } from '../../utils/incidentDeadlines';
import { closingResolver } from '../../utils/incidentForms';
import { AssessmentFields } from './AssessmentFields';

export function CloseIncidentSheet({ incident, onDismiss, onSaved }) {
  const update = useUpdateIncident(incident);
  const form = useForm({
    resolver: closingResolver,
    defaultValues: {
      outcome: incident.outcome ?? '',
      reportableCategory: incident.reportableCategory,
      harmCaused: incident.harmCaused,
    },
  });
  const category = useWatch({ control: form.control, name: 'reportableCategory' });
  const isReportable = category !== null && category !== 'not_reportable';
  const hasMetDeadlines = incident.fiveDayFormSubmittedAt !== null && getNextDeadline(incident) === null;

  return (
    <FormSheet
      visible
      title="Close with outcome"
      onDismiss={onDismiss}
      form={form}
      onSubmit={(fields) =>
        update.mutate({ ...fields, status: 'closed' }, { onSuccess: () => onSaved('Incident closed') })
      }
      submitLabel="Close incident"
      isSaving={update.isPending}
      error={update.error}
    >
      <TextField
        required
        multiline
        control={form.control}
        name="outcome"
        label="Outcome"
        hint={`What you found and what will change. ${incident.reporterName} can read this.`}
      />
      <AssessmentFields form={form} />
      {isReportable && !hasMetDeadlines && (
        <Notice
          tone="warning"
          icon="timer-alert-outline"
          message="Closing doesn’t notify the NDIS Commission. Reminders continue until you record what you’ve sent."
        />
      )}
    </FormSheet>
  );
}

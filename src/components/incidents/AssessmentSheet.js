import { useForm } from 'react-hook-form';

import { FormSheet, SectionTitle } from '..';
import { useUpdateIncident } from '../../hooks/useIncidents';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getMinutesBetween } from '../../utils/dateTime';
import { createAssessmentResolver } from '../../utils/incidentForms';
import { createInstantValue } from '../../utils/instantValue';
import { AssessmentFields } from './AssessmentFields';
import { InstantField } from './InstantField';

export function AssessmentSheet({ incident, onDismiss, onSaved }) {
  const timeZone = useTimeZone();
  const update = useUpdateIncident(incident);
  const form = useForm({
    resolver: createAssessmentResolver(incident),
    defaultValues: {
      reportableCategory: incident.reportableCategory,
      harmCaused: incident.harmCaused,
      awareAt: createInstantValue(incident.awareAt, timeZone),
    },
  });

  function saveAssessment({ awareAt, ...assessment }) {
    const isAwareTimeChanged = getMinutesBetween(awareAt, incident.awareAt) !== 0;
    const fields = isAwareTimeChanged ? { ...assessment, awareAt } : assessment;
    update.mutate(fields, { onSuccess: () => onSaved('Assessment saved') });
  }

  return (
    <FormSheet
      visible
      title="Assess incident"
      onDismiss={onDismiss}
      form={form}
      onSubmit={saveAssessment}
      submitLabel="Save assessment"
      isSaving={update.isPending}
      error={update.error}
    >
      <AssessmentFields form={form} />
      <SectionTitle title="When your organisation became aware" />
      <InstantField
        control={form.control}
        name="awareAt"
        hint="Deadlines run from this time. Set it earlier if you were told before the report arrived."
      />
    </FormSheet>
  );
}

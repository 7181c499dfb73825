import { useForm } from 'react-hook-form';

import { FormSheet, Notice, TextField } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useUpdateIncident } from '../../hooks/useIncidents';
import { useTimeZone } from '../../hooks/useTimeZone';
import { createCommissionRecordResolver } from '../../utils/incidentForms';
import { createInstantValue } from '../../utils/instantValue';
import { InstantField } from './InstantField';

const RECORDS_BY_KIND = {
  notification: { fieldName: 'notifiedAt', title: 'Record notification', name: 'Notification' },
  form: { fieldName: 'fiveDayFormSubmittedAt', title: 'Record 5-day form', name: '5-day form' },
};

/** Records when the coordinator sent the `kind` of document, 'notification' or 'form', to the Commission. */
export function CommissionRecordSheet({ kind, incident, onDismiss, onSaved }) {
  const { fieldName, title, name } = RECORDS_BY_KIND[kind];
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const update = useUpdateIncident(incident);
  const form = useForm({
    resolver: createCommissionRecordResolver(fieldName, clock),
    defaultValues: {
      [fieldName]: createInstantValue(incident[fieldName] ?? clock.getCurrentTime(), timeZone),
      commissionReference: incident.commissionReference ?? '',
    },
  });
  const clearAction = {
    label: 'Mark as not sent',
    onPress: () =>
      update.mutate({ [fieldName]: null }, { onSuccess: () => onSaved(`${name} marked as not sent`) }),
  };

  return (
    <FormSheet
      visible
      title={title}
      onDismiss={onDismiss}
      form={form}
      onSubmit={(fields) => update.mutate(fields, { onSuccess: () => onSaved(`${name} recorded`) })}
      submitLabel="Save record"
      secondaryAction={incident[fieldName] ? clearAction : undefined}
      isSaving={update.isPending}
      error={update.error}
    >
      <Notice message="Rosella doesn’t contact the NDIS Commission. Send it through the Commission’s portal first, then record when you did." />
      <InstantField control={form.control} name={fieldName} />
      <TextField
        control={form.control}
        name="commissionReference"
        label="Commission reference"
        icon="pound"
        hint="You can add it later."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}

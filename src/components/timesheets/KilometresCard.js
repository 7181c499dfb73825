import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSetKilometres } from '../../hooks/useTimesheets';
import { formatKilometres } from '../../utils/timesheetFormat';
import { kilometresResolver } from '../../utils/timesheetForms';
import { Avatar, Card, FormSheet, Icon, ListRow, Text, TextField, useSnackbar } from '..';

function KilometresSheet({ entry: { shiftId, workerId, kilometres }, onDismiss }) {
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: kilometresResolver,
    defaultValues: { kilometres: String(kilometres ?? '') },
  });
  const mutation = useSetKilometres({
    onSuccess() {
      onDismiss();
      showSnackbar('Kilometres saved');
    },
  });

  return (
    <FormSheet
      visible
      title="Kilometres driven"
      form={form}
      submitLabel="Save kilometres"
      isSaving={mutation.isPending}
      error={mutation.error}
      onSubmit={(values) => mutation.mutate({ shiftId, workerId, ...values })}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        required
        control={form.control}
        name="kilometres"
        label="Kilometres"
        icon="car-outline"
        inputMode="decimal"
        hint="The distance driven during this shift. Enter 0 for none."
      />
    </FormSheet>
  );
}

export function KilometresCard({ entry }) {
  const [isEditing, setIsEditing] = useState(false);
  const { approved, kilometres } = entry;
  const distanceText = kilometres ? formatKilometres(kilometres) : 'None';

  return (
    <Card padded={false}>
      <ListRow
        title="Kilometres driven"
        subtitle={approved ? `${distanceText} · locked once approved` : distanceText}
        leading={<Avatar icon="car-outline" tone="info" />}
        trailing={
          approved ? (
            <Icon name="lock-outline" />
          ) : (
            <Text variant="bodyStrong" tone="primary">
              {kilometres ? 'Edit' : 'Add'}
            </Text>
          )
        }
        onPress={approved ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <KilometresSheet entry={entry} onDismiss={() => setIsEditing(false)} />}
    </Card>
  );
}

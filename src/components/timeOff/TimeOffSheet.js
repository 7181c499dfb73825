import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  ConfirmDialog,
  DateField,
  FormSheet,
  IconRow,
  PersonField,
  QueryState,
  Skeleton,
  TextField,
} from '..';
import { SIZE } from '../../constants/theme';
import { useCreateTimeOff, usePreviewTimeOff } from '../../hooks/useTimeOff';
import { useSession } from '../../hooks/useSession';
import { useUsers } from '../../hooks/useUsers';
import { NOTE_CHARACTER_LIMIT, timeOffResolver } from '../../utils/absenceForms';
import { formatDateRange } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';

const CONSEQUENCE_BY_ROLE = {
  worker: 'You’ll come off the roster for these days, and your coordinators will be told.',
  coordinator: 'This worker will come off the roster for these days, and will get an alert.',
};

/** Adds time off, after a confirmation if it releases shifts. Without `workerId` it asks for the worker. */
export function TimeOffSheet({ workerId, today, onSaved, onDismiss }) {
  const { user } = useSession();
  const [confirmation, setConfirmation] = useState(null);
  const form = useForm({
    resolver: timeOffResolver,
    defaultValues: { workerId: workerId ?? null, from: null, to: null, note: '' },
  });
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const preview = usePreviewTimeOff();
  const creation = useCreateTimeOff({ onSuccess: onSaved });

  function handleSubmit(values) {
    creation.reset();
    preview.mutate(values, {
      onSuccess: ({ shiftCount }) =>
        shiftCount > 0 ? setConfirmation({ values, shiftCount }) : creation.mutate(values),
    });
  }

  function handleFromChange(date) {
    if (to === null || to < date) {
      form.setValue('to', date, { shouldValidate: true });
    }
  }

  return (
    <>
      <FormSheet
        visible
        title="Add time off"
        form={form}
        submitLabel="Save time off"
        isSaving={preview.isPending || creation.isPending}
        error={confirmation ? null : (preview.error ?? creation.error)}
        onSubmit={handleSubmit}
        onDismiss={onDismiss}
      >
        {!workerId && <WorkerField control={control} />}
        <DateField
          required
          control={control}
          name="from"
          label="First day"
          minimumDate={today}
          onChange={handleFromChange}
        />
        <DateField required control={control} name="to" label="Last day" minimumDate={from ?? today} />
        <TextField
          multiline
          control={control}
          name="note"
          label="Note"
          hint="Other workers can’t see this."
          minLineCount={2}
          characterLimit={NOTE_CHARACTER_LIMIT}
        />
      </FormSheet>
      {confirmation && (
        <ConfirmDialog
          visible
          title={`${formatCount(confirmation.shiftCount, 'shift')} will need cover`}
          message={CONSEQUENCE_BY_ROLE[user.role]}
          confirmLabel="Confirm time off"
          isSaving={creation.isPending}
          error={creation.error}
          onConfirm={() => creation.mutate(confirmation.values)}
          onDismiss={() => setConfirmation(null)}
        >
          <IconRow icon="calendar-remove-outline">
            {formatDateRange(confirmation.values.from, confirmation.values.to)}
          </IconRow>
        </ConfirmDialog>
      )}
    </>
  );
}

function WorkerField({ control }) {
  const query = useUsers();

  return (
    <QueryState compact query={query} skeleton={<Skeleton height={SIZE.input} />}>
      {(users) => (
        <PersonField
          required
          control={control}
          name="workerId"
          label="Worker"
          people={users.filter(({ role, status }) => role === 'worker' && status !== 'deactivated')}
          emptyMessage="No workers yet"
        />
      )}
    </QueryState>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ChoiceField, FormSheet, Text, TextField, useSnackbar } from '..';
import { UNAVAILABILITY_REASON_DISPLAY } from '../../constants/labels/cover';
import { useReportUnavailability } from '../../hooks/useCover';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { cantAttendResolver, NOTE_CHARACTER_LIMIT } from '../../utils/absenceForms';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { getFirstName } from '../../utils/names';

const REASON_OPTIONS = Object.entries(UNAVAILABILITY_REASON_DISPLAY).map(([value, { label }]) => ({
  value,
  label,
}));

const WORKER_TEXT = {
  introduction: 'You’ll come off this shift, and your coordinators will be told straight away.',
  submitLabel: 'Tell my coordinators',
  offlineMessage: 'You’re offline. Reconnect to send this, or phone your coordinator.',
  confirmation: 'Your coordinators have been told',
};

function buildCoordinatorText(firstName) {
  return {
    introduction: `${firstName} will come off this shift. Next, you can find cover.`,
    submitLabel: 'Mark as needing cover',
    confirmation: `${firstName} is off this shift`,
  };
}

/** Records that the worker of `shift` can't attend it. On success it calls `onDismiss`, then `onRecorded`. */
export function CantAttendSheet({ visible, ...formProps }) {
  return visible ? <CantAttendForm {...formProps} /> : null;
}

function CantAttendForm({ shift: initialShift, onDismiss, onRecorded }) {
  // A live update must not redirect the report to a worker who has since been assigned.
  const [shift] = useState(initialShift);
  const { user } = useSession();
  const times = formatShiftTimes(shift, useCurrentTime(), useTimeZone());
  const showSnackbar = useSnackbar();
  const text = user.role === 'worker' ? WORKER_TEXT : buildCoordinatorText(getFirstName(shift.workerName));
  const form = useForm({ resolver: cantAttendResolver, defaultValues: { reason: null, note: '' } });
  const report = useReportUnavailability(shift, {
    onSuccess() {
      showSnackbar(text.confirmation);
      onDismiss();
      onRecorded?.();
    },
  });

  return (
    <FormSheet
      visible
      title="Can’t attend"
      subtitle={`${shift.participantName}\n${times}`}
      form={form}
      submitLabel={text.submitLabel}
      offlineMessage={text.offlineMessage}
      isSaving={report.isPending}
      error={report.error}
      onSubmit={(values) => report.mutate(values)}
      onDismiss={onDismiss}
    >
      <Text>{text.introduction}</Text>
      <ChoiceField required control={form.control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Note"
        hint="Other workers can’t see this."
        minLineCount={2}
        characterLimit={NOTE_CHARACTER_LIMIT}
      />
    </FormSheet>
  );
}

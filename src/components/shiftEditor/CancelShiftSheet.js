import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField, FormSheet, Notice, useSnackbar } from '..';
import {
  CANCELLATION_REQUESTER_LABELS,
  KEPT_SHIFTS_HINT,
  SERIES_SCOPE_LABELS,
} from '../../constants/labels/shiftEditor';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCancelShift } from '../../hooks/useShiftMutations';
import { useTimeZone } from '../../hooks/useTimeZone';
import { zCancellationRequester } from '../../services/api/generated/schemas';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { formatNoticeGiven, formatShiftResult } from '../../utils/shiftEditorText';

// Who asked decides whether the shift may be payable, so it has no default.
const resolver = zodResolver(z.looseObject({ requestedBy: zCancellationRequester }), {
  error: () => 'Choose who asked to cancel.',
});

function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function CancelShiftSheet({ shift, onDismiss, onCancelled }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: { requestedBy: null, scope: 'single' }, resolver });
  const { requestedBy, scope } = useWatch({ control: form.control });
  const cancellation = useCancelShift(shift);

  function cancelShift(values) {
    cancellation.mutate(values, {
      onSuccess(result) {
        showSnackbar(formatShiftResult(result, 'cancelled'));
        onDismiss();
        onCancelled();
      },
    });
  }

  return (
    <FormSheet
      visible
      title="Cancel this shift?"
      subtitle={`${shift.participantName}\n${formatShiftTimes(shift, now, timeZone)}`}
      onDismiss={onDismiss}
      hasUnsavedChanges={false}
      form={form}
      submitLabel={scope === 'single' ? 'Cancel shift' : 'Cancel shifts'}
      submitTone="danger"
      secondaryAction={{ label: 'Keep shift', onPress: onDismiss }}
      onSubmit={cancelShift}
      isSaving={cancellation.isPending}
      error={cancellation.error}
      errorTitle="Not cancelled"
    >
      <ChoiceField
        required
        control={form.control}
        name="requestedBy"
        label="Who asked?"
        options={buildOptions(CANCELLATION_REQUESTER_LABELS)}
      />
      {shift.series && (
        <ChoiceField
          control={form.control}
          name="scope"
          label="Which shifts?"
          options={buildOptions(SERIES_SCOPE_LABELS)}
          hint={scope === 'following' ? KEPT_SHIFTS_HINT : undefined}
        />
      )}
      <Notice
        tone="neutral"
        icon="timer-sand"
        title={`Notice given: ${formatNoticeGiven(now, shift.start)}`}
        message={
          requestedBy === 'participant' &&
          'Short-notice cancellations are listed in Timesheets, as they may still be payable.'
        }
      />
    </FormSheet>
  );
}

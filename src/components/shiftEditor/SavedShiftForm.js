import { useState } from 'react';

import { FormScreen, Notice, useSnackbar } from '..';
import { getSaveBlockedHint } from '../../constants/labels/shiftEditor';
import { useSavedShiftForm } from '../../hooks/useSavedShiftForm';
import { useShiftFormState } from '../../hooks/useShiftFormState';
import { useUpdateShift } from '../../hooks/useShiftMutations';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatShiftResult } from '../../utils/shiftEditorText';
import { buildShiftFields, getChangedShiftFields } from '../../utils/shiftForm';
import { isShiftEditable } from '../../utils/shiftStatus';
import { ShiftHistory } from '../timesheets/ShiftHistory';
import { DeleteShiftButton } from './DeleteShiftButton';
import { ReadOnlyShift } from './ReadOnlyShift';
import { SeriesScopeSheet } from './SeriesScopeSheet';
import { SeriesSummary } from './SeriesSummary';
import { ShiftActions } from './ShiftActions';
import { ShiftDetailSections } from './ShiftDetailSections';
import { ShiftPeopleSection } from './ShiftPeopleSection';
import { ShiftTimesSection } from './ShiftTimesSection';

function ChangedShiftNotice({ shift, onLoad }) {
  const isEditable = isShiftEditable(shift);

  return (
    <Notice
      announce
      tone="warning"
      icon="sync-alert"
      title="This shift has just changed"
      message={isEditable ? 'Your edits will be kept.' : 'It can no longer be edited.'}
      action={{ label: isEditable ? 'Load latest' : 'View shift', onPress: onLoad }}
    />
  );
}

/** Edits the shift of `shiftQuery`, or shows it read-only once it cannot change. `onSaved` receives its local date. */
export function SavedShiftForm({ shiftQuery, users, participants, onDuplicate, onSaved }) {
  const shift = shiftQuery.data;
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const { form, baseShift, isOutdated, loadLatestShift } = useSavedShiftForm(shift);
  const { times, eligibility, isSaveBlocked } = useShiftFormState(form, { savedShift: baseShift });
  const update = useUpdateShift(baseShift);
  const [changesAwaitingScope, setChangesAwaitingScope] = useState(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const isFinished = update.isSuccess || isRemoved;
  const isChangedElsewhere = isOutdated && !update.isPending && !isFinished;

  if (!isShiftEditable(baseShift) && !isFinished) {
    return <ReadOnlyShift shiftQuery={shiftQuery} onDuplicate={onDuplicate} />;
  }

  function saveChanges(changes, scope) {
    setChangesAwaitingScope(null);
    update.mutate(
      { changes, scope },
      { onSuccess: (result) => showSnackbar(formatShiftResult(result, 'saved')) },
    );
  }

  function submitValues(values) {
    const changes = getChangedShiftFields(buildShiftFields(values, times), baseShift);
    // A series keeps its weekdays, so a move to another date can apply to this shift only.
    const isSameDate = values.date === getLocalDate(baseShift.start, timeZone);
    if (shift.series && isSameDate && Object.keys(changes).length > 0) {
      setChangesAwaitingScope(changes);
    } else {
      saveChanges(changes, 'single');
    }
  }

  function loadChanges() {
    update.reset();
    loadLatestShift();
  }

  return (
    <FormScreen
      title="Edit shift"
      headerRight={
        shift.status === 'scheduled' && (
          <DeleteShiftButton shift={shift} onDeleted={() => setIsRemoved(true)} />
        )
      }
      toolbar={isChangedElsewhere && <ChangedShiftNotice shift={shift} onLoad={loadChanges} />}
      form={form}
      submitLabel="Save shift"
      submitDisabled={isSaveBlocked || isChangedElsewhere}
      disabledReason={
        isChangedElsewhere ? 'Not saved. See the message above.' : getSaveBlockedHint(eligibility)
      }
      onSubmit={submitValues}
      isSaving={update.isPending}
      error={isChangedElsewhere ? null : update.error}
      isSaved={isFinished}
      onSaved={isRemoved ? undefined : () => onSaved(form.getValues('date'))}
    >
      <ShiftActions shift={shift} onDuplicate={onDuplicate} onCancelled={() => setIsRemoved(true)} />
      <ShiftPeopleSection form={form} users={users} participants={participants} />
      <ShiftTimesSection form={form} times={times} eligibility={eligibility}>
        {shift.series && <SeriesSummary series={shift.series} />}
      </ShiftTimesSection>
      <ShiftDetailSections form={form} participants={participants} />
      <ShiftHistory shiftId={shift.id} />
      <SeriesScopeSheet
        visible={changesAwaitingScope !== null}
        onSelect={(scope) => saveChanges(changesAwaitingScope, scope)}
        onDismiss={() => setChangesAwaitingScope(null)}
      />
    </FormScreen>
  );
}

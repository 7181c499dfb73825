import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { buildSavedShiftValues, shiftFormResolver } from '../utils/shiftForm';
import { useTimeZone } from './useTimeZone';

/**
 * Creates the form for `shift`. `baseShift` is the version that the form shows. It follows `shift` until
 * the user edits a field, and after that only through `loadLatestShift`, which keeps the edited fields.
 */
export function useSavedShiftForm(shift) {
  const [baseShift, setBaseShift] = useState(shift);
  const form = useForm({
    values: buildSavedShiftValues(baseShift, useTimeZone()),
    resetOptions: { keepDirty: true, keepDirtyValues: true },
    resolver: shiftFormResolver,
  });
  const { isDirty } = form.formState;
  const isOutdated = shift.version !== baseShift.version;

  if (isOutdated && !isDirty) {
    setBaseShift(shift);
  }

  return { form, baseShift, isOutdated, loadLatestShift: () => setBaseShift(shift) };
}

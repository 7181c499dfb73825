import { useQueryClient } from '@tanstack/react-query';

import { cancelShift, createShift, deleteShift, updateShift } from '../services/api/shifts';
import {
  cancelShiftSeries,
  createShiftSeries,
  extendShiftSeries,
  updateShiftSeries,
} from '../services/api/shiftSeries';
import { useApiMutation } from './useApiMutation';
import { writeShiftToCache } from './useShifts';

/** `sendChange` resolves to `{ shift }` for one shift, or to `{ seriesResult }` for several. */
function useShiftMutation(sendChange) {
  const queryClient = useQueryClient();

  return useApiMutation(sendChange, {
    changeType: 'shift',
    onSuccess({ shift }) {
      if (shift) {
        writeShiftToCache(queryClient, shift);
      }
    },
  });
}

/** Creates one shift from `fields`, or a series when `recurrence` is given. */
export function useCreateShift() {
  return useShiftMutation(async (httpClient, { id, fields, recurrence }) => {
    if (recurrence) {
      return { seriesResult: await createShiftSeries(httpClient, { id, ...fields, ...recurrence }) };
    }
    return { shift: await createShift(httpClient, { id, ...fields }) };
  });
}

/** Applies `changes` to the shift, and to the rest of its series when `scope` is 'following'. */
export function useUpdateShift({ id, seriesId, version }) {
  return useShiftMutation(async (httpClient, { changes, scope }) => {
    if (scope === 'following') {
      return {
        seriesResult: await updateShiftSeries(httpClient, seriesId, { ...changes, version, fromShiftId: id }),
      };
    }
    return { shift: await updateShift(httpClient, id, { ...changes, version }) };
  });
}

/** Cancels the shift, and the rest of its series when `scope` is 'following'. */
export function useCancelShift({ id, seriesId }) {
  return useShiftMutation(async (httpClient, { requestedBy, scope }) => {
    if (scope === 'following') {
      return {
        seriesResult: await cancelShiftSeries(httpClient, seriesId, { requestedBy, fromShiftId: id }),
      };
    }
    return { shift: await cancelShift(httpClient, id, { requestedBy }) };
  });
}

export function useDeleteShift(shiftId) {
  return useShiftMutation(async (httpClient) => {
    await deleteShift(httpClient, shiftId);
    return {};
  });
}

export function useExtendShiftSeries(seriesId) {
  return useShiftMutation(async (httpClient, { untilDate }) => ({
    seriesResult: await extendShiftSeries(httpClient, seriesId, { untilDate }),
  }));
}

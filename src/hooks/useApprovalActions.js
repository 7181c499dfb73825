import { getErrorMessage } from '../utils/errorMessage';
import { getFirstName } from '../utils/names';
import { formatCount } from '../utils/text';
import { useApproveUnflagged, useSetApproval, useUndoApproval } from './useTimesheets';
import { useTimeZone } from './useTimeZone';

/**
 * Returns approval actions that report their result through `showSnackbar`, with Undo.
 * They use mutateAsync because mutate's callbacks are dropped after a later call or an unmount.
 */
export function useApprovalActions(showSnackbar) {
  const timeZone = useTimeZone();
  const entryMutation = useSetApproval();
  const unflaggedMutation = useApproveUnflagged();
  const undoMutation = useUndoApproval();

  function showFailure(title, error, retryAction) {
    const action = error.isRetryable ? { label: 'Retry', onPress: retryAction } : { label: 'OK' };
    showSnackbar(`${title} ${getErrorMessage(error, { timeZone })}`, action);
  }

  async function undoApproval(approvalId) {
    try {
      await undoMutation.mutateAsync(approvalId);
      showSnackbar('Approval undone');
    } catch (error) {
      showFailure('Not undone.', error, () => undoApproval(approvalId));
    }
  }

  function showApproval(message, { approvalId, entryCount }) {
    const undoAction = { label: 'Undo', onPress: () => undoApproval(approvalId) };
    showSnackbar(message, approvalId && entryCount > 0 ? undoAction : undefined);
  }

  /** Resolves to whether the change was saved. */
  async function setEntryApproval(entry, approved) {
    const { shiftId, workerId, version } = entry;
    try {
      const approval = await entryMutation.mutateAsync({ shiftId, workerId, version, approved });
      showApproval(
        approved ? `${getFirstName(entry.workerName)}’s hours approved` : 'Approval removed',
        approval,
      );
      return true;
    } catch (error) {
      showFailure(approved ? 'Not approved.' : 'Still approved.', error, () =>
        setEntryApproval(entry, approved),
      );
      return false;
    }
  }

  async function approveUnflagged(request) {
    try {
      const approval = await unflaggedMutation.mutateAsync(request);
      showApproval(`${formatCount(approval.entryCount, 'shift')} approved`, approval);
    } catch (error) {
      showFailure('Not approved.', error, () => approveUnflagged(request));
    }
  }

  return {
    setEntryApproval,
    approveUnflagged,
    /** The `{ shiftId, workerId, approved }` that is being saved, or null. */
    pendingApproval: entryMutation.isPending ? entryMutation.variables : null,
    isApprovingUnflagged: unflaggedMutation.isPending,
  };
}

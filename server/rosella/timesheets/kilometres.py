"""The distance that a worker drove during a shift."""

from rosella.audit import assign_values
from rosella.errors import RuleError
from rosella.timesheets.approvals import EntryNotFinishedError
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.row_edit import RowEdit
from rosella.timesheets.schemas import TimesheetDetail


class EntryApprovedError(RuleError):
    code = "entry_approved"


def set_kilometres(edit: RowEdit, kilometres: float) -> TimesheetDetail:
    """Store `kilometres` to one decimal place. 0 removes the distance."""
    entry = edit.entry
    if entry is None or entry.clocked_out_at is None:
        raise EntryNotFinishedError(edit.shift.id)
    if entry.approved_by:
        raise EntryApprovedError(f"the entry for shiftId={edit.shift.id} is approved")
    if changes := assign_values(entry, {"kilometres": round(kilometres, 1) or None}):
        entry.version += 1
        edit.record_action(EntryAction.SET_KILOMETRES, changes)
    return edit.load_detail()

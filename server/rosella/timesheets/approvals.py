"""Approves entries for payroll, and withdraws approvals."""

from datetime import datetime

from sqlalchemy import ColumnElement, update

from rosella.database import db
from rosella.errors import NotFoundError, RuleError
from rosella.models.base import create_id
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.permissions import select_visible_shifts
from rosella.timesheets.entry_audit import EntryAction, record_entry_action
from rosella.timesheets.listing import compute_unflagged_digest, load_summaries
from rosella.timesheets.overlaps import HoursOverlapError, select_blocking_entries
from rosella.timesheets.row_edit import EntryChangedError, validate_entry_version
from rosella.timesheets.rows import IS_APPROVED, IS_FINISHED, build_state, select_listed_rows, select_rows
from rosella.timesheets.schemas import (
    ApprovalRequest,
    ApprovalResponse,
    TimesheetState,
    UnflaggedApprovalRequest,
)


class EntryNotFinishedError(RuleError):
    code = "entry_not_finished"

    def __init__(self, shift_id: str) -> None:
        super().__init__(f"shiftId={shift_id} has no clocked minutes", shift_id=shift_id)


def write_approval(
    condition: ColumnElement[bool], *, approved: bool, coordinator: User, now: datetime
) -> ApprovalResponse:
    """Change the entries that match `condition` and are not yet in that state."""
    approval_id = create_id() if approved else None
    statement = (
        update(TimesheetEntry)
        .where(
            TimesheetEntry.org_id == coordinator.org_id, condition, ~IS_APPROVED if approved else IS_APPROVED
        )
        .values(approved_by=coordinator.id if approved else None, approval_id=approval_id)
        .returning(TimesheetEntry.shift_id, TimesheetEntry.worker_id)
        .execution_options(synchronize_session=False)
    )
    row_keys = [(row.shift_id, row.worker_id) for row in db.session.execute(statement)]
    action = EntryAction.APPROVE if approved else EntryAction.WITHDRAW_APPROVAL
    record_entry_action(row_keys, action, {}, actor=coordinator, now=now)
    return ApprovalResponse(approval_id=approval_id, entry_count=len(row_keys))


def validate_shifts_exist(shift_ids: set[str], coordinator: User) -> None:
    statement = select_visible_shifts(coordinator).with_only_columns(Shift.id).where(Shift.id.in_(shift_ids))
    if missing_ids := shift_ids.difference(db.session.scalars(statement)):
        raise NotFoundError(f"Shift id={min(missing_ids)} was not found")


def set_approval(body: ApprovalRequest, *, coordinator: User, now: datetime) -> ApprovalResponse:
    """Change all of the shifts or, if a rule refuses one, none."""
    rows = select_rows(Shift.id.in_(body.shift_ids), body.worker_id, user=coordinator, now=now)
    entries = db.session.scalars(rows.with_only_columns(TimesheetEntry).where(IS_FINISHED)).all()
    entry_ids = [entry.id for entry in entries]
    unfinished_shift_ids = set(body.shift_ids) - {entry.shift_id for entry in entries}
    validate_shifts_exist(unfinished_shift_ids, coordinator)
    if body.approved:
        if unfinished_shift_ids:
            raise EntryNotFinishedError(min(unfinished_shift_ids))
        for entry in entries:
            validate_entry_version(body.version, entry.version)
        if blocking_entry := db.session.scalar(select_blocking_entries(entry_ids)):
            raise HoursOverlapError(blocking_entry)
    is_listed = TimesheetEntry.id.in_(entry_ids)
    return write_approval(is_listed, approved=body.approved, coordinator=coordinator, now=now)


def approve_unflagged(
    body: UnflaggedApprovalRequest, *, coordinator: User, now: datetime
) -> ApprovalResponse:
    rows = select_listed_rows(body, user=coordinator, now=now)
    if body.unflagged_digest not in (None, compute_unflagged_digest(load_summaries(rows, now))):
        raise EntryChangedError(f"unflaggedDigest={body.unflagged_digest} does not match the stored entries")
    is_unflagged = build_state(now) == TimesheetState.UNFLAGGED
    unflagged_ids = rows.with_only_columns(TimesheetEntry.id).where(is_unflagged).correlate(None)
    return write_approval(
        TimesheetEntry.id.in_(unflagged_ids), approved=True, coordinator=coordinator, now=now
    )


def undo_approval(approval_id: str, *, coordinator: User, now: datetime) -> ApprovalResponse:
    """Withdraw one request's approvals, and leave entries that were approved before or since."""
    is_in_approval = TimesheetEntry.approval_id == approval_id
    response = write_approval(is_in_approval, approved=False, coordinator=coordinator, now=now)
    if response.entry_count == 0:
        raise NotFoundError(f"no entry has approvalId={approval_id}")
    return response

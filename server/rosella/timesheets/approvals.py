"""Approves entries for payroll, and withdraws approvals."""

from datetime import datetime

from sqlalchemy import ColumnElement, select, update

from rosella.database import db
from rosella.errors import NotFoundError, RuleError
from rosella.models.base import create_id
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.timesheets.clean_entries import recheck_entries
from rosella.timesheets.entry_audit import EntryAction, record_entry_action
from rosella.timesheets.listing import load_unflagged_digest
from rosella.timesheets.overlaps import HoursOverlapError, select_blocking_entries
from rosella.timesheets.row_edit import EntryChangedError, validate_entry_version
from rosella.timesheets.rows import (
    IS_APPROVED,
    IS_FINISHED,
    build_state,
    match_flag_or_overlap,
    match_organisation,
    select_listed_rows,
    select_rows,
)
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


def update_entries(
    condition: ColumnElement[bool], coordinator: User, **values: object
) -> list[tuple[str, str]]:
    """Return the shift id and worker id of each updated entry."""
    statement = (
        update(TimesheetEntry)
        .where(TimesheetEntry.org_id == coordinator.org_id, condition)
        .values(values)
        .returning(TimesheetEntry.shift_id, TimesheetEntry.worker_id)
        .execution_options(synchronize_session=False)
    )
    return [(shift_id, worker_id) for shift_id, worker_id in db.session.execute(statement)]


def approve_entries(condition: ColumnElement[bool], coordinator: User, now: datetime) -> ApprovalResponse:
    approval_id = create_id()
    row_keys = update_entries(
        condition & ~IS_APPROVED, coordinator, approved_by=coordinator.id, approval_id=approval_id
    )
    record_entry_action(row_keys, EntryAction.APPROVE, {}, actor=coordinator, now=now)
    return ApprovalResponse(approval_id=approval_id, entry_count=len(row_keys))


def withdraw_approvals(condition: ColumnElement[bool], coordinator: User, now: datetime) -> ApprovalResponse:
    row_keys = update_entries(condition & IS_APPROVED, coordinator, approved_by=None)
    record_entry_action(row_keys, EntryAction.WITHDRAW_APPROVAL, {}, actor=coordinator, now=now)
    recheck_entries(condition)
    return ApprovalResponse(approval_id=None, entry_count=len(row_keys))


def validate_shifts_exist(shift_ids: set[str], coordinator: User) -> None:
    statement = select(Shift.id).where(match_organisation(coordinator), Shift.id.in_(shift_ids))
    if missing_ids := shift_ids.difference(db.session.scalars(statement)):
        raise NotFoundError(f"Shift id={min(missing_ids)} was not found")


def set_approval(body: ApprovalRequest, *, coordinator: User, now: datetime) -> ApprovalResponse:
    """Change all of the shifts or, if a rule refuses one, none."""
    rows = select_rows(Shift.id.in_(body.shift_ids), body.worker_id, user=coordinator, now=now)
    entries = db.session.scalars(rows.with_only_columns(TimesheetEntry).where(IS_FINISHED)).all()
    entry_ids = [entry.id for entry in entries]
    unfinished_shift_ids = set(body.shift_ids) - {entry.shift_id for entry in entries}
    validate_shifts_exist(unfinished_shift_ids, coordinator)
    if not body.approved:
        return withdraw_approvals(TimesheetEntry.id.in_(entry_ids), coordinator, now)
    if unfinished_shift_ids:
        raise EntryNotFinishedError(min(unfinished_shift_ids))
    for entry in entries:
        validate_entry_version(body.version, entry.version)
    if blocking_entry := db.session.scalar(select_blocking_entries(entry_ids)):
        raise HoursOverlapError(blocking_entry)
    return approve_entries(TimesheetEntry.id.in_(entry_ids), coordinator, now)


def approve_unflagged(
    body: UnflaggedApprovalRequest, *, coordinator: User, now: datetime
) -> ApprovalResponse:
    rows = select_listed_rows(body, user=coordinator, now=now)
    if body.unflagged_digest is not None and body.unflagged_digest != load_unflagged_digest(rows, now):
        raise EntryChangedError(f"unflaggedDigest={body.unflagged_digest} does not match the stored entries")
    unflagged_ids = rows.with_only_columns(TimesheetEntry.id).where(
        build_state(now) == TimesheetState.UNFLAGGED,
        # The state reads the `is_clean` cache, and pay must not depend on a cache.
        match_flag_or_overlap(now).is_not(True),
    )
    return approve_entries(TimesheetEntry.id.in_(unflagged_ids.correlate(None)), coordinator, now)


def undo_approval(approval_id: str, *, coordinator: User, now: datetime) -> ApprovalResponse:
    """Withdraw one request's approvals, and leave entries that were approved before or since."""
    response = withdraw_approvals(TimesheetEntry.approval_id == approval_id, coordinator, now)
    if response.entry_count == 0:
        raise NotFoundError(f"no entry has approvalId={approval_id}")
    return response

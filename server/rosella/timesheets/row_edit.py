"""The subject of a request that changes one timesheet row."""

from dataclasses import dataclass
from datetime import datetime

from rosella.audit import Changes
from rosella.database import db
from rosella.errors import RuleError
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts
from rosella.timesheets.details import list_details
from rosella.timesheets.entry_audit import EntryAction, record_entry_action
from rosella.timesheets.rows import join_worker, select_rows
from rosella.timesheets.schemas import EntryRequest, TimesheetDetail


class NoTimesheetError(RuleError):
    code = "no_timesheet"


class EntryChangedError(RuleError):
    code = "entry_changed"


@dataclass(frozen=True)
class RowEdit:
    shift: Shift
    worker: User
    # As it was when the request began.
    entry: TimesheetEntry | None
    actor: User
    now: datetime

    def record_action(self, action: EntryAction, changes: Changes) -> None:
        row_key = (self.shift.id, self.worker.id)
        record_entry_action([row_key], action, changes, actor=self.actor, now=self.now)

    def load_detail(self) -> TimesheetDetail:
        (detail,) = list_details(self.shift.id, self.worker.id, user=self.actor, now=self.now)
        return detail


def validate_entry_version(sent_version: int | None, stored_version: int) -> None:
    if sent_version not in (None, stored_version):
        raise EntryChangedError(
            f"version={sent_version} is not the stored version={stored_version}", version=stored_version
        )


def start_edit(shift_id: str, request: EntryRequest, *, user: User, now: datetime) -> RowEdit:
    rows = join_worker(select_rows(Shift.id == shift_id, request.worker_id, user=user, now=now))
    is_rostered_worker = Shift.worker_id == User.id
    statement = rows.with_only_columns(Shift, User, TimesheetEntry).order_by(is_rostered_worker.desc())
    row = db.session.execute(statement).first()
    if row is None:
        status = get_or_404(select_visible_shifts(user), shift_id).status
        raise NoTimesheetError(f"shiftId={shift_id} with status={status} has no row for this worker")
    shift, worker, entry = row
    validate_entry_version(request.version, entry.version if entry else 0)
    return RowEdit(shift, worker, entry, user, now)

"""The one function that decides whether a worker can take a shift."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from datetime import date, datetime
from enum import StrEnum, auto
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select

from rosella.cover.screening import is_screening_expired
from rosella.database import db
from rosella.errors import RuleError
from rosella.local_time import get_local_date
from rosella.models.cover import TimeOff
from rosella.models.organisation import Organisation
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus, build_overlap_condition
from rosella.models.user import Role, User
from rosella.schemas import Schema


class IneligibilityCode(StrEnum):
    WORKER_INACTIVE = auto()
    SCREENING_EXPIRED = auto()
    TIME_OFF = auto()
    SHIFT_CONFLICT = auto()


class IneligibilityReason(Schema):
    code: IneligibilityCode
    # The clashing shift, for `shift_conflict`.
    shift_id: str | None = None
    participant_name: str | None = None
    start: datetime | None = None
    end: datetime | None = None
    # The inclusive dates, for `time_off`.
    from_date: date | None = None
    to_date: date | None = None
    # The last valid date, for `screening_expired`.
    expiry_date: date | None = None


class WorkerRow(NamedTuple):
    """The attributes of `User` that cover reads. ORM objects are too slow for a list of every worker."""

    organisation: Organisation
    id: str
    name: str
    phone: str | None
    role: Role
    active: bool
    screening_expiry_date: date | None


class Assignment(NamedTuple):
    worker: User | WorkerRow
    start: datetime
    end: datetime


class HeldShift(NamedTuple):
    shift_id: str
    participant_name: str
    start: datetime
    end: datetime


class IneligibleWorkerError(RuleError):
    def __init__(self, worker: User | WorkerRow, reason: IneligibilityReason) -> None:
        details = reason.model_dump(exclude={"code"}, exclude_none=True)
        super().__init__(
            f"worker id={worker.id} is ineligible: {reason.code}", worker_name=worker.name, **details
        )
        self.code = reason.code


def build_held_shift_condition(
    worker_ids: Collection[str], ignored_shift_ids: Collection[str]
) -> ColumnElement[bool]:
    """Match the shifts that occupy these workers."""
    return and_(
        Shift.worker_id.in_(worker_ids),
        Shift.id.not_in(ignored_shift_ids),
        Shift.status != ShiftStatus.CANCELLED,
    )


def load_shifts_by_worker_id(
    assignments: Sequence[Assignment], ignored_shift_ids: Collection[str]
) -> dict[str | None, list[HeldShift]]:
    statement = (
        select(Shift.worker_id, Shift.id, Participant.name, Shift.start, Shift.end)
        .join(Shift.participant)
        .where(
            build_held_shift_condition(
                {assignment.worker.id for assignment in assignments}, ignored_shift_ids
            ),
            build_overlap_condition(
                min(assignment.start for assignment in assignments),
                max(assignment.end for assignment in assignments),
            ),
        )
        .order_by(Shift.worker_id, Shift.start)
    )
    shifts_by_worker_id = defaultdict(list)
    for worker_id, shift_id, participant_name, start, end in db.session.execute(statement):
        shifts_by_worker_id[worker_id].append(HeldShift(shift_id, participant_name, start, end))
    return shifts_by_worker_id


def load_time_off_by_worker_id(assignments: Sequence[Assignment], zone: ZoneInfo) -> dict[str, list[TimeOff]]:
    starts = [assignment.start for assignment in assignments]
    statement = select(TimeOff).where(
        TimeOff.worker_id.in_({assignment.worker.id for assignment in assignments}),
        TimeOff.to_date >= get_local_date(min(starts), zone),
        TimeOff.from_date <= get_local_date(max(starts), zone),
    )
    time_off_by_worker_id = defaultdict(list)
    for time_off in db.session.scalars(statement):
        time_off_by_worker_id[time_off.worker_id].append(time_off)
    return time_off_by_worker_id


def generate_reasons(
    assignment: Assignment, shifts: list[HeldShift], time_off_records: list[TimeOff], zone: ZoneInfo
) -> Iterator[IneligibilityReason]:
    worker = assignment.worker
    if not worker.active or worker.role != Role.WORKER:
        yield IneligibilityReason(code=IneligibilityCode.WORKER_INACTIVE)
    if is_screening_expired(worker.screening_expiry_date, assignment.start, zone):
        yield IneligibilityReason(
            code=IneligibilityCode.SCREENING_EXPIRED, expiry_date=worker.screening_expiry_date
        )
    for time_off in time_off_records:
        if time_off.from_date <= get_local_date(assignment.start, zone) <= time_off.to_date:
            yield IneligibilityReason(
                code=IneligibilityCode.TIME_OFF, from_date=time_off.from_date, to_date=time_off.to_date
            )
    for shift in shifts:
        if shift.start < assignment.end and shift.end > assignment.start:
            yield IneligibilityReason(code=IneligibilityCode.SHIFT_CONFLICT, **shift._asdict())


def find_ineligibility_reasons(
    assignments: Sequence[Assignment], *, ignored_shift_ids: Collection[str] = ()
) -> list[list[IneligibilityReason]]:
    """Return the reasons for each assignment, in order. An empty list means eligible.

    The workers belong to one organisation. The query count does not depend on `assignments`.
    """
    if not assignments:
        return []
    zone = assignments[0].worker.organisation.zone
    shifts = load_shifts_by_worker_id(assignments, ignored_shift_ids)
    time_off = load_time_off_by_worker_id(assignments, zone)
    return [
        list(generate_reasons(assignment, shifts[assignment.worker.id], time_off[assignment.worker.id], zone))
        for assignment in assignments
    ]


def validate_eligibility(assignment: Assignment, *, ignored_shift_ids: Collection[str] = ()) -> None:
    (reasons,) = find_ineligibility_reasons([assignment], ignored_shift_ids=ignored_shift_ids)
    if reasons:
        raise IneligibleWorkerError(assignment.worker, reasons[0])

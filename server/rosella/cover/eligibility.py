"""The one function that decides whether a worker can take a shift."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import select

from rosella.database import db
from rosella.errors import RuleError
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus, build_overlap_condition
from rosella.models.user import Role, User
from rosella.schemas import Schema


class IneligibilityCode(StrEnum):
    WORKER_INACTIVE = auto()
    SHIFT_CONFLICT = auto()


class IneligibilityReason(Schema):
    code: IneligibilityCode
    # The clashing shift, for `shift_conflict`.
    shift_id: str | None = None
    participant_name: str | None = None
    start: datetime | None = None
    end: datetime | None = None


class IneligibleWorkerError(RuleError):
    def __init__(self, worker: User, reason: IneligibilityReason) -> None:
        details = reason.model_dump(exclude={"code"}, exclude_none=True)
        super().__init__(
            f"worker id={worker.id} is ineligible: {reason.code}", worker_name=worker.name, **details
        )
        self.code = reason.code


@dataclass(frozen=True)
class Assignment:
    worker: User
    start: datetime
    end: datetime


def find_ineligibility_reasons(
    assignments: Sequence[Assignment], *, ignored_shift_ids: Collection[str] = ()
) -> list[list[IneligibilityReason]]:
    """Return the reasons for each assignment, in order. An empty list means eligible."""
    if not assignments:
        return []
    statement = (
        select(Shift.id, Shift.worker_id, Shift.start, Shift.end, Participant.name)
        .join(Shift.participant)
        .where(
            Shift.worker_id.in_({assignment.worker.id for assignment in assignments}),
            Shift.id.not_in(ignored_shift_ids),
            Shift.status != ShiftStatus.CANCELLED,
            Shift.deleted_at.is_(None),
            build_overlap_condition(
                min(item.start for item in assignments), max(item.end for item in assignments)
            ),
        )
    )
    shifts_by_worker_id = defaultdict(list)
    for row in db.session.execute(statement):
        shifts_by_worker_id[row.worker_id].append(row)

    reasons_by_assignment = []
    for assignment in assignments:
        reasons = []
        if not assignment.worker.active or assignment.worker.role != Role.WORKER:
            reasons.append(IneligibilityReason(code=IneligibilityCode.WORKER_INACTIVE))
        reasons += [
            IneligibilityReason(
                code=IneligibilityCode.SHIFT_CONFLICT,
                shift_id=row.id,
                participant_name=row.name,
                start=row.start,
                end=row.end,
            )
            for row in shifts_by_worker_id[assignment.worker.id]
            if row.start < assignment.end and row.end > assignment.start
        ]
        reasons_by_assignment.append(reasons)
    return reasons_by_assignment


def validate_eligibility(assignment: Assignment, *, ignored_shift_ids: Collection[str] = ()) -> None:
    (reasons,) = find_ineligibility_reasons([assignment], ignored_shift_ids=ignored_shift_ids)
    if reasons:
        raise IneligibleWorkerError(assignment.worker, reasons[0])

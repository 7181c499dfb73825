"""Combines eligibility, award warnings and weekly hours for a proposed shift."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select

from rosella.cover.award_warnings import MINUTE, AwardWarning, Visit, find_award_warnings
from rosella.cover.eligibility import (
    Assignment,
    IneligibilityReason,
    WorkerRow,
    build_held_shift_condition,
    find_ineligibility_reasons,
)
from rosella.cover.schemas import EligibilityQuery, EligibilityResponse
from rosella.database import db
from rosella.local_time import get_week_bounds
from rosella.models.shift import Shift, build_overlap_condition
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts, select_visible_users
from rosella.shifts.times import validate_shift_times

# A shift's work period and rests can reach into a neighbouring week.
NEIGHBOUR_MARGIN = timedelta(days=2)


class Assessment(NamedTuple):
    reasons: list[IneligibilityReason]
    # Empty for an ineligible worker.
    warnings: list[AwardWarning]
    # Rostered in the proposed shift's week, without that shift.
    week_minutes: int


def load_visits_by_worker_id(
    worker_ids: Collection[str], start: datetime, end: datetime, *, ignored_shift_ids: Collection[str] = ()
) -> dict[str | None, list[Visit]]:
    statement = select(Shift.worker_id, Shift.start, Shift.end).where(
        build_held_shift_condition(worker_ids, ignored_shift_ids), build_overlap_condition(start, end)
    )
    visits_by_worker_id = defaultdict(list)
    for worker_id, visit_start, visit_end in db.session.execute(statement):
        visits_by_worker_id[worker_id].append((visit_start, visit_end))
    return visits_by_worker_id


def count_week_minutes(visits: list[Visit], week_start: datetime, week_end: datetime) -> int:
    return (
        sum((end - start for start, end in visits if week_start <= start < week_end), timedelta()) // MINUTE
    )


def assess_workers(
    workers: Sequence[User | WorkerRow], start: datetime, end: datetime, *, ignored_shift_ids: Collection[str]
) -> list[Assessment]:
    """Return one assessment for each worker, in order, with a constant number of queries."""
    if not workers:
        return []
    zone = workers[0].organisation.zone
    week_start, week_end = get_week_bounds(start, zone)
    reason_lists = find_ineligibility_reasons(
        [Assignment(worker, start, end) for worker in workers], ignored_shift_ids=ignored_shift_ids
    )
    visits_by_worker_id = load_visits_by_worker_id(
        [worker.id for worker in workers],
        min(week_start, start - NEIGHBOUR_MARGIN),
        max(week_end, end + NEIGHBOUR_MARGIN),
        ignored_shift_ids=ignored_shift_ids,
    )
    assessments = []
    for worker, reasons in zip(workers, reason_lists, strict=True):
        visits = visits_by_worker_id[worker.id]
        warnings = [] if reasons else find_award_warnings((start, end), visits, zone)
        assessments.append(Assessment(reasons, warnings, count_week_minutes(visits, week_start, week_end)))
    return assessments


def check_eligibility(query: EligibilityQuery, *, coordinator: User) -> EligibilityResponse:
    validate_shift_times(query.start, query.end)
    worker = get_or_404(select_visible_users(coordinator), query.worker_id)
    ignored_shift_ids = (
        [get_or_404(select_visible_shifts(coordinator), query.shift_id).id] if query.shift_id else []
    )
    (assessment,) = assess_workers([worker], query.start, query.end, ignored_shift_ids=ignored_shift_ids)
    return EligibilityResponse(
        worker_name=worker.name, reasons=assessment.reasons, warnings=assessment.warnings
    )

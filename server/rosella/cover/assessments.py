"""Combines eligibility, award warnings and weekly hours for proposed assignments."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from sqlalchemy import select

from rosella.cover.award_warnings import MINUTE, AwardWarning, Visit, find_award_warnings, sum_durations
from rosella.cover.eligibility import (
    Assignment,
    IneligibilityReason,
    build_held_shift_condition,
    find_ineligibility_reasons,
)
from rosella.cover.schemas import EligibilityQuery, EligibilityResponse
from rosella.database import db
from rosella.local_time import get_local_date, get_range_bounds, get_week_start
from rosella.models.shift import Shift, build_overlap_condition
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts, select_visible_users
from rosella.shifts.times import validate_shift_times

# An assignment's work period and rests can reach into a neighbouring week.
NEIGHBOUR_MARGIN = timedelta(days=2)


@dataclass(frozen=True)
class Assessment:
    reasons: list[IneligibilityReason]
    # Empty for an ineligible worker.
    warnings: list[AwardWarning]
    # Rostered in the assignment's week, without the assignment itself.
    week_minutes: int


@lru_cache
def get_week_bounds(instant: datetime, zone: ZoneInfo) -> tuple[datetime, datetime]:
    monday = get_week_start(get_local_date(instant, zone))
    return get_range_bounds(monday, monday + timedelta(days=6), zone)


@lru_cache
def get_award_bounds(start: datetime, end: datetime, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the interval whose visits can affect the warnings of an assignment with these times."""
    week_start, week_end = get_week_bounds(start, zone)
    return min(week_start, start - NEIGHBOUR_MARGIN), max(week_end, end + NEIGHBOUR_MARGIN)


def load_visits_by_worker_id(
    assignments: Sequence[Assignment], ignored_shift_ids: Collection[str], zone: ZoneInfo
) -> dict[str | None, list[Visit]]:
    range_starts, range_ends = zip(
        *(get_award_bounds(item.start, item.end, zone) for item in assignments), strict=True
    )
    statement = select(Shift.worker_id, Shift.start, Shift.end).where(
        build_held_shift_condition(assignments, ignored_shift_ids),
        build_overlap_condition(min(range_starts), max(range_ends)),
    )
    visits_by_worker_id = defaultdict(list)
    for worker_id, start, end in db.session.execute(statement):
        visits_by_worker_id[worker_id].append(Visit(start, end))
    return visits_by_worker_id


def build_assessment(
    assignment: Assignment, reasons: list[IneligibilityReason], visits: list[Visit], zone: ZoneInfo
) -> Assessment:
    week_start, week_end = get_week_bounds(assignment.start, zone)
    week_minutes = sum_durations(visit for visit in visits if week_start <= visit.start < week_end) // MINUTE
    if reasons:
        return Assessment(reasons, [], week_minutes)
    range_start, range_end = get_award_bounds(assignment.start, assignment.end, zone)
    nearby_visits = [visit for visit in visits if visit.end > range_start and visit.start < range_end]
    warnings = find_award_warnings(Visit(assignment.start, assignment.end), nearby_visits, zone)
    return Assessment([], warnings, week_minutes)


def assess_assignments(
    assignments: Sequence[Assignment], *, ignored_shift_ids: Collection[str] = ()
) -> list[Assessment]:
    """Return one assessment for each assignment, in order, with a constant number of queries."""
    if not assignments:
        return []
    zone = assignments[0].worker.organisation.zone
    reason_lists = find_ineligibility_reasons(assignments, ignored_shift_ids=ignored_shift_ids)
    visits = load_visits_by_worker_id(assignments, ignored_shift_ids, zone)
    return [
        build_assessment(assignment, reasons, visits[assignment.worker.id], zone)
        for assignment, reasons in zip(assignments, reason_lists, strict=True)
    ]


def check_eligibility(query: EligibilityQuery, *, coordinator: User) -> EligibilityResponse:
    validate_shift_times(query.start, query.end)
    worker = get_or_404(select_visible_users(coordinator), query.worker_id)
    ignored_shift_ids = (
        [get_or_404(select_visible_shifts(coordinator), query.shift_id).id] if query.shift_id else []
    )
    (assessment,) = assess_assignments(
        [Assignment(worker, query.start, query.end)], ignored_shift_ids=ignored_shift_ids
    )
    return EligibilityResponse(
        worker_name=worker.name, reasons=assessment.reasons, warnings=assessment.warnings
    )

"""Edits and cancels "this and following" occurrences."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from rosella.audit import assign_values
from rosella.errors import InvalidInputError
from rosella.local_time import get_local_date
from rosella.models.shift import NOT_STARTED_STATUSES, Shift
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_series, select_visible_shifts
from rosella.shift_series import planning, recurrence
from rosella.shift_series.planning import PlannedShift
from rosella.shift_series.recurrence import Occurrence
from rosella.shift_series.schemas import CancelSeriesRequest, SeriesChangeResponse, UpdateSeriesRequest
from rosella.shift_series.service import TEMPLATE_ATTRIBUTES, list_uncancelled_shifts
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.service import build_cancellation, build_update_change, find_worker, read_changed_values


class SeriesDateChangedError(InvalidInputError):
    code = "series_date_changed"


@dataclass(frozen=True)
class Selection:
    series: ShiftSeries
    from_shift: Shift
    shifts: list[Shift]
    kept_count: int


def load_selection(series_id: str, from_shift_id: str, *, coordinator: User, now: datetime) -> Selection:
    """A later occurrence is kept if it has started, has ended with no worker, or was changed individually."""
    series = get_or_404(select_visible_series(coordinator), series_id)
    from_shift = get_or_404(
        select_visible_shifts(coordinator).where(Shift.series_id == series.id), from_shift_id
    )
    following_shifts = [shift for shift in list_uncancelled_shifts(series) if shift.start >= from_shift.start]
    shifts = [
        shift
        for shift in following_shifts
        if shift.status in NOT_STARTED_STATUSES
        and (shift is from_shift or (shift.end > now and not shift.is_individually_changed))
    ]
    return Selection(series, from_shift, shifts, kept_count=len(following_shifts) - len(shifts))


def retime_occurrences(selection: Selection, start: datetime, end: datetime) -> list[Occurrence]:
    """Give the series the local times of `start` and `end`, and return its shifts' new intervals."""
    series = selection.series
    zone = series.organisation.zone
    from_date = get_local_date(selection.from_shift.start, zone)
    if get_local_date(start, zone) != from_date:
        raise SeriesDateChangedError({"start": f"start={start.isoformat()} is not on {from_date}"})
    dates = [get_local_date(shift.start, zone) for shift in selection.shifts]
    if dates.count(from_date) > 1:
        raise SeriesDateChangedError(
            {"start": f"the shift was moved to {from_date}, which has another occurrence"}
        )
    series.start_time, series.end_time = recurrence.get_local_times(start, end, zone)
    return [
        recurrence.build_occurrence(local_date, series.start_time, series.end_time, zone)
        for local_date in dates
    ]


def plan_update(selection: Selection, values: dict[str, Any], *, coordinator: User) -> list[PlannedShift]:
    from_shift = selection.from_shift
    if values.keys() & {"start", "end"}:
        occurrences = retime_occurrences(
            selection, values.get("start", from_shift.start), values.get("end", from_shift.end)
        )
    else:
        occurrences = [Occurrence(shift.start, shift.end, is_moved=False) for shift in selection.shifts]
    new_worker = find_worker(values.get("worker_id"), coordinator=coordinator)
    plans = [
        PlannedShift(occurrence, new_worker if "worker_id" in values else shift.worker)
        for shift, occurrence in zip(selection.shifts, occurrences, strict=True)
    ]
    if values.keys() & {"worker_id", "start", "end"}:
        planning.add_ineligibility_reasons(plans, ignored_shift_ids=[shift.id for shift in selection.shifts])
        planning.add_mutual_conflicts(plans, from_shift.participant.name)
    return plans


def build_changes(
    shifts: list[Shift], plans: list[PlannedShift], values: dict[str, Any]
) -> list[ShiftChange]:
    changes = []
    for shift, plan in zip(shifts, plans, strict=True):
        shift_values = {
            **values,
            "worker_id": plan.worker_id,
            "start": plan.occurrence.start,
            "end": plan.occurrence.end,
        }
        if any(value != getattr(shift, name) for name, value in shift_values.items()):
            changes.append(build_update_change(shift, shift_values))
    return changes


def update_following(
    series_id: str, body: UpdateSeriesRequest, *, coordinator: User, now: datetime
) -> SeriesChangeResponse:
    selection = load_selection(series_id, body.from_shift_id, coordinator=coordinator, now=now)
    values = read_changed_values(selection.from_shift, body, coordinator=coordinator, now=now)
    plans = plan_update(selection, values, coordinator=coordinator)
    assign_values(
        selection.series, {name: values[name] for name in values.keys() & {*TEMPLATE_ATTRIBUTES, "worker_id"}}
    )
    apply_changes(build_changes(selection.shifts, plans, values), actor=coordinator, now=now)
    return planning.build_change_response(selection.series, plans, kept_count=selection.kept_count)


def cancel_following(
    series_id: str, body: CancelSeriesRequest, *, coordinator: User, now: datetime
) -> SeriesChangeResponse:
    selection = load_selection(series_id, body.from_shift_id, coordinator=coordinator, now=now)
    series = selection.series
    last_date = get_local_date(selection.from_shift.start, series.organisation.zone) - timedelta(days=1)
    series.until_date = min(series.until_date, last_date)
    series.ending_alert_due_at = None
    apply_changes(
        [build_cancellation(shift, body.requested_by) for shift in selection.shifts],
        actor=coordinator,
        now=now,
    )
    return planning.build_count_response(series, len(selection.shifts), kept_count=selection.kept_count)

"""Creates and extends a series."""

import hashlib
from collections.abc import Sequence
from datetime import date, datetime

from rosella.audit import assign_values
from rosella.database import db
from rosella.local_time import get_local_date
from rosella.models.base import create_id
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_series, select_visible_shifts
from rosella.shift_series import planning, recurrence
from rosella.shift_series.deadlines import schedule_ending_alert
from rosella.shift_series.planning import PlannedShift
from rosella.shift_series.schemas import (
    CreateSeriesRequest,
    PreviewSeriesRequest,
    SeriesChangeResponse,
    SeriesPreviewResponse,
)
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.service import build_creation_changes, find_worker, validate_participant

# The attributes that an occurrence copies from its series, apart from the worker and the times.
TEMPLATE_ATTRIBUTES = ("participant_id", "address", "notes", "lat", "lng")


def list_uncancelled_shifts(series: ShiftSeries, *, coordinator: User) -> Sequence[Shift]:
    statement = select_visible_shifts(coordinator).where(
        Shift.series_id == series.id, Shift.status != ShiftStatus.CANCELLED
    )
    return db.session.scalars(statement).all()


def list_series_dates(series: ShiftSeries) -> list[date]:
    return recurrence.list_occurrence_dates(
        series.first_date, series.until_date, series.interval_weeks, series.weekdays
    )


def build_series(body: PreviewSeriesRequest, *, coordinator: User) -> ShiftSeries:
    """Return a validated series that is not in the session and has no template values yet."""
    zone = coordinator.organisation.zone
    first_date = get_local_date(body.start, zone)
    recurrence.validate_until_date(body.until_date, earliest_date=first_date, base_date=first_date)
    start_time, end_time = recurrence.get_local_times(body.start, body.end, zone)
    series = ShiftSeries(
        org_id=coordinator.org_id,
        first_date=first_date,
        until_date=body.until_date,
        interval_weeks=body.interval_weeks,
        weekdays=sorted(set(body.weekdays)),
        start_time=start_time,
        end_time=end_time,
        worker_id=body.worker_id,
    )
    if not list_series_dates(series):
        raise recurrence.InvalidUntilDateError(
            {"untilDate": f"no chosen weekday falls from {first_date} to untilDate={body.until_date}"}
        )
    return series


def plan_shifts(series: ShiftSeries, dates: list[date], *, coordinator: User) -> list[PlannedShift]:
    zone = coordinator.organisation.zone
    worker = find_worker(series.worker_id, coordinator=coordinator)
    plans = [
        PlannedShift(
            recurrence.build_occurrence(local_date, series.start_time, series.end_time, zone), worker
        )
        for local_date in dates
    ]
    planning.add_ineligibility_reasons(plans)
    return plans


def add_shifts(series: ShiftSeries, plans: list[PlannedShift], *, coordinator: User, now: datetime) -> None:
    template = {name: getattr(series, name) for name in TEMPLATE_ATTRIBUTES}
    changes = []
    for plan in plans:
        values = {
            **template,
            "id": create_id(),
            "series_id": series.id,
            "start": plan.occurrence.start,
            "end": plan.occurrence.end,
        }
        changes += build_creation_changes(values, plan.worker_id, coordinator=coordinator)
    apply_changes(changes, actor=coordinator, now=now)
    schedule_ending_alert(series)


def preview_series(body: PreviewSeriesRequest, *, coordinator: User) -> SeriesPreviewResponse:
    series = build_series(body, coordinator=coordinator)
    return planning.build_preview_response(
        plan_shifts(series, list_series_dates(series), coordinator=coordinator)
    )


def derive_series_id(body: CreateSeriesRequest, coordinator: User, now: datetime) -> str:
    """Give a request without an id the same id whenever this coordinator repeats it on one day."""
    today = get_local_date(now, coordinator.organisation.zone)
    return hashlib.sha256(f"{coordinator.id}{today}{body.model_dump_json()}".encode()).hexdigest()


def create_series(body: CreateSeriesRequest, *, coordinator: User, now: datetime) -> SeriesChangeResponse:
    series_id = body.id or derive_series_id(body, coordinator, now)
    if db.session.get(ShiftSeries, series_id):
        series = get_or_404(select_visible_series(coordinator), series_id)
        return planning.build_count_response(
            series, len(list_uncancelled_shifts(series, coordinator=coordinator))
        )

    validate_participant(body.participant_id, coordinator=coordinator, now=now)
    series = build_series(body, coordinator=coordinator)
    plans = plan_shifts(series, list_series_dates(series), coordinator=coordinator)
    assign_values(series, {**body.model_dump(include=set(TEMPLATE_ATTRIBUTES)), "id": series_id})
    db.session.add(series)
    add_shifts(series, plans, coordinator=coordinator, now=now)
    return planning.build_change_response(series, plans)


def extend_series(
    series_id: str, until_date: date, *, coordinator: User, now: datetime
) -> SeriesChangeResponse:
    series = get_or_404(select_visible_series(coordinator), series_id)
    zone = coordinator.organisation.zone
    today = get_local_date(now, zone)
    previous_until_date = series.until_date
    recurrence.validate_until_date(
        until_date, earliest_date=previous_until_date, base_date=max(today, series.first_date)
    )
    validate_participant(series.participant_id, coordinator=coordinator, now=now)

    series.until_date = until_date
    # A cancellation shortens the series, but keeps individually changed occurrences after its end.
    occupied_dates = {
        get_local_date(shift.start, zone)
        for shift in list_uncancelled_shifts(series, coordinator=coordinator)
    }
    dates = [
        local_date
        for local_date in list_series_dates(series)
        if local_date > previous_until_date and local_date >= today and local_date not in occupied_dates
    ]
    plans = plan_shifts(series, dates, coordinator=coordinator)
    if plans:
        add_shifts(series, plans, coordinator=coordinator, now=now)
    return planning.build_change_response(series, plans)

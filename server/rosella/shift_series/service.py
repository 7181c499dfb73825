"""Creates and extends a series."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any

from sqlalchemy import select

from rosella.database import db
from rosella.errors import AlreadyCreatedError
from rosella.local_time import get_local_date
from rosella.models.base import create_id
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_series
from rosella.retries import find_retried_record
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


def list_uncancelled_shifts(series: ShiftSeries) -> Sequence[Shift]:
    """The caller has checked that its user may see `series`."""
    statement = select(Shift).where(Shift.series_id == series.id, Shift.status != ShiftStatus.CANCELLED)
    return db.session.scalars(statement.order_by(Shift.start)).all()


def list_series_dates(series: ShiftSeries) -> list[date]:
    return recurrence.list_occurrence_dates(
        series.first_date, series.until_date, series.interval_weeks, series.weekdays
    )


def read_rule_values(body: PreviewSeriesRequest, *, coordinator: User) -> dict[str, Any]:
    """Validate the recurrence rule, and return its values for a `ShiftSeries`."""
    zone = coordinator.organisation.zone
    first_date = get_local_date(body.start, zone)
    recurrence.validate_until_date(body.until_date, earliest_date=first_date, base_date=first_date)
    start_time, end_time = recurrence.get_local_times(body.start, body.end, zone)
    if not recurrence.list_occurrence_dates(first_date, body.until_date, body.interval_weeks, body.weekdays):
        raise recurrence.InvalidUntilDateError(
            {"untilDate": f"no chosen weekday falls from {first_date} to untilDate={body.until_date}"}
        )
    return {
        "first_date": first_date,
        "until_date": body.until_date,
        "interval_weeks": body.interval_weeks,
        "weekdays": sorted(set(body.weekdays)),
        "start_time": start_time,
        "end_time": end_time,
        "worker_id": body.worker_id,
    }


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
    series = ShiftSeries(**read_rule_values(body, coordinator=coordinator))
    return planning.build_preview_response(
        plan_shifts(series, list_series_dates(series), coordinator=coordinator)
    )


def find_retried_series(
    series_id: str | None, values: dict[str, Any], *, coordinator: User
) -> ShiftSeries | None:
    """Without `series_id`, a request is a retry if an uncancelled series has the same `values`."""
    scope = select_visible_series(coordinator)
    if series_id is None:
        for series in db.session.scalars(scope.filter_by(participant_id=values["participant_id"])).all():
            if series.has_values(values) and list_uncancelled_shifts(series):
                return series
        return None
    # One form creates a shift or a series, under one id.
    if db.session.get(Shift, series_id):
        raise AlreadyCreatedError(series_id)
    return find_retried_record(scope, series_id, values)


def create_series(body: CreateSeriesRequest, *, coordinator: User, now: datetime) -> SeriesChangeResponse:
    values = read_rule_values(body, coordinator=coordinator) | body.model_dump(
        include=set(TEMPLATE_ATTRIBUTES)
    )
    if series := find_retried_series(body.id, values, coordinator=coordinator):
        shifts = list_uncancelled_shifts(series)
        return planning.build_count_response(series, len(shifts))

    validate_participant(body.participant_id, coordinator=coordinator, now=now)
    series = ShiftSeries(**values, id=body.id or create_id(), org_id=coordinator.org_id)
    plans = plan_shifts(series, list_series_dates(series), coordinator=coordinator)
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
    occupied_dates = {get_local_date(shift.start, zone) for shift in list_uncancelled_shifts(series)}
    dates = [
        local_date
        for local_date in list_series_dates(series)
        if local_date > previous_until_date and local_date >= today and local_date not in occupied_dates
    ]
    plans = plan_shifts(series, dates, coordinator=coordinator)
    if plans:
        add_shifts(series, plans, coordinator=coordinator, now=now)
    return planning.build_change_response(series, plans)

"""The three CSV exports. Each builds its statement at once and reads its rows as they are sent."""

from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

from flask import Response
from sqlalchemy import null, select, union_all

from rosella.csv_export import build_csv_response
from rosella.database import db
from rosella.local_time import get_local_date
from rosella.models.participant import Participant
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.timesheets.cancellations import NOTICE_MINUTES, select_cancellations
from rosella.timesheets.day_types import HolidayStarts, split_minutes
from rosella.timesheets.flags import CLOCKED_MINUTES, ROSTERED_MINUTES
from rosella.timesheets.holiday_starts import load_holiday_starts
from rosella.timesheets.rows import (
    IS_APPROVED,
    IS_FINISHED,
    AnyRow,
    AnySelect,
    join_worker,
    read_flags,
    select_listed_rows,
    select_row_fields,
)
from rosella.timesheets.schemas import TimesheetQuery

FETCH_ROW_COUNT = 1000

INTERVAL_HEADER = ("Start date", "Start time", "End date", "End time")
TIMESHEET_HEADER = (
    "Worker",
    "Participant",
    "Date",
    "Rostered minutes",
    "Clocked minutes",
    "Flags",
    "Clock in",
    "Clock out",
    "Kilometres",
    "Approved",
    "Corrected",
)
PAYROLL_HEADER = (
    "Payroll ID",
    "Worker",
    *INTERVAL_HEADER,
    "Weekday minutes",
    "Saturday minutes",
    "Sunday minutes",
    "Public holiday minutes",
    "Total minutes",
    "Kilometres",
)
SUPPORTS_HEADER = (
    "Participant",
    "NDIS number",
    "Type",
    *INTERVAL_HEADER,
    "Delivered minutes",
    "Kilometres",
    "Cancelled minutes",
    "Notice hours",
    "Worker",
    "Approved",
)

WORKER_ORDER = (User.name.collate("NOCASE"), User.id, Shift.start, Shift.id)

CsvRow = list[object]


def stream_rows(statement: AnySelect) -> Iterator[AnyRow]:
    yield from db.session.execute(statement.execution_options(yield_per=FETCH_ROW_COUNT))


def format_local_minute(instant: datetime, zone: ZoneInfo) -> str:
    """Format as "2027-03-08 09:00"."""
    return instant.astimezone(zone).replace(tzinfo=None).isoformat(" ", "minutes")


def format_interval_cells(start: datetime, end: datetime, zone: ZoneInfo) -> list[str]:
    return [*format_local_minute(start, zone).split(), *format_local_minute(end, zone).split()]


def format_boolean(value: bool) -> str:
    return "Yes" if value else "No"


def format_file_name(prefix: str, query: TimesheetQuery) -> str:
    return f"{prefix}-{query.from_date}-to-{query.to_date}.csv"


def format_timesheet_row(row: AnyRow, zone: ZoneInfo) -> CsvRow:
    return [
        row.worker_name,
        row.participant_name,
        get_local_date(row.start, zone),
        row.rostered_minutes,
        row.clocked_minutes,
        "; ".join(read_flags(row)),
        row.clocked_in_at and format_local_minute(row.clocked_in_at, zone),
        row.clocked_out_at and format_local_minute(row.clocked_out_at, zone),
        row.kilometres,
        format_boolean(row.approved),
        format_boolean(row.corrected),
    ]


def export_timesheets(query: TimesheetQuery, *, coordinator: User, now: datetime) -> Response:
    zone = coordinator.organisation.zone
    rows = select_listed_rows(query, user=coordinator, now=now)
    statement = select_row_fields(rows, now).order_by(*WORKER_ORDER)
    csv_rows = (format_timesheet_row(row, zone) for row in stream_rows(statement))
    return build_csv_response(format_file_name("timesheets", query), TIMESHEET_HEADER, csv_rows)


def format_payroll_row(row: AnyRow, zone: ZoneInfo, holiday_starts: HolidayStarts) -> CsvRow:
    payroll_id, worker_name, start, end, clocked_minutes, kilometres = row
    return [
        payroll_id,
        worker_name,
        *format_interval_cells(start, end, zone),
        *split_minutes(start, end, zone, holiday_starts).values(),
        clocked_minutes,
        kilometres,
    ]


def export_payroll(query: TimesheetQuery, *, coordinator: User, now: datetime) -> Response:
    zone = coordinator.organisation.zone
    holiday_starts = load_holiday_starts(coordinator.organisation, query)
    statement = (
        join_worker(select_listed_rows(query, user=coordinator, now=now))
        .with_only_columns(
            User.payroll_id,
            User.name,
            TimesheetEntry.clocked_in_at,
            TimesheetEntry.clocked_out_at,
            CLOCKED_MINUTES,
            TimesheetEntry.kilometres,
        )
        .where(IS_APPROVED)
        .order_by(*WORKER_ORDER)
    )
    csv_rows = (format_payroll_row(row, zone, holiday_starts) for row in stream_rows(statement))
    return build_csv_response(format_file_name("payroll", query), PAYROLL_HEADER, csv_rows)


def select_supports(query: TimesheetQuery, *, coordinator: User, now: datetime) -> AnySelect:
    """Select finished entries and short-notice cancellations. Only the latter have `notice_minutes`."""
    shared_columns = (
        Participant.id.label("participant_id"),
        Participant.name.label("participant_name"),
        Participant.ndis_number,
        User.name.label("worker_name"),
    )
    delivered: AnySelect = (
        join_worker(select_listed_rows(query, user=coordinator, now=now))
        .with_only_columns(
            *shared_columns,
            TimesheetEntry.clocked_in_at.label("start"),
            TimesheetEntry.clocked_out_at.label("end"),
            CLOCKED_MINUTES.label("minutes"),
            TimesheetEntry.kilometres,
            IS_APPROVED.label("approved"),
            null().label("notice_minutes"),
        )
        .where(IS_FINISHED)
    )
    cancelled: AnySelect = (
        select_cancellations(query, user=coordinator)
        .join(Shift.participant)
        .outerjoin(Shift.worker)
        .with_only_columns(
            *shared_columns, Shift.start, Shift.end, ROSTERED_MINUTES, null(), null(), NOTICE_MINUTES
        )
    )
    columns = union_all(delivered, cancelled).subquery().c
    return select(*columns).order_by(
        columns.participant_name.collate("NOCASE"), columns.participant_id, columns.start
    )


def format_supports_row(row: AnyRow, zone: ZoneInfo) -> CsvRow:
    is_delivered = row.notice_minutes is None
    return [
        row.participant_name,
        row.ndis_number,
        "Delivered" if is_delivered else "Short-notice cancellation",
        *format_interval_cells(row.start, row.end, zone),
        row.minutes if is_delivered else None,
        row.kilometres,
        None if is_delivered else row.minutes,
        None if is_delivered else round(row.notice_minutes / 60, 2),
        row.worker_name,
        format_boolean(row.approved) if is_delivered else None,
    ]


def export_supports(query: TimesheetQuery, *, coordinator: User, now: datetime) -> Response:
    zone = coordinator.organisation.zone
    statement = select_supports(query, coordinator=coordinator, now=now)
    csv_rows = (format_supports_row(row, zone) for row in stream_rows(statement))
    return build_csv_response(format_file_name("supports", query), SUPPORTS_HEADER, csv_rows)

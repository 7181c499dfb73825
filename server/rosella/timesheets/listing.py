"""A page of timesheet rows with the totals of the whole range."""

import hashlib
import re
from collections import Counter
from datetime import datetime

from sqlalchemy import CTE, JSON, case, func, literal, select

from rosella.database import db
from rosella.errors import InvalidInputError
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.pagination import PAGE_SIZE
from rosella.timesheets.cancellations import sum_cancellations
from rosella.timesheets.day_types import DayType, split_minutes
from rosella.timesheets.flags import CLOCKED_MINUTES, ROSTERED_MINUTES
from rosella.timesheets.holiday_starts import load_holiday_starts
from rosella.timesheets.minutes import build_minute
from rosella.timesheets.rows import (
    IS_APPROVED,
    IS_FINISHED,
    WORKER_ID,
    AnyRow,
    AnySelect,
    build_row,
    build_state,
    select_listed_rows,
    select_response_fields,
    select_rows,
)
from rosella.timesheets.schemas import (
    MinutesByDayType,
    TimesheetListResponse,
    TimesheetPageQuery,
    TimesheetQuery,
    TimesheetRow,
    TimesheetState,
    TimesheetTotals,
)

# A row's sort key, which is also the cursor: rank of the state, rostered start, shift id, worker id.
SORT_KEY_FORMAT = "%d~%s~%s~%s"
SORT_KEY_PATTERN = re.compile(r"\d(~[\w:-]+){3}")
RANK_BY_STATE = {state: index for index, state in enumerate(TimesheetState)}


def build_listed_rows(rows: AnySelect, now: datetime) -> CTE:
    """SQLite evaluates this CTE once, for both the totals and the page."""
    statement = rows.with_only_columns(
        build_state(now).label("state"),
        Shift.start,
        Shift.id.label("shift_id"),
        WORKER_ID.label("worker_id"),
        ROSTERED_MINUTES.label("rostered_minutes"),
        CLOCKED_MINUTES.label("clocked_minutes"),
        TimesheetEntry.kilometres,
        IS_APPROVED.label("approved"),
        TimesheetEntry.id.concat(TimesheetEntry.version).label("versioned_id"),
    )
    return statement.cte("listed_rows")


def select_page_keys(listed_rows: CTE, cursor: str | None, user: User) -> AnySelect:
    """Select one key more than a page. A coordinator's rows sort by state first, and a worker's by date."""
    row = listed_rows.c
    rank = case(RANK_BY_STATE, value=row.state) if user.is_coordinator else literal(0)
    sort_key = func.printf(SORT_KEY_FORMAT, rank, build_minute(row.start), row.shift_id, row.worker_id)
    statement = select(sort_key.label("sort_key")).order_by("sort_key").limit(PAGE_SIZE + 1)
    if cursor:
        statement = statement.where(sort_key > cursor)
    return select(func.json_group_array(statement.correlate(None).subquery().c.sort_key, type_=JSON))


def select_totals(listed_rows: CTE) -> AnySelect:
    row = listed_rows.c
    is_unflagged = row.state == TimesheetState.UNFLAGGED
    return select(
        func.count().label("row_count"),
        func.total(row.rostered_minutes).label("rostered_minutes"),
        func.total(row.clocked_minutes).label("clocked_minutes"),
        func.total(row.clocked_minutes).filter(row.approved).label("approved_minutes"),
        func.round(func.total(row.kilometres), 1).label("kilometres"),
        func.count().filter(row.state == TimesheetState.NEEDS_ATTENTION).label("needs_attention_count"),
        func.count().filter(is_unflagged).label("unflagged_count"),
        func.count().filter(row.approved).label("approved_count"),
        func.coalesce(func.group_concat(row.versioned_id, " ").filter(is_unflagged), "").label(
            "unflagged_ids"
        ),
    )


def compute_digest(totals: AnyRow) -> str:
    return hashlib.sha256(" ".join(sorted(totals.unflagged_ids.split())).encode()).hexdigest()


def load_unflagged_digest(rows: AnySelect, now: datetime) -> str:
    return compute_digest(db.session.execute(select_totals(build_listed_rows(rows, now))).one())


def sum_minutes_by_day_type(rows: AnySelect, query: TimesheetQuery, user: User) -> MinutesByDayType:
    holiday_starts = load_holiday_starts(user.organisation, query)
    statement = rows.with_only_columns(TimesheetEntry.clocked_in_at, TimesheetEntry.clocked_out_at)
    minutes: Counter[DayType] = Counter()
    for row in db.session.execute(statement.where(IS_FINISHED)):
        minutes.update(
            split_minutes(row.clocked_in_at, row.clocked_out_at, user.organisation.zone, holiday_starts)
        )
    return MinutesByDayType.model_validate(minutes)


def load_page_rows(sort_keys: list[str], *, user: User, now: datetime) -> list[TimesheetRow]:
    row_keys = [(shift_id, worker_id) for _, _, shift_id, worker_id in (key.split("~") for key in sort_keys)]
    rows = select_rows(Shift.id.in_([shift_id for shift_id, _ in row_keys]), user=user, now=now)
    result = db.session.execute(select_response_fields(rows, now))
    row_by_key = {(row.shift_id, row.worker_id): row for row in result}
    return [build_row(row_by_key[key], user.organisation.zone) for key in row_keys]


def list_timesheets(query: TimesheetPageQuery, *, user: User, now: datetime) -> TimesheetListResponse:
    if query.cursor and not SORT_KEY_PATTERN.fullmatch(query.cursor):
        raise InvalidInputError({"cursor": "cursor is not the nextCursor of a previous page"})
    rows = select_listed_rows(query, user=user, now=now)
    listed_rows = build_listed_rows(rows, now)
    page_keys = select_page_keys(listed_rows, query.cursor, user).scalar_subquery().label("page_keys")
    totals = db.session.execute(select_totals(listed_rows).add_columns(page_keys)).one()
    sort_keys = sorted(totals.page_keys)
    cancellation_count, cancellation_minutes = sum_cancellations(query, user=user)
    is_one_worker = query.worker_id or not user.is_coordinator
    return TimesheetListResponse(
        items=load_page_rows(sort_keys[:PAGE_SIZE], user=user, now=now),
        next_cursor=sort_keys[PAGE_SIZE - 1] if len(sort_keys) > PAGE_SIZE else None,
        totals=TimesheetTotals(
            **totals._asdict(),
            cancellation_count=cancellation_count,
            cancellation_minutes=cancellation_minutes,
            minutes_by_day_type=sum_minutes_by_day_type(rows, query, user) if is_one_worker else None,
        ),
        unflagged_digest=compute_digest(totals),
    )

"""A page of timesheet rows with the totals of the whole range."""

import hashlib
import heapq
import re
from collections import Counter
from datetime import datetime
from typing import NamedTuple

from rosella.database import db
from rosella.errors import InvalidInputError
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.timesheets.cancellations import total_cancellations
from rosella.timesheets.day_types import DayType, split_minutes
from rosella.timesheets.flags import CLOCKED_MINUTES, ROSTERED_MINUTES
from rosella.timesheets.holiday_starts import load_holiday_starts
from rosella.timesheets.minutes import build_minute
from rosella.timesheets.rows import (
    IS_FINISHED,
    WORKER_ID,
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

PAGE_SIZE = 100
CURSOR_PATTERN = re.compile(r"[^~]*(~[^~]+){3}")
RANK_BY_STATE = {state: str(index) for index, state in enumerate(TimesheetState)}

# Rank of the state, rostered start, shift id and worker id.
SortKey = tuple[str, ...]


class RowSummary(NamedTuple):
    """The part of a row that sorting and totals need."""

    state: TimesheetState
    start_minute: str
    shift_id: str
    worker_id: str
    rostered_minutes: int
    clocked_minutes: int | None
    kilometres: float | None
    approved_by: str | None
    version: int | None


def load_summaries(rows: AnySelect, now: datetime) -> list[RowSummary]:
    statement = rows.with_only_columns(
        build_state(now),
        build_minute(Shift.start),
        Shift.id,
        WORKER_ID,
        ROSTERED_MINUTES,
        CLOCKED_MINUTES,
        TimesheetEntry.kilometres,
        TimesheetEntry.approved_by,
        TimesheetEntry.version,
    )
    return [RowSummary._make(row) for row in db.session.connection().execute(statement).all()]


def list_unflagged(summaries: list[RowSummary]) -> list[RowSummary]:
    return [row for row in summaries if row.state == TimesheetState.UNFLAGGED]


def compute_unflagged_digest(summaries: list[RowSummary]) -> str:
    versions = sorted(f"{row.shift_id}:{row.worker_id}:{row.version}" for row in list_unflagged(summaries))
    return hashlib.sha256(",".join(versions).encode()).hexdigest()


def total_day_types(rows: AnySelect, query: TimesheetQuery, user: User) -> MinutesByDayType:
    holiday_starts = load_holiday_starts(user.organisation, query)
    statement = rows.with_only_columns(TimesheetEntry.clocked_in_at, TimesheetEntry.clocked_out_at)
    minutes: Counter[DayType] = Counter()
    for row in db.session.execute(statement.where(IS_FINISHED)):
        minutes.update(
            split_minutes(row.clocked_in_at, row.clocked_out_at, user.organisation.zone, holiday_starts)
        )
    return MinutesByDayType.model_validate(minutes)


def build_totals(
    summaries: list[RowSummary], rows: AnySelect, query: TimesheetQuery, user: User
) -> TimesheetTotals:
    approved_rows = [row for row in summaries if row.approved_by]
    count_by_state = Counter(row.state for row in summaries)
    cancellation_count, cancellation_minutes = total_cancellations(query, user=user)
    is_one_worker = query.worker_id or not user.is_coordinator
    return TimesheetTotals(
        row_count=len(summaries),
        rostered_minutes=sum(row.rostered_minutes for row in summaries),
        clocked_minutes=sum(row.clocked_minutes or 0 for row in summaries),
        approved_minutes=sum(row.clocked_minutes or 0 for row in approved_rows),
        kilometres=round(sum(row.kilometres or 0 for row in summaries), 1),
        needs_attention_count=count_by_state[TimesheetState.NEEDS_ATTENTION],
        unflagged_count=count_by_state[TimesheetState.UNFLAGGED],
        approved_count=len(approved_rows),
        cancellation_count=cancellation_count,
        cancellation_minutes=cancellation_minutes,
        minutes_by_day_type=total_day_types(rows, query, user) if is_one_worker else None,
    )


def list_sort_keys(summaries: list[RowSummary], user: User) -> list[SortKey]:
    """A coordinator's rows sort by state first. A worker's are in date order."""
    rank_by_state = RANK_BY_STATE if user.is_coordinator else dict.fromkeys(TimesheetState, "")
    return [(rank_by_state[row.state], row.start_minute, row.shift_id, row.worker_id) for row in summaries]


def decode_sort_key(cursor: str) -> SortKey:
    if not CURSOR_PATTERN.fullmatch(cursor):
        raise InvalidInputError({"cursor": "cursor is not the nextCursor of a previous page"})
    return tuple(cursor.split("~"))


def load_page_rows(sort_keys: list[SortKey], *, user: User, now: datetime) -> list[TimesheetRow]:
    row_keys = [(shift_id, worker_id) for _rank, _start, shift_id, worker_id in sort_keys]
    rows = select_rows(Shift.id.in_([shift_id for shift_id, _ in row_keys]), user=user, now=now)
    result = db.session.execute(select_response_fields(rows, now))
    row_by_key = {(row.shift_id, row.worker_id): row for row in result}
    return [build_row(row_by_key[key], user.organisation.zone) for key in row_keys]


def list_timesheets(query: TimesheetPageQuery, *, user: User, now: datetime) -> TimesheetListResponse:
    previous_key = decode_sort_key(query.cursor) if query.cursor else ()
    rows = select_listed_rows(query, user=user, now=now)
    summaries = load_summaries(rows, now)
    remaining_keys = [key for key in list_sort_keys(summaries, user) if key > previous_key]
    page_keys = heapq.nsmallest(PAGE_SIZE, remaining_keys)
    return TimesheetListResponse(
        items=load_page_rows(page_keys, user=user, now=now),
        next_cursor="~".join(page_keys[-1]) if len(remaining_keys) > PAGE_SIZE else None,
        totals=build_totals(summaries, rows, query, user),
        unflagged_digest=compute_unflagged_digest(summaries),
    )

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from rosella.clock_events.schemas import ClockEventSummary
from rosella.fields import Id, Instant, Version, limit_text
from rosella.models.shift import CancellationRequester, ShiftStatus
from rosella.models.timesheet import CorrectionRequestStatus
from rosella.schemas import DateRangeQuery, ListResponse, PageQuery, Schema
from rosella.timesheets.flags import Flag

MAX_KILOMETRES = 2000

Reason = Annotated[str, limit_text(500, min_length=1)]


class TimesheetState(StrEnum):
    """In the order of a coordinator's list."""

    NEEDS_ATTENTION = auto()
    UNFLAGGED = auto()
    IN_PROGRESS = auto()
    APPROVED = auto()


class TimesheetQuery(DateRangeQuery):
    worker_id: Id | None = None


class TimesheetPageQuery(TimesheetQuery, PageQuery):
    pass


class ApprovalRequest(Schema):
    shift_ids: list[Id] = Field(min_length=1, max_length=10_000)
    approved: bool
    # Without it, the entries of every worker of these shifts are changed.
    worker_id: Id | None = None
    # The version of the entry that the coordinator saw, when approving a single one.
    version: Version | None = None


class UnflaggedApprovalRequest(TimesheetQuery):
    # From the list that the coordinator saw.
    unflagged_digest: str | None = Field(default=None, max_length=64)


class ApprovalResponse(Schema):
    # None when approval was withdrawn.
    approval_id: str | None
    entry_count: int


class EntryRequest(Schema):
    # Defaults to the calling worker, or for a coordinator to the rostered worker.
    worker_id: Id | None = None
    version: Version | None = None


class CorrectTimesRequest(EntryRequest):
    clock_in: Instant
    clock_out: Instant
    reason: Reason


class KilometresRequest(EntryRequest):
    kilometres: float = Field(ge=0, le=MAX_KILOMETRES)


class ReasonRequest(Schema):
    reason: Reason


class AcceptClockEventsRequest(EntryRequest):
    clock_event_ids: list[Id] = Field(min_length=1, max_length=100)


class DismissClockEventsRequest(AcceptClockEventsRequest, ReasonRequest):
    pass


class AdoptLocationRequest(Schema):
    clock_event_id: Id


class TimesheetRow(Schema):
    shift_id: str
    worker_id: str
    worker_name: str
    participant_id: str
    participant_name: str
    date: date
    start: datetime
    end: datetime
    clocked_in_at: datetime | None
    clocked_out_at: datetime | None
    rostered_minutes: int
    clocked_minutes: int | None
    kilometres: float | None
    flags: list[Flag]
    approved: bool
    approved_by: str | None
    corrected: bool
    missed: bool
    has_overlap: bool
    needs_review: bool
    correction_requested: bool
    state: TimesheetState
    # 0 until the row has an entry.
    version: int


class MinutesByDayType(Schema):
    weekday: int = 0
    saturday: int = 0
    sunday: int = 0
    public_holiday: int = 0


class TimesheetTotals(Schema):
    """Covers the whole range, whichever page is returned."""

    row_count: int
    rostered_minutes: int
    clocked_minutes: int
    approved_minutes: int
    kilometres: float
    needs_attention_count: int
    unflagged_count: int
    approved_count: int
    cancellation_count: int
    cancellation_minutes: int
    # Present when the list is of one worker.
    minutes_by_day_type: MinutesByDayType | None


class TimesheetListResponse(ListResponse):
    items: list[TimesheetRow]
    totals: TimesheetTotals
    # Changes when an entry joins or leaves the unflagged ones, or when one of them changes.
    unflagged_digest: str


class ClockTimes(Schema):
    clock_in: datetime
    clock_out: datetime


class OverlappingEntry(Schema):
    shift_id: str
    participant_name: str
    start: datetime
    end: datetime


class TimesheetClockEvent(ClockEventSummary):
    effective_time: datetime
    # None unless the event and the address both have coordinates.
    distance_metres: int | None
    flags: list[Flag]
    is_in_entry: bool
    is_awaiting_review: bool


class CorrectionRequestResponse(ClockTimes):
    id: str
    reason: str
    status: CorrectionRequestStatus
    decline_reason: str | None


class TimesheetDetail(TimesheetRow):
    address: str
    shift_status: ShiftStatus
    correction_reason: str | None
    clock_events: list[TimesheetClockEvent]
    # The most recent one.
    correction_request: CorrectionRequestResponse | None
    overlapping_entry: OverlappingEntry | None
    # A correction that removes the overlap.
    suggested_times: ClockTimes | None


class TimesheetDetailListResponse(ListResponse):
    items: list[TimesheetDetail]


class CancellationResponse(Schema):
    shift_id: str
    participant_name: str
    worker_name: str | None
    start: datetime
    end: datetime
    rostered_minutes: int
    cancelled_at: datetime


class CancellationListResponse(ListResponse):
    items: list[CancellationResponse]


class HistoryEvent(Schema):
    id: str
    # A `ShiftEvent` or an `EntryAction`. It is a plain string so that an older app accepts new ones.
    action: str
    created_at: datetime
    # None for the periodic task.
    actor_name: str | None
    worker_name: str | None = None
    previous_worker_name: str | None = None
    changed_fields: list[str] = []  # noqa: RUF012
    # The new rostered or clocked times.
    start: datetime | None = None
    end: datetime | None = None
    kilometres: float | None = None
    cancellation_requested_by: CancellationRequester | None = None
    reason: str | None = None


class HistoryListResponse(ListResponse):
    items: list[HistoryEvent]

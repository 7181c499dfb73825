from datetime import date, datetime

from rosella.fields import OMITTED, Address, Id, Instant, ShiftNotes, Version
from rosella.models.shift import CancellationRequester, ShiftStatus
from rosella.schemas import CoordinatesRequest, DateRangeQuery, ListResponse, PageQuery, Schema


class ShiftListQuery(DateRangeQuery, PageQuery):
    worker_id: Id | None = None
    participant_id: Id | None = None
    status: ShiftStatus | None = None


class CreateShiftRequest(CoordinatesRequest):
    # Chosen by the client, so that a retry creates no duplicate.
    id: Id | None = None
    participant_id: Id
    worker_id: Id | None = None
    start: Instant
    end: Instant
    address: Address
    notes: ShiftNotes = ""


class UpdateShiftRequest(CoordinatesRequest):
    version: Version
    participant_id: Id = OMITTED
    worker_id: Id | None = None
    start: Instant = OMITTED
    end: Instant = OMITTED
    address: Address = OMITTED
    notes: ShiftNotes = OMITTED


class CancelShiftRequest(Schema):
    requested_by: CancellationRequester = CancellationRequester.PROVIDER


class ShiftResponse(Schema):
    id: str
    org_id: str
    participant_id: str
    participant_name: str
    worker_id: str | None
    worker_name: str | None
    start: datetime
    end: datetime
    address: str
    lat: float | None
    lng: float | None
    notes: str
    status: ShiftStatus
    created_by: str
    version: int
    series_id: str | None
    clock_in_opens_at: datetime
    clock_out_closes_at: datetime
    clocked_in_at: datetime | None
    clocked_out_at: datetime | None
    screening_expired: bool


class SeriesSummary(Schema):
    id: str
    interval_weeks: int
    weekdays: list[int]
    until_date: date


class ShiftDetailResponse(ShiftResponse):
    cancelled_at: datetime | None
    cancellation_requested_by: CancellationRequester | None
    series: SeriesSummary | None


class ShiftListResponse(ListResponse):
    items: list[ShiftResponse]

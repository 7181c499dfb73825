from datetime import datetime

from pydantic import Field

from rosella.fields import Id, Instant
from rosella.models.clock_event import ClockKind, ClockMismatch, ClockSource
from rosella.schemas import CoordinatesRequest, Schema
from rosella.shifts.schemas import ShiftDetailResponse


class ClockEventRequest(CoordinatesRequest):
    id: Id
    shift_id: Id
    kind: ClockKind
    device_time: Instant
    source: ClockSource
    accuracy_metres: float | None = Field(default=None, ge=0, le=40_000_000)


class ClockEventSummary(Schema):
    id: str
    shift_id: str
    worker_id: str
    kind: ClockKind
    device_time: datetime
    server_time: datetime
    source: ClockSource
    lat: float | None
    lng: float | None
    accuracy_metres: float | None
    needs_review: bool
    review_reason: ClockMismatch | None


class ClockEventResponse(ClockEventSummary):
    # None when the worker can no longer see the shift.
    shift: ShiftDetailResponse | None

from datetime import date, datetime

from pydantic import Field

from rosella.cover.schemas import AbsenceNote
from rosella.fields import Id
from rosella.schemas import DateRangeQuery, ListResponse, Schema


class TimeOffListQuery(Schema):
    worker_id: Id | None = None


class TimeOffRange(DateRangeQuery):
    # Required from a coordinator. It defaults to the caller for a worker.
    worker_id: Id | None = None


class CreateTimeOffRequest(TimeOffRange):
    note: AbsenceNote = ""


class TimeOffPreviewResponse(Schema):
    # The scheduled shifts that would need cover.
    shift_count: int


class TimeOffResponse(Schema):
    id: str
    worker_id: str
    worker_name: str
    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")
    note: str
    created_at: datetime


class CreatedTimeOffResponse(TimeOffResponse):
    # The shifts that this request moved to `needs_cover`.
    shift_count: int


class TimeOffListResponse(ListResponse):
    items: list[TimeOffResponse]

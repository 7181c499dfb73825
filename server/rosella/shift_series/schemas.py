from datetime import datetime
from typing import Annotated

from pydantic import Field

from rosella.cover.eligibility import IneligibilityReason
from rosella.fields import Id, Instant, LocalDate
from rosella.schemas import Schema
from rosella.shifts.schemas import CancelShiftRequest, CreateShiftRequest, UpdateShiftRequest


class PreviewSeriesRequest(Schema):
    worker_id: Id | None = None
    start: Instant
    end: Instant
    interval_weeks: int = Field(ge=1, le=2)
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(min_length=1, max_length=7)
    until_date: LocalDate


class CreateSeriesRequest(CreateShiftRequest, PreviewSeriesRequest):
    """`id` identifies the series."""


class UpdateSeriesRequest(UpdateShiftRequest):
    """`version`, `start` and `end` refer to the occurrence `fromShiftId`, which keeps its date."""

    from_shift_id: Id


class CancelSeriesRequest(CancelShiftRequest):
    from_shift_id: Id


class ExtendSeriesRequest(Schema):
    until_date: LocalDate


class OccurrenceResponse(Schema):
    start: datetime
    end: datetime


class UnfilledOccurrenceResponse(OccurrenceResponse):
    reasons: list[IneligibilityReason]


class SeriesPreviewResponse(Schema):
    shift_count: int
    # The occurrences that their worker cannot take.
    unfilled_occurrences: list[UnfilledOccurrenceResponse]
    moved_occurrences: list[OccurrenceResponse]


class SeriesChangeResponse(SeriesPreviewResponse):
    id: str
    # Following occurrences that are unchanged because they started or were changed individually.
    kept_count: int

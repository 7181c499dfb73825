from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self

from apiflask.fields import UploadFile
from pydantic import Field, model_validator

from rosella.fields import OMITTED, Address, Id, Instant, Version, limit_text
from rosella.models.base import create_id
from rosella.models.incident import (
    IncidentSeverity,
    IncidentStatus,
    IncidentType,
    InformedParty,
    ReportableCategory,
)
from rosella.schemas import ListResponse, PageQuery, Schema

ReportText = Annotated[str, limit_text(5000, min_length=1)]


class CreateIncidentRequest(Schema):
    id: Id
    participant_id: Id
    shift_id: Id | None = None
    occurred_at: Instant
    location: Address
    type: IncidentType
    severity: IncidentSeverity
    description: ReportText
    actions_taken: ReportText
    emergency_services: bool
    witnesses: Annotated[str, limit_text(1000)] = ""


class UpdateIncidentRequest(Schema):
    version: Version
    status: IncidentStatus = OMITTED
    outcome: ReportText = OMITTED
    reportable_category: ReportableCategory = OMITTED
    harm_caused: bool | None = None
    aware_at: Instant = OMITTED
    notified_at: Instant | None = None
    five_day_form_submitted_at: Instant | None = None
    commission_reference: Annotated[str, limit_text(100, min_length=1)] | None = None


class AddIncidentUpdateRequest(Schema):
    id: Id = Field(default_factory=create_id)
    # Holds a whole report: the app sends the edits made before a retry as one update.
    body: Annotated[str, limit_text(12_000)] = ""
    informed_parties: list[InformedParty] = Field(default=[], max_length=len(InformedParty))

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and not self.informed_parties:
            raise ValueError("body and informedParties are both empty")
        return self


class AddIncidentPhotoRequest(Schema):
    id: Id = Field(default_factory=create_id)
    file: UploadFile


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class IncidentPhotoQuery(Schema):
    size: PhotoSize = PhotoSize.FULL


class IncidentListQuery(PageQuery):
    status: IncidentStatus | None = None
    participant_id: Id | None = None


class StoredIncidentFields(Schema):
    id: str
    participant_id: str
    shift_id: str | None
    reporter_id: str
    occurred_at: datetime
    location: str
    type: IncidentType
    severity: IncidentSeverity
    description: str
    actions_taken: str
    emergency_services: bool
    witnesses: str
    status: IncidentStatus
    outcome: str | None
    created_at: datetime
    version: int
    reportable_category: ReportableCategory | None
    harm_caused: bool | None
    aware_at: datetime
    notified_at: datetime | None
    five_day_form_submitted_at: datetime | None
    commission_reference: str | None


class IncidentResponse(StoredIncidentFields):
    participant_name: str
    reporter_name: str
    notification_due_at: datetime | None
    five_day_form_due_date: date | None
    five_day_form_due_at: datetime | None


class IncidentListResponse(ListResponse):
    items: list[IncidentResponse]


class IncidentPhotoResponse(Schema):
    id: str
    file_name: str
    created_at: datetime


class IncidentEventKind(StrEnum):
    REPORTED = auto()
    UPDATE_ADDED = auto()
    ASSESSED = auto()
    AWARE_TIME_CHANGED = auto()
    NOTIFICATION_RECORDED = auto()
    FORM_RECORDED = auto()
    REFERENCE_CHANGED = auto()
    STATUS_CHANGED = auto()


class IncidentEventResponse(Schema):
    """An entry of the timeline. Each `kind` sets only its own optional fields."""

    id: str
    kind: IncidentEventKind
    actor_name: str
    created_at: datetime
    body: str | None = None
    informed_parties: list[InformedParty] = Field(default=[])
    status: IncidentStatus | None = None
    outcome: str | None = None
    reportable_category: ReportableCategory | None = None
    harm_caused: bool | None = None
    aware_at: datetime | None = None
    notified_at: datetime | None = None
    five_day_form_submitted_at: datetime | None = None
    commission_reference: str | None = None


class IncidentDetailResponse(IncidentResponse):
    photos: list[IncidentPhotoResponse]
    # Oldest first.
    timeline: list[IncidentEventResponse]

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from rosella.cover.award_warnings import AwardWarning
from rosella.cover.eligibility import IneligibilityReason
from rosella.fields import Id, Instant, limit_text
from rosella.models.cover import OfferStatus, UnavailabilityReason
from rosella.models.shift import ShiftStatus
from rosella.schemas import ListResponse, Schema

AbsenceNote = Annotated[str, limit_text(500)]


class EligibilityQuery(Schema):
    worker_id: Id
    start: Instant
    end: Instant
    # The shift being edited, which cannot conflict with itself.
    shift_id: Id | None = None


class EligibilityResponse(Schema):
    worker_name: str
    reasons: list[IneligibilityReason]
    warnings: list[AwardWarning]


class UnavailabilityRequest(Schema):
    reason: UnavailabilityReason
    note: AbsenceNote = ""
    # The worker whom the caller saw on the shift, so that a report never removes their replacement.
    worker_id: Id | None = None


class UnavailabilityResponse(Schema):
    id: str
    shift_id: str
    worker_id: str
    worker_name: str
    reason: UnavailabilityReason
    note: str
    is_time_off: bool
    created_at: datetime


class CoverShiftResponse(Schema):
    id: str
    participant_name: str
    worker_name: str | None
    start: datetime
    end: datetime
    status: ShiftStatus
    version: int
    # The latest report, while the status is `needs_cover`.
    unavailability: UnavailabilityResponse | None
    pending_offer_count: int
    declined_offer_count: int


class CoverBoardResponse(ListResponse):
    items: list[CoverShiftResponse]
    # True when later shifts were left out to keep within the board's limit.
    is_truncated: bool


class CoverCountResponse(Schema):
    count: int


class CandidateResponse(Schema):
    # The worker's id.
    id: str
    name: str
    phone: str | None
    # With this shift's participant.
    completed_shift_count: int
    # Rostered in this shift's week, without this shift.
    week_minutes: int
    reasons: list[IneligibilityReason]
    warnings: list[AwardWarning]
    offer_status: OfferStatus | None
    has_reported_unavailable: bool
    # True if "Offer to available" would send this worker an offer now.
    is_offerable: bool


class CandidateListResponse(ListResponse):
    items: list[CandidateResponse]


class OfferResponse(Schema):
    id: str
    shift_id: str
    worker_id: str
    status: OfferStatus
    start: datetime
    end: datetime
    sent_at: datetime
    responded_at: datetime | None


class OfferListResponse(ListResponse):
    items: list[OfferResponse]


class OfferOutcome(StrEnum):
    """What an offer means to its worker now, given the current state of its shift."""

    OPEN = auto()
    ASSIGNED = auto()
    DECLINED = auto()
    ALREADY_COVERED = auto()
    WITHDRAWN = auto()


class ReceivedOfferResponse(OfferResponse):
    """All that a worker may know about a shift before accepting it."""

    outcome: OfferOutcome
    participant_first_name: str
    suburb: str | None
    # Rostered in the offer's week. An open offer is not included.
    week_minutes: int
    # Why the worker cannot accept an open offer.
    reasons: list[IneligibilityReason]


class ReceivedOfferListResponse(ListResponse):
    items: list[ReceivedOfferResponse]

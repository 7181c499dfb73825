"""Sends, accepts and declines cover offers."""

from datetime import datetime

from rosella.alerts.service import alert_users
from rosella.cover.eligibility import Assignment, find_ineligibility_reasons, validate_eligibility
from rosella.cover.errors import AlreadyCoveredError, CoverNotNeededError, OfferClosedError
from rosella.cover.offer_recipients import list_active_workers, load_offer_history
from rosella.cover.pending_offers import alert_declined_shifts
from rosella.cover.received_offers import get_offer_outcome
from rosella.cover.schemas import OfferOutcome, OfferResponse
from rosella.cover.unavailability import validate_shift_not_ended
from rosella.database import insert_rows
from rosella.live_updates import publish_change
from rosella.models.alert import AlertKind
from rosella.models.base import create_id
from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.shift import UNCOVERED_STATUSES, Shift
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_offers, select_visible_shifts
from rosella.shifts.change_alerts import format_shift_times
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.times import is_shift_urgent
from rosella.shifts.transitions import ShiftEvent


def list_recipient_ids(shift: Shift, coordinator: User) -> list[str]:
    history = load_offer_history(shift)
    workers = [worker for worker in list_active_workers(coordinator) if history.allows_offer(worker.id)]
    reason_lists = find_ineligibility_reasons(
        [Assignment(worker, shift.start, shift.end) for worker in workers]
    )
    return [worker.id for worker, reasons in zip(workers, reason_lists, strict=True) if not reasons]


def insert_offers(shift: Shift, worker_ids: list[str], now: datetime) -> list[OfferResponse]:
    shared_values = {
        "org_id": shift.org_id,
        "shift_id": shift.id,
        "start": shift.start,
        "end": shift.end,
        "status": OfferStatus.PENDING,
        "sent_at": now,
        "responded_at": None,
    }
    rows = [{**shared_values, "id": create_id(), "worker_id": worker_id} for worker_id in worker_ids]
    insert_rows(CoverOffer, rows)
    return [OfferResponse.model_validate(row) for row in rows]


def send_offers(shift_id: str, *, coordinator: User, now: datetime) -> list[OfferResponse]:
    """Offer the shift to every available worker who has no pending offer, and return the new offers."""
    shift = get_or_404(select_visible_shifts(coordinator), shift_id)
    if shift.status not in UNCOVERED_STATUSES:
        raise CoverNotNeededError(f"shift id={shift.id} has status={shift.status}")
    validate_shift_not_ended(shift, now)
    worker_ids = list_recipient_ids(shift, coordinator)
    if not worker_ids:
        return []
    offers = insert_offers(shift, worker_ids, now)
    body = f"Can you cover {format_shift_times(shift)}? The first to accept gets the shift."
    is_urgent = is_shift_urgent(shift.start, shift.end, now)
    alert_users(worker_ids, AlertKind.COVER_OFFER, shift.id, body, now=now, is_urgent=is_urgent)
    publish_change("offer", offers[0].id, org_id=shift.org_id, worker_ids=worker_ids)
    return offers


def record_response(offer: CoverOffer, status: OfferStatus, now: datetime) -> None:
    offer.status = status
    offer.responded_at = now
    publish_change("offer", offer.id, org_id=offer.org_id, worker_ids=[offer.worker_id])


def accept_offer(offer_id: str, *, worker: User, now: datetime) -> Shift:
    """The request holds the write lock, so only the first acceptance finds an open offer."""
    offer = get_or_404(select_visible_offers(worker), offer_id)
    shift = offer.shift
    outcome = get_offer_outcome(offer, now)
    if outcome == OfferOutcome.ASSIGNED:
        return shift
    if outcome == OfferOutcome.ALREADY_COVERED:
        raise AlreadyCoveredError(f"shift id={shift.id} is already covered by another worker")
    if outcome != OfferOutcome.OPEN:
        raise OfferClosedError(f"offer id={offer.id} has outcome={outcome}")
    validate_eligibility(Assignment(worker, shift.start, shift.end))
    record_response(offer, OfferStatus.ACCEPTED, now)
    shift.is_individually_changed = True
    apply_changes([ShiftChange(shift, ShiftEvent.ASSIGN, {"worker_id": worker.id})], actor=worker, now=now)
    return shift


def decline_offer(offer_id: str, *, worker: User, now: datetime) -> CoverOffer:
    """Declining a closed offer changes nothing. It is refused only if the worker holds the shift."""
    offer = get_or_404(select_visible_offers(worker), offer_id)
    outcome = get_offer_outcome(offer, now)
    if outcome == OfferOutcome.ASSIGNED:
        raise OfferClosedError(f"offer id={offer.id} has outcome={outcome}")
    if outcome == OfferOutcome.OPEN:
        record_response(offer, OfferStatus.DECLINED, now)
        if offer.is_worker_eligible:
            alert_declined_shifts([offer.shift_id], now)
    return offer

"""A worker's view of their offers."""

from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.orm import contains_eager

from rosella.cover.assessments import count_week_minutes, load_visits_by_worker_id
from rosella.cover.eligibility import Assignment, find_ineligibility_reasons
from rosella.cover.offer_conditions import IS_LATEST_OFFER
from rosella.cover.schemas import OfferOutcome, OfferResponse, ReceivedOfferResponse
from rosella.database import db
from rosella.local_time import get_week_bounds
from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import User
from rosella.permissions import select_visible_offers
from rosella.shifts.queries import IS_AT_PARTICIPANT_ADDRESS

LISTED_AFTER_END = timedelta(days=7)


def get_offer_outcome(offer: CoverOffer, now: datetime) -> OfferOutcome:
    holder_id = None if offer.shift.status == ShiftStatus.CANCELLED else offer.shift.worker_id
    if holder_id == offer.worker_id:
        return OfferOutcome.ASSIGNED
    if offer.status == OfferStatus.DECLINED:
        return OfferOutcome.DECLINED
    if holder_id:
        return OfferOutcome.ALREADY_COVERED
    # An ended offer stays pending until the periodic task expires it.
    if offer.status == OfferStatus.PENDING and now < offer.end:
        return OfferOutcome.OPEN
    return OfferOutcome.WITHDRAWN


def count_week_minutes_by_offer_id(offers: list[CoverOffer], worker: User) -> dict[str, int]:
    if not offers:
        return {}
    bounds_by_offer_id = {
        offer.id: get_week_bounds(offer.start, worker.organisation.zone) for offer in offers
    }
    week_starts, week_ends = zip(*bounds_by_offer_id.values(), strict=True)
    visits = load_visits_by_worker_id([worker.id], min(week_starts), max(week_ends))[worker.id]
    return {offer_id: count_week_minutes(visits, *bounds) for offer_id, bounds in bounds_by_offer_id.items()}


def list_received_offers(*, worker: User, now: datetime) -> list[ReceivedOfferResponse]:
    """Return the latest offer for each shift: pending offers first, and each group soonest first."""
    statement = (
        select_visible_offers(worker)
        .add_columns(Participant.name, case((IS_AT_PARTICIPANT_ADDRESS, Participant.suburb)))
        .join(CoverOffer.shift)
        .join(Shift.participant)
        .options(contains_eager(CoverOffer.shift))
        .where(CoverOffer.end > now - LISTED_AFTER_END, IS_LATEST_OFFER)
        .order_by(CoverOffer.status != OfferStatus.PENDING, CoverOffer.start, CoverOffer.id)
    )
    rows = db.session.execute(statement).all()
    offers = [offer for offer, _name, _suburb in rows]
    reason_lists = find_ineligibility_reasons(
        [Assignment(worker, offer.start, offer.end) for offer in offers]
    )
    week_minutes_by_offer_id = count_week_minutes_by_offer_id(offers, worker)

    responses = []
    for (offer, participant_name, suburb), reasons in zip(rows, reason_lists, strict=True):
        outcome = get_offer_outcome(offer, now)
        responses.append(
            ReceivedOfferResponse(
                **dict(OfferResponse.model_validate(offer)),
                outcome=outcome,
                participant_first_name=participant_name.split()[0],
                suburb=suburb,
                week_minutes=week_minutes_by_offer_id[offer.id],
                reasons=reasons if outcome == OfferOutcome.OPEN else [],
            )
        )
    return responses

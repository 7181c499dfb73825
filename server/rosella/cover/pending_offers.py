"""Keeps pending offers consistent with the roster, and reports a shift that nobody can still accept."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators
from rosella.cover.eligibility import Assignment, find_ineligibility_reasons
from rosella.cover.offer_conditions import IS_WAITING_OFFER
from rosella.database import db
from rosella.live_updates import publish_change
from rosella.models.alert import AlertKind
from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.shift import Shift
from rosella.shifts.change_alerts import format_shift_times
from rosella.shifts.times import is_shift_urgent


def alert_declined_shifts(shift_ids: Collection[str], now: datetime) -> None:
    """Alert for each shift left with no waiting offer. Each of `shift_ids` has just lost one."""
    has_waiting_offer = exists().where(CoverOffer.shift_id == Shift.id, IS_WAITING_OFFER)
    statement = select(Shift).where(Shift.id.in_(shift_ids), Shift.end > now, ~has_waiting_offer)
    for shift in db.session.scalars(statement).all():
        body = f"Nobody accepted {format_shift_times(shift)}. It still has no worker."
        is_urgent = is_shift_urgent(shift.start, shift.end, now)
        alert_coordinators(
            shift.org_id, AlertKind.COVER_DECLINED, shift.id, body, now=now, is_urgent=is_urgent
        )


def expire_offers(*conditions: ColumnElement[bool]) -> None:
    """Expire the pending offers that match `conditions`."""
    statement = (
        update(CoverOffer)
        .where(CoverOffer.status == OfferStatus.PENDING, *conditions)
        .values(status=OfferStatus.EXPIRED)
        .returning(CoverOffer.id, CoverOffer.org_id, CoverOffer.worker_id)
    )
    offers = db.session.execute(statement).all()
    for org_id in {offer.org_id for offer in offers}:
        organisation_offers = [offer for offer in offers if offer.org_id == org_id]
        worker_ids = [offer.worker_id for offer in organisation_offers]
        publish_change("offer", organisation_offers[0].id, org_id=org_id, worker_ids=worker_ids)


def withdraw_worker_offers(worker_id: str, *conditions: ColumnElement[bool], now: datetime) -> None:
    """Expire the matching offers of a worker whom the caller has just made ineligible for them."""
    recheck_offers([worker_id], now)
    expire_offers(CoverOffer.worker_id == worker_id, CoverOffer.end > now, *conditions)


def recheck_offers(worker_ids: Collection[str], now: datetime) -> None:
    """Update `is_worker_eligible` after a change to these workers, who belong to one organisation."""
    statement = select(CoverOffer).where(
        CoverOffer.worker_id.in_(worker_ids), CoverOffer.end > now, CoverOffer.status == OfferStatus.PENDING
    )
    offers = db.session.scalars(statement.options(joinedload(CoverOffer.worker))).all()
    reason_lists = find_ineligibility_reasons(
        [Assignment(offer.worker, offer.start, offer.end) for offer in offers]
    )
    affected_shift_ids = set()
    for offer, reasons in zip(offers, reason_lists, strict=True):
        if offer.is_worker_eligible and reasons:
            affected_shift_ids.add(offer.shift_id)
        offer.is_worker_eligible = not reasons
    if affected_shift_ids:
        alert_declined_shifts(affected_shift_ids, now)

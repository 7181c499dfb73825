"""Decides which workers may be sent an offer, apart from their eligibility."""

from dataclasses import dataclass

from sqlalchemy import select

from rosella.cover.eligibility import WorkerRow
from rosella.cover.offer_conditions import IS_CURRENT_DECLINE
from rosella.database import db
from rosella.models.cover import CoverOffer, OfferStatus, Unavailability
from rosella.models.shift import Shift
from rosella.models.user import Role, User
from rosella.permissions import select_visible_users


@dataclass(frozen=True)
class OfferHistory:
    """What workers have already been asked, or have said, about one shift."""

    status_by_worker_id: dict[str, OfferStatus]
    unavailable_worker_ids: set[str]

    def allows_offer(self, worker_id: str) -> bool:
        has_pending_offer = self.status_by_worker_id.get(worker_id) == OfferStatus.PENDING
        return not has_pending_offer and worker_id not in self.unavailable_worker_ids


def list_active_workers(coordinator: User) -> list[WorkerRow]:
    statement = (
        select_visible_users(coordinator)
        .with_only_columns(User.id, User.name, User.phone, User.role, User.active, User.screening_expiry_date)
        .where(User.role == Role.WORKER, User.active)
    )
    organisation = coordinator.organisation
    return [WorkerRow(organisation, *row) for row in db.session.execute(statement)]


def load_offer_history(shift: Shift) -> OfferHistory:
    offers = select(CoverOffer.worker_id, CoverOffer.status).where(
        CoverOffer.shift_id == shift.id, (CoverOffer.status == OfferStatus.PENDING) | IS_CURRENT_DECLINE
    )
    # Eligibility handles time off, so that a worker who removes theirs can be offered the shift.
    reports = select(Unavailability.worker_id).where(
        Unavailability.shift_id == shift.id, ~Unavailability.is_time_off
    )
    return OfferHistory(dict(db.session.execute(offers).all()), set(db.session.scalars(reports)))

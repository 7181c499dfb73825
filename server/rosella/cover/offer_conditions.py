"""SQL conditions that separate a shift's relevant offers from its history. Ids sort by creation time."""

from sqlalchemy import and_, exists
from sqlalchemy.orm import aliased

from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.shift import FormerAssignment, Shift

NewerOffer = aliased(CoverOffer)

# A worker can be offered one shift several times.
IS_LATEST_OFFER = ~exists().where(
    NewerOffer.shift_id == CoverOffer.shift_id,
    NewerOffer.worker_id == CoverOffer.worker_id,
    NewerOffer.id > CoverOffer.id,
)

# The worker has yet to answer, and can accept.
IS_WAITING_OFFER = and_(CoverOffer.status == OfferStatus.PENDING, CoverOffer.is_worker_eligible)

# The worker declined the shift at its present times, and nobody has held the shift since.
IS_CURRENT_DECLINE = and_(
    CoverOffer.status == OfferStatus.DECLINED,
    CoverOffer.shift.has(and_(Shift.start == CoverOffer.start, Shift.end == CoverOffer.end)),
    ~exists().where(FormerAssignment.shift_id == CoverOffer.shift_id, FormerAssignment.id > CoverOffer.id),
    IS_LATEST_OFFER,
)

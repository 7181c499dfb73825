"""SQL conditions that separate a shift's relevant offers from its history."""

from sqlalchemy import and_, exists
from sqlalchemy.orm import aliased

from rosella.models.cover import CoverOffer, OfferStatus
from rosella.models.shift import Shift

NewerOffer = aliased(CoverOffer)

# A worker can be offered one shift several times. Ids sort by creation time.
IS_LATEST_OFFER = ~exists().where(
    NewerOffer.shift_id == CoverOffer.shift_id,
    NewerOffer.worker_id == CoverOffer.worker_id,
    NewerOffer.id > CoverOffer.id,
)

# The worker has yet to answer, or has declined, the shift at its present times.
IS_CURRENT_OFFER = and_(
    CoverOffer.status.in_([OfferStatus.PENDING, OfferStatus.DECLINED]),
    CoverOffer.shift.has(and_(Shift.start == CoverOffer.start, Shift.end == CoverOffer.end)),
    IS_LATEST_OFFER,
)

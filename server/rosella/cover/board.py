"""The coordinator's list of shifts that have no worker."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from rosella.cover.offer_conditions import IS_CURRENT_DECLINE, IS_WAITING_OFFER
from rosella.cover.schemas import CoverBoardResponse, CoverShiftResponse
from rosella.database import db
from rosella.models.cover import CoverOffer, OfferStatus, Unavailability
from rosella.models.shift import Shift, ShiftStatus, build_unended_condition
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts

MAX_SHIFTS_PER_STATUS = 200
UNFILLED_HORIZON = timedelta(days=14)


def select_unended_shifts(status: ShiftStatus, coordinator: User, now: datetime) -> Select[Shift]:
    return select_visible_shifts(coordinator).where(Shift.status == status, build_unended_condition(now))


def load_soonest_shifts(statement: Select[Shift]) -> Sequence[Shift]:
    """Load one shift more than the limit, so that the caller can detect truncation."""
    return db.session.scalars(
        statement.options(joinedload(Shift.participant))
        .order_by(Shift.start, Shift.id)
        .limit(MAX_SHIFTS_PER_STATUS + 1)
    ).all()


def load_latest_unavailabilities(shifts: Sequence[Shift]) -> dict[str, Unavailability]:
    shift_ids = [shift.id for shift in shifts if shift.status == ShiftStatus.NEEDS_COVER]
    statement = (
        select(Unavailability)
        .where(Unavailability.shift_id.in_(shift_ids))
        .options(joinedload(Unavailability.worker))
        .order_by(Unavailability.id)
    )
    return {unavailability.shift_id: unavailability for unavailability in db.session.scalars(statement)}


def count_current_offers(shifts: Sequence[Shift]) -> dict[tuple[str, OfferStatus], int]:
    statement = (
        select(CoverOffer.shift_id, CoverOffer.status, func.count())
        .where(CoverOffer.shift_id.in_([shift.id for shift in shifts]), IS_WAITING_OFFER | IS_CURRENT_DECLINE)
        .group_by(CoverOffer.shift_id, CoverOffer.status)
    )
    return {(shift_id, status): count for shift_id, status, count in db.session.execute(statement)}


def build_cover_shifts(shifts: Sequence[Shift]) -> list[CoverShiftResponse]:
    unavailabilities = load_latest_unavailabilities(shifts)
    offer_counts = count_current_offers(shifts)
    return [
        CoverShiftResponse(
            id=shift.id,
            participant_name=shift.participant.name,
            worker_name=shift.worker.name if shift.worker else None,
            start=shift.start,
            end=shift.end,
            status=shift.status,
            version=shift.version,
            unavailability=unavailabilities.get(shift.id),
            pending_offer_count=offer_counts.get((shift.id, OfferStatus.PENDING), 0),
            declined_offer_count=offer_counts.get((shift.id, OfferStatus.DECLINED), 0),
        )
        for shift in shifts
    ]


def build_cover_board(*, coordinator: User, now: datetime) -> CoverBoardResponse:
    """List the shifts that need cover, then the unfilled ones within UNFILLED_HORIZON."""
    needing_cover = load_soonest_shifts(select_unended_shifts(ShiftStatus.NEEDS_COVER, coordinator, now))
    unfilled = load_soonest_shifts(
        select_unended_shifts(ShiftStatus.UNFILLED, coordinator, now).where(
            Shift.start < now + UNFILLED_HORIZON
        )
    )
    return CoverBoardResponse(
        items=build_cover_shifts([*needing_cover[:MAX_SHIFTS_PER_STATUS], *unfilled[:MAX_SHIFTS_PER_STATUS]]),
        is_truncated=max(len(needing_cover), len(unfilled)) > MAX_SHIFTS_PER_STATUS,
    )


def count_shifts_needing_cover(*, coordinator: User, now: datetime) -> int:
    statement = select_unended_shifts(ShiftStatus.NEEDS_COVER, coordinator, now)
    return db.session.execute(statement.with_only_columns(func.count())).scalar_one()


def get_cover_shift(shift_id: str, *, coordinator: User) -> CoverShiftResponse:
    """Return a shift in any status, so that an old alert can show what became of it."""
    (cover_shift,) = build_cover_shifts([get_or_404(select_visible_shifts(coordinator), shift_id)])
    return cover_shift

from datetime import date

from rosella.models.cover import CoverOffer, OfferStatus, TimeOff
from tests.factories import parse_local_time, save_record


def create_offer(shift, worker, status=OfferStatus.PENDING):
    return save_record(
        CoverOffer(
            org_id=shift.org_id,
            shift_id=shift.id,
            worker_id=worker.id,
            start=shift.start,
            end=shift.end,
            status=status,
            sent_at=parse_local_time("2027-03-08 07:00"),
        )
    )


def create_time_off(worker, from_date="2027-03-08", to_date="2027-03-08"):
    return save_record(
        TimeOff(
            org_id=worker.org_id,
            worker_id=worker.id,
            from_date=date.fromisoformat(from_date),
            to_date=date.fromisoformat(to_date),
            note="",
            created_at=parse_local_time("2027-03-01 09:00"),
        )
    )

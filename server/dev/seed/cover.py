"""Seeds a sick call, open and closed offers, time off and screening dates."""

from datetime import datetime, time, timedelta

from dev.seed.provider import DemoProvider
from dev.seed.shifts import add_shift
from rosella.cover.offers import accept_offer, decline_offer, send_offers
from rosella.cover.schemas import UnavailabilityRequest
from rosella.cover.unavailability import report_unavailability
from rosella.local_time import combine_to_utc, get_local_date
from rosella.models.cover import UnavailabilityReason
from rosella.models.shift import Shift, ShiftStatus
from rosella.time_off.schemas import CreateTimeOffRequest
from rosella.time_off.service import create_time_off

TIME_OFF = [("Sofia", 13, 13, "TAFE exam"), ("Mia", 19, 23, "Visiting family in Hobart")]
SCREENING_DAYS_LEFT_BY_WORKER_NAME = {"Mia": 900, "Noah": 540, "Aisha": 1200, "Liam": 41}


def get_future_start(provider: DemoProvider, day_offset: int, hour: int) -> datetime:
    zone = provider.organisation.zone
    return combine_to_utc(get_local_date(provider.now, zone) + timedelta(days=day_offset), time(hour), zone)


def offer_shift(provider: DemoProvider, shift: Shift, sent_at: datetime) -> dict[str, str]:
    """Return the offers' ids by worker id."""
    offers = send_offers(shift.id, coordinator=provider.coordinator, now=sent_at)
    return {offer.worker_id: offer.id for offer in offers}


def seed_sick_call(provider: DemoProvider) -> None:
    shift = provider.list_shifts("Tom", ShiftStatus.SCHEDULED)[0]
    body = UnavailabilityRequest(reason=UnavailabilityReason.ILLNESS, note="Woke up with a fever. Sorry!")
    report_unavailability(
        shift.id, body, user=provider.workers["Tom"], now=provider.now - timedelta(minutes=12)
    )


def seed_open_offers(provider: DemoProvider) -> None:
    sent_at = provider.now - timedelta(hours=2)
    shift = add_shift(provider, "Chloe", "Samir", get_future_start(provider, 2, 18), 3)
    body = UnavailabilityRequest(reason=UnavailabilityReason.EMERGENCY)
    report_unavailability(shift.id, body, user=provider.workers["Chloe"], now=sent_at - timedelta(minutes=9))
    offer_ids = offer_shift(provider, shift, sent_at)
    worker = provider.workers["Daniel"]
    decline_offer(offer_ids[worker.id], worker=worker, now=sent_at + timedelta(minutes=20))


def seed_accepted_offer(provider: DemoProvider) -> None:
    sent_at = provider.now - timedelta(hours=20)
    shift = add_shift(provider, None, "Zara", get_future_start(provider, 4, 18), 3)
    offer_ids = offer_shift(provider, shift, sent_at)
    worker = provider.workers["Priya"]
    accept_offer(offer_ids[worker.id], worker=worker, now=sent_at + timedelta(minutes=6))


def seed_availability(provider: DemoProvider) -> None:
    today = get_local_date(provider.now, provider.organisation.zone)
    for worker_name, first_day_offset, last_day_offset, note in TIME_OFF:
        body = CreateTimeOffRequest(
            from_date=today + timedelta(days=first_day_offset),
            to_date=today + timedelta(days=last_day_offset),
            note=note,
        )
        create_time_off(body, user=provider.workers[worker_name], now=provider.now - timedelta(days=2))
    for worker_name, day_count in SCREENING_DAYS_LEFT_BY_WORKER_NAME.items():
        provider.workers[worker_name].screening_expiry_date = today + timedelta(days=day_count)


def seed_cover(provider: DemoProvider) -> None:
    seed_availability(provider)
    seed_accepted_offer(provider)
    seed_open_offers(provider)
    seed_sick_call(provider)

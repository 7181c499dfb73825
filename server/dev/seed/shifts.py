"""Rosters and clocks the demo shifts through the production services."""

from datetime import datetime, time, timedelta
from random import Random

from sqlalchemy import delete

from dev.seed.provider import DemoProvider
from rosella.clock_events.schemas import ClockEventRequest
from rosella.clock_events.service import record_clock_event
from rosella.database import db
from rosella.local_time import combine_to_utc, get_local_date
from rosella.models.alert import Alert
from rosella.models.base import create_id
from rosella.models.clock_event import ClockKind, ClockSource
from rosella.models.shift import CancellationRequester, Shift, ShiftStatus
from rosella.models.user import User
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.schemas import CreateShiftRequest
from rosella.shifts.service import cancel_shift, create_shift
from rosella.shifts.transitions import ShiftEvent

ROSTER_DAY_OFFSETS = range(-10, 12)
ROSTERED_DAYS_AGO = 20

# Worker, participant, ISO weekdays, start hour, duration in hours.
WEEKLY_PATTERN = [
    ("Mia", "Oliver", (1, 3, 6), 9, 4),
    ("Mia", "Grace", (2, 4), 14, 4),
    ("Noah", "Ruby", (1, 5), 16, 4),
    ("Noah", "Oliver", (2, 4, 7), 9, 4),
    ("Noah", "Ethan", (4,), 15, 3),
    ("Aisha", "Samir", (1, 2, 3, 5), 7, 3),
    ("Aisha", "Amelia", (1, 5), 11, 5),
    ("Tom", "Ruby", (2, 3, 4, 6), 15, 4),
    ("Jack", "Leo", (1, 2, 3, 4, 5, 7), 8, 6),
    ("Priya", "Isla", (2, 4), 10, 5),
    ("Priya", "Zara", (1, 3, 6), 13, 4),
    ("Liam", "Harvey", (1, 3, 5, 7), 10, 4),
    ("Sofia", "Matilda", (2, 3, 5), 16, 3),
    ("Sofia", "Poppy", (1, 4), 9, 5),
    ("Daniel", "Callum", (1, 2, 4, 6), 8, 4),
    ("Chloe", "Yusuf", (2, 5, 7), 12, 4),
    ("Ben", "Archie", (1, 4, 6), 22, 8),
]


def add_shift(
    provider: DemoProvider,
    worker_name: str | None,
    participant_name: str,
    start: datetime,
    duration_hours: int,
) -> Shift:
    participant = provider.participants[participant_name]
    body = CreateShiftRequest(
        participant_id=participant.id,
        worker_id=provider.workers[worker_name].id if worker_name else None,
        start=start,
        end=start + timedelta(hours=duration_hours),
        address=participant.address,
    )
    shift = create_shift(
        body, coordinator=provider.coordinator, now=provider.now - timedelta(days=ROSTERED_DAYS_AGO)
    )
    provider.shifts.append(shift)
    return shift


def add_clock_event(shift: Shift, kind: ClockKind, instant: datetime) -> None:
    body = ClockEventRequest(
        id=create_id(),
        shift_id=shift.id,
        kind=kind,
        device_time=instant,
        source=ClockSource.ONLINE,
        lat=shift.participant.lat,
        lng=shift.participant.lng,
        accuracy_metres=12,
    )
    record_clock_event(body, worker=db.session.get_one(User, shift.worker_id), now=instant)


def add_weekly_shifts(provider: DemoProvider, reserved_shifts: list[Shift]) -> None:
    """Skip an occurrence that is within an hour of one of its worker's `reserved_shifts`."""
    zone = provider.organisation.zone
    margin = timedelta(hours=1)
    for day_offset in ROSTER_DAY_OFFSETS:
        local_date = get_local_date(provider.now, zone) + timedelta(days=day_offset)
        for worker_name, participant_name, weekdays, start_hour, duration_hours in WEEKLY_PATTERN:
            start = combine_to_utc(local_date, time(start_hour), zone)
            end = start + timedelta(hours=duration_hours)
            is_reserved = any(
                shift.worker is provider.workers[worker_name]
                and shift.start - margin < end
                and start < shift.end + margin
                for shift in reserved_shifts
            )
            if local_date.isoweekday() in weekdays and not is_reserved:
                add_shift(provider, worker_name, participant_name, start, duration_hours)


def clock_started_shifts(provider: DemoProvider, missed_shift: Shift) -> None:
    random = Random(1)  # noqa: S311
    for shift in provider.shifts:
        if shift.start <= provider.now and shift is not missed_shift:
            add_clock_event(shift, ClockKind.IN, shift.start - timedelta(minutes=random.randint(0, 5)))
            clock_out_time = shift.end + timedelta(minutes=random.randint(-2, 5))
            if clock_out_time <= provider.now:
                add_clock_event(shift, ClockKind.OUT, clock_out_time)


def seed_shifts(provider: DemoProvider) -> None:
    now = provider.now
    zone = provider.organisation.zone
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    clockable_shift = add_shift(provider, "Mia", "Oliver", quarter_hour + timedelta(minutes=15), 4)
    running_shift = add_shift(
        provider, "Aisha", "Samir", quarter_hour.replace(minute=0) - timedelta(hours=1), 4
    )
    add_weekly_shifts(provider, [clockable_shift, running_shift])
    ended_shifts = [shift for shift in provider.list_shifts("Noah", ShiftStatus.SCHEDULED) if shift.end < now]
    missed_shift = ended_shifts[-2]
    clock_started_shifts(provider, missed_shift)
    add_shift(
        provider,
        None,
        "Ethan",
        combine_to_utc(get_local_date(now, zone) + timedelta(days=3), time(10), zone),
        4,
    )

    # A provider's feed would not hold one alert for each of these shifts.
    db.session.execute(delete(Alert).where(Alert.ref_id.in_([shift.id for shift in provider.shifts])))
    apply_changes([ShiftChange(missed_shift, ShiftEvent.MISS)], actor=None, now=missed_shift.end)
    cancelled_shift = provider.list_shifts("Mia", ShiftStatus.SCHEDULED)[4]
    cancel_shift(
        cancelled_shift.id,
        CancellationRequester.PARTICIPANT,
        coordinator=provider.coordinator,
        now=now - timedelta(hours=3),
    )

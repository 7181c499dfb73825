"""One example of each thing that a coordinator meets on payroll day."""

from datetime import datetime, time, timedelta

from dev.seed.provider import DemoProvider
from dev.seed.shifts import add_clock_event, add_shift
from rosella.clock_events.schemas import ClockEventRequest
from rosella.clock_events.service import record_clock_event
from rosella.database import db
from rosella.local_time import combine_to_utc, get_local_date
from rosella.models.base import create_id
from rosella.models.clock_event import ClockKind, ClockSource
from rosella.models.shift import CancellationRequester, Shift, ShiftStatus
from rosella.models.user import User
from rosella.shifts.service import cancel_shift
from rosella.timesheets.approvals import set_approval
from rosella.timesheets.corrections import correct_times, request_correction
from rosella.timesheets.kilometres import set_kilometres
from rosella.timesheets.row_edit import RowEdit, start_edit
from rosella.timesheets.schemas import ApprovalRequest, CorrectTimesRequest, EntryRequest

# About 620 m.
OFF_SITE_LAT_OFFSET = 0.005576


def add_past_shift(
    provider: DemoProvider, worker_name: str, participant_name: str, *, days_ago: int, start_hour: int
) -> Shift:
    """11 to 14 `days_ago` is before the weekly roster begins, and always in the last fortnight."""
    zone = provider.organisation.zone
    local_date = get_local_date(provider.now, zone) - timedelta(days=days_ago)
    return add_shift(
        provider, worker_name, participant_name, combine_to_utc(local_date, time(start_hour), zone), 4
    )


def clock_shift(shift: Shift, *, early_minutes: int = 0, late_minutes: int = 0) -> None:
    add_clock_event(shift, ClockKind.IN, shift.start - timedelta(minutes=early_minutes))
    add_clock_event(shift, ClockKind.OUT, shift.end + timedelta(minutes=late_minutes))


def add_queued_event(shift: Shift, kind: ClockKind, instant: datetime, lat_offset: float = 0) -> None:
    body = ClockEventRequest(
        id=create_id(),
        shift_id=shift.id,
        kind=kind,
        device_time=instant,
        source=ClockSource.QUEUED,
        lat=shift.participant.lat and shift.participant.lat + lat_offset,
        lng=shift.participant.lng,
        accuracy_metres=15,
    )
    worker = db.session.get_one(User, shift.worker_id)
    record_clock_event(body, worker=worker, now=instant + timedelta(minutes=47))


def cancel_for_participant(provider: DemoProvider, shift: Shift, *, notice: timedelta) -> None:
    cancel_shift(
        shift.id,
        CancellationRequester.PARTICIPANT,
        coordinator=provider.coordinator,
        now=shift.start - notice,
    )


def start_edit_after_end(shift: Shift, user: User) -> RowEdit:
    return start_edit(shift.id, EntryRequest(), user=user, now=shift.end + timedelta(hours=1))


def add_flagged_entries(provider: DemoProvider) -> None:
    clock_shift(add_past_shift(provider, "Mia", "Oliver", days_ago=14, start_hour=9), late_minutes=30)

    open_shift = add_past_shift(provider, "Noah", "Ruby", days_ago=13, start_hour=16)
    add_clock_event(open_shift, ClockKind.IN, open_shift.start - timedelta(minutes=3))

    off_site_shift = add_past_shift(provider, "Aisha", "Samir", days_ago=12, start_hour=7)
    add_queued_event(off_site_shift, ClockKind.IN, off_site_shift.start, OFF_SITE_LAT_OFFSET)
    add_clock_event(off_site_shift, ClockKind.OUT, off_site_shift.end + timedelta(minutes=2))


def add_overlapping_entries(provider: DemoProvider) -> None:
    clock_shift(add_past_shift(provider, "Sofia", "Poppy", days_ago=11, start_hour=9), late_minutes=4)
    clock_shift(add_past_shift(provider, "Sofia", "Matilda", days_ago=11, start_hour=13), early_minutes=2)


def add_events_needing_review(provider: DemoProvider) -> None:
    shift = add_past_shift(provider, "Liam", "Harvey", days_ago=11, start_hour=10)
    cancel_for_participant(provider, shift, notice=timedelta(minutes=20))
    add_queued_event(shift, ClockKind.IN, shift.start - timedelta(minutes=2))
    add_queued_event(shift, ClockKind.OUT, shift.end + timedelta(minutes=3))


def add_short_notice_cancellation(provider: DemoProvider) -> None:
    shift = add_past_shift(provider, "Priya", "Isla", days_ago=12, start_hour=10)
    cancel_for_participant(provider, shift, notice=timedelta(days=2, hours=3))


def add_correction_request(provider: DemoProvider) -> None:
    shift = provider.list_shifts("Jack", ShiftStatus.COMPLETED)[0]
    body = CorrectTimesRequest(
        clock_in=shift.start,
        clock_out=shift.end + timedelta(minutes=40),
        reason="I clocked out, then stayed with Leo until his mum got home.",
    )
    request_correction(start_edit_after_end(shift, provider.workers["Jack"]), body)


def add_approved_entries(provider: DemoProvider) -> None:
    *shifts, _latest_shift = provider.list_shifts("Mia", ShiftStatus.COMPLETED)
    driven_shift, corrected_shift = shifts[-2:]
    set_kilometres(start_edit_after_end(driven_shift, provider.workers["Mia"]), 18.4)
    body = CorrectTimesRequest(
        clock_in=corrected_shift.start,
        clock_out=corrected_shift.end + timedelta(minutes=15),
        reason="Stayed for the handover.",
    )
    edit = start_edit_after_end(corrected_shift, provider.coordinator)
    correct_times(edit, body)
    approval = ApprovalRequest(shift_ids=[shift.id for shift in shifts], approved=True)
    set_approval(approval, coordinator=provider.coordinator, now=edit.now)


def seed_timesheets(provider: DemoProvider) -> None:
    add_approved_entries(provider)
    add_correction_request(provider)
    add_flagged_entries(provider)
    add_overlapping_entries(provider)
    add_events_needing_review(provider)
    add_short_notice_cancellation(provider)

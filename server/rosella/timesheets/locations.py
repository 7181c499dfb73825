"""Adopts a clock event's position as the coordinates of its shift's address."""

from datetime import datetime

from sqlalchemy import func, update

from rosella.database import db
from rosella.errors import RuleError
from rosella.models.shift import Shift
from rosella.models.user import User
from rosella.people.participant_service import update_participants
from rosella.permissions import get_or_404, select_visible_clock_events
from rosella.timesheets.clean_entries import recheck_participant_entries
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.row_edit import start_edit
from rosella.timesheets.schemas import EntryRequest, TimesheetDetail


class NoPositionError(RuleError):
    code = "clock_event_has_no_position"


def set_shift_coordinates(shift: Shift, lat: float | None, lng: float | None) -> None:
    """Update every shift of the participant at this address.

    This bypasses `apply_changes`, which refuses to edit a started shift and would alert the workers.
    """
    db.session.execute(
        update(Shift)
        .where(
            Shift.participant_id == shift.participant_id,
            func.lower(Shift.address) == func.lower(shift.address),
            Shift.lat.is_distinct_from(lat) | Shift.lng.is_distinct_from(lng),
        )
        .values(lat=lat, lng=lng, version=Shift.version + 1)
    )


def adopt_location(shift_id: str, event_id: str, *, coordinator: User, now: datetime) -> TimesheetDetail:
    event = get_or_404(select_visible_clock_events(coordinator).filter_by(shift_id=shift_id), event_id)
    if event.lat is None:
        raise NoPositionError(f"clock event id={event_id} has no lat and lng")
    edit = start_edit(shift_id, EntryRequest(worker_id=event.worker_id), user=coordinator, now=now)
    participant = edit.shift.participant
    if edit.shift.address.lower() == participant.address.lower():
        position = {"lat": event.lat, "lng": event.lng}
        update_participants({participant: position}, coordinator=coordinator, now=now)
        # A shift's own coordinates would override the participant's.
        set_shift_coordinates(edit.shift, None, None)
    else:
        set_shift_coordinates(edit.shift, event.lat, event.lng)
    recheck_participant_entries([participant.id])
    edit.record_action(EntryAction.ADOPT_LOCATION, {"lat": {"to": event.lat}, "lng": {"to": event.lng}})
    return edit.load_detail()

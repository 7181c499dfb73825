from collections.abc import Mapping
from datetime import datetime
from typing import Any

from rosella.audit import assign_values, record_audit_events
from rosella.database import db
from rosella.live_updates import publish_change
from rosella.models.participant import Participant
from rosella.models.shift import CancellationRequester, Shift
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.people.future_shifts import list_future_shifts
from rosella.people.schemas import (
    CreateParticipantRequest,
    ParticipantDetailResponse,
    ParticipantResponse,
    UpdateParticipantRequest,
)
from rosella.permissions import (
    get_or_404,
    select_rostered_worker_ids,
    select_visible_participants,
    select_visible_series,
)
from rosella.retries import find_retried_record
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.service import build_cancellation
from rosella.shifts.transitions import ShiftEvent
from rosella.timesheets.clean_entries import recheck_participant_entries


def build_participant_response(participant: Participant, user: User) -> ParticipantResponse:
    response = ParticipantResponse.model_validate(participant)
    if not user.is_coordinator:
        response.ndis_number = None
    return response


def list_participants(*, user: User, now: datetime) -> list[ParticipantResponse]:
    statement = select_visible_participants(user, now).order_by(Participant.name.collate("NOCASE"))
    return [build_participant_response(participant, user) for participant in db.session.scalars(statement)]


def get_participant_detail(participant_id: str, *, user: User, now: datetime) -> ParticipantDetailResponse:
    participant = get_or_404(select_visible_participants(user, now), participant_id)
    shifts = list_future_shifts(Shift.participant_id == participant.id, user=user, now=now)
    return ParticipantDetailResponse(
        **dict(build_participant_response(participant, user)), future_shift_count=len(shifts)
    )


def create_participant(body: CreateParticipantRequest, *, coordinator: User, now: datetime) -> Participant:
    values = body.model_dump(exclude_unset=True)
    if participant := find_retried_record(select_visible_participants(coordinator, now), body.id, values):
        return participant
    participant = Participant(**values, org_id=coordinator.org_id)
    db.session.add(participant)
    db.session.flush()
    publish_change("participant", participant.id, org_id=participant.org_id)
    return participant


def move_home_shifts(previous_address_by_id: dict[str, str], *, coordinator: User, now: datetime) -> None:
    """Move future shifts and series at each participant's previous address to their new one."""
    shifts = list_future_shifts(Shift.participant_id.in_(previous_address_by_id), user=coordinator, now=now)
    changes = [
        ShiftChange(shift, ShiftEvent.EDIT, {"address": shift.participant.address, "lat": None, "lng": None})
        for shift in shifts
        if shift.address.lower() == previous_address_by_id[shift.participant_id].lower()
    ]
    apply_changes(changes, actor=coordinator, now=now)
    for series in db.session.scalars(
        select_visible_series(coordinator).where(ShiftSeries.participant_id.in_(previous_address_by_id))
    ):
        if series.address.lower() == previous_address_by_id[series.participant_id].lower():
            address = db.session.get_one(Participant, series.participant_id).address
            assign_values(series, {"address": address, "lat": None, "lng": None})


def update_participants(
    values_by_participant: Mapping[Participant, dict[str, Any]], *, coordinator: User, now: datetime
) -> None:
    """Set the values with their effects. A new address clears coordinates that are not sent with it."""
    previous_address_by_id = {}
    changes_by_id = {}
    for participant, values in values_by_participant.items():
        cleared_values: dict[str, None] = {}
        if values.get("address", participant.address) != participant.address:
            previous_address_by_id[participant.id] = participant.address
            cleared_values = {"lat": None, "lng": None}
        if changes := assign_values(participant, cleared_values | values):
            changes_by_id[participant.id] = changes
    record_audit_events(Participant, "edit", list(changes_by_id.items()), actor=coordinator, now=now)
    if previous_address_by_id:
        move_home_shifts(previous_address_by_id, coordinator=coordinator, now=now)
    if changed_ids := list(changes_by_id):
        recheck_participant_entries(changed_ids)
        worker_ids = db.session.scalars(select_rostered_worker_ids(changed_ids, now)).all()
        publish_change("participant", changed_ids[0], org_id=coordinator.org_id, worker_ids=worker_ids)


def update_participant(
    participant_id: str, body: UpdateParticipantRequest, *, coordinator: User, now: datetime
) -> Participant:
    participant = get_or_404(select_visible_participants(coordinator, now), participant_id)
    update_participants({participant: body.model_dump(exclude_unset=True)}, coordinator=coordinator, now=now)
    return participant


def set_participant_active(
    participant_id: str, *, active: bool, coordinator: User, now: datetime
) -> Participant:
    participant = get_or_404(select_visible_participants(coordinator, now), participant_id)
    update_participants({participant: {"active": active}}, coordinator=coordinator, now=now)
    if not active:
        shifts = list_future_shifts(Shift.participant_id == participant.id, user=coordinator, now=now)
        cancellations = [build_cancellation(shift, CancellationRequester.PROVIDER) for shift in shifts]
        apply_changes(cancellations, actor=coordinator, now=now)
    return participant

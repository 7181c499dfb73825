"""Builders of records and request bodies. Times are Sydney local unless they carry an offset.

A record belongs to the first organisation unless one is given.
"""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from rosella.database import db
from rosella.models.organisation import AustralianState, Organisation
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import Role, User

SYDNEY = ZoneInfo("Australia/Sydney")


def parse_local_time(text):
    value = datetime.fromisoformat(text)
    return value.replace(tzinfo=value.tzinfo or SYDNEY).astimezone(UTC)


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def find_first(model, **filters):
    return db.session.scalar(select(model).filter_by(**filters).order_by(model.id).limit(1))


def create_organisation(name="Inner West Support", time_zone="Australia/Sydney", state=AustralianState.NSW):
    created_at = parse_local_time("2027-01-01 00:00")
    return save_record(Organisation(name=name, time_zone=time_zone, state=state, created_at=created_at))


def create_user(name="Noah Patel", role=Role.WORKER, organisation=None, **values):
    values = {"email": f"{name.lower().replace(' ', '.')}@example.org", "active": True, **values}
    return save_record(
        User(org_id=(organisation or find_first(Organisation)).id, name=name, role=role, **values)
    )


def create_other_coordinator():
    """Return the coordinator of a second organisation."""
    return create_user("Olivia Stone", Role.COORDINATOR, create_organisation("Harbour Care"))


def create_participant(name="Oliver Tran", organisation=None, **values):
    values = {"address": "14 Banksia St, Marrickville", **values}
    return save_record(Participant(org_id=(organisation or find_first(Organisation)).id, name=name, **values))


def get_default_participant(organisation=None):
    organisation = organisation or find_first(Organisation)
    return find_first(Participant, org_id=organisation.id) or create_participant(organisation=organisation)


def create_shift(worker=None, start="2027-03-08 09:00", end="2027-03-08 13:00", participant=None, **values):
    participant = participant or get_default_participant(worker and worker.organisation)
    defaults = {
        "org_id": participant.org_id,
        "participant_id": participant.id,
        "worker_id": worker and worker.id,
        "start": parse_local_time(start),
        "end": parse_local_time(end),
        "address": participant.address,
        "status": ShiftStatus.SCHEDULED if worker else ShiftStatus.UNFILLED,
        "created_by": find_first(User, org_id=participant.org_id).id,
        "assigned_at": worker and parse_local_time("2026-01-01 00:00"),
    }
    return save_record(Shift(**(defaults | values)))


def build_shift_body(
    worker=None, start="2027-03-08 09:00", end="2027-03-08 13:00", participant=None, **fields
):
    participant = participant or get_default_participant()
    return {
        "participantId": participant.id,
        "workerId": worker and worker.id,
        "start": parse_local_time(start).isoformat(),
        "end": parse_local_time(end).isoformat(),
        "address": participant.address,
        **fields,
    }

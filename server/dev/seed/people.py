import csv
from datetime import datetime, timedelta
from pathlib import Path

from dev.seed.provider import DemoProvider
from rosella.database import db
from rosella.models.organisation import AustralianState, Organisation
from rosella.models.participant import Participant
from rosella.models.user import Role, User

DEMO_ORGANISATION_ID = "demo-organisation"
PARTICIPANTS_PATH = Path(__file__).with_name("participants.csv")

# The numbers are from the range that the ACMA reserves for fiction.
PHONE_BY_WORKER_NAME = {
    "Mia Rossi": "0491 570 156",
    "Noah Patel": "0491 570 157",
    "Aisha Khan": "0491 570 158",
    "Tom Walsh": "0491 570 159",
    "Jack Lee": "0491 570 110",
    "Priya Sharma": "0491 570 313",
    "Liam O'Brien": "0491 570 737",
    "Sofia Marino": "0491 571 266",
    "Daniel Kim": "0491 571 491",
    "Chloe Martin": "0491 571 804",
    "Ben Tuala": "0491 572 549",
}
EMERGENCY_CONTACT_PHONE = "0491 570 006"


def get_first_name(name: str) -> str:
    return name.split(maxsplit=1)[0]


def build_user(name: str, role: Role, **values: object) -> User:
    email = f"{get_first_name(name).lower()}@example.org"
    return User(org_id=DEMO_ORGANISATION_ID, name=name, email=email, role=role, **values)


def read_participants() -> list[Participant]:
    rows = csv.DictReader(PARTICIPANTS_PATH.read_text(encoding="utf-8").splitlines())
    return [
        Participant(
            org_id=DEMO_ORGANISATION_ID,
            address=f"{row.pop('street')}, {row['suburb']}",
            lat=float(row.pop("lat")),
            lng=float(row.pop("lng")),
            emergency_contact_phone=EMERGENCY_CONTACT_PHONE,
            ndis_number=f"4300001{index:02d}",
            **row,
        )
        for index, row in enumerate(rows)
    ]


def seed_people(now: datetime) -> DemoProvider:
    created_at = now - timedelta(days=30)
    organisation = Organisation(
        id=DEMO_ORGANISATION_ID,
        name="Inner West Community Support",
        time_zone="Australia/Sydney",
        state=AustralianState.NSW,
        created_at=created_at,
    )
    db.session.add(organisation)
    db.session.flush()

    coordinator = build_user("Hannah Bell", Role.COORDINATOR, active=True)
    workers = [
        build_user(
            name, Role.WORKER, active=True, phone=phone, payroll_id=f"E{101 + index}", invited_at=created_at
        )
        for index, (name, phone) in enumerate(PHONE_BY_WORKER_NAME.items())
    ]
    workers.append(build_user("Emma Novak", Role.WORKER, invited_at=now - timedelta(days=1)))
    participants = read_participants()
    db.session.add_all([coordinator, *workers, *participants])
    db.session.flush()
    return DemoProvider(
        now=now,
        organisation=organisation,
        coordinator=coordinator,
        workers={get_first_name(worker.name): worker for worker in workers},
        participants={get_first_name(participant.name): participant for participant in participants},
    )

"""Bulk-inserts a provider. Each worker has five daytime shifts a week, until two weeks after now."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any

from sqlalchemy import insert, true

from rosella.database import db
from rosella.local_time import combine_to_utc, get_local_date, get_week_start
from rosella.models.alert import Alert
from rosella.models.base import Record, create_id
from rosella.models.case_note import CaseNote, normalise_search_text
from rosella.models.clock_event import ClockEvent
from rosella.models.incident import Incident
from rosella.models.organisation import AustralianState, Organisation
from rosella.models.participant import Participant
from rosella.models.shift import Shift
from rosella.models.timesheet import TimesheetEntry
from rosella.models.user import User
from rosella.timesheets.clean_entries import recheck_entries

FIRST_NAMES = ("Mia", "Noah", "Aisha", "Tom", "Jack", "Priya", "Liam", "Sofia", "Daniel", "Chloe", "Ben")
LAST_NAMES = ("Rossi", "Patel", "Khan", "Walsh", "Lee", "Sharma", "Nguyen", "Okafor", "Haddad", "Murphy")
NOTE_BODY = "Caught the bus to the library, chose two books and ordered lunch without prompting. " * 3
FUTURE_WEEK_COUNT = 2
COORDINATES = {"lat": -33.9111, "lng": 151.1549}
# Parents come before their children.
INSERT_ORDER = (User, Participant, Shift, ClockEvent, TimesheetEntry, CaseNote, Incident, Alert)

Row = dict[str, Any]


@dataclass(frozen=True)
class SyntheticProvider:
    coordinator_id: str
    worker_ids: list[str]
    participant_ids: list[str]


class ProviderGenerator:
    def __init__(self, organisation: Organisation, now: datetime) -> None:
        self.organisation = organisation
        self.now = now
        self.random = Random(1)  # noqa: S311
        self.rows_by_model: dict[type[Record], list[Row]] = defaultdict(list)
        self.note_values = {
            "category": "interaction",
            "body": NOTE_BODY,
            "search_text": normalise_search_text(NOTE_BODY),
        }

    def add_row(self, model: type[Record], **values: Any) -> Row:
        row = {"id": create_id(), "org_id": self.organisation.id, **values}
        self.rows_by_model[model].append(row)
        return row

    def insert_rows(self) -> None:
        for model in INSERT_ORDER:
            if rows := self.rows_by_model.pop(model, None):
                db.session.execute(insert(model.__table__), rows)

    def choose_name(self, index: int) -> str:
        return f"{self.random.choice(FIRST_NAMES)} {self.random.choice(LAST_NAMES)} {index}"

    def add_people(self, worker_count: int) -> SyntheticProvider:
        coordinator = self.add_row(
            User, role="coordinator", name="Hannah Bell", email="coordinator@example.org", active=True
        )
        workers = [
            self.add_row(
                User,
                role="worker",
                name=self.choose_name(index),
                email=f"worker{index}@example.org",
                active=True,
            )
            for index in range(worker_count)
        ]
        participants = [
            self.add_row(
                Participant,
                name=self.choose_name(index),
                address=f"{index + 1} Banksia St, Marrickville",
                support_summary=NOTE_BODY,
                **COORDINATES,
            )
            for index in range(worker_count * 14 // 10)
        ]
        return SyntheticProvider(
            coordinator["id"], [row["id"] for row in workers], [row["id"] for row in participants]
        )

    def add_clock_event(self, shift: Row, kind: str, instant: datetime) -> str:
        values = {"shift_id": shift["id"], "worker_id": shift["worker_id"], "kind": kind, "source": "online"}
        return str(
            self.add_row(ClockEvent, **values, **COORDINATES, device_time=instant, server_time=instant)["id"]
        )

    def add_completed_work(self, shift: Row) -> None:
        """About 5% of entries have a variance. Those older than three weeks are approved."""
        clock_in = shift["start"] - timedelta(seconds=self.random.randrange(300))
        clock_out = shift["end"] + timedelta(minutes=30 if self.random.random() < 0.05 else 2)
        is_old = shift["end"] < self.now - timedelta(weeks=3)
        self.add_row(
            TimesheetEntry,
            shift_id=shift["id"],
            worker_id=shift["worker_id"],
            clocked_in_at=clock_in,
            clocked_out_at=clock_out,
            clock_in_event_id=self.add_clock_event(shift, "in", clock_in),
            clock_out_event_id=self.add_clock_event(shift, "out", clock_out),
            approved_by=shift["created_by"] if is_old else None,
        )
        context = {
            "participant_id": shift["participant_id"],
            "shift_id": shift["id"],
            "created_at": clock_out,
        }
        if self.random.random() < 0.5:
            self.add_row(CaseNote, **context, **self.note_values, author_id=shift["worker_id"])
        if self.random.random() < 0.005:
            report = {
                "location": "Home",
                "type": "injury",
                "severity": "low",
                "description": NOTE_BODY,
                "actions_taken": "First aid.",
                "emergency_services": False,
            }
            self.add_row(
                Incident,
                **context,
                **report,
                reporter_id=shift["worker_id"],
                occurred_at=clock_in,
                aware_at=clock_out,
                status="closed" if is_old else "submitted",
            )
        if self.random.random() < 0.1:
            alert = {
                "kind": "late_clock_in",
                "title": "Late clock-in",
                "body": "Not clocked in.",
                "read": is_old,
            }
            self.add_row(
                Alert,
                **alert,
                user_id=shift["created_by"],
                ref_id=shift["id"],
                created_at=clock_in,
                delivered_at=clock_in,
            )

    def add_shift(self, provider: SyntheticProvider, worker_index: int, local_date: date) -> None:
        """About 2% of the shifts after tomorrow are unfilled or need cover."""
        start = combine_to_utc(local_date, time(self.random.randint(7, 14)), self.organisation.zone)
        end = start + timedelta(hours=self.random.randint(3, 7))
        status = "completed" if end + timedelta(hours=1) < self.now else "scheduled"
        if start > self.now + timedelta(days=2) and self.random.random() < 0.02:
            status = self.random.choice(["unfilled", "needs_cover"])
        participant_index = (worker_index * 14 // 10 + self.random.randrange(3)) % len(
            provider.participant_ids
        )
        shift = self.add_row(
            Shift,
            participant_id=provider.participant_ids[participant_index],
            worker_id=provider.worker_ids[worker_index] if status in ("completed", "scheduled") else None,
            start=start,
            end=end,
            address=f"{participant_index + 1} Banksia St, Marrickville",
            status=status,
            created_by=provider.coordinator_id,
        )
        if status == "completed":
            self.add_completed_work(shift)


def generate_provider(worker_count: int, week_count: int, now: datetime) -> SyntheticProvider:
    """Insert and commit `week_count` weeks of shifts, including this week and the future ones."""
    organisation = Organisation(
        name="Synthetic Support", time_zone="Australia/Sydney", state=AustralianState.NSW, created_at=now
    )
    db.session.add(organisation)
    db.session.flush()
    generator = ProviderGenerator(organisation, now)
    provider = generator.add_people(worker_count)
    last_week_start = get_week_start(get_local_date(now, organisation.zone)) + timedelta(
        weeks=FUTURE_WEEK_COUNT
    )
    for week_offset in range(1 - week_count, 1):
        for worker_index in range(worker_count):
            for day_offset in generator.random.sample(range(7), 5):
                generator.add_shift(
                    provider, worker_index, last_week_start + timedelta(weeks=week_offset, days=day_offset)
                )
        generator.insert_rows()
    recheck_entries(true())
    db.session.commit()
    return provider

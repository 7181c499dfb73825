"""One demo provider with three weeks of shifts around now. Every person in it is invented."""

from datetime import datetime

from dev.seed.alerts import seed_alerts
from dev.seed.case_notes import seed_case_notes
from dev.seed.cover import seed_cover
from dev.seed.incidents import seed_incidents
from dev.seed.people import DEMO_ORGANISATION_ID, seed_people
from dev.seed.shifts import seed_shifts
from dev.seed.timesheets import seed_timesheets
from rosella.database import db, open_transaction
from rosella.models.organisation import Organisation


def seed_demo_provider(now: datetime) -> None:
    """Do nothing if the database already has the demo provider."""
    with open_transaction(is_write=True):
        if db.session.get(Organisation, DEMO_ORGANISATION_ID):
            return
        provider = seed_people(now)
        for seed_feature in (
            seed_shifts,
            seed_cover,
            seed_timesheets,
            seed_case_notes,
            seed_incidents,
            seed_alerts,
        ):
            seed_feature(provider)
            db.session.flush()

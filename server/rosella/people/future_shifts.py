"""The shifts that a change to a worker or participant affects."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement

from rosella.database import db
from rosella.models.shift import NOT_STARTED_STATUSES, Shift, build_unended_condition
from rosella.models.user import User
from rosella.permissions import select_visible_shifts


def list_future_shifts(condition: ColumnElement[bool], *, user: User, now: datetime) -> Sequence[Shift]:
    """Return the shifts that match `condition` and have neither a clock-in nor ended."""
    statement = select_visible_shifts(user).where(
        condition, Shift.status.in_(NOT_STARTED_STATUSES), build_unended_condition(now)
    )
    return db.session.scalars(statement).all()

from datetime import datetime

from sqlalchemy.orm import Mapped

from rosella.models.base import Record


class Heartbeat(Record):
    """When the task named by `id` last finished."""

    __tablename__ = "heartbeats"

    finished_at: Mapped[datetime]

from dataclasses import dataclass, field
from datetime import datetime

from rosella.models.organisation import Organisation
from rosella.models.participant import Participant
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import User


@dataclass
class DemoProvider:
    """The seeded records. People are keyed by first name."""

    now: datetime
    organisation: Organisation
    coordinator: User
    workers: dict[str, User]
    participants: dict[str, Participant]
    shifts: list[Shift] = field(default_factory=list)

    def list_shifts(self, worker_name: str, status: ShiftStatus) -> list[Shift]:
        """Return the worker's shifts with this status, earliest first."""
        worker_id = self.workers[worker_name].id
        shifts = [shift for shift in self.shifts if shift.worker_id == worker_id and shift.status == status]
        return sorted(shifts, key=lambda shift: shift.start)

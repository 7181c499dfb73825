"""The values that `lifecycle.apply_changes` takes and produces."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import User
from rosella.shifts.transitions import ShiftEvent


@dataclass(frozen=True)
class ShiftChange:
    shift: Shift
    event: ShiftEvent
    # Attributes to set, such as `worker_id` for ASSIGN.
    values: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class AppliedChange:
    shift: Shift
    event: ShiftEvent
    previous_status: ShiftStatus
    previous_worker_id: str | None
    previous_start: datetime
    previous_end: datetime

    @property
    def has_new_times(self) -> bool:
        return (self.shift.start, self.shift.end) != (self.previous_start, self.previous_end)

    def is_cover_filled(self, actor: User | None) -> bool:
        is_accepted_offer = actor is not None and actor.id == self.shift.worker_id
        return self.event == ShiftEvent.ASSIGN and (
            self.previous_status == ShiftStatus.NEEDS_COVER or is_accepted_offer
        )

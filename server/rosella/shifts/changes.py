"""The values that `lifecycle.apply_changes` takes and produces."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from rosella.models.shift import UNCOVERED_STATUSES, Shift, ShiftStatus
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

    @property
    def closes_offers(self) -> bool:
        is_uncovered = self.shift.status in UNCOVERED_STATUSES
        return self.previous_status in UNCOVERED_STATUSES and (self.has_new_times or not is_uncovered)

    @property
    def affects_conflicts(self) -> bool:
        has_new_worker = self.shift.worker_id != self.previous_worker_id
        return has_new_worker or self.has_new_times or self.shift.status == ShiftStatus.CANCELLED

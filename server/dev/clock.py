from dataclasses import dataclass
from datetime import datetime

from rosella.clock import read_system_clock


@dataclass
class AdjustableClock:
    """Returns `held_time`, or the system time while that is None."""

    held_time: datetime | None = None

    def __call__(self) -> datetime:
        return self.held_time or read_system_clock()

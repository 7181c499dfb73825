"""The shift status machine."""

from enum import StrEnum, auto

from rosella.errors import RuleError
from rosella.models.shift import ShiftStatus


class ShiftEvent(StrEnum):
    """Also the action of the audit event."""

    CREATE = auto()
    EDIT = auto()
    ASSIGN = auto()
    UNASSIGN = auto()
    REPORT_UNAVAILABLE = auto()
    CLOCK_IN = auto()
    CLOCK_OUT = auto()
    MISS = auto()
    CORRECT = auto()
    CANCEL = auto()
    DELETE = auto()


TRANSITIONS = {
    # A new shift is unfilled until an ASSIGN event gives it a worker.
    (ShiftStatus.UNFILLED, ShiftEvent.CREATE): ShiftStatus.UNFILLED,
    (ShiftStatus.UNFILLED, ShiftEvent.EDIT): ShiftStatus.UNFILLED,
    (ShiftStatus.UNFILLED, ShiftEvent.ASSIGN): ShiftStatus.SCHEDULED,
    (ShiftStatus.UNFILLED, ShiftEvent.CANCEL): ShiftStatus.CANCELLED,
    (ShiftStatus.SCHEDULED, ShiftEvent.EDIT): ShiftStatus.SCHEDULED,
    (ShiftStatus.SCHEDULED, ShiftEvent.ASSIGN): ShiftStatus.SCHEDULED,
    (ShiftStatus.SCHEDULED, ShiftEvent.UNASSIGN): ShiftStatus.UNFILLED,
    (ShiftStatus.SCHEDULED, ShiftEvent.REPORT_UNAVAILABLE): ShiftStatus.NEEDS_COVER,
    (ShiftStatus.SCHEDULED, ShiftEvent.CLOCK_IN): ShiftStatus.IN_PROGRESS,
    (ShiftStatus.SCHEDULED, ShiftEvent.MISS): ShiftStatus.MISSED,
    (ShiftStatus.SCHEDULED, ShiftEvent.CANCEL): ShiftStatus.CANCELLED,
    # A deleted shift is a cancelled one that the API hides, so rules need to exclude only one status.
    (ShiftStatus.SCHEDULED, ShiftEvent.DELETE): ShiftStatus.CANCELLED,
    (ShiftStatus.NEEDS_COVER, ShiftEvent.EDIT): ShiftStatus.NEEDS_COVER,
    (ShiftStatus.NEEDS_COVER, ShiftEvent.ASSIGN): ShiftStatus.SCHEDULED,
    (ShiftStatus.NEEDS_COVER, ShiftEvent.CANCEL): ShiftStatus.CANCELLED,
    (ShiftStatus.IN_PROGRESS, ShiftEvent.CLOCK_OUT): ShiftStatus.COMPLETED,
    (ShiftStatus.IN_PROGRESS, ShiftEvent.CORRECT): ShiftStatus.COMPLETED,
    (ShiftStatus.MISSED, ShiftEvent.CLOCK_IN): ShiftStatus.IN_PROGRESS,
    (ShiftStatus.MISSED, ShiftEvent.CORRECT): ShiftStatus.COMPLETED,
    (ShiftStatus.COMPLETED, ShiftEvent.CORRECT): ShiftStatus.COMPLETED,
    # A worker whose clock-in was accepted in a review can be assigned to the shift afterwards.
    (ShiftStatus.SCHEDULED, ShiftEvent.CLOCK_OUT): ShiftStatus.COMPLETED,
    (ShiftStatus.MISSED, ShiftEvent.CLOCK_OUT): ShiftStatus.COMPLETED,
}


class InvalidTransitionError(RuleError):
    code = "invalid_transition"


def get_next_status(status: ShiftStatus, event: ShiftEvent) -> ShiftStatus:
    if (status, event) not in TRANSITIONS:
        raise InvalidTransitionError(
            f"event={event} is not allowed for status={status}", status=status, event=event
        )
    return TRANSITIONS[status, event]

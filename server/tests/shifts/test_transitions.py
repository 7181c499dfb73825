import pytest

from rosella.models.shift import ShiftStatus
from rosella.shifts.transitions import InvalidTransitionError, ShiftEvent, get_next_status

EXPECTED_STATUS_BY_EVENT = {
    "unfilled": {"create": "unfilled", "edit": "unfilled", "assign": "scheduled", "cancel": "cancelled"},
    "scheduled": {
        "edit": "scheduled",
        "assign": "scheduled",
        "unassign": "unfilled",
        "report_unavailable": "needs_cover",
        "clock_in": "in_progress",
        "clock_out": "completed",
        "miss": "missed",
        "cancel": "cancelled",
        "delete": "cancelled",
    },
    "needs_cover": {"edit": "needs_cover", "assign": "scheduled", "cancel": "cancelled"},
    "in_progress": {"clock_out": "completed", "correct": "completed"},
    "missed": {"clock_in": "in_progress", "clock_out": "completed", "correct": "completed"},
    "completed": {"correct": "completed"},
    "cancelled": {},
}
ALL_PAIRS = [(status, event) for status in ShiftStatus for event in ShiftEvent]
ALLOWED_PAIRS = [(status, event) for status, event in ALL_PAIRS if event in EXPECTED_STATUS_BY_EVENT[status]]


@pytest.mark.parametrize(("status", "event"), ALLOWED_PAIRS)
def test_allowed_event_gives_the_next_status(status, event):
    assert get_next_status(status, event) == EXPECTED_STATUS_BY_EVENT[status][event]


@pytest.mark.parametrize(("status", "event"), [pair for pair in ALL_PAIRS if pair not in ALLOWED_PAIRS])
def test_any_other_event_is_refused(status, event):
    with pytest.raises(InvalidTransitionError):
        get_next_status(status, event)

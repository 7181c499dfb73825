"""A shift's history, from its audit events and clock events."""

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased, joinedload

from rosella.database import db
from rosella.models.audit_event import AuditEvent
from rosella.models.clock_event import ClockEvent, ClockKind
from rosella.models.shift import Shift
from rosella.models.user import User
from rosella.permissions import get_or_404, select_ever_held_shifts, select_visible_clock_events
from rosella.shifts.transitions import ShiftEvent
from rosella.timesheets.entry_audit import EntryAction
from rosella.timesheets.schemas import HistoryEvent

# Clock events and entry actions describe these status changes, with the times that they lack.
REDUNDANT_ACTIONS = (ShiftEvent.CLOCK_IN, ShiftEvent.CLOCK_OUT, ShiftEvent.CORRECT)
REPORTED_FIELDS = ("start", "end", "kilometres", "cancellationRequestedBy", "reason")

Actor = aliased(User, name="actors")
Worker = aliased(User, name="workers")
PreviousWorker = aliased(User, name="previous_workers")


def get_shift(shift_id: str, user: User) -> Shift:
    """Include a deleted shift that has clock events, since it has a timesheet row."""
    shifts = (
        select(Shift).filter_by(org_id=user.org_id) if user.is_coordinator else select_ever_held_shifts(user)
    )
    has_clock_events = exists().where(ClockEvent.shift_id == Shift.id)
    return get_or_404(shifts.where(Shift.deleted_at.is_(None) | has_clock_events), shift_id)


def list_audited_changes(shift: Shift, user: User) -> list[HistoryEvent]:
    statement = (
        select(AuditEvent, Actor.name, Worker.name, PreviousWorker.name)
        .outerjoin(Actor, Actor.id == AuditEvent.actor_id)
        .outerjoin(Worker, Worker.id == AuditEvent.changes["workerId", "to"].as_string())
        .outerjoin(PreviousWorker, PreviousWorker.id == AuditEvent.changes["workerId", "from"].as_string())
        .where(
            AuditEvent.record_type == Shift.__tablename__,
            AuditEvent.record_id == shift.id,
            AuditEvent.action.not_in(REDUNDANT_ACTIONS),
        )
        .order_by(AuditEvent.id)
    )
    if not user.is_coordinator:
        statement = statement.where(Worker.id == user.id, AuditEvent.action.in_(list(EntryAction)))
    return [
        HistoryEvent(
            id=event.id,
            action=event.action,
            created_at=event.created_at,
            actor_name=actor_name,
            worker_name=worker_name,
            previous_worker_name=previous_worker_name,
            changed_fields=list(event.changes),
            **{name: change["to"] for name, change in event.changes.items() if name in REPORTED_FIELDS},
        )
        for event, actor_name, worker_name, previous_worker_name in db.session.execute(statement)
    ]


def list_clock_events(shift: Shift, user: User) -> list[HistoryEvent]:
    statement = select_visible_clock_events(user).filter_by(shift_id=shift.id)
    return [
        HistoryEvent(
            id=event.id,
            action=ShiftEvent.CLOCK_IN if event.kind == ClockKind.IN else ShiftEvent.CLOCK_OUT,
            created_at=event.effective_time,
            actor_name=event.worker.name,
        )
        for event in db.session.scalars(statement.options(joinedload(ClockEvent.worker)))
    ]


def list_history(shift_id: str, *, user: User) -> list[HistoryEvent]:
    """Return the events oldest first. A worker gets only those of their own timesheet row."""
    shift = get_shift(shift_id, user)
    events = list_audited_changes(shift, user) + list_clock_events(shift, user)
    entry_actions = set(EntryAction)
    return sorted(events, key=lambda event: (event.created_at, event.action in entry_actions))

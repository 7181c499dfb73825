"""Decides who is told about shift changes."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

from rosella.alerts.service import NewAlert, write_alerts
from rosella.database import db
from rosella.live_updates import list_coordinator_ids
from rosella.local_time import format_interval
from rosella.models.alert import AlertKind
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import User
from rosella.shifts.changes import AppliedChange
from rosella.shifts.times import is_shift_urgent
from rosella.shifts.transitions import ShiftEvent


@dataclass(frozen=True)
class AlertTemplate:
    kind: AlertKind
    # `{shifts}` is replaced by the times, and `{worker}` by the name of the worker concerned.
    body: str


ASSIGNED = AlertTemplate(AlertKind.SHIFT_ASSIGNED, "You’re rostered for {shifts}.")
REMOVED = AlertTemplate(AlertKind.SHIFT_CHANGED, "You’re no longer rostered for {shifts}.")
CANCELLED = AlertTemplate(AlertKind.SHIFT_CHANGED, "Cancelled: {shifts}.")
EDITED = AlertTemplate(AlertKind.SHIFT_CHANGED, "Check the new details for {shifts}.")
COVER_NEEDED = AlertTemplate(AlertKind.COVER_NEEDED, "{worker} can’t attend {shifts}.")
COVER_FILLED = AlertTemplate(AlertKind.COVER_FILLED, "{worker} is covering {shifts}.")
MISSED = AlertTemplate(AlertKind.SHIFT_MISSED, "{worker} didn’t clock in for {shifts}.")

WORKER_TEMPLATE_BY_EVENT = {
    ShiftEvent.ASSIGN: ASSIGNED,
    ShiftEvent.EDIT: EDITED,
    ShiftEvent.CANCEL: CANCELLED,
    ShiftEvent.DELETE: CANCELLED,
}
COORDINATOR_TEMPLATE_BY_EVENT = {ShiftEvent.REPORT_UNAVAILABLE: COVER_NEEDED, ShiftEvent.MISS: MISSED}


def format_shift_times(shift: Shift) -> str:
    return format_interval(shift.start, shift.end, shift.organisation.zone)


def choose_coordinator_template(change: AppliedChange, actor: User | None) -> AlertTemplate | None:
    is_accepted_offer = actor is not None and actor.id == change.shift.worker_id
    needed_cover = change.previous_status == ShiftStatus.NEEDS_COVER
    if change.event == ShiftEvent.ASSIGN and (needed_cover or is_accepted_offer):
        return COVER_FILLED
    return COORDINATOR_TEMPLATE_BY_EVENT.get(change.event)


def list_recipients(
    change: AppliedChange, actor: User | None, coordinator_ids: list[str]
) -> Iterator[tuple[str, AlertTemplate]]:
    worker_id = change.shift.worker_id
    actor_id = actor.id if actor else None
    if worker_id and change.event in WORKER_TEMPLATE_BY_EVENT:
        yield worker_id, WORKER_TEMPLATE_BY_EVENT[change.event]
    if change.previous_worker_id and change.previous_worker_id not in (worker_id, actor_id):
        yield change.previous_worker_id, REMOVED
    if template := choose_coordinator_template(change, actor):
        for coordinator_id in coordinator_ids:
            yield coordinator_id, template


def format_body(template: AlertTemplate, changes: list[AppliedChange]) -> str:
    first_change = changes[0]
    shifts = format_shift_times(first_change.shift)
    if template == REMOVED:
        zone = first_change.shift.organisation.zone
        shifts = format_interval(first_change.previous_start, first_change.previous_end, zone)
    if other_count := len(changes) - 1:
        shifts += f" and {other_count} more {'shift' if other_count == 1 else 'shifts'}"
    if "{worker}" not in template.body:
        return template.body.format(shifts=shifts)
    worker = db.session.get_one(User, first_change.shift.worker_id or first_change.previous_worker_id)
    return template.body.format(shifts=shifts, worker=worker.name)


def is_change_urgent(change: AppliedChange, now: datetime) -> bool:
    """A shift that was moved away from the next two days is as urgent as one moved into them."""
    return is_shift_urgent(change.shift.start, change.shift.end, now) or is_shift_urgent(
        change.previous_start, change.previous_end, now
    )


def alert_about_changes(changes: list[AppliedChange], *, actor: User | None, now: datetime) -> None:
    """Write one alert for each person, however many of the changed shifts concern them."""
    coordinator_ids = list_coordinator_ids(changes[0].shift.org_id)
    groups_by_recipient: dict[str, dict[AlertTemplate, list[AppliedChange]]] = defaultdict(
        lambda: defaultdict(list)
    )
    for change in sorted(changes, key=lambda change: change.shift.start):
        for recipient_id, template in list_recipients(change, actor, coordinator_ids):
            groups_by_recipient[recipient_id][template].append(change)

    alerts = []
    for recipient_id, groups in groups_by_recipient.items():
        first_template, first_group = next(iter(groups.items()))
        kind = first_template.kind if len(groups) == 1 else AlertKind.SHIFT_CHANGED
        body = " ".join(format_body(template, group) for template, group in groups.items())
        is_urgent = kind != AlertKind.COVER_FILLED and any(
            is_change_urgent(change, now) for group in groups.values() for change in group
        )
        alerts.append(NewAlert(recipient_id, kind, first_group[0].shift.id, body, is_urgent))
    write_alerts(alerts, now=now)

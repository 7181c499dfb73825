from collections.abc import Sequence
from datetime import datetime

from rosella.audit import assign_values, record_audit_event
from rosella.auth.sessions import end_user_sessions
from rosella.cover.pending_offers import recheck_offers, withdraw_worker_offers
from rosella.database import db
from rosella.errors import NotFoundError, RuleError
from rosella.live_updates import list_coordinator_ids, publish_change
from rosella.models.shift import Shift
from rosella.models.user import Role, User, UserStatus
from rosella.people.future_shifts import list_future_shifts
from rosella.people.invitations import send_invites
from rosella.people.schemas import CreateUserRequest, UpdateUserRequest, UserDetailResponse, UserResponse
from rosella.permissions import get_or_404, select_visible_users
from rosella.shifts.changes import ShiftChange
from rosella.shifts.lifecycle import apply_changes
from rosella.shifts.transitions import ShiftEvent


class EmailTakenError(RuleError):
    code = "email_taken"


class LastCoordinatorError(RuleError):
    code = "last_coordinator"


def validate_email_unused(email: str, *, coordinator: User) -> None:
    if user := db.session.scalar(select_visible_users(coordinator).where(User.email == email)):
        raise EmailTakenError(f"email belongs to user id={user.id}", user_id=user.id, name=user.name)


def validate_other_coordinator_exists(user: User) -> None:
    if list_coordinator_ids(user.org_id) == [user.id]:
        raise LastCoordinatorError(f"user id={user.id} is the only active coordinator")


def list_users(*, coordinator: User) -> Sequence[User]:
    return db.session.scalars(select_visible_users(coordinator).order_by(User.name.collate("NOCASE"))).all()


def get_user_detail(user_id: str, *, coordinator: User, now: datetime) -> UserDetailResponse:
    user = get_or_404(select_visible_users(coordinator), user_id)
    shifts = list_future_shifts(Shift.worker_id == user.id, user=coordinator, now=now)
    return UserDetailResponse(**dict(UserResponse.model_validate(user)), future_shift_count=len(shifts))


def create_user(body: CreateUserRequest, *, coordinator: User, now: datetime) -> User:
    validate_email_unused(body.email, coordinator=coordinator)
    user = User(**body.model_dump(), org_id=coordinator.org_id)
    db.session.add(user)
    db.session.flush()
    send_invites([user], coordinator=coordinator, now=now)
    publish_change("user", user.id, org_id=user.org_id)
    return user


def remove_from_roster(worker: User, *, coordinator: User, now: datetime) -> None:
    shifts = list_future_shifts(Shift.worker_id == worker.id, user=coordinator, now=now)
    apply_changes([ShiftChange(shift, ShiftEvent.UNASSIGN) for shift in shifts], actor=coordinator, now=now)
    withdraw_worker_offers(worker.id, now=now)


def update_user(user_id: str, body: UpdateUserRequest, *, coordinator: User, now: datetime) -> User:
    user = get_or_404(select_visible_users(coordinator), user_id)
    if body.email and body.email != user.email:
        validate_email_unused(body.email, coordinator=coordinator)
        if user is not coordinator:
            # Whoever signed in through the previous address may be another person.
            end_user_sessions(user)
    if body.role == Role.WORKER:
        validate_other_coordinator_exists(user)
    if changes := assign_values(user, body.model_dump(exclude={"active"}, exclude_unset=True)):
        record_audit_event(user, "edit", changes, actor=coordinator, now=now)
        publish_change("user", user.id, org_id=user.org_id, worker_ids=[user.id])
    if body.role == Role.COORDINATOR:
        remove_from_roster(user, coordinator=coordinator, now=now)
    if "screening_expiry_date" in changes:
        recheck_offers([user.id], now)
    if body.active is True and not user.active:
        activate_user(user.id, coordinator=coordinator, now=now)
    if body.active is False and user.active:
        deactivate_user(user.id, coordinator=coordinator, now=now)
    return user


def mark_active(user: User, *, coordinator: User, now: datetime) -> None:
    if changes := assign_values(user, {"active": True, "deactivated_at": None}):
        record_audit_event(user, "activate", changes, actor=coordinator, now=now)


def activate_user(user_id: str, *, coordinator: User, now: datetime) -> User:
    user = get_or_404(select_visible_users(coordinator), user_id)
    mark_active(user, coordinator=coordinator, now=now)
    publish_change("user", user.id, org_id=user.org_id)
    return user


def deactivate_user(user_id: str, *, coordinator: User, now: datetime) -> User:
    user = get_or_404(select_visible_users(coordinator), user_id)
    if user.status == UserStatus.DEACTIVATED:
        return user
    validate_other_coordinator_exists(user)
    changes = assign_values(user, {"active": False, "deactivated_at": now})
    record_audit_event(user, "deactivate", changes, actor=coordinator, now=now)
    end_user_sessions(user)
    remove_from_roster(user, coordinator=coordinator, now=now)
    publish_change("user", user.id, org_id=user.org_id)
    return user


def invite_users(user_ids: list[str], *, activate: bool, coordinator: User, now: datetime) -> Sequence[User]:
    users = db.session.scalars(select_visible_users(coordinator).where(User.id.in_(user_ids))).all()
    if missing_ids := set(user_ids) - {user.id for user in users}:
        raise NotFoundError(f"User id={min(missing_ids)} was not found")
    send_invites(users, coordinator=coordinator, now=now)
    if activate:
        for user in users:
            mark_active(user, coordinator=coordinator, now=now)
    publish_change("user", users[0].id, org_id=coordinator.org_id)
    return users

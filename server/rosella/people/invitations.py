"""Invite emails and their limits."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select

from rosella.audit import record_audit_event
from rosella.database import db
from rosella.emails.service import NewEmail, queue_emails
from rosella.errors import RateLimitedError, RuleError
from rosella.models.audit_event import AuditEvent
from rosella.models.user import User, UserStatus
from rosella.settings import get_settings

INVITE_ACTION = "invite"
MAX_DAILY_USER_INVITE_COUNT = 5


class UserDeactivatedError(RuleError):
    code = "user_deactivated"


def validate_invite_limits(users: Sequence[User], org_id: str, now: datetime) -> None:
    statement = select(AuditEvent.record_id).where(
        AuditEvent.org_id == org_id,
        AuditEvent.action == INVITE_ACTION,
        AuditEvent.created_at > now - timedelta(days=1),
    )
    count_by_user_id = Counter(db.session.scalars(statement))
    count_by_user_id.update(user.id for user in users)
    max_count = get_settings().max_daily_invite_count
    if count_by_user_id.total() > max_count:
        raise RateLimitedError(
            f"an organisation can send {max_count} invites in 24 hours", is_daily_limit=True
        )
    if max(count_by_user_id.values()) > MAX_DAILY_USER_INVITE_COUNT:
        raise RateLimitedError(
            f"a user can get {MAX_DAILY_USER_INVITE_COUNT} invites in 24 hours", is_daily_limit=True
        )


def send_invites(users: Sequence[User], *, coordinator: User, now: datetime) -> None:
    validate_invite_limits(users, coordinator.org_id, now)
    for user in users:
        if user.status == UserStatus.DEACTIVATED:
            raise UserDeactivatedError(f"user id={user.id} is deactivated")
        user.invited_at = now
        record_audit_event(user, INVITE_ACTION, {}, actor=coordinator, now=now)
    text = (
        f"{coordinator.name} has invited you to join {coordinator.organisation.name} on Rosella.\n\n"
        "Open the Rosella app and sign in with this email address. "
        "We'll email you a code, so there is no password to remember.\n"
    )
    queue_emails([NewEmail(user.email, "You're invited to Rosella", text) for user in users], now=now)

"""Sign-in by emailed code."""

from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from rosella.alerts.service import alert_coordinators
from rosella.auth import codes
from rosella.auth.schemas import CreateOrganisationRequest, SessionResponse, VerifyRequest
from rosella.auth.sessions import create_session, encode_token
from rosella.auth.tasks import send_sign_in_code
from rosella.database import db
from rosella.errors import ForbiddenError, RuleError
from rosella.models.alert import AlertKind
from rosella.models.base import create_id
from rosella.models.credentials import SignInCode, UserSession
from rosella.models.user import Role, User, UserStatus
from rosella.organisations.service import create_organisation
from rosella.task_queue import enqueue_after_commit


class AccountNotLinkedError(ForbiddenError):
    """`details.status` is `pending`, `deactivated` or `not_invited`."""

    code = "account_not_linked"
    commits_transaction = True


class OrganisationRequiredError(RuleError):
    code = "organisation_required"


def request_code(email: str, *, now: datetime) -> None:
    """An unknown address gets a code too, because it may go on to create an organisation."""
    codes.validate_request_count(email, now)
    sign_in_code = SignInCode(id=create_id(), email=email, created_at=now)
    db.session.add(sign_in_code)
    enqueue_after_commit(send_sign_in_code, sign_in_code.id)


def choose_membership(email: str, org_id: str | None) -> User:
    statement = select(User).where(User.email == email).options(joinedload(User.organisation))
    if org_id:
        statement = statement.where(User.org_id == org_id)
    all_users = db.session.scalars(statement.order_by(User.id)).all()
    users = [user for user in all_users if user.status != UserStatus.DEACTIVATED]
    if not users:
        status = UserStatus.DEACTIVATED if all_users else "not_invited"
        raise AccountNotLinkedError(f"the account has status={status}", status=status)
    if len(users) > 1:
        organisations = [
            {"id": user.org_id, "name": user.organisation.name, "role": user.role} for user in users
        ]
        raise OrganisationRequiredError("orgId is required for this email", organisations=organisations)
    return users[0]


def request_activation(user: User, now: datetime) -> None:
    if user.activation_requested_at is None:
        user.activation_requested_at = now
        body = f"{user.name} has signed in and is waiting for you to activate them."
        alert_coordinators(user.org_id, AlertKind.ACTIVATION_REQUESTED, user.id, body, now=now)


def build_session_response(session: UserSession) -> SessionResponse:
    user = session.user
    return SessionResponse(token=encode_token(session), user=user, organisation=user.organisation)


def sign_in(user: User, now: datetime) -> SessionResponse:
    codes.consume_codes(user.email, now)
    return build_session_response(create_session(user, now))


def verify_code(body: VerifyRequest, *, now: datetime) -> SessionResponse:
    codes.validate_code(body.email, body.code, now)
    user = choose_membership(body.email, body.org_id)
    if not user.active:
        request_activation(user, now)
        raise AccountNotLinkedError(
            f"the account has status={user.status}",
            status=user.status,
            organisation_name=user.organisation.name,
        )
    return sign_in(user, now)


def sign_up(body: CreateOrganisationRequest, *, now: datetime) -> SessionResponse:
    codes.validate_code(body.email, body.code, now)
    organisation = create_organisation(body.name, body.time_zone, now=now)
    coordinator = User(
        organisation=organisation,
        role=Role.COORDINATOR,
        name=body.coordinator_name,
        email=body.email,
        active=True,
    )
    db.session.add(coordinator)
    return sign_in(coordinator, now)


def sign_out(session: UserSession) -> None:
    db.session.delete(session)
    # The push token may belong to another session of this user.
    if not db.session.scalar(select(exists().where(UserSession.user_id == session.user_id))):
        session.user.push_token = None

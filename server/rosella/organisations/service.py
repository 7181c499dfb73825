from datetime import datetime

from rosella.audit import assign_values
from rosella.database import db
from rosella.errors import ForbiddenError
from rosella.live_updates import publish_change
from rosella.models.organisation import AustralianState, Organisation
from rosella.models.user import User
from rosella.organisations.schemas import UpdateOrganisationRequest
from rosella.permissions import select_visible_users
from rosella.settings import get_settings

STATE_BY_TIME_ZONE = {
    "Australia/Adelaide": AustralianState.SA,
    "Australia/Brisbane": AustralianState.QLD,
    "Australia/Broken_Hill": AustralianState.NSW,
    "Australia/Canberra": AustralianState.ACT,
    "Australia/Darwin": AustralianState.NT,
    "Australia/Eucla": AustralianState.WA,
    "Australia/Hobart": AustralianState.TAS,
    "Australia/Lindeman": AustralianState.QLD,
    "Australia/Lord_Howe": AustralianState.NSW,
    "Australia/Melbourne": AustralianState.VIC,
    "Australia/Perth": AustralianState.WA,
    "Australia/Sydney": AustralianState.NSW,
}


class NewOrganisationsClosedError(ForbiddenError):
    code = "new_organisations_closed"


def create_organisation(name: str, time_zone: str, *, now: datetime) -> Organisation:
    if not get_settings().allow_new_organisations:
        raise NewOrganisationsClosedError("this server has ALLOW_NEW_ORGANISATIONS=false")
    organisation = Organisation(
        name=name, time_zone=time_zone, state=STATE_BY_TIME_ZONE.get(time_zone), created_at=now
    )
    db.session.add(organisation)
    return organisation


def update_organisation(body: UpdateOrganisationRequest, *, coordinator: User) -> Organisation:
    organisation = coordinator.organisation
    assign_values(organisation, body.model_dump(exclude_unset=True))
    user_ids = db.session.scalars(
        select_visible_users(coordinator).with_only_columns(User.id).where(User.active)
    )
    publish_change("organisation", organisation.id, org_id=organisation.id, worker_ids=user_ids.all())
    return organisation

from typing import Annotated

from pydantic import StringConstraints

from rosella.fields import Email, Id, Name, limit_text
from rosella.organisations.schemas import OrganisationResponse, TimeZoneName
from rosella.people.schemas import UserResponse
from rosella.schemas import Schema


class CodeRequest(Schema):
    email: Email


class EmailProof(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=6, pattern=r"^[0-9]{6}$")]


class VerifyRequest(EmailProof):
    org_id: Id | None = None


class CreateOrganisationRequest(EmailProof):
    name: Name
    time_zone: TimeZoneName
    coordinator_name: Name


class PushTokenRequest(Schema):
    push_token: Annotated[str, limit_text(500, min_length=1)] | None


class MeResponse(Schema):
    user: UserResponse
    organisation: OrganisationResponse


class SessionResponse(MeResponse):
    token: str

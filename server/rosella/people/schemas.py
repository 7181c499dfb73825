from datetime import date, datetime

from pydantic import Field

from rosella.fields import (
    OMITTED,
    Address,
    Email,
    Id,
    LocalDate,
    Name,
    NdisNumber,
    PayrollId,
    Phone,
    SafetyAlerts,
    SupportSummary,
)
from rosella.models.user import Role, UserStatus
from rosella.schemas import CoordinatesRequest, ListResponse, Schema

MAX_INVITATION_COUNT = 1000


class OptionalUserFields(Schema):
    phone: Phone | None = None
    payroll_id: PayrollId | None = None
    screening_expiry_date: LocalDate | None = None


class CreateUserRequest(OptionalUserFields):
    name: Name
    email: Email
    role: Role
    active: bool = False


class UpdateUserRequest(OptionalUserFields):
    name: Name = OMITTED
    email: Email = OMITTED
    role: Role = OMITTED
    # A change has the effects of the activate or deactivate route.
    active: bool = OMITTED


class InvitationsRequest(Schema):
    user_ids: list[Id] = Field(min_length=1, max_length=MAX_INVITATION_COUNT)
    activate: bool = False


class UserResponse(Schema):
    id: str
    auth_id: str
    org_id: str
    role: Role
    name: str
    email: str
    phone: str | None
    active: bool
    status: UserStatus
    invited_at: datetime | None
    activation_requested_at: datetime | None
    payroll_id: str | None
    screening_expiry_date: date | None


class UserDetailResponse(UserResponse):
    # The number of shifts that deactivation leaves unfilled.
    future_shift_count: int


class UserListResponse(ListResponse):
    items: list[UserResponse]


class OptionalParticipantFields(CoordinatesRequest):
    support_summary: SupportSummary = OMITTED
    safety_alerts: SafetyAlerts = OMITTED
    suburb: Name | None = None
    emergency_contact_name: Name | None = None
    emergency_contact_phone: Phone | None = None
    ndis_number: NdisNumber | None = None


class CreateParticipantRequest(OptionalParticipantFields):
    # Chosen by the client, so that a retry creates no duplicate.
    id: Id = OMITTED
    name: Name
    address: Address


class UpdateParticipantRequest(OptionalParticipantFields):
    name: Name = OMITTED
    address: Address = OMITTED


class ParticipantResponse(Schema):
    id: str
    org_id: str
    name: str
    support_summary: str
    safety_alerts: str
    address: str
    suburb: str | None
    lat: float | None
    lng: float | None
    emergency_contact_name: str | None
    emergency_contact_phone: str | None
    # Always None for a worker.
    ndis_number: str | None
    active: bool


class ParticipantDetailResponse(ParticipantResponse):
    # Counts the shifts that the user may see. For a coordinator, deactivation cancels this many.
    future_shift_count: int


class ParticipantListResponse(ListResponse):
    items: list[ParticipantResponse]

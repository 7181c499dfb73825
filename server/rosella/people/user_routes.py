from apiflask import APIBlueprint

from rosella.auth.guards import get_current_user, require_role
from rosella.clock import get_current_time
from rosella.models.user import Role, User
from rosella.people import user_service
from rosella.people.schemas import (
    CreateUserRequest,
    InvitationsRequest,
    UpdateUserRequest,
    UserDetailResponse,
    UserListResponse,
    UserResponse,
)

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/users")
@require_role(Role.COORDINATOR)
@blueprint.output(UserListResponse)
def list_users() -> UserListResponse:
    return UserListResponse(items=user_service.list_users(coordinator=get_current_user()))


@blueprint.post("/users")
@require_role(Role.COORDINATOR)
@blueprint.input(CreateUserRequest, arg_name="body")
@blueprint.output(UserResponse, 201)
def create_user(body: CreateUserRequest) -> User:
    return user_service.create_user(body, coordinator=get_current_user(), now=get_current_time())


@blueprint.get("/users/<user_id>")
@require_role(Role.COORDINATOR)
@blueprint.output(UserDetailResponse)
def get_user(user_id: str) -> UserDetailResponse:
    return user_service.get_user_detail(user_id, coordinator=get_current_user(), now=get_current_time())


@blueprint.patch("/users/<user_id>")
@require_role(Role.COORDINATOR)
@blueprint.input(UpdateUserRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_user(user_id: str, body: UpdateUserRequest) -> User:
    return user_service.update_user(user_id, body, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/users/<user_id>/activate")
@require_role(Role.COORDINATOR)
@blueprint.output(UserResponse)
def activate_user(user_id: str) -> User:
    return user_service.activate_user(user_id, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/users/<user_id>/deactivate")
@require_role(Role.COORDINATOR)
@blueprint.output(UserResponse)
def deactivate_user(user_id: str) -> User:
    return user_service.deactivate_user(user_id, coordinator=get_current_user(), now=get_current_time())


@blueprint.post("/users/<user_id>/invite")
@require_role(Role.COORDINATOR)
@blueprint.output(UserResponse)
def resend_invite(user_id: str) -> User:
    return user_service.invite_users(
        [user_id], activate=False, coordinator=get_current_user(), now=get_current_time()
    )[0]


@blueprint.post("/users/invitations")
@require_role(Role.COORDINATOR)
@blueprint.input(InvitationsRequest, arg_name="body")
@blueprint.output(UserListResponse)
def invite_users(body: InvitationsRequest) -> UserListResponse:
    users = user_service.invite_users(
        body.user_ids, activate=body.activate, coordinator=get_current_user(), now=get_current_time()
    )
    return UserListResponse(items=users)

from apiflask import APIBlueprint, EmptySchema

from rosella.auth import service
from rosella.auth.guards import PUBLIC_ROUTE, get_current_session, get_current_user, require_role
from rosella.auth.schemas import (
    CodeRequest,
    CreateOrganisationRequest,
    MeResponse,
    PushTokenRequest,
    SessionResponse,
    VerifyRequest,
)
from rosella.auth.sessions import renew_session
from rosella.clock import get_current_time
from rosella.models.user import Role
from rosella.rate_limits import limit_sign_in

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@limit_sign_in
@blueprint.doc(extensions=PUBLIC_ROUTE)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
def request_code(body: CodeRequest) -> None:
    service.request_code(body.email, now=get_current_time())


@blueprint.post("/auth/verify")
@limit_sign_in
@blueprint.doc(extensions=PUBLIC_ROUTE)
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(SessionResponse)
def verify_code(body: VerifyRequest) -> SessionResponse:
    return service.verify_code(body, now=get_current_time())


@blueprint.post("/organisations")
@limit_sign_in
@blueprint.doc(extensions=PUBLIC_ROUTE)
@blueprint.input(CreateOrganisationRequest, arg_name="body")
@blueprint.output(SessionResponse, 201)
def create_organisation(body: CreateOrganisationRequest) -> SessionResponse:
    return service.sign_up(body, now=get_current_time())


@blueprint.post("/auth/refresh")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(SessionResponse)
def refresh_session() -> SessionResponse:
    renew_session(get_current_session(), get_current_time())
    return service.build_session_response(get_current_session())


@blueprint.post("/auth/sign-out")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(EmptySchema, 204)
def sign_out() -> None:
    service.sign_out(get_current_session())


@blueprint.get("/me")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.output(MeResponse)
def get_account() -> MeResponse:
    user = get_current_user()
    return MeResponse(user=user, organisation=user.organisation)


@blueprint.put("/me/push-token")
@require_role(Role.COORDINATOR, Role.WORKER)
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
def set_push_token(body: PushTokenRequest) -> None:
    get_current_user().push_token = body.push_token

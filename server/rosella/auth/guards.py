"""Route decorators that declare who may call a route."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request

from rosella.auth.sessions import authenticate_token
from rosella.clock import get_current_time
from rosella.errors import ForbiddenError
from rosella.models.credentials import UserSession
from rosella.models.user import Role, User

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# Declare a route that needs no token with `@blueprint.doc(extensions=PUBLIC_ROUTE)`.
PUBLIC_ROUTE: dict[str, list[str]] = {"security": []}


def require_role(*roles: Role) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def run_guarded_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            token = request.authorization.token if request.authorization else None
            g.session = authenticate_token(token or "", get_current_time())
            if g.session.user.role not in roles:
                raise ForbiddenError(f"role={g.session.user.role} may not call this route")
            return view(*args, **kwargs)

        vars(run_guarded_view)["allowed_roles"] = roles
        return run_guarded_view

    return decorate_view


def get_current_session() -> UserSession:
    return cast(UserSession, g.session)


def get_current_user() -> User:
    return get_current_session().user

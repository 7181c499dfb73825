import re

from rosella.models.user import Role

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/health/background"),
    ("POST", "/auth/request-code"),
    ("POST", "/auth/verify"),
    ("POST", "/organisations"),
}
WORKER_ROUTES = {
    ("GET", "/alerts"),
    ("POST", "/alerts/read"),
    ("POST", "/auth/refresh"),
    ("POST", "/auth/sign-out"),
    ("GET", "/case-notes"),
    ("POST", "/case-notes"),
    ("GET", "/case-notes/recent"),
    ("DELETE", "/case-notes/x"),
    ("GET", "/case-notes/x"),
    ("PATCH", "/case-notes/x"),
    ("POST", "/clock-events"),
    ("GET", "/incidents"),
    ("POST", "/incidents"),
    ("GET", "/incidents/x"),
    ("POST", "/incidents/x/photos"),
    ("GET", "/incidents/x/photos/x"),
    ("POST", "/incidents/x/updates"),
    ("GET", "/me"),
    ("PUT", "/me/push-token"),
    ("GET", "/offers"),
    ("POST", "/offers/x/accept"),
    ("POST", "/offers/x/decline"),
    ("GET", "/participants"),
    ("GET", "/participants/x"),
    ("GET", "/shifts"),
    ("GET", "/shifts/x"),
    ("GET", "/shifts/x/history"),
    ("POST", "/shifts/x/unavailable"),
    ("GET", "/time-off"),
    ("POST", "/time-off"),
    ("GET", "/time-off/preview"),
    ("DELETE", "/time-off/x"),
    ("GET", "/timesheets"),
    ("GET", "/timesheets/cancellations"),
    ("POST", "/timesheets/x/correction-requests"),
    ("GET", "/timesheets/x/entries"),
    ("PUT", "/timesheets/x/kilometres"),
}


def list_routes(app):
    """Return (method, example path, declared roles) for every route."""
    return [
        (
            method,
            re.sub(r"<[^>]+>", "x", rule.rule),
            getattr(app.view_functions[rule.endpoint], "allowed_roles", ()),
        )
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def test_every_route_needs_a_token_and_declares_roles_unless_listed_as_public(app, anonymous_client):
    unguarded_routes = {
        (method, path)
        for method, path, roles in list_routes(app)
        if not roles or anonymous_client.open(path, method=method).status_code != 401
    }

    assert unguarded_routes == PUBLIC_ROUTES


def test_every_route_refuses_an_undeclared_role(app, coordinator_client, worker_client):
    client_by_role = {Role.COORDINATOR: coordinator_client, Role.WORKER: worker_client}

    statuses = {
        client.open(path, method=method).status_code
        for method, path, roles in list_routes(app)
        for role, client in client_by_role.items()
        if roles and role not in roles
    }

    assert statuses == {403}


def test_a_worker_may_call_only_the_listed_routes(app):
    assert {
        (method, path) for method, path, roles in list_routes(app) if Role.WORKER in roles
    } == WORKER_ROUTES

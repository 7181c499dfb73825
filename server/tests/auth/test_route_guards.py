import re

from rosella.models.user import Role

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/health/background"),
    ("POST", "/auth/request-code"),
    ("POST", "/auth/verify"),
    ("POST", "/organisations"),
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

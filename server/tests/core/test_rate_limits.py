from rosella.settings import get_settings


def test_clients_behind_the_proxy_have_separate_limits(app, anonymous_client, monkeypatch):
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)
    get_settings().sign_in_rate_limit = "1 per hour"

    statuses = [
        anonymous_client.post(
            "/auth/request-code", json={"email": "mia@example.org"}, headers={"X-Forwarded-For": address}
        ).status_code
        for address in ("127.0.1.1", "127.0.1.2", "127.0.1.1")
    ]

    assert statuses == [204, 204, 429]

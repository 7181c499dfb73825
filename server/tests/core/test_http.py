import pytest

from tests.helpers import get_error


@pytest.mark.parametrize(
    "body", [b'{"email":', b"\xff\xfe", b"[]", b"[" * 100_000, b'{"email": "\\ud800"}'], ids=range(5)
)
def test_malformed_body_is_invalid_input(anonymous_client, body):
    assert get_error(anonymous_client.post("/auth/request-code", data=body)) == (422, "invalid_input")


def test_json_body_over_1_mb_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/request-code", json={"email": "x" * 1024 * 1024})

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/dev/emails")) == (404, "not_found")


def test_responses_are_not_cacheable(worker_client):
    assert worker_client.get("/me").headers["Cache-Control"] == "no-store"

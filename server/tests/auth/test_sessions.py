import jwt
import pytest

from rosella.auth.sessions import create_session, encode_token
from rosella.clock import get_current_time
from tests.helpers import create_client, set_time


@pytest.fixture
def session(worker):
    return create_session(worker, get_current_time())


@pytest.fixture
def headers(session):
    return {"Authorization": f"Bearer {encode_token(session)}"}


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("2027-06-05 08:00", 200), ("2027-06-07 08:00", 401)]
)
def test_token_lasts_90_days(anonymous_client, headers, local_time, expected_status):
    set_time(local_time)

    assert anonymous_client.get("/me", headers=headers).status_code == expected_status


def test_refresh_extends_the_session(anonymous_client, headers):
    set_time("2027-06-01 08:00")
    anonymous_client.post("/auth/refresh", headers=headers)
    set_time("2027-08-01 08:00")

    assert anonymous_client.get("/me", headers=headers).status_code == 200


def test_token_signed_with_another_key_is_refused(anonymous_client, session):
    token = jwt.encode({"sid": session.id}, jwt.Key.load("another-secret-key-0123456789-0123456789", "HS256"))

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_sign_out_ends_only_its_own_session(worker, worker_client):
    other_phone_client = create_client(worker)

    worker_client.post("/auth/sign-out")

    assert (worker_client.get("/me").status_code, other_phone_client.get("/me").status_code) == (401, 200)


def test_push_token_is_stored(worker, worker_client):
    worker_client.put("/me/push-token", json={"pushToken": "installation-1"})

    assert worker.push_token == "installation-1"


@pytest.mark.parametrize(("session_count", "expected_token"), [(1, None), (2, "installation-1")])
def test_only_the_last_sign_out_clears_the_push_token(worker, session_count, expected_token):
    worker.push_token = "installation-1"
    clients = [create_client(worker) for _ in range(session_count)]

    clients[0].post("/auth/sign-out")

    assert worker.push_token == expected_token

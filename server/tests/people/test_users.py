import pytest

from rosella.models.shift import ShiftStatus
from rosella.models.user import Role
from rosella.settings import get_settings
from tests.cover.factories import create_offer
from tests.factories import create_other_coordinator, create_shift, create_user
from tests.helpers import get_error

INVITE = {"name": "Noah Patel", "email": "noah@example.org", "role": "worker"}


def test_invited_user_is_pending(coordinator_client):
    assert coordinator_client.post("/users", json=INVITE).json["status"] == "pending"


def test_invite_can_activate_at_once(coordinator_client):
    assert coordinator_client.post("/users", json={**INVITE, "active": True}).json["status"] == "active"


def test_invite_email_names_the_organisation(coordinator_client, sent_emails):
    coordinator_client.post("/users", json=INVITE)

    assert sent_emails[0].recipients == ["noah@example.org"]
    assert "Hannah Bell has invited you to join Inner West Support" in sent_emails[0].body


def test_email_in_another_letter_case_is_taken(coordinator_client, worker):
    response = coordinator_client.post("/users", json={**INVITE, "email": worker.email.upper()})

    assert get_error(response) == (409, "email_taken")


def test_member_of_another_organisation_can_be_invited(coordinator_client):
    response = coordinator_client.post("/users", json={**INVITE, "email": create_other_coordinator().email})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"), [("name", "  "), ("email", "a@b.org\nBcc: c@d.org"), ("phone", "call me")]
)
def test_invalid_field_is_named(coordinator_client, field, value):
    response = coordinator_client.post("/users", json={**INVITE, field: value})

    assert list(response.json["details"]["fields"]) == [field]


def test_sixth_invite_to_one_user_in_a_day_is_refused(coordinator_client, worker):
    statuses = [coordinator_client.post(f"/users/{worker.id}/invite").status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_organisation_has_a_daily_invite_limit(coordinator_client, worker):
    get_settings().max_daily_invite_count = 1

    response = coordinator_client.post("/users/invitations", json={"userIds": [worker.id, create_user().id]})

    assert get_error(response) == (429, "rate_limited")


def test_bulk_invite_activates_the_users(coordinator_client):
    users = [create_user(name, active=False) for name in ("Noah Patel", "Jack Lee")]

    coordinator_client.post(
        "/users/invitations", json={"userIds": [user.id for user in users], "activate": True}
    )

    assert [user.active for user in users] == [True, True]


def test_detail_counts_the_shifts_that_deactivation_affects(coordinator_client, worker):
    create_shift(worker, "2027-03-01 09:00", "2027-03-01 13:00", status=ShiftStatus.COMPLETED)
    create_shift(worker)

    assert coordinator_client.get(f"/users/{worker.id}").json["futureShiftCount"] == 1


def test_deactivation_unfills_only_future_shifts(coordinator_client, worker):
    past_shift = create_shift(worker, "2027-03-01 09:00", "2027-03-01 13:00", status=ShiftStatus.COMPLETED)
    future_shift = create_shift(worker)

    coordinator_client.post(f"/users/{worker.id}/deactivate")

    assert (past_shift.status, past_shift.worker_id) == ("completed", worker.id)
    assert (future_shift.status, future_shift.worker_id) == ("unfilled", None)


def test_deactivation_expires_offers(coordinator_client, worker):
    offer = create_offer(create_shift(), worker)

    coordinator_client.post(f"/users/{worker.id}/deactivate")

    assert offer.status == "expired"


@pytest.mark.parametrize(("active", "expected_status"), [(True, "active"), (False, "deactivated")])
def test_update_can_change_active(coordinator_client, active, expected_status):
    user = create_user(active=not active)

    response = coordinator_client.patch(f"/users/{user.id}", json={"active": active})

    assert response.json["status"] == expected_status


def test_session_stays_ended_after_reactivation(coordinator_client, worker, worker_client):
    coordinator_client.post(f"/users/{worker.id}/deactivate")
    coordinator_client.post(f"/users/{worker.id}/activate")

    assert worker_client.get("/me").status_code == 401


def test_new_email_ends_the_sessions_of_the_previous_one(coordinator_client, worker, worker_client):
    coordinator_client.patch(f"/users/{worker.id}", json={"email": "other@example.org"})

    assert worker_client.get("/me").status_code == 401


def test_promotion_unfills_the_shifts_that_a_coordinator_cannot_clock(coordinator_client, worker):
    shift = create_shift(worker)

    coordinator_client.patch(f"/users/{worker.id}", json={"role": "coordinator"})

    assert shift.status == "unfilled"


def test_last_coordinator_cannot_be_deactivated(coordinator_client, coordinator):
    assert get_error(coordinator_client.post(f"/users/{coordinator.id}/deactivate")) == (
        409,
        "last_coordinator",
    )


def test_last_active_coordinator_cannot_be_demoted(coordinator_client, coordinator):
    create_user(role=Role.COORDINATOR, active=False)

    response = coordinator_client.patch(f"/users/{coordinator.id}", json={"role": "worker"})

    assert get_error(response) == (409, "last_coordinator")


def test_one_of_two_coordinators_can_be_deactivated(coordinator_client):
    other_coordinator = create_user(role=Role.COORDINATOR)

    assert (
        coordinator_client.post(f"/users/{other_coordinator.id}/deactivate").json["status"] == "deactivated"
    )

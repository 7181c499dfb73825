from rosella.clock import get_current_time
from rosella.health.service import record_periodic_run
from tests.factories import build_shift_body
from tests.helpers import run_periodic_task_at, set_time, stop_broker


def test_api_is_reachable_even_when_the_periodic_task_has_never_run(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_background_check_passes_after_a_periodic_run(anonymous_client):
    run_periodic_task_at("2027-03-08 08:00")

    assert anonymous_client.get("/health/background").status_code == 200


def test_background_check_reports_a_stopped_periodic_task(anonymous_client):
    run_periodic_task_at("2027-03-08 08:00")
    set_time("2027-03-08 08:04")

    response = anonymous_client.get("/health/background")

    assert (response.status_code, response.json["details"]["problems"]) == (503, ["periodic_task_stopped"])


def test_background_check_reports_stuck_outboxes(coordinator_client, worker):
    with stop_broker():
        coordinator_client.post("/shifts", json=build_shift_body(worker))
    set_time("2027-03-08 08:04")
    record_periodic_run(get_current_time())

    response = coordinator_client.get("/health/background")

    assert response.json["details"]["problems"] == ["alert_outbox_stuck", "email_outbox_stuck"]

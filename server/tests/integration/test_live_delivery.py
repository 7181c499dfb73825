import json

import requests

from dev.production.processes import wait_until
from tests.integration.clients import create_shift, create_worker, open_socket


def list_shift_emails(stack, account):
    return [
        email for email in stack.smtp_sink.list_emails(account.email) if email.subject == "Rosella: New shift"
    ]


def test_event_reaches_only_its_recipient(coordinator, worker):
    colleague = create_worker(coordinator)
    with open_socket(worker) as socket, open_socket(colleague) as colleague_socket:
        shift = create_shift(coordinator, worker)
        (alert,) = worker.list_items("/alerts")
        socket.wait_for_change(alert["id"])
        # Events arrive in order, so the colleague's own event proves that nothing earlier is in flight.
        colleague_socket.wait_for_change(create_shift(coordinator, colleague)["id"])

    assert {shift["id"], alert["id"]}.isdisjoint(colleague_socket.received_ids)


def test_deactivation_closes_only_that_users_socket(coordinator, worker):
    with open_socket(worker) as socket, open_socket(coordinator) as coordinator_socket:
        coordinator.post_json(f"/users/{worker.id}/deactivate")

        wait_until(lambda: not socket.connected, "the socket to close")
        assert coordinator_socket.connected


def test_sign_out_closes_the_socket(worker):
    with open_socket(worker) as socket:
        worker.send_request("POST", "/auth/sign-out")

        assert wait_until(lambda: not socket.connected, "the socket to close")


def test_alert_written_while_smtp_is_stopped_is_emailed_once_it_returns(stack, coordinator, worker):
    stack.smtp_sink.stop_server()
    try:
        create_shift(coordinator, worker)
        assert [alert["kind"] for alert in worker.list_items("/alerts")] == ["shift_assigned"]
        wait_until(
            lambda: "ConnectionRefusedError" in stack.processes["worker"].log_path.read_text(),
            "a failed attempt",
        )
    finally:
        stack.smtp_sink.start_server()

    assert len(wait_until(lambda: list_shift_emails(stack, worker), "the alert email")) == 1


def test_alert_written_while_redis_is_stopped_is_delivered_once_it_returns(stack, coordinator, worker):
    with open_socket(worker) as socket:
        stack.processes["redis"].kill_process()
        try:
            create_shift(coordinator, worker)
            (alert,) = worker.list_items("/alerts")
        finally:
            stack.processes["redis"].start_process()

        socket.wait_for_change(alert["id"])
    assert len(wait_until(lambda: list_shift_emails(stack, worker), "the alert email")) == 1


def test_beat_keeps_the_background_health_check_passing(stack):
    assert wait_until(lambda: requests.get(f"{stack.get_url()}/health/background").ok, "a periodic run")


def test_request_log_is_json_without_the_query_string(stack, coordinator):
    request_id = coordinator.send_request("GET", "/participants?search=Oliver").headers["X-Request-Id"]

    log_text = stack.processes["web"].log_path.read_text()

    (entry,) = [json.loads(line) for line in log_text.splitlines() if request_id in line]
    assert (entry["route"], entry["status"]) == ("/participants", 200)
    assert "Oliver" not in log_text

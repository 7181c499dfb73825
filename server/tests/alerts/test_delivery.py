from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from rosella.emails.smtp import VerifiedConnection
from rosella.models.outbound_email import OutboundEmail
from tests.factories import build_shift_body, create_shift, create_user
from tests.helpers import create_token, list_alerts, list_records, run_periodic_task_at, stop_broker


def connect_socket(app, token):
    with app.app_context():
        return app.extensions["socketio"].test_client(app, auth={"token": token})


def list_changes(socket):
    return [event["args"][0] for event in socket.get_received()]


def test_recipient_gets_only_the_type_and_id(app, coordinator_client, worker):
    socket = connect_socket(app, create_token(worker))

    shift_id = coordinator_client.post("/shifts", json=build_shift_body(worker)).json["id"]

    assert list_changes(socket) == [
        {"type": "alert", "id": list_alerts(worker)[0].id},
        {"type": "shift", "id": shift_id},
    ]
    socket.disconnect()


def test_colleague_gets_no_event(app, coordinator_client, worker):
    socket = connect_socket(app, create_token(create_user()))

    coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert list_changes(socket) == []
    socket.disconnect()


@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_socket_needs_a_valid_token(app, token):
    assert not connect_socket(app, token).is_connected()


def test_refused_change_writes_no_alert(coordinator_client, worker):
    create_shift(worker)

    coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert list_alerts(worker) == []


def test_broker_outage_fails_no_roster_change(coordinator_client, worker):
    with stop_broker():
        response = coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert response.status_code == 201


def test_periodic_task_delivers_what_the_broker_lost(coordinator_client, worker, sent_emails):
    with stop_broker():
        coordinator_client.post("/shifts", json=build_shift_body(worker))

    run_periodic_task_at("2027-03-08 08:01")
    run_periodic_task_at("2027-03-08 08:05")

    assert list_alerts(worker)[0].delivered_at is not None
    assert len(sent_emails) == 1


def test_periodic_task_sends_a_sign_in_code_that_the_broker_lost(anonymous_client, sent_emails):
    with stop_broker():
        anonymous_client.post("/auth/request-code", json={"email": "mia@example.org"})

    run_periodic_task_at("2027-03-08 08:01")
    run_periodic_task_at("2027-03-08 08:02")

    assert [email.recipients for email in sent_emails] == [["mia@example.org"]]


@pytest.mark.parametrize(("smtp_code", "expected_row_count"), [(450, 1), (550, 0)])
def test_only_a_temporary_refusal_is_retried(coordinator_client, worker, smtp_code, expected_row_count):
    refusal = SMTPRecipientsRefused({worker.email: (smtp_code, b"refused")})

    with patch.object(VerifiedConnection, "send", side_effect=refusal):
        coordinator_client.post("/shifts", json=build_shift_body(worker))

    assert len(list_records(OutboundEmail)) == expected_row_count

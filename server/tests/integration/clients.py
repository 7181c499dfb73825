"""Users of a running production stack. Everything goes through HTTP and the emailed codes."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import requests
import socketio

from dev.production.processes import WAIT_TIMEOUT_SECONDS, wait_until
from dev.production.stack import ProductionStack


@dataclass
class Account:
    stack: ProductionStack
    id: str
    email: str
    token: str

    def send_request(self, method, path, body=None, *, process_name="web", **options):
        url = self.stack.get_url(process_name) + path
        headers = {"Authorization": f"Bearer {self.token}"}
        return requests.request(
            method, url, json=body, headers=headers, timeout=WAIT_TIMEOUT_SECONDS, **options
        )

    def post_json(self, path, body=None):
        response = self.send_request("POST", path, body)
        assert response.ok, response.text
        return response.json()

    def list_items(self, path):
        return self.send_request("GET", path).json()["items"]


def sign_in(stack, email, path="/auth/verify", **fields):
    requests.post(f"{stack.get_url()}/auth/request-code", json={"email": email}).raise_for_status()
    code_emails = wait_until(
        lambda: [item for item in stack.smtp_sink.list_emails(email) if "code" in item.subject],
        "the sign-in email",
    )
    body = {"email": email, "code": code_emails[0].subject[:6], **fields}
    session = requests.post(stack.get_url() + path, json=body).json()
    return Account(stack, session["user"]["id"], email, session["token"])


def create_coordinator(stack):
    fields = {"name": "Harbour Care", "timeZone": "Australia/Sydney", "coordinatorName": "Hannah Bell"}
    return sign_in(stack, f"{uuid4()}@example.org", "/organisations", **fields)


def create_worker(coordinator):
    email = f"{uuid4()}@example.org"
    coordinator.post_json("/users", {"name": "Mia Rossi", "email": email, "role": "worker", "active": True})
    return sign_in(coordinator.stack, email)


def build_shift_body(coordinator, worker=None, *, starts_in=timedelta(hours=30)):
    participant = coordinator.post_json("/participants", {"name": "Oliver Tran", "address": "14 Banksia St"})
    start = datetime.now(UTC) + starts_in
    return {
        "participantId": participant["id"],
        "workerId": worker and worker.id,
        "start": start.isoformat(),
        "end": (start + timedelta(hours=4)).isoformat(),
        "address": participant["address"],
    }


def create_shift(coordinator, worker=None, **options):
    return coordinator.post_json("/shifts", build_shift_body(coordinator, worker, **options))


class RecordingSocket(socketio.Client):
    def __init__(self, **options):
        super().__init__(
            reconnection=False, handle_sigint=False, request_timeout=WAIT_TIMEOUT_SECONDS, **options
        )
        self.received_ids = []
        self.on("change", lambda change: self.received_ids.append(change["id"]))

    def wait_for_change(self, record_id):
        wait_until(lambda: record_id in self.received_ids, f"a change event with id={record_id}")


@contextmanager
def open_socket(account, url=None, **options):
    socket = RecordingSocket(**options)
    socket.connect(
        url or account.stack.get_url("sockets"),
        auth={"token": account.token},
        transports=["websocket"],
        wait_timeout=WAIT_TIMEOUT_SECONDS,
    )
    try:
        yield socket
    finally:
        socket.disconnect()

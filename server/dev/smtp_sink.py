"""A loopback SMTP server that keeps what it receives."""

import socket
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass(frozen=True)
class ReceivedEmail:
    to: str
    subject: str
    text: str


class SmtpSink:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.emails: list[ReceivedEmail] = []

    def start_server(self) -> None:
        self.controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", ready_timeout=30
        )
        self.controller.start()

    def stop_server(self) -> None:
        self.controller.stop()

    def list_emails(self, recipient: str | None) -> list[ReceivedEmail]:
        """Return the emails to `recipient`, or to anyone, newest first."""
        return [
            email for email in reversed(self.emails) if not recipient or email.to == recipient.strip().lower()
        ]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.emails.append(ReceivedEmail(recipient, str(message["subject"]), message.get_content()))
            print(f"Email to {recipient}: {message['subject']}", flush=True)
        return "250 OK"

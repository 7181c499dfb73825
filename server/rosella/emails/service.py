"""Writes the email outbox."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import exists, select

from rosella.database import db, insert_rows
from rosella.emails.tasks import send_due_emails
from rosella.models.outbound_email import OutboundEmail
from rosella.task_queue import enqueue_after_commit


@dataclass(frozen=True)
class NewEmail:
    recipient: str
    subject: str
    text: str


def queue_emails(emails: list[NewEmail], *, now: datetime) -> None:
    if emails:
        rows = [{**vars(email), "created_at": now, "next_attempt_at": now} for email in emails]
        insert_rows(OutboundEmail, rows)
        enqueue_after_commit(send_due_emails)


def replay_unsent_emails(now: datetime) -> None:
    if db.session.scalar(select(exists().where(OutboundEmail.next_attempt_at <= now))):
        enqueue_after_commit(send_due_emails)

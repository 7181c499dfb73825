"""Writes the email outbox."""

from datetime import datetime

from sqlalchemy import exists, select

from rosella.database import db
from rosella.emails.tasks import send_due_emails
from rosella.models.outbound_email import OutboundEmail
from rosella.task_queue import enqueue_after_commit


def queue_emails(recipients: list[str], subject: str, text: str, *, now: datetime) -> None:
    db.session.add_all(
        OutboundEmail(recipient=recipient, subject=subject, text=text, created_at=now, next_attempt_at=now)
        for recipient in recipients
    )
    enqueue_after_commit(send_due_emails)


def replay_unsent_emails(now: datetime) -> None:
    if db.session.scalar(select(exists().where(OutboundEmail.next_attempt_at <= now))):
        enqueue_after_commit(send_due_emails)

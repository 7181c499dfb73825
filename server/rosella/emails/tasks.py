"""Sends the email outbox. Delivery is at least once."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from flask_mail import Connection, Message
from sqlalchemy import delete, select

from rosella.clock import get_current_time
from rosella.database import db, open_transaction
from rosella.emails.smtp import open_smtp_connection
from rosella.models.outbound_email import OutboundEmail

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 60
MIN_PERMANENT_SMTP_CODE = 500


def claim_next_email() -> OutboundEmail | None:
    """Postpone the oldest due email and return it, so that no other worker sends it meanwhile."""
    now = get_current_time()
    with open_transaction(is_write=True):
        due_emails = select(OutboundEmail).where(OutboundEmail.next_attempt_at <= now)
        email = db.session.scalar(due_emails.order_by(OutboundEmail.next_attempt_at).limit(1))
        if email:
            email.next_attempt_at = now + timedelta(seconds=RETRY_DELAY_SECONDS)
            db.session.flush()
            db.session.expunge(email)
        return email


def send_email(connection: Connection, email: OutboundEmail) -> None:
    """Delete the row once it is accepted or permanently refused. Otherwise leave it for a retry."""
    refusal_code = None
    try:
        connection.send(Message(email.subject, [email.recipient], email.text))
    except SMTPRecipientsRefused as error:
        refusal_code, _ = error.recipients[email.recipient]
    except SMTPDataError as error:
        refusal_code = error.smtp_code
    if refusal_code:
        logger.warning("email id=%s was refused with smtp_code=%s", email.id, refusal_code)
    if refusal_code is None or refusal_code >= MIN_PERMANENT_SMTP_CODE:
        with open_transaction(is_write=True):
            db.session.execute(delete(OutboundEmail).where(OutboundEmail.id == email.id))


@shared_task
def send_due_emails() -> None:
    with open_smtp_connection() as connection:
        while email := claim_next_email():
            send_email(connection, email)

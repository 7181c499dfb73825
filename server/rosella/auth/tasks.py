"""Generates and emails a requested sign-in code."""

from datetime import datetime, timedelta

from celery import shared_task
from flask_mail import Message
from sqlalchemy import select

from rosella.auth import codes
from rosella.database import db, open_transaction
from rosella.emails.smtp import open_smtp_connection
from rosella.models.credentials import SignInCode
from rosella.task_queue import enqueue_after_commit, get_replay_cutoff


def build_code_message(email: str, code: str) -> Message:
    text = (
        f"Your Rosella sign-in code is {code}.\n\n"
        f"It works for {codes.CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return Message(f"{code} is your Rosella sign-in code", [email], text)


@shared_task
def send_sign_in_code(code_id: str) -> None:
    code = codes.generate_code()
    with open_transaction(is_write=True):
        sign_in_code = db.session.get(SignInCode, code_id)
        if sign_in_code is None or sign_in_code.code_hash:
            return
        email = sign_in_code.email
        sign_in_code.code_hash = codes.hash_code(email, code)
    try:
        with open_smtp_connection() as connection:
            connection.send(build_code_message(email, code))
    except OSError:
        # A row without a hash is replayed.
        with open_transaction(is_write=True):
            db.session.get_one(SignInCode, code_id).code_hash = None
        raise


def replay_unsent_codes(now: datetime) -> None:
    statement = select(SignInCode.id).where(
        SignInCode.code_hash.is_(None),
        SignInCode.consumed_at.is_(None),
        SignInCode.created_at.between(
            now - timedelta(minutes=codes.CODE_LIFETIME_MINUTES), get_replay_cutoff(now)
        ),
    )
    for code_id in db.session.scalars(statement):
        enqueue_after_commit(send_sign_in_code, code_id)

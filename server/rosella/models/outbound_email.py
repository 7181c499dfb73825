from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rosella.models.base import Record


class OutboundEmail(Record):
    """An outbox row, deleted once the SMTP server has accepted it."""

    __tablename__ = "outbound_emails"

    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)

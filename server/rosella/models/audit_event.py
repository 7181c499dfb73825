from datetime import datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosella.models.base import OrganisationRecord
from rosella.models.user import User


class AuditEvent(OrganisationRecord):
    """Append-only: database triggers refuse updates and deletes."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "org_id", "action", "created_at"),)

    actor_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    # The table name of the record.
    record_type: Mapped[str]
    record_id: Mapped[str] = mapped_column(index=True)
    action: Mapped[str]
    changes: Mapped[dict[str, Any]] = mapped_column(JSON)

    actor: Mapped[User | None] = relationship()

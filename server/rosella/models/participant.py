from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from rosella.models.base import OrganisationRecord


class Participant(OrganisationRecord):
    __tablename__ = "participants"
    __table_args__ = (Index(None, "org_id", "name"),)

    name: Mapped[str]
    support_summary: Mapped[str] = mapped_column(default="")
    safety_alerts: Mapped[str] = mapped_column(default="")
    address: Mapped[str]
    suburb: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]
    ndis_number: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)

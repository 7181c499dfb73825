from datetime import date

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from rosella.models.base import OrganisationRecord


class PublicHolidayOverride(OrganisationRecord):
    """A day that an organisation added to, or removed from, its state's public holidays."""

    __tablename__ = "public_holiday_overrides"
    __table_args__ = (UniqueConstraint("org_id", "local_date"),)

    local_date: Mapped[date]
    # None removes the state's holiday on this date.
    added_name: Mapped[str | None]

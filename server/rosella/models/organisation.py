from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped

from rosella.models.base import Record


class AustralianState(StrEnum):
    ACT = "ACT"
    NSW = "NSW"
    NT = "NT"
    QLD = "QLD"
    SA = "SA"
    TAS = "TAS"
    VIC = "VIC"
    WA = "WA"


class Organisation(Record):
    __tablename__ = "organisations"

    name: Mapped[str]
    time_zone: Mapped[str]
    # None until a coordinator chooses one, if the time zone is not Australian.
    state: Mapped[AustralianState | None]
    created_at: Mapped[datetime]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

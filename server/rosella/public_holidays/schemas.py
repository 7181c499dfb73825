from datetime import date

from pydantic import Field

from rosella.fields import MAX_YEAR, MIN_YEAR, LocalDate, Name
from rosella.schemas import ListResponse, Schema


class PublicHolidayListQuery(Schema):
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)


class PublicHolidayDateRequest(Schema):
    date: LocalDate


class AddPublicHolidayRequest(PublicHolidayDateRequest):
    name: Name


class PublicHolidayResponse(Schema):
    date: date
    name: str
    is_added: bool
    is_removed: bool


class PublicHolidayListResponse(ListResponse):
    items: list[PublicHolidayResponse]

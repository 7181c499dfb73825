"""Base classes of the request and response schemas."""

from typing import Any, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from rosella.errors import InvalidInputError
from rosella.fields import Latitude, LocalDate, Longitude

MAX_RANGE_DAYS = 366


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ListResponse(Schema):
    """A subclass adds `items`."""

    next_cursor: str | None = None


class ErrorResponse(Schema):
    code: str
    message: str
    details: dict[str, Any]


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)


class DateRangeQuery(Schema):
    """Inclusive dates in the organisation's time zone."""

    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days <= MAX_RANGE_DAYS:
            raise InvalidInputError(
                {"to": f"to={self.to_date} is not 0 to {MAX_RANGE_DAYS} days after from={self.from_date}"}
            )
        return self


class CoordinatesRequest(Schema):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinate_pair(self) -> Self:
        is_half_sent = len({"lat", "lng"} & self.model_fields_set) == 1
        if is_half_sent or (self.lat is None) != (self.lng is None):
            raise InvalidInputError(
                dict.fromkeys(("lat", "lng"), "lat and lng must be set or cleared together")
            )
        return self

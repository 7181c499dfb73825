from datetime import datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from rosella.fields import OMITTED, Name, limit_text
from rosella.models.organisation import AustralianState
from rosella.schemas import Schema


@cache
def list_time_zones() -> set[str]:
    # These two are files in the zone database that no phone recognises as a zone.
    return available_timezones() - {"Factory", "localtime"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError(f"timeZone={time_zone} is not an IANA time zone")
    return time_zone


TimeZoneName = Annotated[str, limit_text(64, min_length=1), AfterValidator(validate_time_zone)]


class UpdateOrganisationRequest(Schema):
    name: Name = OMITTED
    time_zone: TimeZoneName = OMITTED
    state: AustralianState = OMITTED


class OrganisationResponse(Schema):
    id: str
    name: str
    time_zone: str
    state: AustralianState | None
    created_at: datetime

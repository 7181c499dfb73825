"""Input types with their limits. The app's form schemas are generated from them."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

MIN_YEAR = 2000
MAX_YEAR = 2100

DateT = TypeVar("DateT", bound=date)


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is not between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Trim the text, then limit its length in Unicode code points."""
    return StringConstraints(strip_whitespace=True, min_length=min_length or None, max_length=max_length)


# The default of a PATCH field that may be left out but may not be null. Read such a model with
# `model_dump(exclude_unset=True)`. A factory keeps `default: null` out of the OpenAPI file.
OMITTED: Any = Field(default_factory=lambda: None)

Id = Annotated[str, StringConstraints(min_length=1, max_length=64, pattern=r"^[A-Za-z0-9_-]+$")]
Version = Annotated[int, Field(ge=0, le=1_000_000_000)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(validate_year)]

Name = Annotated[str, limit_text(100, min_length=1), AfterValidator(collapse_whitespace)]
Address = Annotated[str, limit_text(300, min_length=1), AfterValidator(collapse_whitespace)]
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[A-Za-z0-9._%+&'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$",
    ),
]
Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^\(?\+?([ ().-]*[0-9]){6,15}$")
]
PayrollId = Annotated[str, limit_text(50, min_length=1)]
NdisNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^(\s*[0-9]){9}$"),
    AfterValidator(remove_whitespace),
]
SupportSummary = Annotated[str, limit_text(5000)]
SafetyAlerts = Annotated[str, limit_text(1000)]
ShiftNotes = Annotated[str, limit_text(2000)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

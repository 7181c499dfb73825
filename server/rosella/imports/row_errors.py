"""Reasons to refuse one row of a file."""

from dataclasses import dataclass
from enum import StrEnum, auto

from pydantic_core import ErrorDetails


class RowErrorCode(StrEnum):
    MISSING = auto()
    INVALID = auto()
    TOO_LONG = auto()
    SPREADSHEET_ERROR = auto()
    EXTRA_CELLS = auto()
    DUPLICATE = auto()
    AMBIGUOUS_MATCH = auto()


@dataclass(frozen=True)
class RowError:
    code: RowErrorCode
    field: str | None = None
    value: str | None = None
    max_length: int | None = None
    other_row_number: int | None = None


def convert_validation_error(error: ErrorDetails) -> RowError:
    field = str(error["loc"][0])
    if error["type"] == "missing":
        return RowError(RowErrorCode.MISSING, field)
    if error["type"] == "string_too_long":
        return RowError(RowErrorCode.TOO_LONG, field, max_length=error["ctx"]["max_length"])
    return RowError(RowErrorCode.INVALID, field, str(error["input"]))

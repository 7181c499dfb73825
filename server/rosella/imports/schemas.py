from enum import StrEnum, auto

from apiflask.fields import UploadFile

from rosella.imports.dates import DateOrder
from rosella.imports.row_errors import RowErrorCode
from rosella.schemas import Schema


class ImportRowStatus(StrEnum):
    NEW = auto()
    UPDATED = auto()
    UNCHANGED = auto()
    INVALID = auto()


class ImportQuery(Schema):
    dry_run: bool = False


class ImportRequest(Schema):
    file: UploadFile


class ImportRowErrorResponse(Schema):
    code: RowErrorCode
    field: str | None
    value: str | None
    max_length: int | None
    other_row_number: int | None


class ImportRowResponse(Schema):
    row_number: int
    name: str
    status: ImportRowStatus
    # The values that the row sets, as they were read, by field name.
    changes: dict[str, str]
    errors: list[ImportRowErrorResponse]


class ImportResponse(Schema):
    new_count: int
    updated_count: int
    unchanged_count: int
    invalid_count: int
    ignored_columns: list[str]
    # How dates such as 03/04/2028 were read. None when the file has no such date.
    date_order: DateOrder | None
    rows: list[ImportRowResponse]

"""Describes what importing a file changes."""

from collections import Counter

from pydantic.alias_generators import to_camel

from rosella.imports.matching import PersonT, RowMatch
from rosella.imports.row_errors import RowError
from rosella.imports.rows import ParsedFile, ParticipantValues, WorkerValues
from rosella.imports.schemas import ImportResponse, ImportRowErrorResponse, ImportRowResponse, ImportRowStatus

MAX_QUOTED_LENGTH = 100
JSON_NAME_BY_FIELD = {
    field: to_camel(field) for field in WorkerValues.model_fields | ParticipantValues.model_fields
}


def get_row_status(match: RowMatch[PersonT]) -> ImportRowStatus:
    if match.errors:
        return ImportRowStatus.INVALID
    if match.record is None:
        return ImportRowStatus.NEW
    return ImportRowStatus.UPDATED if match.changed_values else ImportRowStatus.UNCHANGED


def build_error_response(error: RowError) -> ImportRowErrorResponse:
    return ImportRowErrorResponse(
        code=error.code,
        field=error.field and JSON_NAME_BY_FIELD[error.field],
        value=error.value and error.value[:MAX_QUOTED_LENGTH],
        max_length=error.max_length,
        other_row_number=error.other_row_number,
    )


def build_row_response(match: RowMatch[PersonT]) -> ImportRowResponse:
    return ImportRowResponse(
        row_number=match.row.row_number,
        name=match.row.name[:MAX_QUOTED_LENGTH],
        status=get_row_status(match),
        changes={JSON_NAME_BY_FIELD[field]: str(value) for field, value in match.changed_values.items()},
        errors=[build_error_response(error) for error in match.errors],
    )


def build_preview(parsed_file: ParsedFile, matches: list[RowMatch[PersonT]]) -> ImportResponse:
    rows = [build_row_response(match) for match in matches]
    count_by_status = Counter(row.status for row in rows)
    return ImportResponse(
        new_count=count_by_status[ImportRowStatus.NEW],
        updated_count=count_by_status[ImportRowStatus.UPDATED],
        unchanged_count=count_by_status[ImportRowStatus.UNCHANGED],
        invalid_count=count_by_status[ImportRowStatus.INVALID],
        ignored_columns=parsed_file.ignored_columns,
        date_order=parsed_file.date_order,
        rows=rows,
    )

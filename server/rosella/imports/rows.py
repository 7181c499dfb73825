"""Validates a table's rows with the field types of the people routes."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from pydantic import BaseModel, ValidationError

from rosella.fields import (
    Address,
    Email,
    LocalDate,
    Name,
    NdisNumber,
    PayrollId,
    Phone,
    SafetyAlerts,
    SupportSummary,
)
from rosella.imports.cells import clean_row, is_spreadsheet_error
from rosella.imports.dates import DateOrder, infer_date_order, parse_date
from rosella.imports.row_errors import RowError, RowErrorCode, convert_validation_error
from rosella.imports.table import Table

DATE_FIELD = "screening_expiry_date"


class WorkerValues(BaseModel):
    name: Name
    email: Email
    phone: Phone | None = None
    payroll_id: PayrollId | None = None
    screening_expiry_date: LocalDate | None = None


class ParticipantValues(BaseModel):
    name: Name
    address: Address
    suburb: Name | None = None
    support_summary: SupportSummary = ""
    safety_alerts: SafetyAlerts = ""
    emergency_contact_name: Name | None = None
    emergency_contact_phone: Phone | None = None
    ndis_number: NdisNumber | None = None


@dataclass(frozen=True)
class ParsedRow:
    row_number: int
    name: str
    # Has no key for an empty cell, so that an update never blanks a field. Empty if the row is invalid.
    values: dict[str, Any]
    errors: list[RowError]


@dataclass(frozen=True)
class ParsedFile:
    rows: list[ParsedRow]
    ignored_columns: list[str]
    date_order: DateOrder | None


def validate_texts(
    texts: dict[str, str], model: type[BaseModel], date_by_text: dict[str, date | None]
) -> tuple[dict[str, Any], list[RowError]]:
    errors = [
        RowError(RowErrorCode.SPREADSHEET_ERROR, field, text)
        for field, text in texts.items()
        if is_spreadsheet_error(text)
    ]
    if errors:
        return {}, errors

    inputs: dict[str, str | date] = dict(texts)
    if DATE_FIELD in texts:
        inputs[DATE_FIELD] = date_by_text[texts[DATE_FIELD]] or texts[DATE_FIELD]
    try:
        # Strict mode refuses a date that is still text, instead of reading it as a Unix time.
        return model.model_validate(inputs, strict=True).model_dump(exclude_unset=True), []
    except ValidationError as error:
        return {}, [convert_validation_error(details) for details in error.errors()]


def parse_table(table: Table, model: type[BaseModel]) -> ParsedFile:
    cleaned_rows = [(row, clean_row(row.text_by_field)) for row in table.rows]
    date_texts = {texts[DATE_FIELD] for _, texts in cleaned_rows if DATE_FIELD in texts}
    date_order = infer_date_order(date_texts)
    date_by_text = {text: parse_date(text, date_order) for text in date_texts}

    parsed_rows = []
    for row, texts in cleaned_rows:
        values, errors = validate_texts(texts, model, date_by_text)
        if row.has_extra_cells:
            values, errors = {}, [RowError(RowErrorCode.EXTRA_CELLS)]
        parsed_rows.append(ParsedRow(row.row_number, texts.get("name", ""), values, errors))
    return ParsedFile(parsed_rows, table.ignored_columns, date_order)

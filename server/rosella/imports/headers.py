"""Finds a file's header row and matches its cells to columns."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from rosella.imports.columns import Column
from rosella.imports.errors import DuplicateColumnError, MissingColumnsError
from rosella.imports.limits import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    field_by_index: dict[int, str]


def normalise_header(text: str) -> str:
    """Drop letter case, spaces, punctuation and a hint in parentheses, such as "(optional)"."""
    # "Employee #" is a payroll id, whereas "Employee" is a name.
    text = re.sub(r"#\W{0,3}$", "no", text.casefold())
    return re.sub(r"\([^()]*\)|[\W_]", "", text)


def find_header(rows: Iterable[list[str]], columns: tuple[Column, ...]) -> Header:
    """Return the first of the leading rows that names the most columns."""
    field_by_spelling = {
        normalise_header(spelling): column.field
        for column in columns
        for spelling in (column.header, *column.synonyms)
    }
    header = Header(row_number=0, cells=[], field_by_index={})
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        field_by_index = {
            index: field
            for index, cell in enumerate(cells[:MAX_COLUMN_COUNT])
            if (field := field_by_spelling.get(normalise_header(cell)))
        }
        if len(field_by_index) > len(header.field_by_index):
            header = Header(row_number, cells, field_by_index)
    return header


def list_missing_columns(header: Header, columns: tuple[Column, ...]) -> list[str]:
    fields = set(header.field_by_index.values())
    if {"first_name", "last_name"} <= fields:
        fields.add("name")
    return [column.header for column in columns if column.is_required and column.field not in fields]


def list_ignored_columns(header: Header) -> list[str]:
    return [
        cell.strip()
        for index, cell in enumerate(header.cells[:MAX_COLUMN_COUNT])
        if cell.strip() and index not in header.field_by_index
    ]


def validate_header(header: Header, columns: tuple[Column, ...]) -> None:
    if missing_columns := list_missing_columns(header, columns):
        raise MissingColumnsError(f"the header lacks columns={missing_columns}", columns=missing_columns)

    cell_by_field: dict[str, str] = {}
    for index, field in header.field_by_index.items():
        cell = header.cells[index].strip()
        if field in cell_by_field:
            cells = [cell_by_field[field], cell]
            raise DuplicateColumnError(f"columns={cells} both hold field={field}", columns=cells)
        cell_by_field[field] = cell

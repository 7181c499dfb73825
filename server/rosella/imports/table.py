"""Turns an uploaded file into rows of text keyed by field."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from rosella.imports.columns import Column
from rosella.imports.csv_reader import read_csv_rows
from rosella.imports.errors import FileTooLargeError, NoRowsError, TooManyRowsError
from rosella.imports.headers import Header, find_header, list_ignored_columns, validate_header
from rosella.imports.limits import (
    BYTES_PER_MEGABYTE,
    MAX_FILE_MEGABYTES,
    MAX_HEADER_ROW_NUMBER,
    MAX_ROW_COUNT,
    MAX_ROW_NUMBER,
)
from rosella.imports.xlsx_reader import is_workbook, read_xlsx_rows

TOTAL_ROW_PATTERN = re.compile(r"(grand )?totals?[\d\s:.,]*", re.IGNORECASE)


@dataclass(frozen=True)
class TableRow:
    # The number that a spreadsheet shows beside the row.
    row_number: int
    text_by_field: dict[str, str]
    # True when an unquoted delimiter has probably moved the row's cells to the right.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_columns: list[str]


def is_data_row(cells: list[str], header: Header) -> bool:
    text = "".join(cells).strip()
    return bool(text) and cells != header.cells and not TOTAL_ROW_PATTERN.fullmatch(text)


def collect_data_rows(rows: Iterator[list[str]], header: Header) -> dict[int, list[str]]:
    """Return the cells of each data row by row number."""
    cells_by_row_number: dict[int, list[str]] = {}
    for row_number, cells in enumerate(rows, start=1):
        if row_number > header.row_number and is_data_row(cells, header):
            cells_by_row_number[row_number] = cells
        if len(cells_by_row_number) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            raise TooManyRowsError(f"file has more than {MAX_ROW_COUNT} rows", max_row_count=MAX_ROW_COUNT)
    if not cells_by_row_number:
        raise NoRowsError(f"file has no rows below the header at row_number={header.row_number}")
    return cells_by_row_number


def build_table_rows(cells_by_row_number: dict[int, list[str]], header: Header) -> list[TableRow]:
    # Some programs end every data row, but not the header, with a delimiter.
    max_cell_count = max(len(header.cells), min(map(len, cells_by_row_number.values())))
    return [
        TableRow(
            row_number,
            {field: cells[index] for index, field in header.field_by_index.items() if index < len(cells)},
            has_extra_cells=len(cells) > max_cell_count or any(cells[len(header.cells) :]),
        )
        for row_number, cells in cells_by_row_number.items()
    ]


def read_table(content: bytes, columns: tuple[Column, ...]) -> Table:
    if len(content) > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise FileTooLargeError(
            f"size_bytes={len(content)} exceeds {MAX_FILE_MEGABYTES} MB", max_megabytes=MAX_FILE_MEGABYTES
        )
    rows = read_xlsx_rows(content, columns) if is_workbook(content) else read_csv_rows(content, columns)
    leading_rows = list(islice(rows, MAX_HEADER_ROW_NUMBER))
    header = find_header(leading_rows, columns)
    validate_header(header, columns)
    cells_by_row_number = collect_data_rows(chain(leading_rows, rows), header)
    return Table(build_table_rows(cells_by_row_number, header), list_ignored_columns(header))

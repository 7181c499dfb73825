"""Reads an xlsx workbook as rows of text."""

import io
from collections.abc import Iterator
from datetime import date
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from rosella.errors import ApiError
from rosella.imports.columns import Column
from rosella.imports.errors import AmbiguousSheetError, UnreadableWorkbookError, WorkbookTooLargeError
from rosella.imports.headers import Header, find_header, list_missing_columns
from rosella.imports.limits import BYTES_PER_MEGABYTE, MAX_COLUMN_COUNT, MAX_UNPACKED_MEGABYTES

ZIP_SIGNATURE = b"PK\x03\x04"


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def validate_unpacked_size(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE:
        raise WorkbookTooLargeError(
            f"unpacked_bytes={unpacked_bytes} exceeds {MAX_UNPACKED_MEGABYTES} MB",
            max_megabytes=MAX_UNPACKED_MEGABYTES,
        )


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, float) and value.is_integer():
        value = int(value)
    # A format such as 00000 shows leading zeros, which are part of a payroll id.
    if isinstance(value, int) and set(cell.number_format) == {"0"}:
        return str(value).zfill(len(cell.number_format))
    return str(value)


def read_sheet_rows(sheet: Any, column_count: int) -> Iterator[list[str]]:
    # Some programs record wrong dimensions, at which openpyxl would stop reading.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows(max_col=column_count):
        yield [format_cell(cell) for cell in cells]


def choose_sheet(sheets: list[Any], columns: tuple[Column, ...]) -> tuple[Any, Header]:
    """Return the only sheet with the required columns, or else the closest match, and its header."""
    headers = {sheet: find_header(read_sheet_rows(sheet, MAX_COLUMN_COUNT), columns) for sheet in sheets}
    complete_sheets = [sheet for sheet in sheets if not list_missing_columns(headers[sheet], columns)]
    if len(complete_sheets) > 1:
        sheet_names = [sheet.title for sheet in complete_sheets]
        raise AmbiguousSheetError(
            f"sheet_names={sheet_names} all have the required columns; keep one", sheet_names=sheet_names
        )
    chosen_sheet = max(complete_sheets or sheets, key=lambda sheet: len(headers[sheet].field_by_index))
    return chosen_sheet, headers[chosen_sheet]


def count_header_cells(header: Header) -> int:
    """Leave out the empty cells with which openpyxl pads a row."""
    return max((index for index, cell in enumerate(header.cells) if cell), default=0) + 1


def read_xlsx_rows(content: bytes, columns: tuple[Column, ...]) -> Iterator[list[str]]:
    try:
        validate_unpacked_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        visible_sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        sheet, header = choose_sheet(visible_sheets, columns)
        yield from read_sheet_rows(sheet, column_count=count_header_cells(header))
    except ApiError:
        raise
    except Exception as error:
        # A damaged workbook raises from zipfile, zlib, the XML parser or openpyxl, with no common base.
        raise UnreadableWorkbookError(
            f"file is not a readable xlsx workbook: {type(error).__name__}"
        ) from error

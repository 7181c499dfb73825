"""Reads a CSV file as rows of text."""

import csv
import io
from collections.abc import Iterator
from itertools import islice

from rosella.imports.columns import Column
from rosella.imports.errors import EncodingError, QuotingError
from rosella.imports.headers import find_header
from rosella.imports.limits import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER

DELIMITERS = (",", ";", "\t", "|")


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise EncodingError(
            f"file is not UTF-8 at byte offset={error.start}; save it as CSV UTF-8 or xlsx"
        ) from error


def choose_delimiter(text: str, columns: tuple[Column, ...]) -> str:
    """Return the delimiter that splits the header into the most known columns."""
    lines = list(islice(io.StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER))

    def count_known_columns(delimiter: str) -> int:
        rows = (line.split(delimiter, MAX_COLUMN_COUNT) for line in lines)
        return len(find_header(rows, columns).field_by_index)

    return max(DELIMITERS, key=count_known_columns)


def read_csv_rows(content: bytes, columns: tuple[Column, ...]) -> Iterator[list[str]]:
    text = decode_text(content)
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=choose_delimiter(text, columns),
        skipinitialspace=True,
        # Otherwise an unclosed quote merges the rest of the file into one cell.
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise QuotingError(
            f"row_number={row_number} is not valid CSV: {error}", row_number=row_number
        ) from error

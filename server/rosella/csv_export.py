"""The CSV format of every export: UTF-8 with one BOM, RFC 4180 quoting, no live formulas."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence

from apiflask import FileSchema
from flask import Response, stream_with_context

BYTE_ORDER_MARK = "\ufeff"
CHUNK_CHARACTER_COUNT = 64 * 1024
FORMULA_PREFIXES = ("=", "+", "-", "@")

# Declare an export with `@blueprint.output(CSV_FILE, content_type="text/csv")`.
CSV_FILE = FileSchema()


def escape_cell(value: object) -> object:
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def generate_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> Iterator[str]:
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(header)
    for row in rows:
        writer.writerow([escape_cell(value) for value in row])
        if buffer.tell() >= CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def build_csv_response(file_name: str, header: Sequence[str], rows: Iterable[Sequence[object]]) -> Response:
    """Stream `rows`. A generator runs after the request's commit, in its own read transaction."""
    response = Response(stream_with_context(generate_csv(header, rows)), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response

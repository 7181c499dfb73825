"""Keyset pagination, newest first."""

from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from rosella.database import db
from rosella.errors import InvalidInputError
from rosella.fields import Id, Instant
from rosella.models.base import Record

PAGE_SIZE = 50
CURSOR_ADAPTER = TypeAdapter(tuple[Instant, Id])

ItemT = TypeVar("ItemT")
RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(instant: datetime, record_id: str) -> str:
    return f"{instant:%Y-%m-%dT%H:%M:%S.%fZ}~{record_id}"


def decode_cursor(cursor: str) -> tuple[datetime, str]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("~"))
    except ValidationError:
        raise InvalidInputError({"cursor": "cursor is not the nextCursor of a previous page"}) from None


def load_page(
    statement: Select[RecordT], time_column: InstrumentedAttribute[datetime], cursor: str | None
) -> Page[RecordT]:
    id_column = time_column.class_.id
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    records = list(db.session.scalars(statement))
    if len(records) <= PAGE_SIZE:
        return Page(records)
    last_record = records[PAGE_SIZE - 1]
    return Page(records[:PAGE_SIZE], encode_cursor(getattr(last_record, time_column.key), last_record.id))

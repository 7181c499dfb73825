"""Declarative bases and column types."""

import enum
import secrets
import time
from collections.abc import Mapping
from datetime import UTC, datetime

from sqlalchemy import Dialect, Enum, ForeignKey, MetaData, String, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class UtcDateTime(TypeDecorator[datetime]):
    """An instant as fixed-width ISO 8601 text in UTC, which sorts chronologically."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> str | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value={value.isoformat()} has no time zone")
        return value.astimezone(UTC).isoformat(timespec="microseconds")

    def process_result_value(self, value: str | None, dialect: Dialect) -> datetime | None:
        return None if value is None else datetime.fromisoformat(value)


def create_id() -> str:
    """Return an id that sorts by creation time, so it breaks ties between equal timestamps."""
    return f"{time.time_ns():016x}{secrets.token_hex(8)}"


class Base(DeclarativeBase):
    # SQLite alters a table by copying it, which needs every constraint to have a name.
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: UtcDateTime,
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, default=create_id, sort_order=-2)

    def has_values(self, values: Mapping[str, object]) -> bool:
        return all(getattr(self, name) == value for name, value in values.items())


class OrganisationRecord(Record):
    __abstract__ = True

    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id"), sort_order=-1)

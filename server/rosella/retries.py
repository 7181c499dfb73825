"""Recognises a retried creation by the id that the client chose."""

from collections.abc import Mapping

from sqlalchemy import Select

from rosella.database import db
from rosella.errors import AlreadyCreatedError
from rosella.permissions import RecordT, get_or_404


def find_retried_record(
    scope: Select[RecordT], record_id: str | None, values: Mapping[str, object]
) -> RecordT | None:
    """Return the stored record with this id. Refuse other `values`, which would be silently lost."""
    model = scope.column_descriptions[0]["entity"]
    if record_id is None or db.session.get(model, record_id) is None:
        return None
    record = get_or_404(scope, record_id)
    if not record.has_values(values):
        raise AlreadyCreatedError(record_id)
    return record

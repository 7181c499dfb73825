"""Matches rows to existing records, so that importing a file again adds no duplicates."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, TypeVar

from rosella.fields import remove_whitespace
from rosella.imports.cells import PHONE_FIELDS
from rosella.imports.row_errors import RowError, RowErrorCode
from rosella.imports.rows import ParsedRow
from rosella.models.participant import Participant
from rosella.models.user import User

WORD_PATTERN = re.compile(r"\w+")

PersonT = TypeVar("PersonT", User, Participant)
ItemT = TypeVar("ItemT")


def normalise_key(text: str) -> str:
    """Drop letter case and punctuation, in which two spellings of a name or address differ."""
    return " ".join(WORD_PATTERN.findall(text.casefold().replace("'", "").replace("’", "")))


def is_same_value(field: str, stored_value: Any, value: Any) -> bool:
    """An address that is only spelled differently must not clear its coordinates or move shifts."""
    if stored_value and field == "address":
        return normalise_key(stored_value) == normalise_key(value)
    if stored_value and field in PHONE_FIELDS:
        return remove_whitespace(stored_value) == remove_whitespace(value)
    return bool(stored_value == value)


@dataclass
class RowMatch(Generic[PersonT]):
    row: ParsedRow
    errors: list[RowError]
    # None for a row that creates a record.
    record: PersonT | None = None

    @cached_property
    def changed_values(self) -> dict[str, Any]:
        return {
            field: value
            for field, value in self.row.values.items()
            if self.record is None or not is_same_value(field, getattr(self.record, field), value)
        }


def group_items(items: Iterable[ItemT], get_key: Callable[[ItemT], object]) -> dict[object, list[ItemT]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def refuse_duplicates(
    matches: list[RowMatch[PersonT]], field: str, get_key: Callable[[ParsedRow], object]
) -> None:
    valid_matches = [match for match in matches if not match.errors and field in match.row.values]
    for first_match, *later_matches in group_items(valid_matches, lambda match: get_key(match.row)).values():
        for match in later_matches:
            match.errors.append(
                RowError(RowErrorCode.DUPLICATE, field, other_row_number=first_match.row.row_number)
            )


def match_workers(rows: list[ParsedRow], users: Iterable[User]) -> list[RowMatch[User]]:
    """Match by email address."""
    user_by_email = {user.email: user for user in users}
    matches = [
        RowMatch(row, list(row.errors), user_by_email.get(row.values.get("email", ""))) for row in rows
    ]
    refuse_duplicates(matches, "email", lambda row: row.values["email"])
    return matches


def has_other_ndis_number(participant: Participant, row: ParsedRow) -> bool:
    return participant.ndis_number is not None and row.values.get("ndis_number") not in (
        None,
        participant.ndis_number,
    )


def match_namesakes(matches: list[RowMatch[Participant]], participants: list[Participant]) -> None:
    """Pair the rows and records that share one name: by address, or when one of each is left."""
    participants_by_address = group_items(
        participants, lambda participant: normalise_key(participant.address)
    )
    for match in matches:
        candidates = participants_by_address.get(normalise_key(match.row.values["address"]), [])
        if len(candidates) == 1:
            match.record = candidates.pop()

    unpaired_matches = [match for match in matches if match.record is None]
    unpaired_participants = [
        participant for group in participants_by_address.values() for participant in group
    ]
    for match in unpaired_matches:
        if all(has_other_ndis_number(participant, match.row) for participant in unpaired_participants):
            continue
        if len(unpaired_matches) == len(unpaired_participants) == 1:
            match.record = unpaired_participants[0]
        else:
            match.errors.append(RowError(RowErrorCode.AMBIGUOUS_MATCH, "name"))


def match_participants(
    rows: list[ParsedRow], participants: Iterable[Participant]
) -> list[RowMatch[Participant]]:
    """Match by NDIS number, and the remaining rows by name."""
    matches = [RowMatch[Participant](row, list(row.errors)) for row in rows]
    refuse_duplicates(matches, "ndis_number", lambda row: row.values["ndis_number"])
    refuse_duplicates(
        matches, "name", lambda row: (normalise_key(row.name), normalise_key(row.values["address"]))
    )
    valid_matches = [match for match in matches if not match.errors]

    participants_by_number = group_items(participants, lambda participant: participant.ndis_number)
    for match in valid_matches:
        candidates = participants_by_number.get(match.row.values.get("ndis_number", ""), [])
        if len(candidates) == 1:
            match.record = candidates.pop()

    participants_by_name = group_items(
        (participant for group in participants_by_number.values() for participant in group),
        lambda participant: normalise_key(participant.name),
    )
    unpaired_matches = (match for match in valid_matches if match.record is None)
    for name, namesakes in group_items(unpaired_matches, lambda match: normalise_key(match.row.name)).items():
        if name in participants_by_name:
            match_namesakes(namesakes, participants_by_name[name])
    return matches

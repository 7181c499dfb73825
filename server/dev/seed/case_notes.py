import csv
from datetime import timedelta
from itertools import groupby
from pathlib import Path

from dev.seed.provider import DemoProvider
from rosella.case_notes.schemas import CreateCaseNoteRequest
from rosella.case_notes.service import create_case_note
from rosella.models.base import create_id
from rosella.models.case_note import CaseNoteCategory
from rosella.models.shift import Shift, ShiftStatus

CASE_NOTES_PATH = Path(__file__).with_name("case_notes.csv")


def list_completed_shifts(provider: DemoProvider, participant_name: str) -> list[Shift]:
    """Return the participant's completed shifts, latest first."""
    participant_id = provider.participants[participant_name].id
    shifts = [
        shift
        for shift in provider.shifts
        if shift.participant_id == participant_id and shift.status == ShiftStatus.COMPLETED
    ]
    return sorted(shifts, key=lambda shift: shift.start, reverse=True)


def seed_case_notes(provider: DemoProvider) -> None:
    """Give each participant's latest shifts one note each, in the file's order."""
    worker_by_id = {worker.id: worker for worker in provider.workers.values()}
    rows = csv.DictReader(CASE_NOTES_PATH.read_text(encoding="utf-8").splitlines())
    for participant_name, participant_rows in groupby(rows, key=lambda row: row["participant"]):
        for row, shift in zip(
            participant_rows, list_completed_shifts(provider, participant_name), strict=False
        ):
            request = CreateCaseNoteRequest(
                id=create_id(),
                participant_id=shift.participant_id,
                shift_id=shift.id,
                category=CaseNoteCategory(row["category"]),
                body=row["body"],
            )
            create_case_note(
                request, author=worker_by_id[str(shift.worker_id)], now=shift.end - timedelta(minutes=20)
            )

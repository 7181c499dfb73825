"""Ranks the active workers for one shift."""

from sqlalchemy import func, select

from rosella.cover.assessments import assess_workers
from rosella.cover.offer_recipients import list_active_workers, load_offer_history
from rosella.cover.schemas import CandidateResponse
from rosella.database import db
from rosella.models.shift import Shift, ShiftStatus
from rosella.models.user import User
from rosella.permissions import get_or_404, select_visible_shifts


def count_completed_shifts_by_worker_id(participant_id: str) -> dict[str | None, int]:
    statement = (
        select(Shift.worker_id, func.count().filter(Shift.status == ShiftStatus.COMPLETED))
        .where(Shift.participant_id == participant_id)
        .group_by(Shift.worker_id)
    )
    return dict(db.session.execute(statement).all())


def get_sort_key(candidate: CandidateResponse) -> tuple[bool, bool, int, int, str]:
    return (
        bool(candidate.reasons),
        candidate.has_reported_unavailable,
        -candidate.completed_shift_count,
        candidate.week_minutes,
        candidate.name.casefold(),
    )


def list_candidates(shift_id: str, *, coordinator: User) -> list[CandidateResponse]:
    shift = get_or_404(select_visible_shifts(coordinator), shift_id)
    workers = list_active_workers(coordinator)
    assessments = assess_workers(workers, shift.start, shift.end, ignored_shift_ids=[shift.id])
    completed_counts = count_completed_shifts_by_worker_id(shift.participant_id)
    history = load_offer_history(shift)
    candidates = [
        CandidateResponse(
            id=worker.id,
            name=worker.name,
            phone=worker.phone,
            completed_shift_count=completed_counts.get(worker.id, 0),
            week_minutes=assessment.week_minutes,
            reasons=assessment.reasons,
            warnings=assessment.warnings,
            offer_status=history.status_by_worker_id.get(worker.id),
            has_reported_unavailable=worker.id in history.unavailable_worker_ids,
            is_offerable=not assessment.reasons and history.allows_offer(worker.id),
        )
        for worker, assessment in zip(workers, assessments, strict=True)
    ]
    return sorted(candidates, key=get_sort_key)

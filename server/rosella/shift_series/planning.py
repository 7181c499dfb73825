"""Decides which occurrences their worker can take, and reports the result."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field

from rosella.cover.eligibility import (
    Assignment,
    IneligibilityCode,
    IneligibilityReason,
    find_ineligibility_reasons,
)
from rosella.models.shift_series import ShiftSeries
from rosella.models.user import User
from rosella.shift_series.recurrence import Occurrence
from rosella.shift_series.schemas import (
    SeriesChangeResponse,
    SeriesPreviewResponse,
    UnfilledOccurrenceResponse,
)


@dataclass
class PlannedShift:
    occurrence: Occurrence
    intended_worker: User | None
    reasons: list[IneligibilityReason] = field(default_factory=list)

    @property
    def worker_id(self) -> str | None:
        return self.intended_worker.id if self.intended_worker and not self.reasons else None


def add_ineligibility_reasons(
    plans: Sequence[PlannedShift], *, ignored_shift_ids: Collection[str] = ()
) -> None:
    staffed_plans = [(plan, plan.intended_worker) for plan in plans if plan.intended_worker]
    assignments = [
        Assignment(worker, plan.occurrence.start, plan.occurrence.end) for plan, worker in staffed_plans
    ]
    reasons_by_plan = find_ineligibility_reasons(assignments, ignored_shift_ids=ignored_shift_ids)
    for (plan, _worker), reasons in zip(staffed_plans, reasons_by_plan, strict=True):
        plan.reasons = reasons


def add_mutual_conflicts(plans: Sequence[PlannedShift], participant_name: str) -> None:
    """Check the plans against each other: an individually moved occurrence can overlap its neighbour."""
    latest_by_worker_id: dict[str, Occurrence] = {}
    for plan in sorted(plans, key=lambda plan: plan.occurrence.start):
        if plan.worker_id is None:
            continue
        latest = latest_by_worker_id.get(plan.worker_id)
        if latest and latest.end > plan.occurrence.start:
            code = IneligibilityCode.SHIFT_CONFLICT
            plan.reasons = [
                IneligibilityReason(
                    code=code, participant_name=participant_name, start=latest.start, end=latest.end
                )
            ]
        else:
            latest_by_worker_id[plan.worker_id] = plan.occurrence


def build_preview_response(plans: Sequence[PlannedShift]) -> SeriesPreviewResponse:
    return SeriesPreviewResponse(
        shift_count=len(plans),
        unfilled_occurrences=[
            UnfilledOccurrenceResponse(
                start=plan.occurrence.start, end=plan.occurrence.end, reasons=plan.reasons
            )
            for plan in plans
            if plan.reasons
        ],
        moved_occurrences=[plan.occurrence for plan in plans if plan.occurrence.is_moved],
    )


def build_change_response(
    series: ShiftSeries, plans: Sequence[PlannedShift], *, kept_count: int = 0
) -> SeriesChangeResponse:
    return SeriesChangeResponse(**dict(build_preview_response(plans)), id=series.id, kept_count=kept_count)


def build_count_response(
    series: ShiftSeries, shift_count: int, *, kept_count: int = 0
) -> SeriesChangeResponse:
    return SeriesChangeResponse(
        id=series.id,
        shift_count=shift_count,
        kept_count=kept_count,
        unfilled_occurrences=[],
        moved_occurrences=[],
    )

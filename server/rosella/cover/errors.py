from rosella.errors import RuleError


class AlreadyCoveredError(RuleError):
    code = "already_covered"


class OfferClosedError(RuleError):
    code = "offer_closed"


class CoverNotNeededError(RuleError):
    code = "cover_not_needed"


class ShiftEndedError(RuleError):
    code = "shift_ended"


class WorkerChangedError(RuleError):
    code = "worker_changed"

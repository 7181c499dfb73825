from datetime import datetime


def alert_ending_series(now: datetime) -> None:
    """A step of the periodic task; not implemented yet."""

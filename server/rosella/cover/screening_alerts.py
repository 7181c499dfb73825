from datetime import datetime


def alert_expiring_screenings(now: datetime) -> None:
    """A step of the periodic task; not implemented yet."""

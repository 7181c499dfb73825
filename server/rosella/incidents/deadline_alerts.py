from datetime import datetime


def alert_incident_deadlines(now: datetime) -> None:
    """A step of the periodic task; not implemented yet."""

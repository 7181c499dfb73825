from dev.seed.provider import DemoProvider


def seed_timesheets(provider: DemoProvider) -> None:
    """Not implemented yet."""

from dev.seed.provider import DemoProvider


def seed_incidents(provider: DemoProvider) -> None:
    """Not implemented yet."""

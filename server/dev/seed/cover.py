from dev.seed.provider import DemoProvider


def seed_cover(provider: DemoProvider) -> None:
    """Not implemented yet."""

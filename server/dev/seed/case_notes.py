from dev.seed.provider import DemoProvider


def seed_case_notes(provider: DemoProvider) -> None:
    """Not implemented yet."""

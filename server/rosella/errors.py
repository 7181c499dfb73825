"""Errors that the API returns as `{code, message, details}`. Features subclass them."""

from typing import Any

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    status_code: int
    code: str
    # True keeps the request's writes although the request fails.
    commits_transaction = False

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.details = {to_camel(name): value for name, value in details.items()}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class RuleError(ApiError):
    """A business rule refuses the request. Each rule has a subclass with its own code."""

    status_code = 409


class StaleVersionError(RuleError):
    code = "stale_version"


class AlreadyCreatedError(RuleError):
    code = "already_created"

    def __init__(self, record_id: str) -> None:
        super().__init__(f"id={record_id} is already stored with other values")


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, fields: dict[str, str]) -> None:
        """`fields` maps each camelCase field name to its error message."""
        super().__init__("; ".join(f"{name}: {message}" for name, message in fields.items()), fields=fields)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def validate_version(*, sent_version: int, stored_version: int) -> None:
    if sent_version != stored_version:
        raise StaleVersionError(
            f"version={sent_version} is not the stored version={stored_version}", version=stored_version
        )

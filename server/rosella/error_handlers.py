"""Gives every failure the API's error shape."""

import logging
from typing import Any, cast

from apiflask import APIFlask, HTTPError
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import BadRequest, HTTPException

from rosella.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

CODE_BY_STATUS: dict[int | None, str] = {413: PayloadTooLargeError.code, 429: RateLimitedError.code}


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    return {"code": error.code, "message": str(error), "details": error.details}, error.status_code


def handle_schema_error(error: HTTPError) -> ResponseReturnValue:
    # APIFlask's detail is {location: {field name: [messages]}}.
    (messages_by_field,) = cast(dict[str, Any], error.detail).values()
    fields = {name: messages[0].removeprefix("Value error, ") for name, messages in messages_by_field.items()}
    return handle_api_error(InvalidInputError(fields))


def handle_malformed_body(_error: BadRequest) -> ResponseReturnValue:
    return handle_api_error(InvalidInputError({"_schema": "the request body cannot be parsed"}))


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    code = CODE_BY_STATUS.get(error.code, error.name.lower().replace(" ", "_"))
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return {"code": code, "message": error.description, "details": {}}, error.code or 500, headers


def handle_database_failure(error: Exception) -> ResponseReturnValue:
    """A locked database or a full disk: the transaction is rolled back and can be retried."""
    logger.error("database operation failed", exc_info=error)
    return handle_api_error(ServiceUnavailableError("the database is unavailable; retry the request"))


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_schema_error)
    app.register_error_handler(BadRequest, handle_malformed_body)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_failure)
    app.register_error_handler(PoolTimeoutError, handle_database_failure)

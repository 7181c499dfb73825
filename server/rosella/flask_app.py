"""The Flask subclass that runs each request in one transaction."""

from typing import Any

from apiflask import APIFlask
from flask import Response, request
from flask.json.provider import JSONProvider
from flask.typing import ResponseReturnValue
from pydantic_core import from_json, to_json

from rosella.database import open_transaction

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 11 * 1024 * 1024
READ_METHODS = {"GET", "HEAD", "OPTIONS"}


class PydanticJsonProvider(JSONProvider):
    def dumps(self, obj: Any, **_options: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        # A request without a body is valid when all of its fields are optional.
        return from_json(s or "{}")


class TransactionalApp(APIFlask):
    json_provider_class = PydanticJsonProvider

    def dispatch_request(self) -> ResponseReturnValue:
        is_upload = request.mimetype == "multipart/form-data"
        request.max_content_length = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        # The body is read first, so that a slow client never holds the write lock.
        request.get_data(parse_form_data=is_upload)
        with open_transaction(is_write=request.method not in READ_METHODS):
            return super().dispatch_request()

    def process_response(self, response: Response) -> Response:
        # A phone's HTTP cache would keep participants' details after sign-out.
        response.headers["Cache-Control"] = "no-store"
        response.headers["X-Content-Type-Options"] = "nosniff"
        return super().process_response(response)

"""JSON logs with a request id and no personal data."""

import json
import logging
import time
import traceback
import uuid
from datetime import UTC, datetime

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("rosella.request")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if record.exc_info and record.exc_info[0]:
            # An exception's text can quote user input, also through the message's arguments.
            entry["message"] = str(record.msg)
            entry["exception"] = record.exc_info[0].__name__
            frames = traceback.extract_tb(record.exc_info[2])
            entry["stack"] = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames]
        return json.dumps(entry)


def configure_json_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])


def start_request_log() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_start_seconds = time.perf_counter()


def write_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    fields = {
        "method": request.method,
        # The route pattern, because a query string can hold search text.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(write_request_log)

import json
import logging

from rosella.request_logging import JsonFormatter


def test_exception_is_logged_without_its_text():
    error = ValueError("Oliver had a seizure")
    record = logging.LogRecord(
        "celery", logging.ERROR, "", 0, "Task raised %r", (error,), (ValueError, error, None)
    )

    line = JsonFormatter().format(record)

    assert json.loads(line)["exception"] == "ValueError"
    assert "Oliver" not in line

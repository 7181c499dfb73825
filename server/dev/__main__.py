"""Runs the API with a Celery worker, beat and an SMTP sink in one process."""

import argparse
import logging
import socket
from datetime import UTC, datetime
from pathlib import Path

from flask_migrate import upgrade
from werkzeug.serving import make_server

from dev.background import start_background_threads
from dev.clock import AdjustableClock
from dev.routes import register_dev_routes
from dev.seed import seed_demo_provider
from dev.settings import DEFAULT_DATA_DIRECTORY, build_dev_settings
from dev.smtp_sink import SmtpSink
from rosella.app import create_app

DEFAULT_PORT = 5057


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=DEFAULT_PORT)
    parser.add_argument("--data-directory", type=Path, default=DEFAULT_DATA_DIRECTORY)
    parser.add_argument("--no-seed", action="store_true", help="add no demo organisation")
    parser.add_argument("--now", type=datetime.fromisoformat, help="hold the clock at this ISO 8601 instant")
    return parser.parse_args()


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port), backlog=1024)
    except OSError as error:
        raise SystemExit(f"The dev server cannot listen on port {port}: {error.strerror}") from None


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    listener = open_listener(arguments.host, arguments.port)

    smtp_sink = SmtpSink()
    smtp_sink.start_server()
    clock = AdjustableClock(arguments.now and arguments.now.astimezone(UTC))
    app = create_app(build_dev_settings(arguments.data_directory, mail_port=smtp_sink.port), clock=clock)
    register_dev_routes(app, clock, smtp_sink)
    with app.app_context():
        upgrade()
        start_background_threads(app.extensions["celery"])
        if not arguments.no_seed:
            seed_demo_provider(clock())

    print(f"Rosella API listening on http://{arguments.host}:{arguments.port}", flush=True)
    make_server(arguments.host, arguments.port, app, threaded=True, fd=listener.fileno()).serve_forever()


if __name__ == "__main__":
    main()

"""Production entry point of the HTTP server, the Celery processes and the `flask` command."""

import gc

from rosella.app import create_app
from rosella.request_logging import configure_json_logging
from rosella.settings import load_settings

configure_json_logging()
app = create_app(load_settings())
celery = app.extensions["celery"]


# Otherwise each full garbage collection scans every imported module during some request.
gc.freeze()

"""Production entry point of the gevent process that serves `/socket.io/`."""

from rosella.app import create_app
from rosella.request_logging import configure_json_logging
from rosella.settings import load_settings

configure_json_logging()
app = create_app(load_settings(), is_socket_process=True)

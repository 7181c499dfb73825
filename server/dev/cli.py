"""The app for migration commands: `flask --app dev.cli db upgrade`, `db migrate` and `db check`."""

from dev.settings import DEFAULT_DATA_DIRECTORY, build_dev_settings
from rosella.app import create_app

app = create_app(build_dev_settings(DEFAULT_DATA_DIRECTORY / "schema"))

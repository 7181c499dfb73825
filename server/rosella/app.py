"""The application factory."""

from werkzeug.middleware.proxy_fix import ProxyFix

from rosella.alerts.routes import blueprint as alerts_blueprint
from rosella.auth.routes import blueprint as auth_blueprint
from rosella.auth.sockets import init_sockets
from rosella.backups import backup_command, restore_command
from rosella.case_notes.routes import blueprint as case_notes_blueprint
from rosella.clock import Clock, read_system_clock
from rosella.clock_events.routes import blueprint as clock_events_blueprint
from rosella.cover.routes import blueprint as cover_blueprint
from rosella.database import init_database
from rosella.emails.smtp import init_mail
from rosella.error_handlers import register_error_handlers
from rosella.flask_app import TransactionalApp
from rosella.health.routes import blueprint as health_blueprint
from rosella.imports.routes import blueprint as imports_blueprint
from rosella.incidents.routes import blueprint as incidents_blueprint
from rosella.openapi import init_openapi
from rosella.organisations.routes import blueprint as organisations_blueprint
from rosella.people.participant_routes import blueprint as participants_blueprint
from rosella.people.user_routes import blueprint as users_blueprint
from rosella.periodic import run_periodic_task
from rosella.public_holidays.routes import blueprint as public_holidays_blueprint
from rosella.rate_limits import init_rate_limits
from rosella.request_logging import init_request_logging
from rosella.settings import Settings
from rosella.shift_series.routes import blueprint as shift_series_blueprint
from rosella.shifts.routes import blueprint as shifts_blueprint
from rosella.task_queue import init_task_queue
from rosella.time_off.routes import blueprint as time_off_blueprint
from rosella.timesheets.routes import blueprint as timesheets_blueprint

BLUEPRINTS = [
    alerts_blueprint,
    auth_blueprint,
    case_notes_blueprint,
    clock_events_blueprint,
    cover_blueprint,
    health_blueprint,
    imports_blueprint,
    incidents_blueprint,
    organisations_blueprint,
    participants_blueprint,
    public_holidays_blueprint,
    shift_series_blueprint,
    shifts_blueprint,
    time_off_blueprint,
    timesheets_blueprint,
    users_blueprint,
]


def create_app(
    settings: Settings, *, clock: Clock = read_system_clock, is_socket_process: bool = False
) -> TransactionalApp:
    app = TransactionalApp(
        "rosella",
        title="Rosella API",
        version="1.0.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.extensions["settings"] = settings
    app.extensions["clock"] = clock

    init_request_logging(app)
    init_database(app, settings.database_path)
    init_task_queue(app, settings, periodic_task=run_periodic_task)
    init_mail(app, settings)
    init_rate_limits(app, settings)
    init_sockets(app, settings, is_socket_process=is_socket_process)
    init_openapi(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(backup_command)
    app.cli.add_command(restore_command)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app

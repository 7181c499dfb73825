"""Routes that exist only on the dev server."""

from apiflask import APIBlueprint
from flask import Flask, Response, request
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from dev.clock import AdjustableClock
from dev.seed.people import DEMO_ORGANISATION_ID
from dev.smtp_sink import SmtpSink
from rosella.database import db
from rosella.fields import Instant
from rosella.models.user import User
from rosella.periodic import run_periodic_task
from rosella.schemas import Schema


class ClockRequest(Schema):
    now: Instant | None


def allow_browser_preview(response: Response) -> Response:
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Allow-Headers"] = "Authorization, Content-Type"
    response.headers["Access-Control-Allow-Methods"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "*"
    response.headers["Access-Control-Max-Age"] = "600"
    return response


def register_dev_routes(app: Flask, clock: AdjustableClock, smtp_sink: SmtpSink) -> None:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/emails")
    def list_emails() -> ResponseReturnValue:
        return {"items": smtp_sink.list_emails(request.args.get("to")), "nextCursor": None}

    @blueprint.get("/demo-users")
    def list_demo_users() -> ResponseReturnValue:
        statement = select(User.name, User.email, User.role).where(
            User.org_id == DEMO_ORGANISATION_ID, User.active
        )
        rows = db.session.execute(statement.order_by(User.id)).mappings()
        return {"items": [dict(row) for row in rows], "nextCursor": None}

    @blueprint.put("/clock")
    @blueprint.input(ClockRequest, arg_name="body")
    def set_clock(body: ClockRequest) -> ResponseReturnValue:
        clock.held_time = body.now
        return {"now": clock()}

    @blueprint.post("/periodic-tasks")
    def run_periodic_tasks() -> ResponseReturnValue:
        run_periodic_task()
        return {"now": clock()}

    app.register_blueprint(blueprint)
    app.after_request(allow_browser_preview)

"""Sends requests to the app in this process."""

import io
from dataclasses import dataclass, field
from typing import Any

from flask import current_app
from werkzeug.test import TestResponse

from rosella.auth.sessions import create_session, encode_token
from rosella.clock import get_current_time
from rosella.database import db
from rosella.models.user import User


@dataclass(frozen=True)
class ApiRequest:
    token: str | None
    # The method and the OpenAPI path, such as "GET /shifts/{shift_id}".
    route: str
    path_values: dict[str, str] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    body: dict[str, Any] = field(default_factory=dict)
    # The file name and content.
    upload: tuple[str, bytes] | None = None


def issue_token(user_id: str) -> str:
    token = encode_token(create_session(db.session.get_one(User, user_id), get_current_time()))
    db.session.commit()
    return token


def send_request(request: ApiRequest, *, buffered: bool = True) -> TestResponse:
    method, path = request.route.split()
    content: dict[str, Any] = {"json": request.body} if request.body else {}
    if request.upload:
        file_name, file_content = request.upload
        content = {"data": {"file": (io.BytesIO(file_content), file_name)}}
    # A new app context gives the request its own database session.
    with current_app.app_context():
        return current_app.test_client().open(
            path.format(**request.path_values),
            method=method,
            query_string=request.query,
            headers={"Authorization": f"Bearer {request.token}"},
            buffered=buffered,
            **content,
        )


def send_valid_request(request: ApiRequest) -> TestResponse:
    response = send_request(request)
    if response.status_code >= 400:
        raise RuntimeError(f"{request.route} returned status={response.status_code}: {response.text}")
    return response

"""The Socket.IO server. It authenticates sockets and closes those whose session has ended."""

import logging
import threading

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from redis import Redis
from socketio import RedisManager
from sqlalchemy.exc import OperationalError

from rosella.auth.sessions import authenticate_token, select_valid_sessions
from rosella.clock import get_current_time
from rosella.database import db
from rosella.errors import UnauthenticatedError
from rosella.live_updates import SOCKET_CHANNEL, get_user_room
from rosella.models.credentials import UserSession
from rosella.settings import Settings
from rosella.task_queue import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 0.5
MAX_MESSAGE_BYTES = 4096


class SocketAuthenticator:
    """Tracks the sessions of this process's sockets.

    Sessions end in other processes, possibly while Redis is down, so the database is polled while
    any socket is open. Nothing here writes: SQLite's busy wait would block a gevent process.
    """

    def __init__(self, app: Flask, socketio: SocketIO) -> None:
        self.app = app
        self.socketio = socketio
        self.session_id_by_socket_id: dict[str, str] = {}
        self.is_polling = False
        self.lock = threading.Lock()

    def handle_connect(self, auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session = authenticate_token(str(token), get_current_time())
        except UnauthenticatedError:
            return False
        join_room(get_user_room(session.user_id))
        with self.lock:
            self.session_id_by_socket_id[get_socket_id()] = session.id
            if not self.is_polling:
                self.is_polling = True
                self.socketio.start_background_task(self.poll_sessions)
        return True

    def handle_disconnect(self, _reason: str) -> None:
        with self.lock:
            self.session_id_by_socket_id.pop(get_socket_id(), None)

    def poll_sessions(self) -> None:
        while True:
            self.socketio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            with self.lock:
                open_sockets = dict(self.session_id_by_socket_id)
                self.is_polling = bool(open_sockets)
            if not open_sockets:
                return
            try:
                self.close_ended_sessions(open_sockets)
            except OperationalError:
                logger.exception("session check failed")

    def close_ended_sessions(self, session_id_by_socket_id: dict[str, str]) -> None:
        with self.app.app_context():
            statement = (
                select_valid_sessions(get_current_time())
                .with_only_columns(UserSession.id)
                .where(UserSession.id.in_(session_id_by_socket_id.values()))
            )
            valid_session_ids = set(db.session.scalars(statement))
        for socket_id, session_id in session_id_by_socket_id.items():
            if session_id not in valid_session_ids:
                self.socketio.server.disconnect(socket_id, ignore_queue=True)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def create_redis_manager(app: Flask, redis_url: str, *, serves_sockets: bool) -> RedisManager:
    connect_options = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    app.extensions["redis"] = Redis.from_url(
        redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, **connect_options
    )
    # A subscriber waits for messages indefinitely. A publisher must not hold up its request.
    read_timeout = None if serves_sockets else REDIS_TIMEOUT_SECONDS
    return RedisManager(
        redis_url,
        channel=SOCKET_CHANNEL,
        write_only=not serves_sockets,
        redis_options={"socket_timeout": read_timeout, **connect_options},
    )


def init_sockets(app: Flask, settings: Settings, *, is_socket_process: bool) -> None:
    """With Redis, only the socket process serves sockets, and other processes publish to it."""
    client_manager = None
    if settings.redis_url:
        client_manager = create_redis_manager(app, str(settings.redis_url), serves_sockets=is_socket_process)
    socketio = SocketIO(
        app,
        async_mode="gevent" if is_socket_process else "threading",
        client_manager=client_manager,
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # The credential is a token in the handshake, not a cookie, so the origin proves nothing.
        cors_allowed_origins="*",
    )
    authenticator = SocketAuthenticator(app, socketio)
    socketio.on_event("connect", authenticator.handle_connect)
    socketio.on_event("disconnect", authenticator.handle_disconnect)
    if is_socket_process:
        # python-socketio subscribes on the first connection, but `is_socket_process_subscribed` needs it now.
        socketio.server.manager_initialized = True
        socketio.server.manager.initialize()

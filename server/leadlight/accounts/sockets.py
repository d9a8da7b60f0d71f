"""The Socket.IO handshake and heartbeat."""

import logging
from contextlib import suppress
from typing import Any
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from leadlight.accounts.models import SessionSocket, UserSession
from leadlight.accounts.sessions import SELECT_CALLERS, disconnect_socket, find_caller
from leadlight.change_log.service import get_workspace_room
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import DATABASE_OUTAGE_ERRORS
from leadlight.extensions import socketio

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 25

# The sockets of this process.
_session_ids_by_socket: dict[str, UUID] = {}


def accept_socket(auth: Any = None) -> None:
    try:
        _join_workspace(auth.get("token") if isinstance(auth, dict) else None)
    except DATABASE_OUTAGE_ERRORS as error:
        # Any other exception leaves the handshake unanswered, and the client would never retry.
        _session_ids_by_socket.pop(_get_socket_id(), None)
        raise SocketRefusedError("service_unavailable") from error


def _join_workspace(token: object) -> None:
    caller = find_caller(token) if isinstance(token, str) else None
    if caller is None:
        raise SocketRefusedError("session_expired")
    socket_id = _get_socket_id()
    db.session.add(SessionSocket(socket_id=socket_id, session_id=caller.session_id))
    db.session.commit()
    _session_ids_by_socket[socket_id] = caller.session_id
    join_room(get_workspace_room(caller.workspace_id))
    # The revision is read again after joining, so that no commit falls between the two.
    send_heartbeats({socket_id: caller.session_id})
    _start_heartbeat_loop()


def forget_socket(reason: str) -> None:
    socket_id = _get_socket_id()
    _session_ids_by_socket.pop(socket_id, None)
    # An exception would keep the socket in its room. A leftover row is deleted with its session.
    with suppress(*DATABASE_OUTAGE_ERRORS):
        db.session.execute(delete(SessionSocket).filter_by(socket_id=socket_id))
        db.session.commit()


def send_heartbeats(session_ids_by_socket: dict[str, UUID]) -> None:
    """Send each socket its workspace's revision, or disconnect it if its session has ended."""
    rows = db.session.execute(
        SELECT_CALLERS.where(UserSession.id.in_(set(session_ids_by_socket.values()))),
        {"now": get_current_time()},
    )
    revisions = {row.session_id: row.revision for row in rows}
    for socket_id, session_id in session_ids_by_socket.items():
        if session_id in revisions:
            heartbeat = {"revision": revisions[session_id]}
            socketio.emit("sync.heartbeat", heartbeat, to=socket_id, ignore_queue=True)
        else:
            disconnect_socket(socket_id)


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def _start_heartbeat_loop() -> None:
    if "heartbeat_loop" not in current_app.extensions:
        app = current_app._get_current_object()  # type: ignore[attr-defined]
        app.extensions["heartbeat_loop"] = socketio.start_background_task(_run_heartbeat_loop, app)


def _run_heartbeat_loop(app: Flask) -> None:
    while True:
        socketio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            with app.app_context():
                send_heartbeats(dict(_session_ids_by_socket))
        except SQLAlchemyError:
            logger.exception("Could not read workspace revisions for the heartbeat")


socketio.on_event("connect", accept_socket)
socketio.on_event("disconnect", forget_socket)

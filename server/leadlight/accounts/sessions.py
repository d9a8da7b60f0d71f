"""Session tokens: issuing, checking and revoking."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt
from flask_jwt_extended import create_access_token
from flask_socketio import disconnect
from sqlalchemy import ColumnElement, bindparam, delete, func, select

from leadlight.accounts.models import Role, SessionSocket, User, UserSession, Workspace
from leadlight.caller import Caller
from leadlight.change_log.models import WorkspaceRevision
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.extensions import socketio

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=30)

JwtPurpose = Literal["challenge", "session"]

SELECT_CALLERS = (
    select(
        User.id.label("user_id"),
        UserSession.id.label("session_id"),
        (User.role == Role.OWNER).label("is_owner"),
        Workspace.id.label("workspace_id"),
        Workspace.time_zone,
        Workspace.currency,
        func.coalesce(WorkspaceRevision.revision, 0).label("revision"),
    )
    .join_from(UserSession, User)
    .join(Workspace, Workspace.id == User.workspace_id)
    .outerjoin(WorkspaceRevision)
    .where(UserSession.expires_at > bindparam("now"))
)
_SELECT_CALLER = SELECT_CALLERS.where(UserSession.id == bindparam("session_id"))


def encode_token(purpose: JwtPurpose, row_id: UUID, lifetime: timedelta) -> str:
    token: str = create_access_token(
        str(row_id), expires_delta=lifetime, additional_claims={"purpose": purpose}
    )
    return token


def decode_token_subject(token: str, purpose: JwtPurpose) -> UUID | None:
    """Return the row ID in `token`, or None if it is invalid, expired or has another purpose."""
    # Flask-JWT-Extended's decode_token parses the token three times, and this runs per request.
    key = jwt.Key.load(get_settings().secret_key, JWT_ALGORITHM)
    try:
        claims = jwt.decode(token, key, algorithms=[JWT_ALGORITHM])
    except jwt.PyJWTError:
        return None
    return UUID(claims["sub"]) if claims.get("purpose") == purpose else None


def add_session(user_id: UUID, lifetime: timedelta) -> UUID:
    """Add a session to the current transaction and return its ID."""
    session = UserSession(user_id=user_id, expires_at=get_current_time() + lifetime)
    db.session.add(session)
    db.session.flush()
    return session.id


def create_session(user_id: UUID) -> str:
    """Add an API session to the current transaction and return its token."""
    return encode_token("session", add_session(user_id, SESSION_LIFETIME), SESSION_LIFETIME)


def count_sessions(user_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(
            UserSession.user_id == user_id, UserSession.expires_at > get_current_time()
        )
    ).one()


def find_session_user(session_id: UUID) -> User | None:
    """Unlike `find_session_caller`, also find a user who has no workspace."""
    return db.session.scalar(
        select(User)
        .join(UserSession)
        .where(UserSession.id == session_id, UserSession.expires_at > get_current_time())
    )


def find_caller(token: str) -> Caller | None:
    session_id = decode_token_subject(token, "session")
    return None if session_id is None else find_session_caller(session_id)


def find_session_caller(session_id: UUID) -> Caller | None:
    parameters = {"session_id": session_id, "now": get_current_time()}
    row = db.session.connection().execute(_SELECT_CALLER, parameters).mappings().first()
    return None if row is None else Caller(**row)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions, commit, and disconnect their sockets on every server."""
    socket_ids = db.session.scalars(
        select(SessionSocket.socket_id).join(UserSession).where(condition)
    ).all()
    db.session.execute(delete(UserSession).where(condition))
    commit_changes()
    for socket_id in socket_ids:
        disconnect_socket(socket_id)


def disconnect_socket(socket_id: str) -> None:
    socketio.emit("session.revoked", {}, to=socket_id)
    disconnect(socket_id, namespace="/")

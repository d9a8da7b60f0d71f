"""The console's session cookie, and who may open or change what."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from apiflask import APIBlueprint
from flask import current_app, g, redirect, request, session, url_for
from werkzeug import Response

from leadlight.accounts.models import User, UserSession, Workspace
from leadlight.accounts.service import require_owner
from leadlight.accounts.sessions import (
    add_session,
    find_session_caller,
    find_session_user,
    revoke_sessions,
)
from leadlight.caller import Caller
from leadlight.database import db

CONSOLE_SESSION_LIFETIME = timedelta(hours=12)

View = TypeVar("View", bound=Callable[..., Any])

_member_views: set[Callable[..., Any]] = set()


def redirect_to(endpoint: str, **values: Any) -> Response:
    return redirect(url_for(endpoint, **values), 303)


def open_session(user: User) -> Response:
    """Sign `user` in, commit, and redirect to the page that they had asked for."""
    return_path = session.get("return_path", url_for("console.overview.show_overview"))
    session.clear()
    session["session_id"] = add_session(user.id, CONSOLE_SESSION_LIFETIME)
    db.session.commit()
    return redirect(return_path, 303)


def close_session() -> None:
    revoke_sessions(UserSession.id == session.get("session_id"))
    session.clear()


def find_signed_in_user() -> User | None:
    session_id = session.get("session_id")
    return None if session_id is None else find_session_user(session_id)


def redirect_to_sign_in() -> Response:
    if request.method == "GET":
        session["return_path"] = request.path
    return redirect_to("console.sign_in.enter_password")


def allow_members(view: View) -> View:
    """Let members POST to `view`. Every other POST in a workspace is for its owner only."""
    _member_views.add(view)
    return view


def create_workspace_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint whose every page needs a session and a workspace."""
    blueprint = APIBlueprint(name, __name__, enable_openapi=False)
    blueprint.before_request(_authorize_request)
    return blueprint


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_workspace_id() -> UUID:
    return get_caller().workspace_id


def _authorize_request() -> Response | None:
    user = find_signed_in_user()
    if user is None:
        return redirect_to_sign_in()
    caller = find_session_caller(session["session_id"])
    if caller is None:
        return redirect_to("console.onboarding.create_workspace")
    g.user = user
    g.caller = caller
    g.workspace = db.session.get_one(Workspace, caller.workspace_id)
    view = current_app.view_functions[str(request.endpoint)]
    if request.method == "POST" and view not in _member_views:
        require_owner(caller)
    return None

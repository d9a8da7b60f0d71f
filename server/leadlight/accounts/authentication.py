"""Bearer-token authentication for API blueprints."""

from typing import Any

from apiflask import APIBlueprint, HTTPError, HTTPTokenAuth
from flask import request

from leadlight.accounts.sessions import find_caller
from leadlight.caller import Caller
from leadlight.database import begin_read_only_work
from leadlight.errors import render_error

session_auth = HTTPTokenAuth(security_scheme_name="SessionToken")
session_auth.error_processor(render_error)

_authenticated_tags: set[str] = set()


def authenticate_request(token: str) -> Caller | None:
    if request.method == "GET":
        begin_read_only_work()
    return find_caller(token)


session_auth.verify_token(authenticate_request)


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    """Return a blueprint whose every route requires a session."""
    blueprint = APIBlueprint(name, __name__)
    _authenticated_tags.add(name.title())

    @blueprint.before_request
    @blueprint.auth_required(session_auth)
    def require_session() -> None:
        """Flask-HTTPAuth does the check."""

    return blueprint


def document_session_security(spec: Any) -> Any:
    """APIFlask documents an auth object that blueprints share for the first of them only."""
    error_content = {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}}
    for operations in spec["paths"].values():
        for operation in operations.values():
            if _authenticated_tags.intersection(operation["tags"]):
                operation["security"] = [{session_auth.security_scheme_name: []}]
                operation["responses"].setdefault(
                    "401", {"description": "Authentication error", "content": error_content}
                )
    return spec


def get_caller() -> Caller:
    caller = session_auth.current_user
    if not isinstance(caller, Caller):
        raise HTTPError(401)
    return caller

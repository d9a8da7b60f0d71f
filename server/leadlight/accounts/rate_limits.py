"""Limits on failed passwords and on emails. None lets a stranger lock an account out."""

from collections.abc import Callable
from hashlib import sha256
from typing import ParamSpec, TypeVar

from flask import Response, request
from flask_limiter.util import get_remote_address

from leadlight.extensions import limiter
from leadlight.text import fold_text

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def _get_account() -> str:
    body = request.get_json(force=True, silent=True) or request.form
    email = body.get("email") if isinstance(body, dict) else None
    return sha256(fold_text(str(email)[:320]).encode()).hexdigest()


def _get_account_and_address() -> str:
    return f"{get_remote_address()}:{_get_account()}"


def _is_failure(response: Response) -> bool:
    return response.status_code == 401


_limit_address = limiter.shared_limit(
    "50 per 15 minutes", scope="password-address", deduct_when=_is_failure
)
_limit_account_and_address = limiter.shared_limit(
    "10 per 15 minutes",
    scope="password-account",
    key_func=_get_account_and_address,
    deduct_when=_is_failure,
)
_limit_mail_by_address = limiter.shared_limit("30 per hour", scope="mail-address", methods=["POST"])
# A reset link outlasts this window, so a stranger who uses up the limit leaves valid links.
_limit_mail_by_account = limiter.shared_limit(
    "5 per 30 minutes", scope="mail-account", key_func=_get_account, methods=["POST"]
)


def limit_mail_requests(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Decorate a view that sends an email to the address in its `email` field."""
    return _limit_mail_by_address(_limit_mail_by_account(view))


def limit_password_failures(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Decorate a view that takes an `email` field and answers 401 to a wrong password."""
    return _limit_address(_limit_account_and_address(view))

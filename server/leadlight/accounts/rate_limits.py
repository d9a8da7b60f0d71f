"""Limits on failed passwords. No limit counts an account alone, so nobody can lock it out."""

from collections.abc import Callable
from hashlib import sha256
from typing import ParamSpec, TypeVar

from flask import Response, request
from flask_limiter.util import get_remote_address

from leadlight.extensions import limiter
from leadlight.text import fold_text

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def _get_account_and_address() -> str:
    body = request.get_json(force=True, silent=True) or request.form
    email = body.get("email") if isinstance(body, dict) else None
    return f"{get_remote_address()}:{sha256(fold_text(str(email)[:320]).encode()).hexdigest()}"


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


def limit_password_failures(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Decorate a view that takes an `email` field and answers 401 to a wrong password."""
    return _limit_address(_limit_account_and_address(view))

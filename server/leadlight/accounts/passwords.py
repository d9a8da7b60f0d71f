"""Argon2 password hashing, run in gevent's thread pool so that it blocks no other request."""

import secrets
import unicodedata
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from leadlight.thread_pool import run_in_thread_pool

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return run_in_thread_pool(_hasher.hash, _normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time for an unknown user (`password_hash` is None) as for a known one."""
    return run_in_thread_pool(
        _matches_hash, password_hash or _get_decoy_hash(), _normalize_password(password)
    )


def _normalize_password(password: str) -> str:
    return unicodedata.normalize("NFKC", password)


def _matches_hash(password_hash: str, password: str) -> bool:
    try:
        return _hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


@cache
def _get_decoy_hash() -> str:
    return hash_password(secrets.token_urlsafe())

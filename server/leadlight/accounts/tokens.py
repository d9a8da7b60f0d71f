"""Single-use tokens for emailed links and the OAuth state. Only their hashes are stored."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select

from leadlight.accounts.models import SingleUseToken, TokenPurpose
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError

TOKEN_LIFETIMES = {
    TokenPurpose.INVITATION: timedelta(days=7),
    TokenPurpose.PASSWORD_RESET: timedelta(hours=1),
    TokenPurpose.RECOVERY: timedelta(hours=24),
    TokenPurpose.OAUTH_STATE: timedelta(minutes=15),
}


class TokenExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "token_expired", "The token is unknown, used or expired")


def issue_token(purpose: TokenPurpose, email: str, workspace_id: UUID | None = None) -> str:
    """Add a token to the current transaction and return its secret."""
    secret = secrets.token_urlsafe(32)
    db.session.add(
        SingleUseToken(
            secret_hash=_hash_secret(secret),
            purpose=purpose,
            email=email,
            workspace_id=workspace_id,
            challenge=secrets.token_bytes(32),
            expires_at=get_current_time() + TOKEN_LIFETIMES[purpose],
        )
    )
    return secret


def lock_token(purpose: TokenPurpose, secret: str) -> SingleUseToken:
    """Return the unexpired token without consuming it. Deleting the row consumes it."""
    token = db.session.scalar(
        select(SingleUseToken)
        .filter_by(secret_hash=_hash_secret(secret), purpose=purpose)
        .where(SingleUseToken.expires_at > get_current_time())
        .with_for_update()
    )
    if token is None:
        raise TokenExpiredError
    return token


def delete_tokens(email: str, **filters: object) -> None:
    db.session.execute(delete(SingleUseToken).filter_by(email=email, **filters))


def _hash_secret(secret: str) -> bytes:
    return sha256(secret.encode()).digest()

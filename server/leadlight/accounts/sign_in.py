"""Two-step sign-in: a password earns a challenge token, and a passkey redeems it."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from leadlight.accounts.models import SignInChallenge, User
from leadlight.accounts.passkeys import JsonObject, create_assertion_options, verify_assertion
from leadlight.accounts.passwords import verify_password
from leadlight.accounts.sessions import decode_token_subject, encode_token
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError

CHALLENGE_LIFETIME = timedelta(minutes=5)


def start_sign_in(email: str, password: str) -> str:
    """Check the password and return a challenge token."""
    user = db.session.scalar(select(User).filter_by(email=email))
    # Return the connection to the pool during the slow hash.
    db.session.commit()
    if not verify_password(user.password_hash if user else None, password) or user is None:
        raise ApiError(401, "invalid_credentials", "The email or the password is wrong")
    challenge = SignInChallenge(
        user_id=user.id,
        challenge=secrets.token_bytes(32),
        expires_at=get_current_time() + CHALLENGE_LIFETIME,
    )
    db.session.add(challenge)
    db.session.commit()
    return encode_token("challenge", challenge.id, CHALLENGE_LIFETIME)


def create_passkey_options(challenge_token: str) -> JsonObject:
    challenge = _lock_challenge(challenge_token)
    return create_assertion_options(challenge.user_id, challenge.challenge)


def redeem_challenge(challenge_token: str, credential: JsonObject) -> User:
    """Verify the passkey assertion `credential` and consume the challenge. Does not commit."""
    challenge = _lock_challenge(challenge_token)
    verify_assertion(challenge.user_id, challenge.challenge, credential)
    db.session.delete(challenge)
    return db.session.get_one(User, challenge.user_id)


def _lock_challenge(challenge_token: str) -> SignInChallenge:
    challenge_id = decode_token_subject(challenge_token, "challenge")
    challenge = db.session.scalar(
        select(SignInChallenge).filter_by(id=challenge_id).with_for_update()
    )
    if challenge is None:
        raise ApiError(401, "challenge_expired", "The challenge token is invalid, used or expired")
    return challenge

"""Two-step sign-in: a password earns a challenge token, and a passkey redeems it."""

import base64
import secrets
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit

from sqlalchemy import select
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import PublicKeyCredentialDescriptor, UserVerificationRequirement

from leadlight.accounts.models import Passkey, SignInChallenge, User
from leadlight.accounts.passwords import verify_password
from leadlight.accounts.sessions import decode_token_subject, encode_token
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.errors import ApiError

CHALLENGE_LIFETIME = timedelta(minutes=5)


class PasskeyRejectedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "passkey_rejected", "The passkey assertion was not verified")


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


def create_passkey_options(challenge_token: str) -> dict[str, Any]:
    challenge = _lock_challenge(challenge_token)
    credential_ids = db.session.scalars(
        select(Passkey.credential_id).filter_by(user_id=challenge.user_id)
    )
    options = generate_authentication_options(
        rp_id=get_settings().passkey_rp_id,
        challenge=challenge.challenge,
        allow_credentials=[PublicKeyCredentialDescriptor(id=value) for value in credential_ids],
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def redeem_challenge(challenge_token: str, credential: dict[str, Any]) -> User:
    """Verify the passkey assertion `credential` and consume the challenge. Does not commit."""
    challenge = _lock_challenge(challenge_token)
    try:
        assertion = parse_authentication_credential_json(credential)
        passkey = db.session.scalar(
            select(Passkey).filter_by(user_id=challenge.user_id, credential_id=assertion.raw_id)
        )
        if passkey is None:
            raise PasskeyRejectedError
        verification = verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge.challenge,
            expected_rp_id=get_settings().passkey_rp_id,
            expected_origin=get_passkey_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError, TypeError) as error:
        raise PasskeyRejectedError from error
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = get_current_time()
    db.session.delete(challenge)
    return db.session.get_one(User, challenge.user_id)


def get_passkey_origins() -> list[str]:
    """Return the origins of the web console, the iOS app and each signed Android build."""
    settings = get_settings()
    public_url = urlsplit(settings.public_url)
    return [
        f"{public_url.scheme}://{public_url.netloc}",
        f"https://{settings.passkey_rp_id}",
        *map(_get_android_origin, settings.android_certificate_fingerprints),
        *settings.passkey_extra_origins,
    ]


def _get_android_origin(certificate_fingerprint: str) -> str:
    digest = bytes.fromhex(certificate_fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{base64.urlsafe_b64encode(digest).decode().rstrip('=')}"


def _lock_challenge(challenge_token: str) -> SignInChallenge:
    challenge_id = decode_token_subject(challenge_token, "challenge")
    challenge = db.session.scalar(
        select(SignInChallenge).filter_by(id=challenge_id).with_for_update()
    )
    if challenge is None:
        raise ApiError(401, "challenge_expired", "The challenge token is invalid, used or expired")
    return challenge

"""WebAuthn ceremonies, and a user's list of passkeys."""

import base64
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from webauthn import (
    generate_authentication_options,
    generate_registration_options,
    verify_authentication_response,
    verify_registration_response,
)
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from leadlight.accounts.models import Passkey, User
from leadlight.clock import get_current_time
from leadlight.config import get_origin, get_settings
from leadlight.database import db
from leadlight.errors import ApiError, require_found

JsonObject = dict[str, Any]

# py_webauthn raises the built-in errors for some malformed credentials.
_VERIFICATION_ERRORS = (WebAuthnException, ValueError, TypeError, LookupError)


class PasskeyRejectedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "passkey_rejected", "The passkey credential was not verified")


def list_passkeys(user_id: UUID) -> Sequence[Passkey]:
    statement = select(Passkey).filter_by(user_id=user_id).order_by(Passkey.created_at)
    return db.session.scalars(statement).all()


def create_registration_options(
    user_id: UUID, email: str, challenge: bytes, excluded_passkeys: Sequence[Passkey] = ()
) -> JsonObject:
    options = generate_registration_options(
        rp_id=get_settings().passkey_rp_id,
        rp_name="Leadlight",
        user_id=user_id.bytes,
        user_name=email,
        challenge=challenge,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=_build_descriptors(excluded_passkeys),
    )
    return options_to_json_dict(options)


def register_passkey(user_id: UUID, challenge: bytes, credential: JsonObject, name: str) -> None:
    """Verify the attestation `credential` and add its passkey. Does not commit."""
    try:
        verification = verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_settings().passkey_rp_id,
            expected_origin=get_passkey_origins(),
            require_user_verification=True,
        )
    except _VERIFICATION_ERRORS as error:
        raise PasskeyRejectedError from error
    if db.session.scalar(select(Passkey.id).filter_by(credential_id=verification.credential_id)):
        raise PasskeyRejectedError
    db.session.add(
        Passkey(
            user_id=user_id,
            credential_id=verification.credential_id,
            public_key=verification.credential_public_key,
            sign_count=verification.sign_count,
            name=name,
        )
    )


def create_assertion_options(user_id: UUID, challenge: bytes) -> JsonObject:
    options = generate_authentication_options(
        rp_id=get_settings().passkey_rp_id,
        challenge=challenge,
        allow_credentials=_build_descriptors(list_passkeys(user_id)),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def verify_assertion(user_id: UUID, challenge: bytes, credential: JsonObject) -> None:
    """Raise PasskeyRejectedError unless a passkey of the user signed `challenge`."""
    try:
        assertion = parse_authentication_credential_json(credential)
        passkey = db.session.scalar(
            select(Passkey).filter_by(user_id=user_id, credential_id=assertion.raw_id)
        )
        if passkey is None:
            raise PasskeyRejectedError
        verification = verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=get_settings().passkey_rp_id,
            expected_origin=get_passkey_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except _VERIFICATION_ERRORS as error:
        raise PasskeyRejectedError from error
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = get_current_time()


def remove_passkey(user_id: UUID, passkey_id: UUID) -> None:
    # The lock keeps two concurrent removals from deleting the last two passkeys.
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update())
    passkeys_by_id = {passkey.id: passkey for passkey in list_passkeys(user_id)}
    passkey = require_found(passkeys_by_id.get(passkey_id), "Passkey")
    if len(passkeys_by_id) == 1:
        raise ApiError(409, "last_passkey", "A user must keep at least one passkey")
    db.session.delete(passkey)
    db.session.commit()


def get_passkey_origins() -> list[str]:
    """Return the origins of the web console, the iOS app and each signed Android build."""
    settings = get_settings()
    return [
        get_origin(settings.public_url),
        f"https://{settings.passkey_rp_id}",
        *map(_get_android_origin, settings.android_certificate_fingerprints),
        *settings.passkey_extra_origins,
    ]


def _get_android_origin(certificate_fingerprint: str) -> str:
    digest = bytes.fromhex(certificate_fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{base64.urlsafe_b64encode(digest).decode().rstrip('=')}"


def _build_descriptors(passkeys: Sequence[Passkey]) -> list[PublicKeyCredentialDescriptor]:
    return [PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys]

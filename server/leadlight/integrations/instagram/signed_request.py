"""The `signed_request` form field of Meta's deauthorization and data deletion callbacks."""

import base64
import hmac

from pydantic import AwareDatetime, BaseModel

from leadlight.integrations.instagram.fields import ObjectId


class SignedRequest(BaseModel):
    user_id: ObjectId
    issued_at: AwareDatetime


def parse_signed_request(value: str, app_secret: str) -> SignedRequest | None:
    """Parse `<signature>.<JSON payload>`, both base64url. Return None if `value` is invalid."""
    signature, _, payload = value.partition(".")
    expected_signature = hmac.digest(app_secret.encode(), payload.encode(), "sha256")
    try:
        if not hmac.compare_digest(_decode_base64url(signature), expected_signature):
            return None
        return SignedRequest.model_validate_json(_decode_base64url(payload))
    except ValueError:
        return None


def _decode_base64url(text: str) -> bytes:
    """Meta omits the padding."""
    return base64.urlsafe_b64decode(text + "=" * (-len(text) % 4))

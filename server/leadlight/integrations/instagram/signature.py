"""The signature of a webhook delivery."""

import hmac

SIGNATURE_HEADER = "X-Hub-Signature-256"


def compute_signature(body: bytes, app_secret: str) -> str:
    return f"sha256={hmac.new(app_secret.encode(), body, 'sha256').hexdigest()}"


def is_signature_valid(body: bytes, signature: str | None, app_secret: str) -> bool:
    """Check `signature` against the raw `body`. An empty `app_secret` accepts nothing."""
    if not app_secret or not signature or not signature.isascii():
        return False
    return hmac.compare_digest(signature, compute_signature(body, app_secret))

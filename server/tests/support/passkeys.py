import json
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

from dev.authenticator import PRIVATE_KEY
from dev.settings import ACCOUNTS

USER_PRESENT_AND_VERIFIED = b"\x05"


def create_assertion(options, private_key=PRIVATE_KEY, origin=ACCOUNTS["passkey"]["origin"]):
    """Answer WebAuthn request `options` as an authenticator would."""
    client_data = json.dumps(
        {"type": "webauthn.get", "challenge": options["challenge"], "origin": origin}
    ).encode()
    rp_id_hash = sha256(options["rpId"].encode()).digest()
    authenticator_data = rp_id_hash + USER_PRESENT_AND_VERIFIED + bytes(4)
    signature = private_key.sign(
        authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
    )
    credential_id = options["allowCredentials"][0]["id"]
    return {
        "id": credential_id,
        "rawId": credential_id,
        "type": "public-key",
        "response": {
            "clientDataJSON": bytes_to_base64url(client_data),
            "authenticatorData": bytes_to_base64url(authenticator_data),
            "signature": bytes_to_base64url(signature),
        },
    }

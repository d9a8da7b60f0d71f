"""The server-side half of the software authenticator in dev/accounts.json."""

import cbor2
from cryptography.hazmat.primitives.asymmetric import ec

from dev.settings import ACCOUNTS

PRIVATE_KEY = ec.derive_private_key(int(ACCOUNTS["passkey"]["privateKeyHex"], 16), ec.SECP256R1())


def encode_public_key() -> bytes:
    """Return the COSE key: type EC2, algorithm ES256, curve P-256, x and y."""
    point = PRIVATE_KEY.public_key().public_numbers()
    return cbor2.dumps({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})

import pytest

from leadlight.integrations.instagram.signature import compute_signature, is_signature_valid

# Test case 2 of RFC 4231.
SECRET = "Jefe"
BODY = b"what do ya want for nothing?"
SIGNATURE = "sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843"


def test_accepts_hmac_sha256_of_body():
    assert is_signature_valid(BODY, SIGNATURE, SECRET)


def test_rejects_modified_body():
    assert not is_signature_valid(BODY + b" ", SIGNATURE, SECRET)


@pytest.mark.parametrize("signature", [None, "", "sha256=", "sha256=é", SIGNATURE[7:]])
def test_rejects_missing_or_malformed_signature(signature):
    assert not is_signature_valid(BODY, signature, SECRET)


def test_rejects_every_signature_when_secret_is_empty():
    assert not is_signature_valid(BODY, compute_signature(BODY, ""), "")

"""Drives the console as a browser does: with cookies, and with the tokens that its pages hold."""

import json
import re
import secrets
from hashlib import sha256

import cbor2
from flask import current_app
from webauthn.helpers import bytes_to_base64url

from dev.authenticator import encode_public_key
from dev.settings import ACCOUNTS
from leadlight.accounts.sessions import add_session
from leadlight.console.access import CONSOLE_SESSION_LIFETIME
from tests.support.passkeys import create_assertion

PASSWORD = ACCOUNTS["password"]
NEW_PASSWORD = "rye and spelt at dawn"

PRESENT_VERIFIED_AND_ATTESTED = b"\x45"


class Browser:
    def __init__(self, user=None):
        self.client = current_app.test_client()
        if user is not None:
            with self.client.session_transaction("/console") as session:
                session["session_id"] = add_session(user.id, CONSOLE_SESSION_LIFETIME)

    def get(self, path, **options):
        return self.client.get(f"/console{path}", **options)

    def post(self, path, follow_redirects=False, **fields):
        form_page = self.get("/reset-password").text
        fields["csrf_token"] = re.search(r'name="csrf_token" value="(.+?)"', form_page)[1]
        return self.client.post(f"/console{path}", data=fields, follow_redirects=follow_redirects)

    def read_passkey_options(self, path):
        return json.loads(re.search(r"data-options='(.+?)'", self.get(path).text)[1])

    def post_with_new_passkey(self, path, **fields):
        attestation = create_attestation(self.read_passkey_options(path))
        return self.post(path, credential=json.dumps(attestation), **fields)

    def post_with_passkey(self, path, assertion_options=None, **fields):
        assertion = create_assertion(self.read_passkey_options(path), **assertion_options or {})
        return self.post(path, credential=json.dumps(assertion), **fields)

    def sign_in(self, email, password):
        self.post("/sign-in", email=email, password=password)
        return self.post_with_passkey("/sign-in/passkey")

    def is_signed_in(self):
        return self.get("/sign-in").status_code == 303


def create_attestation(options, origin=ACCOUNTS["passkey"]["origin"]):
    """Answer WebAuthn creation `options` with the software authenticator's public key."""
    client_data = {"type": "webauthn.create", "challenge": options["challenge"], "origin": origin}
    credential_id = secrets.token_bytes(16)
    counter_and_aaguid = bytes(20)
    authenticator_data = b"".join(
        [
            sha256(options["rp"]["id"].encode()).digest(),
            PRESENT_VERIFIED_AND_ATTESTED,
            counter_and_aaguid,
            len(credential_id).to_bytes(2),
            credential_id,
            encode_public_key(),
        ]
    )
    attestation = cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
    return {
        "id": bytes_to_base64url(credential_id),
        "rawId": bytes_to_base64url(credential_id),
        "type": "public-key",
        "response": {
            "clientDataJSON": bytes_to_base64url(json.dumps(client_data).encode()),
            "attestationObject": bytes_to_base64url(attestation),
        },
    }


def get_link_path(text):
    return re.search(r"/console(/\S+)", text)[1]

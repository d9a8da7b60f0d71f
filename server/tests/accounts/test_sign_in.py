from datetime import timedelta

import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import ec

from dev.settings import ACCOUNTS
from dev.workspaces import create_user
from leadlight.accounts.models import Role
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from tests.support.api_client import get_error_code
from tests.support.passkeys import create_assertion

EMAIL = "maya@example.com"
PASSWORD = ACCOUNTS["password"]


@pytest.fixture
def user(workspace):
    return create_user(EMAIL, "Maya", Role.OWNER, workspace.id)


def post_password(client, email=EMAIL, password=PASSWORD, address="127.0.0.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/password", json=body, environ_base={"REMOTE_ADDR": address})


def request_challenge_headers(client):
    return {"Authorization": f"Bearer {post_password(client).json['challengeToken']}"}


def post_passkey(client, headers, **assertion_options):
    options = client.post("/auth/passkey/options", headers=headers).json
    credential = create_assertion(options, **assertion_options)
    return client.post("/auth/passkey/verify", json={"credential": credential}, headers=headers)


def test_password_and_passkey_give_a_working_session(anonymous_client, user):
    token = post_passkey(anonymous_client, request_challenge_headers(anonymous_client)).json[
        "token"
    ]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["user"]["email"] == EMAIL


def test_email_is_trimmed_and_case_insensitive(anonymous_client, user):
    assert post_password(anonymous_client, email="  Maya@Example.COM ").status_code == 200


def test_unknown_email_and_wrong_password_give_the_same_response(anonymous_client, user):
    unknown_email = post_password(anonymous_client, email="nobody@example.com")
    wrong_password = post_password(anonymous_client, password="wrong")

    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json == wrong_password.json


def test_assertion_signed_by_another_key_is_rejected(anonymous_client, user):
    headers = request_challenge_headers(anonymous_client)
    other_key = ec.generate_private_key(ec.SECP256R1())

    response = post_passkey(anonymous_client, headers, private_key=other_key)

    assert (response.status_code, get_error_code(response)) == (403, "passkey_rejected")


def test_assertion_from_another_origin_is_rejected(anonymous_client, user):
    headers = request_challenge_headers(anonymous_client)

    response = post_passkey(anonymous_client, headers, origin="https://other.example")

    assert response.status_code == 403


def test_origin_of_the_signed_android_app_is_accepted(anonymous_client, user, monkeypatch):
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprints", ["FB:FF:01"])
    headers = request_challenge_headers(anonymous_client)

    response = post_passkey(anonymous_client, headers, origin="android:apk-key-hash:-_8B")

    assert response.status_code == 200


@pytest.mark.parametrize("credential", [{}, {"id": 1}, {"id": "a", "rawId": "é", "response": {}}])
def test_malformed_credential_is_rejected(anonymous_client, user, credential):
    headers = request_challenge_headers(anonymous_client)

    response = anonymous_client.post(
        "/auth/passkey/verify", json={"credential": credential}, headers=headers
    )

    assert response.status_code == 403


def test_user_without_a_workspace_gets_no_workspace(anonymous_client):
    create_user(EMAIL, "Maya", Role.OWNER, workspace_id=None)

    response = post_passkey(anonymous_client, request_challenge_headers(anonymous_client))

    assert (response.status_code, get_error_code(response)) == (404, "no_workspace")


def test_challenge_token_is_consumed_by_a_successful_verification(anonymous_client, user):
    headers = request_challenge_headers(anonymous_client)
    post_passkey(anonymous_client, headers)

    response = anonymous_client.post("/auth/passkey/options", headers=headers)

    assert get_error_code(response) == "challenge_expired"


def test_challenge_token_expires_after_five_minutes(anonymous_client, user):
    headers = request_challenge_headers(anonymous_client)

    with time_machine.travel(get_current_time() + timedelta(minutes=5, seconds=1)):
        response = anonymous_client.post("/auth/passkey/options", headers=headers)

    assert get_error_code(response) == "challenge_expired"


def test_repeated_failures_are_rate_limited(anonymous_client, user):
    for _ in range(10):
        post_password(anonymous_client, password="wrong")

    assert get_error_code(post_password(anonymous_client)) == "rate_limited"


def test_failures_from_one_address_do_not_lock_out_another(anonymous_client, user):
    for _ in range(10):
        post_password(anonymous_client, password="wrong", address="127.0.0.2")

    assert post_password(anonymous_client).status_code == 200

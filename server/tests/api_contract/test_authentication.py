import pytest

from tests.api_contract.operations import (
    CHALLENGE_OPERATIONS,
    OPERATIONS,
    SESSION_OPERATIONS,
    build_request,
    send_request,
)

MALFORMED_AUTHORIZATIONS = [
    "Bearer",
    "Bearer a.b.c",
    "Bearer \xff\xfe",
    "Basic bWF5YTpwYXNz",
    "a=b",
]


def collect_errors(client, names, ids, **options):
    """Return the status and error code of each operation, by name."""
    responses = {name: send_request(client, build_request(name, ids), **options) for name in names}
    return {
        name: (
            response.status_code,
            response.is_json and response.json.get("error", {}).get("code"),
        )
        for name, response in responses.items()
    }


def test_session_operations_refuse_a_request_without_a_token(anonymous_client, ids):
    errors = collect_errors(anonymous_client, SESSION_OPERATIONS, ids)

    assert errors == dict.fromkeys(SESSION_OPERATIONS, (401, "session_expired"))


def test_session_operations_refuse_a_challenge_token(anonymous_client, ids, challenge_headers):
    errors = collect_errors(anonymous_client, SESSION_OPERATIONS, ids, headers=challenge_headers)

    assert errors == dict.fromkeys(SESSION_OPERATIONS, (401, "session_expired"))


def test_session_operations_refuse_a_revoked_token(client, ids):
    client.post("/auth/sign-out")

    errors = collect_errors(client, SESSION_OPERATIONS, ids)

    assert errors == dict.fromkeys(SESSION_OPERATIONS, (401, "session_expired"))


def test_challenge_operations_refuse_a_request_without_a_token(anonymous_client):
    errors = collect_errors(anonymous_client, CHALLENGE_OPERATIONS, {})

    assert errors == dict.fromkeys(CHALLENGE_OPERATIONS, (401, "challenge_expired"))


def test_challenge_operations_refuse_a_session_token(client):
    errors = collect_errors(client, CHALLENGE_OPERATIONS, {})

    assert errors == dict.fromkeys(CHALLENGE_OPERATIONS, (401, "challenge_expired"))


@pytest.mark.parametrize("authorization", MALFORMED_AUTHORIZATIONS)
@pytest.mark.parametrize("name", ["GET /me", "POST /auth/passkey/options"])
def test_malformed_authorization_header_is_refused(anonymous_client, name, authorization):
    request = build_request(name, {})

    response = send_request(anonymous_client, request, headers={"Authorization": authorization})

    assert response.status_code == 401


def test_openapi_file_states_the_token_of_each_operation():
    securities = {name: item["security"] for name, item in OPERATIONS.items() if "security" in item}

    assert securities == {
        **{name: [{"SessionToken": []}] for name in SESSION_OPERATIONS},
        **{name: [{"ChallengeToken": []}] for name in CHALLENGE_OPERATIONS},
    }

import pytest
from sqlalchemy import text

from leadlight.database import db
from tests.factories.accounts import SocialConnectionFactory
from tests.support.api_client import get_error_code
from tests.support.database import reload


def test_owner_renames_the_workspace(client, workspace):
    client.patch("/workspace", json={"name": "  Crumb Club "})

    assert reload(workspace).name == "Crumb Club"


def test_member_cannot_rename_the_workspace(member_client):
    response = member_client.patch("/workspace", json={"name": "Crumb Club"})

    assert (response.status_code, get_error_code(response)) == (403, "owner_required")


@pytest.mark.parametrize("name", ["  ", "x" * 61, "a\x00b", 7])
def test_invalid_name_is_named_in_the_error(client, name):
    response = client.patch("/workspace", json={"name": name})

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == ["name"]


def test_oversized_body_is_refused(client):
    response = client.patch("/workspace", json={"name": "x" * 2_000_000})

    assert (response.status_code, get_error_code(response)) == (413, "payload_too_large")


@pytest.mark.parametrize(("currency", "expected_digits"), [("USD", 2), ("JPY", 0), ("KWD", 3)])
def test_workspace_states_its_minor_unit_digits(client, workspace, currency, expected_digits):
    workspace.currency = currency

    assert client.get("/me").json["workspace"]["currencyDigits"] == expected_digits


def test_connections_report_each_status(client, workspace):
    SocialConnectionFactory(workspace_id=workspace.id)

    connections = client.get("/connections").json

    assert connections["social"]["status"] == "connected"
    assert connections["shop"]["status"] == "not_connected"


def test_access_token_is_encrypted_at_rest(workspace):
    connection = SocialConnectionFactory(workspace_id=workspace.id, access_token="plain-token")

    stored_value = db.session.scalar(text("SELECT access_token FROM social_connections"))

    assert "plain-token" not in stored_value
    assert reload(connection).access_token == "plain-token"

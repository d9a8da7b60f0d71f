import hmac
import json
from datetime import timedelta

import pytest
from webauthn.helpers import bytes_to_base64url

from leadlight.accounts.models import SocialAuthorization, SocialConnection
from leadlight.audience.models import Post
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType
from leadlight.inbox.models import Message
from leadlight.instagram_removal.tasks import delete_instagram_data
from tests.factories.accounts import (
    SocialAuthorizationFactory,
    SocialConnectionFactory,
    WorkspaceFactory,
)
from tests.factories.audience import PostFactory
from tests.factories.contacts import ContactFactory, TimelineEventFactory
from tests.factories.inbox import ConversationFactory, MessageFactory
from tests.factories.sales import OrderFactory
from tests.support.api_client import get_item_ids
from tests.support.database import count_rows, load_all, reload

ACCOUNT_ID = "17841000000000777"
APP_SCOPED_ID = "8001"


@pytest.fixture(autouse=True)
def connect_account(workspace):
    SocialConnectionFactory(workspace_id=workspace.id, account_id=ACCOUNT_ID)
    SocialAuthorizationFactory(
        workspace_id=workspace.id, account_id=ACCOUNT_ID, app_scoped_id=APP_SCOPED_ID
    )


def sign_request(user_id=APP_SCOPED_ID, age=timedelta(0), secret=None):
    issued_at = int((get_current_time() - age).timestamp())
    claims = {"algorithm": "HMAC-SHA256", "issued_at": issued_at, "user_id": user_id}
    payload = bytes_to_base64url(json.dumps(claims).encode())
    key = secret or get_settings().instagram_app_secret
    return f"{bytes_to_base64url(hmac.digest(key.encode(), payload.encode(), 'sha256'))}.{payload}"


def post_callback(client, name, signed_request):
    return client.post(f"/webhooks/instagram/{name}", data={"signed_request": signed_request})


def delete_data(client):
    post_callback(client, "data-deletion", sign_request())
    delete_instagram_data()


def add_instagram_data(workspace):
    conversation = ConversationFactory(workspace_id=workspace.id)
    MessageFactory(conversation=conversation)
    PostFactory(workspace_id=workspace.id)


@pytest.mark.parametrize("user_id", [APP_SCOPED_ID, ACCOUNT_ID, int(APP_SCOPED_ID)])
def test_deauthorization_disconnects_the_account(anonymous_client, client, user_id):
    post_callback(anonymous_client, "deauthorize", sign_request(user_id))

    assert client.get("/connections").json["social"]["status"] == "not_connected"


def test_deauthorization_keeps_the_data(anonymous_client, workspace):
    add_instagram_data(workspace)

    post_callback(anonymous_client, "deauthorize", sign_request())
    delete_instagram_data()

    assert count_rows(Message) == 1


def test_deauthorization_issued_before_a_reconnection_is_ignored(anonymous_client):
    post_callback(anonymous_client, "deauthorize", sign_request(age=timedelta(hours=1)))

    assert count_rows(SocialConnection) == 1


@pytest.mark.parametrize("name", ["deauthorize", "data-deletion"])
def test_wrong_signature_changes_nothing(anonymous_client, name):
    response = post_callback(anonymous_client, name, sign_request(secret="another secret"))

    assert (response.status_code, count_rows(SocialConnection)) == (401, 1)


@pytest.mark.parametrize("signed_request", ["", ".", "a.b", "é.é", "a.b.c"])
def test_malformed_request_is_unauthorized(anonymous_client, signed_request):
    assert post_callback(anonymous_client, "deauthorize", signed_request).status_code == 401


def test_unknown_user_is_acknowledged_and_changes_nothing(anonymous_client):
    response = post_callback(anonymous_client, "data-deletion", sign_request("404"))

    assert (set(response.json), count_rows(SocialConnection)) == ({"url", "confirmation_code"}, 1)


def test_deletion_erases_the_instagram_data(anonymous_client, workspace):
    add_instagram_data(workspace)

    delete_data(anonymous_client)

    models = (SocialConnection, SocialAuthorization, Contact, Message, Post)
    assert [count_rows(model) for model in models] == [0, 0, 0, 0, 0]


def test_deletion_finds_the_data_after_deauthorization(anonymous_client, workspace):
    add_instagram_data(workspace)
    post_callback(anonymous_client, "deauthorize", sign_request())

    delete_data(anonymous_client)

    assert count_rows(Message) == 0


def test_deletion_keeps_the_data_of_another_workspace(anonymous_client):
    add_instagram_data(WorkspaceFactory())

    delete_data(anonymous_client)

    assert [count_rows(model) for model in (Contact, Message, Post)] == [1, 1, 1]


def test_deletion_keeps_a_buyer_without_their_dms(anonymous_client, workspace):
    buyer = ContactFactory(workspace_id=workspace.id, email="sam@example.com")
    order = OrderFactory(contact=buyer)
    MessageFactory(conversation=ConversationFactory(contact=buyer))
    TimelineEventFactory(contact=buyer, type=TimelineEventType.DM)
    TimelineEventFactory(contact=buyer, type=TimelineEventType.ORDER)

    delete_data(anonymous_client)

    assert (reload(order).contact_id, count_rows(Message)) == (buyer.id, 0)
    assert [event.type for event in load_all(TimelineEvent)] == [TimelineEventType.ORDER]


def test_deleted_handle_is_not_searchable(anonymous_client, client, workspace):
    ContactFactory(workspace_id=workspace.id, handle="rye.and.shine", email="sam@example.com")

    delete_data(anonymous_client)

    assert get_item_ids(client.get("/contacts?query=shine")) == []


def test_repeated_request_keeps_its_confirmation_code(anonymous_client):
    first, second = (post_callback(anonymous_client, "data-deletion", sign_request()) for _ in "12")

    assert first.json == second.json


def test_status_page_follows_the_deletion(anonymous_client):
    status_url = post_callback(anonymous_client, "data-deletion", sign_request()).json["url"]
    assert "Deleting your Instagram data" in anonymous_client.get(status_url).text

    delete_instagram_data()

    assert "Your Instagram data is deleted" in anonymous_client.get(status_url).text

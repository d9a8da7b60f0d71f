from uuid import uuid4

import pytest

from leadlight.inbox.saved_replies import MAX_SAVED_REPLIES
from tests.factories.inbox import SavedReplyFactory
from tests.support.api_client import get_error_code, get_item_ids
from tests.support.sockets import get_payloads


def create_reply(client, **fields):
    body = {"id": str(uuid4()), "title": "Refunds", "text": "Hi {first_name}!", **fields}
    return client.post("/saved-replies", json=body)


def test_reply_is_shared_by_the_workspace_only(client, member_client, other_client):
    reply = create_reply(member_client).json

    assert client.get("/saved-replies").json["items"] == [reply]
    assert other_client.get("/saved-replies").json["items"] == []


def test_repeated_request_creates_one_reply(client):
    reply_id = create_reply(client).json["id"]

    create_reply(client, id=reply_id)

    assert get_item_ids(client.get("/saved-replies")) == [reply_id]


def test_edit_is_announced(client, workspace, emitted_events):
    reply = SavedReplyFactory(workspace_id=workspace.id)

    client.patch(f"/saved-replies/{reply.id}", json={"title": " Rye ", "text": "Yes"})

    [payload] = get_payloads(emitted_events, "saved_reply.updated")
    assert (payload["item"]["title"], payload["item"]["text"]) == ("Rye", "Yes")


def test_deleted_reply_is_removed_on_catch_up(client, workspace):
    reply = SavedReplyFactory(workspace_id=workspace.id)

    assert client.delete(f"/saved-replies/{reply.id}").status_code == 204
    assert client.get("/saved-replies?since=0").json["removedIds"] == [str(reply.id)]


@pytest.mark.parametrize("fields", [{"title": " "}, {"title": "x" * 41}, {"text": "é" * 501}])
def test_invalid_field_is_named(client, fields):
    assert create_reply(client, **fields).json["error"]["fields"].keys() == fields.keys()


def test_number_of_replies_is_limited(client, workspace):
    SavedReplyFactory.create_batch(MAX_SAVED_REPLIES, workspace_id=workspace.id)

    assert get_error_code(create_reply(client)) == "too_many_saved_replies"


def test_another_workspace_cannot_change_a_reply(other_client, workspace):
    reply = SavedReplyFactory(workspace_id=workspace.id)
    path = f"/saved-replies/{reply.id}"

    responses = [
        create_reply(other_client, id=str(reply.id)),
        other_client.patch(path, json={"title": "Mine", "text": "Mine"}),
        other_client.delete(path),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]

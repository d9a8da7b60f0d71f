from datetime import timedelta
from uuid import uuid4

import pytest

from leadlight.accounts.models import SocialStatus
from leadlight.inbox.models import Message
from tests.factories.inbox import ConversationFactory, MessageFactory
from tests.integrations.instagram import loopback
from tests.support.api_client import get_error_code
from tests.support.database import count_rows
from tests.support.inbox import get_only_conversation, list_messages, post_reply, retry_message
from tests.support.instagram import USER_ID
from tests.support.sockets import get_payloads


@pytest.fixture
def open_window(instagram):
    instagram.deliver_dm()


def test_reply_reaches_the_stand_in_through_the_real_client(
    instagram, open_window, client, task_queue, replace_integrations
):
    with loopback.serve_stand_in() as stand_in:
        replace_integrations(instagram=loopback.create_client(stand_in.url))
        stand_in.set_behavior(instagram.account_id, echo="never")

        post_reply(client, "Yes, it does")
        task_queue.run_all()

        [sent_message] = stand_in.list_sent_messages(instagram.account_id)
    assert (sent_message["recipientId"], sent_message["text"]) == (USER_ID, "Yes, it does")


def test_reply_is_announced_as_sending_and_then_as_sent(
    open_window, client, task_queue, emitted_events
):
    post_reply(client)
    task_queue.run_all()

    payloads = get_payloads(emitted_events, "message.out")
    assert [payload["item"]["status"] for payload in payloads] == ["sending", "sent"]


def test_reply_records_its_author(open_window, client, owner):
    message = post_reply(client).json

    assert (message["authorId"], message["authorName"]) == (str(owner.id), owner.name)


def test_reply_clears_unreplied_and_awaiting_reply(open_window, member_client):
    post_reply(member_client)

    conversation = get_only_conversation(member_client)
    assert (conversation["unreplied"], conversation["awaitingReply"]) == (False, False)


def test_repeated_request_sends_once(instagram, open_window, client, task_queue):
    message_id = str(uuid4())
    post_reply(client, id=message_id)
    task_queue.run_all()

    response = post_reply(client, id=message_id)
    task_queue.run_all()

    assert (response.status_code, response.json["status"]) == (201, "sent")
    assert len(instagram.messaging.requests) == 1


def test_id_of_a_message_in_another_workspace_is_refused(open_window, client, other_client):
    other_workspace_id = other_client.get("/me").json["workspace"]["id"]
    message = MessageFactory(conversation=ConversationFactory(workspace_id=other_workspace_id))

    assert post_reply(client, id=str(message.id)).status_code == 422


@pytest.mark.parametrize("text", ["", " \n ", "x" * 1001, "é" * 501, "a\x00b"])
def test_invalid_text_is_refused_by_name(open_window, client, text):
    response = post_reply(client, text)

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["text"])
    assert count_rows(Message) == 1


def test_text_of_exactly_1000_bytes_is_accepted(open_window, client):
    assert post_reply(client, "🍞" * 250).status_code == 201


def test_reply_is_accepted_just_before_the_window_closes(open_window, client, shift_time):
    shift_time(timedelta(hours=23, minutes=59))

    assert post_reply(client).status_code == 201


def test_reply_after_24_hours_is_stored_as_failed(instagram, open_window, client, shift_time):
    shift_time(timedelta(hours=24))

    response = post_reply(client)
    instagram.run_send_sweep()

    assert (response.status_code, get_error_code(response)) == (409, "window_closed")
    assert list_messages(client)[-1]["failureReason"] == "Window closed"
    assert get_only_conversation(client)["unreplied"] is True
    assert instagram.messaging.requests == []


def test_reply_without_a_connection_is_stored_as_failed(client, workspace):
    ConversationFactory(workspace_id=workspace.id)

    assert get_error_code(post_reply(client)) == "not_connected"
    assert list_messages(client)[-1]["failureCode"] == "not_connected"


def test_retry_after_reconnecting_sends_the_reply(instagram, open_window, client, task_queue):
    instagram.connection.status = SocialStatus.TOKEN_EXPIRED
    assert get_error_code(post_reply(client, "Yes")) == "token_expired"
    instagram.connection.status = SocialStatus.CONNECTED

    retry_message(client, list_messages(client)[-1])
    task_queue.run_all()

    assert instagram.list_sent_texts() == ["Yes"]
    assert list_messages(client)[-1]["failureCode"] is None


def test_retry_of_a_sent_message_sends_nothing(instagram, open_window, client, task_queue):
    message = post_reply(client).json
    task_queue.run_all()

    response = retry_message(client, message)
    task_queue.run_all()

    assert response.json["status"] == "sent"
    assert len(instagram.messaging.requests) == 1


def test_timeline_marks_only_the_reply_as_outbound(open_window, client, task_queue):
    post_reply(client, "Yes, it does")
    task_queue.run_all()

    contact_id = get_only_conversation(client)["contactId"]
    events = client.get(f"/contacts/{contact_id}/timeline").json["items"]

    assert {event["summary"]: event["isOutbound"] for event in events} == {
        "Sent a DM": False,
        "You replied": True,
    }

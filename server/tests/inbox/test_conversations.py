from datetime import datetime, timedelta

import pytest

from leadlight.clock import get_current_time
from leadlight.inbox.models import AutomationState, AutomationStep, Direction
from tests.factories.inbox import ConversationFactory, MessageFactory
from tests.support.api_client import get_item_ids
from tests.support.inbox import get_only_conversation, update_conversation


def create_conversation(workspace, age_hours=0, **fields):
    last_inbound_at = get_current_time() - timedelta(hours=age_hours)
    return ConversationFactory(workspace_id=workspace.id, last_inbound_at=last_inbound_at, **fields)


def list_ids(*rows):
    return [str(row.id) for row in rows]


def test_conversations_page_newest_first(client, workspace):
    conversations = [create_conversation(workspace, age_hours) for age_hours in (1, 2, 3)]

    first_page = client.get("/conversations?limit=2")
    second_page = client.get(f"/conversations?cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == list_ids(*conversations)


def test_each_row_shows_its_own_newest_message(client, workspace):
    newer, older = create_conversation(workspace, 1), create_conversation(workspace, 2)
    MessageFactory(conversation=newer)
    MessageFactory(
        conversation=newer, direction=Direction.OUT, automation_step=AutomationStep.OPENING
    )
    MessageFactory(conversation=older)

    rows = client.get("/conversations").json["items"]

    assert [row["lastMessage"]["automated"] for row in rows] == [True, False]


def test_archiving_moves_a_conversation_between_tabs(client, workspace):
    conversation = create_conversation(workspace)

    update_conversation(client, archived=True)

    assert get_item_ids(client.get("/conversations")) == []
    assert get_item_ids(client.get("/conversations?archived=true")) == list_ids(conversation)


def test_catch_up_reports_an_archived_conversation_as_removed(client, workspace):
    conversation = create_conversation(workspace)
    update_conversation(client, archived=True)

    assert client.get("/conversations?since=0").json["removedIds"] == list_ids(conversation)


def test_catch_up_includes_a_conversation_whose_contact_changed(client, workspace):
    conversation = create_conversation(workspace)
    client.patch(f"/contacts/{conversation.contact_id}", json={"name": "Sam"})

    assert get_item_ids(client.get("/conversations?since=0")) == list_ids(conversation)


def test_filter_by_automation_state(client, workspace):
    running = create_conversation(workspace, automation_state=AutomationState.RUNNING)
    create_conversation(workspace, automation_state=AutomationState.STOPPED)

    assert get_item_ids(client.get("/conversations?automationState=running")) == list_ids(running)


def test_awaiting_reply_pages_by_the_soonest_window_close(client, workspace):
    conversations = [create_conversation(workspace, age_hours) for age_hours in (23, 12, 1)]

    path = "/conversations?awaitingReply=true&limit=2"
    first_page = client.get(path)
    second_page = client.get(f"{path}&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == list_ids(*conversations)


@pytest.mark.parametrize(
    "fields",
    [{"age_hours": 24}, {"archived": True}, {"reply_requested_at": None}],
    ids=["window closed", "archived", "consumed by an automation"],
)
def test_filter_count_and_row_agree_on_what_awaits_no_reply(client, workspace, fields):
    conversation = create_conversation(workspace, **fields)

    assert get_item_ids(client.get("/conversations?awaitingReply=true")) == []
    assert client.get("/conversations/awaiting-reply").json["count"] == 0
    assert client.get(f"/conversations/{conversation.id}").json["awaitingReply"] is False


def test_summary_counts_conversations_and_names_the_next_window_close(client, workspace):
    oldest = create_conversation(workspace, 20)
    create_conversation(workspace, 2)

    summary = client.get("/conversations/awaiting-reply").json

    assert summary["count"] == 2
    closes_at = datetime.fromisoformat(summary["nextWindowClosesAt"])
    assert closes_at == oldest.last_inbound_at + timedelta(hours=24)


def test_no_reply_needed_clears_awaiting_reply_but_not_unreplied(client, workspace):
    create_conversation(workspace)

    conversation = update_conversation(client, awaitingReply=False).json

    assert (conversation["awaitingReply"], conversation["unreplied"]) == (False, True)


def test_no_reply_needed_can_be_undone(client, workspace):
    create_conversation(workspace)
    update_conversation(client, awaitingReply=False)

    assert update_conversation(client, awaitingReply=True).json["awaitingReply"] is True


def test_new_message_after_no_reply_needed_awaits_a_reply(client, instagram):
    instagram.deliver_dm()
    update_conversation(client, awaitingReply=False)

    instagram.deliver_dm()

    assert get_only_conversation(client)["awaitingReply"] is True


def test_stop_leaves_a_conversation_without_an_automation_unchanged(client, workspace):
    create_conversation(workspace)

    assert update_conversation(client, automationState="stopped").json["automationState"] == "none"


def test_app_cannot_resume_an_automation(client, workspace):
    create_conversation(workspace, automation_state=AutomationState.STOPPED)

    response = update_conversation(client, automationState="running")

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == ["automationState"]


def test_messages_page_newest_first(client, workspace):
    conversation = create_conversation(workspace)
    messages = [MessageFactory(conversation=conversation) for _ in range(3)]

    path = f"/conversations/{conversation.id}/messages?limit=2"
    first_page = client.get(path)
    second_page = client.get(f"{path}&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == list_ids(*reversed(messages))


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/conversations/{0.conversation_id}"),
        ("PATCH", "/conversations/{0.conversation_id}"),
        ("GET", "/conversations/{0.conversation_id}/messages"),
        ("POST", "/conversations/{0.conversation_id}/messages"),
        ("POST", "/messages/{0.id}/retry"),
    ],
)
def test_another_workspace_gets_404(other_client, workspace, method, path):
    message = MessageFactory(conversation=create_conversation(workspace))

    body = {"id": str(message.id), "text": "Hi!"}
    response = other_client.open(path.format(message), method=method, json=body)

    assert response.status_code == 404


def test_another_workspace_lists_no_conversations(other_client, workspace):
    create_conversation(workspace)

    assert get_item_ids(other_client.get("/conversations")) == []
    assert other_client.get("/conversations/awaiting-reply").json["count"] == 0

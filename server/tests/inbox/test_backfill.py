from datetime import timedelta

import pytest

from leadlight.clock import get_current_time
from leadlight.inbox.backfill import import_conversation
from leadlight.integrations.instagram.conversations import ConversationHistory
from leadlight.integrations.instagram.events import EchoMessage, InboundMessage
from tests.factories.automations import AutomationFactory
from tests.support.inbox import get_only_conversation, list_messages
from tests.support.instagram import USER_ID


@pytest.fixture
def history(instagram):
    def build_event(event_class, text, age_hours):
        return event_class(
            account_id=instagram.account_id,
            scoped_user_id=USER_ID,
            occurred_at=get_current_time() - timedelta(hours=age_hours),
            message_id=f"m{age_hours}",
            text=text,
        )

    messages = (build_event(EchoMessage, "Welcome!", 2), build_event(InboundMessage, "guide", 1))
    return ConversationHistory(scoped_user_id=USER_ID, username="sam.rye", messages=messages)


def test_unanswered_history_awaits_a_reply(client, workspace, history):
    import_conversation(workspace.id, history)

    conversation = get_only_conversation(client)
    assert (conversation["contact"]["handle"], conversation["awaitingReply"]) == ("sam.rye", True)


def test_repeated_import_adds_nothing(client, workspace, history):
    import_conversation(workspace.id, history)
    import_conversation(workspace.id, history)

    assert [message["text"] for message in list_messages(client)] == ["Welcome!", "guide"]


def test_keyword_in_history_starts_no_automation(instagram, workspace, history):
    AutomationFactory(workspace_id=workspace.id)

    import_conversation(workspace.id, history)
    instagram.run_send_sweep()

    assert instagram.messaging.requests == []

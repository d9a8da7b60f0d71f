from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from leadlight.accounts.sessions import find_caller
from leadlight.automations.resuming import list_stopped_conversations, resume_automation
from leadlight.automations.tasks import sweep_freebie_mail
from leadlight.inbox.sending import send_queued_messages
from leadlight.ingestion.tasks import process_instagram_deliveries
from leadlight.integrations.instagram.errors import RateLimitedError
from tests.support.api_client import get_error_code
from tests.support.database import run_concurrently
from tests.support.inbox import (
    get_only_conversation,
    list_messages,
    post_reply,
    retry_message,
    update_conversation,
)

pytestmark = pytest.mark.usefixtures("automation")


def stop_automation(client):
    update_conversation(client, automationState="stopped")


def ingest_without_sending(instagram, text):
    instagram.post_webhook(instagram.build_dm(text))
    process_instagram_deliveries()


@pytest.fixture
def resume_and_send(instagram, client, workspace):
    def run_resume():
        resume_automation(workspace.id, UUID(get_only_conversation(client)["id"]))
        sweep_freebie_mail()
        instagram.run_send_sweep()

    return run_resume


def test_manual_reply_needs_confirmation_while_running(instagram, client):
    instagram.deliver_dm("guide")

    response = post_reply(client)

    assert (response.status_code, get_error_code(response)) == (409, "automation_running")
    assert len(list_messages(client)) == 2


def test_confirmed_reply_stops_the_automation_and_replaces_its_step(instagram, client):
    ingest_without_sending(instagram, "guide")

    post_reply(client, "I’ll take it from here", stopAutomation=True)
    instagram.run_send_sweep()

    assert get_only_conversation(client)["automationState"] == "stopped"
    assert instagram.list_sent_texts() == ["I’ll take it from here"]


def test_stop_cancels_a_queued_message_for_good(instagram, client):
    instagram.deliver_comment("guide")

    stop_automation(client)
    [message] = list_messages(client)
    response = retry_message(client, message)
    instagram.run_send_sweep()

    assert (message["failureCode"], get_error_code(response)) == ("cancelled", "not_retryable")
    assert instagram.messaging.requests == []


@pytest.mark.parametrize("repetition", range(5))
def test_message_that_races_a_stop_is_either_sent_or_cancelled(instagram, client, repetition):
    instagram.deliver_comment("guide")
    conversation_id = get_only_conversation(client)["id"]
    stop = partial(
        client.patch, f"/conversations/{conversation_id}", json={"automationState": "stopped"}
    )

    run_concurrently([stop, partial(send_queued_messages, conversation_id)])

    [message] = list_messages(client)
    outcome = (message["failureCode"] or message["status"], len(instagram.messaging.requests))
    assert outcome in {("sent", 1), ("cancelled", 0)}


def test_stop_during_a_rate_limited_request_prevents_the_retry(instagram, client, shift_time):
    instagram.messaging.on_send = lambda request: stop_automation(client)
    instagram.messaging.errors = [RateLimitedError("code=4")]
    instagram.deliver_dm("guide")

    shift_time(timedelta(minutes=1))
    instagram.run_send_sweep()

    assert list_messages(client)[-1]["failureCode"] == "cancelled"
    assert len(instagram.messaging.requests) == 1


def test_stop_holds_a_queued_freebie_mail(instagram, opening_sent, client, mailer):
    ingest_without_sending(instagram, "sam@example.com")

    stop_automation(client)
    instagram.run_send_sweep()

    assert mailer.messages == []


@pytest.mark.parametrize("text", ["guide", "sam@example.com"])
def test_dm_in_a_stopped_conversation_awaits_a_reply(instagram, opening_sent, client, text):
    stop_automation(client)

    instagram.deliver_dm(text)

    conversation = get_only_conversation(client)
    assert (conversation["automationState"], conversation["awaitingReply"]) == ("stopped", True)
    assert len(instagram.messaging.requests) == 1


def test_keyword_comment_in_a_stopped_conversation_awaits_a_reply(instagram, client):
    instagram.deliver_dm("guide")
    post_reply(client, stopAutomation=True)

    instagram.deliver_comment("guide")

    assert get_only_conversation(client)["awaitingReply"] is True


def test_stopped_conversations_are_listed(instagram, opening_sent, client):
    stop_automation(client)
    instagram.deliver_comment("guide", user_id="7001")

    page = list_stopped_conversations(find_caller(client.token))

    assert [item.automation_state for item in page.items] == ["stopped"]


def test_resume_sends_the_cancelled_opening(instagram, automation, client, resume_and_send):
    instagram.deliver_comment("guide")
    stop_automation(client)

    resume_and_send()

    assert instagram.list_sent_texts() == [automation.opening_message]
    assert get_only_conversation(client)["automationState"] == "running"


def test_resume_repeats_no_step(instagram, opening_sent, client, resume_and_send):
    stop_automation(client)

    resume_and_send()

    assert len(instagram.messaging.requests) == 1


def test_resume_sends_the_held_mail(instagram, opening_sent, client, mailer, resume_and_send):
    ingest_without_sending(instagram, "sam@example.com")
    stop_automation(client)
    instagram.run_send_sweep()

    resume_and_send()

    assert len(mailer.messages) == 1
    assert get_only_conversation(client)["automationState"] == "none"


def test_follow_up_waits_for_a_resume_after_a_stop_during_the_mail(
    instagram, automation, client, mailer, resume_and_send
):
    mailer.send = lambda mail: stop_automation(client)
    instagram.deliver_dm("guide sam@example.com")
    assert instagram.messaging.requests == []

    resume_and_send()

    assert instagram.list_sent_texts() == [automation.follow_up_message]

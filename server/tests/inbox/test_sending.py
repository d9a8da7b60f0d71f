from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import update

from leadlight.accounts.models import SocialConnection, SocialStatus
from leadlight.database import db
from leadlight.inbox.send_outcomes import MAX_MANUAL_ATTEMPTS
from leadlight.inbox.send_queue import CONFIRMATION_TIMEOUT
from leadlight.inbox.sending import send_queued_messages
from leadlight.integrations.instagram import errors
from tests.support.database import reload, run_concurrently
from tests.support.inbox import (
    get_only_conversation,
    list_messages,
    list_timeline,
    post_reply,
    retry_message,
)


@pytest.fixture(autouse=True)
def open_window(instagram):
    instagram.deliver_dm()


@pytest.fixture
def send_reply(instagram, client, task_queue):
    def post_and_send(text="Yes", error_class=None):
        if error_class is not None:
            instagram.messaging.errors.append(error_class("from the test"))
        post_reply(client, text)
        task_queue.run_all()

    return post_and_send


@pytest.fixture
def sweep_after_timeout(instagram, shift_time):
    def shift_and_sweep():
        shift_time(CONFIRMATION_TIMEOUT + timedelta(seconds=1))
        instagram.run_send_sweep()

    return shift_and_sweep


def list_reply_states(client):
    """Return the failure code, or else the status, of each outbound message."""
    replies = [message for message in list_messages(client) if message["direction"] == "out"]
    return [reply["failureCode"] or reply["status"] for reply in replies]


def echo_request(instagram, request, text=None):
    instagram.deliver_echo(text or request.text, message_id=request.message_id)


def test_concurrent_workers_send_a_message_once(instagram, client):
    conversation_id = post_reply(client).json["conversationId"]

    run_concurrently([partial(send_queued_messages, conversation_id)] * 8)

    assert len(instagram.messaging.requests) == 1


def test_sweep_sends_a_message_whose_task_was_lost(instagram, client, task_queue):
    post_reply(client)
    task_queue.entries.clear()

    instagram.run_send_sweep()

    assert list_reply_states(client) == ["sent"]


def test_echo_after_the_response_leaves_one_message(instagram, client, send_reply):
    send_reply()

    echo_request(instagram, instagram.messaging.requests[0])

    assert list_reply_states(client) == ["sent"]


@pytest.mark.parametrize("echo_text", ["Yes", "Altered by Instagram"])
def test_echo_before_the_response_leaves_one_message(instagram, client, send_reply, echo_text):
    instagram.messaging.on_send = partial(echo_request, instagram, text=echo_text)

    send_reply("Yes")

    assert list_reply_states(client) == ["sent"]
    assert list_messages(client)[-1]["authorId"] is not None
    assert [event["detail"] for event in list_timeline(client)] == ["Hi!", "Yes"]


def test_echo_confirms_an_unknown_outcome(instagram, client, send_reply):
    send_reply(error_class=errors.UnknownOutcomeError)

    echo_request(instagram, instagram.messaging.requests[0])

    assert list_reply_states(client) == ["sent"]


def test_unknown_outcome_fails_without_a_resend(instagram, client, send_reply, sweep_after_timeout):
    send_reply(error_class=errors.UnknownOutcomeError)

    sweep_after_timeout()
    sweep_after_timeout()

    assert list_messages(client)[-1]["failureReason"] == "Not confirmed"
    assert len(instagram.messaging.requests) == 1


def test_message_of_a_killed_worker_is_not_resent(
    instagram, client, send_reply, sweep_after_timeout
):
    with pytest.raises(SystemExit):
        send_reply(error_class=SystemExit)

    sweep_after_timeout()

    assert list_reply_states(client) == ["not_confirmed"]
    assert len(instagram.messaging.requests) == 1


def test_late_echo_confirms_a_message_and_cancels_its_retry(
    instagram, client, send_reply, sweep_after_timeout, task_queue
):
    send_reply(error_class=errors.UnknownOutcomeError)
    sweep_after_timeout()
    retry_message(client, list_messages(client)[-1])
    task_queue.entries.clear()

    echo_request(instagram, instagram.messaging.requests[0])
    instagram.run_send_sweep()

    assert list_reply_states(client) == ["sent"]
    assert len(instagram.messaging.requests) == 1


def test_response_corrects_an_echo_that_matched_an_older_message(
    instagram, client, send_reply, sweep_after_timeout
):
    send_reply("Yes", errors.UnknownOutcomeError)
    sweep_after_timeout()
    instagram.messaging.on_send = partial(echo_request, instagram)

    send_reply("Yes")

    assert list_reply_states(client) == ["not_confirmed", "sent"]


def test_same_text_typed_in_instagram_hours_later_is_a_new_message(
    instagram, client, send_reply, sweep_after_timeout, shift_time
):
    send_reply("Yes", errors.UnknownOutcomeError)
    sweep_after_timeout()

    shift_time(timedelta(hours=2))
    instagram.deliver_echo("Yes")

    assert list_reply_states(client) == ["not_confirmed", "sent"]


@pytest.mark.parametrize("error_class", [errors.RateLimitedError, errors.ConnectionFailedError])
def test_transient_error_is_retried_in_order(
    instagram, client, send_reply, sweep_after_timeout, error_class
):
    send_reply("first", error_class)
    send_reply("second")

    sweep_after_timeout()

    assert instagram.list_sent_texts() == ["first", "first", "second"]
    assert list_reply_states(client) == ["sent", "sent"]


def test_persistent_rate_limit_fails_the_reply(instagram, client, send_reply, sweep_after_timeout):
    instagram.messaging.errors = [errors.RateLimitedError("code=4")] * MAX_MANUAL_ATTEMPTS
    send_reply()

    for _ in range(MAX_MANUAL_ATTEMPTS):
        sweep_after_timeout()

    assert list_reply_states(client) == ["rate_limited"]


@pytest.mark.parametrize(
    ("error_class", "expected_code", "expected_status"),
    [
        (errors.WindowClosedError, "window_closed", SocialStatus.CONNECTED),
        (errors.PermanentError, "rejected", SocialStatus.CONNECTED),
        (errors.TokenInvalidError, "token_expired", SocialStatus.TOKEN_EXPIRED),
        (errors.AccessDeniedError, "access_denied", SocialStatus.ACCESS_DENIED),
    ],
)
def test_refusal_fails_the_reply_and_updates_the_connection(
    instagram, client, send_reply, error_class, expected_code, expected_status
):
    send_reply(error_class=error_class)

    assert list_reply_states(client) == [expected_code]
    assert reload(instagram.connection).status == expected_status


def test_conversation_awaits_a_reply_again_after_a_failure(client, send_reply):
    send_reply(error_class=errors.PermanentError)

    assert get_only_conversation(client)["awaitingReply"] is True


def test_successful_send_clears_access_denied(instagram, send_reply):
    send_reply(error_class=errors.AccessDeniedError)

    send_reply()

    assert reload(instagram.connection).status == SocialStatus.CONNECTED


def test_error_for_a_replaced_token_leaves_the_connection_alone(instagram, send_reply):
    def replace_token():
        db.session.execute(update(SocialConnection).values(access_token="new-token"))
        db.session.commit()

    instagram.messaging.on_send = lambda request: run_concurrently([replace_token])

    send_reply(error_class=errors.TokenInvalidError)

    assert reload(instagram.connection).status == SocialStatus.CONNECTED


def test_window_that_closes_in_the_queue_fails_the_reply(instagram, client, shift_time):
    post_reply(client)

    shift_time(timedelta(hours=24))
    instagram.run_send_sweep()

    assert list_reply_states(client) == ["window_closed"]
    assert instagram.messaging.requests == []

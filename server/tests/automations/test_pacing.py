from datetime import timedelta
from functools import partial

import pytest

from leadlight.accounts.models import SocialStatus
from leadlight.inbox import pacing
from leadlight.inbox.models import Conversation, Message, MessageStatus
from leadlight.inbox.send_queue import MAX_PRIVATE_REPLIES_PER_SWEEP
from leadlight.inbox.sending import send_queued_messages
from leadlight.integrations.instagram import errors
from tests.support.database import count_rows, load_all, reload, run_concurrently
from tests.support.inbox import get_only_conversation, list_messages, list_timeline, retry_message

pytestmark = pytest.mark.usefixtures("automation")


@pytest.fixture
def set_hourly_limit(monkeypatch):
    return partial(monkeypatch.setattr, pacing, "PRIVATE_REPLY_LIMIT")


def deliver_comments(instagram, count):
    for number in range(count):
        instagram.deliver_comment("guide", user_id=f"700{number}", comment_id=f"c{number}")


def get_queue_indicators(client):
    [lead] = client.get("/leads").json["items"]
    return get_only_conversation(client)["openingQueued"], lead["lastEvent"]["summary"]


def test_lead_and_conversation_say_whether_the_opening_dm_is_queued(instagram, client):
    instagram.deliver_comment("guide")
    assert get_queue_indicators(client) == (True, "Opening DM queued")

    instagram.run_send_sweep()
    assert get_queue_indicators(client) == (False, "Opening DM sent")


def test_one_sweep_answers_only_the_oldest_comments(instagram):
    deliver_comments(instagram, MAX_PRIVATE_REPLIES_PER_SWEEP + 1)

    instagram.run_send_sweep()

    comment_ids = [request.comment_id for request in instagram.messaging.requests]
    assert comment_ids == [f"c{number}" for number in range(MAX_PRIVATE_REPLIES_PER_SWEEP)]


def test_replies_over_the_limit_wait_for_the_next_hour(instagram, set_hourly_limit, shift_time):
    set_hourly_limit(2)
    deliver_comments(instagram, 3)
    instagram.run_send_sweep()

    shift_time(timedelta(minutes=59))
    instagram.run_send_sweep()
    assert len(instagram.messaging.requests) == 2

    shift_time(timedelta(minutes=2))
    instagram.run_send_sweep()
    assert len(instagram.messaging.requests) == 3


def test_concurrent_workers_stay_within_the_limit(instagram, set_hourly_limit):
    set_hourly_limit(2)
    deliver_comments(instagram, 6)

    run_concurrently([partial(send_queued_messages, str(row.id)) for row in load_all(Conversation)])

    assert len(instagram.messaging.requests) == 2


def test_dm_releases_a_queued_opening_from_the_limit(instagram, automation, set_hourly_limit):
    set_hourly_limit(0)
    instagram.deliver_comment("guide")

    instagram.deliver_dm("Hello?")

    [request] = instagram.messaging.requests
    assert (request.comment_id, request.text) == (None, automation.opening_message)


def test_email_cancels_an_opening_that_is_still_queued(instagram, automation, set_hourly_limit):
    set_hourly_limit(0)
    instagram.deliver_comment("guide")

    instagram.deliver_dm("sam@example.com")

    assert instagram.list_sent_texts() == [automation.follow_up_message]


def test_rate_limited_opening_is_sent_later(instagram, client, shift_time):
    instagram.messaging.errors = [errors.RateLimitedError("code=613")]
    instagram.deliver_comment("guide")
    instagram.run_send_sweep()

    shift_time(timedelta(seconds=3))
    instagram.run_send_sweep()

    assert [message["status"] for message in list_messages(client)] == ["sent"]


def test_openings_wait_for_an_expired_token_to_be_replaced(instagram, shift_time):
    instagram.messaging.errors = [errors.TokenInvalidError("code=190")]
    deliver_comments(instagram, 3)
    instagram.run_send_sweep()
    shift_time(timedelta(days=2))
    instagram.run_send_sweep()
    assert len(instagram.messaging.requests) == 1

    reload(instagram.connection).status = SocialStatus.CONNECTED
    instagram.run_send_sweep()

    assert count_rows(Message, status=MessageStatus.SENT) == 3


def test_rejected_opening_is_shown_and_can_be_retried(instagram, client):
    instagram.messaging.errors = [errors.PermanentError("code=551")]
    instagram.deliver_comment("guide")
    instagram.run_send_sweep()
    assert list_timeline(client)[-1]["summary"] == "Opening DM not sent"

    retry_message(client, list_messages(client)[0])
    instagram.run_send_sweep()

    assert list_timeline(client)[-1]["summary"] == "Opening DM sent"

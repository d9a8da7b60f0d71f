from datetime import timedelta

from leadlight.accounts.models import SocialStatus
from leadlight.inbox.profiles import PROFILE_MAX_AGE, RETRY_DELAY
from leadlight.inbox.tasks import sweep_profile_fetches
from leadlight.integrations.instagram.errors import (
    PermanentError,
    RateLimitedError,
    TokenInvalidError,
)
from tests.support.database import reload
from tests.support.inbox import get_only_conversation


def run_sweep_after_retry_delay(shift_time, task_queue):
    shift_time(RETRY_DELAY)
    sweep_profile_fetches()
    task_queue.run_all()


def test_first_dm_fetches_the_profile(instagram, client):
    instagram.deliver_dm()

    contact = get_only_conversation(client)["contact"]
    assert (contact["handle"], contact["name"]) == ("sam.bakes", "Sam Rivera")


def test_profile_is_fetched_again_only_when_it_is_stale(instagram, shift_time):
    instagram.deliver_dm()
    instagram.deliver_dm()

    shift_time(PROFILE_MAX_AGE + timedelta(minutes=1))
    instagram.deliver_dm()

    assert instagram.messaging.profile_request_count == 2


def test_rate_limited_fetch_is_retried(instagram, client, shift_time, task_queue):
    instagram.messaging.profile_error = RateLimitedError("code=4")
    instagram.deliver_dm()

    instagram.messaging.profile_error = None
    run_sweep_after_retry_delay(shift_time, task_queue)

    assert get_only_conversation(client)["contact"]["handle"] == "sam.bakes"


def test_refused_fetch_is_not_retried(instagram, shift_time, task_queue):
    instagram.messaging.profile_error = PermanentError("code=230")
    instagram.deliver_dm()

    run_sweep_after_retry_delay(shift_time, task_queue)

    assert instagram.messaging.profile_request_count == 1


def test_invalid_token_during_a_fetch_marks_the_connection(instagram):
    instagram.messaging.profile_error = TokenInvalidError("code=190")

    instagram.deliver_dm()

    assert reload(instagram.connection).status == SocialStatus.TOKEN_EXPIRED

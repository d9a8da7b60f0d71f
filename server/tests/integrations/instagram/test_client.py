import logging
import socket
import traceback
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dev.instagram_payloads import generate_comment_id, generate_object_id
from dev.stand_ins.instagram import insights as stand_in_insights
from dev.stand_ins.instagram.media import SAMPLE_POSTS, compute_media_metrics
from leadlight.audience.period import get_last_complete_day
from leadlight.integrations.instagram import errors
from leadlight.integrations.instagram.events import EchoMessage, InboundMessage
from leadlight.integrations.instagram.insights import DayInsights, MediaInsights
from leadlight.integrations.instagram.messaging import Profile
from leadlight.integrations.instagram.oauth import Account
from tests.integrations.instagram.loopback import APP_SECRET, create_client, serve_stand_in

USER_ID = "5614200"
REDIRECT_URI = "https://leadlight.example/callback"


@pytest.fixture(scope="module")
def stand_in():
    with serve_stand_in() as server:
        yield server


@pytest.fixture(scope="module")
def instagram(stand_in):
    return create_client(stand_in.url)


@pytest.fixture
def account_id():
    return generate_object_id()


@pytest.fixture
def token(account_id):
    return f"token-{account_id}"


def authorize_account(instagram, account_id):
    form = {"decision": "allow", "account_id": account_id, "username": "rye.and.shine"}
    response = httpx.post(instagram.oauth.build_authorize_url(REDIRECT_URI, "state"), data=form)
    return httpx.URL(response.headers["Location"]).params["code"]


def test_sends_message(instagram, stand_in, account_id, token):
    result = instagram.messaging.send_message(token, account_id, USER_ID, "Grüße 🍞")

    [message] = stand_in.list_sent_messages(account_id)
    assert (message["recipientId"], message["text"]) == (USER_ID, "Grüße 🍞")
    assert result.message_id == message["messageId"]


def test_echo_has_id_of_send_response(instagram, stand_in, account_id, token):
    stand_in.set_behavior(account_id, echo="before_response")

    result = instagram.messaging.send_message(token, account_id, USER_ID, "Hi")

    [echo] = [event for event in stand_in.webhook_events if event.account_id == account_id]
    assert (type(echo), echo.message_id) == (EchoMessage, result.message_id)


def test_private_reply_reaches_comment_author(instagram, account_id, token):
    comment_id = generate_comment_id(USER_ID)

    result = instagram.messaging.send_private_reply(token, account_id, comment_id, "Hi")

    assert result.scoped_user_id == USER_ID


def test_second_private_reply_fails_permanently(instagram, account_id, token):
    instagram.messaging.send_private_reply(token, account_id, "c1", "Hi")

    with pytest.raises(errors.PermanentError):
        instagram.messaging.send_private_reply(token, account_id, "c1", "Hi")


@pytest.mark.parametrize(
    ("error_name", "expected_class"),
    [
        ("window_closed", errors.WindowClosedError),
        ("token_expired", errors.TokenInvalidError),
        ("access_denied", errors.AccessDeniedError),
        ("contact_unavailable", errors.PermanentError),
        ("rate_limited", errors.RateLimitedError),
        ("server_error", errors.UnknownOutcomeError),
    ],
)
def test_raises_classified_error(
    instagram, stand_in, account_id, token, error_name, expected_class
):
    stand_in.set_behavior(account_id, error=error_name)

    with pytest.raises(expected_class):
        instagram.messaging.send_message(token, account_id, USER_ID, "Hi")


def test_timeout_has_unknown_outcome(stand_in, account_id, token):
    stand_in.set_behavior(account_id, delaySeconds=2, deliversFirst=True)
    instagram = create_client(stand_in.url, timeout_seconds=0.3)

    with pytest.raises(errors.UnknownOutcomeError):
        instagram.messaging.send_message(token, account_id, USER_ID, "Hi")


def test_refused_connection_is_reported_as_not_sent(account_id, token):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        instagram = create_client(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(errors.ConnectionFailedError):
            instagram.messaging.send_message(token, account_id, USER_ID, "Hi")


def test_fetches_profile_without_name_or_picture(instagram, stand_in, token):
    httpx.post(f"{stand_in.url}/control/profiles", json={"id": "77", "username": "sam"})

    assert instagram.messaging.fetch_profile(token, "77") == Profile("sam", None, None)


def test_oauth_flow_identifies_account(instagram, account_id):
    code = authorize_account(instagram, account_id)

    token = instagram.oauth.extend_token(instagram.oauth.exchange_code(f"{code}#_", REDIRECT_URI))

    account = instagram.oauth.fetch_account(token.access_token)
    assert account == Account(account_id, f"app-scoped-{account_id}", "rye.and.shine")


def test_reused_authorization_code_fails_permanently(instagram, account_id):
    code = authorize_account(instagram, account_id)
    instagram.oauth.exchange_code(code, REDIRECT_URI)

    with pytest.raises(errors.PermanentError):
        instagram.oauth.exchange_code(code, REDIRECT_URI)


def test_refreshed_token_lasts_60_days(instagram, token):
    refreshed_token = instagram.oauth.refresh_token(token)

    assert (refreshed_token.expires_at - datetime.now(UTC)).days == 59


def test_subscribes_to_messages_and_comments(instagram, stand_in, account_id, token):
    instagram.oauth.subscribe_to_webhooks(token)

    response = httpx.get(f"{stand_in.url}/control/subscriptions", params={"accountId": account_id})
    assert {"messages", "comments"} <= set(response.json()["items"])


def test_secrets_appear_in_neither_log_nor_traceback(instagram, caplog):
    caplog.set_level(logging.INFO, logger="httpx")
    expired_token = f"expired-{generate_object_id()}"

    with pytest.raises(errors.TokenInvalidError) as raised:
        instagram.oauth.extend_token(expired_token)

    messages = [record.getMessage() for record in caplog.records if record.name == "httpx"]
    output = "".join(messages + traceback.format_exception(raised.value))
    assert "HTTP Request" in output
    assert expired_token not in output
    assert APP_SECRET not in output


def test_lists_conversation_messages_chronologically(instagram, account_id, token):
    _, history = instagram.conversations.iterate_recent_conversations(token, account_id, 2, 0)

    assert [type(item) for item in history.messages] == [
        InboundMessage,
        EchoMessage,
        InboundMessage,
    ]
    assert history.messages[0].occurred_at < history.messages[-1].occurred_at


def test_skips_unreadable_conversation(instagram, stand_in, account_id, token):
    stand_in.set_behavior(account_id, pathContains="conversation-0", error="server_error")

    histories = instagram.conversations.iterate_recent_conversations(token, account_id, 10, 0)

    assert len(list(histories)) == 2


def test_fetches_day_insights(instagram, account_id, token):
    day = get_last_complete_day()
    metrics = stand_in_insights.compute_day_metrics(day)

    assert instagram.insights.fetch_day_insights(token, account_id, day) == DayInsights(
        reach=metrics["reach"],
        views=metrics["views"],
        engagements=metrics["total_interactions"],
        link_taps=metrics["profile_links_taps"],
    )


def test_day_without_data_has_no_values(instagram, account_id, token):
    day = get_last_complete_day() + timedelta(days=2)

    insights = instagram.insights.fetch_day_insights(token, account_id, day)

    assert insights == DayInsights(None, None, None, None)


def test_follower_change_subtracts_unfollows(instagram, account_id, token):
    day = get_last_complete_day()
    previous_count = stand_in_insights.compute_follower_count(day - timedelta(days=1))

    change = instagram.insights.fetch_follower_change(token, account_id, day)

    assert previous_count + change == instagram.insights.fetch_follower_count(token)


def test_iterates_media_across_pages(instagram, token):
    media = list(instagram.insights.iterate_media(token))

    assert [(item.is_reel, item.caption) for item in media] == [
        (post.is_reel, post.caption) for post in SAMPLE_POSTS
    ]


def test_fetches_media_insights(instagram, token):
    media_id = next(instagram.insights.iterate_media(token)).media_id
    metrics = compute_media_metrics(media_id)

    assert instagram.insights.fetch_media_insights(token, media_id) == MediaInsights(
        metrics["views"], metrics["reach"], metrics["saved"], metrics["shares"]
    )

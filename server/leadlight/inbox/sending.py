"""Delivering queued messages to Instagram, in order and at most once.

A worker commits its claim before the request. If the outcome is unknown, the message stays
claimed until its echo arrives or it fails as `not_confirmed`. Only a user sends it again.
"""

import logging
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from leadlight.accounts.models import SocialConnection
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.database import db, take_advisory_lock
from leadlight.inbox.connection import (
    find_connection_failure,
    record_connection_error,
    record_connection_success,
)
from leadlight.inbox.conversations import find_and_lock_conversation
from leadlight.inbox.messages import find_message, mark_failed
from leadlight.inbox.models import IS_SENDING, Conversation, FailureCode, Message
from leadlight.inbox.pacing import count_available_private_replies
from leadlight.inbox.reply_window import is_reply_window_open
from leadlight.inbox.send_outcomes import record_send_error, record_send_success
from leadlight.integrations.container import get_integrations
from leadlight.integrations.instagram.errors import InstagramError
from leadlight.integrations.instagram.messaging import SentMessage
from leadlight.jobs import celery_app

logger = logging.getLogger(__name__)

CONNECTION_CHECK_INTERVAL = timedelta(seconds=30)


@dataclass(frozen=True)
class _Claim:
    connection: SocialConnection
    social_user_id: str
    message_id: UUID
    comment_id: str | None
    text: str


@celery_app.task
def send_queued_messages(conversation_id: str) -> None:
    while True:
        claim = _claim_next_message(UUID(conversation_id))
        commit_changes()
        if claim is None:
            return
        _record_outcome(UUID(conversation_id), claim, _send_message(claim))
        commit_changes()


def find_send_failure(
    conversation: Conversation, message: Message, connection: SocialConnection | None
) -> FailureCode | None:
    """Return why `message` cannot be sent now. A private reply needs no open window."""
    if message.comment_id is None and not is_reply_window_open(conversation):
        return FailureCode.WINDOW_CLOSED
    return find_connection_failure(connection)


def _claim_next_message(conversation_id: UUID) -> _Claim | None:
    """Claim the oldest unsent message under the conversation's lock, which a stop also takes."""
    conversation = find_and_lock_conversation(Conversation.id == conversation_id)
    message = find_message(Message.conversation_id == conversation_id, IS_SENDING)
    now = get_current_time()
    if conversation is None or message is None:
        return None
    if message.next_attempt_at is None or message.next_attempt_at > now:
        return None

    connection = db.session.get(SocialConnection, message.workspace_id, populate_existing=True)
    social_user_id = conversation.contact.social_user_id
    failure_code = find_send_failure(conversation, message, connection)
    if failure_code is not None or connection is None or social_user_id is None:
        _postpone_or_fail(conversation, message, failure_code or FailureCode.REJECTED)
        return None
    if message.comment_id is not None:
        take_advisory_lock(f"private_replies:{message.workspace_id}")
        if count_available_private_replies(message.workspace_id) == 0:
            return None

    message.next_attempt_at = None
    message.claimed_at = now
    message.attempt_count += 1
    return _Claim(connection, social_user_id, message.id, message.comment_id, message.text)


def _postpone_or_fail(
    conversation: Conversation, message: Message, failure_code: FailureCode
) -> None:
    """An automated message waits for the account to be connected again."""
    is_disconnected = failure_code in {FailureCode.NOT_CONNECTED, FailureCode.TOKEN_EXPIRED}
    if is_disconnected and message.automation_step is not None:
        message.next_attempt_at = get_current_time() + CONNECTION_CHECK_INTERVAL
    else:
        mark_failed(conversation, message, failure_code)


def _send_message(claim: _Claim) -> SentMessage | InstagramError:
    messaging = get_integrations().instagram.messaging
    access_token, account_id = claim.connection.access_token, claim.connection.account_id
    try:
        if claim.comment_id is None:
            return messaging.send_message(
                access_token, account_id, claim.social_user_id, claim.text
            )
        return messaging.send_private_reply(access_token, account_id, claim.comment_id, claim.text)
    except InstagramError as error:
        logger.warning("Sending message %s failed: %s", claim.message_id, error)
        return error


def _record_outcome(
    conversation_id: UUID, claim: _Claim, outcome: SentMessage | InstagramError
) -> None:
    conversation = find_and_lock_conversation(Conversation.id == conversation_id)
    message = find_message(Message.id == claim.message_id)
    if conversation is None or message is None:
        return
    if isinstance(outcome, SentMessage):
        record_send_success(conversation, message, outcome.message_id)
        record_connection_success(claim.connection)
    else:
        record_send_error(conversation, message, outcome)
        record_connection_error(claim.connection, outcome)

"""The periodic scan of the send queue. It also recovers from a lost task or a killed worker."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from leadlight.accounts.models import SocialConnection
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.connection import FAILURES_BY_STATUS
from leadlight.inbox.conversations import find_and_lock_conversation
from leadlight.inbox.messages import find_message, mark_failed
from leadlight.inbox.models import IS_PRIVATE_REPLY, IS_SENDING, Conversation, FailureCode, Message
from leadlight.inbox.pacing import count_available_private_replies
from leadlight.inbox.sending import send_queued_messages
from leadlight.jobs import enqueue_task

CONFIRMATION_TIMEOUT = timedelta(seconds=30)
MAX_MESSAGES_PER_SWEEP = 100
# A burst of comments is answered at this rate per workspace, so that replies never wait for it.
MAX_PRIVATE_REPLIES_PER_SWEEP = 5


def enqueue_due_messages() -> None:
    conversation_ids = [*_find_due_conversation_ids(MAX_MESSAGES_PER_SWEEP, ~IS_PRIVATE_REPLY)]
    for workspace_id in _find_workspaces_with_private_replies():
        limit = min(count_available_private_replies(workspace_id), MAX_PRIVATE_REPLIES_PER_SWEEP)
        conversation_ids += _find_due_conversation_ids(
            limit, IS_PRIVATE_REPLY, Message.workspace_id == workspace_id
        )
    for conversation_id in dict.fromkeys(conversation_ids):
        enqueue_task(send_queued_messages, str(conversation_id))


def fail_unconfirmed_messages() -> None:
    is_overdue = (
        IS_SENDING
        & Message.next_attempt_at.is_(None)
        & (Message.claimed_at < get_current_time() - CONFIRMATION_TIMEOUT)
    )
    rows = db.session.execute(select(Message.id, Message.conversation_id).where(is_overdue)).all()
    for message_id, conversation_id in rows:
        conversation = find_and_lock_conversation(Conversation.id == conversation_id)
        message = find_message(Message.id == message_id, is_overdue)
        if conversation is not None and message is not None:
            mark_failed(conversation, message, FailureCode.NOT_CONFIRMED)
        commit_changes()


def _find_due_conversation_ids(limit: int, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    return db.session.scalars(
        select(Message.conversation_id)
        .where(IS_SENDING, Message.next_attempt_at <= get_current_time(), *conditions)
        .order_by(Message.sent_at)
        .limit(limit)
    ).all()


def _find_workspaces_with_private_replies() -> Sequence[UUID]:
    return db.session.scalars(
        select(SocialConnection.workspace_id).where(
            SocialConnection.status.not_in(FAILURES_BY_STATUS),
            exists().where(
                Message.workspace_id == SocialConnection.workspace_id, IS_SENDING, IS_PRIVATE_REPLY
            ),
        )
    ).all()

"""A message's state transitions. The caller holds the conversation's lock and commits."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select

from leadlight.change_log.service import record_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.message_timeline import save_message_event, update_message_event
from leadlight.inbox.models import (
    IS_AUTOMATED,
    IS_SENDING,
    AutomationState,
    AutomationStep,
    Conversation,
    Direction,
    FailureCode,
    Message,
    MessageStatus,
)
from leadlight.inbox.queries import CONVERSATION, MESSAGE


def find_message(*conditions: ColumnElement[bool]) -> Message | None:
    """Return the oldest matching message, with its current values."""
    statement = select(Message).where(*conditions).order_by(Message.sent_at, Message.id).limit(1)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def find_message_by_external_id(workspace_id: UUID, external_id: str) -> Message | None:
    return find_message(Message.workspace_id == workspace_id, Message.external_id == external_id)


def list_queued_automated_messages(conversation: Conversation) -> Sequence[Message]:
    statement = select(Message).where(
        Message.conversation_id == conversation.id,
        IS_AUTOMATED,
        IS_SENDING,
        Message.next_attempt_at.is_not(None),
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def add_message(conversation: Conversation, **values: object) -> Message:
    """Add a message without flushing it."""
    defaults = {"id": uuid4(), "attachments": [], "is_unsent": False}
    message = Message(
        workspace_id=conversation.workspace_id, conversation_id=conversation.id, **defaults | values
    )
    db.session.add(message)
    return message


def queue_message(conversation: Conversation, message: Message) -> None:
    """Queue a new or failed outbound message as the conversation's newest."""
    message.status = MessageStatus.SENDING
    message.failure_code = None
    message.attempt_count = 0
    message.sent_at = message.next_attempt_at = get_current_time()
    record_message_change(conversation, message)
    if message.comment_id is not None:
        # A private reply can wait for hours, so the lead's card says that it is queued.
        save_message_event(conversation.contact, message)


def mark_sent(conversation: Conversation, message: Message, external_id: str) -> None:
    message.external_id = external_id
    if message.comment_id is not None and message.claimed_at is not None:
        # A private reply may have been queued hours ago.
        message.sent_at = message.claimed_at
    _finish_sending(conversation, message, MessageStatus.SENT, failure_code=None)
    save_message_event(conversation.contact, message)


def mark_failed(conversation: Conversation, message: Message, failure_code: FailureCode) -> None:
    _finish_sending(conversation, message, MessageStatus.FAILED, failure_code)
    update_message_event(conversation.contact, message)


def cancel_queued_automated_messages(conversation: Conversation) -> None:
    for message in list_queued_automated_messages(conversation):
        mark_failed(conversation, message, FailureCode.CANCELLED)


def record_message_change(conversation: Conversation, message: Message) -> None:
    """Update the conversation for a message that is new, or has a new status or time."""
    conversation.last_message_at = max(conversation.last_message_at, message.sent_at)
    if message.direction == Direction.OUT and message.automation_step is None:
        update_last_reply_time(conversation)
    record_change(conversation.workspace_id, MESSAGE, message.id, f"message.{message.direction}")
    record_change(conversation.workspace_id, CONVERSATION, conversation.id)


def update_last_reply_time(conversation: Conversation) -> None:
    """A reply that fails stops counting, so its conversation awaits a reply again."""
    conversation.last_reply_at = db.session.scalar(
        select(func.max(Message.sent_at)).where(
            Message.conversation_id == conversation.id,
            Message.direction == Direction.OUT,
            Message.status != MessageStatus.FAILED,
            ~IS_AUTOMATED,
        )
    )


def _finish_sending(
    conversation: Conversation,
    message: Message,
    status: MessageStatus,
    failure_code: FailureCode | None,
) -> None:
    message.status = status
    message.failure_code = failure_code
    message.next_attempt_at = None
    record_message_change(conversation, message)
    if _ends_automation(conversation, message):
        conversation.automation_state = AutomationState.NONE


def _ends_automation(conversation: Conversation, message: Message) -> bool:
    """A follow-up is the last step, unless another automation has started since."""
    if message.automation_step != AutomationStep.FOLLOW_UP:
        return False
    later_step = find_message(
        Message.conversation_id == conversation.id, Message.sent_at > message.sent_at, IS_AUTOMATED
    )
    return conversation.automation_state == AutomationState.RUNNING and later_step is None

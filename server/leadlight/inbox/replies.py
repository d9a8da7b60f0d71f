"""The replies that a user sends or retries."""

from uuid import UUID

from leadlight.accounts.models import SocialConnection
from leadlight.caller import Caller
from leadlight.change_log.service import commit_changes
from leadlight.database import db
from leadlight.errors import ApiError, InvalidFieldError, require_found
from leadlight.inbox.conversations import (
    find_and_lock_conversation,
    lock_conversation,
    stop_automation,
)
from leadlight.inbox.messages import add_message, find_message, mark_failed, queue_message
from leadlight.inbox.models import (
    AutomationState,
    AutomationStep,
    Conversation,
    Direction,
    FailureCode,
    Message,
    MessageStatus,
)
from leadlight.inbox.queries import load_messages
from leadlight.inbox.schemas import MessageCreate, MessageResponse, MessageRetry
from leadlight.inbox.sending import find_send_failure, send_queued_messages
from leadlight.jobs import enqueue_task


def send_reply(caller: Caller, conversation_id: UUID, request: MessageCreate) -> MessageResponse:
    """A repeated request returns the stored message and sends nothing."""
    conversation = lock_conversation(caller.workspace_id, conversation_id)
    if stored_message := db.session.get(Message, request.id):
        if stored_message.conversation_id != conversation_id:
            raise InvalidFieldError("id", "is the ID of a message in another conversation")
        return _load_response(stored_message)
    connection = db.session.get(SocialConnection, caller.workspace_id)
    message = add_message(
        conversation,
        id=request.id,
        direction=Direction.OUT,
        text=request.text,
        author_id=caller.user_id,
    )
    return _submit_message(conversation, message, connection, request)


def retry_message(caller: Caller, message_id: UUID, request: MessageRetry) -> MessageResponse:
    conversation = find_and_lock_conversation(
        Conversation.id == Message.conversation_id,
        Message.id == message_id,
        Message.workspace_id == caller.workspace_id,
    )
    conversation = require_found(conversation, "Message")
    message = require_found(find_message(Message.id == message_id), "Message")
    if message.status != MessageStatus.FAILED:
        return _load_response(message)
    if message.automation_step is not None:
        _prepare_automated_retry(conversation, message)
    connection = db.session.get(SocialConnection, caller.workspace_id)
    return _submit_message(conversation, message, connection, request)


def _prepare_automated_retry(conversation: Conversation, message: Message) -> None:
    is_follow_up = message.automation_step == AutomationStep.FOLLOW_UP
    if is_follow_up and conversation.automation_state == AutomationState.NONE:
        conversation.automation_state = AutomationState.RUNNING
    is_running = conversation.automation_state == AutomationState.RUNNING
    if not is_running or message.failure_code == FailureCode.CANCELLED:
        raise ApiError(409, "not_retryable", "The automation no longer needs this message")


def _submit_message(
    conversation: Conversation,
    message: Message,
    connection: SocialConnection | None,
    request: MessageRetry,
) -> MessageResponse:
    """Queue `message`. If it cannot be sent, store it as failed and leave the automation alone."""
    failure_code = find_send_failure(conversation, message, connection)
    queue_message(conversation, message)
    if failure_code is not None:
        mark_failed(conversation, message, failure_code)
        commit_changes()
        raise ApiError(409, failure_code, f"The message was stored as failed: {failure_code}")
    is_running = conversation.automation_state == AutomationState.RUNNING
    if is_running and message.automation_step is None:
        if not request.stop_automation:
            raise ApiError(409, "automation_running", "Set stopAutomation to send a manual reply")
        stop_automation(conversation)
    response = _load_response(message)
    commit_changes()
    enqueue_task(send_queued_messages, str(conversation.id))
    return response


def _load_response(message: Message) -> MessageResponse:
    return load_messages([message.id])[0]

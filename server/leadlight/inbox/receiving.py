"""Storing what Instagram reports: inbound messages, echoes, unsends and edits.

Every function is idempotent, accepts events in any order and leaves the commit to its caller.
"""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_

from leadlight.change_log.service import record_change
from leadlight.clock import get_current_time
from leadlight.contacts.service import get_or_create_contact
from leadlight.database import db, take_advisory_lock
from leadlight.inbox.conversations import (
    find_and_lock_conversation,
    get_or_create_conversation,
    record_conversation_change,
)
from leadlight.inbox.message_timeline import save_message_event, update_message_event
from leadlight.inbox.messages import (
    add_message,
    find_message,
    find_message_by_external_id,
    mark_sent,
    record_message_change,
)
from leadlight.inbox.models import (
    IS_SENDING,
    Conversation,
    Direction,
    EarlyMessageChange,
    FailureCode,
    Message,
    MessageStatus,
)
from leadlight.inbox.profiles import schedule_profile_fetch
from leadlight.inbox.queries import MESSAGE
from leadlight.integrations.instagram.events import (
    EchoMessage,
    InboundMessage,
    MessageEdit,
    MessageEvent,
    MessageUnsend,
    StoryContextKind,
)
from leadlight.pipeline.models import LeadSource
from leadlight.pipeline.progress import ensure_lead

# An echo of the same text long after the claim is a new message, typed in Instagram's app.
ECHO_MATCH_PERIOD = timedelta(hours=1)
# Instagram retries a delivery for 36 hours.
EARLY_CHANGE_RETENTION = timedelta(days=3)


def receive_inbound_message(
    workspace_id: UUID, event: InboundMessage, keyword: str | None = None
) -> tuple[Conversation, Message] | None:
    """Store the message and give its sender a lead. Return None for a redelivery."""
    conversation = _lock_for_new_message(workspace_id, event)
    if conversation is None:
        return None
    message = _add_received_message(conversation, event, Direction.IN)
    previous_time = conversation.last_inbound_at or message.sent_at
    conversation.last_inbound_at = max(previous_time, message.sent_at)
    conversation.archived = False
    is_story_reply = event.story is not None and event.story.kind == StoryContextKind.REPLY
    source = LeadSource.STORY_REPLY if is_story_reply else LeadSource.DM
    ensure_lead(conversation.contact, source, message.sent_at, keyword)
    return conversation, message


def receive_echo(workspace_id: UUID, event: EchoMessage) -> None:
    """Confirm the message that `event` echoes, or store it as a reply typed in Instagram's app."""
    conversation = _lock_for_new_message(workspace_id, event)
    if conversation is None:
        return
    message = find_message(
        Message.conversation_id == conversation.id,
        Message.text == event.text,
        Message.claimed_at > event.occurred_at - ECHO_MATCH_PERIOD,
        or_(IS_SENDING, Message.failure_code == FailureCode.NOT_CONFIRMED),
    )
    if message is None:
        _add_received_message(conversation, event, Direction.OUT)
    else:
        apply_early_change(message, event.message_id)
        mark_sent(conversation, message, event.message_id)


def receive_message_change(workspace_id: UUID, event: MessageUnsend | MessageEdit) -> None:
    _lock_external_id(event.message_id)
    conversation = find_and_lock_conversation(
        Conversation.id == Message.conversation_id,
        Message.workspace_id == workspace_id,
        Message.external_id == event.message_id,
    )
    message = find_message_by_external_id(workspace_id, event.message_id)
    if conversation is None or message is None:
        _store_early_change(workspace_id, event)
    elif _is_newer_change(event, message):
        _apply_change(event, message)
        _erase_if_unsent(message)
        update_message_event(conversation.contact, message)
        record_change(workspace_id, MESSAGE, message.id)
        record_conversation_change(conversation)


def apply_early_change(message: Message, external_id: str) -> None:
    change = db.session.get(EarlyMessageChange, (message.workspace_id, external_id))
    if change is not None:
        message.text = change.text
        message.is_unsent = change.is_unsent
        message.edit_count = change.edit_count
        _erase_if_unsent(message)
        db.session.delete(change)


def delete_expired_early_changes() -> None:
    cutoff = get_current_time() - EARLY_CHANGE_RETENTION
    db.session.execute(delete(EarlyMessageChange).where(EarlyMessageChange.created_at < cutoff))


def _lock_external_id(external_id: str) -> None:
    """Serialise a message with its unsend or edit, which may precede the contact's row."""
    take_advisory_lock(f"message:{external_id}")


def _lock_for_new_message(workspace_id: UUID, event: MessageEvent) -> Conversation | None:
    _lock_external_id(event.message_id)
    contact = get_or_create_contact(
        workspace_id, event.occurred_at, social_user_id=event.scoped_user_id
    )
    if find_message_by_external_id(workspace_id, event.message_id) is not None:
        return None
    conversation = get_or_create_conversation(contact, event.occurred_at)
    schedule_profile_fetch(conversation)
    return conversation


def _add_received_message(
    conversation: Conversation, event: MessageEvent, direction: Direction
) -> Message:
    message = add_message(
        conversation,
        external_id=event.message_id,
        direction=direction,
        status=MessageStatus.SENT,
        sent_at=event.occurred_at,
        text=event.text,
        attachments=[asdict(attachment) for attachment in event.attachments],
        story_kind=event.story and event.story.kind,
        story_url=event.story and event.story.url,
    )
    apply_early_change(message, event.message_id)
    record_message_change(conversation, message)
    save_message_event(conversation.contact, message)
    return message


def _store_early_change(workspace_id: UUID, event: MessageUnsend | MessageEdit) -> None:
    change = db.session.get(EarlyMessageChange, (workspace_id, event.message_id))
    if change is None:
        change = EarlyMessageChange(workspace_id=workspace_id, external_id=event.message_id)
        db.session.add(change)
    elif not _is_newer_change(event, change):
        return
    _apply_change(event, change)


def _is_newer_change(
    event: MessageUnsend | MessageEdit, target: Message | EarlyMessageChange
) -> bool:
    if target.is_unsent:
        return False
    return isinstance(event, MessageUnsend) or event.edit_count > target.edit_count


def _apply_change(event: MessageUnsend | MessageEdit, target: Message | EarlyMessageChange) -> None:
    if isinstance(event, MessageUnsend):
        target.text, target.edit_count, target.is_unsent = "", 0, True
    else:
        target.text, target.edit_count = event.text, event.edit_count


def _erase_if_unsent(message: Message) -> None:
    if message.is_unsent:
        message.attachments = []
        message.story_kind = message.story_url = None

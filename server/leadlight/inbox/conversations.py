"""Locking and changing conversations. Every writer locks the contact, then the conversation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from leadlight.caller import Caller
from leadlight.change_log.service import commit_changes, record_change
from leadlight.contacts.models import Contact
from leadlight.contacts.service import record_contact_change
from leadlight.database import db
from leadlight.errors import require_found
from leadlight.inbox.messages import cancel_queued_automated_messages
from leadlight.inbox.models import AutomationState, Conversation
from leadlight.inbox.queries import CONVERSATION, get_conversation
from leadlight.inbox.schemas import ConversationResponse, ConversationUpdate


def find_and_lock_conversation(*conditions: ColumnElement[bool]) -> Conversation | None:
    contact = db.session.scalar(
        select(Contact)
        .join(Conversation)
        .where(*conditions)
        .with_for_update(key_share=True, of=Contact)
        .execution_options(populate_existing=True)
    )
    return None if contact is None else _find_and_lock_contact_conversation(contact)


def lock_conversation(workspace_id: UUID, conversation_id: UUID) -> Conversation:
    conversation = find_and_lock_conversation(
        Conversation.id == conversation_id, Conversation.workspace_id == workspace_id
    )
    return require_found(conversation, "Conversation")


def get_or_create_conversation(contact: Contact, started_at: datetime) -> Conversation:
    """Return the locked conversation of the locked `contact`."""
    conversation = _find_and_lock_contact_conversation(contact)
    if conversation is None:
        conversation = Conversation(
            workspace_id=contact.workspace_id, contact_id=contact.id, last_message_at=started_at
        )
        db.session.add(conversation)
        db.session.flush()
        record_contact_change(contact)
    return conversation


def update_conversation(
    caller: Caller, conversation_id: UUID, changes: ConversationUpdate
) -> ConversationResponse:
    conversation = lock_conversation(caller.workspace_id, conversation_id)
    if changes.archived is not None:
        conversation.archived = changes.archived
    if changes.automation_state is not None:
        stop_automation(conversation)
    if changes.awaiting_reply is not None:
        conversation.dismissed_at = (
            None if changes.awaiting_reply else conversation.reply_requested_at
        )
    record_conversation_change(conversation)
    commit_changes()
    return get_conversation(caller, conversation_id)


def stop_automation(conversation: Conversation) -> None:
    if conversation.automation_state == AutomationState.RUNNING:
        set_automation_state(conversation, AutomationState.STOPPED)
        cancel_queued_automated_messages(conversation)


def set_automation_state(conversation: Conversation, state: AutomationState) -> None:
    conversation.automation_state = state
    record_conversation_change(conversation)


def request_reply(conversation: Conversation, requested_at: datetime) -> None:
    """Make the conversation await a reply, unless one was sent after `requested_at`."""
    previous_time = conversation.reply_requested_at or requested_at
    conversation.reply_requested_at = max(previous_time, requested_at)
    conversation.archived = False
    record_conversation_change(conversation)


def record_conversation_change(conversation: Conversation) -> None:
    record_change(conversation.workspace_id, CONVERSATION, conversation.id)


def _find_and_lock_contact_conversation(contact: Contact) -> Conversation | None:
    return db.session.scalar(
        select(Conversation)
        .filter_by(contact_id=contact.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )

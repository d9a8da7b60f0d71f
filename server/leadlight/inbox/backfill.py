"""Importing the conversations that an account had before it was connected."""

from uuid import UUID

from leadlight.change_log.service import commit_changes
from leadlight.contacts.service import find_and_lock_contact, update_profile
from leadlight.inbox.conversations import request_reply
from leadlight.inbox.receiving import receive_echo, receive_inbound_message
from leadlight.integrations.instagram.conversations import ConversationHistory
from leadlight.integrations.instagram.events import EchoMessage


def import_conversation(workspace_id: UUID, history: ConversationHistory) -> None:
    """Store the messages that are not stored yet. No automation starts and nothing is sent."""
    for event in history.messages:
        if isinstance(event, EchoMessage):
            receive_echo(workspace_id, event)
        elif received := receive_inbound_message(workspace_id, event):
            conversation, message = received
            request_reply(conversation, message.sent_at)
        commit_changes()
    if contact := find_and_lock_contact(workspace_id, social_user_id=history.scoped_user_id):
        update_profile(contact, handle=history.username)
    commit_changes()

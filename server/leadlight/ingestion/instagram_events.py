"""Applying the events of an Instagram delivery, each in its own transaction."""

import logging
from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, select

from leadlight.accounts.connections import LAST_EVENT_RESOLUTION, record_connection_activity
from leadlight.accounts.models import SocialConnection
from leadlight.automations import flow
from leadlight.automations.freebie_mail import enqueue_due_mail
from leadlight.automations.models import AutomationRun
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.contacts.models import TimelineEventType
from leadlight.contacts.service import find_and_lock_contact, get_or_create_contact, update_profile
from leadlight.contacts.timeline import add_timeline_event
from leadlight.database import db
from leadlight.inbox.models import AutomationState, Conversation
from leadlight.inbox.profiles import fetch_profile
from leadlight.inbox.receiving import receive_echo, receive_inbound_message, receive_message_change
from leadlight.inbox.sending import send_queued_messages
from leadlight.ingestion.deliveries import MalformedDeliveryError
from leadlight.ingestion.models import Delivery
from leadlight.integrations.instagram.events import (
    ActionableEvent,
    Comment,
    EchoMessage,
    InboundMessage,
    MalformedEvent,
)
from leadlight.integrations.instagram.webhook_parser import parse_delivery
from leadlight.jobs import enqueue_task
from leadlight.pipeline.models import LeadSource
from leadlight.pipeline.progress import ensure_lead

logger = logging.getLogger(__name__)

_SELECT_CONNECTION = select(SocialConnection.workspace_id, SocialConnection.last_event_at).where(
    SocialConnection.account_id == bindparam("account_id")
)


def apply_instagram_delivery(delivery: Delivery) -> None:
    """Apply every event that can be applied, and only then raise for one that could not."""
    events = parse_delivery(delivery.payload or b"")
    first_error = None
    for event in events:
        if not isinstance(event, ActionableEvent):
            continue
        try:
            # A time ahead of our clock would keep a reply window open for too long.
            _apply_event(replace(event, occurred_at=min(event.occurred_at, delivery.received_at)))
        except Exception as error:
            db.session.rollback()
            first_error = first_error or error
    if first_error is not None:
        raise first_error
    reasons = [event.reason for event in events if isinstance(event, MalformedEvent)]
    if reasons:
        raise MalformedDeliveryError("; ".join(dict.fromkeys(reasons)))


def _apply_event(event: ActionableEvent) -> None:
    connection = db.session.execute(_SELECT_CONNECTION, {"account_id": event.account_id}).first()
    if connection is None:
        logger.info("Ignored an event for account %s, which no workspace has", event.account_id)
        return
    workspace_id, last_event_at = connection
    conversation = None
    match event:
        case InboundMessage():
            conversation = _apply_inbound_message(workspace_id, event)
        case EchoMessage():
            receive_echo(workspace_id, event)
        case Comment():
            _apply_comment(workspace_id, event)
        case _:
            receive_message_change(workspace_id, event)
    if last_event_at is None or get_current_time() - last_event_at > LAST_EVENT_RESOLUTION:
        record_connection_activity(SocialConnection, workspace_id)
    commit_changes()
    if conversation is not None:
        _enqueue_pending_work(conversation)


def _apply_inbound_message(workspace_id: UUID, event: InboundMessage) -> Conversation | None:
    automation = flow.find_automation(workspace_id, event.text)
    keyword = None if automation is None else automation.keyword
    if (received := receive_inbound_message(workspace_id, event, keyword)) is None:
        return None
    conversation, message = received
    flow.handle_inbound_message(conversation, message, None if message.is_unsent else automation)
    return conversation


def _apply_comment(workspace_id: UUID, comment: Comment) -> None:
    """A keyword makes a lead. Any other comment matters only if its author is a contact."""
    automation = flow.find_automation(workspace_id, comment.text)
    identity = {"social_user_id": comment.scoped_user_id}
    if automation is None:
        contact = find_and_lock_contact(workspace_id, **identity)
    else:
        contact = get_or_create_contact(workspace_id, comment.occurred_at, **identity)
    if contact is None:
        return
    summary = "Commented" if automation is None else f"Commented {automation.keyword}"
    is_new = add_timeline_event(
        contact,
        TimelineEventType.COMMENT,
        comment.comment_id,
        comment.occurred_at,
        summary,
        comment.text or None,
    )
    if not is_new:
        return
    update_profile(contact, handle=comment.username)
    if automation is not None:
        ensure_lead(contact, LeadSource.COMMENT_KEYWORD, comment.occurred_at, automation.keyword)
        flow.handle_keyword_comment(contact, automation, comment.comment_id)


def _enqueue_pending_work(conversation: Conversation) -> None:
    """Answer a DM at once. Everything else waits for the periodic sweeps."""
    if conversation.automation_state == AutomationState.RUNNING:
        enqueue_task(send_queued_messages, str(conversation.id))
        enqueue_due_mail(AutomationRun.contact_id == conversation.contact_id)
    if conversation.profile_due_at is not None:
        enqueue_task(fetch_profile, str(conversation.id))

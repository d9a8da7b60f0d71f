"""How a message appears on its contact's timeline."""

from sqlalchemy import delete

from leadlight.change_log.service import record_change
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType
from leadlight.contacts.timeline import TIMELINE_EVENT, add_timeline_event, update_timeline_event
from leadlight.database import db
from leadlight.inbox.models import AutomationStep, Direction, Message, MessageStatus
from leadlight.integrations.instagram.events import AttachmentKind, StoryContextKind

_STORY_SUMMARIES = {
    StoryContextKind.REPLY: "Replied to your story",
    StoryContextKind.MENTION: "Mentioned you in a story",
}
_ATTACHMENT_SUMMARIES = {
    AttachmentKind.IMAGE: "Sent a photo",
    AttachmentKind.VIDEO: "Sent a video",
    AttachmentKind.AUDIO: "Sent a voice message",
    AttachmentKind.POST: "Shared a post",
    AttachmentKind.REEL: "Shared a reel",
    AttachmentKind.STORY: "Shared a story",
}
_STEP_LABELS = {
    AutomationStep.OPENING: "Opening DM",
    AutomationStep.REMINDER: "Reminder DM",
    AutomationStep.FOLLOW_UP: "Follow-up DM",
}
_STATUS_LABELS = {
    MessageStatus.SENDING: "queued",
    MessageStatus.SENT: "sent",
    MessageStatus.FAILED: "not sent",
}


def save_message_event(contact: Contact, message: Message) -> None:
    is_new = add_timeline_event(
        contact,
        TimelineEventType.DM,
        str(message.id),
        message.sent_at,
        _summarize_message(message),
        message.text or None,
        is_outbound=message.direction == Direction.OUT,
    )
    if not is_new:
        update_message_event(contact, message)


def update_message_event(contact: Contact, message: Message) -> None:
    """Bring the message's event up to date, if it has one."""
    update_timeline_event(
        contact,
        TimelineEventType.DM,
        str(message.id),
        at=message.sent_at,
        summary=_summarize_message(message),
        detail=message.text or None,
    )


def delete_message_event(message: Message) -> None:
    event_ids = db.session.scalars(
        delete(TimelineEvent)
        .filter_by(
            workspace_id=message.workspace_id, type=TimelineEventType.DM, ref_id=str(message.id)
        )
        .returning(TimelineEvent.id)
    )
    for event_id in event_ids:
        record_change(message.workspace_id, TIMELINE_EVENT, event_id)


def _summarize_message(message: Message) -> str:
    if message.direction == Direction.IN:
        return _summarize_inbound_message(message)
    if message.is_unsent:
        return "You unsent a message"
    if message.automation_step is not None:
        return f"{_STEP_LABELS[message.automation_step]} {_STATUS_LABELS[message.status]}"
    if message.status == MessageStatus.SENT:
        return "You replied"
    return f"Reply {_STATUS_LABELS[message.status]}"


def _summarize_inbound_message(message: Message) -> str:
    if message.is_unsent:
        return "Unsent a message"
    if message.story_kind is not None:
        return _STORY_SUMMARIES[message.story_kind]
    if message.attachments:
        return _ATTACHMENT_SUMMARIES.get(message.attachments[0]["kind"], "Sent an attachment")
    return "Sent a DM"

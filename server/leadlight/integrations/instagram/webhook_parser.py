"""Parses the body of a webhook delivery into events."""

import json
from collections.abc import Callable
from dataclasses import asdict

from pydantic import ValidationError

from leadlight.integrations.instagram.events import (
    Attachment,
    AttachmentKind,
    Comment,
    EchoMessage,
    IgnoredEvent,
    InboundMessage,
    MalformedEvent,
    MessageEdit,
    MessageUnsend,
    StoryContext,
    StoryContextKind,
    UserEvent,
    WebhookEvent,
)
from leadlight.integrations.instagram.webhook_schemas import (
    AttachmentPayload,
    ChangePayload,
    CommentPayload,
    DeliveryPayload,
    EntryPayload,
    EntryTime,
    MessagePayload,
    MessagingPayload,
)

ATTACHMENT_KIND_BY_TYPE: dict[str | None, AttachmentKind] = {
    "image": AttachmentKind.IMAGE,
    "video": AttachmentKind.VIDEO,
    "audio": AttachmentKind.AUDIO,
    "file": AttachmentKind.FILE,
    "share": AttachmentKind.POST,
    "ig_post": AttachmentKind.POST,
    "ig_reel": AttachmentKind.REEL,
    "reel": AttachmentKind.REEL,
    "ig_story": AttachmentKind.STORY,
    "story": AttachmentKind.STORY,
}
MAX_REPORTED_ERROR_COUNT = 5


def parse_delivery(body: bytes) -> list[WebhookEvent]:
    """Return the actionable events in chronological order, then the ignored and malformed ones.

    No input raises: an invalid body, entry or event becomes a `MalformedEvent`.
    """
    try:
        delivery = DeliveryPayload.model_validate(json.loads(body))
    except ValidationError as error:
        return [build_malformed_event(None, error)]
    except (ValueError, RecursionError):
        return [MalformedEvent(account_id=None, reason="body is not valid JSON")]

    events = [event for entry in delivery.entry for event in parse_entry(entry)]
    actionable_events = [event for event in events if isinstance(event, UserEvent)]
    actionable_events.sort(key=lambda event: event.occurred_at)
    return [*actionable_events, *(event for event in events if not isinstance(event, UserEvent))]


def parse_entry(raw_entry: object) -> list[WebhookEvent]:
    try:
        entry = EntryPayload.model_validate(raw_entry)
    except ValidationError as error:
        return [build_malformed_event(None, error)]

    # An entry with its own `field` and `value` has the shape of a change.
    changes = entry.changes if entry.field is None else [*entry.changes, raw_entry]
    return [
        *(parse_event(parse_messaging, entry, item) for item in entry.messaging + entry.standby),
        *(parse_event(parse_change, entry, item) for item in changes),
    ]


def parse_event(
    parse: Callable[[EntryPayload, object], WebhookEvent], entry: EntryPayload, raw_event: object
) -> WebhookEvent:
    try:
        return parse(entry, raw_event)
    except ValidationError as error:
        return build_malformed_event(entry.id, error)


def build_malformed_event(account_id: str | None, error: ValidationError) -> MalformedEvent:
    problems = [
        f"{'.'.join(map(str, detail['loc'])) or error.title}: {detail['type']}"
        for detail in error.errors()[:MAX_REPORTED_ERROR_COUNT]
    ]
    return MalformedEvent(account_id=account_id, reason="; ".join(problems))


def parse_change(entry: EntryPayload, raw_change: object) -> WebhookEvent:
    change = ChangePayload.model_validate(raw_change)
    if change.field != "comments":
        return IgnoredEvent(account_id=entry.id, reason="unsupported_field")
    comment = CommentPayload.model_validate(change.value)
    if comment.author_id == entry.id:
        return IgnoredEvent(account_id=entry.id, reason="own_comment")
    return Comment(
        account_id=entry.id,
        scoped_user_id=comment.author_id,
        occurred_at=EntryTime.model_validate({"time": entry.time}).time,
        comment_id=comment.id,
        text=comment.text or "",
        username=comment.username or None,
        media_id=comment.media_id,
    )


def parse_messaging(entry: EntryPayload, raw_event: object) -> WebhookEvent:
    payload = MessagingPayload.model_validate(raw_event)
    if payload.sender_id == payload.recipient_id or (payload.message and payload.message.is_self):
        return IgnoredEvent(account_id=entry.id, reason="self_message")

    is_echo = payload.sender_id == entry.id or bool(payload.message and payload.message.is_echo)
    envelope = UserEvent(
        account_id=entry.id,
        scoped_user_id=payload.recipient_id if is_echo else payload.sender_id,
        occurred_at=payload.timestamp,
    )
    if payload.message:
        return parse_message(envelope, payload.message, is_echo=is_echo)
    if postback := payload.postback:
        return InboundMessage(**asdict(envelope), message_id=postback.mid, text=postback.title)
    if (edit := payload.message_edit) and edit.text is not None:
        return MessageEdit(
            **asdict(envelope), message_id=edit.mid, text=edit.text, edit_count=edit.num_edit
        )
    return IgnoredEvent(account_id=entry.id, reason="unsupported_event")


def parse_message(envelope: UserEvent, message: MessagePayload, *, is_echo: bool) -> WebhookEvent:
    if message.admin_text is not None:
        return IgnoredEvent(account_id=envelope.account_id, reason="handoff_notice")
    if message.mid is None:
        return MalformedEvent(account_id=envelope.account_id, reason="message.mid: missing")
    if message.is_deleted:
        return MessageUnsend(**asdict(envelope), message_id=message.mid)

    story = parse_story_context(message)
    attachments = parse_attachments(message.attachments or [])
    if not (message.text or attachments or story):
        attachments = (Attachment(kind=AttachmentKind.UNSUPPORTED),)
    message_class = EchoMessage if is_echo else InboundMessage
    return message_class(
        **asdict(envelope),
        message_id=message.mid,
        text=message.text or "",
        attachments=attachments,
        story=story,
    )


def parse_story_context(message: MessagePayload) -> StoryContext | None:
    if message.story:
        return StoryContext(kind=StoryContextKind.REPLY, url=message.story.url)
    for attachment in message.attachments or []:
        if attachment.type == "story_mention":
            return StoryContext(kind=StoryContextKind.MENTION, url=attachment.url)
    return None


def parse_attachments(payloads: list[AttachmentPayload]) -> tuple[Attachment, ...]:
    excluded_types = {"story_mention"}
    # One shared post can arrive as both `ig_post` and the deprecated `share`.
    if any(payload.type == "ig_post" for payload in payloads):
        excluded_types.add("share")
    return tuple(
        Attachment(
            kind=ATTACHMENT_KIND_BY_TYPE.get(payload.type, AttachmentKind.UNSUPPORTED),
            url=payload.url,
            title=payload.title or None,
        )
        for payload in payloads
        if payload.type not in excluded_types
    )

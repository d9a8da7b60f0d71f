"""The events that a webhook delivery contains, independent of Instagram's wire format."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum


class AttachmentKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    FILE = "file"
    POST = "post"
    REEL = "reel"
    STORY = "story"
    UNSUPPORTED = "unsupported"


class StoryContextKind(StrEnum):
    REPLY = "reply"
    MENTION = "mention"


@dataclass(frozen=True, kw_only=True)
class Attachment:
    kind: AttachmentKind
    url: str | None = None
    title: str | None = None


@dataclass(frozen=True, kw_only=True)
class StoryContext:
    """The story that a message replies to, or the user's story that mentions the account."""

    kind: StoryContextKind
    url: str | None = None


@dataclass(frozen=True, kw_only=True)
class UserEvent:
    """`scoped_user_id` is always the audience member, also when the account is the sender."""

    account_id: str
    scoped_user_id: str
    occurred_at: datetime


@dataclass(frozen=True, kw_only=True)
class MessageEvent(UserEvent):
    message_id: str
    text: str = ""
    attachments: tuple[Attachment, ...] = ()
    story: StoryContext | None = None


@dataclass(frozen=True, kw_only=True)
class InboundMessage(MessageEvent):
    """A DM, story reply, story mention, quick reply or button tap from the user."""


@dataclass(frozen=True, kw_only=True)
class EchoMessage(MessageEvent):
    """A message that the account sent, through the Send API or from Instagram's own app."""


@dataclass(frozen=True, kw_only=True)
class MessageUnsend(UserEvent):
    message_id: str


@dataclass(frozen=True, kw_only=True)
class MessageEdit(UserEvent):
    """Of several edits to one message, the highest `edit_count` is the latest."""

    message_id: str
    text: str
    edit_count: int


@dataclass(frozen=True, kw_only=True)
class Comment(UserEvent):
    """`occurred_at` is the time of the delivery, because a comment carries no time of its own."""

    comment_id: str
    text: str = ""
    username: str | None = None
    media_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class IgnoredEvent:
    """A valid event with no effect, such as a read receipt or the account's own comment."""

    account_id: str
    reason: str


@dataclass(frozen=True, kw_only=True)
class MalformedEvent:
    """`reason` names the invalid fields and never quotes their values."""

    account_id: str | None
    reason: str


ActionableEvent = InboundMessage | EchoMessage | MessageUnsend | MessageEdit | Comment
WebhookEvent = ActionableEvent | IgnoredEvent | MalformedEvent

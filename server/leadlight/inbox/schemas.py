from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, computed_field

from leadlight.contacts.schemas import ContactSummary
from leadlight.inbox.models import AutomationState, Direction, FailureCode, MessageStatus
from leadlight.integrations.instagram.events import AttachmentKind, StoryContextKind
from leadlight.integrations.instagram.messaging import MAX_MESSAGE_BYTES
from leadlight.pagination import Page, PageQuery
from leadlight.schemas import RequestSchema, ResponseSchema, limit_text

SAVED_REPLY_TITLE_MAX_LENGTH = 40

FAILURE_REASONS = {
    FailureCode.WINDOW_CLOSED: "Window closed",
    FailureCode.NOT_CONFIRMED: "Not confirmed",
    FailureCode.NOT_CONNECTED: "Instagram isn’t connected",
    FailureCode.TOKEN_EXPIRED: "Reconnect Instagram on the web",
    FailureCode.ACCESS_DENIED: "Instagram denied message access",
    FailureCode.RATE_LIMITED: "Instagram is limiting messages",
    FailureCode.UNREACHABLE: "Couldn’t reach Instagram",
    FailureCode.REJECTED: "Instagram didn’t accept it",
    FailureCode.CANCELLED: "Cancelled",
}


def _limit_message_bytes(text: str) -> str:
    if len(text.encode()) > MAX_MESSAGE_BYTES:
        raise ValueError(f"must be at most {MAX_MESSAGE_BYTES} bytes in UTF-8")
    return text


MessageText = Annotated[str, limit_text(MAX_MESSAGE_BYTES), AfterValidator(_limit_message_bytes)]


class AttachmentResponse(ResponseSchema):
    kind: AttachmentKind
    url: str | None = None
    title: str | None = None


class MessageSummary(ResponseSchema):
    id: UUID
    direction: Direction
    automated: bool
    text: str
    story_kind: StoryContextKind | None
    status: MessageStatus
    unsent: bool


class LastMessage(MessageSummary):
    attachment_kind: AttachmentKind | None


class MessageResponse(MessageSummary):
    conversation_id: UUID
    sent_at: datetime
    attachments: list[AttachmentResponse]
    story_url: str | None
    author_id: UUID | None
    author_name: str | None
    failure_code: FailureCode | None
    edited: bool

    @computed_field  # type: ignore[prop-decorator]
    @property
    def failure_reason(self) -> str | None:
        return None if self.failure_code is None else FAILURE_REASONS[self.failure_code]


class MessagePage(Page[MessageResponse]):
    pass


class MessageRetry(RequestSchema):
    stop_automation: bool = False


class MessageCreate(MessageRetry):
    id: UUID
    text: MessageText


class ConversationResponse(ResponseSchema):
    id: UUID
    contact_id: UUID
    contact: ContactSummary
    last_message: LastMessage | None
    last_message_at: datetime
    last_inbound_at: datetime | None
    archived: bool
    automation_state: AutomationState
    unreplied: bool
    awaiting_reply: bool
    opening_queued: bool


class ConversationPage(Page[ConversationResponse]):
    pass


class ConversationQuery(PageQuery):
    archived: bool = False
    awaiting_reply: bool = False
    automation_state: AutomationState | None = None


class ConversationUpdate(RequestSchema):
    archived: bool | None = None
    automation_state: Literal["stopped"] | None = None
    awaiting_reply: bool | None = None


class AwaitingReplySummary(ResponseSchema):
    count: int
    next_window_closes_at: datetime | None


class SavedReplyResponse(ResponseSchema):
    id: UUID
    title: str
    text: str
    created_at: datetime


class SavedReplyPage(Page[SavedReplyResponse]):
    pass


class SavedReplyUpdate(RequestSchema):
    title: Annotated[str, limit_text(SAVED_REPLY_TITLE_MAX_LENGTH)]
    text: MessageText


class SavedReplyCreate(SavedReplyUpdate):
    id: UUID

"""The Conversations API, which supplies the messages that precede a connection."""

import logging
import time
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from urllib.parse import quote

from pydantic import AliasPath, AwareDatetime, BaseModel, Field

from leadlight.integrations.instagram.errors import PermanentError, UnknownOutcomeError
from leadlight.integrations.instagram.events import (
    Attachment,
    AttachmentKind,
    EchoMessage,
    InboundMessage,
)
from leadlight.integrations.instagram.fields import ObjectId, OpaqueId, Text
from leadlight.integrations.instagram.transport import Page, Transport

logger = logging.getLogger(__name__)

# Instagram returns details for only the latest 20 messages, at 2 requests per second.
MESSAGE_FIELDS = "messages.limit(20){id,created_time,from,to,message}"
REQUEST_INTERVAL_SECONDS = 0.5


@dataclass(frozen=True)
class ConversationHistory:
    """`messages` is in chronological order. The account's own messages are `EchoMessage`s."""

    scoped_user_id: str
    username: str | None
    messages: tuple[InboundMessage | EchoMessage, ...]


class ConversationReference(BaseModel):
    id: OpaqueId


class Participant(BaseModel):
    id: ObjectId
    username: Text | None = None


class MessageDetail(BaseModel):
    id: OpaqueId
    created_time: AwareDatetime
    sender: Participant = Field(validation_alias="from")
    recipient: Participant = Field(validation_alias=AliasPath("to", "data", 0))
    message: Text = ""


class ConversationResponse(BaseModel):
    messages: list[MessageDetail] = Field([], validation_alias=AliasPath("messages", "data"))


class ConversationsApi:
    def __init__(self, transport: Transport) -> None:
        self._transport = transport

    def iterate_recent_conversations(
        self,
        access_token: str,
        account_id: str,
        max_count: int,
        request_interval_seconds: float = REQUEST_INTERVAL_SECONDS,
    ) -> Iterator[ConversationHistory]:
        """Yield the most recently active conversations, skipping empty and unreadable ones."""
        references = self._transport.iterate_items(
            "me/conversations", Page[ConversationReference], access_token, {"platform": "instagram"}
        )
        for reference in islice(references, max_count):
            time.sleep(request_interval_seconds)
            try:
                response = self._transport.request(
                    "GET",
                    quote(reference.id, safe=""),
                    ConversationResponse,
                    access_token=access_token,
                    query={"fields": MESSAGE_FIELDS},
                )
            except (PermanentError, UnknownOutcomeError) as error:
                logger.warning("Skipped an unreadable conversation: %s", error)
                continue
            if response.messages:
                yield build_history(account_id, response.messages)


def build_history(account_id: str, details: list[MessageDetail]) -> ConversationHistory:
    newest = details[0]
    user = newest.recipient if newest.sender.id == account_id else newest.sender
    # Instagram lists the newest first, and `created_time` has a resolution of one second.
    messages = tuple(build_message(account_id, user.id, detail) for detail in reversed(details))
    return ConversationHistory(scoped_user_id=user.id, username=user.username, messages=messages)


def build_message(
    account_id: str, scoped_user_id: str, detail: MessageDetail
) -> InboundMessage | EchoMessage:
    message_class = EchoMessage if detail.sender.id == account_id else InboundMessage
    return message_class(
        account_id=account_id,
        scoped_user_id=scoped_user_id,
        occurred_at=detail.created_time,
        message_id=detail.id,
        text=detail.message,
        attachments=() if detail.message else (Attachment(kind=AttachmentKind.UNSUPPORTED),),
    )

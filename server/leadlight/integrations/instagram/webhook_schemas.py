"""The wire format of a webhook delivery.

Lists of entries and events stay unvalidated here, so that each item can fail on its own.
"""

from datetime import UTC, datetime
from typing import Annotated, Literal

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from leadlight.integrations.instagram.fields import HttpsUrl, ObjectId, OpaqueId, Text

MAX_EDIT_COUNT = 10_000

# Messages carry Unix milliseconds and comments Unix seconds, as a number or a string.
# pydantic infers the unit from the magnitude, which is unambiguous within these bounds.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2010, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class DeliveryPayload(BaseModel):
    object_type: Literal["instagram"] = Field(validation_alias="object")
    entry: list[object]


class EntryPayload(BaseModel):
    id: ObjectId
    time: object = None
    messaging: list[object] = []
    standby: list[object] = []
    changes: list[object] = []
    field: object = None
    value: object = None


class ChangePayload(BaseModel):
    field: Text
    value: object


class EntryTime(BaseModel):
    time: Timestamp


class AttachmentPayload(BaseModel):
    type: Text | None = None
    url: HttpsUrl = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("payload", "url"), AliasPath("payload", "story_media_url")
        ),
    )
    title: Text | None = Field(None, validation_alias=AliasPath("payload", "title"))


class StoryPayload(BaseModel):
    url: HttpsUrl = None


class MessagePayload(BaseModel):
    # A handoff notice has `admin_text` instead of `mid`.
    mid: OpaqueId | None = None
    admin_text: object = None
    text: Text | None = None
    attachments: list[AttachmentPayload] | None = None
    story: StoryPayload | None = Field(None, validation_alias=AliasPath("reply_to", "story"))
    is_echo: bool = False
    is_deleted: bool = False
    is_self: bool = False


class PostbackPayload(BaseModel):
    mid: OpaqueId
    title: Text


class EditPayload(BaseModel):
    mid: OpaqueId
    text: Text | None = None
    num_edit: int = Field(1, ge=0, le=MAX_EDIT_COUNT)


class MessagingPayload(BaseModel):
    sender_id: ObjectId = Field(validation_alias=AliasPath("sender", "id"))
    recipient_id: ObjectId = Field(validation_alias=AliasPath("recipient", "id"))
    timestamp: Timestamp
    message: MessagePayload | None = None
    postback: PostbackPayload | None = None
    message_edit: EditPayload | None = None


class CommentPayload(BaseModel):
    id: ObjectId = Field(validation_alias=AliasChoices("id", "comment_id"))
    author_id: ObjectId = Field(validation_alias=AliasPath("from", "id"))
    username: Text | None = Field(None, validation_alias=AliasPath("from", "username"))
    text: Text | None = None
    media_id: ObjectId | None = Field(None, validation_alias=AliasPath("media", "id"))

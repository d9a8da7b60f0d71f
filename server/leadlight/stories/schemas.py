from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from leadlight.integrations.vision_model.writer import TextPosition
from leadlight.pagination import Page
from leadlight.schemas import RequestSchema, ResponseSchema, limit_text
from leadlight.stories.document import MAX_FRAME_COUNT, Frame, Frames

MAX_AI_PHOTO_COUNT = 6

StoryTitle = Annotated[str, limit_text(80)]
Counter = Annotated[int, Field(ge=0, lt=2**31)]


class StoryWrite(RequestSchema):
    title: StoryTitle
    version: Counter = Field(default=0, description="The version that was edited; 0 if new.")
    schema_version: Literal[1] = 1
    frames: Frames
    write_id: UUID | None = Field(
        default=None,
        description="Names one client's run of edits. If that run produced the stored version, "
        "a stale `version` is accepted, so a lost response causes no conflict.",
    )
    write_sequence: Counter = Field(default=0, description="Orders the edits of one `writeId`.")


class StoryDeleteQuery(RequestSchema):
    version: Counter | None = Field(
        default=None, description="If given, a story that has changed since is not deleted."
    )
    write_id: UUID | None = None


class StoryResponse(ResponseSchema):
    id: UUID
    title: str
    version: int
    schema_version: int
    frames: list[Frame]
    updated_at: datetime


class SavedStoryResponse(StoryResponse):
    missing_media_keys: list[UUID] = Field(default_factory=list)


class StoryPage(Page[StoryResponse]):
    pass


class StorySummary(ResponseSchema):
    id: UUID
    title: str
    frame_count: int
    export_keys: list[UUID]
    exported_at: datetime | None
    updated_at: datetime


class ExportsWrite(RequestSchema):
    media_keys: list[UUID] = Field(min_length=1, max_length=MAX_FRAME_COUNT)


class StoryFramesRequest(RequestSchema):
    photo_keys: list[UUID] = Field(min_length=1, max_length=MAX_AI_PHOTO_COUNT)
    prompt: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] | None = None


class WrittenFrame(ResponseSchema):
    photo_key: UUID
    headline: str
    body: str
    call_to_action: str
    text_position: TextPosition


class StoryFramesResponse(ResponseSchema):
    frames: list[WrittenFrame]

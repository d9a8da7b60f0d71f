from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from leadlight.contacts.models import TimelineEventType
from leadlight.pagination import CursorQuery, Page, PageQuery
from leadlight.pipeline.models import LeadSource
from leadlight.schemas import RequestSchema, ResponseSchema, limit_text
from leadlight.text import normalize_tag

TAG_MAX_LENGTH = 24
NOTE_MAX_LENGTH = 2000


def _normalize_tag(value: object) -> object:
    return normalize_tag(value) if isinstance(value, str) else value


TagName = Annotated[str, limit_text(TAG_MAX_LENGTH), BeforeValidator(_normalize_tag)]


class ContactSummary(ResponseSchema):
    id: UUID
    handle: str | None
    name: str | None
    email: str | None
    avatar_url: str | None


class LastEvent(ResponseSchema):
    type: TimelineEventType
    at: datetime
    summary: str
    detail: str | None
    is_outbound: bool


class ContactLead(ResponseSchema):
    id: UUID
    stage_id: UUID
    source: LeadSource
    keyword: str | None
    created_at: datetime
    stage_changed_at: datetime


class ContactResponse(ContactSummary):
    claimed_email: str | None
    tags: list[str]
    lifetime_value_minor: int
    order_count: int
    first_seen_at: datetime
    last_event_at: datetime
    last_event: LastEvent | None
    lead: ContactLead | None
    conversation_id: UUID | None


class ContactSearchResult(ContactSummary):
    lifetime_value_minor: int
    last_event_at: datetime
    stage_id: UUID | None
    conversation_id: UUID | None


class ContactPage(Page[ContactSearchResult]):
    pass


class ContactQuery(CursorQuery):
    query: str = Field(default="", max_length=320)


class TagRequest(RequestSchema):
    name: TagName


class TagUsage(ResponseSchema):
    name: str
    contact_count: int


class TagPage(Page[TagUsage]):
    pass


class TagQuery(RequestSchema):
    query: str = Field(default="", max_length=100)


class NoteResponse(ResponseSchema):
    id: UUID
    contact_id: UUID
    author_id: UUID | None
    author_name: str | None
    body: str
    created_at: datetime
    updated_at: datetime


class NotePage(Page[NoteResponse]):
    pass


class NoteUpdate(RequestSchema):
    body: Annotated[str, limit_text(NOTE_MAX_LENGTH)]


class NoteCreate(NoteUpdate):
    id: UUID


class TimelineEventResponse(LastEvent):
    id: UUID
    contact_id: UUID
    ref_id: str


class TimelinePage(Page[TimelineEventResponse]):
    pass


def _split_types(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


class TimelineQuery(PageQuery):
    type: Annotated[list[TimelineEventType], BeforeValidator(_split_types)] = Field(
        default_factory=list, description="Comma-separated event types"
    )

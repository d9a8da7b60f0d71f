from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field

from leadlight.contacts.schemas import ContactSummary, LastEvent, TagName
from leadlight.pagination import Page, PageQuery
from leadlight.pipeline.models import LeadSource, SystemStage
from leadlight.schemas import RequestSchema, ResponseSchema, limit_text
from leadlight.text import normalize_label

STAGE_NAME_MAX_LENGTH = 30
MAX_LEADS_PER_MOVE = 500


def _normalize_stage_name(value: object) -> object:
    return normalize_label(value) if isinstance(value, str) else value


class LeadFilter(RequestSchema):
    source: LeadSource | None = None
    tag: TagName | None = None


class StageResponse(ResponseSchema):
    id: UUID
    name: str
    position: int
    system: bool
    system_key: SystemStage | None
    lead_count: int


class StagePage(Page[StageResponse]):
    pass


class StageRequest(RequestSchema):
    name: Annotated[str, limit_text(STAGE_NAME_MAX_LENGTH), BeforeValidator(_normalize_stage_name)]


class StageOrderRequest(RequestSchema):
    stage_ids: list[UUID] = Field(max_length=100)


class StageDeleteQuery(RequestSchema):
    move_to_stage_id: UUID


class LeadResponse(ResponseSchema):
    id: UUID
    contact_id: UUID
    stage_id: UUID
    source: LeadSource
    keyword: str | None
    created_at: datetime
    stage_changed_at: datetime
    contact: ContactSummary
    tags: list[str]
    last_event: LastEvent | None


class LeadPage(Page[LeadResponse]):
    pass


class LeadQuery(PageQuery, LeadFilter):
    stage_id: UUID | None = None


class LeadMove(RequestSchema):
    stage_id: UUID


class BulkLeadMove(LeadMove):
    lead_ids: list[UUID] = Field(min_length=1, max_length=MAX_LEADS_PER_MOVE)
    stage_changed_at: dict[UUID, AwareDatetime] = Field(
        default_factory=dict,
        max_length=MAX_LEADS_PER_MOVE,
        description="For undoing a move: the previous stageChangedAt of each lead, by lead ID",
    )

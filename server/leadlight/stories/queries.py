from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.database import db
from leadlight.errors import require_found
from leadlight.pagination import Keyset, PageQuery, fetch_rows, load_live_page
from leadlight.stories.models import Story
from leadlight.stories.schemas import StoryPage, StoryResponse, StorySummary

# An edit does not move a story in this order, so a client that reads every page misses none.
_KEYSET = Keyset(Story.created_at, Story.id)

_DOCUMENTS = select(
    Story.id,
    Story.title,
    Story.version,
    Story.schema_version,
    Story.frames,
    Story.created_at,
    Story.updated_at,
).where(~Story.is_deleted)


def _load_stories(story_ids: Collection[UUID]) -> list[StoryResponse]:
    rows = fetch_rows(_DOCUMENTS.where(Story.id.in_(story_ids)))
    return [StoryResponse.model_validate(row) for row in rows]


STORY = EntityType("story", "story.updated", _load_stories)


def list_stories(caller: Caller, query: PageQuery) -> StoryPage:
    statement = _DOCUMENTS.where(Story.workspace_id == caller.workspace_id)
    return load_live_page(StoryPage, caller, query, statement, _KEYSET, STORY.find_changed_ids)


def get_story(workspace_id: UUID, story_id: UUID) -> StoryResponse:
    statement = _DOCUMENTS.where(Story.workspace_id == workspace_id, Story.id == story_id)
    row = db.session.execute(statement).mappings().first()
    return StoryResponse.model_validate(require_found(row, "Story"))


def list_story_summaries(workspace_id: UUID) -> list[StorySummary]:
    """Return every story without its document, in order of last edit."""
    rows = fetch_rows(
        select(
            Story.id,
            Story.title,
            func.jsonb_array_length(Story.frames).label("frame_count"),
            Story.export_keys,
            Story.exported_at,
            Story.updated_at,
        )
        .where(Story.workspace_id == workspace_id, ~Story.is_deleted)
        .order_by(Story.updated_at.desc())
    )
    return [StorySummary.model_validate(row) for row in rows]


def select_media_references() -> Select[UUID, UUID]:
    return select(Story.workspace_id, func.unnest(Story.photo_keys + Story.export_keys))

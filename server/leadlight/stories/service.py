"""Versioned story writes. Each one locks the story's row before it compares versions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from leadlight.change_log.service import commit_changes, record_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError, NotFoundError, require_found
from leadlight.media.service import mark_media_used
from leadlight.stories.document import list_photo_keys
from leadlight.stories.models import Story
from leadlight.stories.queries import STORY
from leadlight.stories.schemas import SavedStoryResponse, StoryDeleteQuery, StoryWrite


class VersionConflictError(ApiError):
    def __init__(self, story: Story, version: int) -> None:
        message = f"version={version} is stale; the story is at version {story.version}"
        super().__init__(409, "version_conflict", message)


def save_story(workspace_id: UUID, story_id: UUID, write: StoryWrite) -> SavedStoryResponse:
    """Create or replace a story. An edit of a deleted story restores it."""
    db.session.execute(
        insert(Story)
        .values(
            id=story_id,
            workspace_id=workspace_id,
            schema_version=write.schema_version,
            is_deleted=True,
        )
        .on_conflict_do_nothing()
    )
    story = _lock_story(workspace_id, story_id)
    if not _is_already_applied(story, write):
        if not story.is_deleted:
            _require_current_version(story, write.version, write.write_id)
        _apply_write(story, write)
    response = SavedStoryResponse.model_validate(story)
    stored_keys = mark_media_used(workspace_id, story.photo_keys)
    response.missing_media_keys = [key for key in story.photo_keys if key not in stored_keys]
    commit_changes()
    return response


def rename_story(workspace_id: UUID, story_id: UUID, title: str) -> None:
    story = _lock_undeleted_story(workspace_id, story_id)
    if story.title != title:
        story.title = title
        _advance_version(story)
    commit_changes()


def delete_story(workspace_id: UUID, story_id: UUID, query: StoryDeleteQuery) -> None:
    story = _lock_story(workspace_id, story_id)
    if not story.is_deleted:
        if query.version is not None:
            _require_current_version(story, query.version, query.write_id)
        story.is_deleted = True
        story.title = ""
        story.frames = []
        story.photo_keys = []
        story.export_keys = []
        story.exported_at = None
        _advance_version(story)
    commit_changes()


def replace_exports(workspace_id: UUID, story_id: UUID, media_keys: list[UUID]) -> None:
    """Exports are not part of the document, so they leave `version` unchanged."""
    story = _lock_undeleted_story(workspace_id, story_id)
    if mark_media_used(workspace_id, media_keys) != set(media_keys):
        raise NotFoundError("Media")
    story.export_keys = media_keys
    story.exported_at = get_current_time()
    db.session.commit()


def _lock_story(workspace_id: UUID, story_id: UUID) -> Story:
    statement = select(Story).filter_by(id=story_id, workspace_id=workspace_id).with_for_update()
    return require_found(db.session.scalar(statement), "Story")


def _lock_undeleted_story(workspace_id: UUID, story_id: UUID) -> Story:
    story = _lock_story(workspace_id, story_id)
    if story.is_deleted:
        raise NotFoundError("Story")
    return story


def _is_last_writer(story: Story, write_id: UUID | None) -> bool:
    return write_id is not None and story.write_id == write_id


def _is_already_applied(story: Story, write: StoryWrite) -> bool:
    """Whether `write` is a retry, was overtaken by its successor, or matches a newer version."""
    if _is_last_writer(story, write.write_id):
        return write.write_sequence <= story.write_sequence
    has_same_content = story.title == write.title and story.frames == _serialize_frames(write)
    return write.version != story.version and has_same_content


def _require_current_version(story: Story, version: int, write_id: UUID | None) -> None:
    if version != story.version and not _is_last_writer(story, write_id):
        raise VersionConflictError(story, version)


def _serialize_frames(write: StoryWrite) -> list[dict[str, object]]:
    return [frame.model_dump(mode="json") for frame in write.frames]


def _apply_write(story: Story, write: StoryWrite) -> None:
    story.is_deleted = False
    story.title = write.title
    story.schema_version = write.schema_version
    story.frames = _serialize_frames(write)
    story.photo_keys = list_photo_keys(write.frames)
    _advance_version(story, write.write_id, write.write_sequence)


def _advance_version(story: Story, write_id: UUID | None = None, write_sequence: int = 0) -> None:
    story.version += 1
    story.write_id = write_id
    story.write_sequence = write_sequence
    story.updated_at = get_current_time()
    record_change(story.workspace_id, STORY, story.id)

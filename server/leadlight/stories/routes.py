from uuid import UUID

from flask import request

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.extensions import limiter
from leadlight.pagination import PageQuery
from leadlight.stories import ai_frames, queries, service
from leadlight.stories.schemas import (
    ExportsWrite,
    SavedStoryResponse,
    StoryDeleteQuery,
    StoryFramesRequest,
    StoryFramesResponse,
    StoryPage,
    StoryResponse,
    StoryWrite,
)

# Every stored story must fit Android's 2 MB limit for one storage row.
MAX_DOCUMENT_BYTES = 1_500_000
AI_RATE_LIMIT = "30 per hour"

blueprint = create_authenticated_blueprint("stories")


@blueprint.before_request
def limit_document_size() -> None:
    request.max_content_length = MAX_DOCUMENT_BYTES


def _get_workspace_key() -> str:
    return str(get_caller().workspace_id)


@blueprint.get("/stories")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(StoryPage)
@blueprint.doc(responses=[410])
def list_stories(query: PageQuery) -> StoryPage:
    return queries.list_stories(get_caller(), query)


@blueprint.get("/stories/<uuid:story_id>")
@blueprint.output(StoryResponse)
def get_story(story_id: UUID) -> StoryResponse:
    return queries.get_story(get_caller().workspace_id, story_id)


@blueprint.put("/stories/<uuid:story_id>")
@blueprint.input(StoryWrite, arg_name="body")
@blueprint.output(SavedStoryResponse)
@blueprint.doc(responses=[409, 413])
def save_story(story_id: UUID, body: StoryWrite) -> SavedStoryResponse:
    return service.save_story(get_caller().workspace_id, story_id, body)


@blueprint.delete("/stories/<uuid:story_id>")
@blueprint.input(StoryDeleteQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[409])
def delete_story(story_id: UUID, query: StoryDeleteQuery) -> str:
    service.delete_story(get_caller().workspace_id, story_id, query)
    return ""


@blueprint.put("/stories/<uuid:story_id>/exports")
@blueprint.input(ExportsWrite, arg_name="body")
@blueprint.output({}, status_code=204)
def replace_exports(story_id: UUID, body: ExportsWrite) -> str:
    service.replace_exports(get_caller().workspace_id, story_id, body.media_keys)
    return ""


@blueprint.post("/ai/story-frames")
@blueprint.input(StoryFramesRequest, arg_name="body")
@limiter.limit(AI_RATE_LIMIT, key_func=_get_workspace_key)
@blueprint.output(StoryFramesResponse)
@blueprint.doc(responses=[404, 429, 502, 503])
def write_story_frames(body: StoryFramesRequest) -> StoryFramesResponse:
    return ai_frames.write_story_frames(get_caller().workspace_id, body)

"""Story frames written by the vision model in the creator's voice."""

import logging
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select

from leadlight.audience.models import Post
from leadlight.database import db
from leadlight.errors import ApiError
from leadlight.integrations.container import get_integrations
from leadlight.integrations.vision_model.writer import FrameRequest, VisionModelError
from leadlight.media.images import create_jpeg_preview
from leadlight.media.service import read_media
from leadlight.stories.schemas import StoryFramesRequest, StoryFramesResponse, WrittenFrame
from leadlight.thread_pool import run_in_thread_pool

logger = logging.getLogger(__name__)

VOICE_SAMPLE_COUNT = 20
MAX_PHOTO_EDGE = 1280


def write_story_frames(workspace_id: UUID, request: StoryFramesRequest) -> StoryFramesResponse:
    writer = get_integrations().frame_writer
    if writer is None:
        raise ApiError(503, "ai_not_configured", "VISION_MODEL_URL or VISION_MODEL_NAME is not set")
    photos = [read_media(workspace_id, key) for key in request.photo_keys]
    voice_samples = _list_recent_captions(workspace_id)
    # The model can take over a minute, so the connection goes back to the pool first.
    db.session.close()

    previews = [run_in_thread_pool(create_jpeg_preview, photo, MAX_PHOTO_EDGE) for photo in photos]
    try:
        texts = writer.write_frames(FrameRequest(previews, request.prompt or "", voice_samples))
    except VisionModelError as error:
        logger.warning("The vision model failed for workspace %s: %s", workspace_id, error)
        raise ApiError(502, "ai_failed", "The vision model returned no valid frames") from error
    return StoryFramesResponse(
        frames=[
            WrittenFrame(photo_key=key, **asdict(text))
            for key, text in zip(request.photo_keys, texts, strict=True)
        ]
    )


def _list_recent_captions(workspace_id: UUID) -> list[str]:
    return list(
        db.session.scalars(
            select(Post.caption)
            .where(Post.workspace_id == workspace_id, Post.caption != "")
            .order_by(Post.posted_at.desc())
            .limit(VOICE_SAMPLE_COUNT)
        )
    )

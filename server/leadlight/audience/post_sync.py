"""Mirrors the account's latest posts and reels with their insights."""

from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from leadlight.accounts.models import SocialConnection
from leadlight.audience.insight_updates import assign_reported_values, suppress_item_errors
from leadlight.audience.models import Post, PostType
from leadlight.audience.period import get_current_day
from leadlight.database import db
from leadlight.integrations.container import get_integrations
from leadlight.integrations.instagram.insights import Media

# Each post costs one insights request per day.
MAX_POST_COUNT = 200
POSTS_PER_STEP = 10
REFRESHED_COLUMN_NAMES = ("caption", "thumb_url", "permalink")


def replace_posts(connection: SocialConnection) -> None:
    """Upsert the latest media, which renews their expiring URLs, and delete every other post."""
    media_items = get_integrations().instagram.insights.iterate_media(connection.access_token)
    # A post published between two page requests repeats an item.
    rows_by_media_id = {
        media.media_id: build_post_row(connection.workspace_id, media)
        for media in islice(media_items, MAX_POST_COUNT)
    }
    db.session.execute(
        delete(Post)
        .filter_by(workspace_id=connection.workspace_id)
        .where(Post.media_id.not_in(rows_by_media_id))
    )
    if rows_by_media_id:
        statement = insert(Post)
        upsert = statement.on_conflict_do_update(
            index_elements=[Post.workspace_id, Post.media_id],
            set_={name: statement.excluded[name] for name in REFRESHED_COLUMN_NAMES},
        )
        db.session.execute(upsert, list(rows_by_media_id.values()))


def build_post_row(workspace_id: UUID, media: Media) -> dict[str, Any]:
    return {
        "workspace_id": workspace_id,
        "media_id": media.media_id,
        "type": PostType.REEL if media.is_reel else PostType.POST,
        "posted_at": media.posted_at,
        "caption": media.caption,
        "thumb_url": media.thumbnail_url,
        "permalink": media.permalink,
    }


def refresh_pending_posts(connection: SocialConnection) -> int:
    """Request insights for the next few posts that need them, and return their number."""
    today = get_current_day()
    posts = db.session.scalars(
        select(Post)
        .filter_by(workspace_id=connection.workspace_id)
        .where(Post.insights_requested_on.is_distinct_from(today))
        .order_by(Post.posted_at.desc())
        .limit(POSTS_PER_STEP)
    ).all()
    insights_api = get_integrations().instagram.insights
    for post in posts:
        post.insights_requested_on = today
        with suppress_item_errors():
            insights = insights_api.fetch_media_insights(connection.access_token, post.media_id)
            assign_reported_values(post, insights)
    return len(posts)

"""The posts and reels that every account has: those of a sourdough baker."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random

from pydantic import TypeAdapter

from dev.instagram_payloads import JsonObject
from dev.stand_ins.instagram.images import build_image_url
from dev.stand_ins.instagram.protocol import ErrorKind, GraphError, format_time
from leadlight.audience.period import get_last_complete_day
from leadlight.integrations.instagram.insights import INSIGHTS_TIME_ZONE

FIRST_MEDIA_ID = 18_000_000_000_000_000
POSTING_INTERVAL = timedelta(hours=69)


@dataclass(frozen=True)
class SamplePost:
    is_reel: bool
    subject: str
    view_count: int
    caption: str


# Newest first. `subject` selects the drawn thumbnail.
SAMPLE_POSTS = TypeAdapter(list[SamplePost]).validate_json(
    Path(__file__).with_name("sample_posts.json").read_bytes()
)


def list_media(stand_in_url: str) -> list[JsonObject]:
    newest_posted_at = datetime.combine(get_last_complete_day(), time(9), INSIGHTS_TIME_ZONE)
    items = []
    for index, post in enumerate(SAMPLE_POSTS):
        image_url = build_image_url(stand_in_url, post.subject, index)
        items.append(
            {
                "id": str(FIRST_MEDIA_ID + index),
                "caption": post.caption,
                "media_type": "VIDEO" if post.is_reel else "IMAGE",
                "media_product_type": "REELS" if post.is_reel else "FEED",
                "thumbnail_url" if post.is_reel else "media_url": image_url,
                "timestamp": format_time(newest_posted_at - index * POSTING_INTERVAL),
            }
        )
    return items


def compute_media_metrics(media_id: str) -> dict[str, int]:
    index = int(media_id) - FIRST_MEDIA_ID if media_id.isdecimal() else -1
    if not 0 <= index < len(SAMPLE_POSTS):
        raise GraphError(ErrorKind.INVALID_PARAMETER)
    post, random = SAMPLE_POSTS[index], Random(index)
    save_rate = random.uniform(0.006, 0.03) if post.is_reel else random.uniform(0.06, 0.22)
    return {
        "views": post.view_count + random.randrange(100),
        "reach": round(post.view_count * random.uniform(0.52, 0.8)),
        "saved": round(post.view_count * save_rate),
        "shares": round(post.view_count * random.uniform(0.003, 0.018)),
    }


def build_media_insights(media_id: str, metric_names: list[str]) -> list[JsonObject]:
    metrics = compute_media_metrics(media_id)
    if not set(metric_names) <= set(metrics):
        raise GraphError(ErrorKind.INVALID_PARAMETER)
    return [
        {"name": name, "period": "lifetime", "values": [{"value": metrics[name]}]}
        for name in metric_names
    ]

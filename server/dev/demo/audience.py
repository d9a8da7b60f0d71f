"""Demo audience data: the Instagram stand-in's figures, plus a launch and a few gaps.

The launch and the gaps lie in days that are final, so a later sync leaves them as they are.
"""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import insert

from dev.settings import STAND_IN_URL
from dev.stand_ins.instagram.insights import compute_day_metrics, compute_follower_count
from dev.stand_ins.instagram.media import compute_media_metrics, list_media
from leadlight.accounts.models import SocialConnection
from leadlight.audience.day_sync import REPORTING_DELAY
from leadlight.audience.models import AudienceDay, AudienceSync, Post
from leadlight.audience.period import get_current_day, get_last_complete_day, list_days
from leadlight.audience.post_sync import build_post_row
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.integrations.instagram.insights import MediaResponse, build_media

HISTORY_DAY_COUNT = 180
LAUNCH_AGE_DAYS = 21
# From the launch day on: the extra activity, as a multiple of an ordinary day's.
LAUNCH_BOOSTS = (1.5, 2.3, 1.7, 1.1, 0.8, 0.9, 0.5, 0.3, 0.2, 0.1)
FOLLOWERS_PER_BOOST = 210
MISSING_DAY_AGES = frozenset({47, 48, 71, 133})
# Each day of age lowers the activity by this fraction of the current level.
DAILY_GROWTH = 0.0018


def seed_audience(workspace_id: UUID) -> None:
    """Add the history and posts of a workspace, unless it has no Instagram connection."""
    connection = db.session.get(SocialConnection, workspace_id)
    if connection is None:
        return
    now = get_current_time()
    connection.last_synced_at = now
    db.session.add(
        AudienceSync(workspace_id=workspace_id, account_id=connection.account_id, leased_until=now)
    )
    days = list_days(get_last_complete_day(), HISTORY_DAY_COUNT)
    db.session.execute(insert(AudienceDay), [_build_day_row(workspace_id, day) for day in days])
    db.session.execute(insert(Post), _build_post_rows(workspace_id))


def _build_day_row(workspace_id: UUID, day: date) -> dict[str, Any]:
    age = get_current_day() - day
    row = {"workspace_id": workspace_id, "day": day, "is_final": age >= REPORTING_DELAY}
    if age.days in MISSING_DAY_AGES:
        return row
    boost = _get_launch_boost(age.days)
    later_boost = sum(_get_launch_boost(later_age) for later_age in range(age.days))
    scale = (1 - DAILY_GROWTH * (age.days - 1)) * (1 + boost)
    metrics = compute_day_metrics(day)
    return row | {
        "followers": compute_follower_count(day) - round(FOLLOWERS_PER_BOOST * later_boost),
        "reach": round(metrics["reach"] * scale),
        "views": round(metrics["views"] * scale),
        "engagements": round(metrics["total_interactions"] * scale),
        "link_taps": round(metrics["profile_links_taps"] * scale * (1 + boost / 3)),
    }


def _get_launch_boost(age_days: int) -> float:
    index = LAUNCH_AGE_DAYS - age_days
    return LAUNCH_BOOSTS[index] if 0 <= index < len(LAUNCH_BOOSTS) else 0


def _build_post_rows(workspace_id: UUID) -> list[dict[str, Any]]:
    rows = []
    for item in list_media(STAND_IN_URL):
        media = build_media(MediaResponse.model_validate(item))
        metrics = compute_media_metrics(media.media_id)
        metrics["saves"] = metrics.pop("saved")
        rows.append(build_post_row(workspace_id, media) | metrics)
    return rows

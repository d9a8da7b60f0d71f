"""Reads the audience figures and the post ranking."""

from collections.abc import Sequence
from statistics import fmean
from uuid import UUID

from sqlalchemy import select

from leadlight.accounts.models import SocialConnection
from leadlight.audience.models import AudienceDay, Post
from leadlight.audience.period import PERIOD_DAY_COUNT, get_last_complete_day, list_days
from leadlight.audience.schemas import (
    AudienceDayResponse,
    AudienceResponse,
    FollowerSummary,
    MetricSummary,
    PostPage,
    PostsQuery,
)
from leadlight.caller import Caller
from leadlight.comparison import compute_change_ratio
from leadlight.database import db


def get_audience(workspace_id: UUID) -> AudienceResponse:
    all_days = _load_days(workspace_id, 2 * PERIOD_DAY_COUNT)
    previous_days, days = all_days[:PERIOD_DAY_COUNT], all_days[PERIOD_DAY_COUNT:]

    return AudienceResponse(
        days=days,
        followers=_summarize_followers([previous_days[-1], *days]),
        reach=_summarize_metric("reach", days, previous_days),
        views=_summarize_metric("views", days, previous_days),
        engagements=_summarize_metric("engagements", days, previous_days),
        link_taps=_summarize_metric("link_taps", days, previous_days),
        last_synced_at=db.session.scalar(
            select(SocialConnection.last_synced_at).filter_by(workspace_id=workspace_id)
        ),
    )


def get_follower_summary(workspace_id: UUID, day_count: int) -> FollowerSummary:
    """Return the latest follower count and its change over the last `day_count` days."""
    # Until the day's sync has run, the latest count is that of the day before.
    days = _load_days(workspace_id, day_count + 2)
    return _summarize_followers(days[:-1] if days[-1].followers is None else days[1:])


def list_top_posts(caller: Caller, query: PostsQuery) -> PostPage:
    posts = db.session.scalars(
        select(Post)
        .filter_by(workspace_id=caller.workspace_id)
        .order_by(getattr(Post, query.sort).desc().nulls_last(), Post.posted_at.desc())
        .limit(query.limit)
    ).all()
    return PostPage(items=posts, revision=caller.revision)


def _load_days(workspace_id: UUID, day_count: int) -> list[AudienceDayResponse]:
    days = list_days(get_last_complete_day(), day_count)
    rows = db.session.execute(
        select(
            AudienceDay.day.label("date"),
            AudienceDay.followers,
            AudienceDay.reach,
            AudienceDay.views,
            AudienceDay.engagements,
            AudienceDay.link_taps,
        ).where(AudienceDay.workspace_id == workspace_id, AudienceDay.day >= days[0])
    )
    rows_by_day = {row.date: row for row in rows}
    return [AudienceDayResponse.model_validate(rows_by_day.get(day, {"date": day})) for day in days]


def _summarize_metric(
    metric_name: str,
    days: Sequence[AudienceDayResponse],
    previous_days: Sequence[AudienceDayResponse],
) -> MetricSummary:
    """Compare daily averages rather than totals, which gaps would bias."""
    values = _list_values(days, metric_name)
    previous_values = _list_values(previous_days, metric_name)
    average = fmean(values) if values else None
    is_comparable = len(previous_values) >= len(previous_days) / 2
    previous_average = fmean(previous_values) if is_comparable else None
    return MetricSummary(
        total=sum(values) if values and metric_name != "reach" else None,
        daily_average=average,
        previous_daily_average=previous_average,
        change_ratio=compute_change_ratio(average, previous_average),
    )


def _list_values(days: Sequence[AudienceDayResponse], metric_name: str) -> list[int]:
    return [value for day in days if (value := getattr(day, metric_name)) is not None]


def _summarize_followers(days: Sequence[AudienceDayResponse]) -> FollowerSummary:
    counts = [(day.date, day.followers) for day in days if day.followers is not None]
    if len(counts) < 2:
        return FollowerSummary(count=counts[0][1] if counts else None)
    (first_day, first_count), (last_day, last_count) = counts[0], counts[-1]
    return FollowerSummary(
        count=last_count,
        change=last_count - first_count,
        change_day_count=(last_day - first_day).days,
    )

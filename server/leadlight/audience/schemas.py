import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from leadlight.audience.models import PostType
from leadlight.pagination import Page
from leadlight.schemas import RequestSchema, ResponseSchema


class AudienceDayResponse(ResponseSchema):
    """A null metric is a gap in the data."""

    date: datetime.date
    followers: int | None = None
    reach: int | None = None
    views: int | None = None
    engagements: int | None = None
    link_taps: int | None = None


class FollowerSummary(ResponseSchema):
    count: int | None = None
    change: int | None = None
    change_day_count: int | None = Field(
        default=None,
        description="The days that `change` spans; fewer than the period if history is short.",
    )


class MetricSummary(ResponseSchema):
    total: int | None = Field(description="Null for reach, whose days count the same people.")
    daily_average: float | None = Field(description="Over the days that have a value.")
    previous_daily_average: float | None = Field(
        description="Of the preceding 90 days; null if fewer than half of them have a value."
    )
    change_ratio: float | None = Field(description="Between the daily averages; 0.1 is +10%.")


class AudienceResponse(ResponseSchema):
    days: list[AudienceDayResponse] = Field(description="90 consecutive days, oldest first.")
    followers: FollowerSummary
    reach: MetricSummary
    views: MetricSummary
    engagements: MetricSummary
    link_taps: MetricSummary
    last_synced_at: datetime.datetime | None


class PostSort(StrEnum):
    VIEWS = auto()
    REACH = auto()
    SAVES = auto()
    SHARES = auto()


class PostsQuery(RequestSchema):
    sort: PostSort = PostSort.VIEWS
    limit: int = Field(default=50, ge=1, le=100)


class PostResponse(ResponseSchema):
    id: UUID
    type: PostType
    posted_at: datetime.datetime
    caption: str
    thumb_url: str | None
    permalink: str | None
    views: int | None
    reach: int | None
    saves: int | None
    shares: int | None


class PostPage(Page[PostResponse]):
    """The top posts. A ranking has no further pages."""

"""Account insights, the account's media and media insights."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from leadlight.integrations.instagram.fields import ObjectId, Text
from leadlight.integrations.instagram.transport import Page, QueryParameters, Transport

# Instagram aggregates daily insights between Pacific midnights.
INSIGHTS_TIME_ZONE = ZoneInfo("America/Los_Angeles")
MEDIA_FIELDS = (
    "id,caption,media_type,media_product_type,media_url,thumbnail_url,timestamp,permalink"
)


@dataclass(frozen=True)
class DayInsights:
    """A metric is None if Instagram has no data for the day."""

    reach: int | None
    views: int | None
    engagements: int | None
    link_taps: int | None


@dataclass(frozen=True)
class Media:
    media_id: str
    is_reel: bool
    caption: str
    posted_at: datetime
    thumbnail_url: str | None
    permalink: str | None


@dataclass(frozen=True)
class MediaInsights:
    views: int | None
    reach: int | None
    saves: int | None
    shares: int | None


class BreakdownResult(BaseModel):
    dimension: str = Field(validation_alias=AliasPath("dimension_values", 0))
    value: int


class Metric(BaseModel):
    name: str
    value: int | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("total_value", "value"), AliasPath("values", 0, "value")
        ),
    )
    breakdown: list[BreakdownResult] = Field(
        [], validation_alias=AliasPath("total_value", "breakdowns", 0, "results")
    )


class FollowerCountResponse(BaseModel):
    followers_count: int | None = None


class MediaResponse(BaseModel):
    id: ObjectId
    timestamp: AwareDatetime
    caption: Text | None = None
    media_type: str | None = None
    media_product_type: str | None = None
    media_url: Text | None = None
    thumbnail_url: Text | None = None
    permalink: Text | None = None


class InsightsApi:
    def __init__(self, transport: Transport) -> None:
        self._transport = transport

    def fetch_follower_count(self, access_token: str) -> int | None:
        return self._transport.request(
            "GET",
            "me",
            FollowerCountResponse,
            access_token=access_token,
            query={"fields": "followers_count"},
        ).followers_count

    def fetch_day_insights(self, access_token: str, account_id: str, day: date) -> DayInsights:
        """Most metrics exist only as a total over a range, so each day needs its own request."""
        query = build_day_query("reach,views,total_interactions,profile_links_taps", day)
        metrics = self._fetch_metrics(access_token, account_id, query)
        values = {metric.name: metric.value for metric in metrics}
        return DayInsights(
            reach=values.get("reach"),
            views=values.get("views"),
            engagements=values.get("total_interactions"),
            link_taps=values.get("profile_links_taps"),
        )

    def fetch_follower_change(self, access_token: str, account_id: str, day: date) -> int | None:
        """Return follows minus unfollows. Accounts under 100 followers have no data."""
        query = {**build_day_query("follows_and_unfollows", day), "breakdown": "follow_type"}
        metrics = self._fetch_metrics(access_token, account_id, query)
        counts = {row.dimension: row.value for metric in metrics for row in metric.breakdown}
        return counts.get("FOLLOWER", 0) - counts.get("NON_FOLLOWER", 0) if counts else None

    def iterate_media(self, access_token: str) -> Iterator[Media]:
        """Yield the account's posts and reels, newest first."""
        items = self._transport.iterate_items(
            "me/media", Page[MediaResponse], access_token, {"fields": MEDIA_FIELDS}
        )
        return map(build_media, items)

    def fetch_media_insights(self, access_token: str, media_id: str) -> MediaInsights:
        """Raise `PermanentError` for media that predates the professional account."""
        metrics = self._fetch_metrics(
            access_token, media_id, {"metric": "views,reach,saved,shares"}
        )
        values = {metric.name: metric.value for metric in metrics}
        return MediaInsights(
            views=values.get("views"),
            reach=values.get("reach"),
            saves=values.get("saved"),
            shares=values.get("shares"),
        )

    def _fetch_metrics(
        self, access_token: str, object_id: str, query: QueryParameters
    ) -> list[Metric]:
        return self._transport.request(
            "GET", f"{object_id}/insights", Page[Metric], access_token=access_token, query=query
        ).data


def build_day_query(metric_names: str, day: date) -> QueryParameters:
    return {
        "metric": metric_names,
        "period": "day",
        "metric_type": "total_value",
        "since": int(datetime.combine(day, time.min, INSIGHTS_TIME_ZONE).timestamp()),
        "until": int(datetime.combine(day, time(23, 59, 59), INSIGHTS_TIME_ZONE).timestamp()),
    }


def build_media(response: MediaResponse) -> Media:
    is_video = response.media_type == "VIDEO"
    return Media(
        media_id=response.id,
        is_reel=is_video or response.media_product_type == "REELS",
        caption=response.caption or "",
        posted_at=response.timestamp,
        thumbnail_url=response.thumbnail_url if is_video else response.media_url,
        permalink=response.permalink,
    )

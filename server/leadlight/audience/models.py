from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import Model, PrimaryKey, WorkspaceId


class PostType(StrEnum):
    POST = auto()
    REEL = auto()


class AudienceDay(Model):
    """One day in Instagram's time zone. NULL means that Instagram has no value, never zero."""

    __tablename__ = "audience_days"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # The total at the end of the day, and the day's follows minus unfollows.
    followers: Mapped[int | None]
    follower_change: Mapped[int | None]
    reach: Mapped[int | None]
    views: Mapped[int | None]
    engagements: Mapped[int | None]
    link_taps: Mapped[int | None]
    # Whether the day was fetched after Instagram's reporting delay had passed.
    is_final: Mapped[bool] = mapped_column(default=False)
    insights_requested_on: Mapped[date | None]


class Post(Model):
    __tablename__ = "posts"
    __table_args__ = (UniqueConstraint("workspace_id", "media_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    media_id: Mapped[str]
    type: Mapped[PostType]
    posted_at: Mapped[datetime]
    caption: Mapped[str]
    thumb_url: Mapped[str | None]
    permalink: Mapped[str | None]
    views: Mapped[int | None]
    reach: Mapped[int | None]
    saves: Mapped[int | None]
    shares: Mapped[int | None]
    insights_requested_on: Mapped[date | None]


class AudienceSync(Model):
    """The account that a workspace's audience data belongs to, and the state of its sync."""

    __tablename__ = "audience_syncs"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    account_id: Mapped[str]
    started_on: Mapped[date | None]
    # No other sync starts before this time. Each step extends it.
    leased_until: Mapped[datetime]

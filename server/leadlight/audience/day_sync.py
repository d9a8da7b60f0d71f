"""Fetches daily account insights and maintains the follower history."""

from datetime import timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from leadlight.accounts.models import SocialConnection
from leadlight.audience.insight_updates import assign_reported_values, suppress_item_errors
from leadlight.audience.models import AudienceDay
from leadlight.audience.period import (
    PERIOD_DAY_COUNT,
    get_current_day,
    get_last_complete_day,
    list_days,
)
from leadlight.database import db
from leadlight.integrations.container import get_integrations

DAYS_PER_STEP = 5
# Instagram's figures lag by up to 48 hours after the end of a day.
REPORTING_DELAY = timedelta(days=3)


def add_missing_days(workspace_id: UUID) -> None:
    days = list_days(get_last_complete_day(), PERIOD_DAY_COUNT)
    rows = [{"workspace_id": workspace_id, "day": day} for day in days]
    db.session.execute(insert(AudienceDay).on_conflict_do_nothing(), rows)


def snapshot_followers(connection: SocialConnection) -> None:
    """Store the current count as yesterday's total: a sync starts just after midnight."""
    count = get_integrations().instagram.insights.fetch_follower_count(connection.access_token)
    db.session.execute(
        update(AudienceDay)
        .filter_by(workspace_id=connection.workspace_id, day=get_last_complete_day())
        .values(followers=count)
    )


def refresh_pending_days(connection: SocialConnection) -> int:
    """Request insights for the next few days that need them, and return their number."""
    today = get_current_day()
    rows = db.session.scalars(
        select(AudienceDay)
        .filter_by(workspace_id=connection.workspace_id, is_final=False)
        .where(
            AudienceDay.day >= today - timedelta(days=PERIOD_DAY_COUNT),
            AudienceDay.insights_requested_on.is_distinct_from(today),
        )
        .order_by(AudienceDay.day.desc())
        .limit(DAYS_PER_STEP)
    ).all()
    insights_api = get_integrations().instagram.insights
    for row in rows:
        row.insights_requested_on = today
        arguments = (connection.access_token, connection.account_id, row.day)
        with suppress_item_errors():
            assign_reported_values(row, insights_api.fetch_day_insights(*arguments))
            row.follower_change = insights_api.fetch_follower_change(*arguments)
            row.is_final = row.day + REPORTING_DELAY <= today
    return len(rows)


def derive_missing_follower_counts(workspace_id: UUID) -> None:
    """Instagram reports no past totals, so work back from each snapshot by the daily changes."""
    # `add_missing_days` makes the rows of the period consecutive.
    rows = db.session.scalars(
        select(AudienceDay)
        .filter_by(workspace_id=workspace_id)
        .order_by(AudienceDay.day.desc())
        .limit(PERIOD_DAY_COUNT)
    )
    for later, earlier in pairwise(rows):
        if later.followers is None or later.follower_change is None:
            continue
        if earlier.followers is None:
            earlier.followers = later.followers - later.follower_change

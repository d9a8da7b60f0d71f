"""Audience days, which follow Instagram's time zone rather than the workspace's."""

from datetime import date, timedelta

from leadlight.clock import get_current_time
from leadlight.integrations.instagram.insights import INSIGHTS_TIME_ZONE

PERIOD_DAY_COUNT = 90


def get_current_day() -> date:
    return get_current_time().astimezone(INSIGHTS_TIME_ZONE).date()


def get_last_complete_day() -> date:
    return get_current_day() - timedelta(days=1)


def list_days(last_day: date, day_count: int) -> list[date]:
    """Return the `day_count` consecutive days that end with `last_day`, oldest first."""
    return [last_day - timedelta(days=offset) for offset in reversed(range(day_count))]

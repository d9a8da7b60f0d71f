"""Account insights as a pure function of the date, so that demo data and a sync agree."""

import math
from collections.abc import Mapping
from datetime import date, datetime, timedelta
from random import Random

from dev.instagram_payloads import JsonObject
from dev.stand_ins.instagram.protocol import ErrorKind, GraphError
from leadlight.audience.period import get_last_complete_day
from leadlight.integrations.instagram.insights import INSIGHTS_TIME_ZONE

REFERENCE_DAY = date(2027, 1, 1)
REFERENCE_FOLLOWER_COUNT = 81_600
MEAN_DAILY_FOLLOWER_GAIN = 46
MEAN_DAILY_REACH = 14_000
# Monday to Sunday: the audience bakes at the weekend.
WEEKDAY_FACTORS = (0.92, 0.88, 0.91, 0.97, 1.05, 1.17, 1.12)


def compute_follower_count(day: date) -> int:
    """Return the follower count at the end of `day`."""
    day_index = (day - REFERENCE_DAY).days
    variation = 130 * math.sin(day_index / 6.5) + Random(day.toordinal()).uniform(-12, 12)
    return round(REFERENCE_FOLLOWER_COUNT + MEAN_DAILY_FOLLOWER_GAIN * day_index + variation)


def compute_day_metrics(day: date) -> dict[str, int]:
    random = Random(day.toordinal())
    trend_factor = 1 + 0.2 * math.cos((day - REFERENCE_DAY).days / 6.5)
    reach = MEAN_DAILY_REACH * trend_factor * WEEKDAY_FACTORS[day.weekday()]
    reach *= random.uniform(0.92, 1.08)
    return {
        "reach": round(reach),
        "views": round(reach * random.uniform(2.1, 2.5)),
        "total_interactions": round(reach * random.uniform(0.085, 0.11)),
        "profile_links_taps": round(reach * random.uniform(0.009, 0.013)),
    }


def build_account_insights(metric_names: list[str], query: Mapping[str, str]) -> list[JsonObject]:
    """Answer a request for the totals of the single day that starts at `query["since"]`."""
    day = datetime.fromtimestamp(int(query["since"]), INSIGHTS_TIME_ZONE).date()
    total_values: JsonObject = {
        name: {"value": value} for name, value in compute_day_metrics(day).items()
    }
    if query.get("breakdown") == "follow_type":
        total_values = {"follows_and_unfollows": build_follower_breakdown(day)}
    if query.get("metric_type") != "total_value" or not set(metric_names) <= set(total_values):
        raise GraphError(ErrorKind.INVALID_PARAMETER)
    if day > get_last_complete_day():
        return []
    return [
        {"name": name, "period": "day", "total_value": total_values[name]} for name in metric_names
    ]


def build_follower_breakdown(day: date) -> JsonObject:
    change = compute_follower_count(day) - compute_follower_count(day - timedelta(days=1))
    unfollow_count = Random(day.toordinal()).randint(20, 45)
    results = [
        {"dimension_values": ["FOLLOWER"], "value": change + unfollow_count},
        {"dimension_values": ["NON_FOLLOWER"], "value": unfollow_count},
    ]
    return {"breakdowns": [{"dimension_keys": ["follow_type"], "results": results}]}

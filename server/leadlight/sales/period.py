"""Reporting periods, whose days follow the workspace time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from leadlight.clock import get_current_time
from leadlight.sales.schemas import PeriodName

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)

_DAY_COUNTS = {PeriodName.LAST_7_DAYS: 7, PeriodName.LAST_30_DAYS: 30, PeriodName.LAST_90_DAYS: 90}


class DayInterval(NamedTuple):
    """The half-open UTC interval of a local day, which lasts 23 to 25 hours."""

    day: date
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Period:
    """Consecutive days up to today, and the equally many days that they are compared with."""

    days: list[DayInterval]
    previous_days: list[DayInterval]

    def contains(self, column: InstrumentedAttribute[datetime]) -> ColumnElement[bool]:
        return and_(column >= self.days[0].start, column < self.days[-1].end)


def build_period(name: PeriodName, time_zone: str) -> Period:
    zone = ZoneInfo(time_zone)
    now = get_current_time().astimezone(zone)
    if name is PeriodName.WEEK:
        return _build_week(now, zone)
    day_count = _DAY_COUNTS[name]
    days = _list_day_intervals(now.date(), 2 * day_count, zone)
    return Period(days=days[day_count:], previous_days=days[:day_count])


def _build_week(now: datetime, zone: ZoneInfo) -> Period:
    """Last week's span ends at the same local time of day, so a partial day compares fairly."""
    day_count = now.isoweekday()
    week_ago = now - ONE_WEEK
    previous_days = _list_day_intervals(week_ago.date(), day_count, zone)
    previous_days[-1] = previous_days[-1]._replace(end=week_ago.astimezone(UTC))
    return Period(_list_day_intervals(now.date(), day_count, zone), previous_days)


def _list_day_intervals(last_day: date, day_count: int, zone: ZoneInfo) -> list[DayInterval]:
    days = (last_day - offset * ONE_DAY for offset in reversed(range(day_count)))
    return [
        DayInterval(day, _get_day_start(day, zone), _get_day_start(day + ONE_DAY, zone))
        for day in days
    ]


@lru_cache(maxsize=4096)
def _get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)

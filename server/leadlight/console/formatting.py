"""Jinja filters."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from babel.dates import format_timedelta
from flask import g

from leadlight.clock import get_current_time


def format_relative_time(moment: datetime) -> str:
    offset = moment - get_current_time()
    if abs(offset) < timedelta(minutes=1):
        return "just now"
    return format_timedelta(offset, threshold=1.5, add_direction=True, locale="en")


def format_date(moment: datetime) -> str:
    local_time = moment.astimezone(ZoneInfo(g.workspace.time_zone))
    return f"{local_time.day} {local_time:%b %Y}"


def format_count(count: int, singular_noun: str = "") -> str:
    plural_suffix = "s" if singular_noun and count != 1 else ""
    return f"{count:,} {singular_noun}{plural_suffix}".rstrip()


def get_initials(name: str) -> str:
    words = name.split()
    return (words[0][0] + words[-1][0] if len(words) > 1 else name[:2]).upper()


FILTERS = (format_relative_time, format_date, format_count, get_initials)

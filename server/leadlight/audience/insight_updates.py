"""What the day sync and the post sync share."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict

from leadlight.audience.models import AudienceDay, Post
from leadlight.integrations.instagram.errors import (
    AccessDeniedError,
    PermanentError,
    UnknownOutcomeError,
)
from leadlight.integrations.instagram.insights import DayInsights, MediaInsights

logger = logging.getLogger(__name__)


@contextmanager
def suppress_item_errors() -> Iterator[None]:
    """Log a failure that concerns one request. Errors that concern the account propagate."""
    try:
        yield
    except (AccessDeniedError, PermanentError, UnknownOutcomeError) as error:
        logger.warning("Audience sync skipped a request: %s", error)


def assign_reported_values(row: AudienceDay | Post, insights: DayInsights | MediaInsights) -> None:
    """Copy each metric to the column of the same name. A missing one keeps the stored value."""
    for name, value in asdict(insights).items():
        if value is not None:
            setattr(row, name, value)

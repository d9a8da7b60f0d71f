"""Instagram allows an account 750 private replies to comments per hour."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.models import IS_PRIVATE_REPLY, Message

PRIVATE_REPLY_LIMIT = 750
PRIVATE_REPLY_PERIOD = timedelta(hours=1)


def count_available_private_replies(workspace_id: UUID) -> int:
    claimed_count = db.session.execute(
        select(func.count()).where(
            Message.workspace_id == workspace_id,
            IS_PRIVATE_REPLY,
            Message.claimed_at > get_current_time() - PRIVATE_REPLY_PERIOD,
        )
    ).scalar_one()
    return max(PRIVATE_REPLY_LIMIT - claimed_count, 0)

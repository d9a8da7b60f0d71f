"""Imports the recent conversations of a newly connected Instagram account."""

import logging
from datetime import timedelta

from sqlalchemy import select, update

from leadlight.accounts.models import SocialConnection
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.backfill import import_conversation
from leadlight.inbox.connection import record_connection_error
from leadlight.integrations.container import get_integrations
from leadlight.integrations.instagram.errors import (
    AccessDeniedError,
    InstagramError,
    PermanentError,
    TokenInvalidError,
)
from leadlight.jobs import periodic_task

logger = logging.getLogger(__name__)

MAX_BACKFILL_CONVERSATIONS = 50
BACKFILL_LEASE = timedelta(minutes=15)


@periodic_task(timedelta(minutes=1))
def backfill_conversations() -> None:
    """A transient error or a crash leaves the lease to expire, and the import starts again."""
    connection = _claim_connection()
    if connection is None:
        return
    try:
        _import_conversations(connection)
    except InstagramError as error:
        logger.warning("Backfill of workspace %s failed: %s", connection.workspace_id, error)
        if not isinstance(error, (AccessDeniedError, PermanentError, TokenInvalidError)):
            return
        record_connection_error(connection, error)
    db.session.execute(
        update(SocialConnection)
        .filter_by(workspace_id=connection.workspace_id, backfill_due_at=connection.backfill_due_at)
        .values(backfill_due_at=None)
    )
    commit_changes()


def _claim_connection() -> SocialConnection | None:
    now = get_current_time()
    connection = db.session.scalar(
        select(SocialConnection)
        .where(SocialConnection.backfill_due_at <= now)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if connection is not None:
        connection.backfill_due_at = now + BACKFILL_LEASE
        db.session.commit()
        db.session.expunge(connection)
    return connection


def _import_conversations(connection: SocialConnection) -> None:
    histories = get_integrations().instagram.conversations.iterate_recent_conversations(
        connection.access_token, connection.account_id, MAX_BACKFILL_CONVERSATIONS
    )
    for history in histories:
        import_conversation(connection.workspace_id, history)

"""Runs each workspace's daily audience sync.

A sync makes hundreds of requests, so it runs in short steps that let queued DMs through.
Its progress is stored in the rows, so an interrupted sync resumes when its lease expires.
"""

import logging
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select

from leadlight.accounts.connections import CONNECTION, set_social_status
from leadlight.accounts.models import SocialConnection, SocialStatus
from leadlight.audience import day_sync, post_sync
from leadlight.audience.insight_updates import suppress_item_errors
from leadlight.audience.models import AudienceDay, AudienceSync, Post
from leadlight.audience.period import get_current_day
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_bulk_change, record_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.integrations.instagram.errors import InstagramError, TokenInvalidError
from leadlight.integrations.instagram.insights import INSIGHTS_TIME_ZONE

logger = logging.getLogger(__name__)

AUDIENCE = EntityType("audience", "audience.updated")
LEASE_DURATION = timedelta(minutes=15)
CLAIM_BATCH_SIZE = 5


def claim_due_syncs() -> list[UUID]:
    """Lease the workspaces that have not synced today or have a new account; return their IDs."""
    now = get_current_time()
    midnight = datetime.combine(get_current_day(), time.min, INSIGHTS_TIME_ZONE)
    last_synced_at = SocialConnection.last_synced_at
    is_stale = or_(last_synced_at.is_(None), last_synced_at < midnight)
    is_idle = or_(AudienceSync.leased_until.is_(None), AudienceSync.leased_until <= now)
    rows = db.session.execute(
        select(SocialConnection, AudienceSync)
        .outerjoin(AudienceSync, AudienceSync.workspace_id == SocialConnection.workspace_id)
        .where(
            SocialConnection.status != SocialStatus.TOKEN_EXPIRED,
            (is_stale & is_idle) | (AudienceSync.account_id != SocialConnection.account_id),
        )
        .order_by(AudienceSync.leased_until.nulls_first())
        .limit(CLAIM_BATCH_SIZE)
    ).all()
    for connection, sync in rows:
        if sync is None:
            sync = AudienceSync(workspace_id=connection.workspace_id)
            db.session.add(sync)
        elif sync.account_id != connection.account_id:
            _discard_previous_account(connection, sync)
        sync.account_id = connection.account_id
        sync.leased_until = now + LEASE_DURATION
    commit_changes()
    return [connection.workspace_id for connection, _ in rows]


def run_sync_step(workspace_id: UUID) -> bool:
    """Run the next step of a claimed sync, and return whether another step should follow."""
    connection = db.session.get(SocialConnection, workspace_id)
    sync = db.session.get(AudienceSync, workspace_id, with_for_update=True)
    if connection is None or sync is None or sync.account_id != connection.account_id:
        return False
    try:
        has_next_step = _advance_sync(connection, sync)
    except InstagramError as error:
        db.session.rollback()
        logger.warning("Audience sync of workspace %s stopped: %s", workspace_id, error)
        if isinstance(error, TokenInvalidError):
            set_social_status(workspace_id, SocialStatus.TOKEN_EXPIRED)
        has_next_step = False
    commit_changes()
    return has_next_step


def _advance_sync(connection: SocialConnection, sync: AudienceSync) -> bool:
    sync.leased_until = get_current_time() + LEASE_DURATION
    if sync.started_on != get_current_day():
        sync.started_on = get_current_day()
        day_sync.add_missing_days(connection.workspace_id)
        day_sync.snapshot_followers(connection)
        with suppress_item_errors():
            post_sync.replace_posts(connection)
        return True
    if day_sync.refresh_pending_days(connection) or post_sync.refresh_pending_posts(connection):
        return True
    day_sync.derive_missing_follower_counts(connection.workspace_id)
    _set_last_synced_at(connection, get_current_time())
    return False


def _discard_previous_account(connection: SocialConnection, sync: AudienceSync) -> None:
    # The row lock waits for a running step, so that its rows are deleted too.
    db.session.refresh(sync, with_for_update=True)
    sync.started_on = None
    db.session.execute(delete(AudienceDay).filter_by(workspace_id=connection.workspace_id))
    db.session.execute(delete(Post).filter_by(workspace_id=connection.workspace_id))
    _set_last_synced_at(connection, None)


def _set_last_synced_at(connection: SocialConnection, synced_at: datetime | None) -> None:
    connection.last_synced_at = synced_at
    record_bulk_change(connection.workspace_id, AUDIENCE)
    record_change(connection.workspace_id, CONNECTION, connection.workspace_id)

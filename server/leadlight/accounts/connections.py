"""The state of a workspace's Instagram and shop connections."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update

from leadlight.accounts.models import ShopConnection, SocialConnection, SocialStatus
from leadlight.accounts.schemas import (
    ConnectionsResponse,
    ShopConnectionResponse,
    SocialConnectionResponse,
)
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import record_change
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db

CONNECTION = EntityType("connection", "connection.updated")

# A burst of webhooks would otherwise queue on the connection's row lock.
LAST_EVENT_RESOLUTION = timedelta(minutes=1)


def get_connections(workspace_id: UUID) -> ConnectionsResponse:
    social = db.session.execute(
        select(
            SocialConnection.status,
            SocialConnection.username,
            SocialConnection.last_event_at,
            SocialConnection.last_synced_at,
        ).filter_by(workspace_id=workspace_id)
    ).first()
    shop = db.session.execute(
        select(
            ShopConnection.last_event_at, ShopConnection.last_error, ShopConnection.last_error_at
        ).filter_by(workspace_id=workspace_id)
    ).first()
    return ConnectionsResponse(
        social=social or SocialConnectionResponse(),
        shop=ShopConnectionResponse(status="connected", **shop._asdict())
        if shop
        else ShopConnectionResponse(),
        console_url=f"{get_settings().public_url}/console",
    )


def set_social_status(workspace_id: UUID, status: SocialStatus) -> None:
    changed_id = db.session.scalar(
        update(SocialConnection)
        .where(SocialConnection.workspace_id == workspace_id, SocialConnection.status != status)
        .values(status=status)
        .returning(SocialConnection.workspace_id)
    )
    if changed_id is not None:
        record_change(workspace_id, CONNECTION, workspace_id)


def record_connection_activity(
    connection_model: type[SocialConnection | ShopConnection], workspace_id: UUID
) -> None:
    now = get_current_time()
    last_event_at = connection_model.last_event_at
    db.session.execute(
        update(connection_model)
        .filter_by(workspace_id=workspace_id)
        .where(or_(last_event_at.is_(None), last_event_at < now - LAST_EVENT_RESOLUTION))
        .values(last_event_at=now)
    )

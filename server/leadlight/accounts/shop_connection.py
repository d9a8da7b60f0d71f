"""The address and signing secret of a workspace's shop webhook."""

import base64
import secrets
from uuid import UUID

from sqlalchemy import delete, select

from leadlight.accounts.models import ShopConnection
from leadlight.accounts.service import commit_connection_change
from leadlight.config import get_settings
from leadlight.database import db


def get_webhook_url(workspace_id: UUID) -> str:
    return f"{get_settings().public_url}/webhooks/shop/{workspace_id}"


def find_webhook_secret(workspace_id: UUID) -> str | None:
    return db.session.scalar(
        select(ShopConnection.webhook_secret).filter_by(workspace_id=workspace_id)
    )


def generate_webhook_secret() -> str:
    """Return a secret in the Standard Webhooks format."""
    return f"whsec_{base64.b64encode(secrets.token_bytes(24)).decode()}"


def connect_shop(workspace_id: UUID) -> None:
    """Keep the secret of a shop that is already connected."""
    if find_webhook_secret(workspace_id) is None:
        rotate_webhook_secret(workspace_id)


def rotate_webhook_secret(workspace_id: UUID) -> None:
    secret = generate_webhook_secret()
    db.session.merge(ShopConnection(workspace_id=workspace_id, webhook_secret=secret))
    commit_connection_change(workspace_id)


def disconnect_shop(workspace_id: UUID) -> None:
    db.session.execute(delete(ShopConnection).filter_by(workspace_id=workspace_id))
    commit_connection_change(workspace_id)

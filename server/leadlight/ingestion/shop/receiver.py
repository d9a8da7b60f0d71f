"""Verifies, validates and stores a shop webhook before a worker applies it."""

from uuid import UUID

from sqlalchemy import select, update
from standardwebhooks import Webhook, WebhookVerificationError

from leadlight.accounts.connections import CONNECTION, record_connection_activity
from leadlight.accounts.models import ShopConnection, Workspace
from leadlight.change_log.service import commit_changes, record_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError, InvalidFieldError
from leadlight.ingestion.deliveries import store_delivery
from leadlight.ingestion.models import DeliverySource
from leadlight.ingestion.shop.tasks import process_shop_deliveries
from leadlight.integrations.shop.events import OrderData, OrderEvent, parse_shop_event
from leadlight.jobs import enqueue_task

WEBHOOK_ID_MAX_LENGTH = 255


def receive_shop_webhook(workspace_id: UUID, body: bytes, headers: dict[str, str]) -> None:
    """`headers` has lower-case names."""
    connection = db.session.execute(
        select(ShopConnection.webhook_secret, Workspace.currency)
        .join_from(ShopConnection, Workspace)
        .where(Workspace.id == workspace_id)
    ).first()
    # One response for both causes, so that it does not reveal which workspaces exist.
    if connection is None or not _is_signature_valid(connection.webhook_secret, body, headers):
        message = "webhook-signature does not match, or webhook-timestamp is over 5 minutes off"
        raise ApiError(401, "invalid_signature", message)
    if len(headers["webhook-id"]) > WEBHOOK_ID_MAX_LENGTH:
        raise InvalidFieldError("webhook-id", f"exceeds {WEBHOOK_ID_MAX_LENGTH} characters")

    event = parse_shop_event(body)
    order = event.data if isinstance(event, OrderEvent) else None
    if order is not None and not order.is_test:
        _require_currency(workspace_id, order, connection.currency)
    record_connection_activity(ShopConnection, workspace_id)
    if order is not None and order.is_test:
        db.session.commit()
        return
    store_delivery(DeliverySource.SHOP, body, workspace_id, external_id=headers["webhook-id"])
    enqueue_task(process_shop_deliveries)


def _is_signature_valid(secret: str, body: bytes, headers: dict[str, str]) -> bool:
    try:
        Webhook(secret).verify(body, headers, json_parse=False)
    except WebhookVerificationError:
        return False
    return True


def _require_currency(workspace_id: UUID, order: OrderData, currency: str) -> None:
    """Report a mismatch in Settings too, because the creator never sees the HTTP response."""
    if order.currency == currency:
        return
    problem = f"Order {order.order_id} was in {order.currency}, but this workspace uses {currency}."
    db.session.execute(
        update(ShopConnection)
        .filter_by(workspace_id=workspace_id)
        .values(last_error=problem, last_error_at=get_current_time())
    )
    record_change(workspace_id, CONNECTION, workspace_id)
    commit_changes()
    message = f"must be the workspace currency {currency}, not {order.currency}"
    raise InvalidFieldError("data.currency", message, code="currency_mismatch")

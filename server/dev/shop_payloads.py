"""Builders for shop webhook deliveries with a Standard Webhooks signature."""

import secrets
from datetime import UTC, datetime
from typing import Any

import pydantic_core
from standardwebhooks import Webhook

from dev.instagram_payloads import JsonObject, SignedDelivery


def build_shop_event(event_type: str, timestamp: datetime | None = None, **data: Any) -> JsonObject:
    """`data` takes the wire format's camelCase names."""
    return {"type": event_type, "timestamp": timestamp or datetime.now(UTC), "data": data}


def build_order_event(timestamp: datetime | None = None, **data: Any) -> JsonObject:
    """Return an `order.updated` event. By default it is a new order that nets 85.00 of 100.00."""
    defaults = {
        "orderId": f"order_{secrets.token_hex(8)}",
        "email": "buyer@example.com",
        "productId": "sourdough-course",
        "productName": "Sourdough Course",
        "currency": "USD",
        "grossMinor": 10_000,
        "feeMinor": 500,
        "taxMinor": 1_000,
        "refundMinor": 0,
        "paidAt": timestamp or datetime.now(UTC),
    }
    return build_shop_event("order.updated", timestamp, **(defaults | data))


def sign_shop_event(
    secret: str, event: JsonObject | bytes, webhook_id: str | None = None
) -> SignedDelivery:
    """The signature is valid for five minutes. A redelivery repeats its `webhook_id`."""
    body = event if isinstance(event, bytes) else pydantic_core.to_json(event)
    webhook_id = webhook_id or f"msg_{secrets.token_hex(12)}"
    now = datetime.now(UTC)
    headers = {
        "Content-Type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(webhook_id, now, body),
    }
    return SignedDelivery(body, headers)

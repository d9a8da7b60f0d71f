"""Posts signed webhooks to the development server, as Instagram and the shop would."""

import secrets
from collections.abc import Iterator
from typing import Any

import httpx

from dev.instagram_payloads import (
    SignedDelivery,
    build_comment_entry,
    build_dm_entry,
    sign_delivery,
)
from dev.shop_payloads import build_order_event, build_shop_event, sign_shop_event
from dev.stand_ins.instagram.profiles import generate_profile


def simulate_events(credentials: dict[str, Any]) -> Iterator[str]:
    """Post a comment, a DM, a sign-up and an order from new people, and describe each."""
    api_url, account_id = credentials["apiUrl"], credentials["socialAccountId"]
    commenter, writer, buyer = (generate_profile(_generate_user_id()) for _ in range(3))
    email = f"{buyer.username}@example.com"

    def post_instagram_entry(entry: dict[str, Any]) -> None:
        delivery = sign_delivery(credentials["instagramAppSecret"], entry)
        _post_delivery(f"{api_url}/webhooks/instagram", delivery)

    def post_shop_event(event: dict[str, Any]) -> None:
        delivery = sign_shop_event(credentials["shopWebhookSecret"], event)
        _post_delivery(f"{api_url}/webhooks/shop/{credentials['workspaceId']}", delivery)

    post_instagram_entry(
        build_comment_entry(account_id, commenter.id, "GUIDE 🙏", username=commenter.username)
    )
    yield f"@{commenter.username} commented GUIDE"
    post_instagram_entry(build_dm_entry(account_id, writer.id, "Hi! Is the course for beginners?"))
    yield f"@{writer.username} sent a DM"
    post_shop_event(build_shop_event("signup.created", email=email, name=buyer.name))
    yield f"{email} signed up"
    post_shop_event(build_order_event(email=email, name=buyer.name))
    yield f"{email} placed an order"


def _generate_user_id() -> str:
    return str(10**15 + secrets.randbelow(10**15))


def _post_delivery(url: str, delivery: SignedDelivery) -> None:
    httpx.post(url, content=delivery.body, headers=delivery.headers).raise_for_status()

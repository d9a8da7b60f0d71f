"""Builders for Instagram webhook deliveries in the documented wire format.

`build_*_entry` returns one entry, and `sign_delivery` batches entries into a signed request.
"""

import json
import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from leadlight.integrations.instagram.signature import SIGNATURE_HEADER, compute_signature

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class SignedDelivery:
    body: bytes
    headers: dict[str, str]


def sign_delivery(app_secret: str, *entries: JsonObject) -> SignedDelivery:
    body = build_delivery_body(*entries)
    signature = compute_signature(body, app_secret)
    return SignedDelivery(body, {"Content-Type": "application/json", SIGNATURE_HEADER: signature})


def build_delivery_body(*entries: JsonObject) -> bytes:
    return json.dumps({"object": "instagram", "entry": entries}).encode()


def generate_object_id() -> str:
    return f"178{secrets.randbelow(10**14):014d}"


def generate_message_id() -> str:
    return f"aWdfZAG1f{secrets.token_hex(24)}"


def generate_comment_id(scoped_user_id: str) -> str:
    """The ID ends with its author's, so that the stand-in can address a private reply."""
    return f"{generate_object_id()}-{scoped_user_id}"


def get_comment_author_id(comment_id: str) -> str | None:
    prefix, _, author_id = comment_id.partition("-")
    return author_id if prefix.isdigit() and len(prefix) == 17 and author_id else None


def build_messaging_entry(
    account_id: str,
    scoped_user_id: str,
    members: JsonObject,
    *,
    occurred_at: datetime | None = None,
    is_from_account: bool = False,
) -> JsonObject:
    """Wrap `members`, such as `{"read": {"mid": …}}`, in the envelope of a messaging event."""
    timestamp = round((occurred_at or datetime.now(UTC)).timestamp() * 1000)
    event = {
        "sender": {"id": account_id if is_from_account else scoped_user_id},
        "recipient": {"id": scoped_user_id if is_from_account else account_id},
        "timestamp": timestamp,
        **members,
    }
    return {"id": account_id, "time": timestamp, "messaging": [event]}


def build_dm_entry(
    account_id: str,
    scoped_user_id: str,
    text: str | None = None,
    *,
    attachments: Sequence[JsonObject] = (),
    message_id: str | None = None,
    occurred_at: datetime | None = None,
) -> JsonObject:
    message: JsonObject = {"mid": message_id or generate_message_id()}
    if text is not None:
        message["text"] = text
    if attachments:
        message["attachments"] = list(attachments)
    return build_messaging_entry(
        account_id, scoped_user_id, {"message": message}, occurred_at=occurred_at
    )


def build_attachment(attachment_type: str, url: str) -> JsonObject:
    return {"type": attachment_type, "payload": {"url": url}}


def build_story_reply_entry(
    account_id: str,
    scoped_user_id: str,
    text: str,
    *,
    story_url: str | None = None,
    message_id: str | None = None,
    occurred_at: datetime | None = None,
) -> JsonObject:
    message = {
        "mid": message_id or generate_message_id(),
        "text": text,
        "reply_to": {"story": {"id": generate_object_id(), "url": story_url}},
    }
    return build_messaging_entry(
        account_id, scoped_user_id, {"message": message}, occurred_at=occurred_at
    )


def build_echo_entry(
    account_id: str,
    scoped_user_id: str,
    text: str,
    *,
    message_id: str | None = None,
    occurred_at: datetime | None = None,
) -> JsonObject:
    members = {
        "message": {"mid": message_id or generate_message_id(), "text": text, "is_echo": True}
    }
    return build_messaging_entry(
        account_id, scoped_user_id, members, occurred_at=occurred_at, is_from_account=True
    )


def build_unsend_entry(
    account_id: str, scoped_user_id: str, message_id: str, *, occurred_at: datetime | None = None
) -> JsonObject:
    members = {"message": {"mid": message_id, "is_deleted": True}}
    return build_messaging_entry(account_id, scoped_user_id, members, occurred_at=occurred_at)


def build_edit_entry(
    account_id: str,
    scoped_user_id: str,
    message_id: str,
    text: str,
    *,
    edit_count: int = 1,
    occurred_at: datetime | None = None,
) -> JsonObject:
    members = {"message_edit": {"mid": message_id, "text": text, "num_edit": edit_count}}
    return build_messaging_entry(account_id, scoped_user_id, members, occurred_at=occurred_at)


def build_comment_entry(
    account_id: str,
    scoped_user_id: str,
    text: str,
    *,
    username: str | None = None,
    comment_id: str | None = None,
    occurred_at: datetime | None = None,
) -> JsonObject:
    value = {
        "id": comment_id or generate_comment_id(scoped_user_id),
        "from": {"id": scoped_user_id, "username": username or f"user{scoped_user_id[-8:]}"},
        "text": text,
        "media": {"id": generate_object_id(), "media_product_type": "REELS"},
    }
    return {
        "id": account_id,
        "time": int((occurred_at or datetime.now(UTC)).timestamp()),
        "changes": [{"field": "comments", "value": value}],
    }

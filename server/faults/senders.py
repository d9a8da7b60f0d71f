"""Sends webhooks and replies, and records each one that the server acknowledged."""

from contextlib import suppress
from dataclasses import dataclass, field
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import Engine, select
from sqlalchemy.exc import OperationalError

from dev.instagram_payloads import (
    JsonObject,
    SignedDelivery,
    build_comment_entry,
    build_dm_entry,
    sign_delivery,
)
from dev.shop_payloads import build_order_event, build_shop_event, sign_shop_event
from faults.api_client import RetryingClient
from leadlight.contacts.models import Contact
from leadlight.pipeline.models import Lead

DUPLICATE_PROBABILITY = 0.2


@dataclass
class Ledger:
    """What the database must contain. Each message text is unique."""

    comment_ids: set[str] = field(default_factory=set)
    inbound_texts: set[str] = field(default_factory=set)
    reply_texts: set[str] = field(default_factory=set)
    freebie_recipients: set[str] = field(default_factory=set)
    refunds_by_order_id: dict[str, int] = field(default_factory=dict)
    # One element per page view, because `list.append` is atomic and `+=` is not.
    page_views: list[str] = field(default_factory=list)
    erased_user_ids: set[str] = field(default_factory=set)


class Sender:
    def __init__(self, api: RetryingClient, engine: Engine, seed: int) -> None:
        self.api = api
        self.engine = engine
        self.account_id = api.credentials["socialAccountId"]
        self.random = Random(seed)
        self.ledger = Ledger()

    def send_comment(self, user_id: str) -> None:
        entry = build_comment_entry(self.account_id, user_id, "GUIDE")
        self._post_instagram_entry(entry)
        self.ledger.comment_ids.add(entry["changes"][0]["value"]["id"])

    def send_dm(self, user_id: str, text: str = "A question") -> None:
        unique_text = f"{text} {user_id} {uuid4().hex}"
        self._post_instagram_entry(build_dm_entry(self.account_id, user_id, unique_text))
        self.ledger.inbound_texts.add(unique_text)

    def send_reply(self, conversation_id: str) -> None:
        message_id = str(uuid4())
        body = {"id": message_id, "text": f"A reply {message_id}", "stopAutomation": True}
        self.api.send_request("POST", f"/conversations/{conversation_id}/messages", json=body)
        self.ledger.reply_texts.add(body["text"])

    def send_order(self, order_id: str, email: str, refund_minor: int = 0) -> None:
        event = build_order_event(orderId=order_id, email=email, refundMinor=refund_minor)
        self._post_shop_event(event)
        self.ledger.refunds_by_order_id[order_id] = refund_minor

    def send_page_view(self, email: str) -> None:
        self._post_shop_event(build_shop_event("page.viewed", email=email))
        self.ledger.page_views.append(email)

    def send_signup(self, email: str) -> None:
        self._post_shop_event(build_shop_event("signup.created", email=email))

    def wait_for_contact(self, **identity: str) -> JsonObject:
        """Return the contact with the `social_user_id` or `email`, once it has a lead."""
        statement = select(Contact.id).filter_by(**identity).join(Lead)

        def find_contact_id() -> UUID | None:
            with suppress(OperationalError), self.engine.connect() as connection:
                return connection.scalar(statement)
            return None

        contact_id = self.api.poll(find_contact_id, f"contact {identity} has a lead")
        return self.api.get_json(f"/contacts/{contact_id}")

    def _post_instagram_entry(self, entry: JsonObject) -> None:
        delivery = sign_delivery(self.api.credentials["instagramAppSecret"], entry)
        self._post_delivery("/webhooks/instagram", delivery)

    def _post_shop_event(self, event: JsonObject) -> None:
        credentials = self.api.credentials
        delivery = sign_shop_event(credentials["shopWebhookSecret"], event)
        self._post_delivery(f"/webhooks/shop/{credentials['workspaceId']}", delivery)

    def _post_delivery(self, path: str, delivery: SignedDelivery) -> None:
        """Senders also repeat some deliveries that were acknowledged."""
        self.api.post_delivery(path, delivery)
        if self.random.random() < DUPLICATE_PROBABILITY:
            self.api.post_delivery(path, delivery)

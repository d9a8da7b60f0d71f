"""Applies a stored shop event to contacts, leads, orders and the funnel. Nothing here commits."""

import hashlib
from uuid import UUID

from leadlight.contacts.models import Contact, TimelineEventType
from leadlight.contacts.service import get_or_create_contact, update_profile
from leadlight.contacts.timeline import add_timeline_event
from leadlight.integrations.shop.events import (
    DownloadEvent,
    EmailEvent,
    FreebieEvent,
    OrderEvent,
    ShopEvent,
    SignupEvent,
    VisitEvent,
    parse_shop_event,
)
from leadlight.pipeline.models import LeadSource, SystemStage
from leadlight.pipeline.progress import advance_lead, ensure_lead
from leadlight.sales.funnel import FunnelStep, increment_funnel_step
from leadlight.sales.orders import is_buyer_erased, record_delivery_step, record_order_snapshot

_TIMELINE_ENTRIES = {
    "signup.created": (TimelineEventType.WEB_VISIT, "Signed up on your website"),
    "page.viewed": (TimelineEventType.WEB_VISIT, "Visited the sales page"),
    "checkout.started": (TimelineEventType.WEB_VISIT, "Started checkout"),
    "email.sent": (TimelineEventType.EMAIL_SENT, "Was sent an email"),
    "email.opened": (TimelineEventType.EMAIL_OPENED, "Opened an email"),
    "freebie.opened": (TimelineEventType.FREEBIE_OPENED, "Opened the freebie"),
}


def apply_shop_event(workspace_id: UUID, payload: bytes) -> None:
    """Call once per `webhook-id`: a visit has no other identity, and each call counts it."""
    match event := parse_shop_event(payload):
        case SignupEvent():
            _apply_signup(workspace_id, event)
        case VisitEvent():
            _apply_visit(workspace_id, event)
        case OrderEvent():
            record_order_snapshot(workspace_id, event.data, event.timestamp)
        case EmailEvent():
            _apply_email(workspace_id, event)
        case DownloadEvent():
            record_delivery_step(workspace_id, event.data.order_id, "download_used")
        case FreebieEvent():
            _apply_freebie_open(workspace_id, event)


def _apply_signup(workspace_id: UUID, event: SignupEvent) -> None:
    contact = get_or_create_contact(workspace_id, event.timestamp, email=event.data.email)
    update_profile(contact, name=event.data.name)
    if _add_to_timeline(contact, event):
        ensure_lead(contact, LeadSource.WEB_SIGNUP, event.timestamp)
        advance_lead(contact, SystemStage.EMAIL_GIVEN)


def _apply_visit(workspace_id: UUID, event: VisitEvent) -> None:
    if event.data.email is not None:
        contact = get_or_create_contact(workspace_id, event.timestamp, email=event.data.email)
        _add_to_timeline(contact, event, event.data.path)
    step: FunnelStep = "page_views" if event.type == "page.viewed" else "checkouts_started"
    increment_funnel_step(workspace_id, step, event.data.product_id, event.timestamp)


def _apply_email(workspace_id: UUID, event: EmailEvent) -> None:
    order_id = event.data.order_id
    if order_id is not None and event.type == "email.opened":
        record_delivery_step(workspace_id, order_id, "email_opened")
    if order_id is None or not is_buyer_erased(workspace_id, order_id):
        contact = get_or_create_contact(workspace_id, event.timestamp, email=event.data.email)
        _add_to_timeline(contact, event, event.data.subject)


def _apply_freebie_open(workspace_id: UUID, event: FreebieEvent) -> None:
    contact = get_or_create_contact(workspace_id, event.timestamp, email=event.data.email)
    if _add_to_timeline(contact, event, event.data.title):
        advance_lead(contact, SystemStage.FREEBIE_OPENED)


def _add_to_timeline(contact: Contact, event: ShopEvent, detail: str | None = None) -> bool:
    """Identify `event` by its content, so that a resend with a new `webhook-id` adds nothing."""
    event_type, summary = _TIMELINE_ENTRIES[event.type]
    ref_id = hashlib.sha256(event.model_dump_json(exclude_none=True).encode()).hexdigest()[:32]
    return add_timeline_event(contact, event_type, ref_id, event.timestamp, summary, detail)

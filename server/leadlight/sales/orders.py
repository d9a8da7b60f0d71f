"""Applies order snapshots and delivery reports. Their order of arrival does not matter."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert

from leadlight.change_log.service import record_change
from leadlight.contacts.models import Contact, TimelineEventType
from leadlight.contacts.service import find_and_lock_contact, get_or_create_contact, update_profile
from leadlight.contacts.timeline import add_timeline_event, update_timeline_event
from leadlight.database import db, take_advisory_lock
from leadlight.integrations.shop.events import OrderData
from leadlight.pipeline.models import SystemStage
from leadlight.pipeline.progress import advance_lead
from leadlight.sales.amounts import compute_refund, compute_tax_owed, describe_amounts
from leadlight.sales.lifetime_value import update_lifetime_value
from leadlight.sales.models import Order, OrderDelivery, Product
from leadlight.sales.order_list import ORDER

DeliveryStep = Literal["email_opened", "download_used"]


def record_order_snapshot(workspace_id: UUID, snapshot: OrderData, snapshot_at: datetime) -> None:
    _lock_checkout(workspace_id, snapshot.order_id)
    product_id = _get_or_create_product(workspace_id, snapshot, snapshot_at)
    order = db.session.scalar(
        select(Order).filter_by(
            workspace_id=workspace_id, external_id=snapshot.order_id, product_id=product_id
        )
    )
    if order is None:
        _create_order(workspace_id, product_id, snapshot, snapshot_at)
    else:
        _update_order(order, snapshot, snapshot_at)
    # Last, because every concurrent order of this product waits for the row lock.
    db.session.execute(
        update(Product)
        .where(Product.id == product_id, Product.snapshot_at < snapshot_at)
        .values(_get_product_values(snapshot, snapshot_at))
    )


def record_delivery_step(workspace_id: UUID, order_external_id: str, step: DeliveryStep) -> None:
    _lock_checkout(workspace_id, order_external_id)
    db.session.execute(
        insert(OrderDelivery)
        .values(workspace_id=workspace_id, order_external_id=order_external_id, **{step: True})
        .on_conflict_do_update(constraint="pk_order_deliveries", set_={step: True})
    )
    for order_id in db.session.scalars(
        select(Order.id).filter_by(workspace_id=workspace_id, external_id=order_external_id)
    ):
        record_change(workspace_id, ORDER, order_id)


def is_buyer_erased(workspace_id: UUID, order_external_id: str) -> bool:
    has_no_contact = exists().where(
        Order.workspace_id == workspace_id,
        Order.external_id == order_external_id,
        Order.contact_id.is_(None),
    )
    return db.session.scalars(select(has_no_contact)).one()


def _lock_checkout(workspace_id: UUID, order_external_id: str) -> None:
    """Serialise the events of one `orderId`, which may have no row yet. Precedes contact locks."""
    take_advisory_lock(f"order:{workspace_id}:{order_external_id}")


def _get_product_values(snapshot: OrderData, snapshot_at: datetime) -> dict[str, object]:
    return {
        "name": snapshot.product_name,
        "price_minor": snapshot.gross_minor,
        "snapshot_at": snapshot_at,
    }


def _get_or_create_product(workspace_id: UUID, snapshot: OrderData, snapshot_at: datetime) -> UUID:
    identity = {"workspace_id": workspace_id, "external_id": snapshot.product_id}
    select_id = select(Product.id).filter_by(**identity)
    if (product_id := db.session.scalar(select_id)) is not None:
        return product_id
    values = identity | _get_product_values(snapshot, snapshot_at)
    db.session.execute(insert(Product).values(values).on_conflict_do_nothing())
    return db.session.scalars(select_id).one()


def _create_order(
    workspace_id: UUID, product_id: UUID, snapshot: OrderData, snapshot_at: datetime
) -> None:
    contact = get_or_create_contact(workspace_id, snapshot.paid_at, email=snapshot.email)
    update_profile(contact, name=snapshot.name)
    order = Order(
        workspace_id=workspace_id,
        contact_id=contact.id,
        product_id=product_id,
        external_id=snapshot.order_id,
    )
    _copy_amounts(order, snapshot, snapshot_at)
    _copy_fee_if_newer(order, snapshot, snapshot_at)
    db.session.add(order)
    db.session.flush()
    add_timeline_event(
        contact,
        TimelineEventType.ORDER,
        str(order.id),
        order.paid_at,
        _summarize_purchase(snapshot),
        _describe_order(order, snapshot.currency),
    )
    advance_lead(contact, SystemStage.BOUGHT)
    update_lifetime_value(contact)
    record_change(workspace_id, ORDER, order.id)


def _update_order(order: Order, snapshot: OrderData, snapshot_at: datetime) -> None:
    """The order keeps its contact, so that an edited, merged or erased one is not recreated."""
    contact = _lock_buyer(order)
    timeline_values: dict[str, str | datetime] = {}
    if _is_newer_snapshot(order, snapshot, snapshot_at):
        _copy_amounts(order, snapshot, snapshot_at)
        timeline_values["summary"] = _summarize_purchase(snapshot)
    _copy_fee_if_newer(order, snapshot, snapshot_at)
    if not db.session.is_modified(order):
        return
    db.session.flush()
    record_change(order.workspace_id, ORDER, order.id)
    if contact is not None:
        timeline_values |= {
            "at": order.paid_at,
            "detail": _describe_order(order, snapshot.currency),
        }
        update_timeline_event(contact, TimelineEventType.ORDER, str(order.id), **timeline_values)
        update_profile(contact, name=snapshot.name)
        update_lifetime_value(contact)


def _lock_buyer(order: Order) -> Contact | None:
    # The loop repeats only if a concurrent merge or erasure deletes the contact first.
    while order.contact_id is not None:
        contact = find_and_lock_contact(order.workspace_id, id=order.contact_id)
        if contact is not None:
            return contact
        db.session.refresh(order)
    return None


def _is_newer_snapshot(order: Order, snapshot: OrderData, snapshot_at: datetime) -> bool:
    """Between equal timestamps the larger refund is newer; the rest only makes ties repeatable."""
    return (
        snapshot_at,
        compute_refund(snapshot),
        snapshot.gross_minor,
        compute_tax_owed(snapshot),
        snapshot.paid_at,
    ) > (order.snapshot_at, order.refund_minor, order.gross_minor, order.tax_minor, order.paid_at)


def _copy_amounts(order: Order, snapshot: OrderData, snapshot_at: datetime) -> None:
    order.gross_minor = snapshot.gross_minor
    order.tax_minor = compute_tax_owed(snapshot)
    order.refund_minor = compute_refund(snapshot)
    order.paid_at = snapshot.paid_at
    order.snapshot_at = snapshot_at


def _copy_fee_if_newer(order: Order, snapshot: OrderData, snapshot_at: datetime) -> None:
    """The fee comes from the latest snapshot that states one, which need not be the latest."""
    if snapshot.fee_minor is None:
        return
    stated_fee = (snapshot_at, snapshot.fee_minor)
    if order.fee_snapshot_at is None or stated_fee > (order.fee_snapshot_at, order.fee_minor):
        order.fee_snapshot_at, order.fee_minor = stated_fee


def _summarize_purchase(snapshot: OrderData) -> str:
    return f"Bought {snapshot.product_name}"


def _describe_order(order: Order, currency: str) -> str:
    return describe_amounts(order.gross_minor, order.refund_minor, order.net_minor, currency)

from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from sqlalchemy import delete

from dev.shop_payloads import build_order_event, build_shop_event
from leadlight.change_log.service import commit_changes
from leadlight.contacts.models import Contact, TimelineEvent
from leadlight.database import db
from leadlight.integrations.shop.events import OrderData
from leadlight.pipeline.models import Lead
from leadlight.sales.models import Order, Product
from leadlight.sales.orders import record_order_snapshot
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory, get_stage, get_stage_name
from tests.support.database import count_rows, load_all, reload, run_concurrently
from tests.support.sockets import get_payloads

PAID_AT = datetime(2026, 3, 2, 12, tzinfo=UTC)
LATER = PAID_AT + timedelta(days=1)


@pytest.fixture
def buyer(workspace):
    return ContactFactory(workspace_id=workspace.id, email="buyer@example.com")


def load_order():
    [order] = load_all(Order)
    return order


def test_order_moves_lead_to_bought_and_raises_lifetime_value(shop, buyer):
    LeadFactory(contact=buyer, stage_name="Freebie opened")

    shop.send_order(email=" Buyer@Example.COM ")

    assert get_stage_name(buyer) == "Bought"
    assert (reload(buyer).lifetime_value_minor, buyer.order_count) == (8500, 1)


def test_order_is_announced(shop, emitted_events):
    shop.send_order()

    assert len(get_payloads(emitted_events, "order.updated")) == 1


def test_buyer_without_lead_gets_only_a_contact(shop):
    shop.send_order(name="Theo Marsh")

    assert [contact.name for contact in load_all(Contact)] == ["Theo Marsh"]
    assert count_rows(Lead) == 0


def test_products_of_one_checkout_are_separate_orders(shop, buyer):
    shop.send_order(productId="course")
    shop.send_order(productId="book")

    assert (reload(buyer).lifetime_value_minor, buyer.order_count) == (17_000, 2)


@pytest.mark.parametrize(
    ("refund", "expected_tax", "expected_net"),
    [
        ({"refundMinor": 10_000}, 0, -500),
        ({"refundMinor": 25_000}, 0, -500),
        ({"refundMinor": 5_000}, 500, 4_000),
        ({"refundMinor": 3_335}, 666, 5_499),
        ({"refundMinor": 5_000, "refundedTaxMinor": 0}, 1_000, 3_500),
        ({"refundMinor": 5_000, "refundedTaxMinor": 4_000}, 0, 4_500),
    ],
    ids=["full", "above gross", "half", "rounded", "stated tax", "stated tax above tax"],
)
def test_refund_lowers_tax_and_lifetime_value(shop, buyer, refund, expected_tax, expected_net):
    shop.send_order(PAID_AT)

    shop.send_order(LATER, paidAt=PAID_AT, **refund)

    assert (load_order().tax_minor, load_order().net_minor) == (expected_tax, expected_net)
    assert reload(buyer).lifetime_value_minor == expected_net


def test_refund_of_free_order_is_zero(shop):
    shop.send_order(grossMinor=0, taxMinor=0, feeMinor=0, refundMinor=100)

    assert load_order().net_minor == 0


def test_refund_does_not_undo_manual_move(shop, client, buyer):
    lead = LeadFactory(contact=buyer)
    shop.send_order(PAID_AT)
    stage = get_stage(buyer.workspace_id, "DM sent")
    client.patch(f"/leads/{lead.id}", json={"stageId": str(stage.id)})

    shop.send_order(LATER, paidAt=PAID_AT, refundMinor=100)

    assert get_stage_name(buyer) == "DM sent"


@pytest.mark.parametrize("timestamp", [PAID_AT, LATER], ids=["older", "same timestamp"])
def test_late_snapshot_does_not_undo_refund(shop, timestamp):
    shop.send_order(LATER, paidAt=PAID_AT, refundMinor=10_000)

    shop.send_order(timestamp, paidAt=PAID_AT)

    assert load_order().refund_minor == 10_000


@pytest.mark.parametrize(
    "snapshots",
    [
        [(PAID_AT, None), (LATER, 500)],
        [(PAID_AT, 500), (LATER, None)],
        [(LATER, None), (PAID_AT, 500)],
        [(LATER, 500), (PAID_AT, 900)],
    ],
)
def test_fee_comes_from_latest_snapshot_that_states_one(shop, buyer, snapshots):
    for timestamp, fee_minor in snapshots:
        shop.send_order(timestamp, paidAt=PAID_AT, feeMinor=fee_minor)

    assert (load_order().fee_minor, reload(buyer).lifetime_value_minor) == (500, 8500)


def test_product_name_comes_from_latest_snapshot(shop):
    shop.send_order(PAID_AT, orderId="1", productName="Old name")
    shop.send_order(LATER, orderId="2", productName="New name")
    shop.send_order(PAID_AT, orderId="3", productName="Old name")

    assert [product.name for product in load_all(Product)] == ["New name"]


@pytest.mark.parametrize(
    ("currency", "expected_detail"),
    [
        ("USD", "$100.00 · $85.00 net"),
        ("JPY", "¥10,000 · ¥8,500 net"),
        ("KWD", "KWD10.000 · KWD8.500 net"),
    ],
)
def test_timeline_uses_minor_units_of_currency(shop, workspace, currency, expected_detail):
    workspace.currency = currency

    shop.send_order(currency=currency)

    [event] = load_all(TimelineEvent)
    assert (event.summary, event.detail) == ("Bought Sourdough Course", expected_detail)


def test_refund_updates_timeline_event(shop):
    shop.send_order(PAID_AT)

    shop.send_order(LATER, paidAt=PAID_AT, refundMinor=10_000)

    [event] = load_all(TimelineEvent)
    assert (event.at, event.detail) == (PAID_AT, "$100.00 · $100.00 refunded · −$5.00 net")


def test_later_order_events_do_not_recreate_erased_contact(shop):
    shop.send_order(PAID_AT)
    db.session.execute(delete(Contact))

    shop.send_order(LATER, paidAt=PAID_AT, refundMinor=10_000)
    shop.send_event(build_shop_event("email.sent", email="buyer@example.com", orderId="order-1"))

    assert count_rows(Contact) == 0
    assert load_order().net_minor == -500


def test_refund_follows_contact_whose_email_was_edited(shop, buyer):
    shop.send_order(PAID_AT)
    buyer.email = "edited@example.com"

    shop.send_order(LATER, paidAt=PAID_AT, refundMinor=10_000)

    assert [contact.lifetime_value_minor for contact in load_all(Contact)] == [-500]


@pytest.mark.parametrize(
    ("event_type", "expected_badges"),
    [
        ("download.used", (False, True)),
        ("email.opened", (True, False)),
        ("email.sent", (False, False)),
    ],
)
def test_delivery_event_before_its_order_is_kept(shop, client, event_type, expected_badges):
    shop.send_event(build_shop_event(event_type, orderId="order-1", email="buyer@example.com"))

    shop.send_order()

    [order] = client.get("/orders").json["items"]
    assert (order["emailOpened"], order["downloadUsed"]) == expected_badges


def test_concurrent_snapshots_apply_once_each(workspace):
    workspace_id = workspace.id

    def apply_snapshot(order_id, refund_minor):
        event = build_order_event(PAID_AT, orderId=order_id, refundMinor=refund_minor)
        snapshot_at = PAID_AT + timedelta(seconds=refund_minor)
        record_order_snapshot(workspace_id, OrderData.model_validate(event["data"]), snapshot_at)
        commit_changes()

    run_concurrently(
        [
            partial(apply_snapshot, order_id, refund_minor)
            for order_id in "AB"
            for refund_minor in (0, 2_000, 5_000, 5_000)
        ]
    )

    [contact] = load_all(Contact)
    assert (contact.lifetime_value_minor, contact.order_count) == (8_000, 2)

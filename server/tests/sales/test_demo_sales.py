from datetime import timedelta

from dev.demo.sales import add_demo_sales
from leadlight.clock import get_current_time
from leadlight.contacts.models import TimelineEvent
from leadlight.sales.models import Order
from tests.factories.contacts import ContactFactory
from tests.support.database import count_rows, load_all


def test_demo_has_income_on_every_day(client, workspace):
    add_demo_sales(workspace, [])

    income = client.get("/income?period=30d").json

    assert all(day["netMinor"] != 0 for day in income["days"])
    assert 800_000 < income["netMinor"] < 1_300_000


def test_demo_buyer_agrees_with_orders(workspace):
    first_seen_at = get_current_time() - timedelta(days=20)
    buyer = ContactFactory(workspace_id=workspace.id, first_seen_at=first_seen_at)

    add_demo_sales(workspace, [buyer])

    orders = load_all(Order, contact_id=buyer.id)
    assert min(order.paid_at for order in orders) >= first_seen_at
    assert buyer.lifetime_value_minor == sum(order.net_minor for order in orders)
    assert buyer.order_count == len(orders) == count_rows(TimelineEvent, contact_id=buyer.id)

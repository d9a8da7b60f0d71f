from collections import Counter
from datetime import UTC, datetime, timedelta

import time_machine
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from leadlight.pipeline.models import LeadSource
from tests.factories.accounts import UserFactory, WorkspaceFactory
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory
from tests.factories.sales import OrderFactory, ProductFactory
from tests.support.api_client import create_client

order_fields = st.fixed_dictionaries(
    {
        "minutes_ago": st.integers(0, 3 * 24 * 60) | st.integers(0, 100 * 24 * 60),
        "contact_index": st.integers(0, 3),
        "product_index": st.integers(0, 1),
        "fee_minor": st.integers(0, 900),
        "tax_minor": st.integers(0, 2_000),
        "refund_minor": st.sampled_from([0, 2_500, 10_000]),
    }
)


def create_orders(workspace, now, orders):
    """The buyers are a keyword lead, a sign-up, a contact without a lead and an erased one."""
    products = ProductFactory.create_batch(2, workspace_id=workspace.id)
    contacts = ContactFactory.create_batch(3, workspace_id=workspace.id)
    LeadFactory(contact=contacts[0], source=LeadSource.COMMENT_KEYWORD, keyword="GUIDE")
    LeadFactory(contact=contacts[1], source=LeadSource.WEB_SIGNUP)
    contact_ids = [*(contact.id for contact in contacts), None]
    for fields in map(dict, orders):
        OrderFactory(
            contact=contacts[0],
            contact_id=contact_ids[fields.pop("contact_index")],
            product=products[fields.pop("product_index")],
            paid_at=now - timedelta(minutes=fields.pop("minutes_ago")),
            **fields,
        )


@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    orders=st.lists(order_fields, min_size=1, max_size=12),
    period=st.sampled_from(["week", "7d", "30d", "90d"]),
    time_zone=st.sampled_from(["UTC", "America/New_York", "Asia/Kathmandu", "Pacific/Auckland"]),
    hours_after_march_first=st.integers(0, 40 * 24),
)
def test_every_breakdown_sums_to_same_net(app, orders, period, time_zone, hours_after_march_first):
    now = datetime(2026, 3, 1, tzinfo=UTC) + timedelta(hours=hours_after_march_first)
    with time_machine.travel(now, tick=False):
        workspace = WorkspaceFactory(time_zone=time_zone)
        client = create_client(UserFactory(workspace_id=workspace.id))
        create_orders(workspace, now, orders)

        income = client.get(f"/income?period={period}").json
        attribution = client.get(f"/income/attribution?period={period}").json
        listed_orders = client.get(f"/orders?period={period}").json["items"]
        week_income = client.get("/income?period=week").json
        home_income = client.get("/home").json["income"]

    breakdowns = [
        income["days"],
        income["products"],
        attribution["sources"],
        attribution["keywords"],
    ]
    sums = {sum(row["netMinor"] for row in rows) for rows in [*breakdowns, listed_orders]}
    assert sums == {income["netMinor"]} == {attribution["netMinor"]}
    net_by_day = Counter()
    for order in listed_orders:
        net_by_day[order["paidOn"]] += order["netMinor"]
    assert net_by_day == Counter({day["date"]: day["netMinor"] for day in income["days"]})
    assert home_income == {field: week_income[field] for field in home_income}

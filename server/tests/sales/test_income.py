from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from leadlight.pipeline.models import LeadSource
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory
from tests.factories.sales import FunnelDayFactory, OrderFactory, ProductFactory

NOW = datetime(2026, 11, 4, 17, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


def get_income(client, period="7d"):
    return client.get("/income", query_string={"period": period}).json


def get_attribution(client):
    return client.get("/income/attribution?period=7d").json


def get_nonzero_days(income):
    return {day["date"]: day["netMinor"] for day in income["days"] if day["netMinor"]}


def test_product_net_is_gross_minus_fee_tax_and_refund(client, workspace):
    order = OrderFactory(workspace_id=workspace.id, fee_minor=500, tax_minor=1_000)

    assert get_income(client)["products"] == [
        {
            "id": str(order.product_id),
            "name": "Sourdough Course",
            "orderCount": 1,
            "grossMinor": 10_000,
            "feeMinor": 500,
            "taxMinor": 1_000,
            "refundMinor": 0,
            "netMinor": 8_500,
        }
    ]


@pytest.mark.parametrize(
    ("period", "day_count"), [("7d", 7), ("30d", 30), ("90d", 90), ("week", 3)]
)
def test_period_without_orders_lists_every_day_up_to_today(client, period, day_count):
    income = get_income(client, period)

    assert (len(income["days"]), income["days"][-1]["date"]) == (day_count, "2026-11-04")
    assert (income["netMinor"], income["products"]) == (0, [])


def test_unknown_period_is_rejected(client):
    assert list(get_income(client, "1y")["error"]["fields"]) == ["period"]


def test_other_workspace_sees_no_income(other_client, workspace):
    OrderFactory(workspace_id=workspace.id)
    FunnelDayFactory(workspace_id=workspace.id, day=NOW.date(), page_views=1)

    income = get_income(other_client)

    assert (income["netMinor"], income["funnel"]["pageViews"]) == (0, 0)
    assert get_attribution(other_client) == {"netMinor": 0, "sources": [], "keywords": []}


def test_day_changes_at_midnight_in_workspace_time_zone(client, workspace):
    workspace.time_zone = "Asia/Kathmandu"
    for gross_minor, paid_at in [(1, "2026-11-02T23:59+05:45"), (2, "2026-11-03T00:00+05:45")]:
        paid_at = datetime.fromisoformat(paid_at)
        OrderFactory(workspace_id=workspace.id, gross_minor=gross_minor, paid_at=paid_at)

    assert get_nonzero_days(get_income(client)) == {"2026-11-02": 1, "2026-11-03": 2}


@pytest.mark.parametrize(
    ("time_zone", "day", "expected_hour_count"),
    [
        ("America/New_York", "2026-11-01", 25),
        ("Australia/Sydney", "2026-10-04", 23),
        ("America/Santiago", "2026-09-06", 23),
    ],
)
def test_day_of_clock_change_has_its_real_length(
    client, workspace, time_zone, day, expected_hour_count
):
    workspace.time_zone = time_zone
    product = ProductFactory(workspace_id=workspace.id)
    contact = ContactFactory(workspace_id=workspace.id)
    for hours in range(-12, 32):
        paid_at = datetime.fromisoformat(f"{day}T00:00Z") + timedelta(hours=hours)
        OrderFactory(contact=contact, product=product, gross_minor=1, paid_at=paid_at)

    assert get_nonzero_days(get_income(client, "90d"))[day] == expected_hour_count


def test_each_day_is_paired_with_day_of_previous_period(client, workspace):
    for gross_minor, days_ago in [(150, 6), (100, 13), (999, 14)]:
        paid_at = NOW - timedelta(days=days_ago)
        OrderFactory(workspace_id=workspace.id, gross_minor=gross_minor, paid_at=paid_at)

    income = get_income(client)

    assert income["days"][0] == {"date": "2026-10-29", "netMinor": 150, "previousNetMinor": 100}
    assert (income["previousNetMinor"], income["changeRatio"]) == (100, 0.5)


@pytest.mark.parametrize(("previous_fee_minor", "expected_ratio"), [(0, None), (500, 3.0)])
def test_change_against_zero_or_negative_net(client, workspace, previous_fee_minor, expected_ratio):
    OrderFactory(
        workspace_id=workspace.id,
        refund_minor=10_000,
        fee_minor=previous_fee_minor,
        paid_at=NOW - timedelta(days=8),
    )
    OrderFactory(workspace_id=workspace.id, gross_minor=1_000)

    assert get_income(client)["changeRatio"] == expected_ratio


def test_full_refund_makes_day_negative(client, workspace):
    OrderFactory(workspace_id=workspace.id, fee_minor=500, refund_minor=10_000)

    assert get_nonzero_days(get_income(client)) == {"2026-11-04": -500}


def test_funnel_counts_all_products_and_each_one(client, workspace):
    course = ProductFactory(workspace_id=workspace.id, external_id="course")
    ProductFactory(workspace_id=workspace.id, external_id="book", name="Book")
    OrderFactory(workspace_id=workspace.id, product=course)
    for product_external_id, day, page_views in [
        ("course", NOW.date(), 10),
        ("course", date(2026, 10, 28), 999),
        ("book", date(2026, 10, 29), 20),
        ("", NOW.date(), 40),
    ]:
        FunnelDayFactory(
            workspace_id=workspace.id,
            day=day,
            product_external_id=product_external_id,
            page_views=page_views,
            checkouts_started=2,
        )

    funnel = get_income(client)["funnel"]

    assert [
        (row.get("name"), row["pageViews"], row["checkoutsStarted"], row["paid"])
        for row in [funnel, *funnel["products"]]
    ] == [(None, 70, 6, 1), ("Sourdough Course", 10, 2, 1), ("Book", 20, 2, 0)]


def test_income_is_attributed_to_source_and_keyword(client, workspace):
    commenter = ContactFactory(workspace_id=workspace.id, email="nora@example.com")
    LeadFactory(contact=commenter, source=LeadSource.COMMENT_KEYWORD, keyword="GUIDE")
    LeadFactory(workspace_id=workspace.id, source=LeadSource.DM, keyword="GUIDE")
    OrderFactory.create_batch(2, contact=commenter, gross_minor=100)
    OrderFactory(workspace_id=workspace.id, gross_minor=700)
    OrderFactory(workspace_id=workspace.id, gross_minor=50, contact_id=None)

    attribution = get_attribution(client)

    fields = ("leadCount", "emailCount", "buyerCount", "netMinor")
    assert [(row["source"], *map(row.get, fields)) for row in attribution["sources"]] == [
        ("comment_keyword", 1, 1, 1, 200),
        ("dm", 1, 0, 0, 0),
        (None, 0, 0, 1, 750),
    ]
    assert [(row["keyword"], *map(row.get, fields)) for row in attribution["keywords"]] == [
        ("GUIDE", 2, 1, 1, 200),
        (None, 0, 0, 1, 750),
    ]


def test_older_lead_earns_income_but_is_not_new(client, workspace):
    contact = ContactFactory(workspace_id=workspace.id)
    LeadFactory(contact=contact, created_at=NOW - timedelta(days=60))
    OrderFactory(contact=contact)

    [row] = get_attribution(client)["sources"]

    assert (row["source"], row["leadCount"], row["netMinor"]) == ("dm", 0, 10_000)

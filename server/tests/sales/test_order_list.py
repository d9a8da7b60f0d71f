from datetime import timedelta

import pytest

from dev.shop_payloads import build_shop_event
from leadlight.clock import get_current_time
from tests.factories.sales import OrderFactory
from tests.support.api_client import get_item_ids
from tests.support.shop import ShopClient


def test_orders_with_equal_times_page_without_gaps(client, workspace):
    orders = OrderFactory.create_batch(3, workspace_id=workspace.id, paid_at=get_current_time())

    first_page = client.get("/orders?limit=2")
    last_page = client.get("/orders", query_string={"cursor": first_page.json["nextCursor"]})

    expected_ids = sorted((str(order.id) for order in orders), reverse=True)
    assert get_item_ids(first_page) + get_item_ids(last_page) == expected_ids
    assert last_page.json["nextCursor"] is None


def test_period_excludes_older_orders(client, workspace):
    order = OrderFactory(workspace_id=workspace.id)
    OrderFactory(workspace_id=workspace.id, paid_at=get_current_time() - timedelta(days=7))

    assert get_item_ids(client.get("/orders?period=7d")) == [str(order.id)]


def test_product_filter(client, workspace):
    order, _ = OrderFactory.create_batch(2, workspace_id=workspace.id)

    assert get_item_ids(client.get(f"/orders?productId={order.product_id}")) == [str(order.id)]


def test_not_downloaded_filter(client, workspace, task_queue):
    shop = ShopClient(workspace, task_queue)
    downloaded, opened, untouched = OrderFactory.create_batch(3, workspace_id=workspace.id)
    shop.send_event(build_shop_event("download.used", orderId=downloaded.external_id))
    shop.send_event(
        build_shop_event("email.opened", orderId=opened.external_id, email="a@example.com")
    )

    response = client.get("/orders?notDownloaded=true")

    assert get_item_ids(response) == [str(untouched.id), str(opened.id)]


def test_since_returns_changed_orders(client, workspace, task_queue):
    order, _ = OrderFactory.create_batch(2, workspace_id=workspace.id)
    revision = client.get("/orders").json["revision"]

    event = build_shop_event("download.used", orderId=order.external_id)
    ShopClient(workspace, task_queue).send_event(event)

    assert get_item_ids(client.get(f"/orders?since={revision}")) == [str(order.id)]


@pytest.mark.parametrize(
    ("refund_minor", "expected_status"), [(0, "none"), (1, "partial"), (10_000, "full")]
)
def test_refund_status(client, workspace, refund_minor, expected_status):
    OrderFactory(workspace_id=workspace.id, refund_minor=refund_minor)

    assert client.get("/orders").json["items"][0]["refundStatus"] == expected_status


def test_order_embeds_contact_unless_erased(client, workspace):
    order = OrderFactory(workspace_id=workspace.id)
    OrderFactory(workspace_id=workspace.id, contact_id=None)

    erased_item, item = client.get("/orders").json["items"]

    assert (erased_item["contact"], item["contact"]["id"]) == (None, str(order.contact_id))


def test_other_workspace_sees_no_orders(other_client, workspace):
    order = OrderFactory(workspace_id=workspace.id)

    assert get_item_ids(other_client.get(f"/orders?productId={order.product_id}")) == []


@pytest.mark.parametrize("field", ["period", "productId", "notDownloaded", "cursor", "limit"])
def test_invalid_parameter_is_named(client, field):
    response = client.get("/orders", query_string={field: "banana"})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


@pytest.mark.parametrize("path", ["/orders", "/income", "/home"])
def test_session_is_required(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401

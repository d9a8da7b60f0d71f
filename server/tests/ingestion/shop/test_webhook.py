from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from dev.shop_payloads import build_order_event, build_shop_event, sign_shop_event
from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact
from leadlight.ingestion.models import Delivery, DeliveryStatus
from leadlight.sales.models import Order
from tests.support.api_client import get_error_code
from tests.support.database import count_rows, load_all
from tests.support.sockets import get_payloads


def test_event_is_stored_before_it_is_applied(shop):
    response = shop.post_event(build_order_event())

    assert response.status_code == 200
    assert (count_rows(Delivery), count_rows(Order)) == (1, 0)


def test_processed_delivery_keeps_no_payload(shop):
    shop.send_order()

    [delivery] = load_all(Delivery)
    assert (delivery.status, delivery.payload) == (DeliveryStatus.PROCESSED, None)


def test_accepted_event_updates_last_event_time(shop, client):
    shop.send_order()

    assert client.get("/connections").json["shop"]["lastEventAt"] is not None


def test_modified_body_is_unauthorized(shop):
    delivery = sign_shop_event(shop.secret, build_order_event())

    response = shop.post_delivery(replace(delivery, body=delivery.body.replace(b"500", b"900")))

    assert (response.status_code, get_error_code(response)) == (401, "invalid_signature")
    assert count_rows(Delivery) == 0


@pytest.mark.parametrize("header", ["webhook-id", "webhook-timestamp", "webhook-signature"])
@pytest.mark.parametrize("value", ["", "é", "v1,AAAA"])
def test_invalid_signature_header_is_unauthorized(shop, header, value):
    delivery = sign_shop_event(shop.secret, build_order_event())
    delivery.headers[header] = value

    assert shop.post_delivery(delivery).status_code == 401


def test_signature_expires_after_five_minutes(shop):
    delivery = sign_shop_event(shop.secret, build_order_event())

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        response = shop.post_delivery(delivery)

    assert response.status_code == 401


def test_unknown_workspace_is_unauthorized(shop):
    shop.path = f"/webhooks/shop/{uuid4()}"

    assert shop.post_event(build_order_event()).status_code == 401


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not an address"),
        ("orderId", " "),
        ("productName", "x" * 301),
        ("productName", "a\x00b"),
        ("currency", "dollars"),
        ("grossMinor", -1),
        ("grossMinor", 19.0),
        ("grossMinor", 10**30),
        ("feeMinor", True),
        ("taxMinor", 10_001),
        ("refundMinor", None),
        ("paidAt", "2026-01-01T10:00:00"),
        ("paidAt", "0001-01-01T00:00:00+14:00"),
        ("paidAt", "9999-12-31T23:59:59-12:00"),
    ],
)
def test_invalid_order_names_the_field(shop, field, value):
    response = shop.post_event(build_order_event(**{field: value}))

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == [f"data.{field}"]
    assert count_rows(Delivery) == 0


@pytest.mark.parametrize(
    ("body", "field"),
    [
        (b"", "body"),
        (b"\xff\xfe", "body"),
        (b"[]", "body"),
        (b"[" * 10_000, "body"),
        (b"{}", "type"),
        (b'{"type": "cart.emptied"}', "type"),
        (b'{"type": "page.viewed", "data": {}}', "timestamp"),
        (b'{"type": "page.viewed", "timestamp": "2026-01-01T00:00:00Z"}', "data"),
    ],
    ids=lambda value: repr(value[:30]),
)
def test_invalid_envelope_names_the_field(shop, body, field):
    response = shop.post_event(body)

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


def test_oversized_body_is_rejected(shop):
    assert shop.post_event(b" " * (1024 * 1024 + 1)).status_code == 413


def test_oversized_webhook_id_is_rejected(shop):
    assert shop.post_event(build_order_event(), webhook_id="x" * 256).status_code == 422


def test_numeric_ids_and_lower_case_currency_are_accepted(shop):
    shop.send_order(orderId=1001, productId=7, currency=" usd ")

    assert [order.external_id for order in load_all(Order)] == ["1001"]


def test_blank_optional_email_is_anonymous(shop):
    shop.send_event(build_shop_event("page.viewed", email="", path=" "))

    assert count_rows(Contact) == 0


def test_other_currency_is_refused_and_reported(shop, client, emitted_events):
    response = shop.post_event(build_order_event(orderId="A7", currency="EUR"))

    assert (response.status_code, get_error_code(response)) == (422, "currency_mismatch")
    assert count_rows(Delivery) == 0
    last_error = client.get("/connections").json["shop"]["lastError"]
    assert last_error == "Order A7 was in EUR, but this workspace uses USD."
    assert len(get_payloads(emitted_events, "connection.updated")) == 1


@pytest.mark.parametrize("currency", ["USD", "EUR"])
def test_order_in_test_mode_is_ignored(shop, currency):
    shop.send_order(isTest=True, currency=currency)

    assert (count_rows(Order), count_rows(Contact)) == (0, 0)

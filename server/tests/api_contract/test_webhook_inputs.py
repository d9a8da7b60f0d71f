"""A signed webhook with any content is refused, or stored and processed without an exception."""

import json
from itertools import count

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from dev import instagram_payloads as payloads
from dev.shop_payloads import build_order_event, build_shop_event, sign_shop_event
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.ingestion.models import Delivery, DeliveryStatus
from leadlight.integrations.instagram.signature import SIGNATURE_HEADER, compute_signature
from tests.api_contract.mutations import (
    EDGE_STRINGS,
    MALFORMED_BODIES,
    PROPERTY_SETTINGS,
    draw_mutation,
    list_paths,
    replace_value,
)
from tests.factories.automations import AutomationFactory
from tests.support.instagram import FakeInstagram
from tests.support.shop import ShopClient

EMAIL = "sam@example.com"
IMAGE = {"type": "image", "payload": {"url": "https://cdn.example.com/a.jpg", "title": "Loaf"}}

# Each builder takes the account's ID and a new user ID.
INSTAGRAM_BUILDERS = {
    "dm": lambda *ids: payloads.build_dm_entry(*ids, f"GUIDE {EMAIL}", attachments=[IMAGE]),
    "story reply": lambda *ids: payloads.build_story_reply_entry(*ids, "Nice"),
    "echo": lambda *ids: payloads.build_echo_entry(*ids, "Hi"),
    "unsend": lambda *ids: payloads.build_unsend_entry(*ids, ids[1]),
    "edit": lambda *ids: payloads.build_edit_entry(*ids, ids[1], "Edited"),
    "comment": lambda *ids: payloads.build_comment_entry(*ids, "GUIDE"),
}
SHOP_BUILDERS = {
    "signup": lambda: build_shop_event("signup.created", email=EMAIL, name="Sam"),
    "visit": lambda: build_shop_event("page.viewed", email=EMAIL, path="/", productId="course"),
    "order": lambda: build_order_event(name="Sam", refundedTaxMinor=0, isTest=False),
    "email": lambda: build_shop_event("email.opened", email=EMAIL, subject="Hi", orderId="1"),
    "download": lambda: build_shop_event("download.used", orderId="1"),
    "freebie": lambda: build_shop_event("freebie.opened", email=EMAIL, title="Guide"),
}

user_ids = map(str, count(1000))


@pytest.fixture
def shop(workspace, task_queue):
    return ShopClient(workspace, task_queue)


@pytest.fixture
def post_instagram_body(anonymous_client, social_connection, task_queue, replace_integrations):
    AutomationFactory(workspace_id=social_connection.workspace_id)
    replace_integrations(instagram=FakeInstagram(social_connection, anonymous_client, task_queue))

    def post_body(body):
        headers = {SIGNATURE_HEADER: compute_signature(body, get_settings().instagram_app_secret)}
        response = anonymous_client.post("/webhooks/instagram", data=body, headers=headers)
        task_queue.run_all()
        return response.status_code

    return post_body


def post_shop_event(shop, event):
    response = shop.post_event(json.dumps(event, default=str).encode())
    shop.task_queue.run_all()
    return response.status_code


def list_processing_errors():
    """An exception leaves its delivery pending for a retry. A malformed one fails at once."""
    return db.session.scalars(select(Delivery.error).filter_by(status=DeliveryStatus.PENDING)).all()


def list_text_paths(document):
    """IDs and times have strict formats, so only free text carries an edge string to SQL."""
    text_keys = {"text", "title", "username", "url", "mid"}
    return [path for path in list_paths(document) if path[-1] in text_keys]


@pytest.mark.parametrize("build_entry", INSTAGRAM_BUILDERS.values(), ids=INSTAGRAM_BUILDERS)
def test_instagram_event_with_edge_strings(post_instagram_body, social_connection, build_entry):
    account_id = social_connection.account_id
    entries = [
        replace_value(build_entry(account_id, next(user_ids)), path, value)
        for path in list_text_paths(build_entry(account_id, "1"))
        for value in EDGE_STRINGS
    ]

    assert post_instagram_body(payloads.build_delivery_body(*entries)) == 200
    assert list_processing_errors() == []


@PROPERTY_SETTINGS
@given(kind=st.sampled_from(list(INSTAGRAM_BUILDERS)), data=st.data())
def test_arbitrary_instagram_event(post_instagram_body, social_connection, kind, data):
    entry = INSTAGRAM_BUILDERS[kind](social_connection.account_id, next(user_ids))

    assert post_instagram_body(payloads.build_delivery_body(draw_mutation(data, entry))) == 200
    assert list_processing_errors() == []


def test_malformed_instagram_body_is_acknowledged(post_instagram_body):
    assert {post_instagram_body(body) for body in MALFORMED_BODIES} == {200}
    assert list_processing_errors() == []


@pytest.mark.parametrize("build_event", SHOP_BUILDERS.values(), ids=SHOP_BUILDERS)
def test_shop_event_with_edge_values(shop, build_event):
    statuses = {
        post_shop_event(shop, replace_value(build_event(), path, value))
        for path in list_paths(build_event())
        for value in [*EDGE_STRINGS, 10**12, 2**63]
    }

    assert statuses == {200, 422}
    assert list_processing_errors() == []


@PROPERTY_SETTINGS
@given(kind=st.sampled_from(list(SHOP_BUILDERS)), data=st.data())
def test_arbitrary_shop_event(shop, kind, data):
    assert post_shop_event(shop, draw_mutation(data, SHOP_BUILDERS[kind]())) in {200, 422}
    assert list_processing_errors() == []


def test_malformed_shop_body_is_refused(shop):
    # The signing library accepts only UTF-8.
    bodies = [body for body in MALFORMED_BODIES if body.isascii()]

    assert {shop.post_event(body).status_code for body in bodies} == {422}


def test_shop_body_that_is_not_utf_8_is_refused(shop):
    headers = sign_shop_event(shop.secret, b"{}").headers

    assert shop.post_delivery(payloads.SignedDelivery(b"\xff", headers)).status_code == 401


@pytest.mark.parametrize("header_name", ["webhook-id", "webhook-timestamp", "webhook-signature"])
def test_malformed_shop_header_is_refused(shop, header_name):
    delivery = sign_shop_event(shop.secret, SHOP_BUILDERS["signup"]())
    values = ["", "v1", "v1,", "v1,a", "v1,a,b", "v1,\xff", "\x00", "nan", "1e400", "9" * 400, "-1"]

    statuses = {
        value: shop.post_delivery(
            payloads.SignedDelivery(delivery.body, delivery.headers | {header_name: value})
        ).status_code
        for value in values
    }

    assert statuses == dict.fromkeys(values, 401)

"""A request that races a worker's transaction causes no deadlock and loses no event."""

import pytest
from sqlalchemy import select

from dev.instagram_payloads import generate_object_id
from dev.shop_payloads import build_order_event
from leadlight.contacts.models import Contact
from leadlight.database import db
from leadlight.inbox.models import Message
from leadlight.ingestion.models import Delivery, DeliveryStatus
from leadlight.ingestion.shop.tasks import process_shop_deliveries
from leadlight.ingestion.tasks import process_instagram_deliveries
from leadlight.sales.models import Order
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory, get_stage, get_stage_name
from tests.support.database import count_rows, load_all, run_concurrently
from tests.support.instagram import FakeInstagram
from tests.support.shop import ShopClient

EMAIL = "buyer@example.com"

# Each repetition can interleave the transactions differently.
pytestmark = pytest.mark.parametrize("repetition", range(3))


@pytest.fixture
def shop(workspace, task_queue):
    return ShopClient(workspace, task_queue)


@pytest.fixture
def instagram(social_connection, anonymous_client, task_queue):
    return FakeInstagram(social_connection, anonymous_client, task_queue)


def race_workers(send_request):
    """Apply the stored deliveries during the request, and return its response."""
    workers = [process_shop_deliveries, process_instagram_deliveries]
    response, *_ = run_concurrently([send_request, *workers])
    assert (
        db.session.scalars(
            select(Delivery.error).where(Delivery.status != DeliveryStatus.PROCESSED)
        ).all()
        == []
    )
    return response


def test_merge_during_a_refund_an_order_and_a_dm(client, workspace, shop, instagram, repetition):
    contact = ContactFactory(workspace_id=workspace.id)
    shop.send_order(email=EMAIL)
    shop.post_event(build_order_event(orderId="order-1", email=EMAIL, refundMinor=10_000))
    shop.post_event(build_order_event(orderId="order-2", email=EMAIL))
    instagram.post_webhook(instagram.build_dm(user_id=contact.social_user_id))

    race_workers(lambda: client.post(f"/contacts/{contact.id}/merge", json={"email": EMAIL}))

    [merged] = load_all(Contact)
    assert (merged.id, merged.order_count, merged.lifetime_value_minor) == (contact.id, 2, 8_000)
    assert get_stage_name(merged) == "Bought"
    assert count_rows(Message) == 1


def test_erasure_during_a_refund_and_a_dm(client, workspace, shop, instagram, repetition):
    contact = ContactFactory(workspace_id=workspace.id, email=EMAIL)
    shop.send_order(email=EMAIL)
    shop.post_event(build_order_event(orderId="order-1", email=EMAIL, refundMinor=10_000))
    instagram.post_webhook(instagram.build_dm(user_id=contact.social_user_id))

    response = race_workers(lambda: client.delete(f"/contacts/{contact.id}"))

    [order] = load_all(Order)
    assert response.status_code == 204
    assert (order.contact_id, order.refund_minor) == (None, 10_000)
    assert count_rows(Contact, email=EMAIL) == 0


def test_stage_deletion_during_an_order_and_a_dm(client, workspace, shop, instagram, repetition):
    stage_id = client.post("/stages", json={"name": "Hot"}).json["id"]
    contact = ContactFactory(workspace_id=workspace.id, email=EMAIL)
    LeadFactory(contact=contact, stage_name="Hot")
    shop.post_event(build_order_event(email=EMAIL))
    instagram.post_webhook(instagram.build_dm(user_id=generate_object_id()))
    path = f"/stages/{stage_id}?moveToStageId={get_stage(workspace.id, 'DM sent').id}"

    response = race_workers(lambda: client.delete(path))

    assert response.status_code == 204
    assert get_stage_name(contact) == "Bought"


def test_stage_deletion_during_a_merge(client, member_client, workspace, repetition):
    stage_id = client.post("/stages", json={"name": "Hot"}).json["id"]
    contact = ContactFactory(workspace_id=workspace.id)
    holder = ContactFactory(workspace_id=workspace.id, social_user_id=None, email=EMAIL)
    LeadFactory(contact=contact)
    LeadFactory(contact=holder, stage_name="Hot")
    path = f"/stages/{stage_id}?moveToStageId={get_stage(workspace.id, 'Bought').id}"

    responses = run_concurrently(
        [
            lambda: client.post(f"/contacts/{contact.id}/merge", json={"email": EMAIL}),
            lambda: member_client.delete(path),
        ]
    )

    assert [response.status_code for response in responses] == [200, 204]
    assert get_stage_name(contact) == "Bought"

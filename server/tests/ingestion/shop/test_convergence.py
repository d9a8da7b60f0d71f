from datetime import UTC, datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.shop_payloads import build_order_event, build_shop_event
from leadlight.contacts.models import Contact, TimelineEvent
from leadlight.ingestion.models import Delivery, DeliveryStatus
from leadlight.pipeline.models import Lead
from leadlight.sales.models import OrderDelivery
from tests.factories.accounts import WorkspaceFactory
from tests.factories.pipeline import get_stage_name
from tests.support.database import count_rows, load_all
from tests.support.shop import ShopClient

START = datetime(2026, 3, 2, 12, tzinfo=UTC)
EMAIL = "buyer@example.com"

# Few distinct values, so that snapshots of one order and equal timestamps are common.
timestamps = st.sampled_from([START + timedelta(hours=hours) for hours in range(3)])
order_ids = st.sampled_from(["A", "B"])
order_events = st.builds(
    build_order_event,
    timestamps,
    orderId=order_ids,
    paidAt=st.just(START),
    feeMinor=st.sampled_from([None, 300, 500]),
    refundMinor=st.sampled_from([0, 3_333, 10_000]),
    refundedTaxMinor=st.sampled_from([None, 200]),
)
other_events = st.builds(
    build_shop_event,
    st.sampled_from(
        [
            "signup.created",
            "freebie.opened",
            "page.viewed",
            "checkout.started",
            "email.sent",
            "email.opened",
            "download.used",
        ]
    ),
    timestamps,
    email=st.just(EMAIL),
    orderId=order_ids,
)


@st.composite
def generate_event_sequences(draw):
    """Return a contact's events, and the same events reordered with duplicates."""
    events = [
        build_shop_event("signup.created", draw(timestamps), email=EMAIL),
        *draw(st.lists(order_events, max_size=4)),
        *draw(st.lists(other_events, max_size=3)),
    ]
    duplicates = draw(st.lists(st.sampled_from(events), max_size=3))
    return events, draw(st.permutations(events + duplicates))


def compute_final_state(events, task_queue):
    workspace = WorkspaceFactory()
    shop = ShopClient(workspace, task_queue)
    for event in events:
        shop.send_event(event)
    [contact] = load_all(Contact, workspace_id=workspace.id)
    return {
        "stage": get_stage_name(contact),
        "lead_created_at": load_all(Lead, contact_id=contact.id)[0].created_at,
        "lifetime_value": (contact.lifetime_value_minor, contact.order_count),
        "timeline": sorted(
            (event.at, event.type, event.summary, event.detail or "")
            for event in load_all(TimelineEvent, contact_id=contact.id)
        ),
        "deliveries": {
            (delivery.order_external_id, delivery.email_opened, delivery.download_used)
            for delivery in load_all(OrderDelivery, workspace_id=workspace.id)
        },
    }


@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(sequences=generate_event_sequences())
def test_any_order_and_duplication_gives_same_state(app, task_queue, sequences):
    events, reordered_events = sequences

    state = compute_final_state(reordered_events, task_queue)

    assert state == compute_final_state(events, task_queue)
    assert count_rows(Delivery, status=DeliveryStatus.PENDING) == 0

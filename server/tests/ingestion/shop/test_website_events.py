from datetime import UTC, date, datetime

import pytest

from dev.shop_payloads import build_shop_event
from leadlight.contacts.models import Contact, TimelineEvent
from leadlight.database import db
from leadlight.ingestion.models import Delivery
from leadlight.ingestion.shop.tasks import apply_shop_delivery
from leadlight.pipeline.models import Lead, LeadSource
from leadlight.sales.models import FunnelDay
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory, get_stage, get_stage_name
from tests.support.database import count_rows, load_all, reload

EMAIL = "buyer@example.com"


def test_signup_creates_lead_in_email_given(shop):
    shop.send_event(build_shop_event("signup.created", email=EMAIL, name=" Zoë 山田 "))

    [contact], [lead] = load_all(Contact), load_all(Lead)
    assert (contact.name, lead.source) == ("Zoë 山田", LeadSource.WEB_SIGNUP)
    assert get_stage_name(contact) == "Email given"


def test_signup_after_order_starts_in_bought(shop):
    shop.send_order(email=EMAIL)

    shop.send_event(build_shop_event("signup.created", email=EMAIL))

    assert get_stage_name(load_all(Contact)[0]) == "Bought"


def test_signup_keeps_source_of_earlier_lead(shop, workspace):
    contact = ContactFactory(workspace_id=workspace.id, email=EMAIL)
    lead = LeadFactory(contact=contact, source=LeadSource.COMMENT_KEYWORD, keyword="GUIDE")

    shop.send_event(build_shop_event("signup.created", email=EMAIL))

    assert (reload(lead).source, lead.keyword) == (LeadSource.COMMENT_KEYWORD, "GUIDE")


@pytest.mark.parametrize(
    ("stage_name", "expected_stage_name"), [("Email given", "Freebie opened"), ("Bought", "Bought")]
)
def test_freebie_open_only_moves_lead_forwards(shop, workspace, stage_name, expected_stage_name):
    contact = ContactFactory(workspace_id=workspace.id, email=EMAIL)
    LeadFactory(contact=contact, stage_name=stage_name)

    shop.send_event(build_shop_event("freebie.opened", email=EMAIL))

    assert get_stage_name(contact) == expected_stage_name


@pytest.mark.parametrize("event_type", ["signup.created", "freebie.opened"])
def test_resent_event_does_not_undo_manual_move(shop, client, workspace, event_type):
    contact = ContactFactory(workspace_id=workspace.id, email=EMAIL)
    lead = LeadFactory(contact=contact)
    event = build_shop_event(event_type, email=EMAIL)
    shop.send_event(event)
    client.patch(f"/leads/{lead.id}", json={"stageId": str(get_stage(workspace.id, "DM sent").id)})

    shop.send_event(event)

    assert get_stage_name(contact) == "DM sent"


def test_identified_visit_goes_on_timeline_without_lead(shop):
    shop.send_event(build_shop_event("page.viewed", email=EMAIL, path="/course"))

    [event] = load_all(TimelineEvent)
    assert (event.summary, event.detail) == ("Visited the sales page", "/course")
    assert count_rows(Lead) == 0


def test_visits_count_once_per_webhook_id(shop):
    view, checkout = build_shop_event("page.viewed"), build_shop_event("checkout.started")

    for event, webhook_id in [(view, "1"), (view, "1"), (view, "2"), (checkout, "3")] * 2:
        shop.send_event(event, webhook_id)

    [day] = load_all(FunnelDay)
    assert (day.page_views, day.checkouts_started) == (2, 1)


def test_delivery_claimed_by_two_workers_counts_once(shop):
    shop.post_event(build_shop_event("page.viewed"))
    [delivery] = load_all(Delivery)
    db.session.expunge(delivery)

    apply_shop_delivery(delivery)
    apply_shop_delivery(delivery)

    assert [day.page_views for day in load_all(FunnelDay)] == [1]


def test_visit_counts_on_day_of_workspace_time_zone(shop, workspace):
    workspace.time_zone = "America/New_York"

    shop.send_event(build_shop_event("page.viewed", datetime(2026, 1, 6, 4, 59, tzinfo=UTC)))

    assert [day.day for day in load_all(FunnelDay)] == [date(2026, 1, 5)]

from datetime import timedelta

from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.contact_lifecycle.emails import capture_email, confirm_email
from leadlight.contacts.models import Contact, Note, TimelineEvent, TimelineEventType
from leadlight.contacts.timeline import add_timeline_event
from leadlight.pipeline.models import LeadSource
from tests.factories.contacts import ContactFactory, NoteFactory, TagFactory, TimelineEventFactory
from tests.factories.pipeline import LeadFactory, get_stage_name
from tests.factories.sales import OrderFactory
from tests.support.api_client import get_error_code
from tests.support.database import count_rows
from tests.support.sockets import get_payloads


def merge_with(client, contact, email):
    return client.post(f"/contacts/{contact.id}/merge", json={"email": email})


def test_merge_keeps_notes_and_events(client, social_contact, email_contact):
    NoteFactory(contact=email_contact)
    TimelineEventFactory(contact=email_contact)

    merge_with(client, social_contact, email_contact.email)

    assert count_rows(Note, contact_id=social_contact.id) == 1
    assert count_rows(TimelineEvent, contact_id=social_contact.id) == 1


def test_merge_adds_up_lifetime_value(client, social_contact, email_contact):
    orders = [OrderFactory(contact=contact) for contact in (social_contact, email_contact)]

    merged = merge_with(client, social_contact, email_contact.email).json

    assert merged["lifetimeValueMinor"] == sum(order.net_minor for order in orders)


def test_merge_keeps_all_tags_beyond_the_limit(client, social_contact, email_contact):
    for contact in (social_contact, email_contact):
        TagFactory(contact=contact, name="vip")
        TagFactory.create_batch(15, contact=contact)

    assert len(merge_with(client, social_contact, email_contact.email).json["tags"]) == 31


def test_merge_keeps_the_earliest_source(client, social_contact, email_contact):
    last_week = get_current_time() - timedelta(days=7)
    LeadFactory(contact=email_contact, source=LeadSource.WEB_SIGNUP, created_at=last_week)

    merged = merge_with(client, social_contact, email_contact.email).json

    assert merged["lead"]["source"] == "web_signup"


def test_merge_keeps_the_furthest_stage(client, social_contact, email_contact):
    LeadFactory(contact=email_contact, stage_name="Freebie opened")

    merge_with(client, social_contact, email_contact.email)

    assert get_stage_name(social_contact) == "Freebie opened"


def test_merge_with_a_buyer_without_a_lead_moves_to_bought(client, social_contact, email_contact):
    TimelineEventFactory(contact=email_contact, type=TimelineEventType.ORDER)

    merge_with(client, social_contact, email_contact.email)

    assert get_stage_name(social_contact) == "Bought"


def test_instagram_contact_remains_after_a_merge(client, social_contact, email_contact):
    social_contact.email = "theo@example.com"

    merged = merge_with(client, email_contact, social_contact.email).json

    assert (merged["id"], count_rows(Contact)) == (str(social_contact.id), 1)


def test_two_instagram_contacts_cannot_merge(client, workspace, social_contact):
    holder = ContactFactory(workspace_id=workspace.id, email="sam@example.com")

    assert get_error_code(merge_with(client, social_contact, holder.email)) == "both_have_instagram"


def test_typed_email_does_not_merge_before_it_is_confirmed(social_contact, email_contact):
    capture_email(social_contact, email_contact.email)

    assert (social_contact.email, social_contact.claimed_email) == (None, "sam@example.com")


def test_taken_email_keeps_the_other_changes_of_the_transaction(
    social_contact, email_contact, emitted_events
):
    add_timeline_event(social_contact, TimelineEventType.DM, "mid", get_current_time(), "Sent a DM")

    capture_email(social_contact, email_contact.email)
    commit_changes()

    assert len(get_payloads(emitted_events, "timeline.updated")) == 1


def test_confirmed_email_merges_its_email_only_holder(social_contact, email_contact):
    confirm_email(social_contact, email_contact.email)

    assert (social_contact.email, count_rows(Contact)) == ("sam@example.com", 1)


def test_confirmed_email_keeps_the_replaced_address_as_claimed(social_contact, email_contact):
    social_contact.email = "theo@example.com"

    confirm_email(social_contact, email_contact.email)

    assert social_contact.claimed_email == "theo@example.com"


def test_confirmed_email_never_merges_two_instagram_contacts(workspace, social_contact):
    holder = ContactFactory(workspace_id=workspace.id, email="sam@example.com")

    confirm_email(social_contact, holder.email)

    assert (social_contact.email, count_rows(Contact)) == (None, 2)

from datetime import timedelta

from leadlight.clock import get_current_time
from leadlight.contacts.models import TimelineEventType
from leadlight.contacts.timeline import add_timeline_event
from tests.factories.contacts import TimelineEventFactory
from tests.support.api_client import get_item_ids


def test_timeline_lists_the_newest_event_first(client, contact):
    newer = TimelineEventFactory(contact=contact)
    older = TimelineEventFactory(contact=contact, at=newer.at - timedelta(days=1))

    response = client.get(f"/contacts/{contact.id}/timeline")

    assert get_item_ids(response) == [str(newer.id), str(older.id)]


def test_timeline_filters_by_several_types(client, contact):
    for event_type in TimelineEventType:
        TimelineEventFactory(contact=contact, type=event_type)

    response = client.get(f"/contacts/{contact.id}/timeline?type=email_sent,email_opened")

    assert {event["type"] for event in response.json["items"]} == {"email_sent", "email_opened"}


def test_repeated_reference_adds_no_event(contact):
    arguments = (contact, TimelineEventType.DM, "mid-1", get_current_time(), "Sent a DM")

    assert [add_timeline_event(*arguments), add_timeline_event(*arguments)] == [True, False]


def test_late_event_moves_only_first_seen_at(contact):
    last_event_at = contact.last_event_at
    earlier = last_event_at - timedelta(days=3)

    add_timeline_event(contact, TimelineEventType.DM, "mid-1", earlier, "Sent a DM")

    assert (contact.first_seen_at, contact.last_event_at) == (earlier, last_event_at)

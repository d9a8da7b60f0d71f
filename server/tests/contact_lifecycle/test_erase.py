from leadlight.contacts.models import Note, TimelineEvent
from leadlight.inbox.models import Message
from tests.factories.contacts import NoteFactory, TimelineEventFactory
from tests.factories.inbox import ConversationFactory, MessageFactory
from tests.factories.sales import OrderFactory
from tests.support.database import count_rows, reload


def test_erase_deletes_messages_notes_and_timeline(client, social_contact):
    MessageFactory(conversation=ConversationFactory(contact=social_contact))
    NoteFactory(contact=social_contact)
    TimelineEventFactory(contact=social_contact)

    client.delete(f"/contacts/{social_contact.id}")

    assert [count_rows(model) for model in (Message, Note, TimelineEvent)] == [0, 0, 0]


def test_erase_keeps_orders_without_their_contact(client, email_contact):
    order = OrderFactory(contact=email_contact)

    client.delete(f"/contacts/{email_contact.id}")

    assert reload(order).contact_id is None


def test_erase_announces_each_removed_row(client, social_contact, emitted_events):
    ConversationFactory(contact=social_contact)

    client.delete(f"/contacts/{social_contact.id}")

    removals = {event.name for event in emitted_events if "removedId" in event.payload}
    assert removals == {"contact.updated", "conversation.updated", "lead.moved"}

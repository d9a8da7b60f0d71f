import factory

from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact, Note, Tag, TimelineEvent, TimelineEventType
from tests.factories.base import ModelFactory


class ContactFactory(ModelFactory):
    """Pass `workspace_id`."""

    class Meta:
        model = Contact

    social_user_id = factory.Sequence(lambda number: f"9000{number}")
    handle = factory.Sequence(lambda number: f"baker{number}")
    first_seen_at = factory.LazyFunction(get_current_time)
    last_event_at = factory.SelfAttribute("first_seen_at")


class ContactChildFactory(ModelFactory):
    """A row that belongs to a contact. Pass `contact`, or `workspace_id` for a new contact."""

    class Meta:
        abstract = True
        exclude = ("contact",)

    workspace_id = factory.SelfAttribute("contact.workspace_id")
    contact = factory.SubFactory(
        ContactFactory, workspace_id=factory.SelfAttribute("..workspace_id")
    )
    contact_id = factory.SelfAttribute("contact.id")


class TagFactory(ContactChildFactory):
    class Meta:
        model = Tag

    name = factory.Sequence(lambda number: f"tag {number}")


class NoteFactory(ContactChildFactory):
    class Meta:
        model = Note

    body = "Opening a micro-bakery in spring."


class TimelineEventFactory(ContactChildFactory):
    class Meta:
        model = TimelineEvent

    type = TimelineEventType.DM
    at = factory.LazyFunction(get_current_time)
    ref_id = factory.Sequence(lambda number: f"ref-{number}")
    summary = "Sent a DM"

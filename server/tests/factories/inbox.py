import factory

from leadlight.clock import get_current_time
from leadlight.inbox.models import Conversation, Direction, Message, MessageStatus, SavedReply
from tests.factories.base import ModelFactory
from tests.factories.contacts import ContactChildFactory


class ConversationFactory(ContactChildFactory):
    """A conversation that awaits a reply."""

    class Meta:
        model = Conversation

    last_inbound_at = factory.LazyFunction(get_current_time)
    reply_requested_at = factory.SelfAttribute("last_inbound_at")
    last_message_at = factory.LazyAttribute(lambda row: row.last_inbound_at or get_current_time())


class MessageFactory(ModelFactory):
    """Pass `conversation`."""

    class Meta:
        model = Message
        exclude = ("conversation",)

    workspace_id = factory.SelfAttribute("conversation.workspace_id")
    conversation_id = factory.SelfAttribute("conversation.id")
    direction = Direction.IN
    status = MessageStatus.SENT
    text = "Does the course cover rye?"
    sent_at = factory.LazyFunction(get_current_time)


class SavedReplyFactory(ModelFactory):
    class Meta:
        model = SavedReply

    title = factory.Sequence(lambda number: f"Reply {number}")
    text = "Hi {first_name}, yes it does!"

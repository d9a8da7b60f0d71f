"""One row of every kind that the API addresses or lists."""

from uuid import uuid4

from leadlight.inbox.models import Direction, FailureCode, MessageStatus
from leadlight.pipeline.stages import SYSTEM_STAGE_NAMES
from tests.factories.audience import PostFactory
from tests.factories.contacts import ContactFactory, NoteFactory, TagFactory, TimelineEventFactory
from tests.factories.inbox import ConversationFactory, MessageFactory, SavedReplyFactory
from tests.factories.pipeline import LeadFactory, get_stage
from tests.factories.sales import OrderFactory
from tests.support.images import upload_image
from tests.support.stories import create_story


def create_rows(client, workspace_id):
    """Return the IDs, keyed by the placeholder names of `operations.SAMPLES`."""
    contact = ContactFactory(workspace_id=workspace_id)
    buyer_id = uuid4()
    buyer = ContactFactory(
        id=buyer_id, workspace_id=workspace_id, social_user_id=None, email=f"{buyer_id}@example.com"
    )
    conversation = ConversationFactory(contact=contact)
    failed_message = MessageFactory(
        conversation=conversation,
        direction=Direction.OUT,
        status=MessageStatus.FAILED,
        failure_code=FailureCode.UNREACHABLE,
    )
    TagFactory(contact=contact)
    TimelineEventFactory(contact=contact)
    PostFactory(workspace_id=workspace_id)
    return {
        "contact_id": contact.id,
        "buyer_id": buyer_id,
        "conversation_id": conversation.id,
        "message_id": failed_message.id,
        "lead_id": LeadFactory(contact=contact).id,
        "note_id": NoteFactory(contact=contact).id,
        "product_id": OrderFactory(contact=buyer).product_id,
        "reply_id": SavedReplyFactory(workspace_id=workspace_id).id,
        "stage_id": client.post("/stages", json={"name": buyer_id.hex[:8]}).json["id"],
        "key": upload_image(client),
        "story_id": create_story(client),
        **{
            f"{key}_id": get_stage(workspace_id, name).id
            for key, name in SYSTEM_STAGE_NAMES.items()
        },
    }

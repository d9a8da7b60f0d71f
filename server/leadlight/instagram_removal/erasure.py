"""Deleting what a workspace received from Instagram."""

from uuid import UUID

from sqlalchemy import delete, select

from leadlight.audience.models import AudienceDay, AudienceSync, Post
from leadlight.audience.service import AUDIENCE
from leadlight.automations.models import AutomationRun
from leadlight.change_log.service import record_bulk_change
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType
from leadlight.contacts.service import CONTACT
from leadlight.contacts.timeline import TIMELINE_EVENT
from leadlight.database import db
from leadlight.inbox.models import Conversation, EarlyMessageChange
from leadlight.inbox.queries import CONVERSATION, MESSAGE
from leadlight.pipeline.leads import LEAD
from leadlight.sales.order_list import ORDER

# AudienceSync comes first: its row lock waits for a running sync step, whose rows then go too.
_INSTAGRAM_MODELS = (
    AudienceSync,
    AudienceDay,
    Post,
    AutomationRun,
    Conversation,
    EarlyMessageChange,
)
_INSTAGRAM_EVENT_TYPES = (TimelineEventType.COMMENT, TimelineEventType.DM)


def erase_instagram_data(workspace_id: UUID) -> None:
    """Orders stay, and so does a contact with an email, as an email-only one. Does not commit."""
    _erase_instagram_identities(workspace_id)
    for model in _INSTAGRAM_MODELS:
        db.session.execute(delete(model).filter_by(workspace_id=workspace_id))
    db.session.execute(
        delete(TimelineEvent)
        .filter_by(workspace_id=workspace_id)
        .where(TimelineEvent.type.in_(_INSTAGRAM_EVENT_TYPES))
    )
    for entity_type in (AUDIENCE, CONTACT, CONVERSATION, LEAD, MESSAGE, ORDER, TIMELINE_EVENT):
        record_bulk_change(workspace_id, entity_type)


def _erase_instagram_identities(workspace_id: UUID) -> None:
    conditions = (Contact.workspace_id == workspace_id, Contact.social_user_id.is_not(None))
    db.session.execute(delete(Contact).where(*conditions, Contact.email.is_(None)))
    # Updated as entities, so that `search_text` loses the handle too.
    for contact in db.session.scalars(select(Contact).where(*conditions).with_for_update()):
        contact.social_user_id = contact.handle = contact.avatar_url = None
        contact.claimed_email = contact.profile_fetched_at = None

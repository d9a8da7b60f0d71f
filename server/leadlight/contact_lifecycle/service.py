"""The edits to a contact that reach across features."""

from uuid import UUID

from sqlalchemy import select

from leadlight.caller import Caller
from leadlight.change_log.service import commit_changes, record_bulk_change, record_change
from leadlight.contact_lifecycle.emails import try_assign_email
from leadlight.contact_lifecycle.merge import merge_contacts
from leadlight.contact_lifecycle.schemas import ContactUpdate
from leadlight.contacts.models import Contact
from leadlight.contacts.schemas import ContactResponse
from leadlight.contacts.service import (
    find_and_lock_contact,
    get_contact,
    lock_contact,
    record_contact_change,
)
from leadlight.database import db
from leadlight.errors import ApiError, InvalidFieldError, require_found
from leadlight.inbox.models import Conversation
from leadlight.inbox.queries import CONVERSATION
from leadlight.pipeline.leads import LEAD
from leadlight.pipeline.models import SystemStage
from leadlight.pipeline.progress import advance_lead, lock_lead
from leadlight.sales.order_list import ORDER


def update_contact(caller: Caller, contact_id: UUID, changes: ContactUpdate) -> ContactResponse:
    contact = lock_contact(caller.workspace_id, contact_id)
    if "email" in changes.model_fields_set and changes.email != contact.email:
        _change_email(contact, changes.email)
    if "claimed_email" in changes.model_fields_set:
        contact.claimed_email = None
    if "name" in changes.model_fields_set:
        contact.name = changes.name
    record_contact_change(contact)
    commit_changes()
    return get_contact(caller, contact_id)


def merge_with_email_holder(caller: Caller, contact_id: UUID, email: str) -> ContactResponse:
    contact = lock_contact(caller.workspace_id, contact_id)
    holder = require_found(find_and_lock_contact(caller.workspace_id, email=email), "Contact")
    if holder is not contact:
        had_email = contact.email is not None
        contact = merge_contacts(contact, holder)
        if not had_email:
            advance_lead(contact, SystemStage.EMAIL_GIVEN)
    commit_changes()
    return get_contact(caller, contact.id)


def erase_contact(caller: Caller, contact_id: UUID) -> None:
    """Foreign keys delete everything personal, and detach the contact's orders."""
    contact = lock_contact(caller.workspace_id, contact_id)
    conversation_id = db.session.scalar(select(Conversation.id).filter_by(contact_id=contact.id))
    if conversation_id is not None:
        record_change(caller.workspace_id, CONVERSATION, conversation_id)
    if lead := lock_lead(contact):
        record_change(caller.workspace_id, LEAD, lead.id)
    if contact.order_count:
        record_bulk_change(caller.workspace_id, ORDER)
    record_contact_change(contact)
    db.session.delete(contact)
    commit_changes()


def _change_email(contact: Contact, email: str | None) -> None:
    if email is None:
        if contact.social_user_id is None:
            message = "is required for a contact without an Instagram account"
            raise InvalidFieldError("email", message, code="email_required")
        contact.email = None
        return
    had_email = contact.email is not None
    if not try_assign_email(contact, email):
        message = "another contact has this email"
        raise ApiError(409, "email_in_use", message, {"email": message})
    if not had_email:
        advance_lead(contact, SystemStage.EMAIL_GIVEN)

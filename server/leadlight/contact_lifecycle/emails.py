"""Giving a contact an email address, which another contact may already have."""

from sqlalchemy.exc import IntegrityError

from leadlight.contact_lifecycle.merge import merge_contacts
from leadlight.contacts.models import Contact
from leadlight.contacts.service import find_and_lock_contact, record_contact_change
from leadlight.database import db
from leadlight.pipeline.models import SystemStage
from leadlight.pipeline.progress import advance_lead


def try_assign_email(contact: Contact, email: str) -> bool:
    """Set the locked contact's normalised `email`. Return False if another contact has it."""
    try:
        with db.session.begin_nested():
            contact.email = email
            contact.claimed_email = None
    except IntegrityError:
        return False
    record_contact_change(contact)
    return True


def capture_email(contact: Contact, email: str) -> None:
    """Store an address typed in a DM. It is unverified, so it never replaces or takes another."""
    if contact.email != email and not (contact.email is None and try_assign_email(contact, email)):
        contact.claimed_email = email
        record_contact_change(contact)
    advance_lead(contact, SystemStage.EMAIL_GIVEN)


def confirm_email(contact: Contact, email: str) -> None:
    """The locked Instagram `contact` opened mail sent to `email`: merge its email-only holder."""
    holder = find_and_lock_contact(contact.workspace_id, email=email)
    if holder is not None and holder.social_user_id is None:
        replaced_email = contact.email
        merge_contacts(contact, holder)
        # Nobody confirmed the loss of the previous address, so the creator is offered it.
        contact.claimed_email = replaced_email

"""Finding, creating and reading contacts.

A transaction that changes anything about a person locks their contact row first. That
serialises concurrent events for one person and gives every transaction the same lock order.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import record_change
from leadlight.contacts.columns import (
    CONTACT_LAST_EVENT,
    CONTACT_SUMMARY_COLUMNS,
    CONTACT_TAGS,
    build_json_object,
)
from leadlight.contacts.models import Contact, build_search_text
from leadlight.contacts.schemas import ContactResponse
from leadlight.database import db
from leadlight.errors import require_found
from leadlight.inbox.models import Conversation
from leadlight.pagination import fetch_rows
from leadlight.pipeline.models import Lead

_SELECT_CONTACTS = select(
    *CONTACT_SUMMARY_COLUMNS,
    Contact.claimed_email,
    Contact.lifetime_value_minor,
    Contact.order_count,
    Contact.first_seen_at,
    Contact.last_event_at,
    CONTACT_TAGS,
    CONTACT_LAST_EVENT,
    select(
        build_json_object(
            Lead.id,
            Lead.stage_id,
            Lead.source,
            Lead.keyword,
            Lead.created_at,
            Lead.stage_changed_at,
        )
    )
    .where(Lead.contact_id == Contact.id)
    .label("lead"),
    select(Conversation.id).where(Conversation.contact_id == Contact.id).label("conversation_id"),
)
_SELECT_CONTACT = _SELECT_CONTACTS.where(
    Contact.id == bindparam("contact_id"), Contact.workspace_id == bindparam("workspace_id")
)


def _load_contacts(contact_ids: Collection[UUID]) -> list[ContactResponse]:
    rows = fetch_rows(_SELECT_CONTACTS.where(Contact.id.in_(contact_ids)))
    return [ContactResponse.model_validate(row) for row in rows]


CONTACT = EntityType("contact", "contact.updated", _load_contacts)


def record_contact_change(contact: Contact) -> None:
    record_change(contact.workspace_id, CONTACT, contact.id)


def get_contact(caller: Caller, contact_id: UUID) -> ContactResponse:
    parameters = {"contact_id": contact_id, "workspace_id": caller.workspace_id}
    row = db.session.execute(_SELECT_CONTACT, parameters).mappings().first()
    return ContactResponse.model_validate(require_found(row, "Contact"))


def require_contact_exists(caller: Caller, contact_id: UUID) -> None:
    statement = select(Contact.id).filter_by(id=contact_id, workspace_id=caller.workspace_id)
    require_found(db.session.scalar(statement), "Contact")


def lock_contact(workspace_id: UUID, contact_id: UUID) -> Contact:
    return require_found(find_and_lock_contact(workspace_id, id=contact_id), "Contact")


def find_and_lock_contact(workspace_id: UUID, **identity: str | UUID) -> Contact | None:
    """Lock the contact whose `id`, `social_user_id` or `email` is given as `identity`."""
    statement: Select[Contact] = (
        select(Contact)
        .filter_by(workspace_id=workspace_id, **identity)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return db.session.scalar(statement)


def get_or_create_contact(workspace_id: UUID, seen_at: datetime, **identity: str) -> Contact:
    """Return the locked contact with the `social_user_id` or normalised `email` in `identity`."""
    # The loop repeats only if a concurrent transaction inserts the same person first.
    while (contact := find_and_lock_contact(workspace_id, **identity)) is None:
        created_contact = db.session.scalar(
            insert(Contact)
            .values(
                workspace_id=workspace_id,
                first_seen_at=seen_at,
                last_event_at=seen_at,
                search_text=build_search_text(identity.get("email")),
                **identity,
            )
            .on_conflict_do_nothing()
            .returning(Contact)
        )
        if created_contact is not None:
            record_contact_change(created_contact)
            return created_contact
    return contact


def update_profile(
    contact: Contact,
    handle: str | None = None,
    name: str | None = None,
    avatar_url: str | None = None,
) -> None:
    """Store what the network or the shop knows. An existing name wins: it may be the creator's."""
    profile = (handle or contact.handle, contact.name or name, avatar_url or contact.avatar_url)
    if profile != (contact.handle, contact.name, contact.avatar_url):
        contact.handle, contact.name, contact.avatar_url = profile
        record_contact_change(contact)

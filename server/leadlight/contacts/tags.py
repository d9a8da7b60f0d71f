from uuid import UUID

from sqlalchemy import delete, func, select

from leadlight.caller import Caller
from leadlight.change_log.service import commit_changes
from leadlight.contacts.models import Tag
from leadlight.contacts.schemas import ContactResponse, TagPage
from leadlight.contacts.service import get_contact, lock_contact, record_contact_change
from leadlight.database import db
from leadlight.errors import InvalidFieldError
from leadlight.pagination import fetch_rows
from leadlight.text import normalize_tag

MAX_TAGS_PER_CONTACT = 20
MAX_LISTED_TAGS = 100


def list_tags(caller: Caller, search_text: str) -> TagPage:
    """Return the workspace's tags that contain `search_text`, the most used first."""
    contact_count = func.count().label("contact_count")
    rows = fetch_rows(
        select(Tag.name, contact_count)
        .filter_by(workspace_id=caller.workspace_id)
        .where(Tag.name.contains(normalize_tag(search_text), autoescape=True))
        .group_by(Tag.name)
        .order_by(contact_count.desc(), Tag.name)
        .limit(MAX_LISTED_TAGS)
    )
    return TagPage(items=rows, revision=caller.revision)


def add_tag(caller: Caller, contact_id: UUID, name: str) -> ContactResponse:
    contact = lock_contact(caller.workspace_id, contact_id)
    names = db.session.scalars(select(Tag.name).filter_by(contact_id=contact.id)).all()
    if name not in names:
        if len(names) >= MAX_TAGS_PER_CONTACT:
            message = f"a contact has at most {MAX_TAGS_PER_CONTACT} tags"
            raise InvalidFieldError("name", message, code="too_many_tags")
        db.session.add(Tag(workspace_id=contact.workspace_id, contact_id=contact.id, name=name))
        record_contact_change(contact)
    commit_changes()
    return get_contact(caller, contact_id)


def remove_tag(caller: Caller, contact_id: UUID, name: str) -> ContactResponse:
    contact = lock_contact(caller.workspace_id, contact_id)
    db.session.execute(delete(Tag).filter_by(contact_id=contact.id, name=name))
    record_contact_change(contact)
    commit_changes()
    return get_contact(caller, contact_id)

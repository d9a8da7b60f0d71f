"""Combining two contacts that are the same person."""

from uuid import UUID

from sqlalchemy import literal, select, update
from sqlalchemy.dialects.postgresql import insert

from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import record_bulk_change, record_change
from leadlight.contacts.models import Contact, Note, Tag, TimelineEvent
from leadlight.contacts.notes import NOTE
from leadlight.contacts.service import record_contact_change
from leadlight.contacts.timeline import TIMELINE_EVENT
from leadlight.database import db
from leadlight.errors import ApiError
from leadlight.pipeline.leads import LEAD
from leadlight.pipeline.models import Stage
from leadlight.pipeline.progress import (
    advance_lead_by_history,
    advance_lead_to_stage,
    ensure_lead,
    lock_lead,
)
from leadlight.sales.lifetime_value import update_lifetime_value
from leadlight.sales.models import Order
from leadlight.sales.order_list import ORDER


def merge_contacts(contact: Contact, email_holder: Contact) -> Contact:
    """Merge two locked contacts and return the remaining one, which has the holder's email.

    A contact with an Instagram ID is the one that remains, so its conversation stays in place.
    """
    if contact.social_user_id and email_holder.social_user_id:
        raise ApiError(409, "both_have_instagram", "Two Instagram contacts cannot be merged")
    kept, removed = (
        (email_holder, contact) if email_holder.social_user_id else (contact, email_holder)
    )
    email = email_holder.email

    _merge_leads_and_history(kept, removed)
    _copy_tags(kept, removed.id)
    db.session.execute(update(Order).filter_by(contact_id=removed.id).values(contact_id=kept.id))
    record_bulk_change(kept.workspace_id, ORDER)
    record_contact_change(removed)
    db.session.delete(removed)
    db.session.flush()

    kept.email = email
    kept.claimed_email = None
    kept.name = kept.name or removed.name
    kept.first_seen_at = min(kept.first_seen_at, removed.first_seen_at)
    kept.last_event_at = max(kept.last_event_at, removed.last_event_at)
    update_lifetime_value(kept)
    record_contact_change(kept)
    return kept


def _merge_leads_and_history(kept: Contact, removed: Contact) -> None:
    """Keep the earliest source and the furthest stage."""
    # A lead may move into a custom stage here, and stage deletion locks the stage before its leads.
    stage_ids = select(Stage.id).filter_by(workspace_id=kept.workspace_id)
    db.session.execute(stage_ids.with_for_update(read=True, key_share=True))
    kept_lead, removed_lead = lock_lead(kept), lock_lead(removed)
    _move_rows(Note, NOTE, kept, removed.id)
    _move_rows(TimelineEvent, TIMELINE_EVENT, kept, removed.id)
    if removed_lead is not None:
        record_change(kept.workspace_id, LEAD, removed_lead.id)
        lead = ensure_lead(kept, removed_lead.source, removed_lead.created_at, removed_lead.keyword)
        advance_lead_to_stage(lead, db.session.get_one(Stage, removed_lead.stage_id))
    elif kept_lead is not None:
        # A buyer without a lead has a history but no stage.
        advance_lead_by_history(kept)


def _move_rows(
    model: type[Note | TimelineEvent], entity_type: EntityType, kept: Contact, removed_id: UUID
) -> None:
    moved_ids = db.session.scalars(
        update(model)
        .filter_by(contact_id=removed_id)
        .values(contact_id=kept.id)
        .returning(model.id)
    )
    for moved_id in moved_ids:
        record_change(kept.workspace_id, entity_type, moved_id)


def _copy_tags(kept: Contact, removed_id: UUID) -> None:
    removed_tags = select(literal(kept.id), Tag.workspace_id, Tag.name, Tag.created_at).where(
        Tag.contact_id == removed_id
    )
    db.session.execute(
        insert(Tag)
        .from_select(["contact_id", "workspace_id", "name", "created_at"], removed_tags)
        .on_conflict_do_nothing()
    )

"""The moves that events cause: creating a lead and advancing it, never backwards."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from leadlight.change_log.service import record_change
from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType
from leadlight.contacts.service import record_contact_change
from leadlight.database import db
from leadlight.pipeline.leads import LEAD
from leadlight.pipeline.models import Lead, LeadSource, Stage, SystemStage


def ensure_lead(
    contact: Contact, source: LeadSource, occurred_at: datetime, keyword: str | None = None
) -> Lead:
    """Give the locked `contact` its one lead, which keeps the source of the earliest event."""
    lead = lock_lead(contact)
    if lead is None:
        stage = _get_system_stage(contact.workspace_id, _find_furthest_stage(contact))
        lead = Lead(
            workspace_id=contact.workspace_id,
            contact_id=contact.id,
            stage_id=stage.id,
            stage_changed_at=occurred_at,
        )
        db.session.add(lead)
        record_contact_change(contact)
    elif lead.created_at <= occurred_at:
        return lead
    lead.source = source
    lead.keyword = keyword
    lead.created_at = occurred_at
    db.session.flush()
    record_change(contact.workspace_id, LEAD, lead.id)
    return lead


def advance_lead(contact: Contact, system_stage: SystemStage) -> None:
    """Move the locked contact's lead, if any, to `system_stage` unless it is already past it.

    Call this only for an event that is new, so that a redelivery never undoes a manual move.
    """
    lead = lock_lead(contact)
    if lead is not None:
        advance_lead_to_stage(lead, _get_system_stage(contact.workspace_id, system_stage))


def advance_lead_to_stage(lead: Lead, stage: Stage) -> None:
    if stage.position > db.session.get_one(Stage, lead.stage_id).position:
        lead.stage_id = stage.id
        lead.stage_changed_at = get_current_time()
        record_change(lead.workspace_id, LEAD, lead.id)


def lock_lead(contact: Contact) -> Lead | None:
    return db.session.scalar(
        select(Lead)
        .filter_by(contact_id=contact.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def advance_lead_by_history(contact: Contact) -> None:
    advance_lead(contact, _find_furthest_stage(contact))


def _get_system_stage(workspace_id: UUID, system_stage: SystemStage) -> Stage:
    statement = select(Stage).filter_by(workspace_id=workspace_id, system_key=system_stage)
    return db.session.scalars(statement).one()


def _find_furthest_stage(contact: Contact) -> SystemStage:
    event_types = set(
        db.session.scalars(select(TimelineEvent.type).distinct().filter_by(contact_id=contact.id))
    )
    if TimelineEventType.ORDER in event_types:
        return SystemStage.BOUGHT
    if TimelineEventType.FREEBIE_OPENED in event_types:
        return SystemStage.FREEBIE_OPENED
    return SystemStage.EMAIL_GIVEN if contact.email else SystemStage.DM_SENT

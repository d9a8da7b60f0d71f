"""Listing leads, and the moves that a user makes."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, exists, func, select, update

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_change
from leadlight.clock import get_current_time
from leadlight.contacts.columns import CONTACT_LAST_EVENT, CONTACT_SUMMARY, CONTACT_TAGS
from leadlight.contacts.models import Contact, Tag
from leadlight.contacts.service import CONTACT
from leadlight.database import db
from leadlight.errors import NotFoundError, require_found
from leadlight.pagination import Keyset, fetch_rows, load_live_page
from leadlight.pipeline.models import Lead, Stage
from leadlight.pipeline.schemas import LeadFilter, LeadPage, LeadQuery, LeadResponse

_SELECT_LEADS = select(
    Lead.id,
    Lead.contact_id,
    Lead.stage_id,
    Lead.source,
    Lead.keyword,
    Lead.created_at,
    Lead.stage_changed_at,
    CONTACT_SUMMARY,
    CONTACT_TAGS,
    CONTACT_LAST_EVENT,
).join_from(Lead, Contact)
_KEYSET = Keyset(Lead.stage_changed_at, Lead.id)

_HAS_GIVEN_ID = Lead.id == any_(bindparam("lead_ids", type_=ARRAY(Uuid)))
_SELECT_LEADS_BY_ID = _SELECT_LEADS.where(_HAS_GIVEN_ID)
_MOVE_LEADS = (
    update(Lead)
    .where(
        _HAS_GIVEN_ID,
        Lead.workspace_id == bindparam("caller_workspace_id"),
        Lead.stage_id != bindparam("new_stage_id"),
    )
    .values(stage_id=bindparam("new_stage_id"), stage_changed_at=bindparam("now"))
    .returning(Lead.id)
)
_LOCK_STAGE = (
    select(Stage.id)
    .filter_by(id=bindparam("stage_id"), workspace_id=bindparam("workspace_id"))
    .with_for_update(read=True, key_share=True)
)


def _load_leads(lead_ids: Collection[UUID]) -> list[LeadResponse]:
    rows = fetch_rows(_SELECT_LEADS_BY_ID, lead_ids=list(lead_ids))
    return [LeadResponse.model_validate(row) for row in rows]


LEAD = EntityType("lead", "lead.moved", _load_leads)


def build_lead_conditions(workspace_id: UUID, lead_filter: LeadFilter) -> list[ColumnElement[Any]]:
    conditions: list[ColumnElement[Any]] = []
    if lead_filter.source is not None:
        conditions.append(Lead.source == lead_filter.source)
    if lead_filter.tag is not None:
        conditions.append(
            exists().where(
                Tag.workspace_id == workspace_id,
                Tag.name == lead_filter.tag,
                Tag.contact_id == Lead.contact_id,
            )
        )
    return conditions


def list_leads(caller: Caller, query: LeadQuery) -> LeadPage:
    statement = _SELECT_LEADS.where(
        Lead.workspace_id == caller.workspace_id, *build_lead_conditions(caller.workspace_id, query)
    )
    if query.stage_id is not None:
        statement = statement.where(Lead.stage_id == query.stage_id)
    page = load_live_page(LeadPage, caller, query, statement, _KEYSET, _find_changed_lead_ids)
    if query.stage_id is not None and not page.items:
        _lock_stage_against_deletion(caller, query.stage_id)
    return page


def move_leads(
    caller: Caller,
    lead_ids: Collection[UUID],
    stage_id: UUID,
    restored_times: Mapping[UUID, datetime] | None = None,
) -> LeadPage:
    """Move all of `lead_ids` to any stage, or none of them if one does not exist."""
    _lock_stage_against_deletion(caller, stage_id)
    parameters = {
        "lead_ids": list(lead_ids),
        "caller_workspace_id": caller.workspace_id,
        "new_stage_id": stage_id,
        "now": get_current_time(),
    }
    moved_ids = db.session.connection().scalars(_MOVE_LEADS, parameters).all()
    _require_leads_exist(caller, set(lead_ids).difference(moved_ids))
    if restored_times:
        _restore_stage_times(moved_ids, restored_times)
    for lead_id in moved_ids:
        record_change(caller.workspace_id, LEAD, lead_id)
    leads = commit_changes()
    other_leads = _load_leads(other_ids) if (other_ids := set(lead_ids) - leads.keys()) else []
    return LeadPage(items=[*leads.values(), *other_leads], revision=caller.revision)


def move_lead(caller: Caller, lead_id: UUID, stage_id: UUID) -> LeadResponse:
    return require_found(next(iter(move_leads(caller, [lead_id], stage_id).items), None), "Lead")


def _require_leads_exist(caller: Caller, lead_ids: set[UUID]) -> None:
    if not lead_ids:
        return
    statement = select(Lead.id).where(
        Lead.id.in_(lead_ids), Lead.workspace_id == caller.workspace_id
    )
    if set(db.session.scalars(statement)) != lead_ids:
        raise NotFoundError("Lead")


def _restore_stage_times(lead_ids: Collection[UUID], times: Mapping[UUID, datetime]) -> None:
    """Put undone leads back in their previous positions. A time is kept within the lead's life."""
    bounded_time = func.least(func.greatest(bindparam("time"), Lead.created_at), get_current_time())
    parameters = [{"lead_id": key, "time": times[key]} for key in lead_ids if key in times]
    if parameters:
        statement = update(Lead).where(Lead.id == bindparam("lead_id"))
        db.session.connection().execute(statement.values(stage_changed_at=bounded_time), parameters)


def _lock_stage_against_deletion(caller: Caller, stage_id: UUID) -> None:
    if not fetch_rows(_LOCK_STAGE, stage_id=stage_id, workspace_id=caller.workspace_id):
        raise NotFoundError("Stage")


def _find_changed_lead_ids(caller: Caller, since: int) -> set[UUID]:
    """A lead's row also shows its contact, so a changed contact is a changed lead."""
    contact_ids = CONTACT.find_changed_ids(caller, since)
    lead_ids = db.session.scalars(select(Lead.id).where(Lead.contact_id.in_(contact_ids)))
    return LEAD.find_changed_ids(caller, since).union(lead_ids)

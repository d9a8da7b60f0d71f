"""A contact's timeline of comments, DMs, emails, freebies, visits and orders."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import record_change
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType
from leadlight.contacts.schemas import TimelineEventResponse, TimelinePage, TimelineQuery
from leadlight.contacts.service import record_contact_change, require_contact_exists
from leadlight.database import db
from leadlight.pagination import Keyset, fetch_rows, load_live_page

_SELECT_EVENTS = select(
    TimelineEvent.id,
    TimelineEvent.contact_id,
    TimelineEvent.type,
    TimelineEvent.at,
    TimelineEvent.ref_id,
    TimelineEvent.summary,
    TimelineEvent.detail,
    TimelineEvent.is_outbound,
)
_KEYSET = Keyset(TimelineEvent.at, TimelineEvent.id)


def _load_events(event_ids: Collection[UUID]) -> list[TimelineEventResponse]:
    rows = fetch_rows(_SELECT_EVENTS.where(TimelineEvent.id.in_(event_ids)))
    return [TimelineEventResponse.model_validate(row) for row in rows]


TIMELINE_EVENT = EntityType("timeline_event", "timeline.updated", _load_events)


def list_timeline(caller: Caller, contact_id: UUID, query: TimelineQuery) -> TimelinePage:
    statement = _SELECT_EVENTS.where(
        TimelineEvent.contact_id == contact_id, TimelineEvent.workspace_id == caller.workspace_id
    )
    if query.type:
        statement = statement.where(TimelineEvent.type.in_(query.type))
    page = load_live_page(
        TimelinePage, caller, query, statement, _KEYSET, TIMELINE_EVENT.find_changed_ids
    )
    if not page.items:
        require_contact_exists(caller, contact_id)
    return page


def add_timeline_event(
    contact: Contact,
    event_type: TimelineEventType,
    ref_id: str,
    at: datetime,
    summary: str,
    detail: str | None = None,
    *,
    is_outbound: bool = False,
) -> bool:
    """Add an event for the locked `contact`. Return False if `ref_id` was already recorded."""
    event_id = db.session.scalar(
        insert(TimelineEvent)
        .values(
            workspace_id=contact.workspace_id,
            contact_id=contact.id,
            type=event_type,
            ref_id=ref_id,
            at=at,
            summary=summary,
            detail=detail,
            is_outbound=is_outbound,
        )
        .on_conflict_do_nothing()
        .returning(TimelineEvent.id)
    )
    if event_id is None:
        return False
    contact.first_seen_at = min(contact.first_seen_at, at)
    contact.last_event_at = max(contact.last_event_at, at)
    record_change(contact.workspace_id, TIMELINE_EVENT, event_id)
    record_contact_change(contact)
    return True


def update_timeline_event(
    contact: Contact, event_type: TimelineEventType, ref_id: str, **values: str | datetime | None
) -> None:
    """Set `summary`, `detail` or `at` of the locked contact's event, if it exists."""
    event_id = db.session.scalar(
        update(TimelineEvent)
        .filter_by(
            workspace_id=contact.workspace_id, contact_id=contact.id, type=event_type, ref_id=ref_id
        )
        .values(**values)
        .returning(TimelineEvent.id)
    )
    if event_id is not None:
        record_change(contact.workspace_id, TIMELINE_EVENT, event_id)
        record_contact_change(contact)

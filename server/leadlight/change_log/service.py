"""Records what a transaction changed, gives it a revision and announces it after the commit."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import delete, event, func, select, text, update
from sqlalchemy.orm import Session

from leadlight.change_log.entity_type import CHANGE_RETENTION, EntityType
from leadlight.change_log.models import Change, WorkspaceRevision
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.extensions import socketio

MAX_ROW_EVENTS = 100

_APPEND_CHANGES = text("""
    WITH counter AS (
        INSERT INTO workspace_revisions (workspace_id, revision) VALUES (:workspace_id, 1)
        ON CONFLICT (workspace_id) DO UPDATE SET revision = workspace_revisions.revision + 1
        RETURNING revision
    ), appended AS (
        INSERT INTO changes (workspace_id, revision, entity_type, entity_id, created_at)
        SELECT :workspace_id, counter.revision, entity.type, entity.id, :created_at
        FROM counter,
            unnest(CAST(:entity_types AS text[]), CAST(:entity_ids AS uuid[])) AS entity (type, id)
    )
    SELECT revision FROM counter
""")


class _RowKey(NamedTuple):
    entity_type: EntityType
    entity_id: UUID | None


EventNamesByRow = dict[_RowKey, str]
ItemsById = dict[UUID, Any]


class _Event(NamedTuple):
    name: str
    item: Any = None
    removed_id: UUID | None = None


def record_change(
    workspace_id: UUID, entity_type: EntityType, entity_id: UUID, event_name: str | None = None
) -> None:
    """Note that a row was created, updated or deleted in the current transaction."""
    row_key = _RowKey(entity_type, entity_id)
    _get_pending_changes()[workspace_id].setdefault(row_key, event_name or entity_type.event)


def record_bulk_change(workspace_id: UUID, entity_type: EntityType) -> None:
    """Note that any number of rows changed, so that clients reload their lists."""
    _get_pending_changes()[workspace_id][_RowKey(entity_type, None)] = entity_type.event


def commit_changes() -> ItemsById:
    """Commit the transaction with its recorded changes and emit their events.

    Return the items that the events carried, so that a response need not load them again.
    """
    db.session.flush()
    pending_changes = db.session.info.pop("pending_changes", {})
    revisions = {
        workspace_id: _append_changes(workspace_id, pending_changes[workspace_id])
        for workspace_id in sorted(pending_changes)
    }
    db.session.commit()
    items: ItemsById = {}
    for workspace_id, revision in revisions.items():
        items |= _emit_events(workspace_id, revision, pending_changes[workspace_id])
    # Ends the transaction that read the events' rows.
    db.session.commit()
    return items


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def prune_changes() -> None:
    expired = (
        delete(Change)
        .where(Change.created_at < get_current_time() - CHANGE_RETENTION)
        .returning(Change.workspace_id, Change.revision)
        .cte()
    )
    newest_expired = (
        select(expired.c.workspace_id, func.max(expired.c.revision).label("revision"))
        .group_by(expired.c.workspace_id)
        .subquery()
    )
    db.session.execute(
        update(WorkspaceRevision)
        .where(WorkspaceRevision.workspace_id == newest_expired.c.workspace_id)
        .values(pruned_revision=newest_expired.c.revision)
    )
    db.session.commit()


def _get_pending_changes() -> defaultdict[UUID, EventNamesByRow]:
    pending_changes: defaultdict[UUID, EventNamesByRow] = db.session.info.setdefault(
        "pending_changes", defaultdict(dict)
    )
    return pending_changes


@event.listens_for(Session, "after_rollback")
def _discard_pending_changes(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("pending_changes", None)


def _append_changes(workspace_id: UUID, changes: EventNamesByRow) -> int:
    """Take the revision lock. This is the transaction's last step, so the lock is held briefly."""
    parameters = {
        "workspace_id": workspace_id,
        "entity_types": [row_key.entity_type.name for row_key in changes],
        "entity_ids": [row_key.entity_id for row_key in changes],
        "created_at": get_current_time(),
    }
    revision: int = db.session.execute(_APPEND_CHANGES, parameters).scalar_one()
    return revision


def _emit_events(workspace_id: UUID, revision: int, changes: EventNamesByRow) -> ItemsById:
    events = [
        built_event
        for entity_type in dict.fromkeys(row_key.entity_type for row_key in changes)
        for built_event in _build_events(entity_type, changes)
    ]
    for name, item, removed_id in events:
        payload: dict[str, Any] = {"revision": revision, "eventCount": len(events)}
        if item is not None:
            payload["item"] = item.model_dump(mode="json")
        if removed_id is not None:
            payload["removedId"] = str(removed_id)
        socketio.emit(name, payload, to=get_workspace_room(workspace_id))
    return {item.id: item for _, item, _ in events if item is not None}


def _build_events(entity_type: EntityType, changes: EventNamesByRow) -> Iterator[_Event]:
    event_names = {
        row_key.entity_id: event_name
        for row_key, event_name in changes.items()
        if row_key.entity_type is entity_type and row_key.entity_id is not None
    }
    is_bulk = _RowKey(entity_type, None) in changes or len(event_names) > MAX_ROW_EVENTS
    if is_bulk or entity_type.load_items is None:
        yield _Event(entity_type.event)
        return
    items = {item.id: item for item in entity_type.load_items(list(event_names))}
    for entity_id, event_name in event_names.items():
        if entity_id in items:
            yield _Event(event_name, item=items[entity_id])
        else:
            yield _Event(event_name, removed_id=entity_id)

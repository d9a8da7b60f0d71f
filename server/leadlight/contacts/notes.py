from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from leadlight.accounts.models import User
from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_change
from leadlight.clock import get_current_time
from leadlight.contacts.models import Note
from leadlight.contacts.schemas import NoteCreate, NotePage, NoteResponse
from leadlight.contacts.service import lock_contact, require_contact_exists
from leadlight.database import db
from leadlight.errors import require_found
from leadlight.pagination import Keyset, PageQuery, fetch_rows, load_live_page

_SELECT_NOTES = select(
    Note.id,
    Note.contact_id,
    Note.author_id,
    User.name.label("author_name"),
    Note.body,
    Note.created_at,
    Note.updated_at,
).outerjoin_from(Note, User)
_KEYSET = Keyset(Note.created_at, Note.id)


def _load_notes(note_ids: Collection[UUID]) -> list[NoteResponse]:
    rows = fetch_rows(_SELECT_NOTES.where(Note.id.in_(note_ids)))
    return [NoteResponse.model_validate(row) for row in rows]


NOTE = EntityType("note", "note.updated", _load_notes)


def list_notes(caller: Caller, contact_id: UUID, query: PageQuery) -> NotePage:
    require_contact_exists(caller, contact_id)
    statement = _SELECT_NOTES.where(Note.contact_id == contact_id)
    return load_live_page(NotePage, caller, query, statement, _KEYSET, NOTE.find_changed_ids)


def create_note(caller: Caller, contact_id: UUID, request: NoteCreate) -> NoteResponse:
    """A retry with the same `request.id` updates the note instead of adding a second one."""
    lock_contact(caller.workspace_id, contact_id)
    now = get_current_time()
    db.session.execute(
        insert(Note)
        .values(
            id=request.id,
            workspace_id=caller.workspace_id,
            contact_id=contact_id,
            author_id=caller.user_id,
            body=request.body,
            created_at=now,
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )
    return update_note(caller, contact_id, request.id, request.body)


def update_note(caller: Caller, contact_id: UUID, note_id: UUID, body: str) -> NoteResponse:
    note = _lock_note(caller, contact_id, note_id)
    if note.body != body:
        note.body = body
        note.updated_at = get_current_time()
    record_change(caller.workspace_id, NOTE, note_id)
    [response] = _load_notes([note_id])
    commit_changes()
    return response


def delete_note(caller: Caller, contact_id: UUID, note_id: UUID) -> None:
    db.session.delete(_lock_note(caller, contact_id, note_id))
    record_change(caller.workspace_id, NOTE, note_id)
    commit_changes()


def _lock_note(caller: Caller, contact_id: UUID, note_id: UUID) -> Note:
    statement = select(Note).filter_by(
        id=note_id, contact_id=contact_id, workspace_id=caller.workspace_id
    )
    return require_found(db.session.scalar(statement.with_for_update()), "Note")

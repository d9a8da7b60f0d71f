from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_change
from leadlight.database import db, take_advisory_lock
from leadlight.errors import ApiError, require_found
from leadlight.inbox.models import SavedReply
from leadlight.inbox.schemas import (
    SavedReplyCreate,
    SavedReplyPage,
    SavedReplyResponse,
    SavedReplyUpdate,
)
from leadlight.pagination import Keyset, PageQuery, fetch_rows, load_live_page

MAX_SAVED_REPLIES = 100

_SELECT_REPLIES = select(SavedReply.id, SavedReply.title, SavedReply.text, SavedReply.created_at)
_KEYSET = Keyset(SavedReply.created_at, SavedReply.id, is_descending=False)


def _load_saved_replies(reply_ids: Collection[UUID]) -> list[SavedReplyResponse]:
    rows = fetch_rows(_SELECT_REPLIES.where(SavedReply.id.in_(reply_ids)))
    return [SavedReplyResponse.model_validate(row) for row in rows]


SAVED_REPLY = EntityType("saved_reply", "saved_reply.updated", _load_saved_replies)


def list_saved_replies(caller: Caller, query: PageQuery) -> SavedReplyPage:
    statement = _SELECT_REPLIES.where(SavedReply.workspace_id == caller.workspace_id)
    return load_live_page(
        SavedReplyPage, caller, query, statement, _KEYSET, SAVED_REPLY.find_changed_ids
    )


def create_saved_reply(caller: Caller, request: SavedReplyCreate) -> SavedReplyResponse:
    """A retry with the same `request.id` updates the reply instead of adding a second one."""
    take_advisory_lock(f"saved_replies:{caller.workspace_id}")
    other_count = db.session.execute(
        select(func.count()).where(
            SavedReply.workspace_id == caller.workspace_id, SavedReply.id != request.id
        )
    ).scalar_one()
    if other_count >= MAX_SAVED_REPLIES:
        message = f"A workspace has at most {MAX_SAVED_REPLIES} saved replies"
        raise ApiError(422, "too_many_saved_replies", message)
    db.session.execute(
        insert(SavedReply)
        .values(workspace_id=caller.workspace_id, **request.model_dump())
        .on_conflict_do_nothing()
    )
    return update_saved_reply(caller, request.id, request)


def update_saved_reply(
    caller: Caller, reply_id: UUID, request: SavedReplyUpdate
) -> SavedReplyResponse:
    reply = _lock_saved_reply(caller, reply_id)
    reply.title = request.title
    reply.text = request.text
    record_change(caller.workspace_id, SAVED_REPLY, reply_id)
    commit_changes()
    return SavedReplyResponse.model_validate(reply)


def delete_saved_reply(caller: Caller, reply_id: UUID) -> None:
    db.session.delete(_lock_saved_reply(caller, reply_id))
    record_change(caller.workspace_id, SAVED_REPLY, reply_id)
    commit_changes()


def _lock_saved_reply(caller: Caller, reply_id: UUID) -> SavedReply:
    statement = select(SavedReply).filter_by(id=reply_id, workspace_id=caller.workspace_id)
    return require_found(db.session.scalar(statement.with_for_update()), "Saved reply")

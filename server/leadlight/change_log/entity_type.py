from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from leadlight.caller import Caller
from leadlight.change_log.models import Change, WorkspaceRevision
from leadlight.database import db
from leadlight.errors import ApiError

CHANGE_RETENTION = timedelta(days=7)
MAX_CATCH_UP_ROWS = 500


class CursorExpiredError(ApiError):
    def __init__(self, since: int) -> None:
        super().__init__(410, "cursor_expired", f"since={since} is too old; reload the list")


@dataclass(frozen=True)
class EntityType:
    """A kind of row that clients keep in sync.

    `load_items` returns a response schema with an `id` for each of the IDs that still exists.
    Without it, events carry no row and clients refetch.
    """

    name: str
    event: str
    load_items: Callable[[Collection[UUID]], Sequence[Any]] | None = None

    def find_changed_ids(self, caller: Caller, since: int) -> set[UUID]:
        """Return the IDs changed after revision `since`, or raise CursorExpiredError."""
        entity_ids = db.session.scalars(
            select(Change.entity_id)
            .distinct()
            .where(
                Change.workspace_id == caller.workspace_id,
                Change.revision > min(since, caller.revision),
                Change.entity_type == self.name,
            )
            .limit(MAX_CATCH_UP_ROWS + 1)
        ).all()
        pruned_revision = db.session.scalar(
            select(WorkspaceRevision.pruned_revision).filter_by(workspace_id=caller.workspace_id)
        )
        is_in_log = (pruned_revision or 0) <= since <= caller.revision
        if not is_in_log or None in entity_ids or len(entity_ids) > MAX_CATCH_UP_ROWS:
            raise CursorExpiredError(since)
        return {entity_id for entity_id in entity_ids if entity_id is not None}

from uuid import UUID

from sqlalchemy import Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import CreatedAt, Model, WorkspaceId


class WorkspaceRevision(Model):
    """A workspace's revision counter. Its row lock makes revisions follow commit order."""

    __tablename__ = "workspace_revisions"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    revision: Mapped[int]
    pruned_revision: Mapped[int] = mapped_column(server_default="0")


class Change(Model):
    __tablename__ = "changes"
    __table_args__ = (Index(None, "workspace_id", "revision"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    workspace_id: Mapped[UUID]
    revision: Mapped[int]
    entity_type: Mapped[str]
    # NULL stands for a bulk change to any number of rows.
    entity_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]

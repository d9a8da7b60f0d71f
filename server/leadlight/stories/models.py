from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import CreatedAt, Model, PrimaryKey, WorkspaceId


class Story(Model):
    """A deleted story stays as an empty row, so that its versions never repeat if it returns."""

    __tablename__ = "stories"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    title: Mapped[str] = mapped_column(default="")
    version: Mapped[int] = mapped_column(default=0)
    schema_version: Mapped[int]
    frames: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    export_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    exported_at: Mapped[datetime | None]
    # The client's write that produced `version`; NULL after a change from any other source.
    write_id: Mapped[UUID | None]
    write_sequence: Mapped[int] = mapped_column(default=0)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from leadlight.database import ContactId, Model, PrimaryKey, WorkspaceId
from leadlight.text import fold_case


class SystemStage(StrEnum):
    DM_SENT = auto()
    EMAIL_GIVEN = auto()
    FREEBIE_OPENED = auto()
    BOUGHT = auto()


class LeadSource(StrEnum):
    COMMENT_KEYWORD = auto()
    DM = auto()
    STORY_REPLY = auto()
    WEB_SIGNUP = auto()


class Stage(Model):
    __tablename__ = "stages"
    __table_args__ = (
        UniqueConstraint("workspace_id", "folded_name"),
        UniqueConstraint("workspace_id", "system_key"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    folded_name: Mapped[str]
    position: Mapped[int]
    system_key: Mapped[SystemStage | None]

    @validates("name")
    def update_folded_name(self, key: str, name: str) -> str:
        self.folded_name = fold_case(name)
        return name


class Lead(Model):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "stage_id", "stage_changed_at", "id"),
        Index(None, "workspace_id", "stage_changed_at", "id"),
        Index(None, "stage_id", "source"),
        Index(
            None,
            "workspace_id",
            "created_at",
            postgresql_include=["contact_id", "source", "keyword"],
        ),
        Index(None, "contact_id", unique=True, postgresql_include=["stage_id", "source"]),
        # Stage counts are index-only scans, which are fast only on recently vacuumed pages.
        {"postgresql_with": {"autovacuum_vacuum_scale_factor": 0.002}},
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId]
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id"))
    source: Mapped[LeadSource]
    keyword: Mapped[str | None]
    created_at: Mapped[datetime]
    stage_changed_at: Mapped[datetime]

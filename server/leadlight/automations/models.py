from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from leadlight.automations.keywords import fold_keyword
from leadlight.database import ContactId, CreatedAt, Model, PrimaryKey, WorkspaceId

DEFAULT_REMINDER_MESSAGE = "I just need your email address to send it over. What’s the best one?"


class RunStatus(StrEnum):
    AWAITING_EMAIL = auto()
    MAIL_QUEUED = auto()
    MAIL_CLAIMED = auto()
    MAIL_SENT = auto()
    MAIL_FAILED = auto()


class Automation(Model):
    __tablename__ = "automations"
    __table_args__ = (UniqueConstraint("workspace_id", "folded_keyword"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    keyword: Mapped[str]
    folded_keyword: Mapped[str]
    opening_message: Mapped[str]
    reminder_message: Mapped[str] = mapped_column(default=DEFAULT_REMINDER_MESSAGE)
    follow_up_message: Mapped[str]
    freebie_title: Mapped[str]
    freebie_url: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]

    @validates("keyword")
    def update_folded_keyword(self, key: str, keyword: str) -> str:
        self.folded_keyword = fold_keyword(keyword)
        return keyword


class AutomationRun(Model):
    """One contact's progress through one automation. The contact's row lock protects it."""

    __tablename__ = "automation_runs"
    __table_args__ = (
        UniqueConstraint("contact_id", "automation_id"),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId]
    automation_id: Mapped[UUID] = mapped_column(
        ForeignKey("automations.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.AWAITING_EMAIL)
    is_reminded: Mapped[bool] = mapped_column(default=False)
    email: Mapped[str | None]
    # The next attempt of a queued mail, or the timeout of a claimed one.
    mail_due_at: Mapped[datetime | None]
    mail_attempt_count: Mapped[int] = mapped_column(default=0)
    opened_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def is_in_progress(self) -> bool:
        return self.status not in {RunStatus.MAIL_SENT, RunStatus.MAIL_FAILED}

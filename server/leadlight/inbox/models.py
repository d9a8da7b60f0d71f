from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import ContactId, Model, PrimaryKey, WorkspaceId


class AutomationState(StrEnum):
    RUNNING = auto()
    STOPPED = auto()
    NONE = auto()


class Conversation(Model):
    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId] = mapped_column(unique=True)
    last_inbound_at: Mapped[datetime | None]
    archived: Mapped[bool] = mapped_column(default=False)
    automation_state: Mapped[AutomationState] = mapped_column(default=AutomationState.NONE)
    unreplied: Mapped[bool] = mapped_column(default=False)

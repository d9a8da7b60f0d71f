from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import CreatedAt, Model, PrimaryKey


class DeliverySource(StrEnum):
    INSTAGRAM = auto()
    SHOP = auto()


class DeliveryStatus(StrEnum):
    PENDING = auto()
    PROCESSED = auto()
    FAILED = auto()


class Delivery(Model):
    """An acknowledged webhook request."""

    __tablename__ = "deliveries"
    __table_args__ = (
        UniqueConstraint("workspace_id", "external_id"),
        Index(None, "source", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    source: Mapped[DeliverySource]
    # NULL for Instagram, whose deliveries can contain events of several accounts.
    workspace_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE")
    )
    # The sender's ID for this delivery, if it has one.
    external_id: Mapped[str | None]
    # The raw request body. Cleared once processed, because it contains personal data.
    payload: Mapped[bytes | None]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    # The next attempt, or the end of a worker's lease. NULL unless the status is `pending`.
    due_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    error: Mapped[str | None]
    received_at: Mapped[CreatedAt]

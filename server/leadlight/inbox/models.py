from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leadlight.contacts.models import Contact
from leadlight.database import ContactId, CreatedAt, Model, PrimaryKey, WorkspaceId
from leadlight.integrations.instagram.events import StoryContextKind


class AutomationState(StrEnum):
    RUNNING = auto()
    STOPPED = auto()
    NONE = auto()


class AutomationStep(StrEnum):
    OPENING = auto()
    REMINDER = auto()
    FOLLOW_UP = auto()


class Direction(StrEnum):
    IN = auto()
    OUT = auto()


class MessageStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    FAILED = auto()


class FailureCode(StrEnum):
    WINDOW_CLOSED = auto()
    NOT_CONFIRMED = auto()
    NOT_CONNECTED = auto()
    TOKEN_EXPIRED = auto()
    ACCESS_DENIED = auto()
    RATE_LIMITED = auto()
    UNREACHABLE = auto()
    REJECTED = auto()
    CANCELLED = auto()


class Conversation(Model):
    """The reply flags derive from event times, so the order of deliveries cannot affect them."""

    __tablename__ = "conversations"
    __table_args__ = (
        Index("ix_conversations_by_tab", "workspace_id", "archived", "last_message_at", "id"),
        Index(
            "ix_conversations_by_automation_state",
            "workspace_id",
            "automation_state",
            "archived",
            "last_message_at",
            "id",
        ),
        Index(
            "ix_conversations_awaiting_reply",
            "workspace_id",
            "last_inbound_at",
            "id",
            postgresql_where=text("needs_reply AND NOT archived"),
        ),
        Index(None, "profile_due_at", postgresql_where=text("profile_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId] = mapped_column(unique=True)
    archived: Mapped[bool] = mapped_column(default=False)
    automation_state: Mapped[AutomationState] = mapped_column(default=AutomationState.NONE)
    last_message_at: Mapped[CreatedAt]
    last_inbound_at: Mapped[datetime | None]
    # The latest manual message that has not failed.
    last_reply_at: Mapped[datetime | None]
    # The latest inbound message that no automation consumed.
    reply_requested_at: Mapped[datetime | None]
    # The `reply_requested_at` that a user marked as "No reply needed".
    dismissed_at: Mapped[datetime | None]
    unreplied: Mapped[bool] = mapped_column(
        Computed("(last_inbound_at > coalesce(last_reply_at, '-infinity')) IS TRUE", persisted=True)
    )
    needs_reply: Mapped[bool] = mapped_column(
        Computed(
            "(reply_requested_at > greatest(last_reply_at, dismissed_at, '-infinity')) IS TRUE",
            persisted=True,
        )
    )
    profile_due_at: Mapped[datetime | None]

    contact: Mapped[Contact] = relationship(viewonly=True)


class Message(Model):
    """A `sending` message is queued while it has `next_attempt_at`, and claimed without it."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("workspace_id", "external_id"),
        Index(None, "conversation_id", "sent_at", "id"),
        Index(
            "ix_messages_sending",
            "workspace_id",
            "sent_at",
            postgresql_where=text("status = 'sending'"),
        ),
        Index(
            "ix_messages_private_replies",
            "workspace_id",
            "claimed_at",
            postgresql_where=text("comment_id IS NOT NULL"),
        ),
        Index(None, "automation_id", "status", postgresql_where=text("automation_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Instagram's message ID.
    external_id: Mapped[str | None]
    direction: Mapped[Direction]
    text: Mapped[str]
    # Each item is {"kind", "url", "title"}.
    attachments: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    story_kind: Mapped[StoryContextKind | None]
    story_url: Mapped[str | None]
    sent_at: Mapped[datetime]
    is_unsent: Mapped[bool] = mapped_column(server_default="false")
    edit_count: Mapped[int] = mapped_column(server_default="0")

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    automation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("automations.id", ondelete="SET NULL")
    )
    # NULL for a manual or inbound message.
    automation_step: Mapped[AutomationStep | None]
    # The comment that this message answers as a private reply.
    comment_id: Mapped[str | None]

    status: Mapped[MessageStatus]
    failure_code: Mapped[FailureCode | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime | None]
    claimed_at: Mapped[datetime | None]


IS_AUTOMATED = Message.automation_step.is_not(None)
IS_PRIVATE_REPLY = Message.comment_id.is_not(None)
# A literal, because a prepared statement cannot match a parameter to a partial index.
IS_SENDING = Message.status == literal_column(f"'{MessageStatus.SENDING}'")


class EarlyMessageChange(Model):
    """An unsend or edit that was delivered before its message."""

    __tablename__ = "early_message_changes"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str] = mapped_column(default="")
    is_unsent: Mapped[bool] = mapped_column(default=False)
    edit_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]


class SavedReply(Model):
    __tablename__ = "saved_replies"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    title: Mapped[str]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]

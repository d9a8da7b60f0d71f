from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, event, text
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import ContactId, CreatedAt, Model, PrimaryKey, WorkspaceId
from leadlight.text import fold_text


class TimelineEventType(StrEnum):
    COMMENT = auto()
    DM = auto()
    EMAIL_SENT = auto()
    EMAIL_OPENED = auto()
    FREEBIE_OPENED = auto()
    WEB_VISIT = auto()
    ORDER = auto()


class Contact(Model):
    """A person, identified by `social_user_id` or `email`. A handle can change or be missing."""

    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("workspace_id", "social_user_id"),
        UniqueConstraint("workspace_id", "email"),
        Index(None, "workspace_id", "last_event_at", "id"),
        Index(None, "workspace_id", "handle"),
        Index(None, "workspace_id", "id", postgresql_where=text("email IS NOT NULL")),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    social_user_id: Mapped[str | None]
    handle: Mapped[str | None]
    name: Mapped[str | None]
    email: Mapped[str | None]
    # An address typed in a DM that is not `email`: the contact has another, or it is taken.
    claimed_email: Mapped[str | None]
    avatar_url: Mapped[str | None]
    profile_fetched_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(default="")
    lifetime_value_minor: Mapped[int] = mapped_column(default=0)
    order_count: Mapped[int] = mapped_column(default=0)
    first_seen_at: Mapped[datetime]
    last_event_at: Mapped[datetime]


def build_search_text(*values: str | None) -> str:
    return fold_text(" ".join(value for value in values if value))


@event.listens_for(Contact, "before_insert")
@event.listens_for(Contact, "before_update")
def _update_search_text(mapper: object, connection: object, contact: Contact) -> None:
    contact.search_text = build_search_text(contact.handle, contact.name, contact.email)


class Tag(Model):
    """A tag on one contact. `name` is in lower case, so tags compare without case."""

    __tablename__ = "tags"
    __table_args__ = (Index(None, "workspace_id", "name", "contact_id"),)

    contact_id: Mapped[ContactId] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    workspace_id: Mapped[WorkspaceId]
    created_at: Mapped[CreatedAt]


class Note(Model):
    __tablename__ = "notes"
    __table_args__ = (Index(None, "contact_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]


class TimelineEvent(Model):
    __tablename__ = "timeline_events"
    __table_args__ = (
        UniqueConstraint("workspace_id", "type", "ref_id"),
        Index(None, "contact_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    contact_id: Mapped[ContactId]
    type: Mapped[TimelineEventType]
    at: Mapped[datetime]
    # Identifies the event's cause, so that a redelivery adds nothing.
    ref_id: Mapped[str]
    summary: Mapped[str]
    detail: Mapped[str | None]
    # True for a DM that the workspace sent.
    is_outbound: Mapped[bool] = mapped_column(server_default="false")

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import CreatedAt, EncryptedText, Model, PrimaryKey, WorkspaceId


class Role(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class SocialStatus(StrEnum):
    NOT_CONNECTED = auto()
    CONNECTED = auto()
    TOKEN_EXPIRED = auto()
    ACCESS_DENIED = auto()


class TokenPurpose(StrEnum):
    INVITATION = auto()
    PASSWORD_RESET = auto()
    RECOVERY = auto()
    OAUTH_STATE = auto()


class Workspace(Model):
    __tablename__ = "workspaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str] = mapped_column(String(3))
    created_at: Mapped[CreatedAt]


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    workspace_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workspaces.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[Role]
    created_at: Mapped[CreatedAt]


class Passkey(Model):
    __tablename__ = "passkeys"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(default=0)
    name: Mapped[str]
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[datetime | None]


class SignInChallenge(Model):
    """A correct password that still awaits its passkey. Deleted when the passkey is verified."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]


class SingleUseToken(Model):
    """The secret in an emailed link, or an OAuth state. Deleted when it is used."""

    __tablename__ = "single_use_tokens"

    id: Mapped[PrimaryKey]
    secret_hash: Mapped[bytes] = mapped_column(unique=True)
    purpose: Mapped[TokenPurpose]
    email: Mapped[str] = mapped_column(index=True)
    workspace_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE")
    )
    # The WebAuthn challenge of the link's page, which expires and is consumed with the token.
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]


class UserSession(Model):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]


class SessionSocket(Model):
    """An open socket, so that any process can disconnect it when its session is revoked."""

    __tablename__ = "session_sockets"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )


class SocialConnection(Model):
    __tablename__ = "social_connections"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    account_id: Mapped[str] = mapped_column(unique=True)
    username: Mapped[str]
    access_token: Mapped[str] = mapped_column(EncryptedText)
    token_expires_at: Mapped[datetime]
    status: Mapped[SocialStatus] = mapped_column(default=SocialStatus.CONNECTED)
    last_event_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]
    # The next attempt to import recent conversations, or None once they are imported.
    backfill_due_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class SocialAuthorization(Model):
    """The account that a workspace connected last. Meta's callbacks can follow a disconnection."""

    __tablename__ = "social_authorizations"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    account_id: Mapped[str]
    app_scoped_id: Mapped[str | None]
    authorized_at: Mapped[datetime]
    # The confirmation code of a data deletion request that has not run yet.
    deletion_code: Mapped[str | None]


class ShopConnection(Model):
    __tablename__ = "shop_connections"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    webhook_secret: Mapped[str] = mapped_column(EncryptedText)
    last_event_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    last_error_at: Mapped[datetime | None]

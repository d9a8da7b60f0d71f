from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, Json

from leadlight.accounts.models import Role, SocialStatus
from leadlight.schemas import EmailAddress, RequestSchema, ResponseSchema, limit_text

WORKSPACE_NAME_MAX_LENGTH = 60
USER_NAME_MAX_LENGTH = 60
PASSWORD_MIN_LENGTH = 12
PASSWORD_MAX_LENGTH = 1024


class EmailRequest(RequestSchema):
    email: EmailAddress


class PasswordRequest(EmailRequest):
    password: str = Field(min_length=1, max_length=PASSWORD_MAX_LENGTH)


class PasskeyForm(RequestSchema):
    """A web form whose `credential` field holds a WebAuthn credential as JSON text."""

    credential: Json[dict[str, Any]]


class NewCredentials(PasskeyForm):
    password: str = Field(min_length=PASSWORD_MIN_LENGTH, max_length=PASSWORD_MAX_LENGTH)


class InvitationAcceptance(NewCredentials):
    name: Annotated[str, limit_text(USER_NAME_MAX_LENGTH)]


class ChallengeResponse(ResponseSchema):
    challenge_token: str


class PasskeyOptionsResponse(ResponseSchema):
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON."""

    model_config = ConfigDict(extra="allow")

    challenge: str
    rp_id: str
    allow_credentials: list[dict[str, Any]]


class PasskeyRequest(RequestSchema):
    credential: dict[str, Any]


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    name: str
    role: Role


class WorkspaceResponse(ResponseSchema):
    id: UUID
    name: str
    time_zone: str
    currency: str
    currency_digits: int
    social_account_id: str | None
    shop_connected: bool


class MeResponse(ResponseSchema):
    user: UserResponse
    workspace: WorkspaceResponse


class SessionResponse(MeResponse):
    token: str


class WorkspaceUpdate(RequestSchema):
    name: Annotated[str, limit_text(WORKSPACE_NAME_MAX_LENGTH)]


class SocialConnectionResponse(ResponseSchema):
    status: SocialStatus = SocialStatus.NOT_CONNECTED
    username: str | None = None
    last_event_at: datetime | None = None
    last_synced_at: datetime | None = None


class ShopConnectionResponse(ResponseSchema):
    status: Literal["not_connected", "connected"] = "not_connected"
    last_event_at: datetime | None = None
    last_error: str | None = None
    last_error_at: datetime | None = None


class ConnectionsResponse(ResponseSchema):
    social: SocialConnectionResponse
    shop: ShopConnectionResponse
    console_url: str

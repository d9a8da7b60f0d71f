"""Business Login for Instagram: authorization, long-lived tokens and the webhook subscription."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

from pydantic import AliasChoices, AliasPath, BaseModel, Field

from leadlight.integrations.instagram.errors import PermanentError
from leadlight.integrations.instagram.fields import ObjectId, Text
from leadlight.integrations.instagram.transport import Transport

SCOPES = (
    "instagram_business_basic",
    "instagram_business_manage_messages",
    "instagram_business_manage_comments",
    "instagram_business_manage_insights",
)
WEBHOOK_FIELDS = ("messages", "comments", "messaging_postbacks", "message_edit")


@dataclass(frozen=True)
class LongLivedToken:
    access_token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class Account:
    account_id: str
    app_scoped_id: str | None
    username: str


def build_field_aliases(name: str) -> AliasChoices:
    """Meta's examples wrap some responses in `data[0]`, while clients report them unwrapped."""
    return AliasChoices(name, AliasPath("data", 0, name))


class CodeExchangeResponse(BaseModel):
    access_token: str = Field(validation_alias=build_field_aliases("access_token"), repr=False)


class LongLivedTokenResponse(BaseModel):
    access_token: str = Field(repr=False)
    expires_in: int


class AccountResponse(BaseModel):
    id: ObjectId | None = Field(default=None, validation_alias=build_field_aliases("id"))
    user_id: ObjectId = Field(validation_alias=build_field_aliases("user_id"))
    username: Text = Field(validation_alias=build_field_aliases("username"))


class SubscriptionResponse(BaseModel):
    success: bool


@dataclass(frozen=True, kw_only=True)
class OAuthApi:
    transport: Transport
    app_id: str
    app_secret: str = field(repr=False)
    graph_url: str
    oauth_url: str
    authorize_url: str

    def build_authorize_url(self, redirect_uri: str, state: str) -> str:
        query = {
            "client_id": self.app_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            "scope": ",".join(SCOPES),
            "state": state,
        }
        return f"{self.authorize_url}?{urlencode(query)}"

    def exchange_code(self, code: str, redirect_uri: str) -> str:
        """Exchange a single-use authorization code for a token that is valid for 1 hour."""
        form = {
            "client_id": self.app_id,
            "client_secret": self.app_secret,
            "grant_type": "authorization_code",
            "redirect_uri": redirect_uri,
            "code": code.removesuffix("#_"),
        }
        url = f"{self.oauth_url}/oauth/access_token"
        return self.transport.request("POST", url, CodeExchangeResponse, form=form).access_token

    def extend_token(self, short_lived_token: str) -> LongLivedToken:
        """Exchange the result of `exchange_code` for a token that is valid for 60 days."""
        query = {
            "grant_type": "ig_exchange_token",
            "client_secret": self.app_secret,
            "access_token": short_lived_token,
        }
        return self._fetch_long_lived_token("access_token", query)

    def refresh_token(self, access_token: str) -> LongLivedToken:
        """Renew a long-lived token that is unexpired and at least 24 hours old."""
        query = {"grant_type": "ig_refresh_token", "access_token": access_token}
        return self._fetch_long_lived_token("refresh_access_token", query)

    def fetch_account(self, access_token: str) -> Account:
        """Identify the token's account. `account_id` equals `entry.id` in its webhooks."""
        response = self.transport.request(
            "GET",
            "me",
            AccountResponse,
            access_token=access_token,
            query={"fields": "id,user_id,username"},
        )
        return Account(
            account_id=response.user_id, app_scoped_id=response.id, username=response.username
        )

    def subscribe_to_webhooks(self, access_token: str) -> None:
        response = self.transport.request(
            "POST",
            "me/subscribed_apps",
            SubscriptionResponse,
            access_token=access_token,
            query={"subscribed_fields": ",".join(WEBHOOK_FIELDS)},
        )
        if not response.success:
            raise PermanentError("POST me/subscribed_apps: success=false")

    def _fetch_long_lived_token(self, path: str, query: dict[str, str]) -> LongLivedToken:
        url = f"{self.graph_url}/{path}"
        response = self.transport.request("GET", url, LongLivedTokenResponse, query=query)
        expires_at = datetime.now(UTC) + timedelta(seconds=response.expires_in)
        return LongLivedToken(access_token=response.access_token, expires_at=expires_at)

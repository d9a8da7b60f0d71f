"""The Send API and the User Profile API."""

from dataclasses import dataclass

from pydantic import BaseModel

from leadlight.integrations.instagram.fields import ObjectId, OpaqueId, Text
from leadlight.integrations.instagram.transport import Transport

MAX_MESSAGE_BYTES = 1000


@dataclass(frozen=True)
class SentMessage:
    message_id: str
    scoped_user_id: str | None


@dataclass(frozen=True)
class Profile:
    username: str | None
    name: str | None
    avatar_url: str | None


class SendResponse(BaseModel):
    message_id: OpaqueId
    recipient_id: ObjectId | None = None


class ProfileResponse(BaseModel):
    username: Text | None = None
    name: Text | None = None
    profile_pic: Text | None = None


class MessagingApi:
    def __init__(self, transport: Transport) -> None:
        self._transport = transport

    def send_message(
        self, access_token: str, account_id: str, scoped_user_id: str, text: str
    ) -> SentMessage:
        return self._send_text(access_token, account_id, {"id": scoped_user_id}, text)

    def send_private_reply(
        self, access_token: str, account_id: str, comment_id: str, text: str
    ) -> SentMessage:
        """Send a DM to a comment's author. Instagram allows one per comment, within 7 days."""
        return self._send_text(access_token, account_id, {"comment_id": comment_id}, text)

    def fetch_profile(self, access_token: str, scoped_user_id: str) -> Profile:
        """Raise `PermanentError` (code 230) until the user has sent the account a DM."""
        response = self._transport.request(
            "GET",
            scoped_user_id,
            ProfileResponse,
            access_token=access_token,
            query={"fields": "name,username,profile_pic"},
        )
        return Profile(
            username=response.username or None,
            name=response.name or None,
            avatar_url=response.profile_pic or None,
        )

    def _send_text(
        self, access_token: str, account_id: str, recipient: dict[str, str], text: str
    ) -> SentMessage:
        response = self._transport.request(
            "POST",
            f"{account_id}/messages",
            SendResponse,
            access_token=access_token,
            json={"recipient": recipient, "message": {"text": text}},
        )
        return SentMessage(message_id=response.message_id, scoped_user_id=response.recipient_id)

"""The entry point to Instagram's HTTP APIs."""

from leadlight.integrations.instagram.conversations import ConversationsApi
from leadlight.integrations.instagram.insights import InsightsApi
from leadlight.integrations.instagram.messaging import MessagingApi
from leadlight.integrations.instagram.oauth import OAuthApi
from leadlight.integrations.instagram.transport import Transport

DEFAULT_TIMEOUT_SECONDS = 10.0


class InstagramClient:
    """One client serves every account: each method takes the account's access token.

    A failed request raises a subclass of `InstagramError` and is never retried here.
    """

    def __init__(
        self,
        *,
        app_id: str,
        app_secret: str,
        graph_url: str,
        api_version: str,
        oauth_url: str,
        authorize_url: str,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        transport = Transport(f"{graph_url}/{api_version}", timeout_seconds)
        self.messaging = MessagingApi(transport)
        self.conversations = ConversationsApi(transport)
        self.insights = InsightsApi(transport)
        self.oauth = OAuthApi(
            transport=transport,
            app_id=app_id,
            app_secret=app_secret,
            graph_url=graph_url,
            oauth_url=oauth_url,
            authorize_url=authorize_url,
        )

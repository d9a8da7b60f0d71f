"""Connecting an Instagram account by OAuth, and keeping its access token valid."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from leadlight.accounts.connections import CONNECTION
from leadlight.accounts.models import (
    SocialAuthorization,
    SocialConnection,
    SocialStatus,
    TokenPurpose,
)
from leadlight.accounts.service import commit_connection_change
from leadlight.accounts.tokens import TokenExpiredError, issue_token, lock_token
from leadlight.change_log.service import commit_changes, record_change
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.errors import ApiError
from leadlight.integrations.container import get_integrations
from leadlight.integrations.instagram.errors import InstagramError, TokenInvalidError
from leadlight.integrations.instagram.oauth import Account, LongLivedToken

logger = logging.getLogger(__name__)

# A token lasts 60 days, so a failing refresh has 30 days of retries.
REFRESH_MARGIN = timedelta(days=30)


def get_redirect_uri() -> str:
    return f"{get_settings().public_url}/console/connections/instagram/callback"


def start_authorization(workspace_id: UUID, user_email: str) -> str:
    """Return the URL of Instagram's consent page."""
    state = issue_token(TokenPurpose.OAUTH_STATE, user_email, workspace_id)
    db.session.commit()
    return get_integrations().instagram.oauth.build_authorize_url(get_redirect_uri(), state)


def finish_authorization(workspace_id: UUID, user_email: str, state: str, code: str) -> Account:
    """Consume `state` and store the account. An empty `code` means that consent was refused."""
    state_token = lock_token(TokenPurpose.OAUTH_STATE, state)
    if (state_token.workspace_id, state_token.email) != (workspace_id, user_email):
        raise TokenExpiredError
    db.session.delete(state_token)
    db.session.commit()
    if not code:
        raise ApiError(400, "consent_refused", "The callback has no authorization code")
    oauth = get_integrations().instagram.oauth
    try:
        token = oauth.extend_token(oauth.exchange_code(code, get_redirect_uri()))
        account = oauth.fetch_account(token.access_token)
        oauth.subscribe_to_webhooks(token.access_token)
    except InstagramError as error:
        logger.warning("Connecting workspace %s failed: %s", workspace_id, error)
        raise ApiError(502, "instagram_failed", str(error)) from error
    _store_connection(workspace_id, account, token)
    return account


def disconnect_instagram(workspace_id: UUID) -> None:
    db.session.execute(delete(SocialConnection).filter_by(workspace_id=workspace_id))
    commit_connection_change(workspace_id)


def refresh_expiring_tokens() -> None:
    connections = db.session.scalars(
        select(SocialConnection).where(
            SocialConnection.status != SocialStatus.TOKEN_EXPIRED,
            SocialConnection.token_expires_at < get_current_time() + REFRESH_MARGIN,
        )
    ).all()
    db.session.commit()
    for connection in connections:
        _refresh_token(connection)


def _store_connection(workspace_id: UUID, account: Account, token: LongLivedToken) -> None:
    connection = SocialConnection(
        workspace_id=workspace_id,
        account_id=account.account_id,
        username=account.username,
        access_token=token.access_token,
        token_expires_at=token.expires_at,
        status=SocialStatus.CONNECTED,
        last_event_at=None,
        last_synced_at=None,
        backfill_due_at=get_current_time(),
    )
    authorization = SocialAuthorization(
        workspace_id=workspace_id,
        account_id=account.account_id,
        app_scoped_id=account.app_scoped_id,
        authorized_at=get_current_time(),
    )
    try:
        db.session.merge(authorization)
        db.session.merge(connection)
        commit_connection_change(workspace_id)
    except IntegrityError as error:
        db.session.rollback()
        message = f"Account {account.account_id} is connected to another workspace"
        raise ApiError(409, "account_in_use", message) from error


def _refresh_token(connection: SocialConnection) -> None:
    # The expiry identifies the token, so a reconnection during the request is not overwritten.
    update_connection = update(SocialConnection).filter_by(
        workspace_id=connection.workspace_id, token_expires_at=connection.token_expires_at
    )
    try:
        token = get_integrations().instagram.oauth.refresh_token(connection.access_token)
    except InstagramError as error:
        logger.warning("Token refresh of workspace %s failed: %s", connection.workspace_id, error)
        has_expired = connection.token_expires_at <= get_current_time()
        if has_expired or isinstance(error, TokenInvalidError):
            db.session.execute(update_connection.values(status=SocialStatus.TOKEN_EXPIRED))
            record_change(connection.workspace_id, CONNECTION, connection.workspace_id)
    else:
        db.session.execute(
            update_connection.values(
                access_token=token.access_token, token_expires_at=token.expires_at
            )
        )
    commit_changes()

"""What the state of the Instagram connection means for sending, and what a send says about it."""

from sqlalchemy import select

from leadlight.accounts.connections import set_social_status
from leadlight.accounts.models import SocialConnection, SocialStatus
from leadlight.database import db
from leadlight.inbox.models import FailureCode
from leadlight.integrations.instagram.errors import (
    AccessDeniedError,
    InstagramError,
    TokenInvalidError,
)

# `access_denied` is absent: it can concern one thread, and only a send shows that it has ended.
FAILURES_BY_STATUS = {
    SocialStatus.NOT_CONNECTED: FailureCode.NOT_CONNECTED,
    SocialStatus.TOKEN_EXPIRED: FailureCode.TOKEN_EXPIRED,
}
_STATUSES_BY_ERROR: dict[type[InstagramError], SocialStatus] = {
    TokenInvalidError: SocialStatus.TOKEN_EXPIRED,
    AccessDeniedError: SocialStatus.ACCESS_DENIED,
}


def find_connection_failure(connection: SocialConnection | None) -> FailureCode | None:
    if connection is None:
        return FailureCode.NOT_CONNECTED
    return FAILURES_BY_STATUS.get(connection.status)


def record_connection_error(connection: SocialConnection, error: InstagramError) -> None:
    """Show the error in Settings, unless the token was replaced during the request."""
    status = _STATUSES_BY_ERROR.get(type(error))
    if status is None:
        return
    current_token = db.session.scalar(
        select(SocialConnection.access_token).filter_by(workspace_id=connection.workspace_id)
    )
    if current_token == connection.access_token:
        set_social_status(connection.workspace_id, status)


def record_connection_success(connection: SocialConnection) -> None:
    if connection.status == SocialStatus.ACCESS_DENIED:
        set_social_status(connection.workspace_id, SocialStatus.CONNECTED)

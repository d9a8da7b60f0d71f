"""What happens when a creator removes the app in Instagram, or asks it to delete their data."""

import secrets
from collections.abc import Sequence

from sqlalchemy import exists, or_, select

from leadlight.accounts.instagram_connection import disconnect_instagram
from leadlight.accounts.models import SocialAuthorization
from leadlight.change_log.service import commit_changes
from leadlight.database import db
from leadlight.instagram_removal.erasure import erase_instagram_data
from leadlight.integrations.instagram.signed_request import SignedRequest


def deauthorize_account(request: SignedRequest) -> None:
    """A callback that was issued before the account was connected again changes nothing."""
    for authorization in _list_authorizations(request.user_id):
        if authorization.authorized_at.replace(microsecond=0) <= request.issued_at:
            disconnect_instagram(authorization.workspace_id)


def request_deletion(request: SignedRequest) -> str:
    """Disconnect the account, mark its data for `run_next_deletion`, and return the code."""
    authorizations = _list_authorizations(request.user_id)
    pending_codes = (item.deletion_code for item in authorizations if item.deletion_code)
    deletion_code = next(pending_codes, secrets.token_hex(8))
    for authorization in authorizations:
        authorization.deletion_code = deletion_code
        disconnect_instagram(authorization.workspace_id)
    return deletion_code


def is_deletion_pending(deletion_code: str) -> bool:
    is_pending = exists().where(SocialAuthorization.deletion_code == deletion_code)
    return db.session.scalars(select(is_pending)).one()


def run_next_deletion() -> None:
    authorization = db.session.scalar(
        select(SocialAuthorization)
        .where(SocialAuthorization.deletion_code.is_not(None))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if authorization is not None:
        erase_instagram_data(authorization.workspace_id)
        db.session.delete(authorization)
        commit_changes()


def _list_authorizations(user_id: str) -> Sequence[SocialAuthorization]:
    """Meta documents `user_id` as app-scoped for Facebook Login only, so either ID matches."""
    is_match = or_(
        SocialAuthorization.app_scoped_id == user_id, SocialAuthorization.account_id == user_id
    )
    return db.session.scalars(select(SocialAuthorization).where(is_match)).all()

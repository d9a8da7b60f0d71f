"""The people in a workspace, and their pending invitations."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from leadlight.accounts.enrolment import create_invitation_link
from leadlight.accounts.link_mail import send_member_invitation
from leadlight.accounts.models import (
    Role,
    SingleUseToken,
    TokenPurpose,
    User,
    UserSession,
    Workspace,
)
from leadlight.accounts.sessions import revoke_sessions
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError, require_found

logger = logging.getLogger(__name__)


def list_members(workspace_id: UUID) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .filter_by(workspace_id=workspace_id)
        .order_by(User.role != Role.OWNER, User.created_at)
    ).all()


def list_invitations(workspace_id: UUID) -> Sequence[SingleUseToken]:
    return db.session.scalars(
        select(SingleUseToken)
        .filter_by(workspace_id=workspace_id, purpose=TokenPurpose.INVITATION)
        .where(SingleUseToken.expires_at > get_current_time())
        .order_by(SingleUseToken.expires_at)
    ).all()


def invite_member(inviter: User, workspace: Workspace, email: str) -> None:
    """Email an invitation, which replaces any earlier one to `email` from this workspace."""
    link = create_invitation_link(email, workspace.id)
    try:
        send_member_invitation(email, link, inviter.name, workspace.name)
    except OSError as error:
        logger.warning("Sending an invitation failed: %s", type(error).__name__)
        raise ApiError(502, "mail_failed", "The mail server did not accept the email") from error
    db.session.commit()


def cancel_invitation(workspace_id: UUID, invitation_id: UUID) -> None:
    db.session.execute(
        delete(SingleUseToken).filter_by(id=invitation_id, workspace_id=workspace_id)
    )
    db.session.commit()


def remove_member(workspace_id: UUID, user_id: UUID) -> User:
    """The user row stays, so that their notes and replies keep their author."""
    statement = select(User).filter_by(id=user_id, workspace_id=workspace_id, role=Role.MEMBER)
    member = require_found(db.session.scalar(statement), "Member")
    member.workspace_id = None
    revoke_sessions(UserSession.user_id == member.id)
    return member

"""Setting credentials through an emailed link: invitation, recovery and password reset."""

from uuid import UUID

from sqlalchemy import delete, select

from leadlight.accounts.link_mail import build_link
from leadlight.accounts.models import (
    Passkey,
    Role,
    SignInChallenge,
    SingleUseToken,
    TokenPurpose,
    User,
    UserSession,
)
from leadlight.accounts.passkeys import (
    JsonObject,
    create_assertion_options,
    create_registration_options,
    register_passkey,
    verify_assertion,
)
from leadlight.accounts.passwords import hash_password
from leadlight.accounts.schemas import InvitationAcceptance, NewCredentials
from leadlight.accounts.sessions import revoke_sessions
from leadlight.accounts.tokens import TokenExpiredError, delete_tokens, issue_token
from leadlight.database import db
from leadlight.errors import InvalidFieldError


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_invitation_link(email: str, workspace_id: UUID | None) -> str:
    """Invite a member of `workspace_id`, or with None an owner. Does not commit."""
    user = find_user(email)
    if user is not None and user.workspace_id is not None:
        raise InvalidFieldError("email", "already belongs to a workspace", "email_in_use")
    delete_tokens(email, purpose=TokenPurpose.INVITATION, workspace_id=workspace_id)
    secret = issue_token(TokenPurpose.INVITATION, email, workspace_id)
    return build_link(TokenPurpose.INVITATION, secret)


def create_user_link(purpose: TokenPurpose, email: str) -> str | None:
    """Commit a reset or recovery token and return its link, or None if no user has `email`."""
    if find_user(email) is None:
        return None
    secret = issue_token(purpose, email)
    db.session.commit()
    return build_link(purpose, secret)


def create_enrolment_options(token: SingleUseToken) -> JsonObject:
    user = find_user(token.email)
    return create_registration_options(user.id if user else token.id, token.email, token.challenge)


def create_reset_options(token: SingleUseToken) -> JsonObject:
    return create_assertion_options(_get_user(token).id, token.challenge)


def accept_invitation(token: SingleUseToken, form: InvitationAcceptance, passkey_name: str) -> User:
    """Create the user. A user without a workspace keeps their ID and gets new credentials."""
    # The passkey already holds the token's ID as its user handle.
    user = find_user(token.email) or User(id=token.id, email=token.email)
    if user.workspace_id is not None:
        raise TokenExpiredError
    user.name = form.name
    user.workspace_id = token.workspace_id
    user.role = Role.OWNER if token.workspace_id is None else Role.MEMBER
    _replace_credentials(user, token, form, passkey_name)
    return user


def recover_account(token: SingleUseToken, form: NewCredentials, passkey_name: str) -> User:
    user = _get_user(token)
    _replace_credentials(user, token, form, passkey_name)
    return user


def reset_password(token: SingleUseToken, form: NewCredentials) -> User:
    user = _get_user(token)
    verify_assertion(user.id, token.challenge, form.credential)
    user.password_hash = hash_password(form.password)
    delete_tokens(user.email, purpose=TokenPurpose.PASSWORD_RESET)
    _revoke_access(user)
    return user


def _get_user(token: SingleUseToken) -> User:
    user = find_user(token.email)
    if user is None:
        raise TokenExpiredError
    return user


def _replace_credentials(
    user: User, token: SingleUseToken, form: NewCredentials, passkey_name: str
) -> None:
    user.password_hash = hash_password(form.password)
    db.session.add(user)
    db.session.flush()
    db.session.execute(delete(Passkey).filter_by(user_id=user.id))
    register_passkey(user.id, token.challenge, form.credential, passkey_name)
    delete_tokens(user.email)
    _revoke_access(user)


def _revoke_access(user: User) -> None:
    """Commit, and end every session and every sign-in that the old password started."""
    db.session.execute(delete(SignInChallenge).filter_by(user_id=user.id))
    revoke_sessions(UserSession.user_id == user.id)

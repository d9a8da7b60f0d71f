"""The emails that carry a single-use link to the web console."""

from flask import render_template
from flask_mail import Message

from leadlight.accounts.models import TokenPurpose
from leadlight.config import get_settings
from leadlight.integrations.container import get_integrations
from leadlight.text import collapse_whitespace

_PATHS = {
    TokenPurpose.INVITATION: "invitation",
    TokenPurpose.PASSWORD_RESET: "reset-password",
    TokenPurpose.RECOVERY: "recovery",
}
_INVITATION_FOOTNOTE = (
    "The link works once, for 7 days. If you weren’t expecting it, ignore this email."
)


def build_link(purpose: TokenPurpose, secret: str) -> str:
    return f"{get_settings().public_url}/console/{_PATHS[purpose]}/{secret}"


def send_owner_invitation(email: str, link: str) -> None:
    _send_link(
        email,
        link,
        subject="Set up your Leadlight account",
        body="You’ve been invited to Leadlight. Choose a password, create a passkey, and your "
        "workspace is a minute away.",
        action="Set up my account",
        footnote=_INVITATION_FOOTNOTE,
    )


def send_member_invitation(email: str, link: str, inviter_name: str, workspace_name: str) -> None:
    _send_link(
        email,
        link,
        subject=f"Join {workspace_name} on Leadlight",
        body=f"{inviter_name} has invited you to work on the leads, DMs and stories of "
        f"{workspace_name}. Choose a password and create a passkey to join.",
        action="Accept the invitation",
        footnote=_INVITATION_FOOTNOTE,
    )


def send_password_reset(email: str, link: str) -> None:
    _send_link(
        email,
        link,
        subject="Reset your Leadlight password",
        body="Choose a new password. You’ll confirm it with your passkey, so keep that device "
        "nearby.",
        action="Choose a new password",
        footnote="The link works once, for 1 hour. If you didn’t ask for it, ignore this email: "
        "your password stays the same.",
    )


def send_recovery(email: str, link: str) -> None:
    _send_link(
        email,
        link,
        subject="Recover your Leadlight account",
        body="Choose a new password and create a new passkey. Your old passkeys will stop "
        "working, and your other devices will be signed out.",
        action="Recover my account",
        footnote="The link works once, for 24 hours. If you didn’t ask for it, tell the person "
        "who runs your Leadlight server.",
    )


def _send_link(email: str, link: str, subject: str, **copy: str) -> None:
    """Raises OSError if the mail server does not accept the email."""
    context = {"link": link, "subject": collapse_whitespace(subject), **copy}
    message = Message(
        subject=context["subject"],
        recipients=[email],
        body=render_template("accounts/link_mail.txt", **context),
        html=render_template("accounts/link_mail.html", **context),
    )
    get_integrations().mailer.send(message)

"""Operator commands: `flask --app leadlight.wsgi accounts --help`."""

from collections.abc import Callable

import click
from flask.cli import AppGroup

from leadlight.accounts import link_mail
from leadlight.accounts.enrolment import create_invitation_link, create_user_link
from leadlight.accounts.models import TokenPurpose
from leadlight.database import db
from leadlight.errors import InvalidFieldError
from leadlight.text import normalize_email

account_commands = AppGroup("accounts", help="Invite owners and recover accounts.")

_email_argument = click.argument("email", type=normalize_email)
_print_link_option = click.option(
    "--print-link", is_flag=True, help="Print the link instead of emailing it."
)


@account_commands.command("invite-owner")
@_email_argument
@_print_link_option
def invite_owner(email: str, print_link: bool) -> None:
    """Invite EMAIL to create an account and a workspace."""
    try:
        link = create_invitation_link(email, workspace_id=None)
    except InvalidFieldError as error:
        raise click.ClickException(f"{email} already belongs to a workspace.") from error
    db.session.commit()
    _deliver_link(link_mail.send_owner_invitation, email, link, print_link)


@account_commands.command("recover")
@_email_argument
@_print_link_option
def recover_account(email: str, print_link: bool) -> None:
    """Let EMAIL replace their password and all of their passkeys."""
    link = create_user_link(TokenPurpose.RECOVERY, email)
    if link is None:
        raise click.ClickException(f"No user has the email {email}.")
    _deliver_link(link_mail.send_recovery, email, link, print_link)


def _deliver_link(
    send_mail: Callable[[str, str], None], email: str, link: str, print_link: bool
) -> None:
    if print_link:
        click.echo(link)
        return
    try:
        send_mail(email, link)
    except OSError as error:
        message = f"The email was not sent ({error}). Check MAIL_SERVER, or pass --print-link."
        raise click.ClickException(message) from error
    click.echo(f"Sent the link to {email}.")

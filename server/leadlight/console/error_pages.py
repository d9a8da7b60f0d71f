"""Errors in the user's words: a sentence beside a form, or a whole page."""

from typing import NamedTuple

from apiflask import HTTPError
from flask import render_template
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import HTTPException

from leadlight.errors import DATABASE_OUTAGE_ERRORS, report_database_outage

MESSAGES_BY_CODE = {
    "account_in_use": "That Instagram account is connected to another workspace. Disconnect it "
    "there first.",
    "challenge_expired": "That took too long. Enter your password again.",
    "consent_refused": "Instagram wasn’t connected, because access wasn’t allowed.",
    "instagram_failed": "Instagram didn’t finish connecting. Check that it’s a professional "
    "account and that every permission is allowed, then try again.",
    "invalid_credentials": "Wrong email or password",
    "last_passkey": "You need at least one passkey to sign in. Add another one first.",
    "mail_failed": "The email couldn’t be sent. Try again in a moment.",
    "passkey_rejected": "Passkey not accepted",
    "token_expired": "That attempt has expired. Please start again.",
}


class ErrorPage(NamedTuple):
    icon: str
    title: str
    message: str


_PAGES_BY_STATUS = {
    400: ErrorPage("refresh", "That didn’t go through", "Go back, reload the page and try again."),
    403: ErrorPage(
        "lock-outline", "Only the owner can do that", "Ask the workspace’s owner to change it."
    ),
    404: ErrorPage("magnify", "Page not found", "It may have moved or been deleted."),
    410: ErrorPage(
        "link-off",
        "This link has expired",
        "A link works once, and only for a while. Ask for a new one, or sign in if you’ve "
        "already used it.",
    ),
    413: ErrorPage("alert-circle-outline", "That’s too long", "Go back and shorten the text."),
    429: ErrorPage("timer-sand", "Too many attempts", "Wait a while, then try again."),
    500: ErrorPage(
        "alert-circle-outline", "Something went wrong", "It’s on our side. Please try again."
    ),
    503: ErrorPage("cloud-off-outline", "Leadlight is unavailable", "Try again in a moment."),
}

HANDLED_ERRORS = (HTTPError, HTTPException, *DATABASE_OUTAGE_ERRORS)


def render_error_page(error: Exception) -> ResponseReturnValue:
    status_code = _get_status_code(error)
    page = _PAGES_BY_STATUS.get(status_code) or _PAGES_BY_STATUS[status_code // 100 * 100]
    return render_template("console/error.html", page=page, status_code=status_code), status_code


def _get_status_code(error: Exception) -> int:
    if isinstance(error, HTTPError):
        return error.status_code
    if isinstance(error, HTTPException):
        return error.code or 500
    return report_database_outage(error).status_code

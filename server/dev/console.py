"""Opens the console for a test login, whose software passkey no browser holds."""

from apiflask import APIBlueprint
from flask import request
from flask.typing import ResponseReturnValue

from dev.settings import ACCOUNTS
from leadlight.accounts.enrolment import find_user
from leadlight.console.access import open_session
from leadlight.errors import require_found

blueprint = APIBlueprint("dev_console", __name__, enable_openapi=False)


@blueprint.get("/dev/console")
def open_console() -> ResponseReturnValue:
    """Sign in as the demo owner, or as the user in `?email=`."""
    email = request.args.get("email", ACCOUNTS["users"]["owner"]["email"])
    return open_session(require_found(find_user(email), "User"))

import secrets
from uuid import UUID

from flask import flash, g, session
from flask.typing import ResponseReturnValue

from leadlight.accounts import passkeys
from leadlight.accounts.models import UserSession
from leadlight.accounts.schemas import PasskeyForm
from leadlight.accounts.sessions import count_sessions, revoke_sessions
from leadlight.console.access import (
    allow_members,
    create_workspace_blueprint,
    get_caller,
    redirect_to,
)
from leadlight.console.forms import Form, flash_errors, get_passkey_name
from leadlight.database import db

blueprint = create_workspace_blueprint("account")


@blueprint.route("/account", methods=["GET", "POST"])
@allow_members
def edit_account() -> ResponseReturnValue:
    challenge = session.setdefault("passkey_challenge", secrets.token_bytes(32))
    form = Form(PasskeyForm)
    if data := form.parse_submission():
        with form.capture_errors():
            passkeys.register_passkey(g.user.id, challenge, data.credential, get_passkey_name())
            db.session.commit()
            del session["passkey_challenge"]
            flash("The passkey is added.", "success")
            return redirect_to(".edit_account")
    user_passkeys = passkeys.list_passkeys(g.user.id)
    return form.render_page(
        "console/account.html",
        passkeys=user_passkeys,
        options=passkeys.create_registration_options(
            g.user.id, g.user.email, challenge, user_passkeys
        ),
        other_session_count=count_sessions(g.user.id) - 1,
    )


@blueprint.post("/account/passkeys/<uuid:passkey_id>/remove")
@allow_members
def remove_passkey(passkey_id: UUID) -> ResponseReturnValue:
    with flash_errors():
        passkeys.remove_passkey(g.user.id, passkey_id)
        flash("The passkey is removed.", "success")
    return redirect_to(".edit_account")


@blueprint.post("/account/sessions/revoke")
@allow_members
def revoke_other_sessions() -> ResponseReturnValue:
    caller = get_caller()
    revoke_sessions((UserSession.user_id == caller.user_id) & (UserSession.id != caller.session_id))
    flash("Your other devices are signed out.", "success")
    return redirect_to(".edit_account")

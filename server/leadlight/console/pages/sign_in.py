from apiflask import APIBlueprint
from flask import flash, request, session
from flask.typing import ResponseReturnValue

from leadlight.accounts import sign_in
from leadlight.accounts.rate_limits import limit_password_failures
from leadlight.accounts.schemas import PasskeyForm, PasswordRequest
from leadlight.console.access import close_session, find_signed_in_user, open_session, redirect_to
from leadlight.console.forms import Form, flash_errors

blueprint = APIBlueprint("sign_in", __name__, enable_openapi=False)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_password_failures
def enter_password() -> ResponseReturnValue:
    if request.method == "GET" and find_signed_in_user():
        return redirect_to("console.overview.show_overview")
    form = Form(PasswordRequest)
    if data := form.parse_submission():
        with form.capture_errors():
            session["challenge_token"] = sign_in.start_sign_in(data.email, data.password)
            return redirect_to(".approve_passkey")
    return form.render_page("console/sign_in.html")


@blueprint.route("/sign-in/passkey", methods=["GET", "POST"])
def approve_passkey() -> ResponseReturnValue:
    challenge_token = session.get("challenge_token", "")
    form = Form(PasskeyForm)
    with flash_errors():
        options = sign_in.create_passkey_options(challenge_token)
        if data := form.parse_submission():
            with form.capture_errors():
                return open_session(sign_in.redeem_challenge(challenge_token, data.credential))
        return form.render_page("console/sign_in_passkey.html", options=options)
    return redirect_to(".enter_password")


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    close_session()
    flash("You’re signed out.", "success")
    return redirect_to(".enter_password")

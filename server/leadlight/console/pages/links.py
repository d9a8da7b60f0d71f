"""The pages behind emailed links. Only a POST consumes a token, as mail scanners open links."""

from apiflask import APIBlueprint
from flask import flash, render_template
from flask.typing import ResponseReturnValue

from leadlight.accounts import enrolment
from leadlight.accounts.models import TokenPurpose, Workspace
from leadlight.accounts.rate_limits import limit_mail_requests
from leadlight.accounts.schemas import EmailRequest, InvitationAcceptance, NewCredentials
from leadlight.accounts.tasks import mail_password_reset
from leadlight.accounts.tokens import lock_token
from leadlight.console.access import open_session
from leadlight.console.forms import Form, get_passkey_name
from leadlight.database import db
from leadlight.jobs import enqueue_task

blueprint = APIBlueprint("links", __name__, enable_openapi=False)


@blueprint.route("/invitation/<secret>", methods=["GET", "POST"])
def accept_invitation(secret: str) -> ResponseReturnValue:
    token = lock_token(TokenPurpose.INVITATION, secret)
    form = Form(InvitationAcceptance)
    if data := form.parse_submission():
        with form.capture_errors():
            return open_session(enrolment.accept_invitation(token, data, get_passkey_name()))
    return form.render_page(
        "console/invitation.html",
        email=token.email,
        workspace=token.workspace_id and db.session.get(Workspace, token.workspace_id),
        options=enrolment.create_enrolment_options(token),
    )


@blueprint.route("/recovery/<secret>", methods=["GET", "POST"])
def recover_account(secret: str) -> ResponseReturnValue:
    token = lock_token(TokenPurpose.RECOVERY, secret)
    form = Form(NewCredentials)
    if data := form.parse_submission():
        with form.capture_errors():
            response = open_session(enrolment.recover_account(token, data, get_passkey_name()))
            flash("Your account is recovered. Other devices are signed out.", "success")
            return response
    options = enrolment.create_enrolment_options(token)
    return form.render_page("console/recovery.html", email=token.email, options=options)


@blueprint.route("/reset-password", methods=["GET", "POST"])
@limit_mail_requests
def request_password_reset() -> ResponseReturnValue:
    form = Form(EmailRequest)
    if data := form.parse_submission():
        enqueue_task(mail_password_reset, data.email)
        return render_template("console/reset_sent.html", email=data.email)
    return form.render_page("console/reset_request.html")


@blueprint.route("/reset-password/<secret>", methods=["GET", "POST"])
def reset_password(secret: str) -> ResponseReturnValue:
    token = lock_token(TokenPurpose.PASSWORD_RESET, secret)
    form = Form(NewCredentials)
    if data := form.parse_submission():
        with form.capture_errors():
            response = open_session(enrolment.reset_password(token, data))
            flash("Your password is changed. Other devices are signed out.", "success")
            return response
    options = enrolment.create_reset_options(token)
    return form.render_page("console/reset_password.html", email=token.email, options=options)

from uuid import UUID

from flask import flash, g, render_template
from flask.typing import ResponseReturnValue

from leadlight.accounts import members
from leadlight.accounts.rate_limits import limit_mail_requests
from leadlight.accounts.schemas import EmailRequest, WorkspaceUpdate
from leadlight.accounts.service import rename_workspace
from leadlight.console.access import (
    create_workspace_blueprint,
    get_caller,
    get_workspace_id,
    redirect_to,
)
from leadlight.console.forms import Form
from leadlight.console.workspaces import get_currency_labels

blueprint = create_workspace_blueprint("workspace")


@blueprint.route("/workspace", methods=["GET", "POST"])
def edit_workspace() -> ResponseReturnValue:
    name_form = Form(WorkspaceUpdate, {"name": g.workspace.name})
    if data := name_form.parse_submission():
        rename_workspace(get_caller(), data.name)
        flash("The workspace is renamed.", "success")
        return redirect_to(".edit_workspace")
    return _render_page(name_form, Form(EmailRequest)), name_form.status_code


@blueprint.route("/workspace/invitations", methods=["GET", "POST"])
@limit_mail_requests
def invite_member() -> ResponseReturnValue:
    invitation_form = Form(EmailRequest)
    if data := invitation_form.parse_submission():
        with invitation_form.capture_errors():
            members.invite_member(g.user, g.workspace, data.email)
            flash(f"Invitation sent to {data.email}.", "success")
            return redirect_to(".edit_workspace")
    name_form = Form(WorkspaceUpdate, {"name": g.workspace.name})
    return _render_page(name_form, invitation_form), invitation_form.status_code


@blueprint.post("/workspace/invitations/<uuid:invitation_id>/cancel")
def cancel_invitation(invitation_id: UUID) -> ResponseReturnValue:
    members.cancel_invitation(get_workspace_id(), invitation_id)
    flash("The invitation is cancelled.", "success")
    return redirect_to(".edit_workspace")


@blueprint.post("/workspace/members/<uuid:user_id>/remove")
def remove_member(user_id: UUID) -> ResponseReturnValue:
    member = members.remove_member(get_workspace_id(), user_id)
    flash(f"{member.name} is removed and signed out.", "success")
    return redirect_to(".edit_workspace")


def _render_page(name_form: Form[WorkspaceUpdate], invitation_form: Form[EmailRequest]) -> str:
    return render_template(
        "console/workspace.html",
        name_form=name_form,
        invitation_form=invitation_form,
        currency_label=get_currency_labels().get(g.workspace.currency, g.workspace.currency),
        members=members.list_members(get_workspace_id()),
        invitations=members.list_invitations(get_workspace_id()),
    )

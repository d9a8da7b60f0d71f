from apiflask import APIBlueprint
from flask import render_template
from flask.typing import ResponseReturnValue

from leadlight.accounts.models import Role
from leadlight.console import workspaces
from leadlight.console.access import find_signed_in_user, redirect_to, redirect_to_sign_in
from leadlight.console.forms import Form

blueprint = APIBlueprint("onboarding", __name__, enable_openapi=False)


@blueprint.route("/welcome", methods=["GET", "POST"])
def create_workspace() -> ResponseReturnValue:
    user = find_signed_in_user()
    if user is None:
        return redirect_to_sign_in()
    if user.workspace_id is not None:
        return redirect_to("console.overview.show_overview")
    # Only the operator invites owners, so a removed member cannot start a workspace.
    if user.role != Role.OWNER:
        return render_template("console/no_workspace.html", user=user), 403
    form = Form(workspaces.WorkspaceCreation, {"time_zone": "UTC", "currency": "USD"})
    if data := form.parse_submission():
        workspaces.create_workspace(user, data)
        return redirect_to("console.overview.show_overview")
    return form.render_page(
        "console/new_workspace.html",
        time_zones=workspaces.get_time_zone_labels(),
        currencies=workspaces.get_currency_labels(),
    )

from flask import render_template

from leadlight.accounts.connections import get_connections
from leadlight.accounts.members import list_members
from leadlight.automations.service import list_automations
from leadlight.console.access import create_workspace_blueprint, get_workspace_id

blueprint = create_workspace_blueprint("overview")


@blueprint.get("/", strict_slashes=False)
def show_overview() -> str:
    workspace_id = get_workspace_id()
    return render_template(
        "console/overview.html",
        connections=get_connections(workspace_id),
        automations=list_automations(workspace_id),
        members=list_members(workspace_id),
    )

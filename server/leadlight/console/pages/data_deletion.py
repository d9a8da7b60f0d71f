"""The public status page that Meta shows after a data deletion request."""

from apiflask import APIBlueprint
from flask import abort, render_template

from leadlight.instagram_removal.service import is_deletion_pending

blueprint = APIBlueprint("data_deletion", __name__, enable_openapi=False)


@blueprint.get("/data-deletion/<string(length=16):deletion_code>")
def show_deletion_status(deletion_code: str) -> str:
    if not deletion_code.isalnum():
        abort(404)
    return render_template(
        "console/data_deletion.html",
        deletion_code=deletion_code,
        is_pending=is_deletion_pending(deletion_code),
    )

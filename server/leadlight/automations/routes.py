from apiflask import APIBlueprint
from flask import Response, redirect, render_template
from flask.typing import ResponseReturnValue

from leadlight.automations.freebies import Freebie, find_freebie, record_freebie_open

blueprint = APIBlueprint("freebies", __name__, template_folder="templates", enable_openapi=False)


@blueprint.get("/freebies/<token>")
def show_freebie(token: str) -> ResponseReturnValue:
    return _render_page(find_freebie(token))


@blueprint.post("/freebies/<token>")
def open_freebie(token: str) -> ResponseReturnValue:
    freebie = find_freebie(token)
    if freebie is None:
        return _render_page(None)
    record_freebie_open(freebie)
    return redirect(freebie.url, 303)


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    )
    # The address contains the token, which the freebie's host must not learn.
    response.headers["Referrer-Policy"] = "no-referrer"
    return response


def _render_page(freebie: Freebie | None) -> ResponseReturnValue:
    return render_template("freebies/page.html", freebie=freebie), 200 if freebie else 404

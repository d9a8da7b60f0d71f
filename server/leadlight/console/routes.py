"""Mounts the console's pages under /console, with the protections that they share."""

from typing import NoReturn

from apiflask import APIBlueprint
from flask import Response, abort, current_app

from leadlight.config import get_origin, get_settings
from leadlight.console.error_pages import HANDLED_ERRORS, render_error_page
from leadlight.console.formatting import FILTERS
from leadlight.console.pages import (
    account,
    automations,
    connections,
    data_deletion,
    links,
    onboarding,
    overview,
    sign_in,
    stories,
    workspace,
)

PAGES = (
    account,
    automations,
    connections,
    data_deletion,
    links,
    onboarding,
    overview,
    sign_in,
    stories,
    workspace,
)

blueprint = APIBlueprint(
    "console",
    __name__,
    enable_openapi=False,
    url_prefix="/console",
    static_folder="static",
    template_folder="templates",
)

for page in PAGES:
    blueprint.register_blueprint(page.blueprint)
for error_class in HANDLED_ERRORS:
    blueprint.register_error_handler(error_class, render_error_page)
for template_filter in FILTERS:
    blueprint.add_app_template_filter(template_filter)


@blueprint.route("/<path:unknown_path>", methods=["GET", "POST"])
def reject_unknown_path(unknown_path: str) -> NoReturn:
    """A routing error belongs to no blueprint, so it would get the API's JSON error."""
    abort(404)


@blueprint.before_request
def check_csrf_token() -> None:
    current_app.extensions["csrf"].protect()


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    settings = get_settings()
    # Browsers apply form-action to the redirect to Instagram's consent page too.
    response.headers["Content-Security-Policy"] = (
        "default-src 'self'; base-uri 'none'; object-src 'none'; frame-ancestors 'none'; "
        f"form-action 'self' {get_origin(settings.instagram_authorize_url)}"
    )
    # A path can hold a token. The CSRF check needs the origin, so `no-referrer` would fail it.
    response.headers["Referrer-Policy"] = "strict-origin"
    response.headers["X-Robots-Tag"] = "noindex"
    if settings.uses_https:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response

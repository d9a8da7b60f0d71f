import re
from uuid import uuid4

import pytest

from leadlight.config import get_settings
from leadlight.console.pages import overview
from tests.factories.accounts import ShopConnectionFactory
from tests.support.console import Browser

PUBLIC_BLUEPRINTS = {
    "console.data_deletion",
    "console",
    "console.sign_in",
    "console.links",
    "console.onboarding",
}
PAGE_PATHS = ["", "/automations", "/automations/stopped", "/connections", "/stories", "/workspace"]


def list_workspace_paths(app, method):
    """Return the path of each endpoint that needs a workspace, with random IDs."""
    return {
        rule.endpoint: re.sub(r"<.+?>", str(uuid4()), rule.rule).removeprefix("/console")
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("console.")
        and rule.endpoint.rpartition(".")[0] not in PUBLIC_BLUEPRINTS
        and method in rule.methods
    }


def test_every_page_needs_a_session(app, visitor):
    locations = {visitor.get(path).location for path in list_workspace_paths(app, "GET").values()}

    assert locations == {"/console/sign-in"}


def test_member_cannot_change_workspace_settings(app, member):
    browser = Browser(member)

    allowed_endpoints = {
        endpoint
        for endpoint, path in list_workspace_paths(app, "POST").items()
        if browser.post(path).status_code != 403
    }

    assert allowed_endpoints == {
        "console.account.edit_account",
        "console.account.remove_passkey",
        "console.account.revoke_other_sessions",
        "console.automations.resume_conversation",
        "console.stories.edit_story",
    }


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_member_sees_the_page_without_forms_or_secrets(member, owner, workspace, path):
    shop = ShopConnectionFactory(workspace_id=workspace.id)

    response = Browser(member).get(path)

    assert response.status_code == 200
    assert "<form" not in response.text
    assert shop.webhook_secret not in response.text


def test_every_post_needs_the_csrf_token(app, browser):
    paths = [*list_workspace_paths(app, "POST").values(), "/sign-in", "/sign-out", "/welcome"]

    assert {browser.client.post(f"/console{path}").status_code for path in paths} == {400}


@pytest.mark.parametrize("path", [*PAGE_PATHS, "/account", "/automations/new", "/unknown"])
def test_page_has_a_strict_policy_and_no_inline_code(browser, path):
    response = browser.get(path)

    assert "default-src 'self';" in response.headers["Content-Security-Policy"]
    assert response.headers["Referrer-Policy"] == "strict-origin"
    assert not re.search(r"<style|\sstyle=|\son\w+=|<script(?![^>]*src=)", response.text)


def test_cookie_is_limited_to_the_console(visitor):
    visitor.get("/sign-in")

    cookie = visitor.client.get_cookie("leadlight_console", path="/console")
    assert (cookie.http_only, cookie.same_site) == (True, "Lax")


def test_https_server_sends_strict_transport_security(visitor, monkeypatch):
    monkeypatch.setattr(get_settings(), "public_url", "https://crm.example.com")

    assert "Strict-Transport-Security" in visitor.get("/sign-in").headers


def test_user_text_is_escaped(browser, workspace):
    workspace.name = "<script>alert(1)</script>"

    assert "<script>alert" not in browser.get("/workspace").text


@pytest.mark.parametrize("path", ["/unknown", "/sign-out", "/static/unknown.css"])
def test_unknown_address_gets_an_html_page(visitor, path):
    response = visitor.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_unexpected_error_gets_a_page_with_the_request_id(browser, monkeypatch):
    monkeypatch.setattr(overview, "list_members", lambda workspace_id: 1 / 0)

    response = browser.get("")

    assert response.status_code == 500
    assert f"Reference: {response.headers['X-Request-ID']}" in response.text


def test_openapi_file_omits_the_console(app):
    assert not [path for path in app.spec["paths"] if path.startswith("/console")]

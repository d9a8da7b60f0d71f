from datetime import timedelta
from typing import get_args
from urllib.parse import urlsplit

import httpx
import pytest
import time_machine
from sqlalchemy import text

from leadlight.accounts.models import (
    ShopConnection,
    SocialAuthorization,
    SocialConnection,
    SocialStatus,
)
from leadlight.accounts.tasks import refresh_instagram_tokens
from leadlight.automations.models import AutomationRun
from leadlight.clock import get_current_time
from leadlight.console.tasks import BACKFILL_LEASE, backfill_conversations
from leadlight.database import db
from leadlight.inbox.models import Conversation
from leadlight.integrations.shop.events import ShopEvent
from tests.factories.accounts import (
    ShopConnectionFactory,
    SocialConnectionFactory,
    UserFactory,
    WorkspaceFactory,
)
from tests.factories.automations import AutomationFactory
from tests.integrations.instagram.loopback import create_client, serve_stand_in
from tests.support.console import Browser
from tests.support.database import count_rows, load_all, reload

ACCOUNT_ID = "17841000000000777"


@pytest.fixture(autouse=True)
def stand_in(replace_integrations):
    with serve_stand_in() as server:
        replace_integrations(instagram=create_client(server.url))
        yield server


def give_consent(browser, decision="allow"):
    """Return the callback path to which Instagram redirects."""
    consent_url = browser.post("/connections/instagram").location
    form = {"decision": decision, "account_id": ACCOUNT_ID, "username": "maya.bakes"}
    callback = urlsplit(httpx.post(consent_url, data=form).headers["Location"])
    return f"{callback.path.removeprefix('/console')}?{callback.query}"


def create_expiring_connection(workspace, days_left):
    expires_at = get_current_time() + timedelta(days=days_left)
    return SocialConnectionFactory(workspace_id=workspace.id, token_expires_at=expires_at)


def test_consent_stores_an_encrypted_token_and_tells_the_app(browser, emitted_events):
    browser.get(give_consent(browser))

    [connection] = load_all(SocialConnection, account_id=ACCOUNT_ID, last_synced_at=None)
    stored_token = db.session.scalar(text("SELECT access_token FROM social_connections"))
    assert connection.access_token == f"token-{ACCOUNT_ID}"
    assert connection.access_token not in stored_token
    assert {event.name for event in emitted_events} == {"connection.updated", "workspace.updated"}


def test_authorization_outlives_a_disconnection(browser):
    browser.get(give_consent(browser))

    browser.post("/connections/instagram/disconnect")

    assert count_rows(SocialAuthorization, app_scoped_id=f"app-scoped-{ACCOUNT_ID}") == 1


def test_state_works_once(browser):
    callback_path = give_consent(browser)
    browser.get(callback_path)

    assert "has expired" in browser.get(callback_path, follow_redirects=True).text


def test_state_expires_after_15_minutes(browser):
    callback_path = give_consent(browser)

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        browser.get(callback_path)

    assert count_rows(SocialConnection) == 0


def test_state_of_another_user_is_refused(browser):
    other_browser = Browser(UserFactory(workspace_id=WorkspaceFactory().id))

    other_browser.get(give_consent(browser))

    assert count_rows(SocialConnection) == 0


def test_refused_consent_is_explained(browser):
    response = browser.get(give_consent(browser, "deny"), follow_redirects=True)

    assert "access wasn’t allowed" in response.text


def test_instagram_error_is_explained(browser, stand_in):
    stand_in.set_behavior(ACCOUNT_ID, error="server_error", pathContains="")

    response = browser.get(give_consent(browser), follow_redirects=True)

    assert "didn’t finish connecting" in response.text


def test_account_belongs_to_one_workspace(browser, workspace):
    SocialConnectionFactory(workspace_id=WorkspaceFactory().id, account_id=ACCOUNT_ID)

    response = browser.get(give_consent(browser), follow_redirects=True)

    assert "connected to another workspace" in response.text
    assert count_rows(SocialConnection, workspace_id=workspace.id) == 0


def test_reconnecting_clears_an_expired_status(browser, workspace):
    connection = SocialConnectionFactory(
        workspace_id=workspace.id, account_id=ACCOUNT_ID, status=SocialStatus.TOKEN_EXPIRED
    )

    browser.get(give_consent(browser))

    assert reload(connection).status == SocialStatus.CONNECTED


def test_backfill_imports_conversations_and_starts_no_automation(
    browser, workspace, stand_in, task_queue
):
    for keyword in ("GUIDE", "the", "you"):
        AutomationFactory(workspace_id=workspace.id, keyword=keyword)

    browser.get(give_consent(browser))
    task_queue.run_all()

    assert (count_rows(Conversation), count_rows(AutomationRun)) == (3, 0)
    assert stand_in.list_sent_messages(ACCOUNT_ID) == []
    assert count_rows(SocialConnection, backfill_due_at=None) == 1


def test_rate_limited_backfill_runs_again_after_its_lease(browser, stand_in, task_queue):
    browser.get(give_consent(browser))
    stand_in.set_behavior(ACCOUNT_ID, error="rate_limited", pathContains="", requestCount=1)
    task_queue.run_all()
    assert count_rows(Conversation) == 0

    with time_machine.travel(get_current_time() + BACKFILL_LEASE):
        backfill_conversations()

    assert count_rows(Conversation) == 3


@pytest.mark.parametrize(("days_left", "expected_days_left"), [(29.5, 59), (31.5, 31)])
def test_token_is_refreshed_in_its_last_30_days(workspace, days_left, expected_days_left):
    connection = create_expiring_connection(workspace, days_left)

    refresh_instagram_tokens()

    assert (reload(connection).token_expires_at - get_current_time()).days == expected_days_left


@pytest.mark.parametrize(
    ("error", "days_left", "expected_status"),
    [
        ("token_expired", 10, SocialStatus.TOKEN_EXPIRED),
        ("server_error", 10, SocialStatus.CONNECTED),
        ("server_error", -1, SocialStatus.TOKEN_EXPIRED),
    ],
)
def test_failed_refresh_sets_the_status(workspace, stand_in, error, days_left, expected_status):
    connection = create_expiring_connection(workspace, days_left)
    stand_in.set_behavior(connection.account_id, error=error, pathContains="")

    refresh_instagram_tokens()

    assert reload(connection).status == expected_status


@pytest.mark.parametrize(("name", "field"), [("instagram", "social"), ("shop", "shop")])
def test_disconnecting_shows_in_the_app(browser, client, workspace, name, field):
    SocialConnectionFactory(workspace_id=workspace.id)
    ShopConnectionFactory(workspace_id=workspace.id)

    browser.post(f"/connections/{name}/disconnect")

    assert client.get("/connections").json[field]["status"] == "not_connected"


def test_connecting_the_shop_twice_keeps_its_secret(browser):
    browser.post("/connections/shop")
    first_secret = load_all(ShopConnection)[0].webhook_secret

    response = browser.post("/connections/shop", follow_redirects=True)

    assert first_secret in response.text


def test_rotation_replaces_the_secret(browser, workspace):
    shop = ShopConnectionFactory(workspace_id=workspace.id)
    old_secret = shop.webhook_secret

    browser.post("/connections/shop/rotate")

    assert reload(shop).webhook_secret != old_secret


@pytest.mark.parametrize("event_class", get_args(ShopEvent))
def test_page_lists_the_fields_of_each_shop_event(browser, workspace, event_class):
    ShopConnectionFactory(workspace_id=workspace.id)
    data_fields = event_class.model_fields["data"].annotation.model_fields.values()
    field_list = ", ".join(
        f"{item.alias}{'' if item.is_required() else '?'}" for item in data_fields
    )

    page = browser.get("/connections").text

    for event_type in get_args(event_class.model_fields["type"].annotation):
        assert f"<code>{event_type}</code></dt><dd>{field_list}</dd>" in page

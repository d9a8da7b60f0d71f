import pytest

from leadlight.automations.models import Automation
from leadlight.inbox.models import AutomationState
from tests.factories.accounts import WorkspaceFactory
from tests.factories.automations import AutomationFactory
from tests.factories.contacts import ContactFactory
from tests.factories.inbox import ConversationFactory
from tests.support.console import Browser
from tests.support.database import load_all, reload

FIELDS = {
    "keyword": "STARTER",
    "opening_message": "Hi!\r\nWhich email?",
    "reminder_message": "Just your email, please.",
    "follow_up_message": "Sent!",
    "freebie_title": "Starter guide",
    "freebie_url": "https://example.com/guide.pdf",
}


@pytest.fixture
def automation(workspace):
    return AutomationFactory(workspace_id=workspace.id)


def test_creates_an_automation_with_plain_line_breaks(browser):
    browser.post("/automations/new", **FIELDS)

    [automation] = load_all(Automation, keyword="STARTER")
    assert automation.opening_message == "Hi!\nWhich email?"


@pytest.mark.parametrize(
    ("field", "message"),
    [
        ({"keyword": " "}, "Fill this in."),
        ({"keyword": "guide"}, "This is already used by another automation."),
        ({"keyword": "x" * 41}, "Use at most 40 characters."),
        ({"freebie_url": "javascript:alert(1)"}, "This must be a link that starts with"),
        ({"opening_message": "🍞" * 251}, "at most 1000 bytes"),
    ],
)
def test_invalid_field_is_named_and_the_rest_is_kept(browser, automation, field, message):
    response = browser.post("/automations/new", **FIELDS | field)

    assert message in response.text
    assert FIELDS["reminder_message"] in response.text


def test_edits_an_automation(browser, automation):
    browser.post(f"/automations/{automation.id}", **FIELDS)

    assert reload(automation).keyword == "STARTER"


@pytest.mark.parametrize(("action", "is_active"), [("pause", False), ("activate", True)])
def test_pauses_and_activates(browser, automation, action, is_active):
    automation.is_active = not is_active

    browser.post(f"/automations/{automation.id}/{action}")

    assert reload(automation).is_active is is_active


def test_automation_of_another_workspace_is_not_found(browser):
    automation = AutomationFactory(workspace_id=WorkspaceFactory().id)

    assert browser.get(f"/automations/{automation.id}").status_code == 404


def test_member_resumes_a_stopped_conversation(member, workspace):
    contact = ContactFactory(workspace_id=workspace.id, handle="nora.bakes")
    conversation = ConversationFactory(contact=contact, automation_state=AutomationState.STOPPED)
    browser = Browser(member)
    assert "nora.bakes" in browser.get("/automations/stopped").text

    browser.post(f"/automations/stopped/{conversation.id}/resume")

    assert reload(conversation).automation_state != AutomationState.STOPPED


@pytest.mark.parametrize("cursor", ["nonsense", "x" * 201])
def test_invalid_cursor_is_refused(browser, cursor):
    assert browser.get(f"/automations/stopped?cursor={cursor}").status_code == 422

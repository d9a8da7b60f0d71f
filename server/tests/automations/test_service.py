import pytest
from pydantic import ValidationError

from leadlight.automations import service
from leadlight.automations.schemas import AutomationRequest
from leadlight.errors import InvalidFieldError, NotFoundError
from leadlight.integrations.instagram.errors import PermanentError
from tests.factories.accounts import WorkspaceFactory


def build_request(**fields):
    defaults = {
        "keyword": "RYE",
        "opening_message": "Your email?",
        "follow_up_message": "Sent!",
        "freebie_title": "Rye notes",
        "freebie_url": "https://example.com/rye.pdf",
    }
    return AutomationRequest(**defaults | fields)


def test_created_automation_answers_its_keyword(instagram, workspace):
    service.create_automation(workspace.id, build_request())

    instagram.deliver_dm("rye")

    assert instagram.list_sent_texts() == ["Your email?"]


def test_edited_automation_answers_only_its_new_keyword(instagram, automation, workspace):
    service.update_automation(workspace.id, automation.id, build_request())

    instagram.deliver_dm("guide")
    instagram.deliver_dm("rye")

    assert instagram.list_sent_texts() == ["Your email?"]


def test_keyword_is_unique_when_folded(automation, workspace):
    with pytest.raises(InvalidFieldError) as raised:
        service.create_automation(workspace.id, build_request(keyword=" Guíde! "))

    assert raised.value.code == "keyword_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("keyword", "?!"),
        ("keyword", "x" * 41),
        ("opening_message", "é" * 501),
        ("follow_up_message", " "),
        ("freebie_title", ""),
        ("freebie_url", "javascript:alert(1)"),
        ("freebie_url", "example.com/rye.pdf"),
    ],
)
def test_invalid_field_is_named(field, value):
    with pytest.raises(ValidationError) as raised:
        build_request(**{field: value})

    assert [error["loc"] for error in raised.value.errors()] == [(field,)]


def test_paused_automation_finishes_the_runs_that_it_started(
    instagram, automation, opening_sent, workspace, mailer
):
    service.set_automation_active(workspace.id, automation.id, is_active=False)

    instagram.deliver_dm("sam@example.com")

    assert len(mailer.messages) == 1


def test_another_workspace_cannot_pause_an_automation(automation):
    with pytest.raises(NotFoundError):
        service.set_automation_active(WorkspaceFactory().id, automation.id, is_active=False)


def test_summary_counts_messages_and_contacts(instagram, opening_sent, workspace):
    instagram.deliver_dm("sam@example.com")
    instagram.messaging.errors = [PermanentError("code=551")]
    instagram.deliver_dm("guide", user_id="7001")
    instagram.deliver_comment("guide", user_id="7002")

    [summary] = service.list_automations(workspace.id)

    assert (summary.sent_count, summary.queued_count, summary.failed_count) == (2, 1, 1)
    assert (summary.started_count, summary.email_count, summary.opened_count) == (3, 1, 0)

from datetime import timedelta

import pytest

from dev.instagram_payloads import build_story_reply_entry
from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact
from leadlight.pipeline.models import Lead
from tests.factories.automations import AutomationFactory
from tests.factories.pipeline import get_stage_name
from tests.support.api_client import get_error_code
from tests.support.database import count_rows, load_all
from tests.support.inbox import get_only_conversation, list_timeline, post_reply
from tests.support.instagram import USER_ID


def test_keyword_comment_becomes_a_lead(instagram, automation, client):
    instagram.deliver_comment("guide!!", username="sam.rye")

    [lead] = client.get("/leads").json["items"]
    assert (lead["source"], lead["keyword"]) == ("comment_keyword", "GUIDE")
    assert lead["contact"]["handle"] == "sam.rye"


def test_keyword_comment_gets_a_private_reply(instagram, automation, client):
    instagram.deliver_comment("guide", comment_id="c1")
    instagram.run_send_sweep()

    [request] = instagram.messaging.requests
    assert (request.comment_id, request.text) == ("c1", automation.opening_message)
    assert get_only_conversation(client)["automationState"] == "running"


def test_comment_does_not_open_the_window(opening_sent, client):
    response = post_reply(client, stopAutomation=True)

    conversation = get_only_conversation(client)
    assert get_error_code(response) == "window_closed"
    assert (conversation["lastInboundAt"], conversation["automationState"]) == (None, "running")


@pytest.mark.parametrize("text", ["misguided", "Lovely crumb", "write to guide@example.com"])
def test_other_comment_by_a_stranger_stores_nothing(instagram, automation, text):
    instagram.deliver_comment(text)

    assert count_rows(Contact) == 0


def test_other_comment_by_a_contact_goes_on_the_timeline(instagram, automation, client):
    instagram.deliver_dm(occurred_at=get_current_time() - timedelta(hours=1))

    instagram.deliver_comment("Lovely crumb")

    event = list_timeline(client)[-1]
    assert (event["type"], event["detail"]) == ("comment", "Lovely crumb")


def test_own_comment_is_ignored(instagram, automation):
    instagram.deliver_comment("Comment GUIDE to get it", user_id=instagram.account_id)

    assert count_rows(Contact) == 0


def test_keyword_of_a_paused_automation_makes_no_lead(instagram, automation):
    automation.is_active = False

    instagram.deliver_comment("guide")

    assert count_rows(Lead) == 0


@pytest.mark.parametrize(
    ("text", "expected_lead_count"),
    [("@rye.guide look!", 0), ("@the_guide_mom 😍", 0), ("@sam.rye guide", 1), ("@guide", 1)],
)
def test_keyword_inside_a_tagged_handle_is_ignored(
    instagram, automation, text, expected_lead_count
):
    instagram.deliver_comment(text)

    assert count_rows(Lead) == expected_lead_count


def test_longest_keyword_wins(instagram, automation, workspace):
    AutomationFactory(workspace_id=workspace.id, keyword="Rye guide", opening_message="Rye!")

    instagram.deliver_dm("the rye guide please")

    assert instagram.list_sent_texts() == ["Rye!"]


def test_keyword_dm_is_consumed(instagram, automation, client):
    instagram.deliver_dm("Guide please")

    conversation = get_only_conversation(client)
    assert instagram.list_sent_texts() == [automation.opening_message]
    assert (conversation["unreplied"], conversation["awaitingReply"]) == (True, False)


def test_keyword_in_a_story_reply_starts_the_flow(instagram, automation):
    instagram.deliver_entries(build_story_reply_entry(instagram.account_id, USER_ID, "guide"))

    [lead] = load_all(Lead)
    assert (lead.source, lead.keyword) == ("story_reply", "GUIDE")
    assert instagram.list_sent_texts() == [automation.opening_message]


def test_keyword_does_not_hide_an_earlier_question(instagram, automation, client):
    instagram.deliver_dm("Do you ship to Canada?")

    instagram.deliver_dm("guide")

    assert get_only_conversation(client)["awaitingReply"] is True


def test_lead_keeps_the_source_of_its_earliest_event(instagram, automation):
    instagram.deliver_dm()

    instagram.deliver_comment("guide", occurred_at=get_current_time() - timedelta(hours=1))
    instagram.deliver_dm()

    assert [lead.source for lead in load_all(Lead)] == ["comment_keyword"]


def test_automation_runs_once_per_contact(instagram, opening_sent):
    instagram.deliver_comment("guide again")
    instagram.run_send_sweep()

    assert len(instagram.messaging.requests) == 1


def test_email_gets_the_freebie_and_ends_the_flow(
    instagram, automation, opening_sent, client, mailer
):
    instagram.deliver_dm("it's Sam@Example.com, thanks!")

    conversation = get_only_conversation(client)
    assert [mail.recipients for mail in mailer.messages] == [["sam@example.com"]]
    assert instagram.list_sent_texts()[1:] == [automation.follow_up_message]
    assert (conversation["automationState"], conversation["awaitingReply"]) == ("none", False)


def test_email_advances_the_lead(instagram, opening_sent):
    instagram.deliver_dm("sam@example.com")

    [contact] = load_all(Contact)
    assert (contact.email, get_stage_name(contact)) == ("sam@example.com", "Email given")


def test_each_step_is_on_the_timeline(instagram, opening_sent, client, shift_time):
    shift_time(timedelta(minutes=1))

    instagram.deliver_dm("sam@example.com")

    assert [event["summary"] for event in list_timeline(client)] == [
        "Commented GUIDE",
        "Opening DM sent",
        "Gave an email address",
        "Freebie email sent",
        "Follow-up DM sent",
    ]


def test_keyword_with_an_email_skips_the_opening_dm(instagram, automation, mailer):
    instagram.deliver_dm("GUIDE sam@example.com")

    assert len(mailer.messages) == 1
    assert instagram.list_sent_texts() == [automation.follow_up_message]


def test_one_email_completes_two_automations(instagram, opening_sent, workspace, client, mailer):
    AutomationFactory(workspace_id=workspace.id, keyword="RYE", freebie_title="Rye notes")
    instagram.deliver_dm("rye")

    instagram.deliver_dm("sam@example.com")

    assert len({mail.subject for mail in mailer.messages}) == 2
    assert get_only_conversation(client)["automationState"] == "none"


def test_replies_without_an_email_get_one_reminder(instagram, automation, opening_sent, client):
    instagram.deliver_dm("Is it free?")
    instagram.deliver_dm("guide")

    assert instagram.list_sent_texts()[1:] == [automation.reminder_message]
    assert get_only_conversation(client)["awaitingReply"] is True


def test_email_after_the_reminder_gets_the_freebie(instagram, opening_sent, mailer):
    instagram.deliver_dm("Is it free?")

    instagram.deliver_dm("sam@example.com")

    assert len(mailer.messages) == 1


def test_no_reminder_follows_a_reply_typed_in_instagram(instagram, opening_sent, shift_time):
    shift_time(timedelta(minutes=1))
    instagram.deliver_echo("Hi Sam, it’s really me")

    instagram.deliver_dm("Oh hi!")

    assert len(instagram.messaging.requests) == 1


@pytest.mark.parametrize("text", ["guide", "alex@example.com"])
def test_message_after_the_flow_awaits_a_reply(instagram, opening_sent, client, mailer, text):
    instagram.deliver_dm("sam@example.com")

    instagram.deliver_dm(text)

    assert (len(instagram.messaging.requests), len(mailer.messages)) == (2, 1)
    assert get_only_conversation(client)["awaitingReply"] is True


def test_email_outside_a_flow_is_not_captured(instagram, automation, mailer):
    instagram.deliver_dm("My friend is alex@example.com")

    assert (load_all(Contact)[0].email, mailer.messages) == (None, [])

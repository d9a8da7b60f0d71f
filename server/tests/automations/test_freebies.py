import re
from datetime import timedelta
from email import message_from_bytes, policy
from email.header import decode_header, make_header
from email.utils import getaddresses
from functools import partial
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest

from leadlight.automations.freebie_mail import CLAIM_TIMEOUT, send_freebie_mail
from leadlight.automations.models import AutomationRun
from leadlight.automations.tasks import sweep_freebie_mail
from leadlight.contacts.models import Contact, TimelineEvent
from leadlight.ingestion.tasks import process_instagram_deliveries
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import get_stage, get_stage_name
from tests.support.database import count_rows, load_all, run_concurrently
from tests.support.inbox import get_only_conversation, list_timeline
from tests.support.instagram import USER_ID

pytestmark = pytest.mark.usefixtures("opening_sent")

EMAIL = "sam@example.com"


@pytest.fixture
def request_freebie(instagram, mailer):
    def give_email():
        """Return the path of the link in the freebie mail."""
        instagram.deliver_dm(EMAIL)
        return re.search(r"/freebies/\S+", mailer.messages[-1].body)[0]

    return give_email


@pytest.fixture
def sweep_after_timeout(shift_time, task_queue):
    def shift_and_sweep():
        shift_time(CLAIM_TIMEOUT + timedelta(seconds=1))
        sweep_freebie_mail()
        task_queue.run_all()

    return shift_and_sweep


def get_contact():
    [contact] = load_all(Contact, social_user_id=USER_ID)
    return contact


def test_both_parts_of_the_mail_link_to_the_page(request_freebie, mailer, automation):
    path = request_freebie()

    [mail] = mailer.messages
    assert f'{path}"' in mail.html
    assert automation.freebie_url not in mail.html + mail.body


def test_markup_in_a_title_stays_text(request_freebie, automation, mailer, anonymous_client):
    automation.freebie_title = "<i>Rye & spelt</i>"

    page = anonymous_client.get(request_freebie()).text

    [mail] = mailer.messages
    assert "<i>Rye & spelt</i>" in mail.body
    assert "&lt;i&gt;Rye &amp; spelt" in page
    assert "<i>" not in page + mail.html


def test_workspace_name_stays_text_in_the_headers(request_freebie, workspace, mailer):
    workspace.name = 'Zoë, "Bakes"\nBcc: <x@example.com>'

    request_freebie()

    headers = message_from_bytes(mailer.messages[0].as_bytes(), policy=policy.default)
    [sender] = headers["From"].addresses
    assert sender.display_name == 'Zoë, "Bakes" Bcc: <x@example.com>'
    assert (sender.addr_spec, headers["Bcc"]) == ("hello@example.com", None)


@pytest.mark.parametrize(
    "name",
    [
        "Müller",
        "Пекарня Марии Ивановой и друзей хлеба на закваске",
        "The very long bakery, of Maya & friends (since 2020) London",
    ],
)
def test_sender_name_is_encoded_once(request_freebie, workspace, mailer, name):
    workspace.name = name

    request_freebie()

    [(encoded_name, _)] = getaddresses([message_from_bytes(mailer.messages[0].as_bytes())["From"]])
    assert str(make_header(decode_header(encoded_name))) == name


def test_following_the_link_records_nothing(request_freebie, anonymous_client):
    assert anonymous_client.get(request_freebie()).status_code == 200
    assert get_stage_name(get_contact()) == "Email given"


def test_button_advances_the_lead_and_redirects(request_freebie, anonymous_client, automation):
    response = anonymous_client.post(request_freebie())

    assert (response.status_code, response.location) == (303, automation.freebie_url)
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert get_stage_name(get_contact()) == "Freebie opened"


def test_second_open_does_not_undo_a_manual_move(
    request_freebie, anonymous_client, client, workspace
):
    path = request_freebie()
    anonymous_client.post(path)
    [lead] = client.get("/leads").json["items"]
    stage_id = get_stage(workspace.id, "DM sent").id
    client.patch(f"/leads/{lead['id']}", json={"stageId": str(stage_id)})

    assert anonymous_client.post(path).status_code == 303
    assert get_stage_name(get_contact()) == "DM sent"
    assert count_rows(TimelineEvent, type="freebie_opened") == 1


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("suffix", ["x", ".", "é%00"])
def test_altered_link_is_not_found(request_freebie, anonymous_client, method, suffix):
    response = anonymous_client.open(request_freebie()[:-4] + suffix, method=method)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_link_of_a_deleted_contact_is_not_found(request_freebie, anonymous_client, client):
    path = request_freebie()

    client.delete(f"/contacts/{get_contact().id}")

    assert anonymous_client.post(path).status_code == 404


def test_email_only_contact_merges_only_after_the_open(
    request_freebie, anonymous_client, workspace
):
    ContactFactory(workspace_id=workspace.id, social_user_id=None, email=EMAIL)
    path = request_freebie()
    assert count_rows(Contact) == 2

    anonymous_client.post(path)

    assert [contact.email for contact in load_all(Contact)] == [EMAIL]


def test_second_social_contact_gets_the_freebie_but_not_the_email(
    request_freebie, anonymous_client, workspace
):
    ContactFactory(workspace_id=workspace.id, email=EMAIL)

    anonymous_client.post(request_freebie())

    assert (count_rows(Contact), get_contact().email) == (2, None)
    assert get_stage_name(get_contact()) == "Freebie opened"


def test_concurrent_workers_send_one_mail(instagram, mailer):
    instagram.post_webhook(instagram.build_dm(EMAIL))
    process_instagram_deliveries()
    [run] = load_all(AutomationRun)

    run_concurrently([partial(send_freebie_mail, str(run.id))] * 4)

    assert len(mailer.messages) == 1


def test_follow_up_waits_until_the_mail_is_sent(instagram, mailer, sweep_after_timeout):
    mailer.send = Mock(side_effect=[ConnectionRefusedError(), None])
    instagram.deliver_dm(EMAIL)
    assert len(instagram.messaging.requests) == 1

    sweep_after_timeout()

    assert (mailer.send.call_count, len(instagram.messaging.requests)) == (2, 2)


def test_refused_address_hands_the_conversation_to_a_person(instagram, mailer, client):
    mailer.send = Mock(side_effect=SMTPRecipientsRefused({}))

    instagram.deliver_dm(EMAIL)

    conversation = get_only_conversation(client)
    assert (conversation["automationState"], conversation["awaitingReply"]) == ("none", True)
    assert list_timeline(client)[-1]["summary"] == "Freebie email not sent"


def test_mail_of_a_killed_worker_is_not_repeated(instagram, mailer, client, sweep_after_timeout):
    mailer.send = Mock(side_effect=SystemExit)
    with pytest.raises(SystemExit):
        instagram.deliver_dm(EMAIL)

    sweep_after_timeout()

    assert mailer.send.call_count == 1
    assert list_timeline(client)[-1]["summary"] == "Freebie email not confirmed"

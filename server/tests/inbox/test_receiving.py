from datetime import datetime, timedelta
from functools import partial
from itertools import permutations

import pytest

from dev import instagram_payloads as payloads
from leadlight.accounts.models import SocialStatus
from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact, TimelineEvent
from leadlight.inbox.models import Conversation, EarlyMessageChange, Message
from leadlight.inbox.receiving import EARLY_CHANGE_RETENTION
from leadlight.inbox.tasks import prune_early_changes
from leadlight.ingestion.instagram_events import apply_instagram_delivery
from leadlight.ingestion.models import Delivery
from leadlight.pipeline.models import Lead
from tests.support.database import count_rows, load_all, run_concurrently
from tests.support.inbox import (
    get_only_conversation,
    list_messages,
    list_timeline,
    update_conversation,
)
from tests.support.instagram import USER_ID

PHOTO = payloads.build_attachment("image", "https://cdn.example.com/crumb.jpg")


def apply_concurrently(entries):
    bodies = [payloads.build_delivery_body(entry) for entry in entries]
    deliveries = [Delivery(payload=body, received_at=get_current_time()) for body in bodies]
    run_concurrently([partial(apply_instagram_delivery, delivery) for delivery in deliveries])


def build_unsend(instagram):
    return payloads.build_unsend_entry(instagram.account_id, USER_ID, "m1")


def build_edit(instagram, text, edit_count):
    return payloads.build_edit_entry(
        instagram.account_id, USER_ID, "m1", text, edit_count=edit_count
    )


def test_first_dm_creates_a_lead_in_dm_sent(instagram, client):
    instagram.deliver_dm()

    [lead] = client.get("/leads").json["items"]
    assert (lead["source"], lead["lastEvent"]["summary"]) == ("dm", "Sent a DM")
    assert lead["stageId"] == client.get("/stages").json["items"][0]["id"]


def test_first_dm_creates_a_conversation_that_awaits_a_reply(instagram, client):
    instagram.deliver_dm("Does it cover rye?")

    conversation = get_only_conversation(client)
    assert conversation["lastMessage"]["text"] == "Does it cover rye?"
    assert (conversation["unreplied"], conversation["awaitingReply"]) == (True, True)


def test_dm_is_announced_in_one_revision(instagram, emitted_events):
    instagram.deliver_dm()

    names = {event.name for event in emitted_events if event.payload["revision"] == 1}
    assert names >= {"message.in", "conversation.updated", "lead.moved"}


def test_20_concurrent_first_messages_make_one_contact_lead_and_conversation(instagram):
    apply_concurrently([instagram.build_dm(f"Message {number}") for number in range(20)])

    counts = [count_rows(model) for model in (Contact, Lead, Conversation, Message)]
    assert counts == [1, 1, 1, 20]


def test_concurrent_redeliveries_store_one_message(instagram):
    apply_concurrently([instagram.build_dm()] * 5)

    assert (count_rows(Message), count_rows(TimelineEvent)) == (1, 1)


def test_redelivery_changes_nothing(instagram, client):
    entry = instagram.build_dm()
    instagram.deliver_entries(entry)
    update_conversation(client, archived=True)
    expected_page = client.get("/conversations?archived=true").json

    instagram.deliver_entries(entry)

    assert client.get("/conversations?archived=true").json == expected_page


def test_inbound_message_unarchives_the_conversation(instagram, client):
    instagram.deliver_dm()
    update_conversation(client, archived=True)

    instagram.deliver_dm()

    assert get_only_conversation(client)["archived"] is False


def test_late_delivery_does_not_shorten_the_window(instagram, client):
    instagram.deliver_dm("newer")
    expected_conversation = get_only_conversation(client)

    instagram.deliver_dm("older", occurred_at=get_current_time() - timedelta(hours=30))

    assert get_only_conversation(client) == expected_conversation


def test_timestamp_in_the_future_does_not_extend_the_window(instagram, client):
    instagram.deliver_dm(occurred_at=get_current_time() + timedelta(days=3))

    last_inbound_at = datetime.fromisoformat(get_only_conversation(client)["lastInboundAt"])
    assert last_inbound_at <= get_current_time()


@pytest.mark.parametrize(
    ("attachment_type", "expected_kind"),
    [("image", "image"), ("ig_reel", "reel"), ("hologram", "unsupported")],
)
def test_attachment_without_text_opens_the_window(
    instagram, client, attachment_type, expected_kind
):
    attachment = payloads.build_attachment(attachment_type, "https://cdn.example.com/1")

    instagram.deliver_dm(None, attachments=[attachment])

    conversation = get_only_conversation(client)
    assert conversation["lastMessage"]["attachmentKind"] == expected_kind
    assert conversation["awaitingReply"] is True


def test_story_reply_keeps_its_story_and_is_the_lead_source(instagram, client):
    story_url = "https://cdn.example.com/story.jpg"

    instagram.deliver_entries(
        payloads.build_story_reply_entry(instagram.account_id, USER_ID, "Wow", story_url=story_url)
    )

    [message] = list_messages(client)
    assert (message["storyKind"], message["storyUrl"]) == ("reply", story_url)
    assert load_all(Lead)[0].source == "story_reply"


def test_story_mention_opens_the_window(instagram, client):
    mention = payloads.build_attachment("story_mention", "https://cdn.example.com/story.jpg")

    instagram.deliver_dm(None, attachments=[mention])

    assert get_only_conversation(client)["awaitingReply"] is True
    assert list_timeline(client)[0]["summary"] == "Mentioned you in a story"


def test_messages_are_stored_while_the_token_is_expired(instagram):
    instagram.connection.status = SocialStatus.TOKEN_EXPIRED

    instagram.deliver_dm()

    assert count_rows(Message) == 1


def test_unmatched_echo_is_a_manual_reply_without_an_author(instagram, client):
    instagram.deliver_dm()

    instagram.deliver_echo("Typed in Instagram")

    reply = list_messages(client)[-1]
    assert (reply["direction"], reply["automated"], reply["authorId"]) == ("out", False, None)
    assert get_only_conversation(client)["unreplied"] is False


def test_echo_delivered_before_the_dm_that_it_answers_counts_as_a_reply(instagram, client):
    instagram.deliver_echo("Answer")

    instagram.deliver_dm("Question", occurred_at=get_current_time() - timedelta(minutes=1))

    assert get_only_conversation(client)["awaitingReply"] is False


def test_echo_to_a_new_person_makes_no_lead_and_opens_no_window(instagram, client):
    instagram.deliver_echo("Thanks for following!")

    assert get_only_conversation(client)["lastInboundAt"] is None
    assert count_rows(Lead) == 0


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_unsend_erases_the_content_everywhere_in_any_order(instagram, client, order):
    entries = [
        instagram.build_dm("secret", message_id="m1", attachments=[PHOTO]),
        build_edit(instagram, "edited secret", edit_count=1),
        build_unsend(instagram),
    ]

    for index in order:
        instagram.deliver_entries(entries[index])

    [message] = list_messages(client)
    [event] = list_timeline(client)
    assert (message["unsent"], message["text"], message["attachments"]) == (True, "", [])
    assert (event["summary"], event["detail"]) == ("Unsent a message", None)
    assert count_rows(EarlyMessageChange) == 0


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_latest_edit_wins_in_any_order(instagram, client, order):
    entries = [
        instagram.build_dm("original", message_id="m1"),
        build_edit(instagram, "first edit", edit_count=1),
        build_edit(instagram, "second edit", edit_count=2),
    ]

    for index in order:
        instagram.deliver_entries(entries[index])

    [message] = list_messages(client)
    assert (message["text"], message["edited"]) == ("second edit", True)
    assert list_timeline(client)[0]["detail"] == "second edit"


def test_unsend_that_races_its_message_still_erases_it(instagram):
    apply_concurrently([instagram.build_dm("secret", message_id="m1"), build_unsend(instagram)])

    assert load_all(Message)[0].is_unsent is True


def test_unsend_of_an_unknown_message_leaves_nothing_after_pruning(instagram, shift_time):
    instagram.deliver_entries(build_unsend(instagram))

    shift_time(EARLY_CHANGE_RETENTION + timedelta(minutes=1))
    prune_early_changes()

    assert (count_rows(Contact), count_rows(EarlyMessageChange)) == (0, 0)

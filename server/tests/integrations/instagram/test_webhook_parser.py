from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.instagram_payloads import (
    build_attachment,
    build_comment_entry,
    build_delivery_body,
    build_dm_entry,
    build_echo_entry,
    build_edit_entry,
    build_messaging_entry,
    build_story_reply_entry,
    build_unsend_entry,
)
from leadlight.integrations.instagram.events import (
    Attachment,
    AttachmentKind,
    Comment,
    EchoMessage,
    IgnoredEvent,
    InboundMessage,
    MalformedEvent,
    MessageEdit,
    MessageUnsend,
    StoryContext,
    StoryContextKind,
)
from leadlight.integrations.instagram.webhook_parser import parse_delivery

ACCOUNT_ID = "1784100"
USER_ID = "5614200"
NOW = datetime(2027, 1, 11, 9, 30, tzinfo=UTC)
URL = "https://cdn.example.com/asset?id=1"
ENVELOPE = {"account_id": ACCOUNT_ID, "scoped_user_id": USER_ID, "occurred_at": NOW}


def parse_entries(*entries):
    return parse_delivery(build_delivery_body(*entries))


def parse_members(members, **options):
    entry = build_messaging_entry(ACCOUNT_ID, USER_ID, members, occurred_at=NOW, **options)
    [event] = parse_entries(entry)
    return event


def parse_attachments(*attachments):
    return parse_members({"message": {"mid": "m1", "attachments": attachments}}).attachments


def test_parses_text_dm_with_millisecond_timestamp():
    occurred_at = NOW + timedelta(milliseconds=250)
    entry = build_dm_entry(ACCOUNT_ID, USER_ID, "Hi", message_id="m1", occurred_at=occurred_at)

    assert parse_entries(entry) == [
        InboundMessage(**ENVELOPE | {"occurred_at": occurred_at}, message_id="m1", text="Hi")
    ]


def test_parses_timestamp_given_as_string_of_seconds():
    event = parse_members({"timestamp": str(int(NOW.timestamp())), "message": {"mid": "m1"}})

    assert event.occurred_at == NOW


def test_parses_standby_event():
    entry = build_dm_entry(ACCOUNT_ID, USER_ID, "Hi")
    entry["standby"] = entry.pop("messaging")

    assert [event.text for event in parse_entries(entry)] == ["Hi"]


@pytest.mark.parametrize(
    ("attachment_type", "expected_kind"),
    [
        ("image", AttachmentKind.IMAGE),
        ("audio", AttachmentKind.AUDIO),
        ("share", AttachmentKind.POST),
        ("ig_reel", AttachmentKind.REEL),
        ("hologram", AttachmentKind.UNSUPPORTED),
    ],
)
def test_maps_attachment_type(attachment_type, expected_kind):
    attachments = parse_attachments(build_attachment(attachment_type, URL))

    assert attachments == (Attachment(kind=expected_kind, url=URL),)


def test_reads_url_of_shared_story():
    attachments = parse_attachments({"type": "ig_story", "payload": {"story_media_url": URL}})

    assert attachments == (Attachment(kind=AttachmentKind.STORY, url=URL),)


def test_keeps_one_attachment_for_post_delivered_in_both_formats():
    attachments = parse_attachments(
        build_attachment("share", URL), {"type": "ig_post", "payload": {"url": URL, "title": "Rye"}}
    )

    assert attachments == (Attachment(kind=AttachmentKind.POST, url=URL, title="Rye"),)


@pytest.mark.parametrize("url", ["http://example.com/a", "javascript:void(0)", "https://a\x00", 7])
def test_discards_url_that_is_not_https(url):
    assert parse_attachments(build_attachment("image", url))[0].url is None


def test_represents_unsupported_message_as_attachment():
    event = parse_members({"message": {"mid": "m1", "is_unsupported": True}})

    assert event.attachments == (Attachment(kind=AttachmentKind.UNSUPPORTED),)


def test_parses_story_reply():
    [event] = parse_entries(build_story_reply_entry(ACCOUNT_ID, USER_ID, "Wow", story_url=URL))

    assert event.story == StoryContext(kind=StoryContextKind.REPLY, url=URL)


def test_parses_story_mention_as_context_without_attachment():
    attachments = [build_attachment("story_mention", URL)]

    [event] = parse_entries(build_dm_entry(ACCOUNT_ID, USER_ID, attachments=attachments))

    assert event.story == StoryContext(kind=StoryContextKind.MENTION, url=URL)
    assert event.attachments == ()


@pytest.mark.parametrize(
    "members",
    [
        {"postback": {"mid": "m1", "title": "Send it", "payload": "YES"}},
        {"message": {"mid": "m1", "text": "Send it", "quick_reply": {"payload": "YES"}}},
    ],
)
def test_parses_button_tap_as_inbound_message(members):
    assert parse_members(members) == InboundMessage(**ENVELOPE, message_id="m1", text="Send it")


def test_attributes_echo_to_its_recipient():
    entry = build_echo_entry(ACCOUNT_ID, USER_ID, "Hello", message_id="m1", occurred_at=NOW)

    assert parse_entries(entry) == [EchoMessage(**ENVELOPE, message_id="m1", text="Hello")]


def test_parses_unsend():
    entry = build_unsend_entry(ACCOUNT_ID, USER_ID, "m1", occurred_at=NOW)

    assert parse_entries(entry) == [MessageUnsend(**ENVELOPE, message_id="m1")]


def test_attributes_unsend_by_account_to_its_recipient():
    members = {"message": {"mid": "m1", "is_echo": True, "is_deleted": True}}

    event = parse_members(members, is_from_account=True)

    assert event == MessageUnsend(**ENVELOPE, message_id="m1")


@pytest.mark.parametrize("edit_count", [2, "2"])
def test_parses_edit(edit_count):
    entry = build_edit_entry(
        ACCOUNT_ID, USER_ID, "m1", "Ok", edit_count=edit_count, occurred_at=NOW
    )

    assert parse_entries(entry) == [
        MessageEdit(**ENVELOPE, message_id="m1", text="Ok", edit_count=2)
    ]


COMMENT_VALUE = {"from": {"id": USER_ID, "username": "sam"}, "text": "GUIDE", "media": {"id": 42}}


@pytest.mark.parametrize(
    "members",
    [
        {"field": "comments", "value": {"id": "c1", **COMMENT_VALUE}},
        {"changes": [{"field": "comments", "value": {"id": "c1", **COMMENT_VALUE}}]},
        {"changes": [{"field": "comments", "value": {"comment_id": "c1", **COMMENT_VALUE}}]},
    ],
)
def test_parses_each_comment_shape(members):
    events = parse_entries({"id": ACCOUNT_ID, "time": int(NOW.timestamp()), **members})

    assert events == [
        Comment(**ENVELOPE, comment_id="c1", text="GUIDE", username="sam", media_id="42")
    ]


def test_ignores_own_comment():
    events = parse_entries(build_comment_entry(ACCOUNT_ID, ACCOUNT_ID, "Comment GUIDE"))

    assert events == [IgnoredEvent(account_id=ACCOUNT_ID, reason="own_comment")]


@pytest.mark.parametrize(
    "members",
    [
        {"read": {"mid": "m1"}},
        {"reaction": {"mid": "m1", "action": "react", "emoji": "❤️"}},
        {"message": {"admin_text": "Handed over", "handoff_reason": "other"}},
        {"message": {"mid": "m1", "text": "Test", "is_self": True}},
        {"message_edit": {"mid": "m1", "num_edit": 0}},
    ],
)
def test_ignores_event_without_effect(members):
    assert isinstance(parse_members(members), IgnoredEvent)


def test_sanitizes_text_that_postgresql_cannot_store():
    [event] = parse_entries(build_dm_entry(ACCOUNT_ID, USER_ID, "a\x00b\ud83d 🍞"))

    assert event.text == "ab\ufffd 🍞"


def test_sorts_events_chronologically():
    earlier = build_dm_entry(ACCOUNT_ID, USER_ID, "1", occurred_at=NOW - timedelta(seconds=1))
    later = build_dm_entry(ACCOUNT_ID, USER_ID, "2", occurred_at=NOW)

    assert [event.text for event in parse_entries(later, earlier)] == ["1", "2"]


def test_malformed_event_does_not_affect_others():
    entry = build_dm_entry(ACCOUNT_ID, USER_ID, "Hi")
    entry["messaging"].insert(0, {**entry["messaging"][0], "sender": {}})

    message, malformed_event = parse_entries(entry)

    assert message.text == "Hi"
    assert malformed_event == MalformedEvent(account_id=ACCOUNT_ID, reason="sender.id: missing")


@pytest.mark.parametrize("body", [b"", b"\xff", b"[]", b"[" * 5000, b'{"object": "page"}'])
def test_reports_invalid_body(body):
    assert [type(event) for event in parse_delivery(body)] == [MalformedEvent]


json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters() | st.sampled_from("\x00\ud800")),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
VALID_ENTRIES = [
    build_dm_entry(ACCOUNT_ID, USER_ID, "Hi", attachments=[build_attachment("image", URL)]),
    build_story_reply_entry(ACCOUNT_ID, USER_ID, "Hi", story_url=URL),
    build_edit_entry(ACCOUNT_ID, USER_ID, "m1", "Hi"),
    build_comment_entry(ACCOUNT_ID, USER_ID, "Hi"),
]


def replace_random_node(data, node):
    if not isinstance(node, dict | list) or data.draw(st.integers(0, 9)) == 9:
        return data.draw(json_values)
    key = data.draw(st.sampled_from(list(node) if isinstance(node, dict) else range(len(node))))
    replaced_node = node.copy()
    replaced_node[key] = replace_random_node(data, node[key])
    return replaced_node


@settings(max_examples=300, deadline=None)
@given(st.data())
def test_arbitrary_json_in_one_entry_never_loses_another(data):
    corrupted_entry = replace_random_node(data, data.draw(st.sampled_from(VALID_ENTRIES)))
    valid_entry = build_dm_entry(ACCOUNT_ID, USER_ID, "Ok", message_id="m2", occurred_at=NOW)

    events = parse_entries(corrupted_entry, valid_entry)

    assert InboundMessage(**ENVELOPE, message_id="m2", text="Ok") in events

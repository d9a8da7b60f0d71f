import pytest

from tests.factories.contacts import TagFactory
from tests.support.api_client import get_error_code


def add_tag(client, contact, name):
    return client.post(f"/contacts/{contact.id}/tags", json={"name": name})


def test_tags_are_deduplicated_ignoring_case_and_spaces(client, contact):
    add_tag(client, contact, "January Launch")

    assert add_tag(client, contact, " january  LAUNCH ").json["tags"] == ["january launch"]


@pytest.mark.parametrize(
    ("name", "expected_tag"),
    [
        ("Größe", "größe"),
        ("ΠΕΛΆΤΗΣ", "πελάτης"),
        ("ＶＩＰ", "vip"),
        ("\u200evip\u200b", "vip"),
        ("👩\u200d🍳", "👩\u200d🍳"),
    ],
)
def test_tag_is_stored_in_lower_case_with_its_spelling(client, contact, name, expected_tag):
    assert add_tag(client, contact, name).json["tags"] == [expected_tag]


def test_tag_longer_than_24_characters_is_refused(client, contact):
    assert list(add_tag(client, contact, "x" * 25).json["error"]["fields"]) == ["name"]


def test_twenty_first_tag_is_refused(client, contact):
    TagFactory.create_batch(20, contact=contact)

    assert get_error_code(add_tag(client, contact, "one more")) == "too_many_tags"


def test_tag_with_a_slash_can_be_removed(client, contact):
    add_tag(client, contact, "rye/spelt")

    response = client.delete(f"/contacts/{contact.id}/tags", query_string={"name": "Rye/Spelt"})

    assert response.json["tags"] == []


def test_suggestions_list_the_most_used_tag_first(client, workspace):
    TagFactory(workspace_id=workspace.id, name="baker")
    TagFactory.create_batch(2, workspace_id=workspace.id, name="vip")

    assert [tag["name"] for tag in client.get("/tags").json["items"]] == ["vip", "baker"]

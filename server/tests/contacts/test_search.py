from datetime import timedelta

import pytest

from leadlight.clock import get_current_time
from tests.factories.accounts import WorkspaceFactory
from tests.factories.contacts import ContactFactory
from tests.support.api_client import get_item_ids


def search_ids(client, query):
    return get_item_ids(client.get("/contacts", query_string={"query": query}))


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"handle": "nora.bakes"}, " @Nora.Ba"),
        ({"handle": "nora.bakes"}, "ＮＯＲＡ"),
        ({"name": "Zoë Müller"}, "muller zoe"),
        ({"name": "Zoe Muller"}, "Zoë"),
        ({"name": "Søren Łukasz"}, "soren lukasz"),
        ({"name": "Алёна"}, "АЛЕНА"),
        ({"name": "山田 花子"}, "花子"),
        ({"email": "sam@example.com"}, "SAM@example"),
    ],
)
def test_search_finds_text_as_people_type_it(client, workspace, contact, fields, query):
    expected = ContactFactory(workspace_id=workspace.id, **fields)

    assert search_ids(client, query) == [str(expected.id)]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_pattern_characters_are_plain_text(client, contact, query):
    assert search_ids(client, query) == []


def test_exact_handle_precedes_more_recent_partial_matches(client, workspace):
    long_ago = get_current_time() - timedelta(days=300)
    exact = ContactFactory(workspace_id=workspace.id, handle="ann", first_seen_at=long_ago)
    partial = ContactFactory(workspace_id=workspace.id, handle="hannah")

    assert search_ids(client, "@ann") == [str(exact.id), str(partial.id)]


def test_search_excludes_other_workspaces(client):
    ContactFactory(workspace_id=WorkspaceFactory().id, handle="nora")

    assert search_ids(client, "nora") == []

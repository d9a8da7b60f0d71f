from functools import partial
from uuid import UUID, uuid4

import pytest

from leadlight.stories.service import rename_story
from tests.support.api_client import get_error_code, get_item_ids
from tests.support.database import run_concurrently
from tests.support.images import upload_image
from tests.support.sockets import get_payloads
from tests.support.stories import build_frame, build_photo_layer, create_story, put_story

WRITE_ID = str(uuid4())


@pytest.fixture
def story_id(client):
    return create_story(client, writeId=WRITE_ID, writeSequence=2)


def get_title(client, story_id):
    return client.get(f"/stories/{story_id}").json["title"]


def test_edit_increments_the_version(client, story_id):
    response = put_story(client, story_id, version=1, title="  Teaser ")

    assert (response.json["version"], response.json["title"]) == (2, "Teaser")


def test_stale_version_conflicts_and_changes_nothing(client, story_id):
    response = put_story(client, story_id, version=0, title="Stale", writeId=str(uuid4()))

    assert (response.status_code, get_error_code(response)) == (409, "version_conflict")
    assert get_title(client, story_id) == "Launch"


def test_retry_without_a_write_id_does_not_conflict_with_itself(client):
    frames = [build_frame()]
    story_id = create_story(client, frames=frames)

    assert put_story(client, story_id, frames=frames).json["version"] == 1


def test_later_edit_after_a_lost_response_is_accepted(client, story_id):
    response = put_story(client, story_id, title="Later", writeId=WRITE_ID, writeSequence=3)

    assert (response.json["version"], response.json["title"]) == (2, "Later")


@pytest.mark.parametrize("sequence", [1, 2])
def test_delayed_or_repeated_write_changes_nothing(client, story_id, sequence):
    response = put_story(client, story_id, title="Old", writeId=WRITE_ID, writeSequence=sequence)

    assert (response.json["version"], response.json["title"]) == (1, "Launch")


def test_write_id_does_not_overwrite_a_rename_on_the_web(client, workspace, story_id):
    rename_story(workspace.id, UUID(story_id), "Renamed")

    response = put_story(client, story_id, version=1, writeId=WRITE_ID, writeSequence=3)

    assert response.status_code == 409


@pytest.mark.parametrize("is_new", [True, False])
def test_exactly_one_concurrent_write_wins(client, story_id, is_new):
    target_id, version = (uuid4(), 0) if is_new else (story_id, 1)

    responses = run_concurrently([partial(put_story, client, target_id, version=version)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_response_names_the_photos_that_are_not_uploaded(client):
    missing_key = str(uuid4())
    frame = build_frame(build_photo_layer(upload_image(client)), build_photo_layer(missing_key))

    assert put_story(client, uuid4(), frames=[frame]).json["missingMediaKeys"] == [missing_key]


def test_deleted_story_is_gone(client, story_id):
    client.delete(f"/stories/{story_id}")

    assert client.get(f"/stories/{story_id}").status_code == 404
    assert get_item_ids(client.get("/stories")) == []


def test_delete_is_idempotent(client, story_id):
    client.delete(f"/stories/{story_id}?version=1")

    assert client.delete(f"/stories/{story_id}?version=1").status_code == 204


def test_delete_after_a_lost_response_is_accepted(client, story_id):
    assert client.delete(f"/stories/{story_id}?version=0&writeId={WRITE_ID}").status_code == 204


def test_edit_wins_over_a_later_stale_delete(client, story_id):
    put_story(client, story_id, version=1, title="Edited")

    assert client.delete(f"/stories/{story_id}?version=1").status_code == 409
    assert get_title(client, story_id) == "Edited"


def test_edit_restores_a_deleted_story_at_a_new_version(client, story_id):
    client.delete(f"/stories/{story_id}")

    response = put_story(client, story_id, version=1, title="Edited")

    assert response.json["version"] == 3
    assert get_title(client, story_id) == "Edited"


def test_since_returns_edits_and_deletes(client, story_id):
    deleted_id = create_story(client)
    create_story(client)
    revision = client.get("/stories").json["revision"]
    put_story(client, story_id, version=1)
    client.delete(f"/stories/{deleted_id}")

    response = client.get(f"/stories?since={revision}")

    assert (get_item_ids(response), response.json["removedIds"]) == ([story_id], [deleted_id])


def test_paging_does_not_skip_a_story_that_is_edited_between_pages(client, story_id):
    create_story(client)
    cursor = client.get("/stories?limit=1").json["nextCursor"]
    put_story(client, story_id, version=1)

    assert get_item_ids(client.get("/stories", query_string={"cursor": cursor})) == [story_id]


def test_save_emits_the_story(client, emitted_events):
    story_id = create_story(client)

    [payload] = get_payloads(emitted_events, "story.updated")
    assert payload["item"] == client.get(f"/stories/{story_id}").json


def test_delete_emits_the_removed_id(client, story_id, emitted_events):
    client.delete(f"/stories/{story_id}")

    [payload] = get_payloads(emitted_events, "story.updated")
    assert payload["removedId"] == story_id


def test_member_edits_stories(member_client, story_id):
    assert put_story(member_client, story_id, version=1).status_code == 200


def test_another_workspace_has_no_access(client, other_client, story_id):
    path = f"/stories/{story_id}"

    responses = [
        other_client.get(path),
        put_story(other_client, story_id, version=1, title="Other"),
        other_client.put(f"{path}/exports", json={"mediaKeys": [upload_image(other_client)]}),
        other_client.delete(path),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert get_item_ids(other_client.get("/stories")) == []
    assert get_title(client, story_id) == "Launch"

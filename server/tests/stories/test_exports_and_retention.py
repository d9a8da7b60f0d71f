from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.stories.queries import list_story_summaries
from leadlight.stories.tasks import purge_unreferenced_media
from tests.support.images import upload_image
from tests.support.stories import build_frame, build_photo_layer, create_story


def put_exports(client, story_id, media_keys):
    return client.put(f"/stories/{story_id}/exports", json={"mediaKeys": media_keys})


def purge_after(day_count):
    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        purge_unreferenced_media()


def test_exports_replace_earlier_ones_in_order(client, workspace):
    story_id = create_story(client)
    put_exports(client, story_id, [upload_image(client)])
    media_keys = [upload_image(client), upload_image(client)]

    put_exports(client, story_id, media_keys)

    [summary] = list_story_summaries(workspace.id)
    assert [str(key) for key in summary.export_keys] == media_keys


def test_exports_leave_the_version_unchanged(client):
    story_id = create_story(client)

    put_exports(client, story_id, [upload_image(client)])

    assert client.get(f"/stories/{story_id}").json["version"] == 1


def test_export_of_unknown_media_is_rejected(client):
    assert put_exports(client, create_story(client), [str(uuid4())]).status_code == 404


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (31, False)])
def test_unreferenced_media_is_kept_for_thirty_days(client, workspace, day_count, is_kept):
    key = upload_image(client)

    purge_after(day_count)

    assert (client.get(f"/media/{key}").status_code == 200) is is_kept
    assert (get_settings().media_directory / str(workspace.id) / key).exists() is is_kept


def test_photos_and_exports_of_a_story_are_never_purged(client):
    photo_key, export_key = upload_image(client), upload_image(client)
    story_id = create_story(client, frames=[build_frame(build_photo_layer(photo_key))])
    put_exports(client, story_id, [export_key])

    purge_after(400)

    assert client.get(f"/media/{photo_key}").status_code == 200
    assert client.get(f"/media/{export_key}").status_code == 200


def test_photos_of_a_deleted_story_are_purged(client):
    key = upload_image(client)
    story_id = create_story(client, frames=[build_frame(build_photo_layer(key))])
    client.delete(f"/stories/{story_id}")

    purge_after(31)

    assert client.get(f"/media/{key}").status_code == 404

from io import BytesIO
from zipfile import ZipFile

import pytest
from PIL import Image

from tests.support.stories import create_story


@pytest.fixture
def story_id(client):
    return create_story(client)


def upload_frame(client, color):
    image_file = BytesIO()
    Image.new("RGB", (9, 16), color).save(image_file, "PNG")
    image_file.seek(0)
    return client.post("/media", data={"file": (image_file, "frame.png")}).json["mediaKey"]


def test_lists_only_the_stories_of_the_workspace(browser, story_id, other_client):
    create_story(other_client, title="Someone else’s")

    page = browser.get("/stories").text

    assert "Launch" in page
    assert "Someone else" not in page


def test_rename_reaches_the_app_as_a_new_version(browser, client, story_id):
    browser.post(f"/stories/{story_id}", title=" Spring launch ")

    story = client.get(f"/stories/{story_id}").json
    assert (story["title"], story["version"]) == ("Spring launch", 2)


def test_blank_title_is_refused(browser, story_id):
    assert "Fill this in." in browser.post(f"/stories/{story_id}", title=" ").text


def test_archive_holds_the_exported_frames_in_order(browser, client, story_id):
    keys = [upload_frame(client, "red"), upload_frame(client, "blue")]
    client.put(f"/stories/{story_id}/exports", json={"mediaKeys": keys})

    archive = ZipFile(BytesIO(browser.get(f"/stories/{story_id}/frames.zip").data))

    assert archive.namelist() == ["frame-01.png", "frame-02.png"]
    assert archive.read("frame-02.png") == browser.get(f"/stories/frames/{keys[1]}").data


def test_story_without_an_export_has_no_archive(browser, story_id):
    assert browser.get(f"/stories/{story_id}/frames.zip").status_code == 404


def test_frame_of_another_workspace_is_not_found(browser, other_client):
    assert browser.get(f"/stories/frames/{upload_frame(other_client, 'red')}").status_code == 404

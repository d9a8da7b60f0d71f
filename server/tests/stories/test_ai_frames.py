from datetime import timedelta
from uuid import uuid4

import pytest

from leadlight.audience.models import Post, PostType
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.integrations.vision_model.writer import FrameText, VisionModelError
from tests.factories.accounts import WorkspaceFactory
from tests.support.api_client import get_error_code
from tests.support.images import decode_image, upload_image


class RecordingWriter:
    def __init__(self):
        self.request = None
        self.error = None
        self.open_connection_count = None

    def write_frames(self, request):
        self.request = request
        self.open_connection_count = db.engine.pool.checkedout()
        if self.error:
            raise self.error
        return [
            FrameText(f"Headline {index}", "Body", "", "top")
            for index in range(len(request.jpeg_photos))
        ]


@pytest.fixture
def writer(replace_integrations):
    recording_writer = RecordingWriter()
    replace_integrations(frame_writer=recording_writer)
    return recording_writer


def request_frames(client, photo_keys=None, **fields):
    keys = [upload_image(client)] if photo_keys is None else photo_keys
    return client.post("/ai/story-frames", json={"photoKeys": keys, **fields})


def add_post(workspace, caption, age_days=0):
    posted_at = get_current_time() - timedelta(days=age_days)
    db.session.add(
        Post(
            workspace_id=workspace.id,
            media_id=str(uuid4()),
            type=PostType.POST,
            posted_at=posted_at,
            caption=caption,
        )
    )


def test_each_photo_gets_a_frame_in_order(client, writer):
    photo_keys = [upload_image(client), upload_image(client)]

    frames = request_frames(client, photo_keys).json["frames"]

    assert [(frame["photoKey"], frame["headline"]) for frame in frames] == [
        (photo_keys[0], "Headline 0"),
        (photo_keys[1], "Headline 1"),
    ]


def test_model_receives_the_trimmed_prompt(client, writer):
    request_frames(client, prompt=" Course launch ")

    assert writer.request.prompt == "Course launch"


def test_voice_samples_are_the_last_twenty_captions_of_the_workspace(client, workspace, writer):
    add_post(WorkspaceFactory(), "Another creator")
    add_post(workspace, "")
    for age_days in range(1, 23):
        add_post(workspace, f"Caption {age_days}", age_days)

    request_frames(client)

    assert writer.request.voice_samples == [f"Caption {age_days}" for age_days in range(1, 21)]


def test_model_receives_jpegs_of_at_most_1280_pixels(client, writer):
    request_frames(client, [upload_image(client, image_format="PNG", size=(2560, 1000))])

    image = decode_image(writer.request.jpeg_photos[0])
    assert (image.format, image.size) == ("JPEG", (1280, 500))


def test_no_database_connection_is_held_during_the_model_call(client, writer):
    request_frames(client)

    assert writer.open_connection_count == 0


@pytest.mark.parametrize("photo_count", [0, 7])
def test_photo_count_is_limited(client, writer, photo_count):
    response = request_frames(client, [upload_image(client)] * photo_count)

    assert list(response.json["error"]["fields"]) == ["photoKeys"]


def test_photo_of_another_workspace_never_reaches_the_model(client, other_client, writer):
    response = request_frames(client, [upload_image(other_client)])

    assert (response.status_code, writer.request) == (404, None)


def test_model_failure_is_reported(client, writer):
    writer.error = VisionModelError("timeout")

    response = request_frames(client)

    assert (response.status_code, get_error_code(response)) == (502, "ai_failed")


def test_missing_configuration_is_reported(client, replace_integrations):
    replace_integrations(frame_writer=None)

    response = request_frames(client)

    assert (response.status_code, get_error_code(response)) == (503, "ai_not_configured")


def test_rate_limit_applies_per_workspace(client, member_client, other_client, writer):
    photo_keys = [upload_image(client)]
    status_codes = {request_frames(client, photo_keys).status_code for _ in range(30)}

    assert status_codes == {200}
    assert get_error_code(request_frames(member_client, photo_keys)) == "rate_limited"
    assert request_frames(other_client).status_code == 200

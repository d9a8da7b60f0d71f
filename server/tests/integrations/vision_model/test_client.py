import base64
import json
from threading import Event, Thread

import pytest
from flask import Flask, request
from werkzeug.serving import make_server

from dev.stand_ins.vision import build_completion, create_vision_blueprint
from leadlight.integrations.vision_model.client import VisionModelClient
from leadlight.integrations.vision_model.writer import FrameRequest, FrameText, VisionModelError

REQUEST = FrameRequest([b"photo"], prompt="Launch", voice_samples=["Crumb shot 🍞"])
FRAME = {"headline": "Hello", "body": "World", "call_to_action": "", "text_position": "top"}


def build_answer(**overrides):
    return json.dumps({"frames": [{**FRAME, **overrides}]})


class ModelServer:
    """Serves the dev stand-in under /vision, and `respond()` under /v1."""

    def __init__(self):
        self.respond = lambda: build_completion(build_answer())
        app = Flask(__name__)
        app.register_blueprint(create_vision_blueprint(delay_seconds=0))
        app.add_url_rule("/v1/chat/completions", view_func=self.handle_request, methods=["POST"])
        self.http_server = make_server("127.0.0.1", 0, app, threaded=True)

    def handle_request(self):
        self.headers, self.body = dict(request.headers), request.get_json()
        return self.respond()

    def create_client(self, path="/v1", **options):
        url = f"http://127.0.0.1:{self.http_server.port}{path}"
        return VisionModelClient(url, "vision-model", **options)

    def write_frame(self, content):
        self.respond = lambda: build_completion(content)
        [frame] = self.create_client().write_frames(REQUEST)
        return frame


@pytest.fixture
def server():
    model_server = ModelServer()
    Thread(target=model_server.http_server.serve_forever, args=[0.01]).start()
    yield model_server
    model_server.http_server.shutdown()


def test_request_carries_the_photos_prompt_and_captions(server):
    server.create_client().write_frames(REQUEST)

    photo_part, text_part = server.body["messages"][-1]["content"]
    assert server.body["model"] == "vision-model"
    assert photo_part == {
        "type": "image_url",
        "image_url": {"url": f"data:image/jpeg;base64,{base64.b64encode(b'photo').decode()}"},
    }
    assert json.loads(text_part["text"]) == {
        "photo_count": 1,
        "brief": "Launch",
        "captions": ["Crumb shot 🍞"],
    }


@pytest.mark.parametrize(("api_key", "header"), [("secret", "Bearer secret"), (None, None)])
def test_api_key_is_sent_only_if_configured(server, api_key, header):
    server.create_client(api_key=api_key).write_frames(REQUEST)

    assert server.headers.get("Authorization") == header


@pytest.mark.parametrize("template", ["{}", "Here you go:\n```json\n{}\n```"])
def test_valid_answer_is_parsed(server, template):
    frame = server.write_frame(template.format(build_answer()))

    assert frame == FrameText("Hello", "World", "", "top")


@pytest.mark.parametrize(
    ("headline", "expected"),
    [("sourdough " * 9, "sourdough " * 5 + "sourdough…"), ("麺" * 70, "麺" * 59 + "…")],
)
def test_long_text_is_truncated(server, headline, expected):
    assert server.write_frame(build_answer(headline=headline)).headline == expected


@pytest.mark.parametrize(
    "content",
    [
        None,
        "I cannot help with that.",
        build_answer()[:-10],
        build_answer(headline="  "),
        build_answer(text_position="left"),
        json.dumps({"frames": [FRAME, FRAME]}),
    ],
)
def test_malformed_answer_raises(server, content):
    with pytest.raises(VisionModelError):
        server.write_frame(content)


@pytest.mark.parametrize("response", [("Out of memory", 500), "<html>", {"choices": []}])
def test_failing_server_raises(server, response):
    server.respond = lambda: response

    with pytest.raises(VisionModelError):
        server.create_client().write_frames(REQUEST)


def test_slow_server_times_out(server):
    has_timed_out = Event()
    server.respond = lambda: str(has_timed_out.wait())

    with pytest.raises(VisionModelError, match="Timeout"):
        server.create_client(timeout_seconds=0.05).write_frames(REQUEST)
    has_timed_out.set()


@pytest.mark.parametrize("photo_count", [1, 2, 6])
def test_dev_stand_in_ends_with_a_call_to_action(server, photo_count):
    frame_request = FrameRequest([b"photo"] * photo_count, prompt="", voice_samples=[])

    frames = server.create_client("/vision/v1").write_frames(frame_request)

    assert [bool(frame.call_to_action) for frame in frames] == [False] * (photo_count - 1) + [True]

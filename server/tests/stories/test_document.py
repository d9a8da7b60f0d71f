from uuid import uuid4

import pytest

from tests.support.stories import (
    TEXT_PAYLOAD,
    build_frame,
    build_layer,
    build_photo_layer,
    create_story,
    put_story,
)


def build_drawing_layer(points, stroke_count=1):
    strokes = [{"color": "#FFFFFF", "width": 12, "points": points}] * stroke_count
    return build_layer("drawing", {"width": 300, "height": 200, "strokes": strokes})


def build_text_layer(**payload_overrides):
    return build_layer(payload={**TEXT_PAYLOAD, **payload_overrides})


def test_every_layer_kind_is_returned_unchanged(client):
    frames = [
        build_frame(
            build_layer(),
            build_layer("sticker", {"stickerId": "sparkles"}),
            build_photo_layer(str(uuid4())),
            build_drawing_layer([0, 0, 150, 200]),
        )
    ]

    story_id = create_story(client, frames=frames)

    assert client.get(f"/stories/{story_id}").json["frames"] == frames


def test_story_with_the_maximum_stroke_points_is_accepted(client):
    frames = [build_frame(build_drawing_layer([1080, 1920] * 2000, stroke_count=30))]

    assert put_story(client, uuid4(), frames=frames).status_code == 200


@pytest.mark.parametrize(
    ("layer", "field_suffix"),
    [
        (build_layer(kind="video"), "layers.0"),
        (build_layer(scale=0), "scale"),
        (build_layer(x=40), "x"),
        (build_layer(rotation=720), "rotation"),
        (build_layer(opacity=0.5), "opacity"),
        (build_text_layer(fontIndex=8), "fontIndex"),
        (build_text_layer(color="red"), "color"),
        (build_text_layer(text="a" * 501), "text"),
        (build_text_layer(text="a\0"), "text"),
        (build_photo_layer("photo.jpg"), "mediaKey"),
        (build_drawing_layer([0, 0, 1]), "strokes.0"),
        (build_drawing_layer([0, 0] * 2000, stroke_count=31), "frames"),
    ],
)
def test_invalid_layer_is_rejected_by_field(client, layer, field_suffix):
    response = put_story(client, uuid4(), frames=[build_frame(layer)])

    [field] = response.json["error"]["fields"]
    assert field.endswith(field_suffix)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"title": "   "}, "title"),
        ({"title": "a" * 81}, "title"),
        ({"schemaVersion": 2}, "schemaVersion"),
        ({"frames": []}, "frames"),
        ({"frames": [build_frame() for _ in range(21)]}, "frames"),
        ({"frames": [build_frame()] * 2}, "frames"),
        ({"frames": [build_frame(*[build_layer()] * 2)]}, "frames"),
        ({"frames": [build_frame(background="purple")]}, "frames.0.background"),
    ],
)
def test_invalid_story_is_rejected_by_field(client, overrides, field):
    assert list(put_story(client, uuid4(), **overrides).json["error"]["fields"]) == [field]


def test_oversized_body_is_rejected(client):
    assert put_story(client, uuid4(), title="a" * 1_500_000).status_code == 413

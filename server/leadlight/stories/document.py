"""The story document. Its limits mirror `src/features/stories/document/format.js`."""

from collections.abc import Sequence
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel

MAX_FRAME_COUNT = 20
MAX_LAYERS_PER_FRAME = 50
MAX_TEXT_LENGTH = 500
MAX_POINTS_PER_STROKE = 2000
MAX_STROKE_POINTS_PER_STORY = 60_000
MAX_COORDINATE = 20_000

_COLOR_PATTERN = "#[0-9A-Fa-f]{6}"

Color = Annotated[str, StringConstraints(pattern=f"^{_COLOR_PATTERN}$")]
Background = Annotated[
    str, StringConstraints(pattern=f"^{_COLOR_PATTERN}(,{_COLOR_PATTERN}){{0,3}}$")
]
Identifier = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9_-]{1,64}$")]
CanvasFraction = Annotated[float, Field(ge=-2, le=3)]
Coordinate = Annotated[int, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]
Length = Annotated[float, Field(gt=0, le=2 * MAX_COORDINATE)]


class DocumentSchema(BaseModel):
    """Rejects an unknown field, which saving would otherwise drop from a newer app's story."""

    model_config = ConfigDict(
        alias_generator=to_camel, serialize_by_alias=True, extra="forbid", allow_inf_nan=False
    )


class TextPayload(DocumentSchema):
    # PostgreSQL cannot store the NUL character.
    text: str = Field(max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*$")
    font_index: int = Field(ge=0, le=7)
    color: Color
    alignment: Literal["left", "center", "right"] = "center"
    font_size: float = Field(default=88, ge=36, le=200)
    highlight: Literal["none", "solid", "translucent"] = "none"


class StickerPayload(DocumentSchema):
    sticker_id: Identifier


class PhotoPayload(DocumentSchema):
    media_key: UUID
    aspect_ratio: float = Field(gt=0, le=10_000)


class Stroke(DocumentSchema):
    color: Color
    width: float = Field(gt=0, le=200)
    points: list[Coordinate] = Field(min_length=2, max_length=2 * MAX_POINTS_PER_STROKE)

    @model_validator(mode="after")
    def require_coordinate_pairs(self) -> Self:
        if len(self.points) % 2:
            raise ValueError("points must have an even length")
        return self


class DrawingPayload(DocumentSchema):
    width: Length
    height: Length
    strokes: list[Stroke] = Field(min_length=1)


class BaseLayer(DocumentSchema):
    id: Identifier
    x: CanvasFraction
    y: CanvasFraction
    scale: float = Field(ge=0.15, le=8)
    rotation: float = Field(ge=-180, le=180)
    z: int = Field(ge=0, lt=MAX_LAYERS_PER_FRAME)


class TextLayer(BaseLayer):
    kind: Literal["text"]
    payload: TextPayload


class StickerLayer(BaseLayer):
    kind: Literal["sticker"]
    payload: StickerPayload


class PhotoLayer(BaseLayer):
    kind: Literal["photo"]
    payload: PhotoPayload


class DrawingLayer(BaseLayer):
    kind: Literal["drawing"]
    payload: DrawingPayload


Layer = Annotated[TextLayer | StickerLayer | PhotoLayer | DrawingLayer, Field(discriminator="kind")]


class Frame(DocumentSchema):
    id: Identifier
    position: int = Field(ge=0, lt=MAX_FRAME_COUNT)
    background: Background
    layers: list[Layer] = Field(max_length=MAX_LAYERS_PER_FRAME)


def _has_duplicate_ids(items: Sequence[Frame | BaseLayer]) -> bool:
    return len({item.id for item in items}) < len(items)


def _validate_frames(frames: list[Frame]) -> list[Frame]:
    if _has_duplicate_ids(frames) or any(_has_duplicate_ids(frame.layers) for frame in frames):
        raise ValueError("each frame, and each layer of a frame, must have a distinct id")
    point_count = sum(
        len(stroke.points) // 2
        for frame in frames
        for layer in frame.layers
        if isinstance(layer, DrawingLayer)
        for stroke in layer.payload.strokes
    )
    if point_count > MAX_STROKE_POINTS_PER_STORY:
        raise ValueError(f"must have at most {MAX_STROKE_POINTS_PER_STORY} stroke points")
    return frames


Frames = Annotated[
    list[Frame], Field(min_length=1, max_length=MAX_FRAME_COUNT), AfterValidator(_validate_frames)
]


def list_photo_keys(frames: list[Frame]) -> list[UUID]:
    layers = [layer for frame in frames for layer in frame.layers]
    return sorted({layer.payload.media_key for layer in layers if isinstance(layer, PhotoLayer)})

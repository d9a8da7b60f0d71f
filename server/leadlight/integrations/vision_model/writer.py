"""The interface between stories and a vision model."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

TextPosition = Literal["top", "center", "bottom"]


class VisionModelError(Exception):
    """The model was unreachable, timed out or returned an invalid response."""


@dataclass(frozen=True)
class FrameRequest:
    jpeg_photos: Sequence[bytes]
    prompt: str
    voice_samples: Sequence[str]


@dataclass(frozen=True)
class FrameText:
    headline: str
    body: str
    call_to_action: str
    text_position: TextPosition


class FrameWriter(Protocol):
    def write_frames(self, request: FrameRequest) -> list[FrameText]:
        """Return one `FrameText` per photo, in order, or raise `VisionModelError`."""

"""A client for the chat-completions protocol that Ollama and llama.cpp serve."""

from dataclasses import dataclass, field

import httpx

from leadlight.integrations.vision_model.wire_format import build_request_body, parse_response_body
from leadlight.integrations.vision_model.writer import FrameRequest, FrameText, VisionModelError


@dataclass(frozen=True)
class VisionModelClient:
    """`base_url` includes the version prefix, as in `http://localhost:11434/v1`."""

    base_url: str
    model_name: str
    api_key: str | None = field(default=None, repr=False)
    timeout_seconds: float = 90

    def write_frames(self, request: FrameRequest) -> list[FrameText]:
        try:
            response = httpx.post(
                f"{self.base_url}/chat/completions",
                json=build_request_body(self.model_name, request),
                headers={"Authorization": f"Bearer {self.api_key}"} if self.api_key else None,
                timeout=self.timeout_seconds,
            )
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise VisionModelError(f"The chat completion request failed: {error!r}") from error
        return parse_response_body(response.content, len(request.jpeg_photos))

"""A stand-in for a chat-completions server. It writes scripted copy and never reads a photo."""

import json
import random
import time
from typing import Any

from flask import Blueprint, request

RESPONSE_DELAY_SECONDS = 1.5

OPENING_FRAMES = [
    ("I almost didn't share this", "But you keep asking how I do it, so here goes."),
    ("Okay, it's finally ready", "Months of testing, all in one place. Let me show you."),
    ("The question I get every day", "And the honest answer is simpler than you think."),
]
MIDDLE_FRAMES = [
    ("It didn't start like this", "My first tries were a mess. I wrote down every mistake."),
    ("One small change did it", "Same tools, same time. Just a better order of steps."),
    ("No guesswork", "Every step has a photo, so you know it's going right."),
    ("Made for busy weeks", "Short lessons that fit around real life."),
    ("You're closer than you think", "Start tonight and see the difference this weekend."),
]
CLOSING_FRAME = ("Want the free guide?", "I'll send it straight to your DMs.")
CALL_TO_ACTION = "Reply “GUIDE”"


def _write_frames(photo_count: int, brief: str) -> list[dict[str, str]]:
    headline, body = random.choice(OPENING_FRAMES)
    texts = [(headline, brief[:1].upper() + brief[1:] or body)]
    if photo_count > 1:
        texts += [*MIDDLE_FRAMES[: photo_count - 2], CLOSING_FRAME]
    return [
        {
            "headline": headline,
            "body": body,
            "call_to_action": CALL_TO_ACTION if index == photo_count - 1 else "",
            "text_position": "bottom" if index % 2 else "top",
        }
        for index, (headline, body) in enumerate(texts)
    ]


def build_completion(content: str) -> dict[str, Any]:
    message = {"role": "assistant", "content": content}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
    }


def create_vision_blueprint(delay_seconds: float = RESPONSE_DELAY_SECONDS) -> Blueprint:
    """Return the stand-in. VISION_MODEL_URL is the stand-in server's address plus `/vision/v1`."""
    blueprint = Blueprint("vision", __name__, url_prefix="/vision")

    @blueprint.post("/v1/chat/completions")
    def create_completion() -> dict[str, Any]:
        *photo_parts, text_part = request.get_json()["messages"][-1]["content"]
        frames = _write_frames(len(photo_parts), json.loads(text_part["text"])["brief"])
        time.sleep(delay_seconds)
        return build_completion(json.dumps({"frames": frames}))

    return blueprint

"""The stand-in's in-memory state."""

import threading
import time
from dataclasses import dataclass, field
from typing import Literal

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from dev.stand_ins.instagram.protocol import ErrorKind, GraphError


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")


class Behavior(ControlModel):
    """How the stand-in answers an account's requests whose path contains `path_contains`."""

    account_id: str = ""
    path_contains: str = "/messages"
    # The number of requests to affect, or None for all of them.
    request_count: int | None = None
    error: ErrorKind | None = None
    # A delay longer than the client's timeout simulates a timeout.
    delay_seconds: float = 0
    # Whether a message is delivered before the delay and the error.
    delivers_first: bool = False
    echo: Literal["before_response", "after_response", "never"] = "after_response"

    @field_validator("error", mode="before")
    @classmethod
    def parse_error_name(cls, name: str | None) -> ErrorKind | None:
        if name and name.upper() not in ErrorKind.__members__:
            raise ValueError(f"error must be one of {', '.join(ErrorKind.__members__).lower()}")
        return ErrorKind[name.upper()] if name else None

    def apply_delay_and_error(self) -> None:
        time.sleep(self.delay_seconds)
        if self.error:
            raise GraphError(self.error)


class UserProfile(ControlModel):
    id: str
    username: str | None = None
    name: str | None = None
    profile_pic: str | None = None


class DeliveredMessage(ControlModel):
    account_id: str
    message_id: str
    recipient_id: str | None
    comment_id: str | None
    text: str


@dataclass
class Network:
    webhook_url: str | None
    app_secret: str
    behaviors: dict[str, Behavior] = field(default_factory=dict)
    profiles: dict[str, UserProfile] = field(default_factory=dict)
    delivered_messages: list[DeliveredMessage] = field(default_factory=list)
    answered_comments: set[tuple[str, str]] = field(default_factory=set)
    subscribed_fields: dict[str, list[str]] = field(default_factory=dict)
    lock: threading.Lock = field(default_factory=threading.Lock)

    def consume_behavior(self, account_id: str, path: str) -> Behavior:
        with self.lock:
            behavior = self.behaviors.get(account_id)
            if not behavior or behavior.path_contains not in path or behavior.request_count == 0:
                return Behavior()
            if behavior.request_count is not None:
                behavior.request_count -= 1
            return behavior

from typing import Any, NamedTuple


class RecordedEvent(NamedTuple):
    name: str
    payload: dict[str, Any]
    room: str


def get_payloads(events, name):
    return [event.payload for event in events if event.name == name]

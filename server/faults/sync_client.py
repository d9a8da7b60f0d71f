"""A connected client that keeps lists current by the realtime sync protocol, as the app does."""

import threading
from collections import defaultdict
from contextlib import suppress
from datetime import UTC, datetime
from typing import Self

from websocket import WebSocketException

from dev.instagram_payloads import JsonObject
from dev.socket_client import SocketClient
from faults.api_client import RetryingClient

# Events of concurrent transactions can arrive out of order, so a gap gets this long to close.
GAP_TIMEOUT_SECONDS = 0.5
RECONNECT_DELAY_SECONDS = 1


class SyncClient:
    """Holds all leads, all conversations and the messages of one open conversation."""

    def __init__(self, api: RetryingClient, conversation_id: str) -> None:
        self.api = api
        self.conversation_id = conversation_id
        self.messages_path = f"/conversations/{conversation_id}/messages"
        self.rows_by_path: dict[str, dict[str, JsonObject]] = {}
        # Every change up to this revision is in `rows_by_path`.
        self.revision = 0
        self.announced_revision = 0
        self.pending_events: defaultdict[int, list[tuple[str, JsonObject]]] = defaultdict(list)
        self.latest_inbound_at = datetime.now(UTC)
        self.lock = threading.Lock()
        self.stop_event = threading.Event()

    def __enter__(self) -> Self:
        paths = ("/leads", "/conversations", self.messages_path)
        self.revision = min(self._reload_list(path) for path in paths)
        for target in (self._listen_for_events, self._close_gaps):
            threading.Thread(target=target, daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop_event.set()

    def drop_socket(self) -> None:
        self.socket.close()

    def _listen_for_events(self) -> None:
        credentials = self.api.credentials
        while not self.stop_event.is_set():
            with suppress(OSError, WebSocketException):
                self.socket = SocketClient(credentials["apiUrl"], credentials["token"])
                while True:
                    self._receive_event(*self.socket.receive_event())
            self.stop_event.wait(RECONNECT_DELAY_SECONDS)

    def _receive_event(self, name: str, payload: JsonObject) -> None:
        with self.lock:
            self.announced_revision = max(self.announced_revision, payload["revision"])
            if name != "sync.heartbeat" and payload["revision"] > self.revision:
                self.pending_events[payload["revision"]].append((name, payload))
                self._apply_complete_revisions()
        if name == "message.in" and "item" in payload:
            sent_at = datetime.fromisoformat(payload["item"]["sentAt"])
            self.latest_inbound_at = max(self.latest_inbound_at, sent_at)

    def _apply_complete_revisions(self) -> None:
        while events := self.pending_events.get(self.revision + 1):
            if len(events) < events[0][1]["eventCount"]:
                return
            if any(self._is_invalidation(name, payload) for name, payload in events):
                return
            for name, payload in self.pending_events.pop(self.revision + 1):
                self._apply_event(name, payload)
            self.revision += 1

    def _is_invalidation(self, name: str, payload: JsonObject) -> bool:
        is_tracked = name == "contact.updated" or self._get_list_path(name) is not None
        return is_tracked and "item" not in payload and "removedId" not in payload

    def _get_list_path(self, event_name: str) -> str | None:
        paths = {"lead": "/leads", "conversation": "/conversations", "message": self.messages_path}
        return paths.get(event_name.partition(".")[0])

    def _apply_event(self, name: str, payload: JsonObject) -> None:
        item, path = payload.get("item"), self._get_list_path(name)
        if name == "contact.updated" and item is not None:
            self._patch_embedded_contact(item)
        elif path is not None and item is None:
            self.rows_by_path[path].pop(payload["removedId"], None)
        elif path is not None and item.get("conversationId") in {None, self.conversation_id}:
            self.rows_by_path[path][item["id"]] = item

    def _patch_embedded_contact(self, contact: JsonObject) -> None:
        for path in ("/leads", "/conversations"):
            for row in self.rows_by_path[path].values():
                if row["contactId"] == contact["id"]:
                    row["contact"] = {key: contact[key] for key in row["contact"]}
                    row.update({key: contact[key] for key in ("tags", "lastEvent") if key in row})

    def _close_gaps(self) -> None:
        expected_revision = 0
        while not self.stop_event.wait(GAP_TIMEOUT_SECONDS):
            with self.lock:
                if self.revision < expected_revision:
                    self.revision = min(self._catch_up_list(path) for path in self.rows_by_path)
                    self._apply_complete_revisions()
                expected_revision = self.announced_revision

    def _catch_up_list(self, path: str) -> int:
        response = self.api.send_request("GET", path, 410, params={"since": self.revision})
        if response.status_code == 410:
            return self._reload_list(path)
        page, rows = response.json(), self.rows_by_path[path]
        rows.update({item["id"]: item for item in page["items"]})
        for removed_id in page["removedIds"]:
            rows.pop(removed_id, None)
        return page["revision"]

    def _reload_list(self, path: str) -> int:
        self.rows_by_path[path], revision = self.api.load_list(path)
        return revision

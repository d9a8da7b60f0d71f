"""An HTTP client that repeats a request until the server acknowledges it."""

from collections import Counter
from collections.abc import Callable
from typing import Any

import httpx

from dev.instagram_payloads import JsonObject, SignedDelivery
from dev.stack import wait_until

RETRY_TIMEOUT_SECONDS = 120
RETRY_INTERVAL_SECONDS = 0.5


class RetryingClient:
    def __init__(self, credentials: dict[str, str]) -> None:
        self.credentials = credentials
        self.http = httpx.Client(
            base_url=credentials["apiUrl"],
            headers={"Authorization": f"Bearer {credentials['token']}"},
            timeout=15,
        )
        self.unhandled_errors: Counter[str] = Counter()

    def send_request(
        self, method: str, path: str, allowed_status: int | None = None, **options: Any
    ) -> httpx.Response:
        """Retry connection errors and 5xx. Raise for any other error but `allowed_status`."""

        def try_request() -> httpx.Response | None:
            try:
                response = self.http.request(method, path, **options)
            except httpx.TransportError:
                return None
            if response.status_code == 500:
                self.unhandled_errors[f"{method} {path}"] += 1
            return None if response.is_server_error else response

        response = self.poll(try_request, f"{method} {path} is acknowledged")
        return response if response.status_code == allowed_status else response.raise_for_status()

    def get_json(self, path: str, **query: str | int) -> JsonObject:
        return self.send_request("GET", path, params=query).json()

    def post_delivery(self, path: str, delivery: SignedDelivery) -> None:
        self.send_request("POST", path, content=delivery.body, headers=delivery.headers)

    def load_list(self, path: str) -> tuple[dict[str, JsonObject], int]:
        """Return every row by ID, and the revision of the first page."""
        page = self.get_json(path, limit=100)
        items, revision = page["items"], page["revision"]
        while page["nextCursor"] is not None:
            page = self.get_json(path, limit=100, cursor=page["nextCursor"])
            items += page["items"]
        return {item["id"]: item for item in items}, revision

    def poll(self, condition: Callable[[], Any], description: str) -> Any:
        return wait_until(condition, description, RETRY_TIMEOUT_SECONDS, RETRY_INTERVAL_SECONDS)

"""The scenarios that run, one person each, while the faults are injected."""

import threading
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from itertools import cycle
from typing import Self

from dev.instagram_payloads import JsonObject, generate_object_id
from faults.senders import Sender

SCENARIO_INTERVAL_SECONDS = 0.5
MAX_SCENARIO_COUNT = 600
MAX_CONCURRENT_SCENARIOS = 48


def _run_concurrently(*actions: Callable[[], object]) -> None:
    with ThreadPoolExecutor(len(actions)) as executor:
        for future in [executor.submit(action) for action in actions]:
            future.result()


class Traffic:
    """Starts scenarios until the context exits, and then waits for the running ones."""

    def __init__(self, sender: Sender) -> None:
        self.sender = sender
        self.api = sender.api
        self.stage_lock = threading.Lock()
        self.stop_event = threading.Event()
        self.executor = ThreadPoolExecutor(MAX_CONCURRENT_SCENARIOS)
        self.futures: list[Future[None]] = []
        self.thread = threading.Thread(target=self._start_scenarios)
        self.regular_user_id = generate_object_id()
        self.open_conversation_id = self._create_dm_contact(self.regular_user_id)["conversationId"]

    def __enter__(self) -> Self:
        self.thread.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop_event.set()
        self.thread.join()
        self.executor.shutdown(cancel_futures=True)
        for future in self.futures:
            if not future.cancelled():
                future.result()

    def _start_scenarios(self) -> None:
        scenarios = cycle(
            [
                self._run_funnel,
                self._run_chat,
                self._race_merge,
                self._run_funnel,
                self._run_chat,
                self._race_erasure,
                self._race_stage_deletion,
            ]
        )
        for _ in range(MAX_SCENARIO_COUNT):
            if self.stop_event.wait(SCENARIO_INTERVAL_SECONDS):
                return
            user_id = generate_object_id()
            email = f"person{user_id}@example.com"
            self.futures.append(self.executor.submit(next(scenarios), user_id, email))

    def _run_funnel(self, user_id: str, email: str) -> None:
        self.sender.send_comment(user_id)
        conversation_id = self.sender.wait_for_contact(social_user_id=user_id)["conversationId"]
        self.api.poll(
            lambda: not self.api.get_json(f"/conversations/{conversation_id}")["openingQueued"],
            f"the opening DM to {user_id} has an outcome",
        )
        self.sender.send_dm(user_id, f"It's {email} thanks")
        self.sender.ledger.freebie_recipients.add(email)
        self.sender.send_page_view(email)
        self.sender.send_order(user_id, email)
        self.sender.send_order(user_id, email, refund_minor=2_000)

    def _run_chat(self, user_id: str, email: str) -> None:
        self.sender.send_dm(self.regular_user_id)
        self.sender.send_reply(self.open_conversation_id)
        self.sender.send_reply(self._create_dm_contact(user_id)["conversationId"])

    def _race_merge(self, user_id: str, email: str) -> None:
        self.sender.send_signup(email)
        self.sender.send_order(user_id, email)
        contact_path = f"/contacts/{self._create_dm_contact(user_id)['id']}"
        self.sender.wait_for_contact(email=email)
        _run_concurrently(
            lambda: self.sender.send_order(user_id, email, refund_minor=2_000),
            lambda: self.sender.send_order(f"{user_id}-second", email),
            lambda: self.sender.send_dm(user_id),
            lambda: self.api.send_request("POST", f"{contact_path}/merge", json={"email": email}),
        )

    def _race_erasure(self, user_id: str, email: str) -> None:
        self.sender.ledger.erased_user_ids.add(user_id)
        contact_path = f"/contacts/{self._create_dm_contact(user_id)['id']}"
        self.api.send_request("PATCH", contact_path, json={"email": email})
        self.sender.send_order(user_id, email)
        _run_concurrently(
            lambda: self.sender.send_order(user_id, email, refund_minor=10_000),
            lambda: self.sender.send_dm(user_id),
            lambda: self.api.send_request("DELETE", contact_path, allowed_status=404),
        )

    def _race_stage_deletion(self, user_id: str, email: str) -> None:
        self.sender.send_signup(email)
        lead = self.sender.wait_for_contact(email=email)["lead"]
        # One custom stage at a time stays within the workspace's limit.
        with self.stage_lock:
            # A retry after a lost response gets 422, because the name is taken.
            self.api.send_request("POST", "/stages", allowed_status=422, json={"name": user_id})
            stages = self.api.get_json("/stages")["items"]
            stage_id = next(stage["id"] for stage in stages if stage["name"] == user_id)
            self.api.send_request("PATCH", f"/leads/{lead['id']}", json={"stageId": stage_id})
            stage_path = f"/stages/{stage_id}?moveToStageId={lead['stageId']}"
            _run_concurrently(
                lambda: self.sender.send_order(user_id, email),
                lambda: self.api.send_request("DELETE", stage_path, allowed_status=404),
            )

    def _create_dm_contact(self, user_id: str) -> JsonObject:
        self.sender.send_dm(user_id)
        return self.sender.wait_for_contact(social_user_id=user_id)

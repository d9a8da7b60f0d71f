"""The faults. Each function returns once its cause has ended."""

import time
from collections.abc import Callable
from dataclasses import dataclass

import httpx

from dev.stack import Stack
from faults.datastores import PostgresServer, RedisServer
from faults.sync_client import SyncClient

OUTAGE_SECONDS = 4
# Longer than the Instagram client's timeout of 10 seconds.
NETWORK_DELAY_SECONDS = 12


@dataclass(frozen=True)
class FaultInjector:
    stack: Stack
    postgres: PostgresServer
    redis: RedisServer
    sync_client: SyncClient
    account_id: str

    def list_faults(self) -> dict[str, Callable[[], None]]:
        return {
            "Worker killed": lambda: self._restart_process("worker"),
            "Worker killed during a send": self._kill_worker_during_send,
            "API killed": lambda: self._restart_process("api"),
            "Redis restarted with no data": lambda: self._restart_datastore(self.redis),
            "PostgreSQL crashed": lambda: self._restart_datastore(self.postgres),
            "Socket dropped": self.sync_client.drop_socket,
            "Socket dropped while PostgreSQL is down": self._drop_socket_during_outage,
            "Instagram timed out after delivering": lambda: self._delay_send(deliversFirst=True),
            "Instagram timed out without delivering": lambda: self._delay_send(
                error="server_error"
            ),
        }

    def _restart_process(self, name: str) -> None:
        self.stack.kill(name)
        time.sleep(OUTAGE_SECONDS)
        self.stack.start(name)

    def _restart_datastore(self, server: PostgresServer | RedisServer) -> None:
        server.kill()
        time.sleep(OUTAGE_SECONDS)
        server.start()

    def _drop_socket_during_outage(self) -> None:
        self.postgres.kill()
        self.sync_client.drop_socket()
        time.sleep(OUTAGE_SECONDS)
        self.postgres.start()

    def _kill_worker_during_send(self) -> None:
        self._delay_send(deliversFirst=True, echo="never")
        self._restart_process("worker")

    def _delay_send(self, **behavior: str | bool) -> None:
        """Delay the next two sends, which is one for each worker process."""
        body = {
            "accountId": self.account_id,
            "requestCount": 2,
            "delaySeconds": NETWORK_DELAY_SECONDS,
            **behavior,
        }
        url = f"{self.stack.stand_in_url}/instagram/control/behavior"
        httpx.post(url, json=body).raise_for_status()
        time.sleep(OUTAGE_SECONDS)

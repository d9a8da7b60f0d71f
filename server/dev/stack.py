"""Runs the server's processes on spare loopback ports, for benchmarks and the fault run."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Self, TypeVar

import httpx

from dev.settings import SERVER_DIRECTORY

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def wait_until(
    condition: Callable[[], Result | None],
    description: str,
    timeout_seconds: float,
    interval_seconds: float = 0.1,
) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(interval_seconds)
    return result


def is_healthy(base_url: str) -> bool:
    try:
        return httpx.get(f"{base_url}/health").is_success
    except httpx.TransportError:
        return False


class Stack:
    """The processes "api", "worker" and "stand-ins".

    Leaving the context kills all of them. Their logs are kept only after an exception.
    """

    def __init__(
        self,
        database_url: str,
        redis_url: str,
        wsgi_app: str = "dev.wsgi:app",
        api_workers: int = 1,
        worker_concurrency: int = 2,
    ) -> None:
        api_port, stand_in_port = find_free_port(), find_free_port()
        self.api_url = f"http://127.0.0.1:{api_port}"
        self.stand_in_url = f"http://127.0.0.1:{stand_in_port}"
        self.log_directory = Path(tempfile.mkdtemp(prefix="leadlight-"))
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self.environment = os.environ | {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "API_PORT": str(api_port),
            "STAND_IN_PORT": str(stand_in_port),
        }
        self.commands = {
            "api": f"gunicorn -c gunicorn.conf.py -b 127.0.0.1:{api_port} "
            f"-w {api_workers} --no-control-socket {wsgi_app}",
            "worker": f"celery -A dev.worker worker --concurrency {worker_concurrency} --beat "
            f"--schedule {self.log_directory / 'schedule'}",
            "stand-ins": "dev stand-ins",
        }

    def __enter__(self) -> Self:
        # The processes have their own sessions, so SIGTERM must reach `__exit__` to stop them.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        return self

    def __exit__(self, exception_type: type[BaseException] | None, *details: object) -> None:
        for name in list(self.processes):
            self.kill(name)
        if exception_type is None:
            shutil.rmtree(self.log_directory)
        else:
            print(f"Process logs: {self.log_directory}", file=sys.stderr)

    def start(self, *names: str) -> None:
        for name in names:
            with (self.log_directory / f"{name}.log").open("ab") as log_file:
                self.processes[name] = subprocess.Popen(
                    [sys.executable, "-m", *self.commands[name].split()],
                    cwd=SERVER_DIRECTORY,
                    env=self.environment,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )
        for name, url in (("api", self.api_url), ("stand-ins", self.stand_in_url)):
            if name in names:
                description = f"{name} is healthy; see {self.log_directory}"
                wait_until(lambda url=url: is_healthy(url), description, timeout_seconds=60)

    def kill(self, name: str) -> None:
        """Send SIGKILL to the process and its children."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def run_dev_command(self, *arguments: str) -> None:
        """Run `python -m dev` on this stack's database."""
        command = [sys.executable, "-m", "dev", *arguments]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment, check=True)

    def create_workspace(self) -> dict[str, str]:
        """Return the credentials of a new, connected workspace. Requires "stand-ins"."""
        response = httpx.post(f"{self.stand_in_url}/workspaces", json={}, timeout=30)
        return response.raise_for_status().json() | {"apiUrl": self.api_url}

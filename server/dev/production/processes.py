"""Child processes that can be killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT], description: str) -> ResultT:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@dataclass
class ManagedProcess:
    command: list[str]
    environment: dict[str, str]
    log_path: Path
    port: int | None = None
    popen: subprocess.Popen[bytes] | None = None

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(  # noqa: S603
                self.command,
                env=self.environment,
                cwd=self.log_path.parent,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def wait_until_listening(self) -> None:
        if port := self.port:
            wait_until(lambda: is_port_open(port), f"port={port}; see {self.log_path}")

    def kill_process(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self.popen:
            os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()
            self.popen = None
            if port := self.port:
                wait_until(lambda: not is_port_open(port), f"port={port} to close")

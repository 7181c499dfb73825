"""The production processes, started with the commands of the systemd units."""

import os
import re
import shlex
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.production.processes import ManagedProcess
from dev.settings import DEV_SECRET_KEY
from dev.smtp_sink import SmtpSink, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY / "deploy"


def read_example_environment() -> dict[str, str]:
    assignments = shlex.split((SERVER_DIRECTORY / ".env.example").read_text(), comments=True)
    return dict(assignment.split("=", 1) for assignment in assignments)


class ProductionStack:
    def __init__(self, directory: Path, *, bin_directory: Path | None = None, **settings: str) -> None:
        """`bin_directory` selects an installed server. By default, this checkout is run."""
        self.directory = directory
        self.bin_directory = bin_directory or Path(sys.executable).parent
        self.smtp_sink = SmtpSink()
        self.processes: dict[str, ManagedProcess] = {}
        redis_port = find_free_port()
        self.environment = {
            **read_example_environment(),
            "PATH": os.environ["PATH"],
            "PYTHONPATH": "" if bin_directory else str(SERVER_DIRECTORY),
            "SECRET_KEY": DEV_SECRET_KEY,
            "DATA_DIRECTORY": str(directory),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(self.smtp_sink.port),
            "MAIL_SECURITY": "none",
            **settings,
        }
        self.add_process(
            "redis",
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            redis_port,
        )
        for unit_name in ("web", "sockets", "worker", "beat"):
            self.add_unit(unit_name, unit_name)

    def build_command(self, program: str, *arguments: str) -> list[str]:
        # `poetry -C server install` gives scripts a relative shebang, which fails in any other directory.
        return [str(self.bin_directory / "python"), str(self.bin_directory / program), *arguments]

    def add_process(self, name: str, command: list[str], port: int | None) -> ManagedProcess:
        self.processes[name] = ManagedProcess(
            command, dict(self.environment), self.directory / f"{name}.log", port
        )
        return self.processes[name]

    def add_unit(self, name: str, unit_name: str) -> ManagedProcess:
        unit_text = (DEPLOY_DIRECTORY / f"rosella-{unit_name}.service").read_text()
        (command_line,) = re.findall(r"^ExecStart=/opt/rosella/bin/(.+)$", unit_text, re.MULTILINE)
        port = find_free_port() if "--bind" in command_line else None
        program, *arguments = shlex.split(re.sub(r"(?<=127\.0\.0\.1:)\d+", str(port), command_line))
        return self.add_process(name, self.build_command(program, *arguments), port)

    def get_url(self, name: str = "web") -> str:
        return f"http://127.0.0.1:{self.processes[name].port}"

    def run_flask(self, *arguments: str, **settings: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(  # noqa: S603
            self.build_command("flask", *arguments),
            env=self.environment | settings,
            cwd=self.directory,
            capture_output=True,
            text=True,
        )

    @contextmanager
    def run_processes(self) -> Iterator[None]:
        self.run_flask("db", "upgrade").check_returncode()
        self.smtp_sink.start_server()
        try:
            for process in self.processes.values():
                process.start_process()
                process.wait_until_listening()
            yield
        finally:
            for process in self.processes.values():
                process.kill_process()
            self.smtp_sink.stop_server()

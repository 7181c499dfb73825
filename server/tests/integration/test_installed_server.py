"""Installs the server outside the checkout, as the deployment page says, and runs the main job."""

import os
import subprocess
import venv
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.production.stack import SERVER_DIRECTORY, ProductionStack
from tests.integration.clients import create_coordinator, create_shift, create_worker

pytestmark = pytest.mark.packaging


def build_wheel(directory):
    subprocess.run(["poetry", "-C", SERVER_DIRECTORY, "build", "-f", "wheel", "-o", directory], check=True)
    return next(directory.glob("*.whl"))


@pytest.fixture(scope="module", params=["wheel", "git_url"])
def installed_stack(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp(request.param)
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    requirement = build_wheel(directory) if request.param == "wheel" else git_url
    venv.create(directory / "venv", with_pip=True)
    bin_directory = directory / "venv" / "bin"
    locked_install = ["poetry", "-C", SERVER_DIRECTORY, "install", "--only", "main", "--no-root"]
    subprocess.run(locked_install, env={**os.environ, "VIRTUAL_ENV": str(directory / "venv")}, check=True)
    subprocess.run([bin_directory / "pip", "install", "--quiet", requirement], check=True)
    stack = ProductionStack(directory, bin_directory=bin_directory)
    with stack.run_processes():
        yield stack


def test_installation_holds_no_dev_code(installed_stack):
    command = [installed_stack.bin_directory / "python", "-I", "-c", "import dev"]

    assert "No module named 'dev'" in subprocess.run(command, capture_output=True, text=True).stderr


def test_main_job_runs_from_an_empty_organisation_to_a_csv(installed_stack):
    coordinator = create_coordinator(installed_stack)
    worker = create_worker(coordinator)
    shift = create_shift(coordinator, worker, starts_in=timedelta(0))
    now = datetime.now(UTC)
    for kind in ("in", "out"):
        event = {"id": str(uuid4()), "shiftId": shift["id"], "kind": kind, "source": "online"}
        worker.post_json("/clock-events", {**event, "deviceTime": now.isoformat()})
    coordinator.post_json("/timesheets/approvals", {"shiftIds": [shift["id"]], "approved": True})

    date_range = {"from": now.date(), "to": now.date() + timedelta(days=1)}
    response = coordinator.send_request("GET", "/timesheets/export", params=date_range)

    assert response.text.splitlines()[1].startswith("Mia Rossi,Oliver Tran,")

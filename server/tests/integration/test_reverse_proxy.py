"""Runs `deploy/nginx.conf` with its ports and paths replaced."""

import json
import ssl
import subprocess
from contextlib import closing
from http.client import HTTPSConnection
from uuid import uuid4

import pytest
import requests

from dev.production.stack import DEPLOY_DIRECTORY
from dev.smtp_sink import find_free_port
from tests.integration.clients import create_shift, open_socket
from tests.integration.conftest import require_program

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost "
    "-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
)


@pytest.fixture(scope="module")
def certificate_path(stack):
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=stack.directory, check=True, capture_output=True)
    return str(stack.directory / "fullchain.pem")


@pytest.fixture(scope="module")
def proxy_port(stack, certificate_path):
    require_program("nginx")
    port = find_free_port()
    server_block = (
        (DEPLOY_DIRECTORY / "nginx.conf")
        .read_text()
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("/etc/letsencrypt/live/api.example.org", str(stack.directory))
        .replace("/var/log/nginx", str(stack.directory))
        .replace("http://127.0.0.1:8000", stack.get_url("second_web"))
        .replace("http://127.0.0.1:8001", stack.get_url("sockets"))
    )
    configuration_path = stack.directory / "nginx.conf"
    configuration_path.write_text(f"daemon off; pid nginx.pid; events {{}} http {{ {server_block} }}")
    command = ["nginx", "-p", str(stack.directory), "-e", "stderr", "-c", str(configuration_path)]
    proxy = stack.add_process("nginx", command, port)
    proxy.start_process()
    proxy.wait_until_listening()
    return port


def test_api_is_served_over_tls(proxy_port, certificate_path):
    assert requests.get(f"https://127.0.0.1:{proxy_port}/health", verify=certificate_path).json() == {
        "status": "ok"
    }


def test_socket_events_pass_through(coordinator, worker, proxy_port, certificate_path):
    with requests.Session() as session:
        session.verify = certificate_path
        with open_socket(worker, f"https://127.0.0.1:{proxy_port}", http_session=session) as socket:
            socket.wait_for_change(create_shift(coordinator, worker)["id"])

            assert socket.transport() == "websocket"


def test_rate_limit_uses_the_real_client_address(proxy_port, certificate_path):
    context = ssl.create_default_context(cafile=certificate_path)

    def request_code(forwarded_address):
        with closing(HTTPSConnection("127.0.0.1", proxy_port, context=context)) as connection:
            body = json.dumps({"email": f"{uuid4()}@example.org"})
            connection.request("POST", "/auth/request-code", body, {"X-Forwarded-For": forwarded_address})
            return connection.getresponse().status

    assert [request_code(f"127.0.1.{index}") for index in range(4)] == [204, 204, 204, 429]

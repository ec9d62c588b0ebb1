import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx2

POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_healthy(url):
    try:
        return httpx2.get(f"{url}/health").is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_server(worker_count=1, python_path=sys.executable, **process_options):
    port = find_free_port()
    command = [python_path, "-m", "uvicorn", "prontia.main:create_app", "--factory"]
    options = [f"--port={port}", f"--workers={worker_count}", "--timeout-worker-healthcheck=60"]
    with subprocess.Popen(
        [*command, *options, "--log-level=warning"], **process_options
    ) as process:
        try:
            url = f"http://127.0.0.1:{port}"
            wait_until(lambda: is_healthy(url))
            yield url
        finally:
            process.terminate()

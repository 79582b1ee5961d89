"""Real server processes for tests and benchmarks."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from tests.fakes.smtp_sink import find_free_port

SERVER_DIRECTORY = Path(__file__).parent.parent
APP_ARGUMENTS = ("--factory", "tests.process_entry:create_process_app")
UVICORN_OPTIONS = ("--ws-per-message-deflate", "false")
WAIT_TIMEOUT_SECONDS = 60


def wait_until(condition, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Poll condition and return its first truthy result."""
    expires_at = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > expires_at:
            raise TimeoutError(f"condition still returns {result!r} after {timeout_seconds} s")
        time.sleep(0.02)
    return result


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen
    client: httpx.Client

    def is_listening(self):
        if self.process.poll() is not None:
            raise RuntimeError(f"server exited with status {self.process.returncode}")
        try:
            self.client.get("/health")
        except httpx.TransportError:
            return False
        return True

    def stop(self):
        """Send SIGTERM and wait for the exit."""
        self.process.terminate()
        self.process.wait(WAIT_TIMEOUT_SECONDS)

    def kill(self):
        self.process.kill()
        self.process.wait()


@contextmanager
def run_server_process(
    database_url, smtp_url, log_file=None, app_arguments=APP_ARGUMENTS, **environment
):
    """Yield a listening server. environment holds further variables, such as settings."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    variables = {
        "DATABASE_URL": database_url,
        "SMTP_URL": smtp_url,
        "PUBLIC_URL": url,
        "MAIL_FROM": "Bydusk <alerts@example.com>",
        "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
        **{name: str(value) for name, value in environment.items()},
    }
    process = subprocess.Popen(
        [sys.executable, "-m", "uvicorn", *app_arguments, *UVICORN_OPTIONS, "--port", str(port)],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        stdout=log_file,
    )
    with httpx.Client(base_url=url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as client:
        server = ServerProcess(url, process, client)
        try:
            wait_until(server.is_listening)
            yield server
        finally:
            server.kill()

"""Child processes that listen on loopback, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from pathlib import Path

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
START_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05
# Makes a worker import the try-on engine at start-up instead of during its first job.
PRELOAD_ENGINE_OPTION = "--include=twirl.tryon.services.rendering"


@contextmanager
def run_process(
    command: list[str], *, log_path: Path, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, and kill the group on exit. `environment` extends this process's."""
    with log_path.open("ab") as log:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **(environment or {})},
            stdin=subprocess.DEVNULL,
            stdout=log,
            stderr=log,
            process_group=0,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def build_api_command(port: int) -> list[str]:
    options = [f"--host={HOST}", f"--port={port}", "--lifespan=off", "--no-access-log", "--timeout-keep-alive=75"]
    return [sys.executable, "-m", "uvicorn", "config.asgi:application", *options]


def build_worker_command(*options: str) -> list[str]:
    return [sys.executable, "-m", "celery", "--app=config.celery", "worker", "--concurrency=1", *options]


def build_redis_command(port: int) -> list[str]:
    return ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until_listening(port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"port {port} is closed after START_TIMEOUT_SECONDS={START_TIMEOUT_SECONDS}")

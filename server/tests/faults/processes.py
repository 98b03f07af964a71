"""Servers that a test owns: each listens on a free loopback port and keeps its files in a temporary directory."""

import os
import shutil
import signal
import socket
import subprocess
import tempfile
import time
from contextlib import contextmanager

from dev.processes import build_api_command, build_redis_command, find_free_port

TIMEOUT_SECONDS = 120


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after TIMEOUT_SECONDS={TIMEOUT_SECONDS}")
        time.sleep(0.1)


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class ServerProcess:
    """A process group that a test can kill and start again."""

    def __init__(self, command, *, url=None, is_ready=lambda: True, kill_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.url = url
        self.is_ready = is_ready
        self.kill_signal = kill_signal
        self.popen_options = popen_options
        self.process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()

    def start(self):
        if self.process is None:
            self.process = subprocess.Popen(self.command, start_new_session=True, **self.popen_options)
            wait_until(lambda: self.process.poll() is not None or self.is_ready())
            assert self.process.poll() is None, f"{self.command} exited with status {self.process.returncode}"

    def kill(self):
        if self.process is not None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()
            self.process = None

    def restart(self):
        self.kill()
        self.start()


def create_redis(directory):
    """Return a Redis server without persistence, so that it always starts empty."""
    port = find_free_port()
    command = build_redis_command(port)
    return ServerProcess(command, url=f"redis://127.0.0.1:{port}", is_ready=lambda: is_port_open(port), cwd=directory)


def create_api(**popen_options):
    port = find_free_port()
    command = build_api_command(port)
    return ServerProcess(command, url=f"http://127.0.0.1:{port}", is_ready=lambda: is_port_open(port), **popen_options)


@contextmanager
def run_postgres():
    port = str(find_free_port())
    url = f"postgres://twirl@127.0.0.1:{port}/postgres"
    # PostgreSQL refuses to run as root, and pytest's temporary directories are closed to other users.
    user = "nobody" if os.geteuid() == 0 else None
    with tempfile.TemporaryDirectory() as directory:
        if user:
            shutil.chown(directory, user)
        options = {"user": user, "cwd": directory}
        initdb_arguments = ["--username=twirl", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run([_find_postgres_program("initdb"), *initdb_arguments, directory], check=True, **options)
        probe_command = [_find_postgres_program("pg_isready"), "--quiet", f"--dbname={url}"]
        with ServerProcess(
            [_find_postgres_program("postgres"), "-D", directory, "-h", "127.0.0.1", "-p", port, "-k", "", "-F"],
            url=url,
            is_ready=lambda: subprocess.run(probe_command).returncode == 0,
            # An immediate shutdown: the next start runs crash recovery.
            kill_signal=signal.SIGQUIT,
            **options,
        ) as server:
            yield server


def _find_postgres_program(name):
    """Debian keeps the server programs off PATH, in the directory that pg_config reports."""
    search_path = os.environ["PATH"]
    if shutil.which("pg_config"):
        search_path = subprocess.check_output(["pg_config", "--bindir"], text=True).strip() + os.pathsep + search_path
    program_path = shutil.which(name, path=search_path)
    assert program_path, f"{name} is neither on PATH nor in `pg_config --bindir`"
    return program_path

"""The production settings and processes on loopback, with a private Redis and a local S3-compatible server."""

import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import boto3

from dev.processes import (
    HOST,
    PRELOAD_ENGINE_OPTION,
    build_api_command,
    build_redis_command,
    build_worker_command,
    find_free_port,
    run_process,
    wait_until_listening,
)
from dev.settings import ENVIRONMENT_DEFAULTS, env

API_PROCESS_COUNT = 2
OPTIONS_BY_WORKER = {
    "render": ["--queues=render", PRELOAD_ENGINE_OPTION],
    "general": ["--queues=default,analysis,bulk"],
}
S3_ENVIRONMENT = {
    "S3_BUCKET": "twirl",
    "S3_ACCESS_KEY_ID": "local",
    "S3_SECRET_ACCESS_KEY": "local",
    "S3_REGION": "us-east-1",
}


@dataclass(frozen=True)
class Deployment:
    api_urls: list[str]
    api_processes: list[subprocess.Popen[bytes]]
    worker_processes: list[subprocess.Popen[bytes]]
    api_log_path: Path
    bucket: Any  # A boto3 Bucket, whose class is generated at run time.


@contextmanager
def run_deployment(database_url: str, log_directory: Path) -> Iterator[Deployment]:
    """Run API processes and workers that share only the migrated database at `database_url`, Redis and the bucket."""
    with ExitStack() as stack:
        redis_port = find_free_port()
        stack.enter_context(run_process(build_redis_command(redis_port), log_path=log_directory / "redis.log"))
        wait_until_listening(redis_port)
        bucket = stack.enter_context(_run_s3_server(log_directory))
        environment = {
            **ENVIRONMENT_DEFAULTS,
            **S3_ENVIRONMENT,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "PUBLIC_URL": f"https://{HOST}",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}",
            "S3_ENDPOINT_URL": bucket.meta.client.meta.endpoint_url,
        }

        def start_process(command: list[str], log_name: str) -> subprocess.Popen[bytes]:
            return stack.enter_context(run_process(command, log_path=log_directory / log_name, environment=environment))

        api_ports = [find_free_port() for _ in range(API_PROCESS_COUNT)]
        api_processes = [start_process(build_api_command(port), "api.log") for port in api_ports]
        worker_processes = [
            start_process(build_worker_command(f"--hostname={name}", *options), "workers.log")
            for name, options in OPTIONS_BY_WORKER.items()
        ]
        for port in api_ports:
            wait_until_listening(port)
        api_urls = [f"http://{HOST}:{port}" for port in api_ports]
        yield Deployment(api_urls, api_processes, worker_processes, log_directory / "api.log", bucket)


def build_database_url(database_name: str) -> str:
    """Return the URL of another database on the server at DATABASE_URL."""
    return env.url("DATABASE_URL")._replace(path=f"/{database_name}").geturl()


def build_request_headers(token: str) -> dict[str, str]:
    """Return the headers of a signed-in request as the TLS proxy forwards it."""
    return {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}


@contextmanager
def _run_s3_server(log_directory: Path) -> Iterator[Any]:
    port = find_free_port()
    command = [sys.executable, "-m", "moto.server", f"--host={HOST}", f"--port={port}"]
    with run_process(command, log_path=log_directory / "s3.log"):
        wait_until_listening(port)
        s3 = boto3.resource(
            "s3",
            endpoint_url=f"http://{HOST}:{port}",
            aws_access_key_id=S3_ENVIRONMENT["S3_ACCESS_KEY_ID"],
            aws_secret_access_key=S3_ENVIRONMENT["S3_SECRET_ACCESS_KEY"],
            region_name=S3_ENVIRONMENT["S3_REGION"],
        )
        yield s3.create_bucket(Bucket=S3_ENVIRONMENT["S3_BUCKET"])

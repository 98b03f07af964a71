"""Resolves paths that a developer types on the command line."""

import os
from pathlib import Path


def resolve_argument_path(value: str) -> Path:
    """npm and Poetry both change the working directory; npm records the developer's own in INIT_CWD."""
    return Path(os.environ.get("INIT_CWD", "."), value).resolve()

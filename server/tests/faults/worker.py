"""A worker with beat. Its stub renderer does not finish while the file at RENDER_PAUSE_PATH exists."""

import os
import time
from pathlib import Path
from unittest.mock import Mock, patch

import django
import numpy as np

from config.celery import app
from dev.worker import WORKER_OPTIONS
from vision.presets import RenderStage


def render_blank_image(avatar, garments, options, report_stage):
    report_stage(RenderStage.WARPING)
    while Path(os.environ["RENDER_PAUSE_PATH"]).exists():
        time.sleep(0.05)
    return np.zeros((32, 24, 3), np.uint8)


if __name__ == "__main__":
    django.setup()
    stubs = {"load_avatar_analysis": Mock(), "load_garment_analysis": Mock(), "render_tryon": render_blank_image}
    with patch.multiple("twirl.tryon.services.rendering", **stubs):
        app.worker_main(["worker", *WORKER_OPTIONS])

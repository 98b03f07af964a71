from unittest.mock import Mock

import numpy as np
import pytest

from twirl.catalog.tests.factories import ProductFactory
from twirl.tryon.tests.factories import PRESETS, AvatarFactory
from vision.presets import RenderStage


@pytest.fixture
def avatar(user):
    return AvatarFactory(user=user)


@pytest.fixture
def post_job(api_client, avatar):
    """Return a function that posts a job for one top. Keyword arguments replace fields of the body."""
    default_body = {"avatarId": avatar.id, "productIds": [ProductFactory().id], **PRESETS}
    return lambda **fields: api_client.post("/tryon", default_body | fields)


@pytest.fixture
def run_job(api_client, post_job):
    """Return a function that posts a job and returns its state after the task has run."""
    return lambda **fields: api_client.get(f"/tryon/{post_job(**fields).json()['id']}").json()


@pytest.fixture
def mock_engine(monkeypatch):
    """Replace the analyses and the renderer, for tests of the job's life cycle."""

    def render_blank_image(avatar, garments, options, report_stage):
        for stage in RenderStage:
            report_stage(stage)
        return np.zeros((32, 24, 3), np.uint8)

    engine = Mock()
    engine.render_tryon.side_effect = render_blank_image
    for name in ["load_avatar_analysis", "load_garment_analysis", "render_tryon"]:
        monkeypatch.setattr(f"twirl.tryon.services.rendering.{name}", getattr(engine, name))
    return engine


@pytest.fixture
def drop_enqueued_tasks(monkeypatch):
    """Discard the tasks that the views enqueue, as a restarted broker would."""
    monkeypatch.setattr("twirl.tryon.views.jobs.enqueue_on_commit", Mock())
    monkeypatch.setattr("twirl.tryon.views.avatars.enqueue_on_commit", Mock())

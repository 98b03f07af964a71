from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import measure_width_change
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.regions import Region
from vision.render.figure import Material
from vision.tests.sample_analyses import load_avatar


@pytest.fixture
def avatar():
    avatar = load_avatar("figure_2")
    shape = avatar.body.shape
    trunk = select_body_width(shape) & select_rows(bottom=shape.crotch[1])
    return replace(avatar, label_map=np.where(trunk, Region.LOWER, Region.BACKGROUND))


def test_narrower_result_is_a_width_change(avatar):
    shape = avatar.body.shape
    material_map = Material.BOTTOM * select_body_width(shape, -0.05 * np.diff(shape.row_edges))

    assert measure_width_change(avatar, material_map) == pytest.approx(0.1, abs=0.01)

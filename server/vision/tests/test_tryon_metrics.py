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


def test_hand_in_front_of_the_hips_is_not_a_width_change(avatar):
    shape = avatar.body.shape
    material_map = Material.BOTTOM * select_body_width(shape)
    material_map[select_rows(shape.waist_y + 20) & ~select_body_width(shape, -10)] = Material.BODY

    assert measure_width_change(avatar, material_map) == pytest.approx(0, abs=0.001)


def test_flared_skirt_hides_the_width(avatar):
    shape = avatar.body.shape
    skirt = select_body_width(shape, 60) & select_rows(shape.crotch[1])
    skirted = replace(avatar, label_map=np.where(skirt, Region.LOWER, avatar.label_map))

    assert measure_width_change(skirted, Material.BOTTOM * select_body_width(shape)) is None

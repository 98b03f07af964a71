from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import measure_colour_error, measure_width_change
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.regions import Region
from vision.layer import CANVAS, Layer
from vision.render.figure import Material
from vision.tests.sample_analyses import load_avatar, load_garment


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


def test_hand_in_front_of_the_hip_is_not_a_width_change(avatar):
    shape = avatar.body.shape
    material_map = Material.BOTTOM * select_body_width(shape)
    is_hand = (CANVAS.create_grid()[..., 0] < shape.crotch[0] - 40) & select_rows(top=shape.waist_y + 20)

    assert measure_width_change(avatar, np.where(is_hand, Material.BODY, material_map)) == 0


def create_striped_result(dark_row_count):
    """Return a result whose rows repeat every 100, and its material map."""
    is_dark = (CANVAS.create_grid()[..., 1:] % 100 < dark_row_count).repeat(3, axis=2)
    return np.where(is_dark, 30, 230).astype(np.uint8), np.full(CANVAS.shape, Material.TOP)


@pytest.fixture
def striped_top():
    top = load_garment("tshirt_white", "top")
    front = Layer.from_colour(create_striped_result(49)[0].astype(np.float32) / 255, np.ones(CANVAS.shape), CANVAS)
    return replace(top, bodice=replace(top.bodice, front=front))


def test_slightly_wider_stripes_are_a_small_colour_error(striped_top):
    assert measure_colour_error(striped_top, *create_striped_result(51)) < 2


def test_darkened_garment_exceeds_the_colour_error_goal(striped_top):
    result, material_map = create_striped_result(49)

    assert measure_colour_error(striped_top, (0.85 * result).astype(np.uint8), material_map) > 4

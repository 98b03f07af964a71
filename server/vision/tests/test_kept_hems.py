from dataclasses import replace
from functools import cache

import numpy as np
import pytest

from vision.avatar.assembly import assemble_body
from vision.avatar.hems import relabel_shoes_under_skirt
from vision.avatar.regions import Region
from vision.layer import CANVAS, Layer
from vision.render.kept_hems import fit_kept_hems
from vision.tests.sample_subjects import load_subject

BLACK, WHITE, RED = np.full(3, 0.1), np.full(3, 0.9), np.array([0.9, 0.1, 0.1])


@cache
def load_body():
    return assemble_body(load_subject("figure_1"))


def get_ankle(side):
    return np.round(load_body().shape.legs[side].joints[2]).astype(int)


def draw_trousers(shift_x=0):
    """Return the canvas pixels of black trouser legs, 40 px wide, that end at the ankles."""
    pixels = np.zeros((*CANVAS.shape, 4), np.float32)
    for column, row in map(get_ankle, (0, 1)):
        pixels[600:row, column + shift_x - 20 : column + shift_x + 20] = (*BLACK, 1)
    return pixels


def create_body(pixels, shoe_colour):
    body = load_body()
    clothes = replace(body.clothes, lower=Layer(pixels, CANVAS), legs=Layer.create_empty())
    feet = tuple(Layer.from_colour(shoe_colour, foot.alpha, foot.box) for foot in body.feet)
    return replace(body, clothes=clothes, feet=feet)


def test_label_on_the_tongue_of_a_shoe_in_the_trousers_colour_is_removed():
    pixels, (column, row) = draw_trousers(), get_ankle(0)
    pixels[row - 15 : row - 5, column - 5 : column + 5, :3] = RED

    cloth = fit_kept_hems(create_body(pixels, BLACK)).clothes.lower

    assert (cloth.pixels[..., 0] - cloth.pixels[..., 1]).max() < 0.01


def test_redrawn_hem_covers_the_ankle():
    column, row = get_ankle(0)

    cloth = fit_kept_hems(create_body(draw_trousers(), BLACK)).clothes.lower

    assert cloth.crop_to(CANVAS).alpha[row + 8, column] == 1


def test_redrawn_hem_arches_over_the_instep():
    column, _ = get_ankle(1)

    alpha = fit_kept_hems(create_body(draw_trousers(), BLACK)).clothes.lower.crop_to(CANVAS).alpha

    assert np.flatnonzero(alpha[:, column + 5] > 0.5)[-1] < np.flatnonzero(alpha[:, column - 15] > 0.5)[-1] - 2


def test_level_hem_above_a_shoe_of_another_colour_is_unchanged():
    cloth = fit_kept_hems(create_body(draw_trousers(), WHITE)).clothes.lower

    assert np.array_equal(cloth.pixels, draw_trousers())


def test_hems_of_crossed_legs_are_unchanged():
    body = create_body(draw_trousers(), BLACK)
    left, right = body.shape.legs
    shift = np.outer([0, 0.5, 1], right.joints[2] - left.joints[2])
    legs = (replace(left, joints=left.joints + shift), replace(right, joints=right.joints - shift))

    cloth = fit_kept_hems(replace(body, shape=replace(body.shape, legs=legs))).clothes.lower

    assert np.array_equal(cloth.pixels, draw_trousers())


def test_ankle_moves_under_an_offset_hem():
    shape = fit_kept_hems(create_body(draw_trousers(shift_x=8), WHITE)).shape

    assert shape.legs[1].joints[2, 0] - get_ankle(1)[0] == pytest.approx(8, abs=3)


def test_floor_length_skirt_is_shortened_to_show_the_shoes():
    sole_y = round(max(foot.outline[:, 1].max() for foot in load_body().shape.feet))
    pixels = np.zeros((*CANVAS.shape, 4), np.float32)
    pixels[500:sole_y, 200:570] = (*RED, 1)

    cloth = fit_kept_hems(create_body(pixels, WHITE)).clothes.lower

    assert 25 < sole_y - cloth.trim_margins().box.bottom < 45


def test_protrusion_below_a_floor_length_skirt_is_relabelled_as_a_shoe():
    column, row = get_ankle(0)
    label_map = np.zeros(CANVAS.shape, np.uint8)
    label_map[500 : row + 10, 200:570] = label_map[row : row + 55, column - 22 : column + 22] = Region.LOWER

    labels = relabel_shoes_under_skirt(load_subject("figure_1").figure, label_map)

    assert labels[[row, row + 30], column].tolist() == [Region.LOWER, Region.SHOES]

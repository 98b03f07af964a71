from dataclasses import replace
from functools import cache

import numpy as np
import pytest

from vision.avatar.assembly import assemble_body
from vision.layer import CANVAS, Box, Layer
from vision.render.kept_hems import fit_kept_hems
from vision.tests.sample_subjects import load_subject

BLACK, RED = np.full(3, 0.1), np.array([0.9, 0.1, 0.1])
BOOT_SHAFT_HEIGHT = 90


@cache
def load_body():
    return assemble_body(load_subject("figure_1"))


def get_ankle(side):
    return np.round(load_body().shape.legs[side].joints[2]).astype(int)


def draw_trousers(shift_x=0, hem_height=0):
    """Return the canvas pixels of black trouser legs, 40 px wide, that end `hem_height` above the ankles."""
    pixels = np.zeros((*CANVAS.shape, 4), np.float32)
    for column, row in map(get_ankle, (0, 1)):
        pixels[600 : row - hem_height, column + shift_x - 20 : column + shift_x + 20] = (*BLACK, 1)
    return pixels


def create_body(pixels):
    body = load_body()
    clothes = replace(body.clothes, lower=Layer(pixels, CANVAS), legs=Layer.create_empty())
    return replace(
        body, clothes=clothes, feet=tuple(Layer.from_colour(BLACK, foot.alpha, foot.box) for foot in body.feet)
    )


def create_booted_body(shaft_width=44):
    """Return a body whose trousers end on the shafts of boots."""
    boxes = [
        Box(column - shaft_width // 2, row - BOOT_SHAFT_HEIGHT, column + shaft_width // 2, row + 50)
        for column, row in map(get_ankle, (0, 1))
    ]
    boots = tuple(Layer.from_colour(RED, np.ones(box.shape, np.float32), box) for box in boxes)
    return replace(create_body(draw_trousers(hem_height=BOOT_SHAFT_HEIGHT)), feet=boots)


def test_trousers_that_were_tucked_into_boots_cover_the_ankle():
    column, row = get_ankle(0)

    cloth = fit_kept_hems(create_booted_body()).clothes.lower

    assert cloth.crop_to(CANVAS).alpha[row + 8, column] == 1


def test_trousers_that_were_tucked_into_boots_narrow_towards_the_ankle():
    alpha = fit_kept_hems(create_booted_body()).clothes.lower.crop_to(CANVAS).alpha

    assert alpha[get_ankle(0)[1] - 10].sum() < 0.95 * alpha[610].sum()


def test_cropped_trousers_over_narrower_boots_are_unchanged():
    cloth = fit_kept_hems(create_booted_body(shaft_width=30)).clothes.lower

    assert np.array_equal(cloth.pixels, draw_trousers(hem_height=BOOT_SHAFT_HEIGHT))


def test_redrawn_hem_arches_over_the_instep():
    column, _ = get_ankle(1)

    alpha = fit_kept_hems(create_body(draw_trousers(hem_height=-75))).clothes.lower.crop_to(CANVAS).alpha

    assert np.flatnonzero(alpha[:, column + 5] > 0.5)[-1] < np.flatnonzero(alpha[:, column - 15] > 0.5)[-1] - 2


def test_level_hem_above_a_low_shoe_of_its_colour_is_unchanged():
    cloth = fit_kept_hems(create_body(draw_trousers())).clothes.lower

    assert np.array_equal(cloth.pixels, draw_trousers())


def test_hems_of_crossed_legs_are_unchanged():
    body = create_booted_body()
    left, right = body.shape.legs
    shift = np.outer([0, 0.5, 1], right.joints[2] - left.joints[2])
    legs = (replace(left, joints=left.joints + shift), replace(right, joints=right.joints - shift))

    cloth = fit_kept_hems(replace(body, shape=replace(body.shape, legs=legs), feet=body.feet[::-1])).clothes.lower

    assert np.array_equal(cloth.pixels, body.clothes.lower.pixels)


def test_ankle_moves_under_an_offset_hem():
    shape = fit_kept_hems(create_body(draw_trousers(shift_x=8))).shape

    assert shape.legs[1].joints[2, 0] - get_ankle(1)[0] == pytest.approx(8, abs=3)


def test_floor_length_skirt_is_shortened_to_show_the_shoes():
    sole_y = round(max(foot.outline[:, 1].max() for foot in load_body().shape.feet))
    pixels = np.zeros((*CANVAS.shape, 4), np.float32)
    pixels[500:sole_y, 200:570] = (*RED, 1)

    cloth = fit_kept_hems(create_body(pixels)).clothes.lower

    assert 25 < sole_y - cloth.trim_margins().box.bottom < 45

import numpy as np
import pytest

from vision.avatar.foot_laces import is_stretched_trainer, restore_laces
from vision.avatar.foot_layers import FootCutout
from vision.layer import Box, Layer

SHOE_BOX = Box(300, 902, 352, 970)
BEIGE = (0.8, 0.7, 0.55)
BLACK = (0.1, 0.1, 0.1)
WHITE = (0.9, 0.9, 0.9)


def draw_shoe(colour, added_height=25):
    layer = Layer.from_colour(np.array(colour), np.ones(SHOE_BOX.shape), SHOE_BOX)
    return FootCutout(layer, turnout=-1, has_bare_ankle=False, added_height=added_height)


def get_lace_colours(foot):
    return foot.layer.colour[8:26, 20:40]


def test_stretched_trainer_gets_laces():
    foot = restore_laces(draw_shoe(BEIGE))

    assert np.ptp(get_lace_colours(foot)[..., 0]) > 0.2


def test_stretched_trainer_keeps_its_colour():
    foot = restore_laces(draw_shoe(BEIGE))

    assert np.allclose(np.median(get_lace_colours(foot), axis=(0, 1)), BEIGE, atol=0.05)


def test_smeared_lace_on_dark_canvas_becomes_several_bars():
    shoe = draw_shoe(BLACK)
    shoe.layer.pixels[36:, :, :3] = WHITE
    shoe.layer.pixels[5:20, 18:34, :3] = WHITE

    foot = restore_laces(shoe)

    is_lace = get_lace_colours(foot)[:, 8, 0] > 0.5
    assert np.count_nonzero(np.diff(is_lace)) >= 4


@pytest.mark.parametrize(
    ("colour", "added_height", "expected"), [(BEIGE, 25, True), (BEIGE, 5, False), (BLACK, 25, False)]
)
def test_only_a_pale_shoe_that_is_much_stretched_needs_laces(colour, added_height, expected):
    assert is_stretched_trainer(draw_shoe(colour, added_height)) == expected


def test_pale_shoe_with_a_pointed_toe_is_not_a_trainer():
    shoe = draw_shoe(BEIGE)
    rows, columns = np.indices(SHOE_BOX.shape)
    shoe.layer.pixels[np.abs(columns - 26) > SHOE_BOX.shape[0] - rows] = 0

    assert not is_stretched_trainer(shoe)

import numpy as np
import pytest

from vision.avatar.foot_completion import add_instep, complete_shoe
from vision.avatar.foot_layers import remove_cords
from vision.layer import CANVAS, Box, Layer
from vision.raster import fill_polygon

TORSO_LENGTH = 260
RED = np.array([0.7, 0.1, 0.1])
SKIN = np.array([0.7, 0.5, 0.4])
COLLAR_EDGES = np.array([310, 340])
TOE_BOX = Box(300, 930, 350, 970)


def complete_drawing(alpha, box, colour=RED):
    """Return the drawn shoe and its completion. A hem rests on its top row."""
    shoe, hem = Layer.from_colour(colour, alpha, box), np.zeros(CANVAS.shape, bool)
    hem[: box.top + 4] = True
    return shoe, complete_shoe(shoe, hem, COLLAR_EDGES, TORSO_LENGTH)


def draw_polygon(*points):
    return fill_polygon(np.array(points), CANVAS.shape) > 0.5


def test_toe_is_continued_to_the_ankle_in_its_own_colour():
    _, shoe = complete_drawing(np.ones(TOE_BOX.shape), TOE_BOX)

    assert shoe.crop_to(CANVAS).pixels[908, 325] == pytest.approx((*RED, 1), abs=0.02)


def test_toe_cap_keeps_its_height():
    colour = np.where(np.arange(40)[:, None, None] >= 30, 1, RED) * np.ones((*TOE_BOX.shape, 3))

    _, shoe = complete_drawing(np.ones(TOE_BOX.shape), TOE_BOX, colour)

    assert (shoe.crop_to(CANVAS).pixels[:, 325, 1] > 0.5).sum() == pytest.approx(10, abs=1)


def test_stretched_shoe_has_no_waist_behind_its_heel():
    box = Box(300, 920, 350, 970)
    alpha = np.ones(box.shape)
    alpha[20:32, 35:] = 0

    _, shoe = complete_drawing(alpha, box)

    assert shoe.crop_to(CANVAS).alpha[930:955, 339].min() > 0.9


def test_stretched_shoe_keeps_the_arch_of_a_high_heel():
    box = Box(300, 910, 350, 970)
    alpha = np.ones(box.shape)
    alpha[25:, 22:44] = 0

    _, shoe = complete_drawing(alpha, box)

    assert shoe.crop_to(CANVAS).alpha[948, 332] < 0.1


def test_open_shoe_shows_skin_where_the_hem_was():
    pixels = add_instep(*complete_drawing(np.ones(TOE_BOX.shape), TOE_BOX), SKIN).crop_to(CANVAS).pixels

    assert pixels[[915, 950], 325, :3] == pytest.approx(np.array([SKIN, RED]), abs=0.12)


def test_bare_toes_meet_the_instep_without_a_shadow():
    pixels = add_instep(*complete_drawing(np.ones(TOE_BOX.shape), TOE_BOX, SKIN), SKIN).crop_to(CANVAS).pixels

    assert np.abs(np.diff(pixels[922:950, 325, 0])).max() < 0.03


def test_cord_beside_the_shoe_is_removed():
    drawing = draw_polygon((305, 900), (345, 900), (345, 970), (305, 970))
    drawing |= draw_polygon((344, 935), (370, 905), (372, 907), (344, 939))

    assert not remove_cords(drawing)[:, 355:].any()

import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar
from vision.warp.bodice import warp_bodice


@pytest.mark.parametrize("avatar_name", ["figure_1", "figure_2"])
def test_large_round_print_stays_round(avatar_name):
    image = cv2.circle(drawings.draw_t_shirt(), (350, 280), 95, drawings.RED, cv2.FILLED)

    front = warp_bodice(analyze_garment(image, "top").bodice, load_avatar(avatar_name).body.shape, ease=0.01).front

    rows, columns = np.nonzero(front.pixels[..., 0] - front.pixels[..., 1] > 0.3)
    assert np.ptp(rows) / np.ptp(columns) == pytest.approx(1, abs=0.07)


def test_hem_of_a_crop_top_is_level():
    outline = [(285, 60), (190, 92), (80, 220), (150, 275), (195, 250), (195, 380)]
    image = cv2.ellipse(
        drawings.draw_symmetric_polygon(outline), (350, 60), (62, 46), 0, 0, 180, drawings.SHADED_GREY, -1
    )
    shape = load_avatar("figure_2").body.shape

    torso = warp_bodice(analyze_garment(image, "top").bodice, shape, ease=0.01).torso

    assert torso.side_edges[:, -1, 1] == pytest.approx(torso.hem_y, abs=0.02 * shape.torso_length)

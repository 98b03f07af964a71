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

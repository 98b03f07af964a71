import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.back_hem import find_back_hem
from vision.garment.cutout import Cutout
from vision.garment.trunk import trace_trunk
from vision.tests.garment_drawings import CREASE_GREY, GREY, SHADED_GREY, count_red_pixels, draw_t_shirt

PINK = (210, 120, 120, 255)


def draw_t_shirt_with_tail(tail_colour, line_rows):
    image = cv2.ellipse(draw_t_shirt(), (350, 560), (150, 45), 0, 0, 180, tail_colour, cv2.FILLED)
    for row in line_rows:
        cv2.line(image, (198, row), (502, row), CREASE_GREY, 3)
    return image


def measure_length(image):
    bodice = analyze_garment(image, "top").bodice
    return (bodice.hem_y - bodice.neck_y) / bodice.chest_width


def find_darker_tail(lining_probability):
    pixels = draw_t_shirt_with_tail(SHADED_GREY, []).astype(np.float32) / 255
    cutout = Cutout(np.where(pixels[..., 3:] > 0, pixels[..., :3], pixels[580, 350, :3]), pixels[..., 3])
    trunk = trace_trunk(cutout, cutout.mask, np.array([(195.0, 280), (505, 280)]))
    return find_back_hem(cutout, np.full_like(cutout.alpha, lining_probability), trunk, unit=155)


def test_inside_of_a_longer_back_is_removed():
    front = analyze_garment(draw_t_shirt_with_tail(PINK, [560]), "top").bodice.front

    assert count_red_pixels(front) == 0


def test_striped_tail_is_kept():
    striped, plain = draw_t_shirt_with_tail(GREY, range(460, 561, 20)), draw_t_shirt_with_tail(GREY, [])

    assert measure_length(striped) == pytest.approx(measure_length(plain), abs=0.03)


def test_hem_band_below_a_seam_is_kept():
    banded = cv2.line(draw_t_shirt(), (198, 520), (502, 520), CREASE_GREY, 3)

    assert measure_length(banded) == pytest.approx(measure_length(draw_t_shirt()), abs=0.03)


def test_shaded_back_with_faint_evidence_of_lining_is_removed():
    back_hem = find_darker_tail(lining_probability=0.12)

    assert back_hem[[545, 565], 350].tolist() == [False, True]


def test_darker_panel_without_evidence_of_lining_is_kept():
    assert find_darker_tail(lining_probability=0.01) is None

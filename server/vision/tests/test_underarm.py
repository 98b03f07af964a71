from dataclasses import replace

import cv2
import numpy as np

from vision.garment.attributes import Neckline
from vision.garment.landmarks import Landmarks
from vision.garment.underarm import find_underarm_line
from vision.garment.underarm_gaps import fill_underarm_gaps
from vision.tests.garment_drawings import RED, convert_to_cutout, draw_symmetric_polygon

# The frill of each cuff has a wave at (110, 500), and the sleeve meets the body at (200, 545).
FRILLED_OUTLINE = [(290, 60), (170, 110), (130, 420), (60, 500), (90, 520), (110, 500), (130, 535), (200, 545)]
HEM_CORNER = (205, 590)
LANDMARKS = Landmarks(
    neck=np.array([(290, 60), (350, 100), (410, 60)]),
    armpits=np.array([(200, 260), (500, 260)]),
    cuffs=np.array([[(60, 500), (195, 543)], [(640, 500), (505, 543)]]),
    confidence=1,
    neckline=Neckline.CREW,
    has_sleeves=True,
)
WHITE = (255, 255, 255, 255)
SILVER = (200, 200, 200, 255)


def draw_dark_blouse():
    image = draw_symmetric_polygon([*FRILLED_OUTLINE, HEM_CORNER])
    image[..., :3] //= 3
    return image


def test_wave_in_a_frill_does_not_end_the_underarm_line():
    line = find_underarm_line(convert_to_cutout(draw_dark_blouse()), LANDMARKS)

    np.testing.assert_allclose(line[-1], (200, 545), atol=10)


def test_backdrop_between_sleeve_and_body_is_painted_over():
    image = cv2.line(draw_dark_blouse(), (205, 400), (205, 450), WHITE, 8)

    assert fill_underarm_gaps(convert_to_cutout(image), LANDMARKS).colour.max() < 0.3


def test_coloured_bedding_between_sleeve_and_body_is_painted_over():
    image = cv2.line(draw_dark_blouse(), (205, 400), (205, 450), RED, 8)

    assert fill_underarm_gaps(convert_to_cutout(image), LANDMARKS).colour.max() < 0.3


def test_white_stripe_that_crosses_the_underarm_line_is_kept():
    cutout = convert_to_cutout(cv2.line(draw_dark_blouse(), (170, 400), (530, 400), WHITE, 8))

    np.testing.assert_array_equal(fill_underarm_gaps(cutout, LANDMARKS).colour, cutout.colour)


def test_metal_zip_beside_the_underarm_line_is_kept():
    cutout = convert_to_cutout(cv2.line(draw_dark_blouse(), (215, 400), (225, 450), SILVER, 8))

    np.testing.assert_array_equal(fill_underarm_gaps(cutout, LANDMARKS).colour, cutout.colour)


def test_coloured_pocket_trim_near_the_underarm_line_is_kept():
    cutout = convert_to_cutout(cv2.line(draw_dark_blouse(), (230, 400), (212, 460), RED, 8))

    np.testing.assert_array_equal(fill_underarm_gaps(cutout, LANDMARKS).colour, cutout.colour)


def test_wide_wedge_of_backdrop_under_a_spread_sleeve_is_painted_over():
    image = draw_symmetric_polygon([(290, 60), (170, 110), (10, 440), (50, 480), (200, 480), HEM_CORNER])
    cv2.fillPoly(image, [np.array([(195, 300), (100, 450), (195, 450)])], RED)
    cuffs = np.array([[(10, 440), (50, 480)], [(690, 440), (650, 480)]])

    cutout = fill_underarm_gaps(convert_to_cutout(image), replace(LANDMARKS, cuffs=cuffs))

    assert cutout.colour[..., 0].max() < 0.7


def test_pattern_continues_across_a_painted_gap():
    image = draw_dark_blouse()
    image[np.arange(len(image)) % 16 < 8, :, :3] = 0
    cv2.line(image, (205, 380), (205, 450), WHITE, 12)

    colour = fill_underarm_gaps(convert_to_cutout(image), LANDMARKS).colour

    assert np.ptp(colour[400:432, 205]) > 0.15

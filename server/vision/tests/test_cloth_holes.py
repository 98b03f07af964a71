import numpy as np
import pytest

from vision.avatar.cloth_holes import fill_cloth_holes
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.figure import Figure
from vision.avatar.regions import Region
from vision.tests.sample_subjects import load_framed_person

SHAPE = (200, 200)
GARMENT = np.s_[20:180, 40:160]
HOLE = np.s_[90:110, 95:105]
SLIT = np.s_[40:160, 99:101]
BACKDROP_COLOUR = (235, 235, 230)
CLOTH_COLOUR = (40, 70, 150)
PATCH_COLOUR = (200, 60, 40)


def compute_hole_labels(hole_colour, hole_probability, surrounding_region=Region.LOWER, hole=HOLE):
    """`hole_probability` is MediaPipe's probability that the hole is part of the person."""
    photo = np.full((*SHAPE, 3), BACKDROP_COLOUR, np.uint8)
    label_map, coarse_mask = np.zeros(SHAPE, np.uint8), np.zeros(SHAPE, np.float32)
    photo[GARMENT], label_map[GARMENT], coarse_mask[GARMENT] = CLOTH_COLOUR, surrounding_region, 1
    photo[hole], label_map[hole], coarse_mask[hole] = hole_colour, Region.BACKGROUND, hole_probability
    figure = Figure(convert_to_lab(photo), label_map != Region.BACKGROUND, load_framed_person("figure_2").landmarks)
    return set(fill_cloth_holes(figure, label_map, coarse_mask)[hole].flat)


@pytest.mark.parametrize("region", [Region.UPPER, Region.LOWER])
def test_hole_in_the_colour_of_the_garment_is_filled(region):
    assert compute_hole_labels(CLOTH_COLOUR, 0.5, region) == {region}


def test_gap_in_the_colour_of_the_backdrop_stays_open_although_mediapipe_misses_it():
    assert compute_hole_labels(BACKDROP_COLOUR, 1) == {Region.BACKGROUND}


@pytest.mark.parametrize(("probability", "expected"), [(1, Region.LOWER), (0.6, Region.BACKGROUND)])
def test_mediapipe_decides_a_hole_of_another_colour(probability, expected):
    assert compute_hole_labels(PATCH_COLOUR, probability) == {expected}


def test_slit_of_another_colour_stays_open():
    assert compute_hole_labels(PATCH_COLOUR, 0.99, hole=SLIT) == {Region.BACKGROUND}


def test_gap_between_fingers_stays_open():
    assert compute_hole_labels(CLOTH_COLOUR, 1, Region.SKIN) == {Region.BACKGROUND}

import numpy as np
import pytest

from vision.garment.attributes import GarmentAttributes
from vision.garment.lengths import CUFF_POSITIONS, estimate_bodice_lengths, find_nearest_label
from vision.labels import Category


def estimate_cuff_position(category, body_length, outer_length, inner_length):
    """Lengths are in chest widths."""
    sleeve_lengths = np.array([outer_length, inner_length])
    return estimate_bodice_lengths(category, 1, None, body_length, sleeve_lengths, GarmentAttributes())[1]


@pytest.mark.parametrize(
    ("category", "lengths", "expected"),
    [
        pytest.param(Category.TOP, (1.6, 1.1, 0.65), "three_quarter", id="blouse"),
        pytest.param(Category.TOP, (1.15, 1.15, 0.75), "long", id="boxy jumper"),
        pytest.param(Category.TOP, (1.0, 0.6, 0.15), "short", id="cropped T-shirt"),
        pytest.param(Category.TOP, (2.9, 1.9, 1.2), "long", id="tunic"),
        pytest.param(Category.DRESS, (4.5, 1.6, 0.95), "three_quarter", id="maxi dress on a mannequin"),
        pytest.param(Category.DRESS, (3.6, 2.2, 1.4), "long", id="wrap dress on a mannequin"),
        pytest.param(Category.OUTERWEAR, (3.2, 1.4, 0.9), "long", id="coat"),
    ],
)
def test_sleeve_length_follows_the_proportions(category, lengths, expected):
    assert find_nearest_label(CUFF_POSITIONS, estimate_cuff_position(category, *lengths)) == expected


def test_wide_t_shirt_is_cropped():
    hem_level, _ = estimate_bodice_lengths(Category.TOP, 1, None, 1.05, np.array([0.5, 0.15]), GarmentAttributes())

    assert hem_level < 0.8


def test_wide_jumper_that_is_as_long_as_its_sleeves_reaches_the_hips():
    hem_level, _ = estimate_bodice_lengths(Category.TOP, 1, None, 1.05, np.array([1.05, 0.7]), GarmentAttributes())

    assert hem_level > 0.9


def test_cap_sleeve_ends_on_the_shoulder():
    assert estimate_cuff_position(Category.DRESS, 2.4, 0.25, 0.06) < 0.15


def estimate_dress_level(length, waist_width, hem_width):
    """Lengths are in chest widths. The waist is 1.25 below the neck."""
    rows = np.linspace(0.65, length, 32)
    half_widths = np.interp(rows, [0.65, 1.25, length], [1, waist_width, hem_width]) / 2
    side_edges = np.stack([np.column_stack([sign * half_widths, rows]) for sign in (-1, 1)])
    return estimate_bodice_lengths(Category.DRESS, 1, None, length, None, GarmentAttributes(), side_edges)[0]


def test_loose_dress_is_longer_than_a_fitted_one_with_the_same_proportions():
    assert estimate_dress_level(3.7, 0.97, 1.5) > estimate_dress_level(3.7, 0.8, 1.5) + 0.15


def test_flared_dress_that_is_three_times_as_long_as_its_bodice_ends_at_the_knee():
    assert estimate_dress_level(3.75, 0.76, 3) < 2.15


def test_t_shirt_whose_sleeves_hide_its_chest_is_not_a_tunic():
    hem_level, _ = estimate_bodice_lengths(Category.TOP, 1, 1.9, 2.6, np.array([0.9, 0.2]), GarmentAttributes())

    assert hem_level < 1.2


def estimate_outerwear_level(length, sleeve_length, armpit_depth):
    """Lengths are in chest widths."""
    side_edges = np.array([[(x, armpit_depth), (x, length)] for x in (-0.5, 0.5)])
    sleeve_lengths = np.array([sleeve_length, sleeve_length - armpit_depth / 2])
    attributes = GarmentAttributes()
    return estimate_bodice_lengths(Category.OUTERWEAR, 1, None, length, sleeve_lengths, attributes, side_edges)[0]


def test_jacket_that_is_wider_than_long_is_cropped():
    assert estimate_outerwear_level(length=0.9, sleeve_length=0.95, armpit_depth=0.45) < 0.85


@pytest.mark.parametrize(("armpit_depth", "expected"), [(0.75, 1.3), (0.6, 1.8)], ids=["jacket", "flat coat"])
def test_armpits_tell_a_jacket_with_shortened_sleeves_from_a_coat(armpit_depth, expected):
    assert estimate_outerwear_level(1.9, 1.2, armpit_depth) == pytest.approx(expected, abs=0.05)

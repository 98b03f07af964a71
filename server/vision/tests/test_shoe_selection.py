"""The decisions that follow the shoe network's outputs: the shoe's pixels, the style and the view."""

import numpy as np
import pytest

from vision.errors import UnusablePhotoError
from vision.garment.shoe_network import ShoePrediction, ShoeStyle, ShoeView
from vision.garment.shoe_photo import ShoePhoto, is_flat_and_seen_from_high, select_style
from vision.garment.shoe_selection import merge_predictions, select_shoe
from vision.layer import Box, Layer
from vision.tests.shoe_drawings import BROWN, create_cutout, draw_ellipse, draw_polygon


def create_style_probabilities(**probabilities):
    return np.array([probabilities.get(style, 0) for style in ShoeStyle])


def create_prediction(region, probability, other_probability=1.0):
    """Return a prediction for a square of 100 rows, whose shoe mask has `probability` in `region`."""
    mask = np.full((100, 100), other_probability, np.float32)
    mask[region] = probability
    return ShoePrediction(mask, 0 * mask, np.array([1, 0]), np.array([0, 1]), create_style_probabilities(closed=1))


def select_from_square(prediction, monkeypatch):
    monkeypatch.setattr("vision.garment.shoe_selection.predict_shoe", lambda *_: prediction)
    shoe, _ = select_shoe(Layer.from_colour(BROWN, np.ones((100, 100), np.float32), Box(0, 0, 100, 100)))
    return shoe


@pytest.mark.parametrize(("probability", "expected_alpha"), [(0.02, 0), (0.35, 1)])
def test_part_is_removed_only_if_the_network_is_certain(probability, expected_alpha, monkeypatch):
    shoe = select_from_square(create_prediction(np.s_[:20], probability), monkeypatch)

    assert shoe.alpha[10, 50] == expected_alpha


def test_shoe_that_is_a_small_part_of_the_cutout_is_refused(monkeypatch):
    with pytest.raises(UnusablePhotoError, match="MIN_SHOE_SHARE"):
        select_from_square(create_prediction(np.s_[:90], 0), monkeypatch)


def test_predictions_of_different_shoes_are_not_averaged():
    left, right = create_prediction(np.s_[:, :50], 0.8, 0), create_prediction(np.s_[:, 50:], 0.95, 0)

    merged = merge_predictions([left, right], np.ones((100, 100), bool))

    assert np.array_equal(merged.shoe_mask, right.shoe_mask)


def test_predictions_of_the_same_shoe_are_averaged():
    predictions = [create_prediction(np.s_[:, :50], probability, 0) for probability in (0.8, 1)]

    merged = merge_predictions(predictions, np.ones((100, 100), bool))

    assert merged.shoe_mask[0, 0] == pytest.approx(0.9)


@pytest.mark.parametrize(
    ("probability", "opening_share", "expected"),
    [(0.55, 0.4, ShoeStyle.CLOSED), (0.8, 0.1, ShoeStyle.CLOSED), (0.8, 0.4, ShoeStyle.FLIP_FLOP)],
)
def test_flip_flop_needs_a_high_probability_and_a_visible_footbed(probability, opening_share, expected):
    probabilities = create_style_probabilities(flip_flop=probability, closed=1 - probability)

    assert select_style(probabilities, opening_share) == expected


def test_shoe_that_shows_much_of_its_footbed_is_no_boot():
    assert select_style(create_style_probabilities(boot=0.6, closed=0.4), opening_share=0.3) == ShoeStyle.CLOSED


@pytest.mark.parametrize(("opening_radius", "expected"), [(15, False), (35, True)])
def test_wide_opening_shows_a_high_camera(opening_radius, expected):
    opening = draw_ellipse(80, opening_radius, 45).T
    photo = ShoePhoto(create_cutout(draw_ellipse(180, 60, 160).T, opening), opening, ShoeView.SIDE, ShoeStyle.CLOSED)

    assert is_flat_and_seen_from_high(photo) == expected


def test_heeled_shoe_with_a_wide_opening_stays_a_side_view():
    opening, heel = draw_ellipse(80, 35, 45).T, draw_polygon([(40, 180), (60, 180), (55, 310), (45, 310)])
    cutout = create_cutout(np.maximum(draw_ellipse(180, 60, 160).T, heel), opening)

    assert not is_flat_and_seen_from_high(ShoePhoto(cutout, opening, ShoeView.SIDE, ShoeStyle.SANDAL))


def test_flat_sandal_with_a_heel_strap_becomes_a_top_view():
    opening, strap = draw_ellipse(120, 35, 60).T, draw_polygon([(30, 180), (30, 85), (42, 85), (42, 180)])
    cutout = create_cutout(np.maximum(draw_ellipse(180, 55, 160).T, strap), opening)

    assert is_flat_and_seen_from_high(ShoePhoto(cutout, opening, ShoeView.SIDE, ShoeStyle.SANDAL))

"""The decisions that follow the shoe network's outputs: one shoe or two, the style and the view."""

import numpy as np
import pytest

from vision.garment.shoe_network import ShoePrediction, ShoeStyle, ShoeView
from vision.garment.shoe_photo import ShoePhoto, is_flat_and_seen_from_high, select_style
from vision.garment.shoe_selection import Selection, select_shoe
from vision.layer import Box, Layer
from vision.tests.shoe_drawings import BROWN, create_cutout, draw_ellipse, draw_polygon


def create_style_probabilities(**probabilities):
    return np.array([probabilities.get(style, 0) for style in ShoeStyle])


def create_selection(style, other_region):
    """Return a square cut-out of 100 rows, whose `other_region` the network assigns to a second shoe."""
    shoe_mask = np.ones((100, 100), np.float32)
    layer = Layer.from_colour(BROWN, shoe_mask, Box(0, 0, 100, 100))
    shoe_mask[other_region] = 0.1
    styles = create_style_probabilities(**{style: 1})
    return Selection(layer, ShoePrediction(shoe_mask, shoe_mask, np.array([1, 0]), np.array([0, 1]), styles), False)


@pytest.mark.parametrize(("columns", "expected"), [(slice(90, 100), True), (slice(40, 50), False)])
def test_narrow_strip_is_a_second_shoe_only_at_an_end_of_the_cutout(columns, expected):
    assert create_selection(ShoeStyle.CLOSED, np.s_[:60, columns]).is_pair == expected


@pytest.mark.parametrize(("last_row", "expected"), [(25, False), (70, True)])
def test_second_boot_must_reach_below_the_top_of_the_shaft(last_row, expected):
    assert create_selection(ShoeStyle.BOOT, np.s_[:last_row]).is_pair == expected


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


@pytest.mark.parametrize(("opening_share", "expected"), [(0.03, ShoeStyle.BOOT), (0.12, ShoeStyle.CLOSED)])
def test_hidden_footbed_is_evidence_of_a_boot(opening_share, expected):
    assert select_style(create_style_probabilities(boot=0.35, closed=0.65), opening_share) == expected


@pytest.mark.parametrize(("opening_share", "expected"), [(0.1, ShoeStyle.CLOSED), (0.25, ShoeStyle.SANDAL)])
def test_visible_footbed_is_evidence_of_a_sandal(opening_share, expected):
    assert select_style(create_style_probabilities(sandal=0.4, closed=0.6), opening_share) == expected


def test_flat_sandal_with_a_heel_strap_becomes_a_top_view():
    opening, strap = draw_ellipse(120, 35, 60).T, draw_polygon([(30, 180), (30, 85), (42, 85), (42, 180)])
    cutout = create_cutout(np.maximum(draw_ellipse(180, 55, 160).T, strap), opening)

    assert is_flat_and_seen_from_high(ShoePhoto(cutout, opening, ShoeView.SIDE, ShoeStyle.SANDAL))


def test_uncertain_direction_is_taken_from_a_rotated_copy(monkeypatch):
    """The shoe is 100 rows tall with a pale toe on its right. The stub finds the toe only in rotated copies."""

    def predict_direction(layer):
        column_brightness = layer.pixels[..., 0].sum(axis=0)
        left_half, right_half = np.array_split(column_brightness, 2)
        toe_sign = np.sign(right_half.sum() - left_half.sum())
        direction = np.array([-0.3 if layer.box.shape[0] == 100 else 0.9, 0]) * toe_sign
        mask = np.ones(layer.box.shape, np.float32)
        return ShoePrediction(mask, 0 * mask, direction, np.array([0, 1]), create_style_probabilities(closed=1))

    monkeypatch.setattr("vision.garment.shoe_selection.predict_shoe", predict_direction)
    pixels = np.ones((100, 200, 4), np.float32)
    pixels[:, :150, :3] = BROWN

    selection = select_shoe(Layer(pixels, Box(0, 0, 200, 100)))

    assert not selection.is_mirrored
    assert selection.prediction.direction[0] > 0

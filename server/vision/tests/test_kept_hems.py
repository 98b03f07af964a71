import numpy as np
import pytest

from vision.layer import CANVAS, Layer
from vision.render.kept_hems import trim_shoe_remnants
from vision.tests.sample_analyses import load_avatar


@pytest.fixture
def shape():
    return load_avatar("figure_1").body.shape


def count_rows_below_hem(shape, hem_height, radius, shoe_brightness=0):
    """Return the rows below the hem that remain of a black leg whose hem has a narrow tongue of 18 rows."""
    column, ankle_row = shape.legs[0].joints[2].astype(int)
    hem_row, alpha = ankle_row - hem_height, np.zeros(CANVAS.shape, np.float32)
    alpha[hem_row - 200 : hem_row, column - radius : column + 20] = 1
    alpha[hem_row : hem_row + 18, column : column + 15] = 1
    old_feet = 2 * [Layer.from_colour(np.full(3, shoe_brightness), alpha, CANVAS)]
    trimmed = trim_shoe_remnants(Layer.from_colour(np.zeros(3), alpha, CANVAS), old_feet, shape).crop_to(CANVAS)
    return np.flatnonzero(trimmed.alpha.max(axis=1) > 0.5).max() + 1 - hem_row


def test_top_of_the_old_shoe_is_cut_from_the_hem(shape):
    assert 0 <= count_rows_below_hem(shape, hem_height=5, radius=25) <= 4


def test_hem_far_above_the_ankle_keeps_its_shape(shape):
    assert count_rows_below_hem(shape, hem_height=120, radius=25) == 18


def test_hem_of_a_wide_skirt_keeps_its_shape(shape):
    assert count_rows_below_hem(shape, hem_height=5, radius=130) == 18


def test_hem_above_a_white_shoe_keeps_its_shape(shape):
    assert count_rows_below_hem(shape, hem_height=5, radius=25, shoe_brightness=1) == 18

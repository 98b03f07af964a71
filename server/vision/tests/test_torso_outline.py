import numpy as np
import pytest

from vision.avatar.regions import Region
from vision.avatar.torso_outline import estimate_torso_edges
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_subject

LEVELS = (0.22, 0.6, 0.9, 1.05, 1.5)


def estimate_half_width(clothed_half_widths, level, sleeve_width=0.0, ease=0):
    """Draw clothes with these half widths at LEVELS, and sleeves that touch them. Lengths are in torso lengths."""
    figure = load_subject("figure_1").figure
    torso_length = figure.landmarks.torso_length
    distances = np.abs(np.arange(CANVAS.shape[1]) - CANVAS.shape[1] / 2) / torso_length
    half_widths = np.interp(figure.levels, LEVELS, clothed_half_widths)
    is_trunk = (distances < half_widths) & (figure.levels < 1.5)
    is_sleeve = ~is_trunk & (distances < half_widths + sleeve_width) & (figure.levels < 1.1)
    is_top = is_sleeve | (is_trunk & (figure.levels < 0.8))
    label_map = np.select([is_top, is_trunk], [Region.UPPER, Region.LOWER], Region.BACKGROUND).astype(np.uint8)
    rows, edges = estimate_torso_edges(figure, label_map, is_sleeve, ease=ease, arm_girth=1)
    return np.ptp(edges[np.searchsorted(figure.levels[rows, 0], level)]) / 2 / torso_length


def test_full_hips_below_a_narrow_waist_keep_their_width():
    assert estimate_half_width((0.28, 0.23, 0.365, 0.39, 0.36), level=1.05) == pytest.approx(0.39, rel=0.04)


def test_broad_waist_between_long_sleeves_keeps_its_width():
    half_width = estimate_half_width((0.36, 0.42, 0.48, 0.5, 0.46), level=0.6, sleeve_width=0.22)

    assert half_width == pytest.approx(0.42, rel=0.03)


def test_loose_top_above_slim_hips_does_not_widen_the_waist():
    assert estimate_half_width((0.3, 0.4, 0.33, 0.34, 0.32), level=0.6, sleeve_width=0.22, ease=8) < 0.33

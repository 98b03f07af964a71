import numpy as np
import pytest

from vision.avatar.regions import Region
from vision.avatar.torso_outline import estimate_torso_edges
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_subject


def test_full_hips_below_a_narrow_waist_keep_their_width():
    figure = load_subject("figure_1").figure
    torso_length, centre_x = figure.landmarks.torso_length, CANVAS.shape[1] / 2
    half_widths = torso_length * np.interp(figure.levels, (0.22, 0.6, 0.9, 1.05, 1.5), (0.28, 0.23, 0.365, 0.39, 0.36))
    is_body = (np.abs(np.arange(CANVAS.shape[1]) - centre_x) < half_widths) & (figure.levels < 1.5)
    label_map = np.where(is_body, Region.LOWER, Region.BACKGROUND).astype(np.uint8)

    rows, edges = estimate_torso_edges(figure, label_map, np.zeros_like(is_body), ease=0, arm_girth=1)

    hip_edges = edges[np.searchsorted(figure.levels[rows, 0], 1.05)]
    assert np.ptp(hip_edges) / torso_length == pytest.approx(0.78, rel=0.04)

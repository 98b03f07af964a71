import numpy as np
import pytest

from vision.avatar.random_walker import smooth_probabilities
from vision.raster import fill_unknown, keep_seeded_components, open_mask, smoothstep


def test_smoothstep_falls_when_start_exceeds_end():
    assert smoothstep(10, 0, [-5, 5, 15]) == pytest.approx([1, 0.5, 0])


def test_unknown_pixels_take_the_colour_of_known_ones():
    weights = np.zeros((40, 30), np.float32)
    weights[:5] = 1
    values = np.where(weights[..., None], 0.7, 0).astype(np.float32)

    assert fill_unknown(values, weights) == pytest.approx(0.7, abs=0.01)


def test_only_seeded_components_are_kept():
    mask = np.array([[1, 1, 0, 1]], bool)

    assert keep_seeded_components(mask, np.array([[1, 0, 0, 0]], bool)).tolist() == [[True, True, False, False]]


def test_opening_removes_a_thin_spur():
    mask = np.zeros((30, 50), bool)
    mask[5:25, 5:25] = mask[14:16, 25:45] = True

    opened = open_mask(mask, 3)

    assert opened[15, 15]
    assert not opened[:, 30:].any()


def test_random_walker_changes_class_at_the_edge_of_the_image():
    lab_image = np.zeros((10, 40, 3), np.float32)
    lab_image[:, 10:, 0] = 50
    priors = np.zeros((10, 40, 1))
    priors[:, 0] = 1
    is_free = np.ones((10, 40), bool)
    is_free[:, [0, -1]] = False

    probability = smooth_probabilities(lab_image, priors, np.zeros((10, 40)), is_free, np.ones_like(is_free))

    assert probability[5, 8, 0] > 0.9
    assert probability[5, 11, 0] < 0.1

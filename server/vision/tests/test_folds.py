import numpy as np
import pytest

from vision.folds.sampler import sample_folds
from vision.render.fold_relief import compute_relief, light_relief

SHAPE = (150, 110)


def sample_uniform_folds(direction=(0, 1), amplitude=1.0, seed=0, shape=SHAPE):
    return sample_folds(np.full((*shape, 2), direction, np.float32), np.full(shape, amplitude, np.float32), 80, seed)


def test_same_seed_gives_same_folds():
    assert np.array_equal(sample_uniform_folds(seed=1), sample_uniform_folds(seed=1))


def test_different_seeds_give_uncorrelated_folds():
    correlation = np.corrcoef(sample_uniform_folds(seed=1).ravel(), sample_uniform_folds(seed=2).ravel())[0, 1]

    assert abs(correlation) < 0.3


@pytest.mark.parametrize(("x", "y"), [(0, 1), (1, 0), (1, 1), (-1, 1)])
def test_folds_run_along_direction(x, y):
    slope_y, slope_x = np.gradient(sample_uniform_folds(direction=(x, y)))

    slope_along, slope_across = x * slope_x + y * slope_y, y * slope_x - x * slope_y
    assert slope_across.std() > 1.5 * slope_along.std()


def test_sign_and_length_of_direction_are_ignored():
    assert np.array_equal(sample_uniform_folds(direction=(0, 1)), sample_uniform_folds(direction=(0, -4)))


def test_zero_amplitude_gives_no_folds():
    assert not sample_uniform_folds(amplitude=0).any()


def test_zero_direction_gives_finite_folds():
    assert np.isfinite(sample_uniform_folds(direction=(0, 0))).all()


def test_folds_preserve_mean_luminance():
    assert sample_uniform_folds().mean() == pytest.approx(0, abs=0.002)


def test_region_smaller_than_network_stride_is_supported():
    assert sample_uniform_folds(shape=(3, 2)).shape == (3, 2)


def test_crease_is_shadowed_above_and_lit_below():
    folds = np.zeros((21, 8), np.float32)
    folds[9:12] = -0.2

    log_gains = light_relief(compute_relief(folds, hanging_shares=0), (63, 24))[:, 12]

    assert log_gains[28] < -0.03
    assert log_gains[34] > 0.01


def test_hanging_fabric_has_longer_folds():
    folds = sample_uniform_folds()

    creased, hanging = (compute_relief(folds, hanging_shares=share) for share in (0, 1))

    assert np.diff(hanging, axis=0).std() / hanging.std() < 0.5 * np.diff(creased, axis=0).std() / creased.std()

from itertools import pairwise

import numpy as np
import pytest

from vision.folds.panels import NO_STYLE, Panel
from vision.folds.sampler import sample_folds, sample_styles


def sample_panels(panel, count=6):
    return np.array([sample_folds(panel, np.random.default_rng(seed)) for seed in range(count)])


def test_same_seed_gives_same_folds():
    assert np.array_equal(sample_panels(Panel.SLEEVE, 1), sample_panels(Panel.SLEEVE, 1))


@pytest.mark.parametrize("panel", Panel)
def test_different_seeds_give_different_folds(panel):
    correlations = np.corrcoef(sample_panels(panel).reshape(6, -1))[np.triu_indices(6, 1)]

    assert np.median(correlations) < 0.3


@pytest.mark.parametrize("panel", Panel)
def test_folds_have_about_unit_deviation(panel):
    assert sample_panels(panel).std() == pytest.approx(1, abs=0.25)


def test_trouser_leg_creases_more_at_the_knee_than_on_the_thigh():
    legs = sample_panels(Panel.LEG)

    assert legs[:, 95:130].std() > 2 * legs[:, 45:80].std()


def test_elbow_creases_run_across_the_sleeve():
    slopes_down, slopes_across = np.gradient(sample_panels(Panel.SLEEVE)[:, 90:120], axis=(1, 2))

    assert slopes_down.std() > 1.5 * slopes_across.std()


def test_skirt_folds_run_down():
    slopes_down, slopes_across = np.gradient(sample_panels(Panel.SKIRT), axis=(1, 2))

    assert slopes_across.std() > 3 * slopes_down.std()


def test_leg_has_three_styles():
    styles = sample_styles(Panel.LEG, np.random.default_rng(0))

    assert len(set(styles) - {NO_STYLE}) == 3


def test_two_styles_are_never_adjacent():
    styles = sample_styles(Panel.LEG, np.random.default_rng(0))

    assert all(NO_STYLE in pair for pair in pairwise(styles) if pair[0] != pair[1])

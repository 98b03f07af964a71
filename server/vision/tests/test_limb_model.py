import numpy as np
import pytest

from training.limbs.decomposition import fit_surface_model
from training.limbs.priors import draw_prior
from training.limbs.textures import TextureSample
from vision.body.limb_model import Surface, sample_variation

PRIOR = draw_prior(Surface.ARM)


def create_samples(shading, weights):
    generator = np.random.default_rng(0)
    return [
        TextureSample(shading + tone + generator.normal(0, 0.01, PRIOR.shape), weights)
        for tone in np.linspace(-1.5, 0, 20)
    ]


def test_training_learns_a_crease_that_all_skin_tones_share():
    shading = PRIOR.copy()
    shading[60:63] -= 0.1

    mean = fit_surface_model(create_samples(shading, np.ones_like(PRIOR)), PRIOR).model.mean

    assert (mean - PRIOR)[61].mean() == pytest.approx(-0.085, abs=0.015)


def test_training_keeps_the_prior_where_no_photo_shows_skin():
    weights = np.ones_like(PRIOR)
    weights[:40] = 0

    mean = fit_surface_model(create_samples(PRIOR, weights), PRIOR).model.mean

    assert np.allclose(mean[:40], PRIOR[:40])


@pytest.mark.parametrize("surface", Surface)
def test_no_seed_changes_luminance_by_more_than_a_quarter(surface):
    assert max(np.abs(sample_variation(surface, seed)).max() for seed in range(50)) < 0.22

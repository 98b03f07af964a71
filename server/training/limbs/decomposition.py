"""Principal component analysis of textures that are only partly observed."""

from collections.abc import Sequence

import numpy as np

from training.limbs.textures import TextureSample
from vision.arrays import FloatArray
from vision.body.limb_model import SurfaceModel
from vision.raster import blur_image, fill_unknown

COMPONENT_COUNT = 16
ITERATION_COUNT = 12
# A sample that deviates from the mean by this much, in log luminance, has half weight: it has hard sunlight.
ROBUST_DEVIATION = 0.12
# The mean is smoothed where its samples' weights sum to less than this.
FULL_SUPPORT = 1.5
COMPONENT_SIGMA_TEXELS = 1.5


def fit_surface_model(samples: Sequence[TextureSample]) -> tuple[SurfaceModel, float]:
    """Return the model and the share of the variance that its components explain."""
    values = np.array([sample.log_luminance for sample in samples])
    weights = np.array([sample.weights for sample in samples])
    mean = np.zeros(values.shape[1:])
    for _ in range(ITERATION_COUNT):
        residuals = np.array(
            [_remove_lighting(value - mean, weight) for value, weight in zip(values, weights, strict=True)]
        )
        variances = np.average(residuals**2, axis=(1, 2), weights=weights)
        trust = weights / (1 + variances / ROBUST_DEVIATION**2)[:, None, None]
        mean = mean + (trust * residuals).sum(axis=0) / (trust.sum(axis=0) + 1e-3)
    support = trust.sum(axis=0)
    mean = fill_unknown(mean[..., None], np.minimum(support / FULL_SUPPORT, 1))[..., 0]

    deviations = np.array([blur_image(deviation, COMPONENT_SIGMA_TEXELS) for deviation in trust * residuals])
    _, singular_values, directions = np.linalg.svd(deviations.reshape(len(samples), -1), full_matrices=False)
    components = (singular_values[:, None] * directions)[:COMPONENT_COUNT].reshape(-1, *mean.shape)
    components /= np.sqrt(blur_image(support, COMPONENT_SIGMA_TEXELS) + FULL_SUPPORT)
    explained = float(np.square(singular_values[:COMPONENT_COUNT]).sum() / np.square(singular_values).sum())
    return SurfaceModel(mean.astype(np.float32), components[:, ::2, ::2].astype(np.float16)), explained


def _remove_lighting(residual: FloatArray, weights: FloatArray) -> FloatArray:
    """Subtract the best constant and sideways gradient: tone and side light are measured from each avatar."""
    columns = np.broadcast_to(np.arange(residual.shape[1]), residual.shape)
    line = np.polyfit(columns.ravel(), residual.ravel(), 1, w=np.sqrt(weights.ravel()))
    return residual - np.polyval(line, columns)

"""Principal component analysis of textures that are only partly observed."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from training.limbs.textures import TextureSample
from vision.arrays import FloatArray
from vision.body.limb_model import SurfaceModel
from vision.raster import blur_image, smoothstep

COMPONENT_COUNT = 16
# A sample that correlates less with the prior is in hard sunlight or is not skin.
MIN_PRIOR_CORRELATION = 0.3
# The prior counts as this many samples, so that no single person's skin is reproduced.
PRIOR_SAMPLE_COUNT = 1.5
# Shares of the samples.
SUPPORT_RANGE = (0.16, 0.36)
MAX_DEVIATION = 0.25
COMPONENT_SIGMA_TEXELS = 1.0
# Changes along the surface that are broader than this are shadows of the clothes, not anatomy.
LIGHTING_SIGMA_TEXELS = 12.0


@dataclass(frozen=True)
class SurfaceFit:
    model: SurfaceModel
    sample_count: int
    explained_variance: float


def fit_surface_model(samples: Sequence[TextureSample], prior: FloatArray) -> SurfaceFit:
    accepted = [deviation for sample in samples if (deviation := _subtract_prior(sample, prior))]
    deviations = np.array([sample.log_luminance for sample in accepted])
    weights = np.array([sample.weights for sample in accepted])
    support = weights.sum(axis=0) + PRIOR_SAMPLE_COUNT
    # What only a few samples show is not general.
    weights *= smoothstep(*SUPPORT_RANGE, blur_image(weights.mean(axis=0), 3))
    mean_deviation = (weights * deviations).sum(axis=0) / support

    centred = np.array(
        [blur_image(texture, COMPONENT_SIGMA_TEXELS) for texture in weights * (deviations - mean_deviation)]
    )
    _, singular_values, directions = np.linalg.svd(centred.reshape(len(accepted), -1), full_matrices=False)
    components = (singular_values[:, None] * directions)[:COMPONENT_COUNT].reshape(-1, *prior.shape) / np.sqrt(support)
    model = SurfaceModel((prior + mean_deviation).astype(np.float32), components[:, ::2, ::2].astype(np.float16))
    variances = np.square(singular_values)
    return SurfaceFit(model, len(accepted), float(variances[:COMPONENT_COUNT].sum() / variances.sum()))


def _subtract_prior(sample: TextureSample, prior: FloatArray) -> TextureSample | None:
    """Remove tone, side light and contrast, which are measured from each avatar; None for an unusable sample."""
    shading, contrast = _remove_lighting(sample, prior)
    is_seen = sample.weights > 0
    if np.corrcoef(shading[is_seen], prior[is_seen])[0, 1] < MIN_PRIOR_CORRELATION:
        return None
    deviation = np.clip((shading - contrast * prior) / max(contrast, 1), -MAX_DEVIATION, MAX_DEVIATION)
    lighting = blur_image(deviation * sample.weights, LIGHTING_SIGMA_TEXELS)
    lighting /= blur_image(sample.weights, LIGHTING_SIGMA_TEXELS) + 1e-3
    return TextureSample(deviation - lighting, sample.weights)


def _remove_lighting(sample: TextureSample, template: FloatArray) -> tuple[FloatArray, float]:
    """Fit tone, side light and a multiple of `template`. Return the sample less the first two, and the multiple."""
    columns = np.broadcast_to(np.linspace(-1, 1, template.shape[1]), template.shape)
    basis = np.dstack([np.ones_like(template), columns, template])
    is_seen = sample.weights > 0
    tone, side_light, contrast = np.linalg.lstsq(basis[is_seen], sample.log_luminance[is_seen])[0]
    return sample.log_luminance - tone - side_light * columns, contrast


def measure_error(samples: Sequence[TextureSample], template: FloatArray) -> float:
    """Return the median, over `samples`, of the RMS error in log luminance that `template` leaves."""
    errors = []
    for sample in samples:
        shading, contrast = _remove_lighting(sample, template)
        errors.append(np.sqrt(np.average((shading - contrast * template) ** 2, weights=sample.weights)))
    return float(np.median(errors))

"""Estimates how strongly a garment creases when it is worn."""

import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.labels import Category
from vision.raster import blur_image

FOLD_BAND_PIXELS = (3, 12)
# Folds that the photo already shows stay on the garment, so fewer are generated. Keys are in log luminance.
AMPLITUDE_BY_FOLD_CONTRAST = {0.008: 1.0, 0.04: 0.55}
OUTERWEAR_AMPLITUDE = 0.7


def estimate_fold_amplitude(cutout: Cutout, category: Category) -> float:
    """Return the factor for generated folds: 1 for a light fabric that is smooth in its photo."""
    fine, coarse = (blur_image(cutout.log_luminance, sigma) for sigma in FOLD_BAND_PIXELS)
    amplitude = evaluate_curve(AMPLITUDE_BY_FOLD_CONTRAST, float(np.median(np.abs(fine - coarse)[cutout.mask])))
    return OUTERWEAR_AMPLITUDE * amplitude if category == Category.OUTERWEAR else amplitude

"""Builds the shirt that an open jacket leaves in view, for new outerwear that takes the jacket's place."""

import numpy as np

from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components

# Lengths and levels are in torso lengths.
BREASTBONE_RADIUS = 0.05
THROAT_RADIUS = 0.07
BREASTBONE_LEVELS = (0.0, 0.25)
# The shirt of an open jacket shows down to this level. A yoke or a scarf does not.
MIN_OPENING_LEVEL = 0.42
# A narrower strip is a tie or a placket on the top, and no shirt under it.
MAX_TIE_WIDTH = 0.16
MIN_SAMPLE_COUNT = 200
# The shirt's colours have less than this likelihood under those of the sleeves.
MAX_JACKET_LIKELIHOOD = 1e-4
# In pixels.
NOISE_SIGMA = 2.0
LAPEL_SHADOW_REACH = 4.0


def build_inner_top(subject: Subject, torso: np.ndarray) -> Layer:
    """Return the shirt, continued over the part of `torso` that the jacket covers; empty without an open jacket."""
    figure, shape, top = subject.figure, subject.measurement.shape, subject.label_map == Region.UPPER
    sleeves = subject.measurement.sleeves[0] | subject.measurement.sleeves[1]
    breastbone = top & figure.select_spine(BREASTBONE_RADIUS) & figure.select_levels(*BREASTBONE_LEVELS)
    if min(breastbone.sum(), sleeves.sum()) < MIN_SAMPLE_COUNT:
        return Layer.create_empty()
    jacket_likelihood = figure.colours.compute_likelihood(sleeves)
    samples = breastbone & (jacket_likelihood < MAX_JACKET_LIKELIHOOD)
    if samples.sum() < breastbone.sum() / 2:
        return Layer.create_empty()
    is_like_shirt = figure.colours.compute_likelihood(samples) > jacket_likelihood
    shirt = keep_seeded_components(top & ~sleeves & (blur_image(is_like_shirt, NOISE_SIGMA) > 0.5), samples)
    is_tie = shirt.sum(axis=1).max() < MAX_TIE_WIDTH * figure.landmarks.torso_length
    if is_tie or not (shirt & (figure.levels > MIN_OPENING_LEVEL)).any():
        return Layer.create_empty()
    # The chin's shadow darkens a high collar.
    shirt |= top & figure.select_stroke(np.array([shape.chin, shape.sternal_notch]), THROAT_RADIUS)
    jacket = top & ~shirt
    is_lit = ~dilate_mask(jacket, LAPEL_SHADOW_REACH)
    return extract_part(subject.person, shirt & is_lit, shirt | dilate_mask(jacket, 2) & erode_mask(torso, 1))

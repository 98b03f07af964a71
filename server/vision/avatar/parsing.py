"""Labels each pixel of the person with a `Region`, from colour likelihoods, position priors and image edges."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.position_priors import INSTEP_RAMP, compute_ankle_depth, compute_priors
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.avatar.seeds import HEM_MARGIN, Seeds
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, smoothstep

PARSED_REGIONS = (Region.HAIR, Region.SKIN, Region.UPPER, Region.LOWER, Region.SHOES)
# The pull of a pixel's own evidence in the random walker, from an undecided pixel to a certain one.
PRIOR_WEIGHT_RANGE = (0.001, 0.04)
# Pixels whose neighbourhood agrees on a region with this probability are not solved for.
SETTLED_PROBABILITY = 0.93
NEIGHBOURHOOD_SIGMA_PIXELS = 3.0
# Added to every likelihood, so that position decides colours which no region's samples have.
OUTLIER_LIKELIHOOD = 4e-6


def parse_figure(figure: Figure, seeds: Seeds) -> np.ndarray:
    """Return a uint8 map of `Region` values."""
    probabilities = _compute_probabilities(figure, seeds)[figure.silhouette]
    label_map = np.zeros(figure.silhouette.shape, np.uint8)
    label_map[figure.silhouette] = np.take(PARSED_REGIONS, probabilities.argmax(axis=1))
    # A patch that is cut off from its region's anchors takes the next most probable label.
    for region, anchors in _select_anchors(figure, seeds).items():
        thick_parts = erode_mask((label_map == region) | ~figure.silhouette, 1.5) & figure.silhouette
        is_connected = dilate_mask(keep_seeded_components(thick_parts, anchors), 4)
        probabilities[~is_connected[figure.silhouette], PARSED_REGIONS.index(region)] -= 1
        label_map[figure.silhouette] = np.take(PARSED_REGIONS, probabilities.argmax(axis=1))
    label_map[figure.face] = Region.FACE
    return label_map


def _compute_probabilities(figure: Figure, seeds: Seeds) -> FloatArray:
    priors = compute_priors(figure, seeds)
    likelihoods = {region: figure.colours.compute_likelihood(seeds.samples[region]) for region in PARSED_REGIONS}
    scores = np.array([(likelihoods[region] + OUTLIER_LIKELIHOOD) * priors[region] for region in PARSED_REGIONS])
    posteriors = scores * (figure.silhouette / np.maximum(scores.sum(axis=0), 1e-20))
    agreement = np.maximum.reduce([blur_image(posterior, NEIGHBOURHOOD_SIGMA_PIXELS) for posterior in posteriors])
    is_settled = agreement >= SETTLED_PROBABILITY * blur_image(figure.silhouette, NEIGHBOURHOOD_SIGMA_PIXELS)
    certainty = smoothstep(0.5, 1, posteriors.max(axis=0)) ** 2
    prior_weight = PRIOR_WEIGHT_RANGE[0] + PRIOR_WEIGHT_RANGE[1] * certainty
    is_free = figure.silhouette & ~is_settled
    return smooth_probabilities(figure.lab_image, np.dstack(list(posteriors)), prior_weight, is_free, figure.silhouette)


def _select_anchors(figure: Figure, seeds: Seeds) -> dict[Region, np.ndarray]:
    ankle_depth = compute_ankle_depth(figure)
    midriff = figure.select_spine() & figure.select_levels(seeds.hem_level - HEM_MARGIN, seeds.hem_level + HEM_MARGIN)
    return {
        Region.HAIR: seeds.samples[Region.HAIR] | figure.face,
        Region.SKIN: seeds.samples[Region.SKIN] | midriff | (ankle_depth > INSTEP_RAMP[1]),
        Region.UPPER: figure.select_levels(0, seeds.hem_level),
        Region.SHOES: ankle_depth > 0,
    }

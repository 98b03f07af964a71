"""Labels each pixel of the person with a `Region`, from colour likelihoods, position priors and image edges."""

import numpy as np
from scipy.ndimage import distance_transform_edt

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.position_priors import BOOT_RAMP, INSTEP_RAMP, compute_ankle_depth, compute_priors
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.avatar.seeds import CHEST_LEVELS, HEM_MARGIN, Seeds
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, smoothstep

PARSED_REGIONS = (Region.HAIR, Region.SKIN, Region.UPPER, Region.LOWER, Region.SHOES)
SHADOWED_REGIONS = (Region.SKIN, Region.UPPER, Region.LOWER)
# The pull of a pixel's own evidence in the random walker, from an undecided pixel to a certain one.
PRIOR_WEIGHT_RANGE = (0.001, 0.04)
# Pixels whose neighbourhood agrees on a region with this probability are not solved for.
SETTLED_PROBABILITY = 0.93
NEIGHBOURHOOD_SIGMA_PIXELS = 3.0
MIN_PATCH_RADIUS_PIXELS = 1.5
# Added to every likelihood, so that position decides colours which no region's samples have.
OUTLIER_LIKELIHOOD = 4e-6


def parse_figure(figure: Figure, seeds: Seeds) -> np.ndarray:
    """Return a uint8 map of `Region` values."""
    label_map = np.array(PARSED_REGIONS, np.uint8)[_compute_probabilities(figure, seeds).argmax(axis=2)]
    label_map[_select_socks(figure, seeds, label_map)] = Region.SHOES
    is_anchored = np.zeros_like(figure.silhouette)
    for region, anchors in _select_anchors(figure, seeds).items():
        pixels = (label_map == region) & figure.silhouette
        thick_parts = erode_mask(pixels | ~figure.silhouette, MIN_PATCH_RADIUS_PIXELS) & pixels
        is_anchored |= pixels & dilate_mask(keep_seeded_components(thick_parts, anchors), 2 * MIN_PATCH_RADIUS_PIXELS)
    # A patch that is cut off from its region's anchors takes the label of what surrounds it.
    nearest = distance_transform_edt(~is_anchored, return_distances=False, return_indices=True)
    label_map = label_map[tuple(nearest)] * figure.silhouette
    label_map[figure.face] = Region.FACE
    return label_map


def _compute_probabilities(figure: Figure, seeds: Seeds) -> FloatArray:
    likelihoods = {
        region: figure.colours.compute_likelihood(seeds.samples[region], includes_shadows=region in SHADOWED_REGIONS)
        for region in PARSED_REGIONS
    }
    priors = compute_priors(figure, seeds, likelihoods)
    scores = np.array([(likelihoods[region] + OUTLIER_LIKELIHOOD) * priors[region] for region in PARSED_REGIONS])
    posteriors = scores * (figure.silhouette / np.maximum(scores.sum(axis=0), 1e-20))
    agreement = np.maximum.reduce([blur_image(posterior, NEIGHBOURHOOD_SIGMA_PIXELS) for posterior in posteriors])
    is_settled = agreement >= SETTLED_PROBABILITY * blur_image(figure.silhouette, NEIGHBOURHOOD_SIGMA_PIXELS)
    certainty = smoothstep(0.5, 1, posteriors.max(axis=0)) ** 2
    prior_weight = PRIOR_WEIGHT_RANGE[0] + PRIOR_WEIGHT_RANGE[1] * certainty
    is_free = figure.silhouette & ~is_settled
    return smooth_probabilities(figure.lab_image, np.dstack(list(posteriors)), prior_weight, is_free, figure.silhouette)


def _select_socks(figure: Figure, seeds: Seeds, label_map: np.ndarray) -> np.ndarray:
    """Return what has the lower garment's colour near the ankles but is separate from that garment."""
    lower = (label_map == Region.LOWER) & figure.silhouette
    ankle_depth = compute_ankle_depth(figure)
    return lower & ~keep_seeded_components(lower, seeds.samples[Region.LOWER] | (ankle_depth < BOOT_RAMP[0]))


def _select_anchors(figure: Figure, seeds: Seeds) -> dict[Region, np.ndarray]:
    ankle_depth = compute_ankle_depth(figure)
    midriff = figure.select_spine() & figure.select_levels(seeds.hem_level - HEM_MARGIN, seeds.hem_level + HEM_MARGIN)
    return {
        Region.HAIR: seeds.samples[Region.HAIR] | figure.face,
        Region.SKIN: seeds.samples[Region.SKIN] | midriff | figure.face | (ankle_depth > INSTEP_RAMP[1]),
        Region.UPPER: seeds.samples[Region.UPPER] | figure.select_levels(CHEST_LEVELS[0], seeds.hem_level),
        Region.LOWER: figure.select_levels(seeds.hem_level, np.inf),
        Region.SHOES: ankle_depth > 0,
    }

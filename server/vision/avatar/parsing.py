"""Labels each pixel of the person with a `Region`. The parser locates the regions; colours and edges outline them."""

import numpy as np
from scipy.ndimage import distance_transform_edt

from vision.arrays import FloatArray, Mask
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.body.shape import SIDES
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, smoothstep

# A region's colours are sampled where it has this probability, away from the edge of that area.
SAMPLE_PROBABILITY = 0.8
SAMPLE_MARGIN_PIXELS = 2
# The second pass samples the result of the first, which has fewer pixels of a neighbouring region.
SAMPLING_PASS_COUNT = 2
# The parser's edges are a few pixels off, so each prior is mixed with a blurred copy.
PRIOR_SIGMA_PIXELS = 3.0
BLURRED_PRIOR_SHARE = 0.15
PRIOR_EXPONENT = 2.0
# Added to every likelihood, so that the prior decides colours which no region's samples have.
OUTLIER_LIKELIHOOD = 1e-5
# The pull of a pixel's own evidence in the random walker, from an undecided pixel to a certain one.
PRIOR_WEIGHT_RANGE = (0.001, 0.04)
# Pixels whose neighbourhood agrees on a region with this probability are not solved for.
SETTLED_PROBABILITY = 0.93
NEIGHBOURHOOD_SIGMA_PIXELS = 3.0
MIN_PATCH_RADIUS_PIXELS = 1.5
# A patch of a region needs one pixel with both of these.
ANCHOR_PRIOR = 0.15
ANCHOR_POSTERIOR = 0.97
# In torso lengths.
BONE_RADIUS = 0.06
HAIR_ROOT_REACH = 0.1


def parse_figure(figure: Figure, priors: dict[Region, Mask]) -> np.ndarray:
    """Return a uint8 map of `Region` values."""
    posteriors = _compute_posteriors(figure, list(priors.values()))
    label_map = np.array(list(priors), np.uint8)[_follow_edges(figure, posteriors).argmax(axis=2)]
    is_anchored = np.zeros_like(figure.silhouette)
    for (region, prior), posterior in zip(priors.items(), posteriors, strict=True):
        anchors = (prior > ANCHOR_PRIOR) & (posterior > ANCHOR_POSTERIOR) & _select_anchor_zone(figure, region)
        pixels = (label_map == region) & figure.silhouette
        thick_parts = erode_mask(pixels | ~figure.silhouette, MIN_PATCH_RADIUS_PIXELS) & pixels
        is_anchored |= pixels & dilate_mask(keep_seeded_components(thick_parts, anchors), 2 * MIN_PATCH_RADIUS_PIXELS)
    # A patch without an anchor takes the label of what surrounds it.
    nearest = distance_transform_edt(~is_anchored, return_distances=False, return_indices=True)
    label_map = label_map[tuple(nearest)] * figure.silhouette
    label_map[figure.face] = Region.FACE
    return label_map


def _select_anchor_zone(figure: Figure, region: Region) -> np.ndarray:
    """Hair starts at the face, and skin lies on a bone. A patch elsewhere is a print or a highlight."""
    if region == Region.HAIR:
        return figure.compute_distance_to(figure.face) < HAIR_ROOT_REACH
    if region != Region.SKIN:
        return figure.silhouette
    landmarks = figure.landmarks
    bones = figure.face | figure.finger_bones | figure.select_spine()
    for side in SIDES:
        bones |= figure.select_stroke(landmarks.get_arm(side))
        bones |= figure.select_stroke(landmarks.get_chain((*LEG_JOINTS, Joint.TOE), side))
    return figure.compute_distance_to(bones) < BONE_RADIUS


def _compute_posteriors(figure: Figure, priors: list[Mask]) -> FloatArray:
    """Return the probability of each region given its prior and its colours, (region count, height, width)."""
    posteriors = np.array(priors) * figure.silhouette
    blurred_priors = np.array([blur_image(prior, PRIOR_SIGMA_PIXELS) for prior in posteriors])
    weights = (posteriors + BLURRED_PRIOR_SHARE * (blurred_priors - posteriors)) ** PRIOR_EXPONENT
    # The face has eyes, lips and perhaps a beard, which are not the colours of the neck.
    is_usable = ~figure.face | select_face_skin(figure)
    for _ in range(SAMPLING_PASS_COUNT):
        samples = (
            erode_mask(posterior > SAMPLE_PROBABILITY, SAMPLE_MARGIN_PIXELS) & is_usable for posterior in posteriors
        )
        likelihoods = np.array([figure.colours.compute_likelihood(each, includes_shadows=True) for each in samples])
        scores = (likelihoods + OUTLIER_LIKELIHOOD) * weights
        posteriors = scores * (figure.silhouette / np.maximum(scores.sum(axis=0), 1e-20))
    return posteriors


def _follow_edges(figure: Figure, posteriors: FloatArray) -> FloatArray:
    agreement = np.maximum.reduce([blur_image(posterior, NEIGHBOURHOOD_SIGMA_PIXELS) for posterior in posteriors])
    is_settled = agreement >= SETTLED_PROBABILITY * blur_image(figure.silhouette, NEIGHBOURHOOD_SIGMA_PIXELS)
    certainty = smoothstep(0.5, 1, posteriors.max(axis=0)) ** 2
    prior_weight = PRIOR_WEIGHT_RANGE[0] + PRIOR_WEIGHT_RANGE[1] * certainty
    is_free = figure.silhouette & ~is_settled
    return smooth_probabilities(figure.lab_image, np.dstack(list(posteriors)), prior_weight, is_free, figure.silhouette)

"""Labels each pixel of the person with a `Region`, from colour likelihoods, position priors and image edges."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.avatar.seeds import Seeds
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, smoothstep

PARSED_REGIONS = (Region.HAIR, Region.SKIN, Region.UPPER, Region.LOWER, Region.SHOES)
PRIOR_WEIGHT = 0.04
# Pixels whose neighbourhood agrees on a region with this probability are not solved for.
SETTLED_PROBABILITY = 0.93
# Added to every likelihood, so that position decides colours which no region's samples have.
OUTLIER_LIKELIHOOD = 4e-6


def parse_figure(figure: Figure, seeds: Seeds) -> np.ndarray:
    """Return a uint8 map of `Region` values."""
    crop = Box.from_mask(figure.silhouette).get_slices(CANVAS)
    priors = _compute_priors(figure, seeds)
    scores = np.dstack(
        [
            ((figure.colours.compute_likelihood(seeds.samples[region]) + OUTLIER_LIKELIHOOD) * priors[region])[crop]
            for region in PARSED_REGIONS
        ]
    )
    posteriors = scores / np.maximum(scores.sum(axis=2, keepdims=True), 1e-20)
    domain = figure.silhouette[crop]
    agreement = blur_image(posteriors * domain[..., None], 3).max(axis=2)
    is_free = domain & (agreement < SETTLED_PROBABILITY * blur_image(domain, 3))
    prior_weight = PRIOR_WEIGHT * (0.02 + smoothstep(0.5, 1, posteriors.max(axis=2)) ** 2)
    probabilities = smooth_probabilities(figure.lab_image[crop], posteriors, prior_weight, is_free, domain)

    for region, anchors in _get_anchors(figure, seeds).items():
        channel = PARSED_REGIONS.index(region)
        is_region = (probabilities.argmax(axis=2) == channel) & domain
        connected = keep_seeded_components(erode_mask(is_region | ~domain, 1.5) & domain, anchors[crop])
        probabilities[~dilate_mask(connected, 4), channel] = -1
    label_map = np.zeros(CANVAS.shape, np.uint8)
    label_map[crop] = np.array(PARSED_REGIONS)[probabilities.argmax(axis=2)] * domain
    label_map[figure.face] = Region.FACE
    return label_map


def _get_anchors(figure: Figure, seeds: Seeds) -> dict[Region, np.ndarray]:
    """Return the pixels to which a patch of each region must be connected."""
    midriff = figure.select_spine(0.01) & figure.select_levels(seeds.hem_level - 0.05, seeds.hem_level + 0.1)
    return {
        Region.HAIR: seeds.samples[Region.HAIR] | figure.face,
        Region.SKIN: seeds.samples[Region.SKIN] | midriff | (_compute_ankle_depth(figure) > -0.1),
        Region.UPPER: figure.levels + np.zeros(CANVAS.shape) > 0,
        Region.SHOES: _compute_ankle_depth(figure) > 0,
    }


def _compute_priors(figure: Figure, seeds: Seeds) -> dict[Region, FloatArray]:
    """Return how plausible each region is at each pixel. Lengths are in torso lengths."""
    levels = figure.levels
    shoulder_depth = _compute_shoulder_depth(figure)
    ankle_depth = _compute_ankle_depth(figure)
    face_distance = figure.compute_distance_to(figure.face)
    arms = [figure.select_stroke(figure.landmarks.get_arm(side), 0.01) for side in SIDES]
    on_arms = smoothstep(0.2, 0.08, figure.compute_distance_to(arms[0] | arms[1]))
    hem_width = 0.005 if seeds.is_one_piece else 0.08
    below_hem = smoothstep(-hem_width, hem_width, levels - seeds.hem_level)
    # An open jacket hangs below the hem that the shirt under it shows.
    overhang = 0.03 * smoothstep(0.7, 0.3, levels - seeds.hem_level)

    on_bare_limbs = np.maximum(
        smoothstep(0.2, 0.04, figure.compute_distance_to(seeds.limb_skin)),
        smoothstep(0.12, 0.01, figure.compute_distance_to(seeds.hand_skin)),
    )
    on_neck = smoothstep(0.3, 0.1, face_distance) * figure.select_spine(0.3)
    on_trunk = 0.1 * smoothstep(0.95, 0.8, levels)
    on_feet = 0.3 * smoothstep(-0.2, -0.1, ankle_depth)
    return {
        Region.HAIR: (0.12 + smoothstep(0.04, -0.06, shoulder_depth)) * smoothstep(1.1, 0.45, face_distance),
        Region.SKIN: 2 * on_bare_limbs + on_neck + on_trunk + on_feet,
        Region.UPPER: np.maximum(1 - below_hem + overhang, on_arms) * smoothstep(-0.16, 0, shoulder_depth) ** 2
        + 0.5 * on_arms,
        Region.LOWER: (below_hem + 0.02 * smoothstep(-0.25, -0.1, levels - seeds.hem_level))
        * smoothstep(0.16, -0.1, ankle_depth)
        + 1e-4 * below_hem,
        Region.SHOES: smoothstep(-0.1, 0.1, ankle_depth) + 0.05 * smoothstep(-0.7, -0.1, ankle_depth),
    }


def _compute_shoulder_depth(figure: Figure) -> Mask:
    """Return the distance below the line that runs over both shoulders and under the chin."""
    left, right = figure.landmarks.get_pair(Joint.SHOULDER)
    neck_half_width = figure.landmarks.face_width / 2
    centre_x = (left[0] + right[0]) / 2
    knots_x = [left[0], centre_x - neck_half_width, centre_x + neck_half_width, right[0]]
    knot_levels = [figure.convert_to_level(left[1]) - 0.09, -0.2, -0.2, figure.convert_to_level(right[1]) - 0.09]
    return (figure.levels - np.interp(np.arange(CANVAS.right), knots_x, knot_levels)).astype(np.float32)


def _compute_ankle_depth(figure: Figure) -> Mask:
    """Return the distance below the nearer ankle."""
    ankles = figure.landmarks.get_pair(Joint.ANKLE)
    ankles = ankles[np.argsort(ankles[:, 0])]
    ankle_levels = np.where(np.arange(CANVAS.right) < ankles[:, 0].mean(), *figure.convert_to_level(ankles[:, 1]))
    return (figure.levels - ankle_levels).astype(np.float32)

"""Relabels an arm's shadow on beige or brown clothes, which parsing takes for skin. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import PALM_CHAIN
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box
from vision.raster import compute_inner_distance, dilate_mask

ARM_CORE_RADIUS = 0.035
PALM_CORE_RADIUS = 0.012
ARM_REACH = 0.14
MAX_SHADOW_WIDTH = 0.04
# Small, so that the sharpest edge between the arm's core and the clothes decides, and not the colour.
PRIOR_WEIGHT = 0.002
MIN_SKIN_PROBABILITY = 0.35


def relabel_arm_shadows(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """A shadow fades into the clothes, but meets the arm along a sharp edge. Both arguments cover the canvas."""
    result = label_map.copy()
    for side in SIDES:
        if (hand := figure.landmarks.hands[side]) is None:
            continue
        arm = figure.landmarks.get_arm(side)
        core = figure.select_stroke(arm, ARM_CORE_RADIUS) | figure.select_hand(side)
        core |= figure.select_stroke(hand[PALM_CHAIN], PALM_CORE_RADIUS)
        box = Box.from_points(np.vstack([arm[1:], hand]), ARM_REACH * figure.landmarks.torso_length).intersect(CANVAS)
        if not box.is_empty:
            crop = box.get_slices(CANVAS)
            result[crop] = _relabel_crop(
                figure.lab_image[crop], result[crop], core[crop], figure.landmarks.torso_length
            )
    return result


def _relabel_crop(lab_image: np.ndarray, label_map: np.ndarray, core: np.ndarray, torso_length: float) -> np.ndarray:
    skin, upper, lower = (label_map == region for region in (Region.SKIN, Region.UPPER, Region.LOWER))
    is_free = skin & ~core & dilate_mask(core, ARM_REACH * torso_length)
    is_free &= dilate_mask(upper | lower, MAX_SHADOW_WIDTH * torso_length)
    priors, weights = skin[..., None].astype(np.float32), np.full(skin.shape, PRIOR_WEIGHT)
    probability = smooth_probabilities(lab_image, priors, weights, is_free, skin | upper | lower)[..., 0]
    nearest = np.where(compute_inner_distance(~upper) < compute_inner_distance(~lower), Region.UPPER, Region.LOWER)
    return np.where(is_free & (probability < MIN_SKIN_PROBABILITY), nearest, label_map)

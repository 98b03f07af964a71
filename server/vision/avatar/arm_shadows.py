"""Relabels an arm's shadow on beige or brown clothes, which parsing takes for skin. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import PALM_CHAIN
from vision.avatar.random_walker import smooth_probabilities
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box
from vision.raster import compute_inner_distance, dilate_mask, fill_unknown

ARM_CORE_RADIUS = 0.035
FINGER_CORE_RADIUS = 0.002
ARM_REACH = 0.14
MAX_SHADOW_WIDTH = 0.04
# The pull of a pixel's hue in the random walker.
PRIOR_WEIGHT = 0.02
# Below this CIELAB lightness, hue is noise.
MIN_LIGHTNESS = 15.0
MIN_SKIN_PROBABILITY = 0.45


def relabel_arm_shadows(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """A shadow has the hue of the clothes and fades into them. Both arguments cover the canvas."""
    result = label_map.copy()
    for side in SIDES:
        if (hand := figure.landmarks.hands[side]) is None:
            continue
        arm = figure.landmarks.get_arm(side)
        core = figure.select_stroke(arm, ARM_CORE_RADIUS) | figure.select_hand(side, FINGER_CORE_RADIUS)
        core |= figure.select_stroke(hand[PALM_CHAIN], FINGER_CORE_RADIUS)
        box = Box.from_points(np.vstack([arm[1:], hand]), ARM_REACH * figure.landmarks.torso_length).intersect(CANVAS)
        if not box.is_empty:
            result[box.get_slices(CANVAS)] = _relabel_box(figure, result, core, box)
    return result


def _relabel_box(figure: Figure, label_map: np.ndarray, core: np.ndarray, box: Box) -> np.ndarray:
    crop, torso_length = box.get_slices(CANVAS), figure.landmarks.torso_length
    skin, upper, lower = (label_map[crop] == region for region in (Region.SKIN, Region.UPPER, Region.LOWER))
    clothes = upper | lower
    is_free = skin & ~core[crop] & dilate_mask(core[crop], ARM_REACH * torso_length)
    is_free &= dilate_mask(clothes, MAX_SHADOW_WIDTH * torso_length)
    if not is_free.any():
        return label_map[crop]
    lab_image, chroma = figure.lab_image[crop], figure.relative_chroma[crop]
    skin_distances = np.linalg.norm(chroma - np.median(chroma[skin], axis=0), axis=2)
    is_like_skin = skin_distances < np.linalg.norm(chroma - fill_unknown(chroma, clothes), axis=2)
    priors = (skin & (~is_free | is_like_skin | (lab_image[..., 0] < MIN_LIGHTNESS)))[..., None].astype(np.float32)
    probability = smooth_probabilities(lab_image, priors, np.full(skin.shape, PRIOR_WEIGHT), is_free, skin | clothes)
    nearest = np.where(compute_inner_distance(~upper) < compute_inner_distance(~lower), Region.UPPER, Region.LOWER)
    return np.where(is_free & (probability[..., 0] < MIN_SKIN_PROBABILITY), nearest, label_map[crop])

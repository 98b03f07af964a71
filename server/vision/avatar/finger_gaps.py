"""Relabels what shows between the fingers and beside the forearm, which parsing smooths into the skin."""

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import THUMB_JOINT_INDEX
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.layer import Box
from vision.raster import blur_image, dilate_mask, erode_mask, fill_convex_hull, fill_unknown

# Lengths are in torso lengths.
HAND_REACH = 0.3
FINGER_REACH = 0.2
THUMB_RADIUS = 0.017
# Indices of the hand's landmarks: the wrist, the base of the thumb and the knuckles.
PALM_OUTLINE = [0, 1, 2, 5, 9, 13, 17]
PALM_RADIUS = 0.022
# A thinner patch is the mixed edge of the hand.
MIN_HIGHLIGHT_RADIUS_PIXELS = 1.5
ARM_EDGE_PIXELS = 5
# Shading changes lightness far more than hue, so lightness counts less in colour distances.
LAB_WEIGHTS = np.array([0.35, 1, 1], np.float32)
# A pixel leaves the hand when it is this much nearer to another region's colour than to the skin's.
MAX_DISTANCE_RATIO = 0.8
# How far from a region its colour may show through a gap, in pixels.
REGION_REACHES = {Region.BACKGROUND: 40, Region.UPPER: 8, Region.LOWER: 8}
# Below this CIELAB lightness, shadowed skin and dark cloth look alike.
MIN_LIGHTNESS = 30.0


def open_finger_gaps(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    result = label_map.copy()
    image_box = Box(0, 0, label_map.shape[1], label_map.shape[0])
    for side in SIDES:
        hand_axis = figure.landmarks.get_hand_axis(side)
        points = np.vstack([figure.landmarks.get_arm(side)[1], hand_axis])
        box = Box.from_points(points, HAND_REACH * figure.landmarks.torso_length)
        crop = box.intersect(image_box).get_slices(image_box)
        hand = figure.select_stroke(hand_axis[1:], FINGER_REACH)
        relabelled = _relabel_skin(figure.lab_image[crop], result[crop], hand[crop])
        # Clothes can lie in front of the palm, but the backdrop cannot show through it.
        gaps = (relabelled == Region.BACKGROUND) & (result[crop] == Region.SKIN)
        highlights = erode_mask(gaps, MIN_HIGHLIGHT_RADIUS_PIXELS) & _select_palm(figure, side)[crop]
        is_kept = _select_thumbnail(figure, side)[crop] | gaps & dilate_mask(highlights, ARM_EDGE_PIXELS)
        result[crop] = np.where(is_kept, result[crop], relabelled)
    return result


def _select_thumbnail(figure: Figure, side: int) -> np.ndarray:
    """A nail is as pale as a studio backdrop."""
    hand = figure.landmarks.hands[side]
    if hand is None:
        return np.zeros_like(figure.silhouette)
    return figure.select_stroke(hand[THUMB_JOINT_INDEX : THUMB_JOINT_INDEX + 2], THUMB_RADIUS)


def _select_palm(figure: Figure, side: int) -> np.ndarray:
    hand = figure.landmarks.hands[side]
    if hand is None:
        return np.zeros_like(figure.silhouette)
    return fill_convex_hull(figure.select_stroke(hand[PALM_OUTLINE], PALM_RADIUS)) > 0.5


def _relabel_skin(lab_image: np.ndarray, label_map: np.ndarray, hand: np.ndarray) -> np.ndarray:
    skin = label_map == Region.SKIN
    if not skin.any():
        return label_map
    colours = lab_image * LAB_WEIGHTS
    best_distance = MAX_DISTANCE_RATIO * np.linalg.norm(colours - np.median(colours[skin], axis=0), axis=2)
    best_region = label_map.copy()
    for region, reach in REGION_REACHES.items():
        samples = erode_mask(label_map == region, 2)
        if samples.any():
            distance = np.linalg.norm(colours - fill_unknown(colours, samples), axis=2)
            is_better = (distance < best_distance) & dilate_mask(samples, reach)
            best_region[is_better], best_distance[is_better] = region, distance[is_better]
    is_other = (best_region != Region.SKIN) & ((lab_image[..., 0] > MIN_LIGHTNESS) | ~skin)
    # In the middle of the forearm, a pale pixel is a highlight.
    could_be_gap = skin & (hand | ~erode_mask(skin, ARM_EDGE_PIXELS))
    return np.where(could_be_gap & is_other & (blur_image(is_other, 1) > 0.45), best_region, label_map)

"""Removes floor shadows and loose cords from the mask of a foot. Lengths are in torso lengths."""

import cv2
import numpy as np
from scipy.ndimage import maximum_filter

from vision.arrays import FloatArray
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box
from vision.raster import dilate_mask, erode_mask, keep_largest_component, keep_seeded_components, open_mask

# Within this height above the lowest pixel, whatever is narrower than a toe may be a shadow on the floor.
SOLE_HEIGHT = 0.07
MIN_TOE_RADIUS = 0.04
EDGE_REACH_PIXELS = 3
# Of the median sharpness of the foot's outline.
MIN_SHARPNESS_SHARE = 0.75
MAX_CORD_RADIUS_PIXELS = 3


def remove_floor_shadow(subject: Subject, mask: np.ndarray) -> np.ndarray:
    crop = Box.from_mask(mask).expand(2 * EDGE_REACH_PIXELS).intersect(CANVAS).get_slices(CANVAS)
    torso_length, trimmed = subject.measurement.shape.torso_length, np.zeros_like(mask)
    trimmed[crop] = _select_shoe(subject.figure.lab_image[crop], mask[crop], torso_length)
    return trimmed


def _select_shoe(lab_image: FloatArray, foot: np.ndarray, torso_length: float) -> np.ndarray:
    """Return `foot` without its narrow parts on the floor, unless their outline is as sharp as a pointed toe's."""
    above_sole = foot & (np.arange(len(foot))[:, None] < Box.from_mask(foot).bottom - SOLE_HEIGHT * torso_length)
    thick_parts = open_mask(foot, MIN_TOE_RADIUS * torso_length)
    # A stiletto is narrow too, but it starts higher up.
    kept = thick_parts | above_sole | keep_seeded_components(foot & ~dilate_mask(thick_parts, 1), above_sole)
    sharpness = maximum_filter(np.linalg.norm(np.gradient(lab_image, axis=(0, 1)), axis=(0, 3)), EDGE_REACH_PIXELS)
    outline = foot & ~erode_mask(foot, EDGE_REACH_PIXELS / 2)
    min_sharpness = MIN_SHARPNESS_SHARE * np.median(sharpness[outline])
    component_count, components = cv2.connectedComponents((foot & ~kept).view(np.uint8))
    for index in range(1, component_count):
        edge = sharpness[outline & (components == index)]
        if len(edge) == 0 or np.median(edge) > min_sharpness:
            kept |= components == index
    return np.asarray(kept)


def remove_cords(foot: np.ndarray) -> np.ndarray:
    """Remove the thin parts beside and above the foot. Those under it are heels."""
    body = keep_largest_component(open_mask(foot, MAX_CORD_RADIUS_PIXELS))
    return keep_seeded_components(foot & np.logical_or.accumulate(dilate_mask(body, MAX_CORD_RADIUS_PIXELS)), body)

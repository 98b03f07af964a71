"""Divides two feet that stand so close together that the silhouette joins them."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, minimum_filter1d

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.layer import CANVAS, Box
from vision.raster import blur_image, dilate_mask, keep_largest_component, keep_seeded_components, open_mask

CONTACT_REACH_PIXELS = 2
# Feet that are nearer than this, or not on one floor line, hide each other. In torso lengths.
MIN_FOOT_SPACING = 0.11
MAX_SOLE_STEP = 0.13
# The seam between two feet avoids pixels within this CIELAB distance of their colour, and keeps near the middle.
SEAM_COLOUR_SCALE = 12.0
SEAM_CENTRING = 6.0
SEAM_SMOOTHING_PIXELS = 6
# Colours are sampled on this many rows from the bottom.
SAMPLE_ROW_COUNT = 50
# Of the floor's lightness. A darker seam is a crease, whose colour the heels share.
MIN_GAP_LIGHTNESS_SHARE = 0.65
MIN_GAP_CONTRAST = 8  # in CIELAB
# A pixel of the gap is this many times nearer to the seam's colour than to the feet's.
GAP_BIAS = 1.5
MAX_GAP_REACH_PIXELS = 18
MIN_FOOT_RADIUS_PIXELS = 3


def are_feet_abutting(figure: Figure, masks: list[np.ndarray]) -> bool:
    """Return whether the two feet touch while they stand side by side."""
    if not (dilate_mask(masks[0], CONTACT_REACH_PIXELS) & masks[1]).any():
        return False
    torso_length = figure.landmarks.torso_length
    spacing = np.diff([figure.landmarks.get_pair(joint)[:, 0] for joint in (Joint.ANKLE, Joint.TOE)]).mean()
    sole_step = abs(Box.from_mask(masks[0]).bottom - Box.from_mask(masks[1]).bottom)
    return bool(spacing > MIN_FOOT_SPACING * torso_length and sole_step < MAX_SOLE_STEP * torso_length)


def split_abutting_feet(figure: Figure, masks: list[np.ndarray]) -> list[np.ndarray]:
    """Divide the pair along the crease between the feet, and drop the floor that shows in it."""
    pair = masks[0] | masks[1]
    box = Box.from_mask(pair)
    crop = box.get_slices(CANVAS)
    lab_image, toe_rows = figure.lab_image[crop], np.arange(box.shape[0])[:, None] > box.shape[0] - SAMPLE_ROW_COUNT
    foot_colour = np.median(lab_image[pair[crop] & toe_rows], axis=0)
    foot_distances = np.linalg.norm(lab_image - foot_colour, axis=2)
    offsets = np.arange(box.shape[1]) - _find_seam(foot_distances, masks[0][crop], masks[1][crop])[:, None]
    gap = _select_gap(lab_image, foot_distances, pair[crop], toe_rows, offsets)
    feet = np.zeros((2, *pair.shape), bool)
    feet[:, *crop] = (offsets < 0) & ~gap, (offsets >= 0) & ~gap
    return [keep_largest_component(open_mask(pair & foot, MIN_FOOT_RADIUS_PIXELS)) for foot in feet]


def _select_gap(
    lab_image: FloatArray, foot_distances: FloatArray, pair: np.ndarray, toe_rows: np.ndarray, offsets: np.ndarray
) -> np.ndarray:
    """Return the pixels round the seam that have its colour, if that is the colour of a shaded floor."""
    seam = pair & toe_rows & (offsets == 0)
    if not seam.any():
        return seam
    seam_colour = np.median(lab_image[seam], axis=0)
    is_crease = seam_colour[0] < MIN_GAP_LIGHTNESS_SHARE * np.median(lab_image[~pair, 0])
    if is_crease or np.median(foot_distances[seam]) < MIN_GAP_CONTRAST:
        return np.zeros_like(seam)
    is_like_seam = blur_image(foot_distances - GAP_BIAS * np.linalg.norm(lab_image - seam_colour, axis=2), 1) > 0
    return keep_seeded_components(is_like_seam & (np.abs(offsets) < MAX_GAP_REACH_PIXELS), seam)


def _find_seam(foot_distances: FloatArray, left: np.ndarray, right: np.ndarray) -> np.ndarray:
    """Return the column, on each row, of the cheapest path from the top of the two feet to their bottom."""
    pair = left | right
    height, width = pair.shape
    costs = pair * (1 + np.exp(-foot_distances / SEAM_COLOUR_SCALE))
    # Rows with one shin alone would pull the seam round the outside of its foot.
    has_both = left.any(axis=1) & right.any(axis=1)
    middles = [np.flatnonzero(row)[[0, -1]].mean() for row in pair[has_both]] or [width / 2]
    costs += np.square(SEAM_CENTRING * (np.arange(width) - np.median(middles)) / width)
    for row in range(1, height):
        costs[row] += minimum_filter1d(costs[row - 1], 3)
    columns = [int(costs[-1].argmin())]
    for row_costs in costs[-2::-1]:
        start = max(columns[-1] - 1, 0)
        columns.append(start + int(row_costs[start : columns[-1] + 2].argmin()))
    return np.round(gaussian_filter1d(np.array(columns[::-1], float), SEAM_SMOOTHING_PIXELS, mode="nearest"))

"""Finds a slit or a keyhole below the middle of a round neckline. Lengths are in half chest widths."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.arrays import Mask, Points
from vision.garment.attributes import COLLARLESS_NECKLINES, Neckline
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.outline import create_edges
from vision.layer import Box
from vision.raster import keep_largest_component

SEARCH_HALF_WIDTH = 0.3
MAX_SLIT_OFFSET = 0.08
# The lining network sees a slit faintly. At PROBE_DEPTH below the neckline it is narrow, unlike a deeper neckline.
MIN_SLIT_PROBABILITY = 0.25
MIN_PROBE_PROBABILITY = 0.45
PROBE_DEPTH = 0.13
MAX_PROBE_WIDTH = 0.25
SLIT_DEPTH_RANGE = (0.22, 0.6)
MIN_KEYHOLE_HEIGHT = 0.45
MIN_KEYHOLE_HEIGHT_PER_WIDTH = 2
# Beside a keyhole in the back, the photo shows lining.
MAX_KEYHOLE_LINING_PROBABILITY = 0.4
# Above 1, a keyhole is widest below its middle.
KEYHOLE_EXPONENT = 1.3
KEYHOLE_POSITIONS = np.linspace(0, 1, 21)


def find_slit(lining: Mask, bottom: Points, unit: float) -> Points | None:
    """Return a triangle round the strip of `lining` that hangs from the neckline's `bottom`, if there is one."""
    left, top = max(int(bottom[0] - SEARCH_HALF_WIDTH * unit), 0), int(bottom[1])
    window = lining[top : top + int(SLIT_DEPTH_RANGE[1] * unit), left : int(bottom[0] + SEARCH_HALF_WIDTH * unit)]
    slit_mask = keep_largest_component(window > MIN_SLIT_PROBABILITY)
    widths, probe_row = slit_mask.sum(axis=1), int(PROBE_DEPTH * unit)
    depth = np.count_nonzero(widths)
    if depth < SLIT_DEPTH_RANGE[0] * unit or not widths[0]:
        return None
    if widths[probe_row] > MAX_PROBE_WIDTH * unit or window[probe_row].max() < MIN_PROBE_PROBABILITY:
        return None
    centre_x = left + np.nonzero(slit_mask[probe_row:])[1].mean()
    if abs(centre_x - bottom[0]) > MAX_SLIT_OFFSET * unit:
        return None
    # The triangle starts above the neckline, which rises on both sides of it.
    half_width = widths[probe_row] / 2 * (depth + probe_row) / depth
    return np.column_stack([centre_x + half_width * np.arange(-1, 2), [top - probe_row, top + depth, top - probe_row]])


def find_keyhole(cutout: Cutout, lining: Mask, landmarks: Landmarks) -> Points | None:
    """Return the outline of a tall hole that the landmark model took for the neck opening, down to the armpits."""
    if landmarks.neckline not in COLLARLESS_NECKLINES:
        return None
    (bottom_x, bottom_y), unit = landmarks.neck[1], landmarks.half_width
    hole = keep_largest_component(binary_fill_holes(cutout.mask) & ~cutout.mask)
    if not hole.any():
        return None
    box = Box.from_mask(hole)
    (height, width), centre_x = box.shape, (box.left + box.right) / 2
    is_tall = height > max(MIN_KEYHOLE_HEIGHT * unit, MIN_KEYHOLE_HEIGHT_PER_WIDTH * width)
    is_at_neck = abs(centre_x - bottom_x) < width and landmarks.neck[::2, 1].max() < box.top < bottom_y
    is_beside = cutout.mask[box.top : box.bottom, box.left : box.right]
    lining_beside = lining[box.top : box.bottom, box.left : box.right][is_beside]
    if not (is_tall and is_at_neck and lining_beside.sum() < MAX_KEYHOLE_LINING_PROBABILITY * lining_beside.size):
        return None
    rows = np.interp(KEYHOLE_POSITIONS, [0, 1], [box.top, min(box.bottom, landmarks.armpits[:, 1].mean())])
    half_widths = width / 2 * np.sin(np.pi * KEYHOLE_POSITIONS**KEYHOLE_EXPONENT)
    left_edge, right_edge = create_edges(centre_x + np.outer(half_widths, [-1, 1]), rows)
    return np.vstack([left_edge, right_edge[::-1]])


def raise_neck_above(keyhole: Points, landmarks: Landmarks) -> Landmarks:
    """Return `landmarks` with a crew neck that ends halfway down to `keyhole`."""
    ends = landmarks.neck[::2]
    neck = np.insert(ends, 1, (ends.mean(axis=0) + keyhole[0]) / 2, axis=0)
    return replace(landmarks, neck=neck, neckline=Neckline.CREW)

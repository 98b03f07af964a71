"""Fills the notches that a deep fold or the cut-out leaves in the hem of a dress. Worn, they look like holes."""

import numpy as np
from scipy.ndimage import find_objects, grey_closing, label

from vision.arrays import FloatArray
from vision.garment.cutout import Cutout
from vision.garment.outline import find_column_extents
from vision.raster import dilate_mask

# Per height of the garment. A shallower gap is a wave of the hem, and a deeper one a slit or the side of a sleeve.
NOTCH_DEPTH_RANGE = (0.025, 0.24)
MAX_NOTCH_WIDTH = 0.13
# The pixels around a notch are mixed with the background.
RIM_PIXELS = 3


def fill_hem_notches(cutout: Cutout) -> Cutout:
    """Return `cutout` itself if its hem has no notch."""
    height = cutout.bounds.bottom - cutout.bounds.top
    hem_rows = np.where(cutout.mask.any(axis=0), find_column_extents(cutout.mask)[:, 1], 0)
    closed_rows = grey_closing(hem_rows, int(MAX_NOTCH_WIDTH * height) | 1, mode="constant")
    rows = np.arange(len(cutout.alpha))[:, None]
    labels, _ = label((rows > hem_rows) & (rows <= closed_rows))
    min_depth, max_depth = height * np.array(NOTCH_DEPTH_RANGE)
    notch_labels = [
        index
        for index, (span, _) in enumerate(find_objects(labels), start=1)
        if span.stop - span.start > min_depth and span.start > cutout.bounds.bottom - max_depth
    ]
    if not notch_labels:
        return cutout
    notches = dilate_mask(np.isin(labels, notch_labels), RIM_PIXELS) & (rows <= closed_rows)
    colour = cutout.colour.copy()
    for row in np.flatnonzero(notches.any(axis=1)):
        is_fabric = cutout.mask[row] & ~notches[row]
        if is_fabric.any():
            colour[row, notches[row]] = _mirror_fabric(colour[row], is_fabric, np.flatnonzero(notches[row]))
    return Cutout(colour, np.maximum(cutout.alpha, notches))


def _mirror_fabric(colours: FloatArray, is_fabric: np.ndarray, columns: np.ndarray) -> FloatArray:
    """Return colours for `columns` of one row, mirrored from both sides. This continues a border along the hem."""
    fabric_columns = np.flatnonzero(is_fabric)
    right_indices = np.searchsorted(fabric_columns, columns)
    left_distances, right_distances = (
        np.abs(columns - fabric_columns.take(indices, mode="clip")) for indices in (right_indices - 1, right_indices)
    )
    left_colours, right_colours = (
        colours[fabric_columns.take(indices, mode="clip")]
        for indices in (right_indices - left_distances, right_indices - 1 + right_distances)
    )
    shares = (left_distances / (left_distances + right_distances))[:, None]
    return left_colours + shares * (right_colours - left_colours)

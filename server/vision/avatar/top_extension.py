"""Continues a kept top downwards, for a new waistband that is lower than the old one. Distances are in pixels."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, median_filter

from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import erode_mask, smooth_outline

# The last rows of a top lie in the shadow of the old waistband.
HEM_SHADOW_HEIGHT = 5
HEM_WINDOW = 21
HEM_SIGMA = 4.0
EDGE_MARGIN = 2


def extend_top(subject: Subject, hem: np.ndarray, trunk: np.ndarray) -> Layer:
    """Return `hem` continued over `trunk`. Fabric is reflected about its end, which continues folds and stripes."""
    filled = extract_part(subject.person, hem, trunk)
    if filled.is_empty:
        return filled
    box = Box.from_mask(trunk | hem)
    crop = box.get_slices(CANVAS)
    hem = hem[crop]
    rows, columns = np.indices(box.shape)
    (hem_columns,) = np.nonzero(hem.any(axis=0))
    end_rows = median_filter((rows * hem).max(axis=0)[hem_columns], HEM_WINDOW, mode="nearest") - HEM_SHADOW_HEIGHT
    axis_rows = np.interp(columns[0], hem_columns, gaussian_filter1d(end_rows.astype(float), HEM_SIGMA)).astype(int)
    source_rows = np.clip(np.minimum(rows, 2 * axis_rows - rows), 0, None)
    fabric = erode_mask(subject.label_map[crop] == Region.UPPER, EDGE_MARGIN)
    # Below a bare midriff there is no fabric to continue.
    is_reflected = np.logical_and.accumulate(fabric[source_rows, columns] | (rows < axis_rows)) & (rows >= axis_rows)
    alpha = smooth_outline(is_reflected) * filled.crop_to(box).alpha
    reflected = Layer.from_colour(subject.person.crop_to(box).colour[source_rows, columns], alpha, box)
    return composite_layers([filled, reflected.trim_margins()])

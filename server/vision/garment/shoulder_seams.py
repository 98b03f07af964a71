"""Joins the shoulder lines to the neck opening, and cuts the front along both. Lengths are in half chest widths."""

import numpy as np

from vision.arrays import Mask, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.attributes import COLLARLESS_NECKLINES, Neckline
from vision.garment.cutout import Cutout
from vision.garment.neckline import NeckOpening
from vision.garment.shoulders import Shoulders
from vision.raster import blur_image, smoothstep

# A collar ends between these distances beyond its opening.
COLLAR_END_OFFSETS = (0.16, 0.34)
HOOD_END_OFFSETS = (0.32, 0.47)
# Whatever rises further above the shoulder lines of a collarless garment is a hanger.
MAX_NECKBAND_RISE = 0.08
MAX_COLLAR_LEAN = 0.08
CUT_BLUR_PIXELS = 0.8


def find_neck_points(cutout: Cutout, opening: NeckOpening, shoulders: Shoulders) -> Points:
    """Return where the sides of `opening` meet the shoulder lines."""
    columns, unit = opening.edge[[0, -1], 0], shoulders.half_width
    if opening.neckline == Neckline.HIGH_NECK:
        # The warp lays these columns beside the neck, so a collar that leans or narrows has to span them.
        collar_extents = cutout.row_extents[int(opening.edge[:, 1].max()) + 1 : int(shoulders.neck_y)]
        left_x, right_x = collar_extents[:, 0].max(initial=0), collar_extents[:, 1].min(initial=cutout.width)
        columns = np.clip(columns, left_x, right_x)
    rows = shoulders.compute_rows(columns)
    if opening.neckline == Neckline.HOOD or not opening.shows_back:
        return np.column_stack([columns, rows])
    # The shoulders of a garment that hangs or lies askew rise more steeply than their common slope.
    offsets = unit * np.linspace(*COLLAR_END_OFFSETS, 5)
    tops = cutout.column_tops.take((columns[:, None] + np.outer(OUTWARD_SIGNS, offsets)).astype(int), mode="clip")
    rows = np.minimum(rows, (tops - shoulders.slope * offsets).max(axis=1))
    if opening.neckline in COLLARLESS_NECKLINES:
        left_x, right_x = columns.astype(int)
        peak_rows = [cutout.column_tops[: left_x + 1].min(), cutout.column_tops[right_x:].min()]
        rows = np.maximum(peak_rows, rows - MAX_NECKBAND_RISE * unit)
    else:
        # A collar is equally tall on both sides, even if it leans in the photo.
        heights = rows - opening.edge[[0, -1], 1]
        rows -= np.clip(heights - heights.mean(), -MAX_COLLAR_LEAN * unit, MAX_COLLAR_LEAN * unit)
    return np.column_stack([columns, rows])


def create_cut_mask(opening: NeckOpening, neck_points: Points, shoulders: Shoulders, shape: tuple[int, ...]) -> Mask:
    """Return what the front loses: the neck opening, and the bumps of an empty garment above its shoulder lines."""
    rows, columns = np.ogrid[: shape[0], : shape[1]]
    line = np.array([shoulders.points[0], *neck_points, shoulders.points[1]])
    overhangs = np.maximum(np.maximum(line[0, 0] - columns, columns - line[-1, 0]), 0)
    top_rows = np.interp(columns, *line.T) + shoulders.slope * overhangs
    if opening.neckline not in COLLARLESS_NECKLINES:
        offsets = np.maximum(neck_points[0, 0] - columns, columns - neck_points[1, 0]) / shoulders.half_width
        end_offsets = HOOD_END_OFFSETS if opening.neckline == Neckline.HOOD else COLLAR_END_OFFSETS
        top_rows -= shoulders.half_width * (1 - smoothstep(*end_offsets, offsets)) ** 2 * (overhangs == 0)
    opening_mask = blur_image(opening.create_mask(shape), CUT_BLUR_PIXELS)
    return np.maximum(smoothstep(0.5, -1.5, rows - top_rows), opening_mask)

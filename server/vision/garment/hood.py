"""Folds a hood that is raised or spread out in the photo down to how it lies round a neck.

Lengths are in half chest widths.
"""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.cutout import Cutout
from vision.garment.outline import create_edges, smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.raster import blur_image, sample_image, smoothstep

FOLDED_HALF_WIDTH = 0.72
FOLDED_HEIGHT = 0.56
# The front ends at the shoulder points, and would cut a square corner into a dome that reached them.
MIN_SHOULDER_CLEARANCE = 0.12
OPENING_HALF_WIDTH = 0.4
MAX_OPENING_OFFSET = 0.15
# The opening of a closed hood sags when the hood lies flat, and rises again on a body.
MAX_CLOSED_DEPTH = 0.45
MIN_UNZIPPED_DEPTH = 0.7
# Exponent of the superellipse that outlines the folded hood.
OUTLINE_EXPONENT = 2.2
OUTLINE_CLEARANCE_PIXELS = 4
# Share of the dome's height over which the photo blends into the folded hood.
BLEND_HEIGHT = 0.12
# The fabric turns away from the light between this share of the dome's radius and its outline.
RIM_START = 0.8
RIM_DARKENING = 0.2
# A trim, such as fur, is sought this far inside both sides of the hood. It differs both from the fabric at the
# hood's base and from the lining between its sides.
TRIM_INSET = 0.07
TRIM_BLUR_PIXELS = 2
BASE_FABRIC_HEIGHT = 0.2
MIN_TRIM_DIFFERENCE = 0.25
MIN_TRIM_LENGTH = 0.45
TRIM_END_PERCENTILES = (90, 10)
# Share of the dome's height at which a trim starts.
FOLDED_TRIM_START = 0.2


def fold_hood(cutout: Cutout, shoulders: Shoulders) -> Cutout:
    """Stretch or squeeze each row of the hood to the width of a dome that stands on the shoulders."""
    unit = shoulders.half_width
    reaches = np.abs(shoulders.points[:, 0] - shoulders.centre_x) / unit - MIN_SHOULDER_CLEARANCE
    reaches = unit * np.clip(reaches, OPENING_HALF_WIDTH, FOLDED_HALF_WIDTH)
    base_columns = shoulders.centre_x + reaches * OUTWARD_SIGNS
    base_rows = shoulders.compute_rows(base_columns)
    columns, rows = np.moveaxis(cutout.box.create_grid(), -1, 0)
    dome_height = min(FOLDED_HEIGHT * unit, max(base_rows.mean() - cutout.bounds.top, 1))
    heights = (np.interp(columns, base_columns, base_rows) - rows) / dome_height
    offsets = (columns - shoulders.centre_x) / np.where(columns < shoulders.centre_x, *reaches)
    radii = np.linalg.norm([offsets, np.maximum(heights, 0)], OUTLINE_EXPONENT, axis=0)
    dome = smoothstep(1.015, 0.985, radii)

    source_rows = rows
    if (trim_rows := _find_trim_rows(cutout, base_rows.min(), unit)) is not None:
        # The dome is lower than a raised hood, so the trim moves down into it.
        folded_heights = np.array([FOLDED_TRIM_START, 1])
        drops = np.maximum(base_rows.mean() - dome_height * folded_heights - trim_rows, 0)
        source_rows = rows - np.interp(heights, [0, *folded_heights], [0, *drops])
    row_indices = np.maximum(source_rows, 0).astype(int)
    extents = smooth_sequence(cutout.row_extents, 2)
    half_widths = np.minimum(np.diff(extents) / 2 - OUTLINE_CLEARANCE_PIXELS, FOLDED_HALF_WIDTH * unit)
    centres = np.clip(shoulders.centre_x, extents[:, :1] + half_widths, extents[:, 1:] - half_widths)
    dome_shares = (1 - np.clip(heights, 0, 0.999) ** OUTLINE_EXPONENT) ** (1 / OUTLINE_EXPONENT)
    source_columns = centres[row_indices, 0] + np.clip(offsets / dome_shares, -1, 1) * half_widths[row_indices, 0]
    folded_points = np.dstack([source_columns, source_rows])
    weights = smoothstep(0, BLEND_HEIGHT, heights) * (dome > 0)
    colour = cutout.colour + weights[..., None] * (sample_image(cutout.colour, folded_points) - cutout.colour)
    is_above_shoulders = rows < np.maximum(shoulders.compute_rows(columns), base_rows.min())
    alpha = np.where(is_above_shoulders, dome, np.maximum(cutout.alpha, dome * (heights > -BLEND_HEIGHT)))
    return Cutout(colour, alpha).apply_gains(1 - RIM_DARKENING * weights * smoothstep(RIM_START, 1, radii))


def _find_trim_rows(cutout: Cutout, base_y: float, unit: float) -> FloatArray | None:
    """Return the lowest and the highest row on which a contrasting trim forms both sides of the hood."""
    rows = np.arange(cutout.bounds.top, int(base_y))
    if len(rows) < FOLDED_HEIGHT * unit:
        return None
    columns = cutout.row_extents[rows] - TRIM_INSET * unit * np.array(OUTWARD_SIGNS)
    image, edges = blur_image(cutout.colour, TRIM_BLUR_PIXELS), create_edges(columns, rows.astype(float))
    colours, lining_colours = sample_image(image, edges), sample_image(image, edges.mean(axis=0, keepdims=True))
    fabric_colour = np.median(colours[:, -max(int(BASE_FABRIC_HEIGHT * unit), 1) :], axis=(0, 1))
    differences = np.linalg.norm([colours - fabric_colour, colours - lining_colours], axis=3)
    trim_rows = rows[differences.min(axis=(0, 1)) > MIN_TRIM_DIFFERENCE]
    return np.percentile(trim_rows, TRIM_END_PERCENTILES) if len(trim_rows) > MIN_TRIM_LENGTH * unit else None


def place_hood_opening(neck: Points, shoulders: Shoulders) -> Points:
    """Return the landmarks `neck` for the folded hood. Only the bottom of its opening is that of the photo."""
    unit = shoulders.half_width
    offset = np.clip((neck[1, 0] - shoulders.centre_x) / unit, -MAX_OPENING_OFFSET, MAX_OPENING_OFFSET)
    columns = shoulders.centre_x + unit * np.array([-OPENING_HALF_WIDTH, offset, OPENING_HALF_WIDTH])
    depth = (neck[1, 1] - shoulders.neck_y) / unit
    bottom_y = shoulders.neck_y + unit * (depth if depth > MIN_UNZIPPED_DEPTH else min(depth, MAX_CLOSED_DEPTH))
    return np.column_stack([columns, [neck[0, 1], bottom_y, neck[2, 1]]])

"""Cuts out the cutaway of a blazer: the wedge between fronts that curve apart, in which a photo shows the lining.

The back is shorter than the fronts, so the wedge ends in a notch in the outline. Lengths are in half chest widths.
"""

import numpy as np
from scipy.signal import find_peaks

from vision.arrays import Mask, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.cutout import Cutout
from vision.garment.finishing import compute_edge_gains
from vision.garment.outline import create_edges, fill_between, find_column_extents
from vision.raster import blur_image, compute_signed_distance

SEARCH_HALF_WIDTH = 0.6
MAX_NOTCH_OFFSET = 0.25
NOTCH_DEPTH_RANGE = (0.04, 0.7)
# The notch's width is measured this share of its depth below its top.
NOTCH_WIDTH_DEPTH_SHARE = 0.25
CLEARANCE = 0.025
HALF_WIDTH_RANGE = (0.09, 0.3)
# Of the wedge above the notch.
HEIGHT_PER_HALF_WIDTH = 4.2
# From the hem. The lowest button is further up.
MAX_HEIGHT = 0.95
# From the apex, 0, to the hem, 1.
FRACTIONS = np.linspace(0, 1, 33)
CORNER_WIDTH = 0.12
CORNER_EXPONENT = 12
CUT_BLUR_PIXELS = 0.8


def find_cutaway(cutout: Cutout, fastening: Points, unit: float) -> Points | None:
    """Return the left and the right edge, (2, n, 2), from `fastening` to the hem, or None if the hem has no notch."""
    columns = np.flatnonzero(np.abs(np.arange(cutout.width) - fastening[-1, 0]) < SEARCH_HALF_WIDTH * unit)
    hem_rows = find_column_extents(cutout.mask[:, columns])[:, 1]
    peaks, notches = find_peaks(
        -hem_rows, prominence=unit * np.array(NOTCH_DEPTH_RANGE), width=0, rel_height=NOTCH_WIDTH_DEPTH_SHARE
    )
    if not len(peaks):
        return None
    index = notches["prominences"].argmax()
    centre_x = columns[0] + (notches["left_ips"][index] + notches["right_ips"][index]) / 2
    if abs(centre_x - fastening[-1, 0]) > MAX_NOTCH_OFFSET * unit:
        return None
    half_width = np.clip(notches["widths"][index] / 2 / unit + CLEARANCE, *HALF_WIDTH_RANGE)
    notch_y, hem_y = hem_rows[peaks[index]], hem_rows[peaks[index]] + notches["prominences"][index]
    apex_y = max(notch_y - unit * HEIGHT_PER_HALF_WIDTH * half_width, hem_y - unit * MAX_HEIGHT)
    apex_x = np.interp(apex_y, fastening[:, 1], fastening[:, 0])
    rows = apex_y + FRACTIONS * (hem_rows.max() - apex_y)
    shares = (rows - apex_y) / (notch_y - apex_y)
    reaches = unit * (half_width * shares + CORNER_WIDTH * FRACTIONS**CORNER_EXPONENT)
    return create_edges((apex_x + shares * (centre_x - apex_x))[:, None] + np.outer(reaches, OUTWARD_SIGNS), rows)


def remove_cutaway(cutout: Cutout, alpha: Mask, cutaway: Points, unit: float) -> tuple[Cutout, Mask]:
    """Return `cutout` with rolled edges beside `cutaway`, and the front's `alpha` without that wedge."""
    wedge = fill_between(np.concatenate([cutaway, cutaway[:, -1:] + (0, unit)], axis=1), alpha.shape)
    gains = compute_edge_gains(-compute_signed_distance(wedge) / unit)
    return cutout.apply_gains(gains), alpha * (1 - blur_image(wedge, CUT_BLUR_PIXELS))

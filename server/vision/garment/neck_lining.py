"""What the lining that shows at the neck says about the neck opening. Lengths are in half chest widths."""

from collections.abc import Callable

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.garment.cutout import Cutout
from vision.garment.outline import compute_arc_lengths
from vision.raster import keep_largest_component, open_mask, sample_image, smoothstep

# Anything narrower is a slit or the shadow of a placket.
MIN_WIDTH = 0.08
# In squared half chest widths.
MIN_AREA = 0.03
# Between these ranges the photo's edges decide.
FRONT_PROBABILITIES = (0.6, 0.1)
LINING_PROBABILITIES = (0.65, 1.0)


def exclude_neckband(lining: Mask, band_pixels: float) -> Mask:
    """The network can take the front of a neckband for lining, so the lining's lower rim becomes undecided."""
    below = np.roll(lining, -int(band_pixels), axis=0)
    return np.minimum(lining, np.maximum(below, FRONT_PROBABILITIES[0]))


def locate_lining_bottom(cutout: Cutout, lining: Mask, neck: Points, unit: float) -> Points | None:
    """Return the lowest point of the lining between the landmarks `neck`, or None if hardly any shows."""
    rows, columns = np.ogrid[: len(lining), : cutout.width]
    is_between = (columns > neck[0, 0]) & (columns < neck[2, 0])
    is_gap = is_between & ~cutout.mask & (rows < np.maximum(cutout.column_tops, neck[1, 1]))
    is_opening = ((lining > LINING_PROBABILITIES[0]) & cutout.mask | is_gap) & (rows > neck[::2, 1].max())
    region = keep_largest_component(open_mask(is_opening, MIN_WIDTH * unit / 2))
    region_rows = np.flatnonzero(region.any(axis=1))
    if (region & cutout.mask).sum() < MIN_AREA * unit**2 or region_rows[0] > neck[1, 1]:
        return None
    lower_half = region & (rows > region_rows.mean())
    return np.array([np.nonzero(lower_half)[1].mean(), region_rows[-1]])


def create_lining_scorer(cutout: Cutout, lining: Mask, neck: Points, unit: float) -> Callable[[Points], FloatArray]:
    """Return a function that gives the mean distance of curves, (count, n, 2), from the lining's outline.

    That is the area of front that a curve cuts off and of lining that it leaves, per length of the opening.
    """
    evidence = smoothstep(*LINING_PROBABILITIES, lining) - smoothstep(*FRONT_PROBABILITIES, lining)
    evidence *= cutout.alpha * (np.arange(len(lining))[:, None] > neck[::2, 1].min())
    column_sums = np.cumsum(evidence, axis=0) / (unit * compute_arc_lengths(neck)[-1])
    best_total = column_sums[: int(neck[1, 1]) + 1, int(neck[0, 0]) : int(neck[2, 0])].max(axis=0).sum()

    def measure_errors(curves: Points) -> FloatArray:
        return best_total - (sample_image(column_sums, curves) * np.gradient(curves[..., 0], axis=1)).sum(axis=1)

    return measure_errors

"""What the lining that shows at the neck says about the neck opening. Lengths are in half chest widths."""

from collections.abc import Callable

import numpy as np
from scipy.ndimage import median_filter

from vision.arrays import FloatArray, Mask, Points
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.outline import compute_arc_lengths, smooth_sequence
from vision.geometry import compute_normals
from vision.raster import fill_polygon, keep_largest_component, open_mask, sample_image, smoothstep

# Anything narrower is a slit or the shadow of a placket.
MIN_WIDTH = 0.08
# In squared half chest widths.
MIN_AREA = 0.03
# The odds of lining at which a pixel is as likely to be the front.
NECKBAND_ODDS = {Neckline.SCOOP: 3, Neckline.CREW: 6, Neckline.HIGH_NECK: 20}
# Between these ranges the photo's edges decide.
FRONT_PROBABILITIES = (0.6, 0.1)
LINING_PROBABILITIES = (0.65, 1.0)
MIN_DEEP_OPENING_DEPTH = 0.7
DEEP_OPENING_PROBABILITY = 0.68
RIM_OFFSETS = np.linspace(0, 0.14, 15)
MIN_RIM_PROBABILITY = 0.7
TIP_OFFSETS = np.linspace(0, 0.3, 31)
MIN_TIP_PROBABILITY = 0.25
TIP_HALF_WIDTH = 0.25
RIM_MEDIAN_SAMPLE_COUNT = 11
RIM_SMOOTHING_SAMPLES = 4


def discount_neckband(lining: Mask, neckline: Neckline, neck: Points) -> Mask:
    """The network counts the middle of a neckband as lining too, but with less certainty than what lies behind it."""
    offsets = np.interp(np.arange(lining.shape[1]), neck[::2, 0], [-1, 1])
    odds = NECKBAND_ODDS.get(neckline, 1) ** (1 - offsets**2)
    return (lining / (lining + odds * (1 - lining))).astype(np.float32)


def extend_deep_opening(lining: Mask, neck: Points, unit: float) -> Mask:
    """The network can miss a back in the front's own fabric, so a deep V between the landmarks is at least likely."""
    if neck[1, 1] - neck[::2, 1].mean() < MIN_DEEP_OPENING_DEPTH * unit:
        return lining
    return np.maximum(lining, DEEP_OPENING_PROBABILITY * fill_polygon(neck, lining.shape))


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


def enclose_lining_tip(edge: Points, lining: Mask, unit: float) -> Points:
    """Lower the bottom of `edge` past the lining that continues below it, where a label would show."""
    bottom = edge[edge[:, 1].argmax()]
    is_lining = sample_image(lining, bottom + unit * TIP_OFFSETS[None, :, None] * (0, 1))[0] > MIN_TIP_PROBABILITY
    weights = np.maximum(1 - np.abs(edge[:, 0] - bottom[0]) / (TIP_HALF_WIDTH * unit), 0)
    return edge + np.outer(weights, (0, unit * TIP_OFFSETS[is_lining.argmin()]))


def enclose_lining_rim(edge: Points, lining: Mask, unit: float) -> Points:
    """Move each point of `edge` outwards past the lining that a candidate curve left beside it."""
    steps = -unit * compute_normals(np.gradient(smooth_sequence(edge, RIM_SMOOTHING_SAMPLES), axis=0))
    is_lining = sample_image(lining, edge + RIM_OFFSETS[:, None, None] * steps) > MIN_RIM_PROBABILITY
    widths = median_filter(RIM_OFFSETS[is_lining.argmin(axis=0)], RIM_MEDIAN_SAMPLE_COUNT, mode="nearest")
    widened = edge + smooth_sequence(widths, RIM_SMOOTHING_SAMPLES)[:, None] * steps
    # An end that moved less than its neighbours would leave a hook of fabric.
    widened[:, 0].sort()
    return widened

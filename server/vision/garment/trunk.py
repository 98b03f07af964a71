"""Traces a smooth outline of a bodice below its armpits, whatever a sleeve or the cut-out did to it."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.ndimage import median_filter

from vision.arrays import FloatArray, Mask, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.cutout import Cutout
from vision.garment.outline import create_edges, find_column_extents, find_row_extents, smooth_sequence, trace_contour
from vision.garment.side_trim import trim_edge
from vision.raster import fill_polygon, smoothstep

SIDE_EDGE_ROW_COUNT = 24
SIDE_EDGE_SMOOTHING_ROWS = 0.8
# A gap in the hem reaches up by at most this many of the side edges' rows.
HEM_ROW_COUNT = 5
# The hem of a full skirt, which is this wide per chest width, is an arc that spans more rows.
MIN_FULL_SKIRT_FLARE = 1.45
FULL_HEM_ROW_COUNT = 10
TRAIN_ROW_COUNT = 3
HEM_PERCENTILE = 70
HEM_SMOOTHING_PIXELS = 6
# Whatever hangs further than this below the hem's overall curve is a shadow, a foot or a fold of the back.
MAX_HEM_BULGE_PIXELS = 2
HEM_CURVE_DEGREE = 4
HEM_FIT_PASSES = 5
HEM_INSET_PIXELS = 1.5
# Steepest narrowing per row that counts as the side of a garment; anything steeper is its hem.
MAX_SIDE_SLOPE = 0.3
MIN_FLARED_LENGTH_PER_CHEST_WIDTH = 1.3
# Shares of the hem's width. Nicks and threads are narrower than half of the median's window.
HEM_MEDIAN_WINDOW = 0.12
# A taller gap is a slit, or lies between two legs, and the hem's curve passes under it.
MIN_SLIT_HEIGHT = 0.25
# Offsets from the middle of the hem, per half width, at which a cuff may have covered it.
CORNER_OFFSETS = (0.6, 0.75)
SAG_OFFSETS = np.linspace(-0.85, 0.85, 18)
EDGE_SOFTNESS_PIXELS = 1.6


@dataclass(frozen=True)
class Trunk:
    side_edges: Points  # (2, n, 2), on equally spaced rows from the armpits to the hem
    hem_rows: FloatArray  # the y of the hem in each column of the cut-out

    @property
    def hem_sag(self) -> float:
        """How far the middle of the hem is below its ends, per half width."""
        return -2 * self._fit_parabola()[0] / max(float(np.ptp(self.side_edges[:, -1, 0])), 1)

    @property
    def hem_tilt(self) -> float:
        """How far the right end of the hem is below its middle, in pixels."""
        return self._fit_parabola()[1]

    def _fit_parabola(self) -> list[float]:
        # The sides of a flared skirt can end beyond the cut-out.
        columns = np.interp(SAG_OFFSETS, [-1, 1], self.side_edges[:, -1, 0]).astype(int)
        rows = self.hem_rows.take(columns, mode="clip")
        return np.polyfit(SAG_OFFSETS, rows, 2).tolist()

    def create_alpha(self, shape: tuple[int, ...]) -> Mask:
        rows, columns = np.ogrid[: shape[0], : shape[1]]
        left_columns, right_columns = (np.interp(rows, edge[:, 1], edge[:, 0]) for edge in self.side_edges)
        # The warp foreshortens the sides, so they need a softer edge than the hem.
        side_depths = np.minimum(columns - left_columns, right_columns - columns) / 1.5 + 1
        return smoothstep(-EDGE_SOFTNESS_PIXELS, EDGE_SOFTNESS_PIXELS, np.minimum(side_depths, self.hem_rows - rows))


def trace_trunk(cutout: Cutout, body_region: np.ndarray, armpits: Points) -> Trunk:
    left_edge, right_edge = _trace_side_edges(body_region, armpits)
    side_edges = np.stack([trim_edge(cutout, left_edge, right_edge), trim_edge(cutout, right_edge, left_edge)])
    hem_rows = _trace_hem(body_region, *side_edges[:, -1, 0])
    hem_row_count = _count_hem_rows(right_edge[:, 0] - left_edge[:, 0])
    return Trunk(side_edges, np.maximum(hem_rows, left_edge[-hem_row_count, 1]))


def _count_hem_rows(widths: FloatArray) -> int:
    """Return how many of the side edges' rows the hem can span. `widths` has a value per row."""
    return FULL_HEM_ROW_COUNT if widths.max() > MIN_FULL_SKIRT_FLARE * widths[0] else HEM_ROW_COUNT


def _trace_side_edges(body_region: np.ndarray, armpits: Points) -> Points:
    left_x, right_x = armpits[:, 0].astype(int)
    hem_y = np.percentile(find_column_extents(body_region)[left_x:right_x, 1], HEM_PERCENTILE)
    rows = np.linspace(min(armpits[:, 1].mean(), hem_y - SIDE_EDGE_ROW_COUNT), hem_y, SIDE_EDGE_ROW_COUNT)
    reaches = find_row_extents(body_region)[rows.astype(int)] * OUTWARD_SIGNS
    reaches[0] = armpits[:, 0] * OUTWARD_SIGNS
    # The median removes belt ends and bows, and the running maximum removes the rounding of the hem.
    outline_reaches = median_filter(reaches, size=(3, 1), mode="nearest")
    ramp = MAX_SIDE_SLOPE * rows[:, None]
    reaches = np.maximum.accumulate(outline_reaches + ramp) - ramp
    if rows[-1] - rows[0] < MIN_FLARED_LENGTH_PER_CHEST_WIDTH * (right_x - left_x):
        # The hem stands out below a cuff that lay on the body.
        reaches = np.minimum.accumulate(reaches - ramp) + ramp
    else:
        # A waist narrows as steeply as a hem does.
        reaches[: len(rows) // 2] = outline_reaches[: len(rows) // 2]
        reaches = _trim_train(reaches, MAX_SIDE_SLOPE * (rows[1] - rows[0]))
        widths = reaches.sum(axis=1)
        if (widest_row := widths.argmax()) >= len(rows) - _count_hem_rows(widths):
            # Below its corners, the outline of a flared skirt is the hem, so its sides continue straight.
            corner_row = widest_row - 1
            gains = (reaches[corner_row] - reaches[corner_row - HEM_ROW_COUNT]) / HEM_ROW_COUNT
            slopes = np.clip(gains, 0, MAX_SIDE_SLOPE * (rows[1] - rows[0]))
            reaches[corner_row:] = reaches[corner_row] + np.outer(range(len(rows) - corner_row), slopes)
    return create_edges(smooth_sequence(reaches, SIDE_EDGE_SMOOTHING_ROWS) * OUTWARD_SIGNS, rows)


def _trim_train(reaches: FloatArray, allowed_gain: float) -> FloatArray:
    """Cut off fabric that spreads on the floor: the last rows gain `allowed_gain` each, or as much as those above."""
    start = len(reaches) - 1 - TRAIN_ROW_COUNT
    gains = np.maximum((reaches[start] - reaches[start - HEM_ROW_COUNT]) / HEM_ROW_COUNT, allowed_gain)
    max_reaches = reaches[start] + np.outer(range(TRAIN_ROW_COUNT + 1), gains)
    return np.vstack([reaches[:start], np.minimum(reaches[start:], max_reaches)])


def _trace_hem(body_region: np.ndarray, left_x: float, right_x: float) -> FloatArray:
    hull_points = np.asarray(cv2.convexHull(trace_contour(body_region).astype(np.float32)), np.float32)[:, 0]
    hull = fill_polygon(hull_points, body_region.shape) > 0.5
    rows, hull_rows = (find_column_extents(mask)[:, 1] for mask in (body_region, hull))
    offsets = np.interp(np.arange(len(rows)), [left_x, right_x], [-1, 1])
    corner_rows = np.minimum(hull_rows, np.median(rows[np.abs(offsets) < CORNER_OFFSETS[0]]))
    rows += smoothstep(*CORNER_OFFSETS, np.abs(offsets)) * np.maximum(corner_rows - rows, 0) - HEM_INSET_PIXELS
    window = int(HEM_MEDIAN_WINDOW * abs(right_x - left_x)) | 1
    rows = median_filter(rows, window, mode="nearest")
    is_slit = hull_rows - rows > MIN_SLIT_HEIGHT * abs(right_x - left_x)
    curve = _fit_hem_curve(offsets, np.where(is_slit, hull_rows, rows))
    return smooth_sequence(np.minimum(rows, curve + MAX_HEM_BULGE_PIXELS), HEM_SMOOTHING_PIXELS)


def _fit_hem_curve(offsets: FloatArray, rows: FloatArray) -> FloatArray:
    """Return a polynomial that follows most of `rows`. `offsets` runs from -1 to 1 across the hem."""
    is_hem = np.abs(offsets) < 1
    if np.count_nonzero(is_hem) <= HEM_CURVE_DEGREE:
        return rows
    weights = np.ones(len(rows))
    for _ in range(HEM_FIT_PASSES):
        curve = np.polyval(np.polyfit(offsets, rows, HEM_CURVE_DEGREE, w=weights * is_hem), offsets)
        weights = 1 / np.sqrt(np.maximum(np.abs(rows - curve), 1))
    return curve

"""Finds the shoulder lines, continued under any collar or hood."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks

# Drop per unit of width, from the neck outwards.
MIN_SHOULDER_SLOPE = 0.2
TYPICAL_SHOULDER_SLOPE = 0.33
MAX_SHOULDER_SLOPE = 0.5
MIN_SLEEVE_SLOPE = 0.8
# In half chest widths.
MAX_SEAM_INSET = 0.3
# A seam leaves at least this much fabric to the top of the sleeve, and to the shoulder.
MIN_SLEEVE_HEAD_WIDTH = 0.4
MIN_SHOULDER_WIDTH = 0.3
SLOPE_WINDOW = 0.06
MAX_STRAP_INSET = 0.55
STRAP_WIDTH = 0.14
# The rounded end of a strap is behind the shoulder.
STRAP_END_LENGTH = 0.04
MAX_COLLAR_RISE = 0.25
MIN_STRAP_LENGTH = 0.3
STRAPLESS_ARMHOLE_DEPTH = 0.95
TYPICAL_NECK_HALF_WIDTH = 0.4


@dataclass(frozen=True)
class Shoulders:
    points: Points  # (2, 2): the tops of the sleeves' seams, or straight above the armpits without sleeves
    slope: float
    centre_x: float  # of the neck
    half_width: float  # of the chest

    @property
    def neck_y(self) -> float:
        """The y of the shoulder lines beside a neck of typical width."""
        offset = TYPICAL_NECK_HALF_WIDTH * self.half_width
        return float(self.compute_rows([self.centre_x - offset, self.centre_x + offset]).mean())

    def compute_rows(self, columns: ArrayLike) -> FloatArray:
        """Return the y of the nearer shoulder line at `columns`."""
        columns = np.asarray(columns)
        points = self.points[(columns > self.centre_x).astype(int)]
        return points[..., 1] - self.slope * np.abs(columns - points[..., 0])


def find_left_seam_top(cutout: Cutout, armpit: Points, landmarks: Landmarks) -> Points:
    """Return the outline above `armpit`, or further in if it is still sleeve there, as on a garment that hangs."""
    unit = landmarks.half_width
    window = max(int(SLOPE_WINDOW * unit), 1)
    columns = int(armpit[0]) + np.arange(max(int(MAX_SEAM_INSET * unit), 1))
    slopes = (cutout.column_tops[columns - window] - cutout.column_tops[columns]) / window
    head_x = cutout.row_extents[: int(armpit[1]) + 1, 0].min() + MIN_SLEEVE_HEAD_WIDTH * unit
    min_x = min(head_x, landmarks.neck[0, 0] - MIN_SHOULDER_WIDTH * unit, columns[-1])
    column = max(columns[np.argmax(slopes < MIN_SLEEVE_SLOPE)], int(min_x))
    return np.array([column, cutout.column_tops[column]])


def find_sleeved_shoulders(cutout: Cutout, seam_tops: Points, centre_x: float, half_width: float) -> Shoulders:
    insets = np.arange(int(0.35 * np.ptp(seam_tops[:, 0])) + 1)
    tops = _sample_outline(cutout, seam_tops, insets)
    first_index = len(insets) // 4 + 1
    slopes = (tops[:, :1] - tops[:, first_index:]) / insets[first_index:]
    slope = np.clip(np.percentile(slopes, 40), MIN_SHOULDER_SLOPE, MAX_SHOULDER_SLOPE)
    return Shoulders(seam_tops, float(slope), centre_x, half_width)


def find_sleeveless_shoulders(cutout: Cutout, armpits: Points) -> Shoulders:
    """The lines rest on top of the straps, or where a strapless garment would have them."""
    half_width = (armpits[1, 0] - armpits[0, 0]) / 2
    centre_x, armpit_y = armpits.mean(axis=0)
    insets = np.arange(int(MAX_STRAP_INSET * half_width) + 1)
    rows = _sample_outline(cutout, armpits, insets) + TYPICAL_SHOULDER_SLOPE * insets
    outer_edges = np.argmax(rows < rows.min(axis=1, keepdims=True) + MAX_COLLAR_RISE * half_width, axis=1)
    is_strap = insets <= outer_edges[:, None] + STRAP_WIDTH * half_width
    strap_rows = rows.min(axis=1, where=is_strap, initial=np.inf) + STRAP_END_LENGTH * half_width
    if armpit_y - strap_rows.min() < MIN_STRAP_LENGTH * half_width:
        strap_rows[:] = armpit_y - STRAPLESS_ARMHOLE_DEPTH * half_width
    elif np.ptp(strap_rows) > MIN_STRAP_LENGTH * half_width:
        # Only one shoulder has a strap.
        strap_rows[:] = strap_rows.min()
    return Shoulders(np.column_stack([armpits[:, 0], strap_rows]), TYPICAL_SHOULDER_SLOPE, centre_x, half_width)


def _sample_outline(cutout: Cutout, starts: Points, insets: np.ndarray) -> FloatArray:
    """Return the top of the outline, (2, n), from the column of each of `starts` inwards."""
    return cutout.column_tops[starts[:, :1].astype(int) + np.outer([1, -1], insets)]

"""Finds the shoulder lines, continued under any collar or hood."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.outline import find_column_extents

# Drop per unit of width, from the neck outwards.
MIN_SHOULDER_SLOPE = 0.2
TYPICAL_SHOULDER_SLOPE = 0.33
MAX_SHOULDER_SLOPE = 0.5
# In half chest widths.
MAX_STRAP_INSET = 0.55
STRAP_WIDTH = 0.14
MAX_COLLAR_RISE = 0.25
MIN_STRAP_LENGTH = 0.3
STRAPLESS_ARMHOLE_DEPTH = 0.95
TYPICAL_NECK_HALF_WIDTH = 0.4


@dataclass(frozen=True)
class Shoulders:
    points: Points  # (2, 2), straight above the armpits
    slope: float

    @property
    def centre_x(self) -> float:
        return float(self.points[:, 0].mean())

    @property
    def half_width(self) -> float:
        return float(self.points[1, 0] - self.points[0, 0]) / 2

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


def find_shoulders(cutout: Cutout, armpits: Points, has_sleeves: bool) -> Shoulders:
    column_tops = find_column_extents(cutout.mask)[:, 0]
    half_width = (armpits[1, 0] - armpits[0, 0]) / 2
    insets = np.arange(int(0.7 * half_width) + 1)
    # (2, n): the top of the outline, from each armpit's column inwards.
    tops = column_tops[armpits[:, :1].astype(int) + np.outer([1, -1], insets)]
    if not has_sleeves:
        # The line rests on top of the straps, or where a strapless garment would have them.
        rows = (tops.mean(axis=0) + TYPICAL_SHOULDER_SLOPE * insets)[: int(MAX_STRAP_INSET * half_width) + 1]
        outer_edge = int(np.argmax(rows < rows.min() + MAX_COLLAR_RISE * half_width))
        row = rows[outer_edge : outer_edge + int(STRAP_WIDTH * half_width) + 1].min()
        if armpits[:, 1].mean() - row < MIN_STRAP_LENGTH * half_width:
            row = armpits[:, 1].mean() - STRAPLESS_ARMHOLE_DEPTH * half_width
        return Shoulders(np.column_stack([armpits[:, 0], [row, row]]), TYPICAL_SHOULDER_SLOPE)
    first_index = len(insets) // 4 + 1
    slopes = (tops[:, :1] - tops[:, first_index:]) / insets[first_index:]
    slope = np.clip(np.percentile(slopes, 40), MIN_SHOULDER_SLOPE, MAX_SHOULDER_SLOPE)
    return Shoulders(np.column_stack([armpits[:, 0], tops[:, 0]]), float(slope))

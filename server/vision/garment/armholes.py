"""Estimates where the armholes are from the width of the outline on each row."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.outline import measure_hull_depths

# Rows that give a garment's typical width, as shares of its height.
TYPICAL_WIDTH_ROWS = (0.125, 0.5)
# Shares of the typical half width. A narrower row belongs to a collar or hood, and a wider one to the shoulders.
MIN_SHOULDER_WIDTH = 0.58
MAX_HOOD_WIDTH = 0.8
MAX_HOOD_HEIGHT = 1.1
ARMHOLE_DEPTH_PER_HALF_WIDTH = 0.86
MAX_ARMHOLE_DEPTH_PER_LENGTH = 0.65
# Depth of the hollow between strap and armpit, per half width, from which an armhole is bare.
MIN_BARE_ARMHOLE_HOLLOW = 0.07
# A bare armhole ends where the outline gains less than this many columns per row.
MIN_ARMHOLE_SLOPE = 0.33
# A deep armhole runs straight down first, and ends only after a section that is this steep.
MIN_DEEP_ARMHOLE_SLOPE = 0.65
# A strapless garment has this share of its chest width on every row from its top.
MIN_STRAPLESS_WIDTH_SHARE = 0.9


@dataclass(frozen=True)
class ArmholeRows:
    shoulder_y: int  # the middle of the shoulder line
    armpit_y: int

    @property
    def depth(self) -> int:
        return self.armpit_y - self.shoulder_y


def estimate_armhole_rows(cutout: Cutout) -> ArmholeRows:
    top, bottom = cutout.bounds.top, cutout.bounds.bottom
    half_widths = _measure_half_widths(cutout)
    first_row, last_row = (int(top + share * (bottom - top)) for share in TYPICAL_WIDTH_ROWS)
    typical_half_width = np.percentile(half_widths[first_row:last_row], 70)

    hood_end_y = top + int(np.argmax(half_widths[top:] > MAX_HOOD_WIDTH * typical_half_width))
    hood_end_y = min(hood_end_y, top + int(MAX_HOOD_HEIGHT * typical_half_width))
    collar_depths = np.flatnonzero(half_widths[top:hood_end_y] < MIN_SHOULDER_WIDTH * typical_half_width)
    shoulder_y = top + int(collar_depths.max(initial=0))

    depths = np.arange(int(MAX_ARMHOLE_DEPTH_PER_LENGTH * (bottom - shoulder_y)) + 1)
    reference_widths = np.maximum(half_widths[shoulder_y + depths], typical_half_width)
    depth = depths[depths >= ARMHOLE_DEPTH_PER_HALF_WIDTH * reference_widths].min(initial=depths[-1])
    return ArmholeRows(shoulder_y, shoulder_y + int(depth))


def has_bare_armholes(cutout: Cutout, armhole: ArmholeRows) -> bool:
    half_widths = _measure_half_widths(cutout)
    rows = np.arange(armhole.shoulder_y, min(armhole.armpit_y + armhole.depth, cutout.bounds.bottom))
    profile = np.column_stack([half_widths[rows], rows])
    hollows = measure_hull_depths(np.vstack([[0, rows[0]], profile, [0, rows[-1]]]))
    return bool(
        hollows[armhole.depth // 3 : armhole.depth + 1].max() > MIN_BARE_ARMHOLE_HOLLOW * half_widths[armhole.armpit_y]
    )


def find_bare_armpits(cutout: Cutout, armhole: ArmholeRows) -> Points:
    """Return the armpits of a sleeveless garment: the corners at which its outline stops widening quickly."""
    half_widths = _measure_half_widths(cutout)
    tolerance = armhole.depth // 5
    last_row = min(armhole.armpit_y + armhole.depth, (armhole.armpit_y + cutout.bounds.bottom) // 2)
    rows = np.arange(armhole.armpit_y - tolerance, last_row + 1)
    slopes = (half_widths[rows] - half_widths[rows - tolerance]) / max(tolerance, 1)
    if slopes.max() > MIN_DEEP_ARMHOLE_SLOPE:
        rows = rows[slopes.argmax() :]
    row = int(rows[np.argmax(half_widths[rows] - MIN_ARMHOLE_SLOPE * rows)])
    top_row = cutout.bounds.top + tolerance
    is_strapless = cutout.mask[top_row].sum() > MIN_STRAPLESS_WIDTH_SHARE * 2 * half_widths[row]
    if (
        is_strapless
        and half_widths[top_row : row + 1].min(initial=np.inf) > MIN_STRAPLESS_WIDTH_SHARE * half_widths[row]
    ):
        row = top_row
    return np.column_stack([cutout.row_extents[row], [row, row]])


def _measure_half_widths(cutout: Cutout) -> FloatArray:
    return np.ptp(cutout.row_extents, axis=1) / 2

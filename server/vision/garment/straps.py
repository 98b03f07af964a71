"""Redraws thin straps, which a cut-out breaks, loses or mixes with the background.

Lengths are in half chest widths.
"""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.cutout import Cutout
from vision.raster import smoothstep

DRAWN_WIDTH = 0.07
MIN_VISIBLE_LENGTH = 0.17
MAX_THIN_WIDTH = 0.15
TYPICAL_LENGTH = 0.7
# A strap's anchor is on the first row on which the fabric is this wide, beyond MIN_ANCHOR_OFFSET from the centre.
ANCHOR_WIDTH = 0.26
MIN_ANCHOR_OFFSET = 0.25
# Wide fabric that rises further above the armpits reaches the shoulders, and a line above it is a hanger.
MAX_ANCHOR_HEIGHT = 0.8
MIN_SHOULDER_HEIGHT = 0.6
# The fabric narrows to the strap between these distances below and above the anchor.
ARMHOLE_DEPTH = 0.42
TAPER_LENGTH = 0.08
# A cup that lost its strap is a triangle, with its tip this far above the anchor and MIN_CUP_WIDTH at CUP_DEPTH.
CUP_TIP_HEIGHTS = (0.08, 0.25)
CUP_DEPTH = 0.2
MIN_CUP_WIDTH = 0.48


def redraw_thin_straps(cutout: Cutout, armpits: Points) -> Cutout:
    """Return a sleeveless garment with clean straps. One with wide straps is unchanged."""
    unit, centre_x = float(np.ptp(armpits[:, 0])) / 2, armpits[:, 0].mean()
    offsets = (np.arange(cutout.width) - centre_x) / unit
    halves = [cutout.mask & (sign * offsets > MIN_ANCHOR_OFFSET) for sign in OUTWARD_SIGNS]
    widths = np.sum(halves, axis=2) / unit
    if widths.max(axis=1).min() <= ANCHOR_WIDTH:
        return cutout
    anchor_rows = np.argmax(widths > ANCHOR_WIDTH, axis=1)
    if armpits[:, 1].mean() - anchor_rows.max() > MAX_ANCHOR_HEIGHT * unit:
        return cutout
    is_above_anchor = (widths > 0) & (np.arange(widths.shape[1]) < anchor_rows[:, None])
    has_visible_strap = (is_above_anchor & (widths < MAX_THIN_WIDTH)).sum(axis=1).max() > MIN_VISIBLE_LENGTH * unit

    tip_heights = is_above_anchor.sum(axis=1) / unit
    cup_rows = np.minimum(anchor_rows + int(CUP_DEPTH * unit), widths.shape[1] - 1)
    has_cups = (
        cutout.column_tops[int(centre_x)] > cup_rows.max()
        and widths[[0, 1], cup_rows].min() > MIN_CUP_WIDTH
        and CUP_TIP_HEIGHTS[0] < tip_heights.min() <= tip_heights.max() < CUP_TIP_HEIGHTS[1]
    )
    if has_visible_strap or has_cups:
        inner_offsets = [
            _measure_inner_offset(half, row, offsets, unit) for half, row in zip(halves, anchor_rows, strict=True)
        ]
    elif armpits[:, 1].mean() - (anchor_rows - unit * tip_heights).max() < MIN_SHOULDER_HEIGHT * unit:
        # The fabric ends below the shoulders, so the cut-out has lost the straps at its top corners.
        inner_offsets = [
            np.abs(offsets[half[row]]).max() - 2 * DRAWN_WIDTH for half, row in zip(halves, anchor_rows, strict=True)
        ]
    else:
        return cutout
    anchor_columns = centre_x + unit * (np.array(inner_offsets) + DRAWN_WIDTH / 2) * OUTWARD_SIGNS
    return _draw_straps(cutout, np.column_stack([anchor_columns, anchor_rows]), unit)


def find_strap_tops(cutout: Cutout) -> Points:
    """Return the top of each strap's inner edge, on a garment whose straps are redrawn."""
    top = cutout.bounds.top
    columns = np.flatnonzero(cutout.mask[top])
    gap_index = np.diff(columns).argmax()
    return np.column_stack([columns[gap_index : gap_index + 2], [top, top]]).astype(float)


def _measure_inner_offset(half: np.ndarray, anchor_y: int, offsets: FloatArray, unit: float) -> float:
    """Return the offset of the strap's inner edge. A cut-out can join its outer edge to the back of the strap."""
    row = max(anchor_y - int(TAPER_LENGTH * unit), int(half.any(axis=1).argmax()))
    row += int(half[row:].any(axis=1).argmax())
    return float(np.abs(offsets[half[row]]).min())


def _draw_straps(cutout: Cutout, anchors: Points, unit: float) -> Cutout:
    """Replace everything above `anchors` by two straps, adding rows at the top if they need them."""
    added_row_count = max(int(cutout.bounds.top + TYPICAL_LENGTH * unit - anchors[:, 1].mean()), 0)
    colour = np.pad(cutout.colour, ((added_row_count, 0), (0, 0), (0, 0)), mode="edge")
    alpha = np.pad(cutout.alpha, ((added_row_count, 0), (0, 0)))
    rows, columns = np.ogrid[-added_row_count : len(cutout.alpha), : cutout.width]
    cup_rows = slice(int(anchors[:, 1].min()), int(anchors[:, 1].max() + CUP_DEPTH * unit))
    # Both straps have one colour, even where they start on different parts of a print.
    strap_colour = np.median(cutout.colour[cup_rows][cutout.mask[cup_rows]], axis=0)
    for side, (anchor_x, anchor_y) in enumerate(anchors):
        sign, depths = OUTWARD_SIGNS[side], (rows - anchor_y) / unit
        reaches = sign * (columns - anchor_x)
        armpit_x = cutout.row_extents[:, side].take(int(anchor_y + ARMHOLE_DEPTH * unit), mode="clip")
        max_reaches = np.interp(
            depths, [-TAPER_LENGTH, ARMHOLE_DEPTH], [DRAWN_WIDTH * unit / 2, sign * (armpit_x - anchor_x)], right=np.inf
        )
        is_other_half = sign * (columns - anchors[:, 0].mean()) < 0
        alpha *= np.maximum(smoothstep(1, -1, reaches - max_reaches) * (depths > -TAPER_LENGTH), is_other_half)

        strap = smoothstep(1, -1, np.abs(reaches) - DRAWN_WIDTH * unit / 2) * (depths < CUP_DEPTH)
        strap[: cutout.bounds.top] = 0
        colour += (smoothstep(0, -TAPER_LENGTH, depths) * ~is_other_half)[..., None] * (strap_colour - colour)
        alpha = np.maximum(alpha, strap)
    return Cutout(colour, alpha)

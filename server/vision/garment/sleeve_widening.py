"""Widens a sleeve that the photo shows edge-on by repeating its fabric, so that the warp need not stretch it."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.creases import find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.outline import compute_arc_lengths, fill_between, mirror_points, sample_polyline
from vision.geometry import compute_angle, project_on_polyline
from vision.layer import Box
from vision.raster import blur_image, smoothstep

UPPER_ARM_FRACTIONS = np.linspace(0.18, 0.5, 8)
# Widths of the upper arm, per length of the outer edge: on a body, and below which the stretch shows.
WORN_WIDTH = 0.15
MIN_WIDTH = 0.11
# Plain fabric hides the stretch, whereas a copy would double its logo or its creases.
MIN_PATTERN_CONTRAST = 0.08
PATTERN_STEP_PIXELS = 4
# Per width of the sleeve. The rest is the overlap in which the copy joins the original.
MAX_SHIFT = 0.65
# The shift that best matches the pattern is chosen from this share of the full shift upwards.
MIN_SHIFT_SHARE = 0.65
# The copy moves along the rows, so the sleeve has to hang within this many radians of vertical.
MAX_TILT = 0.6
# Per unit of difference in log colour, against the cost of a sidestep in `find_cheapest_path`.
MISMATCH_COST = 2
OUTSIDE_COST = 10
BLEND_PIXELS = 3
SAMPLE_STRIDE = 5


def measure_upper_width(edges: Points) -> float:
    """Return the mean distance between a sleeve's outer edge and its armhole or inner edge, round the upper arm."""
    outer_edge, inner_edge = edges
    boundary = np.vstack([outer_edge[0], inner_edge])
    return float(project_on_polyline(sample_polyline(boundary, UPPER_ARM_FRACTIONS), outer_edge)[1].mean())


def widen_sleeve(cutout: Cutout, edges: Points, side: int) -> tuple[Cutout, Points]:
    """Return the cut-out and the sleeve's outer and inner edge, changed only if it is narrow and patterned."""
    outer_edge = edges[0]
    length, width = compute_arc_lengths(outer_edge)[-1], measure_upper_width(edges)
    if width >= MIN_WIDTH * length or abs(compute_angle(outer_edge[-1] - outer_edge[0])) > MAX_TILT:
        return cutout, edges
    if _measure_pattern_contrast(cutout, edges) < MIN_PATTERN_CONTRAST:
        return cutout, edges
    max_shift = int(np.ceil(min(WORN_WIDTH * length - width, MAX_SHIFT * width)))
    box = Box.from_points(edges, margin=2 * max_shift).intersect(cutout.box)
    crop = box.get_slices(cutout.box)
    part = Cutout(cutout.colour[crop], cutout.alpha[crop])
    part_edges: Points = edges - box.origin
    if side:
        part, part_edges = part.flip_horizontally(), mirror_points(part_edges, part.width)
    part_colour, shift = _repeat_left_sleeve(part, part_edges, max_shift)
    colour = cutout.colour.copy()
    colour[crop] = part_colour[:, ::-1] if side else part_colour
    return Cutout(colour, cutout.alpha), edges - OUTWARD_SIGNS[side] * np.array([[(0, 0)], [(shift, 0)]])


def _measure_pattern_contrast(cutout: Cutout, edges: Points) -> float:
    """Return the sleeve's median change in log colour over PATTERN_STEP_PIXELS, along the axis where it is larger."""
    rows, columns = (axis[::SAMPLE_STRIDE] for axis in np.nonzero(fill_between(edges, cutout.alpha.shape) > 0.5))
    neighbours = cutout.log_colour[[rows - PATTERN_STEP_PIXELS, rows], [columns, columns - PATTERN_STEP_PIXELS]]
    return float(np.median(np.abs(neighbours - cutout.log_colour[rows, columns]).mean(axis=2), axis=1).max())


def _repeat_left_sleeve(cutout: Cutout, edges: Points, max_shift: int) -> tuple[FloatArray, int]:
    """Return the colour with a copy of the sleeve further in, joined where the two differ least, and its shift."""
    log_colour, is_sleeve = cutout.log_colour, fill_between(edges, cutout.alpha.shape) > 0.5
    rows, columns = (axis[::SAMPLE_STRIDE] for axis in np.nonzero(is_sleeve & np.roll(is_sleeve, max_shift, axis=1)))
    shifts = np.arange(int(MIN_SHIFT_SHARE * max_shift), max_shift + 1)
    mismatches = np.abs(log_colour[rows, columns - shifts[:, None]] - log_colour[rows, columns]).sum(axis=(1, 2))
    shift = int(shifts[mismatches.argmin()])
    # Where the sleeve is too narrow for an overlap, the blur leads the join to the middle of both.
    costs = OUTSIDE_COST * (1 - blur_image(is_sleeve & np.roll(is_sleeve, shift, axis=1), BLEND_PIXELS))
    # Above the armpit the fabric continues into the chest, so the join may leave the sleeve there.
    armpit_x, armpit_y = edges[1, 0].astype(int)
    costs[:armpit_y, armpit_x:] = 0
    path = find_cheapest_path(
        costs + MISMATCH_COST * np.abs(log_colour - np.roll(log_colour, shift, axis=1)).mean(axis=2)
    )
    weights = smoothstep(-BLEND_PIXELS, BLEND_PIXELS, np.arange(cutout.width) - path[:, None])
    weights *= np.roll(cutout.alpha, shift, axis=1)
    return cutout.blend_colour(np.roll(cutout.colour, shift, axis=1), weights).colour, shift

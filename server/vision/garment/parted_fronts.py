"""Closes a jacket, shirt or cardigan that lies open, so that its lining is hidden. Lengths are in half chest widths."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.ndimage import grey_closing, median_filter

from vision.arrays import FloatArray, Mask, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.buttons import is_buttoned_placket
from vision.garment.creases import find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.finishing import compute_edge_gains
from vision.garment.interior import Interior
from vision.garment.landmarks import Landmarks
from vision.garment.opening_edges import compute_gradients
from vision.garment.outline import create_edges, find_column_extents, smooth_sequence
from vision.raster import blur_image, compute_inner_distance, sample_image, smoothstep

# From the line between the neck and the middle of the chest. A gap that reaches further is the space below the hem.
MAX_EDGE_OFFSET = 0.8
CENTRE_COST = 0.3
HEM_PERCENTILE = 60
HEM_MARGIN = 0.1
# The fronts meet where the opening is this narrow, within this range of depths.
SLIT_WIDTH = 0.1
OPENING_DEPTHS = (0.3, 1.8)
# Width of the gap per depth at which the fronts meet. Turning them further would shear the collar.
MAX_TURN = 0.5
# The opening continues down while it narrows by more than this per unit of depth. A top is buttoned higher.
MIN_OUTERWEAR_TAPER = 0.14
MIN_TOP_TAPER = 0.3
# In squared half chest widths. The tip of a V and the shadow of a placket are smaller.
MIN_GAP_AREA = 0.07
# Below the neck's landmarks, a strip this narrow is an open zip, which the neck opening would miss.
MAX_UNZIPPED_WIDTH = 0.22
# The inside of a longer back reaches this far up from the hem, and is no gap.
MAX_BACK_HEM_HEIGHT = 0.35
MIN_GAP_PROBABILITY = 0.55
# Beside a certain gap, a lower probability suffices: a strip of lining shows more than a narrower front does.
MIN_UNCERTAIN_PROBABILITY = 0.28
MAX_WIDENING = 0.3
# Edge strength that one unit of width of certain lining is worth.
LINING_WEIGHT = 25.0
# The network can lose a gap over this length.
MAX_BREAK_LENGTH = 0.4
MEDIAN_LENGTH = 0.2
EDGE_SMOOTHING = 0.05
SEAM_SMOOTHING = 0.8
# Only the fabric this near to an edge follows its wobbles.
EDGE_ZONE_WIDTH = 0.2
SHIFT_SMOOTHING = 0.25
# Each front loses this much, so that no lining remains on its edge.
EDGE_CLEARANCE = 0.008
# The side seams stay in place.
SIDE_OFFSET = 0.95
# A front that is folded back to less than this width takes fabric from beyond its side seam.
MIN_FRONT_WIDTH = 0.5
FRONT_EDGE_PERCENTILE = 75
SEAM_GAINS = {0: 0.62, 0.012: 0.88, 0.03: 1.02, 0.06: 1}


@dataclass(frozen=True)
class FrontGap:
    edges: FloatArray  # (height, 2): the x of the left and the right front's edge on each row of the cut-out
    top_y: int  # of the neck opening
    closing_y: int  # where the fronts meet when they are closed


def find_front_gap(cutout: Cutout, lining: Mask, landmarks: Landmarks, is_outerwear: bool) -> FrontGap | None:
    """Return the gap between the fronts, or None if there is none below the neck opening."""
    unit, top_y = landmarks.half_width, int(landmarks.neck[::2, 1].mean())
    edges, end_y = _trace_edges(cutout, lining, landmarks, top_y)
    widths = np.ptp(edges, axis=1) / unit
    depths = (np.arange(len(edges)) - top_y) / unit
    costs = np.maximum(widths, SLIT_WIDTH) + depths * (MIN_OUTERWEAR_TAPER if is_outerwear else MIN_TOP_TAPER)
    is_candidate = (depths > np.maximum(widths / MAX_TURN, OPENING_DEPTHS[0])) & (depths < OPENING_DEPTHS[1])
    closing_y = int(np.where(is_candidate, costs, np.inf).argmin())
    area = widths[closing_y : max(end_y - int(MAX_BACK_HEM_HEIGHT * unit), 0)].sum() / unit
    if is_outerwear:
        upper_widths = widths[int(landmarks.neck[1, 1]) : closing_y]
        area += upper_widths[upper_widths < MAX_UNZIPPED_WIDTH].sum() / unit
    if not is_candidate.any() or area <= MIN_GAP_AREA or is_buttoned_placket(cutout, lining, edges, unit):
        return None
    return FrontGap(_widen_gap(cutout, lining, edges, slice(top_y, end_y + 1), unit), top_y, closing_y)


def _widen_gap(cutout: Cutout, lining: Mask, edges: FloatArray, rows: slice, unit: float) -> FloatArray:
    """Move both `edges` outwards on `rows`, past uncertain lining and onto the photo's own edges."""
    strengths = np.abs(compute_gradients(cutout)[..., 0])
    gap, offsets = lining * cutout.alpha, np.arange(MAX_WIDENING * unit)
    all_rows, shifts = np.arange(len(edges), dtype=float), []
    for edge, sign in zip(create_edges(edges, all_rows), OUTWARD_SIGNS, strict=True):
        points = edge[rows, None] + np.outer(offsets, (sign, 0))
        evidence = np.cumsum(sample_image(gap, points) - MIN_UNCERTAIN_PROBABILITY, axis=1) / unit
        path = find_cheapest_path(-sample_image(strengths, points) - LINING_WEIGHT * evidence)
        shifts.append(sign * np.interp(all_rows, all_rows[rows], path))
    return _bridge_breaks(edges + np.column_stack(shifts), unit)


def _bridge_breaks(edges: FloatArray, unit: float) -> FloatArray:
    """Return smooth `edges` that continue past the short stretches in which the gap seems narrower."""
    edges = OUTWARD_SIGNS * grey_closing(edges * OUTWARD_SIGNS, (int(MAX_BREAK_LENGTH * unit), 1), mode="nearest")
    return smooth_sequence(edges, EDGE_SMOOTHING * unit)


def _trace_edges(cutout: Cutout, lining: Mask, landmarks: Landmarks, top_y: int) -> tuple[FloatArray, int]:
    """Return the edges as in FrontGap, and the last row on which both show. They coincide where the fronts touch."""
    unit, centre_x = landmarks.half_width, (landmarks.neck[::2, 0].mean() + landmarks.armpits[:, 0].mean()) / 2
    columns = np.flatnonzero(np.abs(np.arange(cutout.width) - centre_x) < MAX_EDGE_OFFSET * unit)
    hem_rows = find_column_extents(cutout.mask[:, columns])[:, 1]
    end_y = int(min(np.percentile(half, HEM_PERCENTILE) for half in np.array_split(hem_rows, 2)) - HEM_MARGIN * unit)
    gap = np.maximum(lining, 1 - cutout.alpha)[top_y : max(end_y, top_y + 2), columns]
    path = find_cheapest_path(CENTRE_COST * np.abs(columns - centre_x) / unit - blur_image(gap, 0.04 * unit))
    # Each edge is where the evidence for a gap, summed outwards from the path, peaks.
    sums, offsets = np.cumsum(gap - MIN_GAP_PROBABILITY, axis=1), np.arange(len(columns)) - path[:, None]
    ends = np.column_stack(
        [np.where(offsets <= 0, sums, np.inf).argmin(axis=1), np.where(offsets >= 0, sums, -np.inf).argmax(axis=1)]
    )
    is_bounded = (ends[:, 0] > 0) & (ends[:, 1] < len(columns) - 1)
    is_bounded[0] = True
    rows = top_y + np.flatnonzero(is_bounded)
    edges = np.column_stack([np.interp(np.arange(len(lining)), rows, side) for side in columns[ends[is_bounded]].T])
    edges = median_filter(edges, (int(MEDIAN_LENGTH * unit) | 1, 1), mode="nearest")
    return _bridge_breaks(edges, unit), int(rows[-1])


def close_fronts(
    cutout: Cutout, interior: Interior, gap: FrontGap, landmarks: Landmarks
) -> tuple[Cutout, Interior, Points]:
    """Stretch both fronts to a common seam, turning them about the neck. Also return the seam, (n, 2)."""
    unit, rows = landmarks.half_width, np.arange(len(gap.edges))
    shares = np.interp(rows, [gap.top_y, gap.closing_y], [0, 1])
    seam_columns = smooth_sequence(gap.edges[gap.closing_y :].mean(axis=1), SEAM_SMOOTHING * unit)
    clearances = EDGE_CLEARANCE * unit * smoothstep(0, 3, np.ptp(gap.edges, axis=1))[:, None] * OUTWARD_SIGNS
    sources = gap.edges + clearances
    targets = sources + np.outer(shares, seam_columns[0] - sources[gap.closing_y])
    targets[gap.closing_y :] = seam_columns[:, None]
    is_crossed = targets[:, 0] > targets[:, 1]
    targets[is_crossed] = targets[is_crossed].mean(axis=1, keepdims=True)
    points = _map_fronts(sources, targets, landmarks, cutout.width)
    colour, alpha, lining, tags = (
        sample_image(image, points, cv2.BORDER_REPLICATE)
        for image in (cutout.colour, cutout.alpha, interior.lining, interior.tags)
    )
    seam = np.column_stack([seam_columns, rows[gap.closing_y :]])
    is_seam = np.zeros(alpha.shape, bool)
    is_seam[rows[gap.closing_y :], np.round(seam_columns).astype(int)] = clearances[gap.closing_y :, 1] > 0.5
    gains = compute_edge_gains(compute_inner_distance(~is_seam) / unit, SEAM_GAINS)
    return Cutout(colour, alpha).apply_gains(blur_image(gains, 0.7)), Interior(lining, tags), seam


def _map_fronts(sources: FloatArray, targets: FloatArray, landmarks: Landmarks, width: int) -> Points:
    """Return where each pixel comes from when the edges `sources`, as in FrontGap, move to `targets`."""
    unit, signs, columns = landmarks.half_width, np.array(OUTWARD_SIGNS), np.arange(width)
    side_columns = landmarks.armpits[:, 0].mean() + SIDE_OFFSET * unit * signs
    reaches = np.percentile(signs * sources, FRONT_EDGE_PERCENTILE, axis=0) + MIN_FRONT_WIDTH * unit
    sides = np.broadcast_to(signs * np.maximum(signs * side_columns, reaches), targets.shape)
    edge_shifts = sources - targets
    # The fabric beside an edge must not be taken from the gap.
    zone_shifts = signs * np.maximum(
        signs * smooth_sequence(edge_shifts, SHIFT_SMOOTHING * unit), signs * edge_shifts - EDGE_ZONE_WIDTH * unit / 2
    )
    # Each array of knots runs from the left side seam to the right one.
    order = [0, 2, 4, 5, 3, 1]
    knots = np.maximum.accumulate(np.hstack([sides, targets + EDGE_ZONE_WIDTH * unit * signs, targets])[:, order], 1)
    knot_shifts = np.hstack([np.zeros_like(sides), zone_shifts, edge_shifts])[:, order]
    shifts = np.array([np.interp(columns, *row) for row in zip(knots, knot_shifts, strict=True)])
    return np.dstack([columns + shifts, np.broadcast_to(np.arange(len(shifts))[:, None], shifts.shape)])

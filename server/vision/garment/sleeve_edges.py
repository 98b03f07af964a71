"""Traces the outer and inner edge of a sleeve, (2, n, 2), and gives them the proportions of a sleeve on an arm."""

import numpy as np

from vision.arrays import Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.outline import (
    compute_arc_lengths,
    find_nearest_index,
    measure_turns,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.geometry import compute_distance, compute_normals, normalize_vectors

EDGE_FRACTIONS = np.linspace(0, 1, 32)
EDGE_SMOOTHING_SAMPLES = 1.5
CORNER_SCALE_PIXELS = 10
# A sharp corner wins over a straight outline that is this much nearer to the detected corner of a cuff.
CORNER_BONUS_PIXELS = 30
# The outer edge of a sleeve that hangs is longer than the inner edge by this share of the armhole.
HANGING_LENGTH_DIFFERENCE = 0.85
MAX_TUCKED_SHARE = 0.7
# Per chest width. The warp would magnify the pattern of a sleeve with a shorter outer edge.
MIN_OUTER_LENGTH = 0.55
# A cuff that leaves the outer edge at a larger cosine runs down the side of the garment, as on a cap sleeve.
MAX_CUFF_COSINE = 0.2
# Per length of the outer edge.
CAP_CUFF_WIDTH = 0.55


def trace_edges(region: np.ndarray, shoulder_point: Points, armpit: Points, cuff: Points) -> tuple[Points, Points]:
    contour = trace_contour(region)
    contour = np.roll(contour, -find_nearest_index(contour, shoulder_point), axis=0)
    armpit_index = max(find_nearest_index(contour, armpit), 2)
    outline = np.vstack([shoulder_point, contour[1:armpit_index], armpit])
    outer_index, inner_index = _find_cuff_corners(outline, cuff)
    edges = (outline[: outer_index + 1], outline[inner_index:][::-1])
    outer_edge, inner_edge = (
        smooth_sequence(sample_polyline(edge, EDGE_FRACTIONS), EDGE_SMOOTHING_SAMPLES) for edge in edges
    )
    return outer_edge, inner_edge


def _find_cuff_corners(outline: Points, cuff: Points) -> tuple[int, int]:
    """Return the indices of the outer and inner corner. `outline` runs from the shoulder point to the armpit."""
    bonuses = CORNER_BONUS_PIXELS * measure_turns(outline, CORNER_SCALE_PIXELS)
    outer_costs, inner_costs = np.linalg.norm(outline - cuff[:, None], axis=2) - bonuses
    outer_index = 1 + int(outer_costs[1:-1].argmin())
    return outer_index, outer_index + 1 + int(inner_costs[outer_index + 1 :].argmin())


def tuck_underarm(edges: Points) -> Points:
    """Return `edges` without the wedge of a spread sleeve that folds into the armpit when the arm hangs.

    The warp would otherwise shear the sleeve's pattern to fit that wedge in.
    """
    outer_length, inner_length = (compute_arc_lengths(edge)[-1] for edge in edges)
    excess = HANGING_LENGTH_DIFFERENCE * compute_distance(*edges[:, 0]) - (outer_length - inner_length)
    share = np.clip(excess / max(inner_length, 1), 0, MAX_TUCKED_SHARE)
    return np.stack([edges[0], sample_polyline(edges[1], share + (1 - share) * EDGE_FRACTIONS)])


def extend_short_sleeve(edges: Points, shoulder_limit: Points, chest_width: float, side: int) -> Points:
    """Return `edges` with the fabric that slides from the shoulder onto the arm, at most up to `shoulder_limit`."""
    outer_edge, inner_edge = edges
    shortfall = MIN_OUTER_LENGTH * chest_width - compute_arc_lengths(outer_edge)[-1]
    if shortfall <= 0:
        return edges
    shoulder = shoulder_limit - outer_edge[0]
    start = outer_edge[0] + min(shortfall, float(np.linalg.norm(shoulder))) * normalize_vectors(shoulder)
    outer_edge = sample_polyline(np.vstack([start, outer_edge]), EDGE_FRACTIONS)
    chord, corner = outer_edge[-1] - start, inner_edge[-1]
    if normalize_vectors(chord) @ normalize_vectors(corner - outer_edge[-1]) > MAX_CUFF_COSINE:
        corner = outer_edge[-1] - OUTWARD_SIGNS[side] * CAP_CUFF_WIDTH * np.linalg.norm(chord) * compute_normals(chord)
    # The warp continues both edges past the cuff, so they have to be parallel.
    inner_chord = compute_arc_lengths(inner_edge)[-1] * normalize_vectors(chord)
    return np.stack([outer_edge, corner - np.outer(1 - EDGE_FRACTIONS, inner_chord)])

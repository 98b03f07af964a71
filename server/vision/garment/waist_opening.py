"""Traces the upper edge of a waistband's front, above which a garment that is not worn shows its inside.

The edge is a chain of straight segments that sags smoothly between the corners of the waist. Lengths are in waist
widths, and costs in units of one segment's strength. Arrays of segments are indexed (segment, start depth, end depth).
"""

import numpy as np
from scipy.ndimage import uniform_filter1d
from scipy.spatial import KDTree

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.geometry import compute_distance
from vision.raster import erode_mask, sample_image, smoothstep

SEGMENT_COUNT = 10
SEGMENT_SAMPLE_FRACTIONS = np.linspace(0.06, 0.94, 8, dtype=np.float32)
# Candidate depths of each vertex below the line between the corners.
DEPTH_STEP = 0.007
DEPTHS = np.arange(-0.063, 0.3, DEPTH_STEP, dtype=np.float32)

EDGE_HALF_WIDTH_PIXELS = 2
# The step in log colour at which an edge on plain fabric has half of its full strength.
HALF_STRENGTH_STEP = 0.04
DEVIATION_WEIGHT = 0.7
# The inside lies in the shadow of the front.
SHADOW_WEIGHT = 0.15
# The strength of the cut-out's own outline, which an edge inside it has to exceed.
OUTLINE_STRENGTH = 0.42
OUTLINE_WIDTH_PIXELS = 3

# The seam under the waistband supports the edge that lies this many depth steps above it.
WAISTBAND_STEP_COUNTS = range(8, 15)
SEAM_WEIGHT = 0.4

LINING_COLUMNS_PER_SEGMENT = 5
# The outer fabric is sampled below this depth. A lining's log colour is far from its NEIGHBOUR_RANK-th nearest sample.
MIN_FABRIC_DEPTH = 0.15
NEIGHBOUR_RANK = 20
LINING_DISTANCE_RAMP = (0.15, 0.3)
LINING_REWARD = 10

# Per squared change of slope.
SAG_COST = 0.6
ARCH_COST = 10
END_DEPTH_COST = 25
FREE_END_DEPTH = 0.012

# An edge whose middle continues to the sides at this depth, and at this share of its own, is a seam or a stripe.
MIN_SEAM_END_DEPTH = 0.04
MIN_SEAM_END_SHARE = 0.4
SEAM_CLEARANCE_STEP_COUNT = 5
MIDDLE_VERTICES = slice(3, 8)


def trace_front_edge(cutout: Cutout, left: Points, right: Points) -> Points:
    """Return the edge between the waist's corners `left` and `right`. Where no inside shows, it is outside the mask."""
    drops = compute_distance(left, right) * DEPTHS[:, None] * (0, 1)
    vertices = (np.linspace(left, right, SEGMENT_COUNT + 1)[:, None] + drops).astype(np.float32)
    strengths = _measure_edge_strengths(cutout, vertices)
    gains = strengths + SEAM_WEIGHT * _find_seam_strengths(strengths)
    vertex_costs = -LINING_REWARD * _measure_lining_heights(cutout, vertices)
    vertex_costs[[0, -1]] += END_DEPTH_COST * np.maximum(DEPTHS - FREE_END_DEPTH, 0)
    path = _find_best_path(gains, vertex_costs)
    while _is_seam(strengths, path):
        max_depths = DEPTHS[np.maximum(path[MIDDLE_VERTICES, None] - SEAM_CLEARANCE_STEP_COUNT, 0)]
        vertex_costs[MIDDLE_VERTICES][max_depths < DEPTHS] = np.inf
        path = _find_best_path(gains, vertex_costs)
    return vertices[np.arange(len(path)), path]


def _measure_edge_strengths(cutout: Cutout, vertices: Points) -> FloatArray:
    """Return a strength in 0..1 for each segment. The steps of a pattern vary along a segment, and count little."""
    row_count = int(vertices[..., 1].max()) + 2 * OUTLINE_WIDTH_PIXELS
    colour, is_inside = cutout.log_colour[:row_count], erode_mask(cutout.mask[:row_count], OUTLINE_WIDTH_PIXELS)
    steps = np.roll(colour, -EDGE_HALF_WIDTH_PIXELS, axis=0) - np.roll(colour, EDGE_HALF_WIDTH_PIXELS, axis=0)
    image = np.dstack([steps * is_inside[..., None], is_inside])
    starts, ends = vertices[:-1, :, None], vertices[1:, None]
    points = np.stack([starts + fraction * (ends - starts) for fraction in SEGMENT_SAMPLE_FRACTIONS])
    samples = sample_image(image, points.reshape(-1, len(DEPTHS), 2)).reshape(*points.shape[:-1], 4)

    means, deviations = samples.mean(axis=0), np.sqrt(samples.var(axis=0)[..., :3].mean(axis=-1))
    inside_shares = means[..., 3]
    mean_steps = means[..., :3] / np.maximum(inside_shares, 0.5)[..., None]
    contrasts = np.sqrt((mean_steps**2).mean(axis=-1)) + SHADOW_WEIGHT * mean_steps.mean(axis=-1)
    texture = np.median(np.diagonal(contrasts, axis1=1, axis2=2)[:, len(DEPTHS) // 2 :])
    strengths = contrasts / (contrasts + HALF_STRENGTH_STEP + texture + DEVIATION_WEIGHT * deviations)
    return OUTLINE_STRENGTH + inside_shares * (strengths - OUTLINE_STRENGTH)


def _find_seam_strengths(strengths: FloatArray) -> FloatArray:
    """Return the strength of the best parallel segment that lies a waistband's height below each segment."""
    seams = np.full_like(strengths, OUTLINE_STRENGTH)
    for offset in WAISTBAND_STEP_COUNTS:
        seams[:, :-offset, :-offset] = np.maximum(seams[:, :-offset, :-offset], strengths[:, offset:, offset:])
    return seams


def _measure_lining_heights(cutout: Cutout, vertices: Points) -> FloatArray:
    """Return how much of the column above each vertex has a colour that the outer fabric lacks."""
    grid = np.linspace(vertices[0], vertices[-1], LINING_COLUMNS_PER_SEGMENT * SEGMENT_COUNT + 1)
    colours, is_inside = sample_image(cutout.log_colour, grid), sample_image(cutout.alpha, grid) == 1
    distances, _ = KDTree(colours[is_inside & (DEPTHS > MIN_FABRIC_DEPTH)]).query(colours, k=[NEIGHBOUR_RANK])
    heights = DEPTH_STEP * np.cumsum(smoothstep(*LINING_DISTANCE_RAMP, distances[..., 0]) * is_inside, axis=1)
    return uniform_filter1d(heights, LINING_COLUMNS_PER_SEGMENT, axis=0)[::LINING_COLUMNS_PER_SEGMENT]


def _is_seam(strengths: FloatArray, path: np.ndarray) -> bool:
    """Follow the middle of `path` outwards, without drawing its ends to the corners."""
    middle_depth = DEPTHS[path[SEGMENT_COUNT // 2]]
    if middle_depth < MIN_SEAM_END_DEPTH:
        return False
    vertex_costs = np.zeros((len(path), len(DEPTHS)), np.float32)
    vertex_costs[MIDDLE_VERTICES] = np.where(np.arange(len(DEPTHS)) == path[MIDDLE_VERTICES, None], 0, np.inf)
    end_depth = DEPTHS[_find_best_path(strengths, vertex_costs)[[0, -1]]].mean()
    return bool(end_depth > max(MIN_SEAM_END_DEPTH, MIN_SEAM_END_SHARE * middle_depth))


def _find_best_path(gains: FloatArray, vertex_costs: FloatArray) -> np.ndarray:
    """Return an index into DEPTHS for each vertex, by dynamic programming over pairs of consecutive vertices."""
    bends = SEGMENT_COUNT * (DEPTHS[:, None, None] - 2 * DEPTHS[:, None] + DEPTHS)
    bend_costs = np.where(bends < 0, SAG_COST * bends**2, ARCH_COST * bends**2)
    segment_costs = vertex_costs[1:, None] - gains
    totals = [vertex_costs[0, :, None] + segment_costs[0]]
    for costs in segment_costs[1:]:
        totals.append((totals[-1][..., None] + bend_costs).min(axis=0) + costs)
    path = [int(index) for index in np.unravel_index(totals[-1].argmin(), totals[-1].shape)]
    for pair_totals in totals[-2::-1]:
        path.insert(0, int((pair_totals[:, path[0]] + bend_costs[:, path[0], path[1]]).argmin()))
    return np.array(path)

"""Redraws a hem that parsing divided at random between two garments of one colour."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.body.shape import SIDES
from vision.geometry import compute_angle
from vision.layer import CANVAS, Box
from vision.raster import blur_image, dilate_mask, fill_unknown

# In torso lengths.
TOP_HEM_LEVELS = (0.5, 1.5)
ARM_RADIUS = 0.1
FOOT_RADIUS = 0.3
# The hem of a raised leg does not run across the columns.
MAX_SHIN_TILT_RADIANS = np.radians(38)
# In pixels.
SEARCH_REACH = 24
MIXED_COLOUR_REACH = 4
NOISE_SIGMA = 1.0
# Parsing follows a hem unless this share of it has less contrast than this, in CIELAB.
MIN_FAINT_SHARE = 0.4
MAX_FAINT_CONTRAST = 15.0
# The step between neighbouring pixels that counts as an edge, in CIELAB.
EDGE_STEP = 1.5
# Per column or row that a hem passes beside the garments. Through plain fabric it costs 1.
BACKGROUND_COST = 0.15


@dataclass(frozen=True)
class _HemModel:
    upper_region: Region
    lower_region: Region
    edge_cost: float  # per column or row in which the hem follows an edge
    # Per pixel that the upper region loses and gains.
    raising_cost: float
    lowering_cost: float
    smoothing_sigma: float  # in columns


TOP_HEM = _HemModel(
    Region.UPPER, Region.LOWER, edge_cost=0.15, raising_cost=0.03, lowering_cost=0.03, smoothing_sigma=2
)
# Laces have stronger edges than the hem. A piece of shoe on the trousers shows, and a shorter leg does not.
TROUSER_HEM = _HemModel(
    Region.LOWER, Region.SHOES, edge_cost=0.6, raising_cost=0.012, lowering_cost=0.06, smoothing_sigma=5
)


def relabel_top_hem(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    left, right = (figure.select_stroke(figure.landmarks.get_arm(side), ARM_RADIUS) for side in SIDES)
    zone = figure.select_levels(*TOP_HEM_LEVELS) & ~left & ~right
    return _relabel_hem(figure, label_map, zone, TOP_HEM)


def relabel_trouser_hems(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    knees, ankles = figure.landmarks.get_pair(Joint.KNEE), figure.landmarks.get_pair(Joint.ANKLE)
    nearest_sides = np.abs(np.arange(CANVAS.right) - ankles[:, :1]).argmin(axis=0)
    for side in SIDES:
        if abs(compute_angle(ankles[side] - knees[side])) > MAX_SHIN_TILT_RADIANS:
            continue
        foot = figure.select_stroke(figure.landmarks.get_chain((Joint.ANKLE, Joint.TOE), side), FOOT_RADIUS)
        zone = foot & (nearest_sides == side)
        label_map = _relabel_hem(figure, label_map, zone, TROUSER_HEM)
    return label_map


def _relabel_hem(figure: Figure, label_map: np.ndarray, zone: np.ndarray, model: _HemModel) -> np.ndarray:
    """Divide the two regions of `model` along one curve within `zone`, unless they differ in colour."""
    regions = model.upper_region, model.lower_region
    above, below = (zone & (label_map == region) for region in regions)
    boundary = above & dilate_mask(below, 1)
    if not boundary.any():
        return label_map
    crop = Box.from_mask(boundary).expand(SEARCH_REACH).intersect(CANVAS).get_slices(CANVAS)
    lab_image, above, below = figure.lab_image[crop], above[crop], below[crop]
    upper_colours, lower_colours = (
        fill_unknown(blur_image(lab_image, NOISE_SIGMA), own & ~dilate_mask(other, MIXED_COLOUR_REACH))
        for own, other in ((above, below), (below, above))
    )
    contrasts = np.linalg.norm(upper_colours - lower_colours, axis=2)[boundary[crop]]
    if (contrasts < MAX_FAINT_CONTRAST).mean() < MIN_FAINT_SHARE:
        return label_map
    hem_rows = gaussian_filter1d(_trace_hem(lab_image, above, below, model), model.smoothing_sigma, mode="nearest")
    labels = np.where(np.arange(len(above))[:, None] < hem_rows, *regions)
    label_map = label_map.copy()
    label_map[crop] = np.where(above | below, labels, label_map[crop])
    return label_map


def _trace_hem(lab_image: FloatArray, above: np.ndarray, below: np.ndarray, model: _HemModel) -> FloatArray:
    """Return the first row below the hem in each column: the minimum cut, found by dynamic programming."""
    denoised, is_cloth = blur_image(lab_image, NOISE_SIGMA), above | below
    row_costs, column_costs = (_compute_cut_costs(denoised, is_cloth, model.edge_cost, axis) for axis in (0, 1))
    label_costs = model.lowering_cost * below - model.raising_cost * above
    row_costs += np.cumsum(label_costs, axis=0) - label_costs
    # A step of the hem between two columns cuts every row that it passes.
    step_costs = np.cumsum(column_costs, axis=0) - column_costs
    totals, predecessors = row_costs[:, 0], []
    for column in range(1, above.shape[1]):
        candidates = totals + np.abs(step_costs[:, column, None] - step_costs[:, column])
        predecessors.append(candidates.argmin(axis=1))
        totals = candidates.min(axis=1) + row_costs[:, column]
    rows = [totals.argmin()]
    for predecessor_rows in reversed(predecessors):
        rows.append(predecessor_rows[rows[-1]])
    return np.array(rows[::-1], float)


def _compute_cut_costs(lab_image: FloatArray, is_cloth: np.ndarray, edge_cost: float, axis: int) -> FloatArray:
    """Return the cost of separating each pixel from the one before it along `axis`."""
    steps = np.linalg.norm(np.diff(lab_image, axis=axis, prepend=lab_image.take([0], axis)), axis=2)
    return np.where(is_cloth, edge_cost + (1 - edge_cost) * np.exp(-np.square(steps / EDGE_STEP)), BACKGROUND_COST)

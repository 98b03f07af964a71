"""Moves the edge of a part past what is not its fabric: the crease or the background beside a sleeve or leg."""

import numpy as np
from scipy.spatial.distance import cdist

from vision.arrays import Points
from vision.garment.cutout import Cutout
from vision.garment.outline import sample_polyline
from vision.geometry import normalize_vectors
from vision.raster import sample_image, smoothstep

SAMPLE_FRACTIONS = np.linspace(0.1, 0.92, 48)
MAX_TRIM_PIXELS = 14
FABRIC_WIDTH_PIXELS = 10
CLEARANCE_PIXELS = 2
# A sample is foreign at this distance in log colour from the fabric's NEIGHBOUR_RANK-th nearest.
NEIGHBOUR_RANK = 14
MIN_FOREIGN_DISTANCE = 0.17
MAX_FOREIGN_SHARE = 0.06
SHADOW_WEIGHT = 0.4
ARMPIT_RAMP_SHARE = 0.25


def trim_edge(cutout: Cutout, edge: Points, opposite_edge: Points, ramp_share: float = ARMPIT_RAMP_SHARE) -> Points:
    """Return `edge` moved towards `opposite_edge`: not at its start, and fully from `ramp_share` of its length."""
    starts, ends = (sample_polyline(line, SAMPLE_FRACTIONS) for line in (edge, opposite_edge))
    depths = np.arange(MAX_TRIM_PIXELS + FABRIC_WIDTH_PIXELS)
    samples = sample_image(cutout.log_colour, starts + depths[:, None, None] * normalize_vectors(ends - starts))
    border, fabric = (part.reshape(-1, 3) for part in np.split(samples, [MAX_TRIM_PIXELS]))
    # Fabric is darker where it turns away, and that shading is worth keeping.
    weights = np.where(border.mean(axis=1) < fabric.mean(), SHADOW_WEIGHT, 1)
    is_foreign = weights * np.partition(cdist(border, fabric), NEIGHBOUR_RANK)[:, NEIGHBOUR_RANK] > MIN_FOREIGN_DISTANCE
    foreign_depths = np.flatnonzero(is_foreign.reshape(MAX_TRIM_PIXELS, -1).mean(axis=1) > MAX_FOREIGN_SHARE)
    trim = foreign_depths.max(initial=0) + CLEARANCE_PIXELS
    trims = trim * smoothstep(0, ramp_share, np.linspace(0, 1, len(edge)))
    widths = np.linalg.norm(opposite_edge - edge, axis=1)
    return edge + np.minimum(trims, widths / 4)[:, None] * normalize_vectors(opposite_edge - edge)

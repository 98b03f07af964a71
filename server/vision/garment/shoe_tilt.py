"""Finds how far a side view of a shoe is rotated, as when it floats in a shop photo. Its toe points right."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.shoe_sole import fit_ground
from vision.raster import open_mask

# The back of a level shoe leans this far towards the toe.
UPRIGHT_HEEL_DEGREES = 6
# A shoe is level unless its sole rises towards the toe, or its heel leans further than this.
MIN_GROUND_DEGREES = -4
MAX_HEEL_LEAN_DEGREES = 18
# The sole of a shoe that floats with its toe up can end up falling by this angle, as in most level shop photos.
MAX_LEVELLED_GROUND_DEGREES = 8
# The back of the heel is the part of the convex hull that leans within this angle of the range from the vertical to the
# normal of the ground line.
HEEL_BACK_TOLERANCE_DEGREES = 25
# Pull tabs and laces are thinner than twice this.
TAB_RADIUS_PIXELS = 6


def estimate_tilt(cutout: Cutout) -> float:
    """Return the anticlockwise rotation in degrees that makes the sole level or the heel upright, whichever is less.

    A three-quarter view has a sloping sole and an upright heel. The shear in shoe_side_view levels that.
    """
    ground_degrees = float(np.degrees(np.arctan(fit_ground(cutout).slope)))
    lean_degrees = _measure_heel_lean(cutout, ground_degrees)
    if ground_degrees > MIN_GROUND_DEGREES and lean_degrees < MAX_HEEL_LEAN_DEGREES:
        return 0
    limit_degrees = ground_degrees - MAX_LEVELLED_GROUND_DEGREES * (ground_degrees < 0)
    return float(np.median([0, lean_degrees - UPRIGHT_HEEL_DEGREES, limit_degrees]))


def _measure_heel_lean(cutout: Cutout, ground_degrees: float) -> float:
    """Return the angle in degrees by which the back of the heel leans from the vertical towards the toe."""
    points = np.argwhere(open_mask(cutout.mask, TAB_RADIUS_PIXELS))[:, ::-1].astype(np.int32)
    if len(points) == 0:
        return UPRIGHT_HEEL_DEGREES
    hull = cv2.convexHull(points)[:, 0]
    edges = np.roll(hull, -1, axis=0) - hull
    angles = np.degrees(np.arctan2(edges[:, 0], -edges[:, 1]))
    first, last = np.sort([0, ground_degrees]) + HEEL_BACK_TOLERANCE_DEGREES * np.array([-1, 1])
    lengths = np.linalg.norm(edges, axis=1) * (angles > first) * (angles < last)
    if not lengths.any():
        return UPRIGHT_HEEL_DEGREES
    return float(np.quantile(angles, 0.5, weights=lengths, method="inverted_cdf"))

"""Closes the tears that the cut-out leaves in a lower garment of the backdrop's colour. Distances are in pixels."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, grey_closing

from vision.avatar.cloth_outline import find_row_range, select_rows
from vision.avatar.drawing import draw_stroke
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.garment.outline import find_row_extents
from vision.layer import CANVAS
from vision.raster import blur_image, close_mask, dilate_mask, erode_mask, fill_convex_hull, keep_seeded_components

CLOSING_RADIUS = 36.0
# A shallower notch is a fold.
MIN_TEAR_DEPTH = 12.0
# The outline is redrawn this far around a tear.
REDRAWN_REACH = 110.0
OUTLINE_SIGMA = 8.0
# A side of the garment that recedes this far, for fewer rows than this, has lost a piece.
MIN_NOTCH_DEPTH = 7.0
MAX_NOTCH_HEIGHT = 71
NOTCH_EDGE_SIGMA = 4.0


def close_tears(garment: np.ndarray, limbs: np.ndarray, shape: BodyShape) -> np.ndarray:
    """Return `garment` with a smooth outline around each hole or deep notch beside the legs. `limbs` stay in view."""
    leg_bones = np.any([draw_stroke(leg.joints, 1, CANVAS.shape) for leg in shape.legs], axis=0)
    is_between_legs = fill_convex_hull(leg_bones)
    closed = close_mask(garment, CLOSING_RADIUS) & fill_convex_hull(garment)
    gaps = closed & ~garment
    openings = keep_seeded_components(gaps, is_between_legs | limbs)
    is_editable = select_rows(shape.hip_centre[1]) & ~is_between_legs & ~limbs & ~openings
    tears = gaps & is_editable & erode_mask(closed, MIN_TEAR_DEPTH)
    is_redrawn = dilate_mask(tears, REDRAWN_REACH) & is_editable & (closed | ~dilate_mask(openings, OUTLINE_SIGMA))
    return np.where(is_redrawn, blur_image(closed, OUTLINE_SIGMA) > 0.5, garment)


def select_side_notches(garment: np.ndarray, shape: BodyShape) -> np.ndarray:
    """Return the notches in the two outer edges of `garment`, between the hips and the knees."""
    if not garment.any():
        return garment
    end_y = min(find_row_range(garment, 0)[1], *(leg.joints[1, 1] for leg in shape.legs))
    notches = np.zeros_like(garment)
    for sign, extents in zip(OUTWARD_SIGNS, find_row_extents(garment).T, strict=True):
        reaches, columns = sign * extents[:, None], sign * np.arange(CANVAS.right)
        closed = grey_closing(reaches, (MAX_NOTCH_HEIGHT, 1))
        # Smoothing alone would draw a spur from the step at a slanted hem.
        bridged = np.minimum(gaussian_filter1d(closed, NOTCH_EDGE_SIGMA, axis=0), closed + 1)
        gaps = (columns > reaches) & (columns <= bridged) & select_rows(shape.hip_centre[1], end_y)
        notches |= keep_seeded_components(gaps, gaps & (columns > reaches + MIN_NOTCH_DEPTH))
    return notches

"""Closes the tears that the cut-out leaves in a lower garment of the backdrop's colour. Distances are in pixels."""

import numpy as np

from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_convex_hull, draw_stroke
from vision.body.shape import BodyShape
from vision.layer import CANVAS
from vision.raster import blur_image, close_mask, dilate_mask, erode_mask, keep_seeded_components

CLOSING_RADIUS = 36.0
# A shallower notch is a fold.
MIN_TEAR_DEPTH = 12.0
# The outline is redrawn this far around a tear.
REDRAWN_REACH = 110.0
OUTLINE_SIGMA = 8.0


def close_tears(garment: np.ndarray, limbs: np.ndarray, shape: BodyShape) -> np.ndarray:
    """Return `garment` with a smooth outline around each hole or deep notch beside the legs. `limbs` stay in view."""
    leg_bones = np.any([draw_stroke(leg.joints, 1, CANVAS.shape) for leg in shape.legs], axis=0)
    is_between_legs = draw_convex_hull(leg_bones)
    closed = close_mask(garment, CLOSING_RADIUS) & draw_convex_hull(garment)
    gaps = closed & ~garment
    openings = keep_seeded_components(gaps, is_between_legs | limbs)
    is_editable = select_rows(shape.hip_centre[1]) & ~is_between_legs & ~limbs & ~openings
    tears = gaps & is_editable & erode_mask(closed, MIN_TEAR_DEPTH)
    is_redrawn = dilate_mask(tears, REDRAWN_REACH) & is_editable & (closed | ~dilate_mask(openings, OUTLINE_SIGMA))
    return np.where(is_redrawn, blur_image(closed, OUTLINE_SIGMA) > 0.5, garment)

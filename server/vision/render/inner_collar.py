"""Decides whether the kept top's collar may show inside new outerwear. Lengths are in torso lengths."""

import numpy as np

from vision.body.posing import PosedBody
from vision.layer import Box
from vision.render.fitting import FittedOutfit

# Below the sternal notch. Outerwear that is open at this depth shows the front of the top.
MAX_NECK_OPENING_DEPTH = 0.16
# Of the collar's area on the other side of the neck.
MIN_SIDE_SHARE = 0.35


def is_collar_fragment(body: PosedBody, outfit: FittedOutfit) -> bool:
    """Return whether all that shows of the kept top is a piece of its collar, on one side of the neck."""
    if outfit.top or outfit.outer is None or outfit.is_sleeveless:
        return False
    shape, neck_points = body.shape, outfit.outer.torso.neck_points
    end_y = shape.sternal_notch[1] + MAX_NECK_OPENING_DEPTH * shape.torso_length
    box = Box.from_points(np.array([(neck_points[0, 0], shape.chin[1]), (neck_points[1, 0], end_y)]))
    is_open = outfit.outer.front.crop_to(box).alpha < 0.5
    collar = is_open & (body.render_original_inner_top().crop_to(box).alpha > 0.5)
    collar &= body.render_head().crop_to(box).alpha < 0.5
    areas = [half.sum() for half in np.array_split(collar, 2, axis=1)]
    return not is_open[-1].any() and bool(min(areas) < MIN_SIDE_SHARE * max(areas))

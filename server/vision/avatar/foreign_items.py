"""Finds what hangs beside or in front of the lower garment, and so does not show the outline of the hips."""

import numpy as np

from vision.avatar.cloth_outline import ARM_SHADOW_REACH
from vision.avatar.figure import Figure
from vision.avatar.regions import Region
from vision.avatar.torso_outline import HIP_LEVEL
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

# In torso lengths.
MIN_OPENING_WIDTH = 0.1
MIN_TAIL_RADIUS_PIXELS = 9
# The edge and the shadow of a bag go with it.
BAG_MARGIN_PIXELS = 4


def select_bags(label_map: np.ndarray) -> np.ndarray:
    return dilate_mask(label_map == Region.BAG, BAG_MARGIN_PIXELS)


def select_coat_tails(figure: Figure, label_map: np.ndarray, arms: np.ndarray) -> np.ndarray:
    """Return the parts of the top that hang beside the lower garment and reach below the hips."""
    lower_widths = (label_map == Region.LOWER).sum(axis=1, keepdims=True)
    is_beside_lower = lower_widths > MIN_OPENING_WIDTH * figure.landmarks.torso_length
    tails = (label_map == Region.UPPER) & is_beside_lower & ~dilate_mask(arms, ARM_SHADOW_REACH)
    return keep_seeded_components(tails, erode_mask(tails, MIN_TAIL_RADIUS_PIXELS) & (figure.levels > HIP_LEVEL))

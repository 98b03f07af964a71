"""Folds a hood that is raised or spread out in the photo down to how it lies round a neck.

Lengths are in half chest widths.
"""

import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.outline import find_row_extents, smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.raster import sample_image, smoothstep

FOLDED_HALF_WIDTH = 0.74
FOLDED_HEIGHT = 0.56
# Exponent of the superellipse that outlines the folded hood.
OUTLINE_EXPONENT = 2.2


def fold_hood(cutout: Cutout, shoulders: Shoulders) -> Cutout:
    """Stretch or squeeze each row of the hood to the width of a dome that stands on the shoulders."""
    unit = shoulders.half_width
    base_y = shoulders.compute_rows(shoulders.centre_x + FOLDED_HALF_WIDTH * unit * np.array([-1, 1])).min()
    points = cutout.box.create_grid()
    heights = (base_y - points[:, :1, 1]) / (FOLDED_HEIGHT * unit)
    dome_shares = (1 - np.clip(heights, 0, 0.999) ** OUTLINE_EXPONENT) ** (1 / OUTLINE_EXPONENT)
    offsets = (points[..., 0] - shoulders.centre_x) / (FOLDED_HALF_WIDTH * unit * dome_shares)

    extents = smooth_sequence(find_row_extents(cutout.mask), 2)
    half_widths = np.minimum(np.diff(extents) / 2 - 4, FOLDED_HALF_WIDTH * unit)
    centres = np.clip(shoulders.centre_x, extents[:, :1] + half_widths, extents[:, 1:] - half_widths)
    folded_points = np.dstack([centres + np.clip(offsets, -1, 1) * half_widths, points[..., 1]])
    dome = smoothstep(1.01, 0.99, np.abs(offsets)) * (heights < 1)
    weights = (dome * smoothstep(0, 0.12, heights))[..., None]
    colour = cutout.colour + weights * (sample_image(cutout.colour, folded_points) - cutout.colour)
    return Cutout(colour, np.where(heights > 0, dome, cutout.alpha))

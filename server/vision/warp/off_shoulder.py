"""Lowers the sleeves of an off-shoulder garment to the top edge of its front."""

import numpy as np

from vision.arrays import Points
from vision.garment.outline import find_column_extents
from vision.layer import Layer
from vision.raster import smoothstep

# The front's edge is read in these columns round the top of the seam.
EDGE_OFFSETS_PIXELS = np.arange(-20, 21)
# Rows by which the edge drops per column, as it runs round the arm.
EDGE_SLOPE = 0.12


def cut_sleeve_head(sleeve: Layer, front: Layer, shoulder_point: Points) -> Layer:
    """Cut on the canvas, because the warps of a sleeve and the front would not keep one edge continuous."""
    box, seam_x = sleeve.box, int(shoulder_point[0])
    tops = front.box.top + find_column_extents(front.alpha > 0.5)[:, 0]
    edge_y = tops.take(seam_x + EDGE_OFFSETS_PIXELS - front.box.left, mode="clip").min()
    rows, columns = np.ogrid[box.top : box.bottom, box.left : box.right]
    return sleeve.apply_mask(smoothstep(-1.5, 0.5, rows - edge_y - EDGE_SLOPE * np.abs(columns - seam_x)))

"""Turns hard masks into cut-outs with soft edges and none of the backdrop's colour. Distances are in pixels."""

import numpy as np

from vision.arrays import RgbImage
from vision.layer import CANVAS, Box, Layer
from vision.raster import compute_inner_distance, fill_unknown, smooth_outline, smoothstep

# Depths between which a pixel's colour goes from mixed with its neighbour to pure.
MIXED_EDGE_RANGE = (1.0, 3.0)


def cut_out_person(photo: RgbImage, silhouette: np.ndarray) -> Layer:
    """Return the person on the whole canvas."""
    box = Box.from_mask(silhouette)
    crop = box.get_slices(CANVAS)
    purity = smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(silhouette)[crop])
    colour = fill_unknown(photo[crop].astype(np.float32) / 255, purity)
    return Layer.from_colour(colour, smooth_outline(silhouette)[crop], box).crop_to(CANVAS)

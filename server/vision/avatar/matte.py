"""Turns hard masks into cut-outs with soft edges and none of the backdrop's colour. Distances are in pixels."""

import numpy as np

from vision.arrays import Mask, RgbImage
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, fill_unknown, smoothstep

OUTLINE_SIGMA = 1.4
OUTLINE_INSET = 0.25
# Depths between which a pixel's colour goes from mixed with its neighbour to pure.
MIXED_EDGE_RANGE = (1.0, 3.0)


def cut_out_person(photo: RgbImage, silhouette: np.ndarray) -> Layer:
    """Return the person on the whole canvas."""
    box = Box.from_mask(silhouette)
    crop = box.get_slices(CANVAS)
    purity = smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(silhouette)[crop])
    colour = fill_unknown(photo[crop].astype(np.float32) / 255, purity)
    return Layer.from_colour(colour, smooth_outline(silhouette)[crop], box).crop_to(CANVAS)


def smooth_outline(mask: np.ndarray, sigma: float = OUTLINE_SIGMA) -> Mask:
    """Return `mask` as an opacity with its corners rounded by `sigma` and an edge two pixels wide."""
    edge_slope = float(1 / (sigma * np.sqrt(2 * np.pi)))
    depth = (blur_image(mask, sigma) - 0.5) / edge_slope
    return smoothstep(OUTLINE_INSET - 1, OUTLINE_INSET + 1, depth)

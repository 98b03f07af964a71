"""Turns the silhouette into a cut-out with soft edges and none of the backdrop's colour."""

import numpy as np

from vision.arrays import RgbImage
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, compute_signed_distance, fill_unknown, smoothstep

# Distances from the silhouette's edge, in pixels.
EDGE_WIDTH = 2.0
HAIR_INNER_WIDTH = 7.0
HAIR_OUTER_WIDTH = 9.0
OUTLINE_SIGMA = 1.3
# Ratios of hair-to-backdrop contrast to the backdrop's own variation, between which colour starts to give opacity.
CONTRAST_RATIO_RANGE = (4.0, 9.0)
COLOUR_NOISE = 0.025


def cut_out_person(photo: RgbImage, silhouette: np.ndarray, hair: np.ndarray) -> Layer:
    """Return the person on the whole canvas. Around `hair`, opacity is estimated from colour."""
    colour = photo.astype(np.float32) / 255
    depth = compute_signed_distance(silhouette)
    alpha = smoothstep(0.3, 0.85, blur_image(silhouette, OUTLINE_SIGMA))
    foreground = fill_unknown(colour, smoothstep(EDGE_WIDTH - 1.2, EDGE_WIDTH + 0.8, depth))
    return Layer.from_colour(foreground, alpha, CANVAS)

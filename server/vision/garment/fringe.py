"""Continues a fabric's pattern into the fringe of a cut-out, whose smooth fill would show as a blurred band."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout, find_pure_fabric
from vision.raster import blur_image, compute_signed_distance, sample_image, smoothstep

# The pattern fades into the smooth fill between these distances from the fabric.
FADE_PIXELS = (16, 28)
EDGE_SMOOTHING_PIXELS = 3


def mirror_fabric_into_fringe(cutout: Cutout) -> Cutout:
    """Call this after any search for edges, which the mirrored seams would mislead."""
    is_fabric = find_pure_fabric(cutout.alpha)
    depths = blur_image(compute_signed_distance(is_fabric), EDGE_SMOOTHING_PIXELS)
    shifts = -2 * np.minimum(depths, 0)[..., None] * np.dstack([np.gradient(depths, axis=axis) for axis in (1, 0)])
    mirrored = sample_image(cutout.colour, cutout.box.create_grid() + shifts, cv2.BORDER_REPLICATE)
    return cutout.blend_colour(mirrored, ~is_fabric * (1 - smoothstep(*FADE_PIXELS, -depths)))

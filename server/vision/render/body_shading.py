"""Reads the form of the chest and stomach from the light on the photographed top, if that top is plain."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import LUMINANCE_OFFSET
from vision.layer import Box, Layer
from vision.raster import blur_image, compute_inner_distance, resize_image, smoothstep

# In torso lengths. Seams, buttons and creases are finer than the form.
FORM_BLUR = 0.012
EDGE_FADE = 0.05
# Range of the 98th percentile of deviations over which a top goes from plain to patterned.
PLAIN_LOG_LUMINANCE_RANGE = (0.13, 0.22)
PLAIN_CHROMA_RANGE = (0.09, 0.16)
MAX_LOG_GAIN = 0.16
MIN_PIXEL_COUNT = 200


def extract_body_shading(upper: Layer, box: Box, grid_shape: tuple[int, ...], torso_length: float) -> FloatArray:
    """Return a log gain with a median of zero on a grid that covers `box`. `torso_length` is in cells of the grid."""
    reduced = Layer(resize_image(upper.crop_to(box).pixels, grid_shape), box)
    depths = compute_inner_distance(reduced.alpha > 0.98)
    is_fabric = depths > 1.5
    if is_fabric.sum() < MIN_PIXEL_COUNT:
        return np.zeros(grid_shape, np.float32)
    log_colour = np.log(reduced.colour + LUMINANCE_OFFSET)
    log_colour -= np.median(log_colour[is_fabric], axis=0)
    luminance = log_colour.mean(axis=2)
    sigma = FORM_BLUR * torso_length
    form = blur_image(cv2.medianBlur(luminance, 3) * is_fabric, sigma) / np.maximum(blur_image(is_fabric, sigma), 1e-3)

    detail = np.percentile(np.abs(luminance - form)[is_fabric], 98)
    chroma = np.percentile(np.ptp(log_colour[is_fabric], axis=1), 98)
    plainness = (1 - smoothstep(*PLAIN_LOG_LUMINANCE_RANGE, detail)) * (1 - smoothstep(*PLAIN_CHROMA_RANGE, chroma))
    return plainness * MAX_LOG_GAIN * np.tanh(form / MAX_LOG_GAIN) * smoothstep(0, EDGE_FADE * torso_length, depths)

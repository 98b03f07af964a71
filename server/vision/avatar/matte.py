"""Turns hard masks into cut-outs with soft edges and none of the backdrop's colour. Distances are in pixels."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter1d, maximum_filter1d

from vision.arrays import Mask, Points, RgbImage
from vision.layer import CANVAS, Box, Layer
from vision.raster import SUBPIXEL_BITS, blur_image, compute_inner_distance, fill_unknown, resize_image, smoothstep

# Depths between which a pixel's colour goes from mixed with its neighbour to pure.
MIXED_EDGE_RANGE = (1.0, 3.0)
# Sigmas along the contour. A nearly vertical edge of a mask has one-pixel steps that are many rows apart.
CORNER_SIGMA = 1.4
STRAIGHT_EDGE_SIGMA = 7.0
# Distances between the two smoothed contours, from a straight edge to a corner.
CORNER_DEVIATION_RANGE = (0.8, 1.5)
SUPERSAMPLING_FACTOR = 4
EDGE_SIGMA = 0.5


def cut_out_person(photo: RgbImage, silhouette: np.ndarray) -> Layer:
    """Return the person on the whole canvas."""
    box = Box.from_mask(silhouette)
    crop = box.get_slices(CANVAS)
    purity = smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(silhouette)[crop])
    colour = fill_unknown(photo[crop].astype(np.float32) / 255, purity)
    return Layer.from_colour(colour, draw_smooth_contours(silhouette[crop]), box).crop_to(CANVAS)


def draw_smooth_contours(mask: np.ndarray, corner_sigma: float = CORNER_SIGMA) -> Mask:
    """Return `mask` as an opacity whose long edges have no pixel steps. Corners are rounded by `corner_sigma`."""
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    polygons = (
        (_smooth_contour(contour[:, 0].astype(float), corner_sigma) + 0.5) * SUPERSAMPLING_FACTOR - 0.5
        for contour in contours
    )
    coverage = np.zeros(np.multiply(mask.shape, SUPERSAMPLING_FACTOR), np.uint8)
    vertices = [np.round(polygon * 2**SUBPIXEL_BITS).astype(np.int32) for polygon in polygons]
    cv2.fillPoly(coverage, vertices, (255,), shift=SUBPIXEL_BITS)
    return np.minimum(blur_image(resize_image(coverage, mask.shape) / 255, EDGE_SIGMA), 1)


def _smooth_contour(contour: Points, corner_sigma: float) -> Points:
    detailed, straightened = (
        gaussian_filter1d(contour, sigma, axis=0, mode="wrap") for sigma in (corner_sigma, STRAIGHT_EDGE_SIGMA)
    )
    deviations = maximum_filter1d(
        np.linalg.norm(detailed - straightened, axis=1), round(STRAIGHT_EDGE_SIGMA), mode="wrap"
    )
    corner_shares = gaussian_filter1d(smoothstep(*CORNER_DEVIATION_RANGE, deviations), corner_sigma, mode="wrap")
    return straightened + corner_shares[:, None] * (detailed - straightened)

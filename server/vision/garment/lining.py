"""Finds what is not outer fabric at the neck: a label, a lining or a hanger. Lengths are in half chest widths."""

import cv2
import numpy as np
from scipy.spatial.distance import cdist

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.raster import sample_image, smoothstep

STEP = 0.015
NECK_DEPTHS = np.arange(-0.2, 0.62, STEP)
NECK_OFFSETS = np.arange(-0.27, 0.271, STEP)
# The outer fabric is sampled on both sides of the neck.
FABRIC_DEPTHS = np.linspace(0.3, 0.75, 8)
FABRIC_OFFSETS = np.outer([-1, 1], np.linspace(0.4, 0.8, 8)).ravel()
# Range of the distance in log colour from the nearest fabric samples over which a pixel becomes foreign.
FOREIGN_DISTANCES = (0.14, 0.34)
# Rows and columns of the smallest patch that counts. Buttons and zips are narrower, and creases are lower.
MIN_PATCH_SHAPE = (3, 6)
# A patch that crosses this share of the neck may be a contrasting neckband, so it counts for less.
BAND_WIDTH_SHARES = (0.7, 0.88)
BAND_WEIGHT = 0.08
# A print on the chest, which is foreign too, starts within this range of depths or below it.
PRINT_DEPTHS = (0.36, 0.62)
# Weight of a patch by its number of rows below a curve.
ROW_WEIGHTS = np.interp(np.arange(26), [10, 14, 26], [1, 0.35, 0.1])
# Distance in log colour from the garment's median. Shading changes mainly the luminance, so that counts for less.
MIN_CONTRAST_DISTANCE = 0.75
LUMINANCE_WEIGHT = 0.5
MAX_PLAIN_CONTRASTING_SHARE = 0.12


def find_contrasting_pixels(cutout: Cutout) -> np.ndarray:
    differences = cutout.log_colour - np.median(cutout.log_colour[::3, ::3][cutout.mask[::3, ::3]], axis=0)
    differences = cv2.transform(differences, np.eye(3) - (1 - LUMINANCE_WEIGHT) / 3)
    return cutout.mask & (np.einsum("ijk,ijk->ij", differences, differences) > MIN_CONTRAST_DISTANCE**2)


def is_patterned(cutout: Cutout, is_contrasting: np.ndarray) -> bool:
    return bool(is_contrasting.sum() > MAX_PLAIN_CONTRASTING_SHARE * cutout.mask.sum())


def measure_foreign_area(cutout: Cutout, neck_centre: Points, unit: float, rows: FloatArray) -> FloatArray:
    """Return the area of foreign patches just below each of `rows`. `unit` is in pixels."""

    def sample_grid(image: FloatArray, offsets: FloatArray, depths: FloatArray) -> FloatArray:
        return sample_image(image, neck_centre + unit * np.dstack(np.meshgrid(offsets, depths)))

    fabric = sample_grid(cutout.log_colour, FABRIC_OFFSETS, FABRIC_DEPTHS).reshape(-1, 3)
    neck = sample_grid(cutout.log_colour, NECK_OFFSETS, NECK_DEPTHS)
    distances = np.percentile(cdist(neck.reshape(-1, 3), fabric), 10, axis=1).reshape(neck.shape[:2])
    is_foreign = smoothstep(*FOREIGN_DISTANCES, distances) * sample_grid(cutout.alpha, NECK_OFFSETS, NECK_DEPTHS)
    patches = cv2.morphologyEx(cv2.medianBlur(is_foreign, 3), cv2.MORPH_OPEN, np.ones(MIN_PATCH_SHAPE, np.uint8))
    band_weights = np.interp(patches.mean(axis=1), BAND_WIDTH_SHARES, [1, BAND_WEIGHT])
    row_areas = band_weights * patches.sum(axis=1) * STEP**2 * (1 - smoothstep(*PRINT_DEPTHS, NECK_DEPTHS))
    areas_below = np.correlate(np.pad(row_areas, (0, len(ROW_WEIGHTS) - 1)), ROW_WEIGHTS)
    return np.interp(rows, neck_centre[1] + unit * (NECK_DEPTHS + STEP), areas_below)

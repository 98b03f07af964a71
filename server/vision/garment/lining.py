"""Finds the pixels whose colour is not that of a garment's outer fabric."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout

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

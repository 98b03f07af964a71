"""Background removal."""

import cv2
import numpy as np

from vision.arrays import Mask, RgbaImage, RgbImage
from vision.errors import RejectionReason, UnusablePhotoError

MIN_AREA_RATIO = 0.005


def threshold_plain_background(image: RgbImage) -> Mask:
    """Return the regions enclosed by edges, assuming a smooth background."""
    edges = cv2.Canny(cv2.GaussianBlur(image, (0, 0), 1), 8, 22)
    closed = cv2.morphologyEx(edges, cv2.MORPH_CLOSE, np.ones((7, 7), np.uint8))
    contours, _ = cv2.findContours(closed, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    filled = cv2.drawContours(np.zeros_like(edges), contours, -1, [255], cv2.FILLED)
    opened = cv2.erode(cv2.morphologyEx(filled, cv2.MORPH_OPEN, np.ones((5, 5), np.uint8)), np.ones((3, 3), np.uint8))
    return cv2.GaussianBlur(opened, (0, 0), 0.8).astype(np.float32) / 255


def cut_out_garment(image: RgbImage | RgbaImage) -> RgbaImage:
    """Return the garment on a transparent background, cropped to its bounding box."""
    rgb = np.ascontiguousarray(image[..., :3])
    has_transparency = image.shape[2] == 4 and image[..., 3].min() < 128
    alpha = image[..., 3] if has_transparency else (threshold_plain_background(rgb) * 255).astype(np.uint8)
    if (alpha > 127).mean() < MIN_AREA_RATIO:
        raise UnusablePhotoError(RejectionReason.NO_GARMENT, f"mask area is below MIN_AREA_RATIO={MIN_AREA_RATIO}")
    left, top, width, height = cv2.boundingRect((alpha > 127).astype(np.uint8))
    return np.dstack([rgb, alpha])[top : top + height, left : left + width].copy()

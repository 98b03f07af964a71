"""Reverses the lettering on a shoe, so that it reads forwards on the foot that is drawn mirrored."""

from dataclasses import replace

import cv2
import numpy as np

from vision.arrays import Points
from vision.detection.ocr import crop_line, find_tallest_lines, recognize_line
from vision.garment.shoe_photo import ShoePhoto
from vision.raster import blur_image, fill_polygon

# The recogniser takes a lace or a logo for one or two letters.
MIN_LETTER_COUNT = 3
BLEND_PIXELS = 1.2
MIRRORED_CORNER_ORDER = [1, 0, 3, 2]


def find_lettering(photo: ShoePhoto) -> list[Points]:
    """Return the four corners of each legible line in `photo.cutout`."""
    bgr_image = cv2.convertScaleAbs(photo.cutout.colour[..., ::-1] * photo.cutout.alpha[..., None], alpha=255)
    if photo.is_mirrored:
        bgr_image = cv2.flip(bgr_image, 1)
    lines = [corners for corners in find_tallest_lines(bgr_image) if _is_legible(crop_line(bgr_image, corners))]
    if photo.is_mirrored:
        return [corners * (-1, 1) + (photo.cutout.width - 1, 0) for corners in lines]
    return lines


def reverse_lettering(photo: ShoePhoto, lines: list[Points]) -> ShoePhoto:
    """Mirror each of `lines` within its own corners."""
    cutout, shape = photo.cutout, photo.cutout.alpha.shape
    for corners in np.array(lines, np.float32):
        transform = cv2.getPerspectiveTransform(corners, corners[MIRRORED_CORNER_ORDER])
        mirrored = cv2.warpPerspective(cutout.colour, transform, shape[::-1], borderMode=cv2.BORDER_REPLICATE)
        cutout = cutout.blend_colour(
            np.asarray(mirrored, np.float32), blur_image(fill_polygon(corners, shape), BLEND_PIXELS)
        )
    return replace(photo, cutout=cutout)


def _is_legible(bgr_line: np.ndarray) -> bool:
    text = recognize_line(bgr_line) or ""
    return sum(character.isalpha() for character in text) >= MIN_LETTER_COUNT

"""Paints fabric over the white backdrop that a cut-out keeps between a sleeve and the body."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.lining import find_contrasting_pixels, is_patterned
from vision.raster import blur_image, dilate_mask, erode_mask, fill_unknown, keep_seeded_components

MIN_BACKDROP_BRIGHTNESS = 0.6
MAX_BACKDROP_CHROMA = 0.12
# Unlike the teeth of a zip, a gap has a solid, nearly white core.
MIN_CORE_BRIGHTNESS = 0.82
MIN_CORE_RADIUS_PIXELS = 1.5
# From the line between an armpit and its cuff, in half chest widths. Whatever reaches further is part of the garment.
MAX_GAP_DISTANCE = 0.26
MARGIN_PIXELS = 5


def fill_underarm_gaps(cutout: Cutout, landmarks: Landmarks) -> Cutout:
    darkest, brightest = cutout.colour.min(axis=2), cutout.colour.max(axis=2)
    is_pale = (darkest > MIN_BACKDROP_BRIGHTNESS) & (brightest - darkest < MAX_BACKDROP_CHROMA)
    is_backdrop = is_pale & find_contrasting_pixels(cutout)
    lines = np.stack([landmarks.armpits, landmarks.cuffs[:, 1]], axis=1).astype(np.int32)
    line_mask = cv2.polylines(np.zeros(is_pale.shape, np.uint8), list(lines), False, (1,))
    is_far = ~dilate_mask(line_mask, MAX_GAP_DISTANCE * landmarks.half_width)
    is_gap = is_backdrop & ~keep_seeded_components(is_backdrop, is_far)
    is_gap = keep_seeded_components(is_gap, erode_mask(darkest > MIN_CORE_BRIGHTNESS, MIN_CORE_RADIUS_PIXELS))
    if not is_gap.any() or is_patterned(cutout, is_backdrop):
        return cutout
    region = dilate_mask(is_gap, MARGIN_PIXELS)
    return cutout.blend_colour(fill_unknown(cutout.colour, cutout.mask & ~region), blur_image(region, 1))

"""Paints fabric over a hang tag, and over what the front keeps of a label or a lining.

Lengths are in half chest widths. A print must survive, so the tests are strict.
"""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.lining import find_contrasting_pixels, is_patterned
from vision.garment.neckline import MIN_LAPEL_DEPTH, NeckOpening
from vision.garment.outline import fill_above
from vision.raster import blur_image, compute_inner_distance, dilate_mask, fill_polygon, fill_unknown, open_mask

# Buttons, zips and cords are narrower.
MIN_PATCH_WIDTH = 0.07
MAX_LABEL_SIZE = 0.42
MAX_LABEL_OFFSET = 0.14
MAX_LABEL_DEPTH = 0.08
MAX_HOOD_LABEL_DEPTH = 0.2
MAX_LINING_WIDTH = 0.22
MIN_HIDDEN_LINING_SHARE = 0.3
TAG_WIDTHS = (0.14, 0.45)
TAG_ASPECT_RATIOS = (1.5, 3.2)
TAG_TILTS_DEGREES = (2, 35)
MIN_TAG_FILL_SHARE = 0.85
# Horizontal and vertical distance from the bottom of the neck opening.
MAX_TAG_OFFSETS = (0.4, 1.3)
MARGIN = 0.035
TEXTURE_BLUR_PIXELS = 5


def remove_tags(cutout: Cutout, opening: NeckOpening, unit: float) -> Cutout:
    is_foreign = find_contrasting_pixels(cutout)
    if is_patterned(cutout, is_foreign):
        return cutout
    contours, _ = cv2.findContours(is_foreign.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    solid = cv2.fillPoly(np.zeros(is_foreign.shape, np.uint8), contours, (1,))
    patches = open_mask(solid, MIN_PATCH_WIDTH * unit / 2).astype(np.uint8)
    front_depths = compute_inner_distance(1 - fill_above(opening.edge, patches.shape)) / unit
    for contour in cv2.findContours(patches, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)[0]:
        outline = contour[:, 0].astype(np.float32)
        patch = fill_polygon(outline, patches.shape) > 0
        if (
            _is_label(outline, opening, unit)
            or _is_hang_tag(outline, opening, unit)
            or _is_lining(front_depths[patch], opening, unit)
        ):
            is_fabric = cutout.mask & (front_depths > 0) & ~dilate_mask(is_foreign, 2)
            cutout = _paint_fabric(cutout, dilate_mask(patch, MARGIN * unit), is_fabric)
    return cutout


def _has_lapels(opening: NeckOpening, unit: float) -> bool:
    return opening.neckline == Neckline.COLLAR and opening.depth > MIN_LAPEL_DEPTH * unit


def _is_label(outline: Points, opening: NeckOpening, unit: float) -> bool:
    """A label is small, in the middle, and on the edge of the opening. Below lapels, such a patch is a button."""
    if _has_lapels(opening, unit):
        return False
    (left, top), (right, bottom) = (bound(outline - opening.bottom, axis=0) / unit for bound in (np.min, np.max))
    is_small = max(right - left, bottom - top) < MAX_LABEL_SIZE
    max_depth = MAX_HOOD_LABEL_DEPTH if opening.neckline == Neckline.HOOD else MAX_LABEL_DEPTH
    is_on_edge = abs(left + right) / 2 < MAX_LABEL_OFFSET and top < max_depth and bottom > -MARGIN
    return bool(is_small and is_on_edge)


def _is_hang_tag(outline: Points, opening: NeckOpening, unit: float) -> bool:
    """A hang tag is an oblong below the neck that, unlike a print, is not quite upright."""
    centre, sizes, degrees = cv2.minAreaRect(outline)
    width, length = sorted(sizes)
    tilt = abs((degrees + 90 * (sizes[0] > sizes[1]) + 90) % 180 - 90)
    return bool(
        TAG_WIDTHS[0] < width / unit < TAG_WIDTHS[1]
        and TAG_ASPECT_RATIOS[0] < length / width < TAG_ASPECT_RATIOS[1]
        and TAG_TILTS_DEGREES[0] < tilt < TAG_TILTS_DEGREES[1]
        and cv2.contourArea(outline) > MIN_TAG_FILL_SHARE * width * length
        and (np.abs(centre - opening.bottom) < unit * np.array(MAX_TAG_OFFSETS)).all()
    )


def _is_lining(front_depths: FloatArray, opening: NeckOpening, unit: float) -> bool:
    """A lining, or a shirt that is styled under a blazer, lies between the lapels."""
    return bool(
        _has_lapels(opening, unit)
        and (front_depths == 0).mean() > MIN_HIDDEN_LINING_SHARE
        and front_depths.max() < MAX_LINING_WIDTH
    )


def _paint_fabric(cutout: Cutout, region: np.ndarray, is_fabric: np.ndarray) -> Cutout:
    """Fill `region` with the colour of the fabric around it and the texture of the fabric below it."""
    fabric = fill_unknown(cutout.colour, is_fabric & ~region)
    texture = np.roll(fabric - blur_image(fabric, TEXTURE_BLUR_PIXELS), -region.any(axis=1).sum(), axis=0)
    return cutout.blend_colour(fabric + texture, blur_image(region, 1))

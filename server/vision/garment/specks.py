"""Paints fabric over the specks along the outline and the neck opening: background, deep shadow or lining."""

import cv2
import numpy as np

from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.lining import find_contrasting_pixels, is_patterned
from vision.garment.neckline import NeckOpening
from vision.garment.outline import fill_above
from vision.raster import blur_image, dilate_mask, erode_mask, fill_unknown

# A contrasting cuff, pocket or stripe is larger.
MAX_AREA_PIXELS = 420
MAX_OUTLINE_DISTANCE_PIXELS = 9
# A top button is near the opening, but does not touch it.
MAX_OPENING_DISTANCE_PIXELS = 2
MARGIN_PIXELS = 3
# A pale patch that reaches further into the front is a stripe, a stud or a print. A dark one can be a crease.
MAX_PALE_DEPTH_PIXELS = 15


def remove_outline_specks(cutout: Cutout, opening: NeckOpening) -> Cutout:
    front = cutout.mask & (fill_above(opening.edge, cutout.mask.shape) < 0.5)
    is_contrasting = front & find_contrasting_pixels(cutout)
    if is_patterned(cutout, is_contrasting):
        return cutout
    _, labels, stats, _ = cv2.connectedComponentsWithStats(is_contrasting.astype(np.uint8))
    is_on_edge = ~erode_mask(front, MAX_OPENING_DISTANCE_PIXELS)
    is_pale = cutout.log_luminance > np.median(cutout.log_luminance[front])
    if opening.neckline == Neckline.COLLAR:
        # The shadows that outline a collar's leaves start at the opening, and the collar looks flat without them.
        is_on_edge &= is_pale
    is_on_edge |= ~erode_mask(cutout.mask, MAX_OUTLINE_DISTANCE_PIXELS)
    detail_labels = labels[is_pale & erode_mask(front, MAX_PALE_DEPTH_PIXELS)]
    edge_labels = np.setdiff1d(labels[is_contrasting & is_on_edge], detail_labels)
    speck_labels = edge_labels[stats[edge_labels, cv2.CC_STAT_AREA] <= MAX_AREA_PIXELS]
    if not len(speck_labels):
        return cutout
    specks = dilate_mask(np.isin(labels, speck_labels), MARGIN_PIXELS)
    fabric = fill_unknown(cutout.colour, front & ~specks & ~is_contrasting)
    return cutout.blend_colour(fabric, blur_image(specks, 1))

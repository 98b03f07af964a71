"""Paints fabric over the background that a cut-out keeps between a sleeve and the body."""

import cv2
import numpy as np
from scipy.ndimage import distance_transform_edt

from vision.arrays import FloatArray
from vision.garment.cutout import Cutout
from vision.garment.foreign_colours import STRIDE, measure_colour_distances
from vision.garment.landmarks import Landmarks
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    sample_image,
)

# From the wedge between a sleeve and the body, in half chest widths. Whatever reaches further is part of the garment.
MAX_GAP_DISTANCE = 0.3
# The wedge ends above the cuff, which can have a colour of its own.
LINE_SHARE = 0.85
# A patch whose centre is this far inside the wedges, and which has fabric all round it, is a pocket's trim or a badge.
MIN_TRIM_INSET = 0.07
# In log colour, from the fabric's colours.
MIN_FOREIGN_DISTANCE = 0.12
# A gap has a solid core that is further from the fabric's colours, and is not grey like the teeth of a zip.
MIN_CORE_DISTANCE = 0.18
MIN_CORE_RADIUS_PIXELS = 1.5
MAX_METAL_BRIGHTNESS = 0.82
MAX_METAL_CHROMA = 0.06
# Width and height. The tips of a gap are too thin to be found, so the margin is larger there.
MARGIN_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 37))


def fill_underarm_gaps(cutout: Cutout, landmarks: Landmarks) -> Cutout:
    ends = landmarks.armpits + LINE_SHARE * (landmarks.cuffs[:, 1] - landmarks.armpits)
    side_points = np.column_stack([landmarks.armpits[:, 0], ends[:, 1]])
    wedges = np.stack([landmarks.armpits, ends, side_points], axis=1).astype(np.int32)
    wedge_mask = cv2.fillPoly(np.zeros(cutout.mask.shape, np.uint8), list(wedges), (1,))
    is_near = dilate_mask(wedge_mask, MAX_GAP_DISTANCE * landmarks.half_width)
    distances = measure_colour_distances(cutout, is_near)
    is_foreign = distances > MIN_FOREIGN_DISTANCE
    is_gap = is_foreign & ~keep_seeded_components(is_foreign, ~erode_mask(is_near, STRIDE))
    is_core = distances > MIN_CORE_DISTANCE
    colours = cutout.colour[is_core]
    is_core[is_core] = (colours.min(axis=1) > MAX_METAL_BRIGHTNESS) | (np.ptp(colours, axis=1) > MAX_METAL_CHROMA)
    is_gap = keep_seeded_components(is_gap, erode_mask(is_core, MIN_CORE_RADIUS_PIXELS))
    is_gap &= ~_find_trims(cutout, is_gap, wedges, landmarks.half_width)
    if not is_gap.any():
        return cutout
    region = cv2.dilate(is_gap.astype(np.uint8), MARGIN_KERNEL) > 0
    return cutout.blend_colour(_mirror_fabric(cutout, cutout.mask & ~region), blur_image(region, 1))


def _find_trims(cutout: Cutout, is_foreign: np.ndarray, wedges: np.ndarray, unit: float) -> np.ndarray:
    """Return the patches of `is_foreign` that lie on the front, between the left and the right of `wedges`."""
    _, labels, _, centres = cv2.connectedComponentsWithStats(is_foreign.astype(np.uint8))
    insets = np.minimum(centres[:, 0] - wedges[0, :, 0].max(), wedges[1, :, 0].min() - centres[:, 0])
    is_on_outline = keep_seeded_components(is_foreign, ~erode_mask(cutout.mask, STRIDE))
    return np.asarray((insets > MIN_TRIM_INSET * unit)[labels] & is_foreign & ~is_on_outline)


def _mirror_fabric(cutout: Cutout, is_fabric: np.ndarray) -> FloatArray:
    """Return the colour with `is_fabric` reflected across its edge. A smooth fill would show as a blot in a pattern."""
    nearest = np.dstack(distance_transform_edt(~is_fabric, return_distances=False, return_indices=True)[::-1])
    return sample_image(
        fill_unknown(cutout.colour, is_fabric), 2 * nearest - cutout.box.create_grid(), cv2.BORDER_REPLICATE
    )

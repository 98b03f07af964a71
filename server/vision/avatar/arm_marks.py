"""Finds the watches, bracelets and strips of the old top on a hanging arm that were parsed as skin."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import convert_to_log
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import EPSILON
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, dilate_mask, erode_mask, open_mask

# Positions along the arm.
WRIST_RANGE = (0.75, 1.02)
BAND_STEP = 0.01
BAND_MARGIN = 0.025
UPPER_ARM_END = 0.6
# A band is thinner than half of the span of these row offsets.
ROW_OFFSETS = range(-12, 13, 3)
# In log colour, from the median along the arm.
MAX_SKIN_STEP = 0.25
# Of the pixels at one position. A mole or a vein has fewer.
MIN_BAND_SHARE = 0.3
MIN_BAND_PIXEL_COUNT = 8
# In sRGB values of 0..1.
MAX_HUE_SHIFT = 0.04
# In pixels.
RIM_WIDTH = 2.0
MIN_STRIP_RADIUS = 2.0
STRIP_MARGIN = 5.0


def remove_arm_marks(person: Layer, skin: np.ndarray, surface: SkinSurface, side: int) -> np.ndarray:
    """`skin` and the result cover the canvas."""
    crop = surface.box.get_slices(CANVAS)
    inner_skin = erode_mask(skin[crop], RIM_WIDTH)
    if not inner_skin.any():
        return skin
    colours = blur_image(person.crop_to(surface.box).colour, 0.7)
    is_inner_side = (OUTWARD_SIGNS[side] * surface.facing < 0) & (surface.positions < UPPER_ARM_END)
    is_cloth = inner_skin & (measure_hue_shifts(colours, colours[inner_skin]) > MAX_HUE_SHIFT)
    strips = open_mask(is_inner_side & is_cloth, MIN_STRIP_RADIUS)
    result = skin.copy()
    result[crop] &= ~dilate_mask(strips, STRIP_MARGIN) & ~_select_bands(colours, inner_skin, surface.positions)
    return result


def measure_hue_shifts(colours: FloatArray, samples: FloatArray) -> FloatArray:
    """Return each colour's difference from the median of `samples` that neither lightness nor saturation explains."""
    hue_axis = np.cross(np.median(samples, axis=0), np.ones(3))
    return np.abs(colours @ hue_axis) / (np.linalg.norm(hue_axis) + EPSILON)


def _select_bands(colours: FloatArray, skin: np.ndarray, positions: FloatArray) -> np.ndarray:
    """Select the whole width of the wrist wherever a line crosses it. Any part that stayed would look like a smear."""
    rows, columns = np.nonzero(skin & (positions > WRIST_RANGE[0]) & (positions < WRIST_RANGE[1]))
    neighbour_rows = np.clip(rows + np.array(ROW_OFFSETS)[:, None], 0, len(skin) - 1)
    medians = np.median(colours[neighbour_rows, columns], axis=0)
    steps = np.linalg.norm(convert_to_log(colours[rows, columns]) - convert_to_log(medians), axis=1)
    bins = np.round(positions[rows, columns] / BAND_STEP).astype(int)
    min_counts = np.maximum(MIN_BAND_SHARE * np.bincount(bins), MIN_BAND_PIXEL_COUNT)
    band_positions = BAND_STEP * np.flatnonzero(np.bincount(bins, steps > MAX_SKIN_STEP) > min_counts)
    return np.abs(positions[..., None] - band_positions).min(axis=2, initial=np.inf) < BAND_MARGIN

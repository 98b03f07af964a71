"""Moves the lower outline of a shoe to the line between a pale sole and its shadow. Distances are in pixels."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.figure import Figure
from vision.avatar.landmarks import FOOT_JOINTS
from vision.avatar.regions import Region
from vision.avatar.torn_soles import select_white_soles
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box
from vision.raster import dilate_mask, fill_convex_hull, keep_largest_component, open_mask

MIN_SHOE_AREA = 600
# In CIELAB.
MIN_PALE_LIGHTNESS = 55.0
MAX_PALE_CHROMA = 22.0
# Lightness of the shadow under a sole, per that of the sole or of a pale shoe.
MAX_SHADOW_LIGHTNESS = 0.68
# Lightness of a shadow, per that of the floor around it. A darker band is a sole or a toe cap.
MIN_SHADOW_FLOOR_RATIO = 0.5
FLOOR_SAMPLE_DISTANCES = (3, 6)
# A narrower pale patch is lit floor at the edge of the shadow.
MIN_PALE_RADIUS = 3.5
STEP_HEIGHT = 5
SOLE_THICKNESS_RANGE = (4, 16)
MAX_THICKNESS_DEVIATION = 2
# Of the shoe's columns. A cast shadow does not run parallel to so much of the outline.
MIN_SOLE_COLUMN_SHARE = 0.5


def relabel_soles(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """Remove the shadow under a pale shoe, and add a pale sole that was taken for the floor."""
    label_map = label_map.copy()
    bones = (figure.select_stroke(figure.landmarks.get_chain(FOOT_JOINTS, side)) for side in SIDES)
    nearest_sides = np.argmin([figure.compute_distance_to(mask) for mask in bones], axis=0)
    shoes = [keep_largest_component((label_map == Region.SHOES) & (nearest_sides == side)) for side in SIDES]
    shoes = [shoe for shoe in shoes if shoe.sum() >= MIN_SHOE_AREA]
    label_map[select_white_soles(figure.lab_image, shoes) & (label_map == Region.BACKGROUND)] = Region.SHOES
    for shoe in shoes:
        crop = Box.from_mask(shoe).expand(2 * SOLE_THICKNESS_RANGE[1]).intersect(CANVAS).get_slices(CANVAS)
        labels, lab_image = label_map[crop], figure.lab_image[crop]
        labels[_select_lost_sole(lab_image[..., 0], shoe[crop]) & (labels == Region.BACKGROUND)] = Region.SHOES
        labels[_select_floor_shadow(lab_image, shoe[crop])] = Region.BACKGROUND
    return label_map


def _select_floor_shadow(lab_image: FloatArray, shoe: np.ndarray) -> np.ndarray:
    """Return what lies under the pale part of a pale `shoe`."""
    lightness, (shoe_lightness, *chroma) = lab_image[..., 0], np.median(lab_image[shoe], axis=0)
    hull = fill_convex_hull(open_mask(shoe & (lightness > MAX_SHADOW_LIGHTNESS * shoe_lightness), MIN_PALE_RADIUS))
    if shoe_lightness < MIN_PALE_LIGHTNESS or np.linalg.norm(chroma) > MAX_PALE_CHROMA or not hull.any():
        return np.zeros_like(shoe)
    shadow = shoe & (np.arange(len(shoe))[:, None] > np.nonzero(hull)[0].mean()) & ~dilate_mask(hull, 1)
    floor = dilate_mask(shadow, FLOOR_SAMPLE_DISTANCES[1]) & ~dilate_mask(shoe, FLOOR_SAMPLE_DISTANCES[0])
    if not floor.any() or np.median(lightness[shadow]) < MIN_SHADOW_FLOOR_RATIO * np.median(lightness[floor]):
        return np.zeros_like(shoe)
    # The shaded side of a shoe darkens gradually.
    is_step = lightness < MAX_SHADOW_LIGHTNESS * np.roll(lightness, STEP_HEIGHT, axis=0)
    step_column_count = (is_step & shadow).any(axis=0).sum()
    return shadow & (step_column_count > MIN_SOLE_COLUMN_SHARE * shadow.any(axis=0).sum())


def _select_lost_sole(lightness: FloatArray, shoe: np.ndarray) -> np.ndarray:
    """Return the pale band between `shoe` and a dark line that runs under it."""
    min_thickness, max_thickness = SOLE_THICKNESS_RANGE
    (columns,) = np.nonzero(shoe.any(axis=0))
    rows = len(shoe) - shoe[::-1, columns].argmax(axis=0) + np.arange(max_thickness + 1)[:, None]
    profiles = lightness.take(np.minimum(rows, len(shoe) - 1) * shoe.shape[1] + columns)
    peaks = np.maximum.accumulate(profiles)
    thicknesses = ((peaks > MIN_PALE_LIGHTNESS) & (profiles < MAX_SHADOW_LIGHTNESS * peaks)).argmax(axis=0)
    thickness = np.median(thicknesses)
    has_sole = np.abs(thicknesses - thickness) <= MAX_THICKNESS_DEVIATION
    edge = np.zeros_like(shoe)
    if thickness < min_thickness or has_sole.mean() < MIN_SOLE_COLUMN_SHARE:
        return edge
    edge[(rows[0] + thicknesses)[has_sole], columns[has_sole]] = True
    return fill_convex_hull(shoe | edge) & dilate_mask(shoe, thickness + 1) & np.logical_or.accumulate(shoe)

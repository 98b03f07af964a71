"""Builds the layers of the photographed clothes, for outfits that keep some of them."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, median_filter

from vision.arrays import FloatArray
from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.parts import OriginalClothes
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

# Distances are in pixels.
# Each layer continues this far under its neighbours, so that no seam opens between them.
OVERLAP = 3.0
# An arm's shadow on the clothes has to go when the arm moves.
ARM_SHADOW_REACH = 6.0
EASE_WINDOW = 21
# Trousers and skirts do not narrow suddenly: what is wider than this above the thighs is a jacket or a bag.
MAX_OVERHANG = 8.0
ROWS = np.arange(CANVAS.bottom)[:, None]
COLUMNS = np.arange(CANVAS.right)


def build_original_clothes(subject: Subject, bare_torso: Layer) -> OriginalClothes:
    label_map, measurement = subject.label_map, subject.measurement
    shape, skin = measurement.shape, measurement.skin
    sleeves = measurement.sleeves[0] | measurement.sleeves[1]
    near_arms = dilate_mask(skin.arms[0] | skin.arms[1], ARM_SHADOW_REACH) | dilate_mask(sleeves, 1.5)
    is_skirt = subject.is_one_piece & (shape.waist_y + OVERLAP < ROWS)
    upper = (label_map == Region.UPPER) & ~is_skirt
    lower = (label_map == Region.LOWER) | (label_map == Region.UPPER) & is_skirt
    tail = _select_between(shape.row_edges) & (shape.armpits[0, 1] < ROWS) & (shape.hip_centre[1] > ROWS)
    return OriginalClothes(
        neck=extract_part(subject.person, skin.torso, dilate_mask(skin.torso, 2 * OVERLAP) & subject.figure.silhouette),
        upper=_build_upper(subject, upper, near_arms, bare_torso.crop_to(CANVAS).alpha > 0.5),
        upper_tail=extract_part(subject.person, upper & tail & ~near_arms, tail),
        lower=_build_lower(subject, lower, near_arms),
    )


def find_hem_y(garment: np.ndarray, default: float) -> float:
    """Return the last row at which `garment` has a third of its usual width."""
    widths = garment.sum(axis=1)
    return float(np.flatnonzero(widths > np.median(widths[widths > 0]) / 3)[-1]) if widths.any() else default


def _build_upper(subject: Subject, upper: np.ndarray, near_arms: np.ndarray, torso: np.ndarray) -> Layer:
    """The tops of the sleeves stay in this layer too, so that a moved sleeve leaves no hole at the shoulder."""
    shape = subject.measurement.shape
    above_armpits = shape.armpits[0, 1] > ROWS
    cloth = _drop_slivers(upper & (~near_arms | torso & above_armpits), torso)
    outline = _select_between(
        shape.row_edges + _estimate_ease(cloth & ~above_armpits, near_arms, shape) * OUTWARD_SIGNS
    )
    behind_arms = near_arms & outline & ~above_armpits & (find_hem_y(cloth, shape.waist_y) > ROWS)
    return extract_part(
        subject.person,
        cloth,
        behind_arms | (subject.label_map == Region.HAIR) & torso & (shape.neck_points[:, 1].max() < ROWS),
    )


def _build_lower(subject: Subject, lower: np.ndarray, near_arms: np.ndarray) -> Layer:
    shape, skin = subject.measurement.shape, subject.measurement.skin
    cloth = _drop_slivers(lower & ~near_arms, _select_between(shape.row_edges))
    knee_y = int(min(leg.joints[1, 1] for leg in shape.legs))
    hem_y = int(np.clip(find_hem_y(lower, knee_y) - EASE_WINDOW, shape.hip_centre[1], knee_y))
    ease = _estimate_ease(cloth, near_arms, shape)
    limits = np.full_like(ease, CANVAS.right)
    limits[:hem_y] = np.minimum.accumulate(np.maximum(ease[:hem_y], 0)[::-1])[::-1] + MAX_OVERHANG
    cloth &= _select_between(shape.row_edges + limits * OUTWARD_SIGNS)

    outline = _select_between(shape.row_edges + np.minimum(ease, limits) * OUTWARD_SIGNS)
    first_row = cloth.any(axis=1).argmax()
    is_covered = (near_arms | (subject.label_map == Region.UPPER)) & outline & (first_row < ROWS)
    pelvis = _select_between(shape.row_edges) & (shape.waist_y < ROWS) & (shape.crotch[1] > ROWS)
    legs = _drop_slivers(skin.legs[0] | skin.legs[1], outline)
    over_legs = dilate_mask(cloth, 1) & subject.figure.silhouette & (shape.crotch[1] < ROWS)
    bare_legs = extract_part(subject.person, legs, dilate_mask(legs, OVERLAP) & subject.figure.silhouette)
    garment = extract_part(subject.person, cloth, is_covered | pelvis & subject.figure.silhouette | over_legs)
    return composite_layers([bare_legs, garment])


def _estimate_ease(garment: np.ndarray, occluder: np.ndarray, shape: BodyShape) -> FloatArray:
    """Return how far `garment` extends beyond each side of the body per row, interpolated behind `occluder`."""
    edges = np.column_stack([garment.argmax(axis=1), CANVAS.right - 1 - garment[:, ::-1].argmax(axis=1)])
    is_seen = garment.any(axis=1)[:, None] & ~dilate_mask(occluder, 2)[ROWS, edges]
    measured = (edges - shape.row_edges) * OUTWARD_SIGNS
    is_seen &= measured > -MAX_OVERHANG
    ease = np.zeros_like(measured)
    for side, rows in enumerate(map(np.flatnonzero, is_seen.T)):
        if len(rows):
            ease[:, side] = np.interp(ROWS[:, 0], rows, median_filter(measured[rows, side], EASE_WINDOW))
    return gaussian_filter1d(ease, 3, axis=0)


def _select_between(row_edges: FloatArray) -> np.ndarray:
    return (row_edges[:, :1] <= COLUMNS) & (row_edges[:, 1:] >= COLUMNS)


def _drop_slivers(mask: np.ndarray, body: np.ndarray) -> np.ndarray:
    return mask & dilate_mask(keep_seeded_components(erode_mask(mask, 2.5), body), 3.5)

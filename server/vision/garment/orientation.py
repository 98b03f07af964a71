"""Finds the rotation that makes a garment upright, from the mirror symmetry of its outline."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask

THUMBNAIL_SIZE = 96
TILTS_DEGREES = np.arange(-45, 46, 1.5)
# A rotation has to improve the symmetry by this much: most photos are nearly upright already.
SYMMETRY_COST_PER_DEGREE = 0.002
QUARTER_TURN_SYMMETRY_COST = 0.14
# Share of the garment's area that upward-opening gaps need for the photo to count as upside down.
UPSIDE_DOWN_GAP_SHARE = 0.12


def find_bottom_rotation(alpha: Mask) -> tuple[float, float]:
    """Like `refine_rotation`, for trousers or a skirt that lie in any direction."""
    upright, sideways = refine_rotation(alpha, 0), refine_rotation(alpha, 90)
    is_sideways = _score_tilt(sideways[1], sideways[0] - 90) - QUARTER_TURN_SYMMETRY_COST > _score_tilt(
        upright[1], upright[0]
    )
    degrees, symmetry = sideways if is_sideways else upright
    mask = _rotate_thumbnail(_create_centred_thumbnail(alpha), degrees) > 0.5
    return degrees + 180 * _is_upside_down(mask, bool(is_sideways)), symmetry


def refine_rotation(alpha: Mask, degrees: float) -> tuple[float, float]:
    """Return the anticlockwise rotation near `degrees` that is most symmetric, and its intersection over union."""
    thumbnail = _create_centred_thumbnail(alpha)
    symmetries = np.array([_measure_symmetry(_rotate_thumbnail(thumbnail, degrees + tilt)) for tilt in TILTS_DEGREES])
    best_index = np.argmax(_score_tilt(symmetries, TILTS_DEGREES))
    return degrees + float(TILTS_DEGREES[best_index]), float(symmetries[best_index])


def _score_tilt(symmetry: FloatArray | float, degrees: FloatArray | float) -> FloatArray:
    return symmetry - SYMMETRY_COST_PER_DEGREE * np.abs(degrees)


def _create_centred_thumbnail(alpha: Mask) -> np.ndarray:
    scale = 0.8 * THUMBNAIL_SIZE / max(alpha.shape)
    reduced = cv2.resize(alpha, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    moments = cv2.moments(reduced)
    offset = (THUMBNAIL_SIZE - 1) / 2 - np.array([moments["m10"], moments["m01"]]) / moments["m00"]
    return cv2.warpAffine(reduced, np.column_stack([np.eye(2), offset]), (THUMBNAIL_SIZE, THUMBNAIL_SIZE))


def _rotate_thumbnail(thumbnail: np.ndarray, degrees: float) -> np.ndarray:
    centre = (THUMBNAIL_SIZE - 1) / 2
    return cv2.warpAffine(thumbnail, cv2.getRotationMatrix2D((centre, centre), degrees, 1), thumbnail.shape)


def _measure_symmetry(thumbnail: np.ndarray) -> float:
    mirrored = thumbnail[:, ::-1]
    return float(np.minimum(thumbnail, mirrored).sum() / np.maximum(thumbnail, mirrored).sum())


def _is_upside_down(mask: np.ndarray, is_sideways: bool) -> bool:
    """The gap between the legs opens downwards, and the hips are in the upper half."""
    gap_share = (_count_upward_gap_pixels(mask) - _count_upward_gap_pixels(mask[::-1])) / mask.sum()
    if not is_sideways or abs(gap_share) > UPSIDE_DOWN_GAP_SHARE / 4:
        return bool(gap_share > (0 if is_sideways else UPSIDE_DOWN_GAP_SHARE))
    widths = mask.sum(axis=1)[mask.any(axis=1)]
    widest_position = np.argmax(widths) / len(widths)
    # A garment that is widest at its very end is flared, and that end is its hem.
    return bool(widest_position < 0.15 or 0.5 < widest_position < 0.85)


def _count_upward_gap_pixels(mask: np.ndarray) -> int:
    has_left = np.logical_or.accumulate(mask, axis=1)
    has_right = np.logical_or.accumulate(mask[:, ::-1], axis=1)[:, ::-1]
    return int((has_left & has_right & ~np.logical_or.accumulate(mask, axis=0)).sum())

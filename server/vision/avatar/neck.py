"""Measures the neck: a straight tube from between the ears to between the shoulders. Lengths are in head widths."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from vision.arrays import FloatArray, Points
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_distance
from vision.layer import Box
from vision.raster import sample_image

# The face of a turned head is narrower than this share of its height.
MIN_WIDTH_PER_FACE_HEIGHT = 0.8
AVERAGE_RADIUS = 0.385
# A wider neck includes fair hair or a collar that was parsed as skin.
RADIUS_RANGE = (0.32, 0.45)
# From the expected axis to a side of the neck. Further skin is a raised hand, fair hair or a beige collar.
SIDE_RANGE = (0.2, 0.62)
# Hair may lie in front of the neck, and fair hair may be parsed as skin.
HAIR_SIDE_RANGE = (0.34, 0.45)
# Depths below the chin at which the sides are measured.
DEPTH_RANGE = (-0.33, 0.12)
MIN_ROW_SHARE = 0.12
# The shadowed side of the neck may be parsed as hair. Hair that is wider than this is real.
MAX_SHADOW_WIDTH = 0.14
# Skin this near to the face's outline is the jaw.
JAW_MARGIN = 0.04
# The ear landmarks of a turned head move with the nose, by this share of their distance from it.
TURN_CORRECTION = 0.35
MAX_LEAN = 0.25
# The share of one side's offset from the average by which a hidden side moves with it.
HIDDEN_SIDE_COUPLING = 0.5


@dataclass(frozen=True)
class Neck:
    centre: Points  # (2,), level with the chin
    radius: float
    lean: float  # columns per row

    def compute_axis(self, rows: ArrayLike) -> FloatArray:
        return self.centre[0] + self.lean * (np.asarray(rows, float) - self.centre[1])

    def compute_offsets(self, box: Box) -> FloatArray:
        """Return each pixel's horizontal offset from the axis, in radii."""
        columns, rows = np.moveaxis(box.create_grid(), -1, 0)
        return (columns - self.compute_axis(rows)) / self.radius


def measure_neck(label_map: np.ndarray, landmarks: Landmarks) -> Neck:
    face_height = compute_distance(landmarks.face_outline[0], landmarks.chin)
    head_width = max(landmarks.face_width, MIN_WIDTH_PER_FACE_HEIGHT * face_height)
    top, base = landmarks.get_centre(Joint.EAR), landmarks.get_centre(Joint.SHOULDER)
    top[0] += TURN_CORRECTION * (top[0] - landmarks.nose[0])
    lean = float(np.clip((base[0] - top[0]) / max(base[1] - top[1], head_width), -MAX_LEAN, MAX_LEAN))
    origin = top + (landmarks.chin[1] - top[1]) * np.array([lean, 1])
    row_starts = origin + np.outer(np.arange(*np.multiply(DEPTH_RANGE, head_width)), (lean, 1))
    steps = np.outer(np.arange(head_width), (1, 0))
    sides = [sample_image(label_map, np.round(row_starts[:, None] + sign * steps)) for sign in OUTWARD_SIGNS]

    seen = np.array([_measure_seen_side(labels, head_width) for labels in sides])
    expected = AVERAGE_RADIUS - HIDDEN_SIDE_COUPLING * np.nan_to_num(seen[::-1] - AVERAGE_RADIUS)
    hidden = [_limit_hidden_side(labels, head_width, width) for labels, width in zip(sides, expected, strict=True)]
    to_backdrop = [_find_first(labels == Region.BACKGROUND).min() / head_width for labels in sides]
    left, right = np.where(np.isnan(seen), np.minimum(hidden, np.maximum(to_backdrop, SIDE_RANGE[0])), seen)
    radius = np.clip((left + right) / 2, *RADIUS_RANGE)
    return Neck(origin + np.array([(right - left) / 2 * head_width, 0]), float(radius * head_width), lean)


def _measure_seen_side(labels: np.ndarray, head_width: float) -> float:
    """Return the distance to the backdrop, or NaN if that side is hidden. Rows of `labels` run from the axis out."""
    outline_ends = _find_first(np.isin(labels, (Region.BACKGROUND, Region.UPPER)))
    is_inside = np.arange(labels.shape[1]) < outline_ends[:, None]
    skin_widths, face_widths = (
        (np.arange(labels.shape[1]) * (is_inside & np.isin(labels, regions))).max(axis=1) / head_width
        for regions in ((Region.SKIN, Region.FACE), (Region.FACE,))
    )
    widths = outline_ends / head_width
    is_seen = labels[np.arange(len(labels)), outline_ends] == Region.BACKGROUND
    is_seen &= (widths < skin_widths + MAX_SHADOW_WIDTH) & (widths > face_widths + JAW_MARGIN)
    is_seen &= (widths > SIDE_RANGE[0]) & (widths < SIDE_RANGE[1])
    return float(np.median(widths[is_seen])) if is_seen.mean() > MIN_ROW_SHARE else np.nan


def _limit_hidden_side(labels: np.ndarray, head_width: float, expected: float) -> float:
    """The neck is as wide as the skin between locks of hair, and at least as wide as the skin inside a collar."""
    ends = _find_first(~np.isin(labels, (Region.SKIN, Region.FACE)))
    rows, widths = np.arange(len(labels)), ends / head_width
    is_bare = (labels[rows, np.maximum(ends - 1, 0)] == Region.SKIN) & (widths < SIDE_RANGE[1])
    at_hair, at_collar = (is_bare & (labels[rows, ends] == region) for region in (Region.HAIR, Region.UPPER))
    if at_hair.mean() > MIN_ROW_SHARE:
        return float(np.clip(np.median(widths[at_hair]), *HAIR_SIDE_RANGE))
    return max(expected, float(np.median(widths[at_collar]))) if at_collar.any() else expected


def _find_first(mask: np.ndarray) -> np.ndarray:
    """Return the first true column of each row, or its last column."""
    return np.where(mask.any(axis=1), mask.argmax(axis=1), mask.shape[1] - 1)

"""Measures the neck between the jaw and the old collar. Lengths are in face widths."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.profiles import find_central_runs
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS
from vision.raster import sample_image

RADIUS_RANGE = (0.32, 0.54)
AVERAGE_RADIUS = 0.385
# Depths below the chin at which the neck's skin is measured, and at which its outline is searched.
SKIN_DEPTHS = (-0.125, 0.125)
OUTLINE_DEPTHS = (-0.3, 0.03)
MIN_BARE_ROW_SHARE = 0.25
# Skin further from the expected place includes a raised hand, fair hair or a beige collar.
MAX_CENTRE_SHIFT = 0.16
# The shadowed side of the neck may be parsed as hair. An outline further beyond the skin is real hair.
MAX_OUTLINE_SHIFT = 0.12


@dataclass(frozen=True)
class Neck:
    centre: Points  # (2,), level with the chin
    radius: float


def measure_neck(label_map: np.ndarray, landmarks: Landmarks) -> Neck:
    face_width = landmarks.face_width
    guides = [landmarks.face_outline.mean(axis=0), *map(landmarks.get_centre, (Joint.EAR, Joint.SHOULDER))]
    origin = np.array([np.mean(guides, axis=0)[0], landmarks.chin[1]])
    edges = _measure_skin_edges(_sample_labels(label_map, origin, face_width, SKIN_DEPTHS), face_width)
    labels = _sample_labels(label_map, origin, face_width, OUTLINE_DEPTHS)
    left, right = (
        _widen_to_outline(labels, edge, sign, face_width) for edge, sign in zip(edges, OUTWARD_SIGNS, strict=True)
    )
    return Neck(origin + np.array([(left + right) / 2, 0]), (right - left) / 2)


def _sample_labels(label_map: np.ndarray, origin: Points, face_width: float, depths: tuple[float, float]) -> np.ndarray:
    reach, rows = round(face_width), np.arange(*np.round(np.multiply(depths, face_width)))
    return sample_image(label_map, np.round(origin) + np.dstack(np.meshgrid(np.arange(-reach, reach + 1), rows)))


def _measure_skin_edges(labels: np.ndarray, face_width: float) -> FloatArray:
    """Return the left and right edge as offsets from the middle column of `labels`; average ones if they are hidden."""
    edges = find_central_runs(np.isin(labels, (Region.SKIN, Region.FACE)), face_width / 4)
    radii = np.diff(edges)[:, 0] / 2 / face_width
    is_plausible = (radii > RADIUS_RANGE[0]) & (radii < RADIUS_RANGE[1])
    is_plausible &= np.abs(edges.mean(axis=1)) < MAX_CENTRE_SHIFT * face_width
    if is_plausible.mean() < MIN_BARE_ROW_SHARE:
        return np.multiply(OUTWARD_SIGNS, AVERAGE_RADIUS * face_width)
    return np.median(edges[is_plausible], axis=0)


def _widen_to_outline(labels: np.ndarray, edge: float, sign: int, face_width: float) -> float:
    """Move `edge` out to the lowest point at which that side of the neck is seen against the backdrop."""
    for row in labels[::-1, labels.shape[1] // 2 :: sign]:
        width = int(np.argmax((row == Region.BACKGROUND) | (row == Region.UPPER)))
        if width > 0 and row[width] == Region.BACKGROUND:
            is_neck = row[width - 1] != Region.FACE and 0 < width - sign * edge < MAX_OUTLINE_SHIFT * face_width
            return sign * (width - 1) if is_neck else edge
    return edge

"""Boolean masks of simple shapes, used as seeds and search zones."""

import cv2
import numpy as np

from vision.arrays import Points
from vision.avatar.landmarks import FINGER_CHAINS


def draw_stroke(points: Points, radius: float, shape: tuple[int, ...]) -> np.ndarray:
    """Return the pixels within `radius` of the polyline `points`."""
    mask = np.zeros(shape[:2], np.uint8)
    vertices = np.round(points).astype(np.int32).reshape(-1, 2)
    cv2.polylines(mask, [np.vstack([vertices, vertices[-1]])], False, (1,), max(1, round(2 * radius)))
    return mask.view(bool)


def draw_fingers(hand: Points, radius: float, shape: tuple[int, ...]) -> np.ndarray:
    """Return the pixels within `radius` of the bones from the wrist to each fingertip."""
    return np.any([draw_stroke(hand[chain], radius, shape) for chain in FINGER_CHAINS], axis=0)

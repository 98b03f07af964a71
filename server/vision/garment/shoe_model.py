"""A shoe as it looks on a standard leg, with its toe turned to the image's right. Lengths are in shoe lengths.

In the layers, column 0 is the leg's axis and row 0 is the floor under the toe.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.layer import Box, Layer

PIXELS_PER_LENGTH = 240
ANKLE_RADIUS = 0.112
# Above the toe of a flat shoe.
ANKLE_HEIGHT = 0.5
# The half width of a collar that closes round the ankle.
COLLAR_RADIUS = 1.14 * ANKLE_RADIUS
OUTLINE_SIGMA_PIXELS = 3
# Shading is stored in 0..1. This value stands for the mean colour of the shin.
SHIN_SHADING = 0.7


@dataclass(frozen=True)
class Shoe:
    layer: Layer  # transparent where the leg or the foot shows
    foot: Layer  # shading that is tinted with the wearer's skin and drawn behind `layer`
    ankle_height: float
    # Replaces `layer` for the foot that is drawn mirrored, if the shoe has lettering.
    reversed_layer: Layer | None = None


def create_frame(height: float) -> Box:
    """Return a box that holds any shoe of `height`."""
    return Box.from_points(PIXELS_PER_LENGTH * np.array([(-0.35, -height), (0.75, 0.02)]))


def compute_coordinates(box: Box) -> tuple[FloatArray, FloatArray]:
    """Return each column's offset from the leg's axis, (width,), and each row's height, (height, 1)."""
    columns, rows = np.arange(box.left, box.right), np.arange(box.top, box.bottom)[:, None]
    return columns / PIXELS_PER_LENGTH, -rows / PIXELS_PER_LENGTH

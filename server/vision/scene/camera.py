"""The camera that the backdrops were rendered with.

World coordinates are in metres: x to the right, y up and z towards the camera, with the figure's soles at the origin.
"""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.layer import CANVAS_WIDTH

CAMERA_HEIGHT_METRES = 1.05
CAMERA_DISTANCE_METRES = 2.4
FOCAL_LENGTH_PIXELS = 1290
HORIZON_Y = 410


def project_points(world_points: FloatArray) -> Points:
    """Map world points (..., 3) to canvas pixels (..., 2)."""
    x, y, z = np.moveaxis(world_points, -1, 0)
    scale = FOCAL_LENGTH_PIXELS / (CAMERA_DISTANCE_METRES - z)
    return np.stack([CANVAS_WIDTH / 2 + scale * x, HORIZON_Y + scale * (CAMERA_HEIGHT_METRES - y)], axis=-1)

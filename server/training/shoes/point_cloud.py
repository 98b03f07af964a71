"""The coloured surface points from which scenes are rendered, in the axes and units of vision.garment.shoe_last."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.garment.shoe_network import ShoeStyle

POINT_SPACING = 1 / 155
# Not perpendicular to any flat part of a shoe.
FACING_AXIS = (1, 0.3, 0.5)


@dataclass(frozen=True)
class PointCloud:
    points: FloatArray  # (n, 3)
    normals: FloatArray  # (n, 3), outwards
    colours: FloatArray  # (n, 3)
    is_lining: np.ndarray  # (n,)
    style: ShoeStyle  # UNUSABLE for a prop


def thin_points(points: FloatArray, normals: FloatArray) -> np.ndarray:
    """Return the index of one point per cube of POINT_SPACING, or of one per face of a thin wall."""
    cells = np.column_stack([(points - points.min(axis=0)) / POINT_SPACING, normals @ FACING_AXIS > 0]).astype(int)
    return np.unique(np.ravel_multi_index(tuple(cells.T), cells.max(axis=0) + 1), return_index=True)[1]

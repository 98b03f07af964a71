"""The proportions that a shoe's toe gets in a side view. Lengths are in shoe lengths.

A position is 0 at the back of the heel and 1 at the tip of the toe.
"""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.garment.cutout import Cutout
from vision.garment.outline import find_column_extents
from vision.garment.shoe_network import COLLARED_STYLES
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_sole import Ground, fit_ground, measure_heel_height

# Heights go from the shoe's scale to the toe's between these positions. The toe is measured at the second.
TOE_RANGE = (0.35, 0.85)
MAX_TOE_SPRING = 0.05
MAX_TOE_THICKENING = 1.35
MAX_ROUND_TOE_HEEL_HEIGHT = 0.16


@dataclass(frozen=True)
class Toe:
    rounding_radius: float  # of the lower outline
    # A pure side view shows too little of the top of the toe, and a view from high up too much.
    thickness_range: tuple[float, float]
    # The share of the foreshortened shoe's width that lies behind a position.
    width_share_by_position: dict[float, float]

    def compute_width_shares(self, positions: FloatArray) -> FloatArray:
        knots, shares = np.array(list(self.width_share_by_position.items())).T
        return positions + np.interp(positions, knots, shares - knots)

    def fit_scale(self, cutout: Cutout, ground: Ground, heel_height: float, scale: float) -> float:
        """Return the row height nearest to `scale` that gives a plausible thickness and distance to the floor."""
        column = cutout.bounds.left + round(TOE_RANGE[1] * (cutout.bounds.shape[1] - 1))
        top, bottom = find_column_extents(cutout.mask)[column]
        min_thickness, max_thickness = self.thickness_range[0], self.thickness_range[1] + heel_height / 2
        row_count = bottom - top + 1
        fitted_scale = np.clip(scale * row_count, min_thickness, max_thickness) / row_count
        max_scale = (max_thickness + MAX_TOE_SPRING) / (ground.rows[column] - top + 1)
        return float(min(fitted_scale, max_scale, MAX_TOE_THICKENING * scale))


# A round toe looks equally wide from every direction, so the shank takes more of the foreshortening.
ROUND_TOE = Toe(
    rounding_radius=0.075,
    thickness_range=(0.205, 0.25),
    width_share_by_position={0.0: 0.0, 0.38: 0.37, 0.68: 0.595, 0.85: 0.79, 1.0: 1.0},
)
SLIM_TOE = Toe(rounding_radius=0.025, thickness_range=(0.14, 0.21), width_share_by_position={0.0: 0.0, 1.0: 1.0})


def select_toe(photo: ShoePhoto) -> Toe:
    """A sandal, a court shoe and a high heel end in a slab or a point."""
    is_low = measure_heel_height(photo.cutout, fit_ground(photo.cutout)) < MAX_ROUND_TOE_HEEL_HEIGHT
    return ROUND_TOE if is_low and photo.style in COLLARED_STYLES else SLIM_TOE

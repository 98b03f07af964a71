"""The size, direction and position of a shoe on a body, and its projection onto the canvas."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import BodyShape, Limb
from vision.garment.lengths import evaluate_curve
from vision.garment.shoe_model import ANKLE_POSITION, Shoe
from vision.warp.ankle import extend_leg, measure_leg_on_rows

SHOE_LENGTH_PER_BODY_HEIGHT = 0.19  # from the shoulders to the soles
# A thick ankle goes with a large foot: factor on the length, by ankle radius per body height.
SIZE_BY_ANKLE_RADIUS = {0.016: 0.88, 0.024: 1.06}
# A raised heel shortens the footprint: factor on the length, by heel height.
FOOTPRINT_BY_HEEL_HEIGHT = {0.05: 1.0, 0.4: 0.82}
# In shoe lengths on the canvas, above the toe of a flat shoe.
ANKLE_HEIGHT = 0.48
CAMERA_PITCH_RADIANS = np.radians(15)
MIN_TURNOUT_RADIANS = np.radians(22)
MAX_TURNOUT_RADIANS = np.radians(42)


@dataclass(frozen=True)
class ShoePlacement:
    """Arguments of the methods are in shoe lengths, from the floor under the ankle."""

    length: float  # in pixels
    yaw: float  # between the foot and the line of sight, positive towards the image's right
    ground_y: float  # of the floor under the ankle
    leg: Limb

    @property
    def ankle_radius(self) -> float:
        return float(self.leg.radii[-2])

    def rotate_points(
        self, forward: FloatArray | float, sideways: FloatArray | float, heights: FloatArray
    ) -> FloatArray:
        """Return (..., 3): rightward, downward and towards the camera."""
        rightward = forward * np.sin(self.yaw) + sideways * np.cos(self.yaw)
        nearness = forward * np.cos(self.yaw) - sideways * np.sin(self.yaw)
        sine, cosine = np.sin(CAMERA_PITCH_RADIANS), np.cos(CAMERA_PITCH_RADIANS)
        components = (rightward, nearness * sine - heights * cosine, nearness * cosine + heights * sine)
        return np.stack(np.broadcast_arrays(*components), axis=-1)

    def raise_onto_floor(self, points: FloatArray) -> "ShoePlacement":
        """Return the placement in which the lowest of the rotated `points` is on this one's `ground_y`."""
        return replace(self, ground_y=self.ground_y - self.length * points[..., 1].max())

    def project_points(self, points: FloatArray) -> Points:
        """Return the canvas coordinates of rotated `points`, which lean with the leg."""
        rows = self.ground_y + self.length * points[..., 1]
        return np.stack([measure_leg_on_rows(self.leg, rows)[0] + self.length * points[..., 0], rows], axis=-1)

    def locate_axis(self, heights: FloatArray, position: float = ANKLE_POSITION) -> Points:
        """Return the canvas coordinates of `heights` above `position` on the sole's centre line."""
        return self.project_points(self.rotate_points(position - ANKLE_POSITION, 0, heights))


def place_shoe(shoe: Shoe, shape: BodyShape, side: int) -> ShoePlacement:
    sole_y = shape.feet[side].outline[:, 1].max()
    body_height = sole_y - shape.shoulder_centre[1]
    length = SHOE_LENGTH_PER_BODY_HEIGHT * body_height * evaluate_curve(FOOTPRINT_BY_HEEL_HEIGHT, shoe.heel_height)
    length *= evaluate_curve(SIZE_BY_ANKLE_RADIUS, np.mean([leg.radii[-2] for leg in shape.legs]) / body_height)
    leg = extend_leg(shape.legs[side], sole_y - length * (ANKLE_HEIGHT + shoe.heel_height))
    return ShoePlacement(length, _estimate_yaw(shape, side, length), sole_y, leg)


def _estimate_yaw(shape: BodyShape, side: int, length: float) -> float:
    """A foot that points at the camera is turned away from the other one, also when the legs are crossed."""
    ankle_x = shape.legs[side].joints[2, 0]
    sign = 1 if ankle_x > shape.legs[1 - side].joints[2, 0] else -1
    reach = sign * (shape.feet[side].toe[0] - ankle_x) / ((1 - ANKLE_POSITION) * length)
    turnout = np.arcsin(np.clip(reach, -1, 1))
    if turnout > -MIN_TURNOUT_RADIANS:
        turnout = max(turnout, MIN_TURNOUT_RADIANS)
    return sign * float(np.clip(turnout, -MAX_TURNOUT_RADIANS, MAX_TURNOUT_RADIANS))

"""A shift of weight onto one leg, as a smooth deformation of the canvas that leaves head and feet in place."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import Points
from vision.body.shape import SIDES, BodyShape, Limb
from vision.raster import smoothstep

# Slopes of the hip line and the shoulder line, per torso length of hip shift.
HIP_TILT = -1.3
SHOULDER_TILT = 0.6
# How far the free knee falls inwards, relative to the hip shift.
FREE_KNEE_SHIFT = 0.55
# In torso lengths from between the knees, towards the leg that bears the weight.
FREE_LEG_RAMP = (0.1, -0.1)


@dataclass(frozen=True)
class Sway:
    shape: BodyShape  # before the shift
    hip_shift: float  # in torso lengths, towards the image's right

    def move_points(self, points: Points) -> Points:
        return points + self._compute_displacement(points)

    def restore_points(self, points: Points) -> Points:
        """Invert `move_points` by fixed-point iteration."""
        return points - self._compute_displacement(points - self._compute_displacement(points))

    def move_shape(self) -> BodyShape:
        shape = self.shape
        rows = np.arange(len(shape.row_edges))
        outlines = [self.move_points(np.column_stack([shape.row_edges[:, side], rows])) for side in SIDES]
        return replace(
            shape,
            sternal_notch=self.move_points(shape.sternal_notch),
            shoulder_lines=self.move_points(shape.shoulder_lines),
            armpits=self.move_points(shape.armpits),
            row_edges=np.column_stack([np.interp(rows, outline[:, 1], outline[:, 0]) for outline in outlines]),
            crotch=self.move_points(shape.crotch),
            arms=tuple(self._move_limb(arm) for arm in shape.arms),
            legs=tuple(self._move_limb(leg) for leg in shape.legs),
        )

    def _move_limb(self, limb: Limb) -> Limb:
        return replace(limb, joints=self.move_points(limb.joints))

    def _compute_displacement(self, points: Points) -> Points:
        shape = self.shape
        columns, rows = points[..., 0], points[..., 1]
        chin_y, shoulder_y, hip_y = shape.chin[1], shape.shoulder_centre[1], shape.hip_centre[1]
        knee_x, knee_y = np.mean([leg.joints[1] for leg in shape.legs], axis=0)
        ankle_y = max(min(leg.joints[2, 1] for leg in shape.legs), knee_y + 1)

        towards_floor = np.clip((ankle_y - rows) / (ankle_y - shape.crotch[1]), 0, 1)
        at_hips = smoothstep(shoulder_y, hip_y, rows) * towards_floor
        below_chin = smoothstep(chin_y, max(shoulder_y, chin_y + 1), rows)
        at_shoulders = below_chin * smoothstep(shape.waist_y, shoulder_y, rows)
        free_side = smoothstep(*FREE_LEG_RAMP, np.sign(self.hip_shift) * (columns - knee_x) / shape.torso_length)
        at_free_knee = free_side * np.interp(rows, [hip_y, knee_y, ankle_y], [0, 1, 0])

        shift_x = shape.torso_length * (at_hips + FREE_KNEE_SHIFT * at_free_knee)
        shift_y = (columns - shape.hip_centre[0]) * (HIP_TILT * at_hips + SHOULDER_TILT * at_shoulders)
        return self.hip_shift * np.stack([shift_x, shift_y], axis=-1)


def plan_sway(shape: BodyShape, hip_shift: float) -> Sway | None:
    """Return the sway that brings the hips to `hip_shift`, or None if the photo already has them there."""
    ankle_x = np.mean([leg.joints[2, 0] for leg in shape.legs])
    existing_shift = (shape.hip_centre[0] - (2 * shape.shoulder_centre[0] + ankle_x) / 3) / shape.torso_length
    remaining_shift = float(np.clip(hip_shift - existing_shift, min(hip_shift, 0), max(hip_shift, 0)))
    return Sway(shape, remaining_shift) if remaining_shift else None

"""Where each pose preset puts the hips and the arms."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, BodyShape, Limb
from vision.geometry import compute_angle, compute_distance, rotate_vectors
from vision.presets import Pose

DOWNWARD = np.array([0.0, 1.0])
# Lengths are in torso lengths, and angles in radians from straight down, away from the body.
# A shorter upper arm or forearm is foreshortened in the photo.
MIN_BONE_LENGTHS = (0.52, 0.46)
HIP_CLEARANCE = 0.085
SHOULDER_LIFT = 0.012
WRIST_BELOW_WAIST = 0.18
WRIST_OUTSIDE_WAIST = 0.06
HAND_ON_HIP_ANGLE = -0.8


@dataclass(frozen=True)
class PosedArm:
    limb: Limb
    hand_direction: Points


@dataclass(frozen=True)
class HangingArm:
    upper_arm_angle: float
    forearm_angle: float
    hand_angle: float

    def place_arm(self, arm: Limb, shape: BodyShape, side: int) -> PosedArm:
        sign, shoulder = OUTWARD_SIGNS[side], shape.arms[side].joints[0]
        lengths = _measure_bones(arm, shape.torso_length)
        angles = np.array([self.upper_arm_angle, self.forearm_angle, self.hand_angle])
        # A wide waist pushes the elbow outwards, and wide hips push the whole arm.
        waist_reach, hip_reach = sign * (
            shape.compute_edges([shoulder[1] + lengths[0], shape.hip_centre[1]])[:, side] - shoulder[0]
        )
        angles[0] = max(angles[0], (waist_reach + arm.compute_radii(0.5)) / lengths[0])
        overlap = hip_reach + HIP_CLEARANCE * shape.torso_length - lengths @ np.sin(angles[:2])
        return _build_arm(arm, shoulder, lengths, sign * (angles + max(overlap, 0) / lengths.sum()))


@dataclass(frozen=True)
class HandOnHip:
    def place_arm(self, arm: Limb, shape: BodyShape, side: int) -> PosedArm:
        """Two-bone inverse kinematics, with the elbow outwards."""
        sign = OUTWARD_SIGNS[side]
        shoulder = shape.arms[side].joints[0] - SHOULDER_LIFT * shape.torso_length * DOWNWARD
        lengths = _measure_bones(arm, shape.torso_length)
        wrist_y = shape.waist_y + WRIST_BELOW_WAIST * shape.torso_length
        wrist = np.array(
            [shape.compute_edges(wrist_y)[side] + sign * WRIST_OUTSIDE_WAIST * shape.torso_length, wrist_y]
        )
        reach = compute_distance(shoulder, wrist)
        bends = np.arccos(np.clip((lengths**2 + reach**2 - lengths[::-1] ** 2) / (2 * lengths * reach), -1, 1))
        bone_angles = compute_angle(wrist - shoulder) + sign * bends * (1, -1)
        return _build_arm(arm, shoulder, lengths, np.append(bone_angles, sign * HAND_ON_HIP_ANGLE))


@dataclass(frozen=True)
class PosePreset:
    hip_shift: float
    arms: tuple[HangingArm | HandOnHip, ...]


# Pose.STANDING has no entry: it is the pose in which a body is stored.
POSE_PRESETS = {
    Pose.RELAXED: PosePreset(-0.06, (HangingArm(0.17, 0.03, -0.08), HangingArm(0.19, -0.02, -0.14))),
    Pose.HAND_ON_HIP: PosePreset(0.05, (HangingArm(0.14, 0.05, -0.06), HandOnHip())),
    Pose.ARMS_OPEN: PosePreset(0.0, (HangingArm(0.34, 0.45, 0.46), HangingArm(0.34, 0.45, 0.46))),
}


def _measure_bones(arm: Limb, torso_length: float) -> FloatArray:
    return np.maximum(np.linalg.norm(np.diff(arm.joints, axis=0), axis=1), np.multiply(MIN_BONE_LENGTHS, torso_length))


def _build_arm(arm: Limb, shoulder: Points, lengths: FloatArray, angles: FloatArray) -> PosedArm:
    upper_arm, forearm, hand = (rotate_vectors(DOWNWARD, angle) for angle in angles)
    joints = np.cumsum([shoulder, lengths[0] * upper_arm, lengths[1] * forearm], axis=0)
    return PosedArm(replace(arm, joints=joints), hand)

"""Moves the layers of a photographed arm onto a posed arm."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import Points
from vision.body.layer_warp import warp_layer
from vision.body.parts import ArmParts, Body
from vision.body.pose_presets import HandOnHip, HangingArm, PosedArm
from vision.body.shape import OUTWARD_SIGNS, BodyShape, Limb
from vision.geometry import compute_angle, compute_normals
from vision.layer import Box, Layer
from vision.raster import smoothstep

# Positions along the arm over which the motion passes from the torso to the arm, and from the arm to the hand.
SHOULDER_BLEND_START = -0.08
# On the inner side, where the armpit stretches, and on the outer side.
SHOULDER_BLEND_ENDS = (0.28, 0.05)
WRIST_BLEND = (0.94, 1.08)
# Lengths are in torso lengths.
SLEEVE_REACH = 0.28
HAND_LENGTH = 0.25
MAX_HIP_GRIP_DISTANCE = 0.22
# In radians.
MIN_AKIMBO_BEND = 0.85


@dataclass(frozen=True)
class ArmMotion:
    parts: ArmParts
    source: Limb
    target: PosedArm
    side: int
    # -1 when the source is the opposite arm, mirrored.
    handedness: int = 1

    def move_layer(self, layer: Layer, torso_length: float) -> Layer:
        joints = self.target.limb.joints
        fingertips = joints[2] + HAND_LENGTH * torso_length * self.target.hand_direction
        box = Box.from_points(np.vstack([joints, fingertips]), SLEEVE_REACH * torso_length)
        return warp_layer(layer, box, self._find_sources).trim_margins()

    def _find_sources(self, points: Points) -> Points:
        target = self.target.limb
        positions, offsets = target.locate_points(points)
        on_arm = self.source.compute_points(positions, self.handedness * offsets)
        on_torso = self.source.joints[0] + (points - target.joints[0]) * (self.handedness, 1)

        target_axes = np.array([compute_normals(self.target.hand_direction), self.target.hand_direction])
        source_axes = np.array(
            [self.handedness * compute_normals(self.parts.hand_direction), self.parts.hand_direction]
        )
        on_hand = self.source.compute_centres(1) + (points - target.compute_centres(1)) @ target_axes.T @ source_axes

        blend_end = np.interp(OUTWARD_SIGNS[self.side] * offsets / target.radii[0], [-1, 0.5], SHOULDER_BLEND_ENDS)
        sources = on_torso + smoothstep(SHOULDER_BLEND_START, blend_end, positions)[..., None] * (on_arm - on_torso)
        return sources + smoothstep(*WRIST_BLEND, positions)[..., None] * (on_hand - sources)


@dataclass(frozen=True)
class ArmPlan:
    """The bare arm and the photographed sleeve may come from different sources; both go to the same target."""

    bare: ArmMotion
    original: ArmMotion


def plan_arm(body: Body, swayed: BodyShape, placement: HangingArm | HandOnHip, side: int) -> ArmPlan:
    """Start from a hanging arm where possible: straightening a bent one distorts it."""
    parts, limb = body.arms[side], body.shape.arms[side]

    def plan_motion(source_parts: ArmParts, source: Limb, source_side: int) -> ArmMotion:
        handedness = 1 if source_side == side else -1
        target = placement.place_arm(replace(source, centre_offsets=handedness * source.centre_offsets), swayed, side)
        return ArmMotion(source_parts, source, target, side, handedness)

    if isinstance(placement, HandOnHip) and _is_on_hip(body, side):
        motion = ArmMotion(parts, limb, PosedArm(swayed.arms[side], parts.hand_direction), side)
    elif body.synthetic_arm:
        motion = plan_motion(body.synthetic_arm.parts, body.synthetic_arm.limb, 0)
        return ArmPlan(bare=motion, original=ArmMotion(parts, limb, motion.target, side))
    else:
        source_side = side if parts.is_hanging else 1 - side
        motion = plan_motion(body.arms[source_side], body.shape.arms[source_side], source_side)
    return ArmPlan(bare=motion, original=motion)


def _is_on_hip(body: Body, side: int) -> bool:
    shape = body.shape
    shoulder, elbow, wrist = shape.arms[side].joints
    grip_distance = abs(wrist[0] - shape.compute_edges(wrist[1])[side]) / shape.torso_length
    bend = OUTWARD_SIGNS[side] * (compute_angle(elbow - shoulder) - compute_angle(wrist - elbow))
    return bool(
        bend > MIN_AKIMBO_BEND and grip_distance < MAX_HIP_GRIP_DISTANCE and elbow[1] < wrist[1] < shape.hip_centre[1]
    )

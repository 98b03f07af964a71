"""Moves the layers of an arm from one pose to another."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import Points
from vision.body.layer_warp import warp_layer
from vision.body.pose_presets import PosedArm
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_normals
from vision.layer import Box, Layer
from vision.raster import smoothstep

# Positions along the arm over which the motion passes from the torso to the arm, and from the arm to the hand.
SHOULDER_BLEND_START = -0.08
# On the inner side, where the armpit stretches, and on the outer side.
SHOULDER_BLEND_ENDS = (0.28, 0.05)
WRIST_BLEND = (0.94, 1.08)
# In torso lengths.
SLEEVE_REACH = 0.28
HAND_LENGTH = 0.25


@dataclass(frozen=True)
class ArmMotion:
    source: PosedArm
    target: PosedArm
    side: int  # of `target`
    is_mirrored: bool = False

    def move_layer(self, layer: Layer, torso_length: float) -> Layer:
        return warp_layer(layer, self.compute_box(torso_length), self.find_sources).trim_margins()

    def compute_box(self, torso_length: float) -> Box:
        """Return the bounds of the moved arm with its hand and sleeve."""
        joints = self.target.limb.joints
        fingertips = joints[2] + HAND_LENGTH * torso_length * self.target.hand_direction
        return Box.from_points(np.vstack([joints, fingertips]), SLEEVE_REACH * torso_length)

    def find_sources(self, points: Points) -> Points:
        """Return where `points` were before the motion."""
        source, target = self.source.limb, self.target.limb
        x_sign = -1 if self.is_mirrored else 1
        positions, offsets = target.locate_points(points)
        on_arm = source.compute_points(positions, x_sign * offsets)
        on_torso = source.joints[0] + (points - target.joints[0]) * (x_sign, 1)

        target_axes = np.array([compute_normals(self.target.hand_direction), self.target.hand_direction])
        source_axes = np.array([x_sign * compute_normals(self.source.hand_direction), self.source.hand_direction])
        on_hand = source.compute_centres(1) + (points - target.compute_centres(1)) @ target_axes.T @ source_axes

        blend_end = np.interp(OUTWARD_SIGNS[self.side] * offsets / target.radii[0], [-1, 0.5], SHOULDER_BLEND_ENDS)
        sources = on_torso + smoothstep(SHOULDER_BLEND_START, blend_end, positions)[..., None] * (on_arm - on_torso)
        return sources + smoothstep(*WRIST_BLEND, positions)[..., None] * (on_hand - sources)

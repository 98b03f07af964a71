"""Fits both legs between the hips and the feet."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.feet import FootRegion
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS
from vision.avatar.limb_fitting import LEG_TEMPLATE, fit_limb
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, Limb


def fit_legs(
    figure: Figure, skin: tuple[np.ndarray, ...], feet: tuple[FootRegion, ...], hip_edges: FloatArray, arm_scale: float
) -> tuple[Limb, ...]:
    return tuple(_fit_leg(figure, skin[side], feet[side], hip_edges, arm_scale, side) for side in SIDES)


def _fit_leg(
    figure: Figure, skin: np.ndarray, foot: FootRegion, hip_edges: FloatArray, arm_scale: float, side: int
) -> Limb:
    """The two thighs together are as wide as the hips; the ankles depend less on that width."""
    torso_length = figure.landmarks.torso_length
    thigh_radius = (hip_edges[1] - hip_edges[0]) / 4
    joints = figure.landmarks.get_chain(LEG_JOINTS, side)
    joints[0, 0] = hip_edges[side] - OUTWARD_SIGNS[side] * thigh_radius
    is_ankle_fixed = not np.array_equal(joints[2], foot.ankle)
    joints[2] = foot.ankle
    thigh_scale = thigh_radius / LEG_TEMPLATE.radii[0]
    scales = np.interp(LIMB_POSITIONS, [0, 1], [thigh_scale, (thigh_scale + arm_scale) / 2])
    return fit_limb(
        joints, LEG_TEMPLATE.scale(scales, OUTWARD_SIGNS[side]), skin, figure.silhouette, torso_length, is_ankle_fixed
    )

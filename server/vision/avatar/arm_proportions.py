"""The length and girth of an arm that the photo does not show bare and hanging."""

from dataclasses import replace

import numpy as np

from vision.avatar.limb_fitting import ARM_TEMPLATE
from vision.avatar.measurement import Measurement
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, BodyShape, Limb
from vision.geometry import compute_distance

# Of the upper arm and the forearm, per height from the shoulders to the ankles.
BONE_LENGTHS = (0.221, 0.197)
# Limits of that height in torso lengths. A low camera, a stride or a long skirt distorts it.
HEIGHT_RANGE = (2.36, 2.7)
# Positions along the arm.
BICEPS_POSITION = 0.3
FOREARM_POSITION = 0.7
# The radius at BICEPS_POSITION per the sum of the widths of the shoulders and the waist.
RADIUS_PER_TRUNK_WIDTHS = 0.065
# Relative to that radius. A sleeve says less about the arm's girth than bare skin does.
COVERED_GIRTH_RANGE = (0.95, 1.03)
BARE_GIRTH_RANGE = (0.9, 1.17)
# A forearm that measures more is merged with the other arm or with something that it holds.
MAX_FOREARM_GIRTH = 1.2
# In squared torso lengths. Less skin is a hand and a wrist.
MIN_BARE_ARM_AREA = 0.075
# The share of a change in girth at these positions: the shoulder and the wrist have to fit the photo.
GIRTH_SHARES = ((0.0, 0.2, FOREARM_POSITION, 1.0), (0.0, 1.0, 1.0, 0.0))


def create_average_arm(measurement: Measurement, side: int) -> Limb:
    """Return a vertical arm of average proportions with the person's girth."""
    shape = measurement.shape
    # The body hides part of an arm that is bent behind it, so the thicker one counts.
    girth = max(np.median(arm.radii / ARM_TEMPLATE.radii) for arm in shape.arms)
    template_radius = np.interp(BICEPS_POSITION, LIMB_POSITIONS, ARM_TEMPLATE.radii)
    limits = BARE_GIRTH_RANGE if has_bare_arms(measurement) else COVERED_GIRTH_RANGE
    girth = np.clip(girth, *np.multiply(limits, _estimate_radius(shape) / template_radius))
    arm = shape.arms[side]
    scales = np.interp(LIMB_POSITIONS, [0, BICEPS_POSITION], [arm.radii[0] / ARM_TEMPLATE.radii[0], girth])
    template = ARM_TEMPLATE.scale(scales, OUTWARD_SIGNS[side])
    height = max(leg.joints[2, 1] for leg in shape.legs) - shape.shoulder_centre[1]
    height = np.clip(height, *np.multiply(HEIGHT_RANGE, shape.torso_length))
    joints = arm.joints[0] + np.outer(np.cumsum([0, *BONE_LENGTHS]), (0, height))
    return Limb(joints, template.radii, template.centre_offsets)


def correct_covered_arms(measurement: Measurement) -> Measurement:
    """Give arms under long sleeves, whose ease is unknown, the girth that goes with the trunk."""
    if has_bare_arms(measurement):
        return measurement
    shape, arms = measurement.shape, []
    for arm in shape.arms:
        radius = arm.compute_radii(BICEPS_POSITION)
        factor = np.clip(radius, *np.multiply(COVERED_GIRTH_RANGE, _estimate_radius(shape))) / radius
        arms.append(replace(arm, radii=arm.radii * factor ** np.interp(LIMB_POSITIONS, *GIRTH_SHARES)))
    return replace(measurement, shape=replace(shape, arms=tuple(arms)))


def is_forearm_plausible(shape: BodyShape, side: int) -> bool:
    return bool(shape.arms[side].compute_radii(FOREARM_POSITION) < MAX_FOREARM_GIRTH * _estimate_radius(shape))


def has_bare_arms(measurement: Measurement) -> bool:
    return bool(
        max(skin.sum() for skin in measurement.skin.arms) > MIN_BARE_ARM_AREA * measurement.shape.torso_length**2
    )


def _estimate_radius(shape: BodyShape) -> float:
    shoulder_width = compute_distance(shape.arms[0].joints[0], shape.arms[1].joints[0])
    return float(RADIUS_PER_TRUNK_WIDTHS * (shoulder_width + np.ptp(shape.compute_edges(shape.waist_y))))

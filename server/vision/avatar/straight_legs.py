"""Detects legs that are crossed, bent or in mid-stride, and stands them side by side. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray, Points
from vision.avatar.feet import place_average_foot
from vision.avatar.leg_fitting import LEG_TEMPLATE, align_knee
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, BodyShape, Foot, Limb
from vision.geometry import compute_angle
from vision.raster import smoothstep
from vision.warp.ankle import measure_leg_on_rows

ANKLE_GAP_RANGE = (0.15, 1.0)
MIN_KNEE_GAP = 0.17
MAX_ANKLE_HEIGHT_DIFFERENCE = 0.18
MAX_KNEE_BEND_RADIANS = np.radians(28)
MIN_PARTED_ANKLE_GAP = 0.28
ANKLE_GAP_PER_HIP_GAP = (0.8, 1.4)
# Of the middle between the ankles from that between the hips, and of one sole or ankle above the other.
MAX_STANCE_OFFSET = 0.035
MAX_SOLE_STEP = 0.04
MAX_ANKLE_STEP = 0.025
MIN_JOINT_SHIFT_PIXELS = 2
MAX_LEG_TILT_RADIANS = np.radians(18)
# Distance of a straightened ankle from the body's midline, per that of the hip joint.
ANKLE_SPREAD = 0.95
# The share of the way from hip to ankle at which the knee is.
KNEE_SHARE = 0.53
MID_THIGH_POSITION = 0.3
# Scale of the template at mid-thigh, per its scale at the hip.
GIRTH_RANGE = (0.88, 1.02)
MAX_SHIN_WIDTH_RATIO = 1.06
SHIN_BLEND_POSITIONS = (0.45, 0.75)
SHIN_SMOOTHING_SAMPLES = 1.5
MIN_RADIUS_CHANGE_PIXELS = 1.5


def is_standing(shape: BodyShape) -> bool:
    """Return whether both legs are nearly straight, uncrossed and on the same floor line."""
    _, (knee_gap, _), (ankle_gap, ankle_step) = (shape.legs[1].joints - shape.legs[0].joints) / shape.torso_length
    bends = [np.ptp([compute_angle(bone) for bone in np.diff(leg.joints, axis=0)]) for leg in shape.legs]
    return bool(
        ANKLE_GAP_RANGE[0] < ankle_gap < ANKLE_GAP_RANGE[1]
        and knee_gap > MIN_KNEE_GAP
        and abs(ankle_step) < MAX_ANKLE_HEIGHT_DIFFERENCE
        and all(abs(compute_angle(leg.joints[2] - leg.joints[0])) < MAX_LEG_TILT_RADIANS for leg in shape.legs)
        and max(bends) < MAX_KNEE_BEND_RADIANS
    )


def straighten_legs(shape: BodyShape, min_ankle_gap: float = 0) -> BodyShape:
    """Return `shape` with its feet under its centre of mass, on the floor line of the nearer foot."""
    sole_y = max(foot.outline[:, 1].max() for foot in shape.feet)
    midline_x = (2 * shape.hip_centre[0] + shape.shoulder_centre[0]) / 3
    legs, feet = [], []
    for side in SIDES:
        spread = ANKLE_SPREAD * abs(shape.legs[side].joints[0, 0] - shape.hip_centre[0])
        ankle_x = midline_x + OUTWARD_SIGNS[side] * max(spread, min_ankle_gap / 2)
        ankle, foot = place_average_foot(ankle_x, sole_y, side, shape.torso_length)
        legs.append(_create_straight_leg(shape, ankle, side))
        feet.append(foot)
    return replace(shape, legs=tuple(legs), feet=tuple(feet), row_edges=_follow_legs(shape, legs))


def adjust_standing_legs(shape: BodyShape, min_ankle_gap: float = 0, max_sole_step: float = MAX_SOLE_STEP) -> BodyShape:
    """Bring the feet under the hips and onto one floor line, and straighten a bowed knee.

    Return `shape` itself if no joint has to move.
    """
    ankle_columns = np.array([leg.joints[2, 0] for leg in shape.legs])
    hip_gap = shape.legs[1].joints[0, 0] - shape.legs[0].joints[0, 0]
    gap = np.clip(np.ptp(ankle_columns), *np.multiply(ANKLE_GAP_PER_HIP_GAP, hip_gap))
    gap = max(gap, MIN_PARTED_ANKLE_GAP * shape.torso_length, min_ankle_gap)
    max_offset = MAX_STANCE_OFFSET * shape.torso_length
    centre_x = shape.hip_centre[0] + np.clip(ankle_columns.mean() - shape.hip_centre[0], -max_offset, max_offset)
    sole_rows = np.array([foot.outline[:, 1].max() for foot in shape.feet])
    drops = np.maximum(sole_rows.max() - sole_rows - max_sole_step * shape.torso_length, 0)
    shifts = np.round(np.column_stack([centre_x + gap / 2 * np.array(OUTWARD_SIGNS) - ankle_columns, drops]))
    # New hems end at the ankles, whose landmarks are less exact than the soles.
    ankle_rows = np.array([leg.joints[2, 1] for leg in shape.legs]) + shifts[:, 1]
    max_deviation = MAX_ANKLE_STEP * shape.torso_length / 2
    level_rows = np.clip(ankle_rows, ankle_rows.mean() - max_deviation, ankle_rows.mean() + max_deviation)
    ankle_shifts = shifts + np.outer(level_rows - ankle_rows, (0, 1))
    legs = [
        align_knee(
            replace(leg, joints=leg.joints + np.outer([0, 0.5, 1], ankle_shifts[side])), side, shape.torso_length
        )
        for side, leg in enumerate(shape.legs)
    ]
    if max(np.abs(legs[side].joints - shape.legs[side].joints).max() for side in SIDES) < MIN_JOINT_SHIFT_PIXELS:
        return shape
    feet = tuple(Foot(foot.toe + shift, foot.outline + shift) for foot, shift in zip(shape.feet, shifts, strict=True))
    return replace(shape, legs=tuple(legs), feet=feet, row_edges=_follow_legs(shape, legs))


def match_shin_widths(shape: BodyShape) -> BodyShape:
    """Narrow a shin that is wider than the other, as it is when seen from the side. Return `shape` if neither is."""
    limits = MAX_SHIN_WIDTH_RATIO * np.minimum(*(leg.radii for leg in shape.legs))
    shares = smoothstep(*SHIN_BLEND_POSITIONS, LIMB_POSITIONS)
    excesses = [
        shares * gaussian_filter1d(np.maximum(leg.radii - limits, 0), SHIN_SMOOTHING_SAMPLES) for leg in shape.legs
    ]
    if np.max(excesses) < MIN_RADIUS_CHANGE_PIXELS:
        return shape
    legs = [replace(leg, radii=leg.radii - excess) for leg, excess in zip(shape.legs, excesses, strict=True)]
    return replace(shape, legs=tuple(legs), row_edges=_follow_legs(shape, legs))


def _create_straight_leg(shape: BodyShape, ankle: Points, side: int) -> Limb:
    """The photographed legs overlap, so only their overall girth is trusted."""
    hip = shape.legs[side].joints[0]
    scales = np.mean([leg.radii for leg in shape.legs], axis=0) / LEG_TEMPLATE.radii
    girth = np.clip(np.median(scales) / scales[0], *GIRTH_RANGE)
    scales = np.interp(LIMB_POSITIONS, [0, MID_THIGH_POSITION, 1], [scales[0], girth * scales[0], scales[-2]])
    template = LEG_TEMPLATE.scale(scales, OUTWARD_SIGNS[side])
    return Limb(np.array([hip, hip + KNEE_SHARE * (ankle - hip), ankle]), template.radii, template.centre_offsets)


def _follow_legs(shape: BodyShape, legs: list[Limb]) -> FloatArray:
    """Return the row edges of `shape`, which from the hips down follow the outside of `legs`."""
    rows = np.arange(len(shape.row_edges), dtype=float)
    sections = [measure_leg_on_rows(leg, rows) for leg in legs]
    leg_edges = np.column_stack(
        [centres + sign * radii for sign, (centres, radii) in zip(OUTWARD_SIGNS, sections, strict=True)]
    )
    shares = smoothstep(shape.hip_centre[1], shape.crotch[1] + legs[0].radii[0], rows)[:, None]
    return shape.row_edges + shares * (leg_edges - shape.row_edges)

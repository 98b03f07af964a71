"""Fits both legs between the hips and the feet. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray
from vision.avatar.feet import FootRegion
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.avatar.limb_fitting import LimbTemplate, fit_limb
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, Limb
from vision.raster import sample_image, smoothstep
from vision.warp.ankle import extend_leg, measure_leg_on_rows

# The outer curve of the calf lies higher than the inner one, and the inner ankle bone higher than the outer one.
LEG_TEMPLATE = LimbTemplate.from_knots(
    [
        (0.0, 0.165, 0.0),
        (0.13, 0.168, 0.002),
        (0.3, 0.148, 0.004),
        (0.41, 0.123, -0.001),
        (0.5, 0.107, -0.005),
        (0.56, 0.102, 0.001),
        (0.63, 0.108, 0.007),
        (0.69, 0.108, 0.006),
        (0.76, 0.095, 0.006),
        (0.84, 0.075, 0.006),
        (0.93, 0.059, 0.002),
        (0.97, 0.061, -0.002),
        (1.0, 0.065, -0.001),
    ]
)
# How far a knee may lie outside the line from hip to ankle. Beyond this range a leg looks knock-kneed or bowed.
KNEE_OFFSET_RANGE = (-0.035, 0.005)
MAX_UPRIGHT_SHIN_RADIANS = np.radians(25)
# Positions along the leg, and the most of the template's girth there. Wider trousers are loose.
MAX_CLOTHED_GIRTHS = ((0.0, 0.3), (1.0, 0.94))
CALF_POSITION = 0.72
GIRTH_BLEND_SAMPLES = 1.5
COLLAR_THICKNESS = 0.014
# Of the room that a shoe's opening has to spare, this share is in front of the leg.
HEEL_BIAS = 0.9
# Factors on the ankle. Skin shows its width, and the opening of a shoe only suggests it.
BARE_SCALE_RANGE = (0.84, 1.2)
SHOD_SCALE_RANGE = (0.93, 1.08)
ANKLE_SCALE_POSITIONS = (0.65, 0.97)
# If a shoe's opening is further below the ankle, the pose model misplaced the ankle under a wide hem.
MAX_OPENING_DROP = 0.12


def fit_legs(
    figure: Figure, skin: tuple[np.ndarray, ...], feet: tuple[FootRegion, ...], hip_edges: FloatArray, arm_scale: float
) -> tuple[Limb, ...]:
    legs = [_fit_leg(figure, skin[side], feet[side], hip_edges, arm_scale, side) for side in SIDES]
    mean_radii = (legs[0].radii + legs[1].radii) / 2
    legs = [_share_girth(legs[side], skin[side], mean_radii) for side in SIDES]
    legs = [
        leg if _is_leg_crossing(figure, side) else _join_foot(leg, feet[side], figure.landmarks.torso_length)
        for side, leg in enumerate(legs)
    ]
    return tuple(_fit_into_cuff(legs[side], feet[side].cuff) for side in SIDES)


def align_knee(leg: Limb, side: int, torso_length: float) -> Limb:
    """Move the knee sideways into KNEE_OFFSET_RANGE."""
    hip, knee, ankle = leg.joints
    straight_x = np.interp(knee[1], [hip[1], ankle[1]], [hip[0], ankle[0]])
    limits = straight_x + OUTWARD_SIGNS[side] * torso_length * np.array(KNEE_OFFSET_RANGE)
    return replace(leg, joints=np.array([hip, (np.clip(knee[0], *np.sort(limits)), knee[1]), ankle]))


def _fit_leg(
    figure: Figure, skin: np.ndarray, region: FootRegion, hip_edges: FloatArray, arm_scale: float, side: int
) -> Limb:
    """The two thighs together are as wide as the hips; the ankles depend less on that width."""
    torso_length = figure.landmarks.torso_length
    thigh_radius = (hip_edges[1] - hip_edges[0]) / 4
    joints = figure.landmarks.get_chain(LEG_JOINTS, side)
    joints[0, 0] = hip_edges[side] - OUTWARD_SIGNS[side] * thigh_radius
    joints[2] = region.ankle
    thigh_scale = thigh_radius / LEG_TEMPLATE.radii[0]
    scales = np.interp(LIMB_POSITIONS, [0, 1], [thigh_scale, (thigh_scale + arm_scale) / 2])
    template = LEG_TEMPLATE.scale(scales, OUTWARD_SIGNS[side])
    leg = fit_limb(joints, template, skin, figure.silhouette, torso_length, is_end_fixed=not region.mask.any())
    if not (skin & figure.select_stroke(leg.compute_centres(CALF_POSITION))).any():
        leg = replace(leg, radii=np.minimum(leg.radii, template.radii * np.interp(LIMB_POSITIONS, *MAX_CLOTHED_GIRTHS)))
    is_knee_bare = (skin & figure.select_stroke(leg.joints[1])).any()
    is_crossing = _is_leg_crossing(figure, side)
    return leg if is_knee_bare or is_crossing else align_knee(leg, side, torso_length)


def _is_leg_crossing(figure: Figure, side: int) -> bool:
    """Return whether the shin slants past the other ankle. Its knee is then bent, and its heel lies beside it."""
    knees, ankles = (figure.landmarks.get_pair(joint) for joint in (Joint.KNEE, Joint.ANKLE))
    inward_angle = -OUTWARD_SIGNS[side] * np.arctan2(*(ankles[side] - knees[side]))
    return bool(ankles[0, 0] > ankles[1, 0] and inward_angle > MAX_UPRIGHT_SHIN_RADIANS)


def _share_girth(leg: Limb, skin: np.ndarray, mean_radii: FloatArray) -> Limb:
    """Where clothes hide the leg, give it the mean girth of the pair, since neither measurement is exact."""
    is_bare = sample_image(skin.view(np.uint8), leg.compute_centres(LIMB_POSITIONS)[None])[0]
    shares = 1 - gaussian_filter1d(is_bare.astype(float), GIRTH_BLEND_SAMPLES, mode="nearest")
    return replace(leg, radii=leg.radii + shares * (mean_radii - leg.radii))


def _join_foot(leg: Limb, region: FootRegion, torso_length: float) -> Limb:
    """Move and scale the end of `leg` so that it fills the opening of an intact foot."""
    if region.opening is None:
        return leg
    leg = extend_leg(leg, region.opening[0, 1] - MAX_OPENING_DROP * torso_length)
    centre_x, radius = measure_leg_on_rows(leg, region.opening[0, 1])
    opening_x, opening_radius = region.opening[:, 0].mean(), np.ptp(region.opening[:, 0]) / 2
    if not region.has_bare_ankle:
        opening_radius -= COLLAR_THICKNESS * torso_length
    scale = np.clip(opening_radius / radius, *(BARE_SCALE_RANGE if region.has_bare_ankle else SHOD_SCALE_RANGE))
    if region.has_bare_ankle and region.opening[0, 1] > region.ankle[1]:
        # An instep is wider than the ankle above it.
        scale = np.minimum(scale, 1)
    if not region.has_bare_ankle:
        opening_x -= HEEL_BIAS * region.measure_turnout(torso_length) * np.maximum(opening_radius - scale * radius, 0)
    joints = leg.joints + np.outer([0, 0.5, 1], [opening_x - centre_x, 0])
    radii = leg.radii * (1 + (scale - 1) * smoothstep(*ANKLE_SCALE_POSITIONS, LIMB_POSITIONS))
    return replace(leg, joints=joints, radii=radii)


def _fit_into_cuff(leg: Limb, cuff: FloatArray | None) -> Limb:
    """Move the ankle between the edges of the trouser leg, so that it lines up with it above a new shoe."""
    if cuff is None:
        return leg
    offset, slack = cuff.mean() - leg.compute_centres(1)[0], max(np.ptp(cuff) / 2 - leg.radii[-1], 0)
    return replace(leg, joints=leg.joints + np.outer([0, 0.5, 1], [offset - np.clip(offset, -slack, slack), 0]))

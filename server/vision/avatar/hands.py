"""Joins a hand to the bare forearm: the photographed one, or the hand model's."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.arm_proportions import create_average_arm
from vision.avatar.drawing import draw_stroke
from vision.avatar.extraction import soften_boundary
from vision.avatar.hand_model import load_hand_model
from vision.avatar.skin_surfaces import SkinSurface, locate_hand_texture
from vision.avatar.skin_tone import compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.limb_model import sample_texture
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_angle, normalize_vectors, rotate_vectors
from vision.layer import CANVAS
from vision.raster import dilate_mask, fill_convex_hull, keep_largest_component, smooth_outline, smoothstep

# Positions along the arm.
WRIST_FADE = (0.95, 1.02)
MODEL_SHADING_FADE = (0.94, 1.1)
WRIST_SMOOTHING_START = (0.88, 0.94)
WRIST_SMOOTHING_OVERRUN = (0.07, 0.03)
WRIST_OVERRUN = 0.015
# The forearm continues under this much of the hand, to fill behind a slanted cuff.
HAND_OVERLAP_PERCENT = 12
WRIST_SMOOTHING_PIXELS = 3.9
# A hand is redder than the person's mean tone, and darker by HAND_SHADE in log luminance.
HAND_FLUSH = 0.025
HAND_SHADE = 0.05
WRIST_BEND_SHARE = 0.6
# In wrist radii.
HEEL_LENGTH = 2.0
HEEL_RADIUS = 0.9


@dataclass(frozen=True)
class JoinedHand:
    """An arm with its hand. `alpha`, `shading` and `flush` cover the arm's surface; `skin` covers the canvas."""

    alpha: Mask
    shading: FloatArray
    flush: FloatArray
    skin: np.ndarray
    direction: Points


def attach_photographed_hand(subject: Subject, surface: SkinSurface, side: int) -> JoinedHand:
    shape, skin = subject.measurement.shape, subject.measurement.skin.arms[side]
    hand = keep_largest_component(skin[surface.box.get_slices(CANVAS)] & (surface.positions > WRIST_FADE[0]))
    arm, person_alpha = shape.arms[side], subject.person.crop_to(surface.box).alpha
    wrist = arm.compute_centres(1)
    direction = normalize_vectors(surface.box.create_grid()[hand].mean(axis=0) - wrist)
    # A hip or a slanted cuff may hide part of the heel of the hand.
    heel_axis = wrist - surface.box.origin + np.outer([0, HEEL_LENGTH * arm.radii[-1]], direction)
    heel = draw_stroke(heel_axis, HEEL_RADIUS * arm.radii[-1], surface.box.shape)
    hand_alpha = person_alpha * np.maximum(
        soften_boundary(hand, person_alpha > 0.5) * dilate_mask(hand, 3), smooth_outline(heel)
    )
    alpha = _join_outlines(surface, hand_alpha)
    return JoinedHand(alpha, compute_mean_shading(surface), np.zeros_like(alpha), skin, direction)


def attach_model_hand(subject: Subject, surface: SkinSurface, side: int, contrast: float) -> JoinedHand:
    """`contrast` is the skin tone's. It applies to the roundness of a limb, and would exaggerate the knuckles."""
    arm = subject.measurement.shape.arms[side]
    origin, axes = locate_hand_texture(arm, side)
    # A foreshortened arm keeps a hand of the average size.
    scale = max(create_average_arm(subject.measurement, side).length / arm.length, 1)
    wrist = arm.compute_centres(1)
    # A hand on a forearm that turns inwards drops from the wrist.
    inward_angle = max(-OUTWARD_SIGNS[side] * compute_angle(arm.end_direction), 0)
    bend = OUTWARD_SIGNS[side] * WRIST_BEND_SHARE * inward_angle
    hand_axes = rotate_vectors(axes * [[np.sqrt(scale)], [scale]], bend)
    points = (surface.box.create_grid() - wrist) @ np.linalg.inv(hand_axes) + (wrist - origin) @ np.linalg.inv(axes)
    texture = load_hand_model().select_hand(subject.measurement.neck.radius)
    hand_shading, hand_alpha, flush = np.moveaxis(sample_texture(texture, points), -1, 0)
    share = smoothstep(*MODEL_SHADING_FADE, surface.positions)
    shading = (1 - share) * compute_mean_shading(surface) + share * (hand_shading - HAND_SHADE) / max(contrast, 1)
    skin = subject.measurement.skin.arms[side]
    return JoinedHand(
        _join_outlines(surface, hand_alpha),
        shading,
        share * (np.maximum(flush, 0) + HAND_FLUSH),
        skin,
        arm.end_direction,
    )


def _join_outlines(surface: SkinSurface, hand_alpha: Mask) -> Mask:
    """Return the opacity of forearm and hand together, with any step at the old cuff rounded off."""
    positions = surface.positions
    forearm_end = max(
        float(np.percentile(np.append(positions[hand_alpha > 0.5], 1), HAND_OVERLAP_PERCENT)), WRIST_FADE[1]
    )
    joined = np.maximum(surface.alpha * (positions < forearm_end), hand_alpha * smoothstep(*WRIST_FADE, positions))
    # The forearm widens gradually into a hand that comes out of a cuff.
    is_wrist = (joined > 0.5) & (positions > WRIST_SMOOTHING_START[1]) & (positions < forearm_end + WRIST_OVERRUN)
    rounded = smooth_outline(np.maximum(joined, fill_convex_hull(is_wrist)), WRIST_SMOOTHING_PIXELS)
    at_wrist = smoothstep(*WRIST_SMOOTHING_START, positions) * smoothstep(
        *WRIST_SMOOTHING_OVERRUN, positions - forearm_end
    )
    return joined + at_wrist * (rounded - joined)

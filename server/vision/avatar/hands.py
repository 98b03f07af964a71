"""Joins a hand to the bare forearm: the photographed one, or the limb model's if a pocket or a cuff hides it."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.extraction import soften_boundary
from vision.avatar.matte import smooth_outline
from vision.avatar.skin_surfaces import SkinSurface, compute_hand_texture_points
from vision.avatar.skin_tone import compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.limb_model import load_limb_model, sample_texture
from vision.geometry import normalize_vectors
from vision.layer import CANVAS
from vision.raster import dilate_mask, keep_largest_component, smoothstep

# In squared torso lengths. A whole hand covers about 0.035.
MIN_HAND_AREA = 0.02
MIN_FINGER_AREA = 0.0045
# From the wrist, in torso lengths.
KNUCKLE_DISTANCE = 0.21
# Positions along the arm.
WRIST_FADE = (0.95, 1.02)
WRIST_SMOOTHING_START = (0.88, 0.94)
WRIST_SMOOTHING_OVERRUN = (0.07, 0.03)
# The forearm continues under this much of the hand, to fill behind a slanted cuff.
HAND_OVERLAP_PERCENT = 12
WRIST_SMOOTHING_PIXELS = 3.9
# A relaxed hand is this much steeper than its forearm.
HAND_STEEPENING = 2.2


@dataclass(frozen=True)
class JoinedHand:
    """An arm with its hand. `alpha` and `shading` cover the arm's surface; `skin` covers the canvas."""

    alpha: Mask
    shading: FloatArray
    skin: np.ndarray
    direction: Points
    is_photographed: bool


def attach_hand(subject: Subject, surface: SkinSurface, side: int) -> JoinedHand:
    shape, skin = subject.measurement.shape, subject.measurement.skin.arms[side]
    hand = keep_largest_component(skin[surface.box.get_slices(CANVAS)] & (surface.positions > WRIST_FADE[0]))
    wrist = shape.arms[side].compute_centres(1)
    vectors = (surface.box.create_grid()[hand] - wrist) / shape.torso_length
    finger_area = (np.linalg.norm(vectors, axis=1) > KNUCKLE_DISTANCE).sum() / shape.torso_length**2
    if len(vectors) < MIN_HAND_AREA * shape.torso_length**2 or finger_area < MIN_FINGER_AREA:
        return _attach_model_hand(subject, surface, side)
    direction = normalize_vectors(vectors.mean(axis=0))
    person_alpha = subject.person.crop_to(surface.box).alpha
    alpha = _join_outlines(surface, person_alpha * soften_boundary(hand, person_alpha > 0.5) * dilate_mask(hand, 3))
    return JoinedHand(alpha, compute_mean_shading(surface), skin, direction, is_photographed=True)


def _join_outlines(surface: SkinSurface, hand_alpha: Mask) -> Mask:
    """Return the opacity of forearm and hand together, with any step at the old cuff rounded off."""
    positions = surface.positions
    forearm_end = max(
        float(np.percentile(np.append(positions[hand_alpha > 0.5], 1), HAND_OVERLAP_PERCENT)), WRIST_FADE[1]
    )
    joined = np.maximum(surface.alpha * (positions < forearm_end), hand_alpha * smoothstep(*WRIST_FADE, positions))
    rounded = smooth_outline(joined, WRIST_SMOOTHING_PIXELS)
    at_wrist = smoothstep(*WRIST_SMOOTHING_START, positions) * smoothstep(
        *WRIST_SMOOTHING_OVERRUN, positions - forearm_end
    )
    return joined + at_wrist * (rounded - joined)


def _attach_model_hand(subject: Subject, surface: SkinSurface, side: int) -> JoinedHand:
    shape = subject.measurement.shape
    arm = shape.arms[side]
    direction = normalize_vectors((arm.joints[2] - arm.joints[1]) * (1, HAND_STEEPENING))
    points = compute_hand_texture_points(
        surface.box.create_grid(), arm.compute_centres(1), direction, side, shape.torso_length
    )
    hand_shading, hand_alpha = np.moveaxis(sample_texture(load_limb_model().hand, points), -1, 0)
    share = smoothstep(*WRIST_FADE, surface.positions)
    alpha = _join_outlines(surface, hand_alpha)
    shading = (1 - share) * compute_mean_shading(surface) + share * hand_shading
    forearm_skin = subject.measurement.skin.arms[side].copy()
    forearm_skin[surface.box.get_slices(CANVAS)] &= share == 0
    return JoinedHand(alpha, shading, forearm_skin, direction, is_photographed=False)

"""Builds the legs and feet on which a person stands once the lower garment is replaced.

Crossed, striding and hidden legs are redrawn straight, and standing ones are only adjusted. Unless both feet are
intact, the better one stands on both legs, and the foot model only if neither shows.
"""

import numpy as np

from vision.avatar.boot_shaft import add_boot_shaft
from vision.avatar.foot_joining import join_foot_to_leg
from vision.avatar.foot_laces import is_stretched_trainer, restore_laces
from vision.avatar.foot_layers import JOIN_DEPTH_PIXELS, FootCutout, cut_out_foot
from vision.avatar.foot_substitution import (
    are_feet_alike,
    create_model_foot,
    is_matching_pair,
    measure_boot_height,
    select_movable_foot,
)
from vision.avatar.legs import move_leg, paint_leg
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_tone import SkinTone
from vision.avatar.straight_legs import (
    MAX_SOLE_STEP,
    adjust_standing_legs,
    is_standing,
    match_shin_widths,
    straighten_legs,
)
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.parts import SkinPart, Stance
from vision.body.shape import SIDES, BodyShape

# Along the leg.
SHIN_POSITION = 0.8
MIN_FOOT_GAP_PIXELS = 4


def build_stance(subject: Subject, tone: SkinTone, photographed_legs: tuple[SkinPart, ...]) -> Stance:
    photographed = subject.measurement.shape
    own_feet = [cut_out_foot(subject, side) for side in SIDES]
    movable_foot = select_movable_foot(subject, own_feet)
    substitute = movable_foot or create_model_foot(subject, tone)
    if is_stretched_trainer(substitute):
        substitute = restore_laces(substitute)

    min_ankle_gap = 2 * _measure_inner_reach(substitute) + MIN_FOOT_GAP_PIXELS
    if _are_ankles_located(subject) and is_standing(photographed):
        pair = _select_pair(subject, *own_feet)
        # Two copies of one foot have no perspective that would explain a step between them.
        shape = adjust_standing_legs(photographed, min_ankle_gap, MAX_SOLE_STEP if pair else 0)
        shape = shape if pair else match_shin_widths(shape)
        moved_sides = () if shape is photographed else SIDES
        legs = tuple(
            move_leg(photographed_legs[side], photographed.legs[side], shape.legs[side]) for side in moved_sides
        )
        shifts = np.round([shape.feet[side].toe - photographed.feet[side].toe for side in SIDES]).astype(int).tolist()
        feet = [foot.translate(*shifts[side]) for side, foot in enumerate(pair)]
    else:
        shape, feet = straighten_legs(photographed, min_ankle_gap), []
        legs = tuple(_synthesize_leg(subject, shape, tone, side) for side in SIDES)
    layers = [
        join_foot_to_leg(feet[side] if feet else _place_foot(substitute, shape, side), shape.legs[side], part.layer)
        for side, part in enumerate(legs or photographed_legs)
    ]
    if not (movable_foot or feet or substitute.has_bare_ankle) and (height := measure_boot_height(subject)):
        layers = [add_boot_shaft(layers[side], shape.legs[side], height) for side in SIDES]
    return Stance(shape, legs, tuple(layers))


def _are_ankles_located(subject: Subject) -> bool:
    """An intact foot or a bare shin shows where a leg ends."""
    measurement = subject.measurement
    return all(
        region.opening is not None or (skin & subject.figure.select_stroke(leg.compute_centres(SHIN_POSITION))).any()
        for region, skin, leg in zip(measurement.feet, measurement.skin.legs, measurement.shape.legs, strict=True)
    )


def _select_pair(subject: Subject, left: FootCutout | None, right: FootCutout | None) -> list[FootCutout]:
    """Return both feet if they can stand as photographed, and otherwise neither."""
    if left is None or right is None or any(region.fragment for region in subject.measurement.feet):
        return []
    if is_stretched_trainer(left) and is_stretched_trainer(right):
        return []
    return [left, right] if is_matching_pair(subject.measurement.shape) and are_feet_alike(left, right) else []


def _measure_inner_reach(foot: FootCutout) -> float:
    """Return how far `foot` extends from the middle of its ankle towards the other foot, in pixels."""
    foot = foot.turn_outwards(0)
    return float(foot.layer.box.right - foot.measure_edges(JOIN_DEPTH_PIXELS).mean())


def _place_foot(foot: FootCutout, shape: BodyShape, side: int) -> FootCutout:
    return foot.turn_outwards(side).move_under_leg(shape.legs[side], shape.feet[side].outline[:, 1].max())


def _synthesize_leg(subject: Subject, shape: BodyShape, tone: SkinTone, side: int) -> SkinPart:
    surface = build_limb_surface(Surface.LEG, shape.legs[side], side, shape.torso_length)
    return paint_leg(subject, np.zeros_like(subject.figure.silhouette), surface, tone)

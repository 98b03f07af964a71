"""Builds the layers of one arm: bare, as photographed, and the hand alone."""

from dataclasses import replace

import numpy as np

from vision.avatar.extraction import extract_part
from vision.avatar.hands import attach_hand
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone
from vision.avatar.sleeves import SLEEVE_START
from vision.avatar.subject import Subject
from vision.body.parts import ArmParts
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import compute_inner_distance, dilate_mask, smoothstep

# Positions along the arm.
HAND_LAYER_FADE = (0.78, 0.84)
SHOULDER_FADE = (SLEEVE_START, 0.05)
ARMPIT_FADE = (0.1, 0.22)
# Offsets from the arm's centre, in radii, over which its inner edge fades in above the armpit.
INNER_EDGE_FADE = (-1.0, 0.0)
TORSO_EDGE_FADE_PIXELS = 7.0


def build_arm_parts(
    subject: Subject, surface: SkinSurface, tone: SkinTone, side: int, bare_torso: Layer, clothed_torso: Layer
) -> ArmParts:
    arm, sleeve = subject.measurement.shape.arms[side], subject.measurement.sleeves[side]
    joined = attach_hand(subject, surface, side)
    cap_distance = np.linalg.norm(surface.box.create_grid() - arm.compute_centres(0), axis=2) * (surface.positions < 0)
    alpha = joined.alpha * smoothstep(arm.radii[0], arm.radii[0] - 2, cap_distance)
    bare = paint_skin(subject, joined.skin, replace(surface, alpha=alpha), joined.shading, tone)
    box = bare.layer.box
    positions = surface.positions[box.get_slices(surface.box)]

    # The photographed skin keeps the sleeve's shadow; the bare arm under it gives the outline and fills any gaps.
    below_sleeve = bare.layer.apply_mask(dilate_mask(~sleeve[box.get_slices(CANVAS)] & (bare.layer.alpha > 0.9), 8))
    photographed_skin = extract_part(subject.person, joined.skin).crop_to(box).apply_mask(bare.layer.alpha**4)
    original = composite_layers([below_sleeve, photographed_skin, extract_part(subject.person, sleeve)])
    return ArmParts(
        bare=replace(bare, layer=_blend_into_torso(bare.layer, bare_torso, arm, side)),
        hand=bare.layer.apply_mask(smoothstep(*HAND_LAYER_FADE, positions)).trim_margins(),
        original=_blend_into_torso(original, clothed_torso, arm, side),
        hand_direction=joined.direction,
        is_hand_visible=joined.is_photographed,
    )


def _blend_into_torso(layer: Layer, torso: Layer, arm: Limb, side: int) -> Layer:
    """Fade the top of the arm, and its inner edge above the armpit, wherever `torso` lies behind it."""
    positions, offsets = arm.locate_points(layer.box.create_grid())
    outward = OUTWARD_SIGNS[side] * offsets / arm.compute_radii(positions)
    opacity = np.maximum(smoothstep(*INNER_EDGE_FADE, outward), smoothstep(*ARMPIT_FADE, positions))
    opacity *= smoothstep(*SHOULDER_FADE, positions)
    backing = smoothstep(0, TORSO_EDGE_FADE_PIXELS, compute_inner_distance(torso.crop_to(layer.box).alpha))
    return layer.apply_mask(1 - backing * (1 - opacity))

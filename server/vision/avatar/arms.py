"""Builds the layers of one arm: bare, as photographed, and the hand alone."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.extraction import extract_part
from vision.avatar.hands import attach_hand
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone
from vision.avatar.sleeves import SLEEVE_START
from vision.avatar.subject import Subject
from vision.body.parts import ArmParts
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.geometry import compute_angle
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import compute_inner_distance, dilate_mask, erode_mask, smoothstep

# Positions along the arm.
HAND_LAYER_FADE = (0.78, 0.84)
SHOULDER_FADE = (SLEEVE_START, 0.05)
HEM_CLEARANCE = 0.025
ARMPIT_FADE = (0.07, 0.16)
# Offsets from the arm's centre, in radii, over which its inner edge fades in above the armpit.
INNER_EDGE_FADE = (-1.0, 0.0)
MAX_HANGING_ANGLE_RADIANS = 0.55
TORSO_EDGE_FADE_PIXELS = 7.0
SLEEVE_OVERLAP_PIXELS = 12.0


def build_arm_parts(
    subject: Subject, surface: SkinSurface, tone: SkinTone, side: int, bare_torso: Layer, clothed_torso: Layer
) -> ArmParts:
    arm, sleeve = subject.measurement.shape.arms[side], subject.measurement.sleeves[side]
    joined = attach_hand(subject, surface, side)
    cap_distance = np.linalg.norm(surface.box.create_grid() - arm.compute_centres(0), axis=2) * (surface.positions < 0)
    alpha = joined.alpha * smoothstep(arm.radii[0], arm.radii[0] - 2, cap_distance)
    bare = paint_skin(subject, joined.skin, replace(surface, alpha=alpha), joined.shading, tone)
    positions = surface.positions[bare.layer.box.get_slices(surface.box)]
    original = _build_original_arm(subject.person, sleeve, joined.skin, bare.layer, positions)
    bone_angles = np.array([0, *map(compute_angle, np.diff(arm.joints, axis=0))])
    return ArmParts(
        bare=replace(bare, layer=_blend_into_torso(bare.layer, bare_torso, arm, side)),
        hand=bare.layer.apply_mask(smoothstep(*HAND_LAYER_FADE, positions)).trim_margins(),
        original=_blend_into_torso(original, clothed_torso, arm, side),
        hand_direction=joined.direction,
        is_hanging=joined.is_photographed and bool(np.ptp(bone_angles) < MAX_HANGING_ANGLE_RADIANS),
    )


def _build_original_arm(
    person: Layer, sleeve: np.ndarray, skin: np.ndarray, bare: Layer, positions: FloatArray
) -> Layer:
    """The photographed skin keeps the sleeve's shadow; the bare arm under it gives the outline and fills any gaps."""
    crop = bare.box.get_slices(CANVAS)
    sleeve_end = np.percentile(np.append(positions[sleeve[crop] & (bare.alpha > 0.5)], SLEEVE_START), 98)
    is_bare = dilate_mask(skin[crop], 2) | (positions > sleeve_end + HEM_CLEARANCE)
    below_sleeve = bare.apply_mask(is_bare | dilate_mask(is_bare, SLEEVE_OVERLAP_PIXELS) & (person.alpha[crop] == 1))
    photographed_skin = extract_part(person, skin).crop_to(bare.box).apply_mask(erode_mask(bare.alpha, 1))
    return composite_layers([below_sleeve, photographed_skin, extract_part(person, sleeve)])


def _blend_into_torso(layer: Layer, torso: Layer, arm: Limb, side: int) -> Layer:
    """Fade the top of the arm, and its inner edge above the armpit, wherever `torso` lies behind it."""
    positions, offsets = arm.locate_points(layer.box.create_grid())
    outward = OUTWARD_SIGNS[side] * offsets / arm.compute_radii(positions)
    opacity = np.maximum(smoothstep(*INNER_EDGE_FADE, outward), smoothstep(*ARMPIT_FADE, positions))
    opacity *= smoothstep(*SHOULDER_FADE, positions)
    backing = smoothstep(0, TORSO_EDGE_FADE_PIXELS, compute_inner_distance(torso.crop_to(layer.box).alpha))
    return layer.apply_mask(1 - backing * (1 - opacity))

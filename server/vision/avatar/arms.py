"""Builds the layers of one arm: bare, as photographed, and the hand alone."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.extraction import extract_part, soften_boundary
from vision.avatar.measurement import Measurement
from vision.avatar.ownership import SLEEVE_START
from vision.avatar.skin_surfaces import SkinSurface, compute_hand_texture_points
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.body.limb_model import load_limb_model, sample_texture
from vision.body.parts import ArmParts
from vision.geometry import normalize_vectors
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import blur_image, dilate_mask, keep_largest_component, smoothstep

# In squared torso lengths. A whole hand covers about 0.035; less than this is a hand in a pocket or a long cuff.
MIN_HAND_AREA = 0.016
# Positions along the arm.
HAND_LAYER_FADE = (0.78, 0.84)
WRIST_FADE = (0.95, 1.02)
SHOULDER_FADE = (SLEEVE_START, 0.04)
ARMPIT_FADE = (0.1, 0.22)
WRIST_SMOOTHING_PIXELS = 3.0
# Added to the forearm's direction: a relaxed hand hangs from the wrist.
HAND_DROOP = np.array([0, 0.8])


def build_arm_parts(
    person: Layer, measurement: Measurement, surface: SkinSurface, tone: SkinTone, side: int
) -> ArmParts:
    torso_length, arm = measurement.shape.torso_length, measurement.shape.arms[side]
    skin, positions = measurement.skin.arms[side], surface.positions
    crop = surface.box.get_slices(CANVAS)
    hand = keep_largest_component(skin[crop] & (positions > WRIST_FADE[0]))
    is_hand_visible = bool((hand & (positions > 1)).sum() >= MIN_HAND_AREA * torso_length**2)
    shading = compute_mean_shading(surface)
    usable_skin = skin.copy()
    if is_hand_visible:
        direction = normalize_vectors(surface.box.create_grid()[hand].mean(axis=0) - arm.joints[2])
        alpha = _attach_real_hand(surface, hand, person.alpha[crop])
    else:
        direction = normalize_vectors(normalize_vectors(arm.joints[2] - arm.joints[1]) + HAND_DROOP)
        hand_points = compute_hand_texture_points(
            surface.box.create_grid(), arm.compute_centres(1), direction, side, torso_length
        )
        alpha, shading = _attach_model_hand(surface, shading, hand_points)
        usable_skin[crop] &= positions < WRIST_FADE[0]

    # The top of the arm fades into the torso, which has the shoulder; so does its inner edge above the armpit.
    shoulder_fade = smoothstep(*SHOULDER_FADE, positions)
    inner_fade = np.maximum(smoothstep(0, 0.45, surface.texture_points[..., 0]), smoothstep(*ARMPIT_FADE, positions))
    surface = replace(surface, alpha=alpha * (positions > SLEEVE_START))
    bare = paint_skin(person, usable_skin, surface, shading, tone, torso_length)
    inside = bare.layer.box.get_slices(surface.box)
    hand_layer = bare.layer.apply_mask(smoothstep(*HAND_LAYER_FADE, positions[inside])).trim_margins()
    original = extract_part(person, measurement.sleeves[side] | usable_skin)
    original = original.apply_mask(smoothstep(*SHOULDER_FADE, arm.locate_points(original.box.create_grid())[0]))
    return ArmParts(
        bare=replace(bare, layer=bare.layer.apply_mask((shoulder_fade * inner_fade)[inside])),
        hand=hand_layer,
        original=original if is_hand_visible else composite_layers([hand_layer, original]),
        hand_direction=direction,
        is_hand_visible=is_hand_visible,
    )


def _attach_real_hand(surface: SkinSurface, hand: np.ndarray, person_alpha: Mask) -> Mask:
    """Return the opacity of the forearm joined to the photographed hand, with any step at the old cuff rounded off."""
    positions = surface.positions
    forearm_end = max(float(np.percentile(positions[hand], 12)), WRIST_FADE[1])
    hand_alpha = person_alpha * soften_boundary(hand, person_alpha > 0.5) * dilate_mask(hand, 3)
    joined = np.maximum(surface.alpha * (positions < forearm_end), hand_alpha * smoothstep(*WRIST_FADE, positions))
    rounded = smoothstep(0.37, 0.63, blur_image(joined, WRIST_SMOOTHING_PIXELS))
    at_wrist = smoothstep(0.88, 0.94, positions) * smoothstep(forearm_end + 0.07, forearm_end + 0.03, positions)
    return joined + at_wrist * (rounded - joined)


def _attach_model_hand(surface: SkinSurface, shading: FloatArray, hand_points: Points) -> tuple[Mask, FloatArray]:
    """Return the opacity and shading of the forearm joined to the limb model's hand."""
    hand_shading, hand_alpha = np.moveaxis(sample_texture(load_limb_model().hand, hand_points), -1, 0)
    share = smoothstep(*WRIST_FADE, surface.positions)
    return surface.alpha + share * (hand_alpha - surface.alpha), shading + share * (hand_shading - shading)

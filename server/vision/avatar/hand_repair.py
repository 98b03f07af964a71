"""Joins a modelled hand to a photographed arm whose own hand goes with the old bottom. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.avatar.arm_substitution import ArmSource
from vision.avatar.arms import build_arm_parts
from vision.avatar.cloth_outline import select_body_width
from vision.avatar.hand_visibility import needs_model_hand
from vision.avatar.regions import Region
from vision.avatar.skin_tone import SkinTone
from vision.avatar.subject import Subject
from vision.body.parts import OriginalClothes
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import dilate_mask, smooth_outline, smoothstep

ARM_REACH = 0.2
HAND_LENGTH = 0.45
# Positions along the arm: where the modelled arm appears, and where the photographed skin gives way to it.
MODEL_FADE = (0.35, 0.45)
SKIN_FADE = (0.84, 0.68)
CUFF_MARGIN = 0.06
# Within this distance of the body, the top behind the replaced forearm stays.
TOP_EASE = 0.09
# Positions along the arm, and how far the photographed skin may stand out of the modelled arm at each.
SKIN_TAPER = ((0.35, 0.5, 0.72), (ARM_REACH, 0.07, 0.0))


def repair_hands(clothes: OriginalClothes, subject: Subject, tone: SkinTone) -> OriginalClothes:
    if clothes.unmoved is None:
        return clothes
    arms = clothes.unmoved.arms
    for side in SIDES:
        if needs_model_hand(subject, side):
            arms = _replace_hand(arms, subject, tone, side)
    return replace(clothes, unmoved=replace(clothes.unmoved, arms=arms))


def _replace_hand(arms: Layer, subject: Subject, tone: SkinTone, side: int) -> Layer:
    measurement, torso_length = subject.measurement, subject.measurement.shape.torso_length
    arm, empty = measurement.shape.arms[side], Layer.create_empty()
    box = Box.from_points(arm.joints, HAND_LENGTH * torso_length).intersect(CANVAS)
    positions, offsets = np.zeros(CANVAS.shape), np.full(CANVAS.shape, np.inf)
    positions[box.get_slices(CANVAS)], offsets[box.get_slices(CANVAS)] = arm.locate_points(box.create_grid())

    forearms = tuple(skin & (positions < SKIN_FADE[0]) for skin in measurement.skin.arms)
    source = replace(subject, measurement=replace(measurement, skin=replace(measurement.skin, arms=forearms)))
    modelled = build_arm_parts(ArmSource(source, has_hand=False), tone, side, empty, empty).original
    modelled = modelled.apply_mask(smoothstep(*MODEL_FADE, positions[modelled.box.get_slices(CANVAS)]))

    overhangs = np.abs(offsets) - arm.compute_radii(positions) - np.interp(positions, *SKIN_TAPER) * torso_length
    skin_opacity = smoothstep(*SKIN_FADE, positions) * smoothstep(1, -1, overhangs)
    cuff_position = np.max(positions[measurement.sleeves[side]], initial=0) + CUFF_MARGIN
    opacity = np.maximum(
        skin_opacity, smooth_outline((subject.label_map == Region.UPPER) & (positions < cuff_position))
    )
    opacity[(np.abs(offsets) > ARM_REACH * torso_length) | dilate_mask(measurement.skin.arms[1 - side], 2)] = 1
    top = (subject.label_map == Region.UPPER) & select_body_width(measurement.shape, TOP_EASE * torso_length)
    behind, in_front = (
        arms.apply_mask(mask[arms.box.get_slices(CANVAS)]) for mask in (smooth_outline(top & (opacity < 1)), opacity)
    )
    return composite_layers([behind, modelled, in_front]).trim_margins()

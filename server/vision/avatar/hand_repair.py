"""Completes the forearms and hands that the old bottom hides. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.avatar.arm_proportions import create_average_arm
from vision.avatar.arm_substitution import ArmSource
from vision.avatar.arms import build_arm_parts, build_original_skin
from vision.avatar.cloth_outline import OVERLAP, select_body_width
from vision.avatar.extraction import extract_part
from vision.avatar.forearm_outline import restore_forearm_outline
from vision.avatar.hand_visibility import needs_model_hand
from vision.avatar.long_coat import relabel_long_coat
from vision.avatar.measurement import Measurement
from vision.avatar.regions import Region
from vision.avatar.skin_tone import SkinTone
from vision.avatar.subject import Subject
from vision.body.parts import OriginalClothes
from vision.body.shape import LIMB_POSITIONS, SIDES, Limb
from vision.geometry import compute_distance
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import close_mask, dilate_mask, erode_mask, smooth_outline, smoothstep

ARM_REACH = 0.2
HAND_LENGTH = 0.45
MAX_FOREARM_RADIUS = 0.1
# The pose model puts the wrist of a pocketed hand too high.
MIN_FOREARM_LENGTH = 0.43
# The modelled skin takes the colour of the photographed arms, within these gains, if they show this many pixels.
SKIN_GAIN_RANGE = (0.8, 1.15)
MIN_SKIN_SAMPLE_COUNT = 200
SKIN_RIM_PIXELS = 3
# Positions along the arm: where the modelled arm appears, and where the photographed skin gives way to it.
MODEL_FADE = (0.35, 0.45)
SKIN_FADE = (0.84, 0.68)
AVERAGE_GIRTH_FADE = (0.7, 0.95)
CUFF_MARGIN = 0.06
# Within this distance of the body, the top behind the replaced forearm stays.
TOP_EASE = 0.16
# Positions along the arm, and how far the photographed skin may stand out of the modelled arm at each.
SKIN_TAPER = ((0.35, 0.5, 0.72), (ARM_REACH, 0.07, 0.0))


def repair_hands(clothes: OriginalClothes, subject: Subject, tone: SkinTone) -> OriginalClothes:
    if clothes.unmoved is None:
        return clothes
    arms, subject = clothes.unmoved.arms, relabel_long_coat(subject)
    for side in SIDES:
        if needs_model_hand(subject, side):
            arms = _replace_hand(arms, subject, tone, side)
        else:
            arms = restore_forearm_outline(arms, subject, side)
    return replace(clothes, unmoved=replace(clothes.unmoved, arms=arms))


def _replace_hand(arms: Layer, subject: Subject, tone: SkinTone, side: int) -> Layer:
    measurement, torso_length = subject.measurement, subject.measurement.shape.torso_length
    arm = _complete_forearm(measurement, side)
    box = Box.from_points(arm.joints, HAND_LENGTH * torso_length).intersect(CANVAS)
    positions, offsets = np.zeros(CANVAS.shape), np.full(CANVAS.shape, np.inf)
    positions[box.get_slices(CANVAS)], offsets[box.get_slices(CANVAS)] = arm.locate_points(box.create_grid())

    modelled = _render_model_arm(subject, arm, tone, side)
    modelled = modelled.apply_mask(smoothstep(*MODEL_FADE, positions[modelled.box.get_slices(CANVAS)]))

    overhangs = np.abs(offsets) - arm.compute_radii(positions) - np.interp(positions, *SKIN_TAPER) * torso_length
    skin_opacity = smoothstep(*SKIN_FADE, positions) * smoothstep(1, -1, overhangs)
    cuff_position = np.max(positions[measurement.sleeves[side]], initial=0) + CUFF_MARGIN
    is_cloth = np.isin(subject.label_map, (Region.UPPER, Region.LOWER))
    opacity = np.maximum(skin_opacity, smooth_outline(is_cloth & (positions < cuff_position)))
    opacity[(np.abs(offsets) > ARM_REACH * torso_length) | dilate_mask(measurement.skin.arms[1 - side], 2)] = 1
    top = (subject.label_map == Region.UPPER) & select_body_width(measurement.shape, TOP_EASE * torso_length)
    behind, in_front = (
        arms.apply_mask(mask[arms.box.get_slices(CANVAS)]) for mask in (smooth_outline(top & (opacity < 1)), opacity)
    )
    forearm = measurement.skin.arms[side] & (np.abs(offsets) < MAX_FOREARM_RADIUS * torso_length)
    backing = _fill_top_behind(subject, forearm & (opacity < 1))
    return composite_layers([backing, behind, modelled, in_front]).trim_margins()


def _fill_top_behind(subject: Subject, forearm: np.ndarray) -> Layer:
    """Return the top's fabric where it lies on both sides of the removed `forearm`."""
    radius = MAX_FOREARM_RADIUS * subject.measurement.shape.torso_length
    cloth = (subject.label_map == Region.UPPER) & dilate_mask(forearm, 2 * radius)
    gap = close_mask(cloth, radius) & forearm
    if not gap.any():
        return Layer.create_empty()
    layer = extract_part(subject.person, cloth, gap)
    return layer.apply_mask(dilate_mask(gap, OVERLAP)[layer.box.get_slices(CANVAS)])


def _complete_forearm(measurement: Measurement, side: int) -> Limb:
    """Return the arm with a forearm of plausible length and an average wrist; the photo shows neither."""
    arm = measurement.shape.arms[side]
    shoulder, elbow, wrist = arm.joints
    length = max(compute_distance(elbow, wrist), MIN_FOREARM_LENGTH * measurement.shape.torso_length)
    shares = smoothstep(*AVERAGE_GIRTH_FADE, LIMB_POSITIONS)
    radii = arm.radii + shares * (create_average_arm(measurement, side).radii - arm.radii)
    return replace(arm, joints=np.array([shoulder, elbow, elbow + length * arm.end_direction]), radii=radii)


def _render_model_arm(subject: Subject, arm: Limb, tone: SkinTone, side: int) -> Layer:
    """Return the skin of `arm` beyond the photographed sleeve, in the light of the photographed skin."""
    measurement, empty, no_skin = subject.measurement, Layer.create_empty(), np.zeros(CANVAS.shape, bool)
    arms = measurement.shape.arms
    shape = replace(measurement.shape, arms=(*arms[:side], arm, *arms[side + 1 :]))
    skin = replace(measurement.skin, arms=(no_skin, no_skin))
    source = replace(subject, measurement=replace(measurement, shape=shape, skin=skin))
    bare = build_arm_parts(ArmSource(source, has_hand=False), tone, side, empty, empty).bare.layer
    samples = erode_mask(measurement.skin.arms[0] | measurement.skin.arms[1], SKIN_RIM_PIXELS)
    if samples.sum() > MIN_SKIN_SAMPLE_COUNT:
        gains = np.median(subject.person.colour[samples], axis=0) / np.median(bare.colour[bare.alpha > 0.5], axis=0)
        gains *= np.clip(gains.mean(), *SKIN_GAIN_RANGE) / gains.mean()
        bare = Layer.from_colour(np.minimum(bare.colour * gains, 1), bare.alpha, bare.box)
    positions, _ = arm.locate_points(bare.box.create_grid())
    return build_original_skin(subject.person, measurement.sleeves[side], no_skin, bare, positions)

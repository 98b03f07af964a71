"""Completes the forearms and hands that the old bottom hides. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.arm_proportions import create_average_arm
from vision.avatar.arm_substitution import ArmSource
from vision.avatar.arms import build_arm_parts, build_original_skin
from vision.avatar.cloth_outline import OVERLAP, select_body_width
from vision.avatar.drawing import draw_stroke
from vision.avatar.extraction import extract_part
from vision.avatar.forearm_outline import restore_forearm_outline
from vision.avatar.hand_visibility import needs_model_hand
from vision.avatar.regions import Region
from vision.avatar.skin_tone import SkinTone
from vision.avatar.subject import Subject
from vision.body.parts import OriginalClothes, UnmovedClothes
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, Limb
from vision.geometry import compute_distance
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import (
    close_mask,
    dilate_mask,
    erode_mask,
    keep_seeded_components,
    open_mask,
    sample_image,
    smooth_outline,
    smoothstep,
)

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
MAX_REMNANT_RADIUS = 0.03
# From the outer side of a long sleeve to the wrist inside it, and how far the wrist is moved to keep to that.
MAX_CUFF_EASE = 0.03
MAX_WRIST_SHIFT = 0.12
CUFF_POSITIONS = np.linspace(0.85, 1, 4)
CUFF_EASE_PIXELS = 2
CUFF_END_PERCENTILE = 97
CUFF_MARGIN = 0.06
# Within this distance of the body, the top behind the replaced forearm stays.
TOP_EASE = 0.16
# Positions along the arm, and how far the photographed skin may stand out of the modelled arm at each.
SKIN_TAPER = ((0.35, 0.5, 0.72), (ARM_REACH, 0.07, 0.0))


def repair_hands(clothes: OriginalClothes, subject: Subject, tone: SkinTone) -> OriginalClothes:
    if clothes.unmoved is None:
        return clothes
    unmoved = clothes.unmoved
    for side in SIDES:
        if needs_model_hand(subject, side):
            unmoved = _replace_hand(unmoved, subject, tone, side)
        else:
            unmoved = replace(unmoved, arms=restore_forearm_outline(unmoved.arms, subject, side))
    return replace(clothes, unmoved=unmoved)


def _replace_hand(unmoved: UnmovedClothes, subject: Subject, tone: SkinTone, side: int) -> UnmovedClothes:
    measurement, torso_length = subject.measurement, subject.measurement.shape.torso_length
    arms, arm = unmoved.arms, _complete_forearm(subject, side)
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
    old_hand = _select_old_hand(subject, side) & (positions > SKIN_FADE[0])
    opacity[dilate_mask(old_hand, OVERLAP) & ~is_cloth] = 0
    top = (subject.label_map == Region.UPPER) & select_body_width(measurement.shape, TOP_EASE * torso_length)
    behind, in_front = (
        arms.apply_mask(mask[arms.box.get_slices(CANVAS)]) for mask in (smooth_outline(top & (opacity < 1)), opacity)
    )
    forearm = measurement.skin.arms[side] & (np.abs(offsets) < MAX_FOREARM_RADIUS * torso_length)
    backing = _fill_top_behind(subject, forearm & (opacity < 1))
    top_layer = _remove_hand_remnants(composite_layers([unmoved.top, behind]), old_hand, subject, side)
    cuff = _complete_cuff(subject, side, positions, np.abs(offsets) - arm.compute_radii(positions))
    return replace(
        unmoved,
        top=composite_layers([backing, top_layer]),
        arms=composite_layers([modelled, cuff, in_front]).trim_margins(),
    )


def _select_old_hand(subject: Subject, side: int) -> np.ndarray:
    """Return the skin around the wrist, apart from the other arm, a bare midriff and a print on the top."""
    figure = subject.figure
    skin = (subject.label_map == Region.SKIN) & ~subject.measurement.skin.arms[1 - side]
    near_hand = figure.select_stroke(figure.landmarks.get_hand_axis(side), ARM_REACH)
    midriff = keep_seeded_components(skin, figure.select_spine())
    on_top = np.logical_or.accumulate(erode_mask(subject.label_map == Region.UPPER, OVERLAP)[::-1])[::-1]
    return keep_seeded_components(skin & ~midriff, near_hand) & ~on_top


def _complete_cuff(subject: Subject, side: int, positions: FloatArray, heights: FloatArray) -> Layer:
    """Return a long sleeve, continued over the modelled arm where the old bottom hid it."""
    sleeve = subject.measurement.sleeves[side] & (positions > SKIN_FADE[1])
    end_position = np.percentile(np.append(positions[sleeve], 0), CUFF_END_PERCENTILE)
    tube = (heights < CUFF_EASE_PIXELS) & (positions > SKIN_FADE[1]) & (positions < end_position)
    hidden = tube & np.isin(subject.label_map, (Region.LOWER, Region.BACKGROUND))
    if not hidden.any():
        return Layer.create_empty()
    return extract_part(subject.person, sleeve & tube, tube & dilate_mask(hidden, OVERLAP))


def _remove_hand_remnants(top: Layer, old_hand: np.ndarray, subject: Subject, side: int) -> Layer:
    """A thumb or the rim of a pocket can be parsed as the top, and then protrudes from its hem."""
    torso_length, crop = subject.measurement.shape.torso_length, top.box.get_slices(CANVAS)
    near_hand = draw_stroke(subject.figure.landmarks.get_hand_axis(side), ARM_REACH * torso_length, CANVAS.shape)
    solid = dilate_mask(open_mask((top.alpha > 0.5) & ~old_hand[crop], MAX_REMNANT_RADIUS * torso_length), 1)
    return top.apply_mask(smooth_outline(solid | ~near_hand[crop])).trim_margins()


def _fill_top_behind(subject: Subject, forearm: np.ndarray) -> Layer:
    """Return the top's fabric where it lies on both sides of the removed `forearm`."""
    radius = MAX_FOREARM_RADIUS * subject.measurement.shape.torso_length
    cloth = (subject.label_map == Region.UPPER) & dilate_mask(forearm, 2 * radius)
    gap = close_mask(cloth, radius) & forearm
    if not gap.any():
        return Layer.create_empty()
    layer = extract_part(subject.person, cloth, gap)
    return layer.apply_mask(dilate_mask(gap, OVERLAP)[layer.box.get_slices(CANVAS)])


def _complete_forearm(subject: Subject, side: int) -> Limb:
    """Return the arm with a forearm of plausible length and an average wrist; the photo shows neither."""
    measurement = subject.measurement
    arm = _move_wrist_into_cuff(subject, side)
    shoulder, elbow, wrist = arm.joints
    length = max(compute_distance(elbow, wrist), MIN_FOREARM_LENGTH * measurement.shape.torso_length)
    shares = smoothstep(*AVERAGE_GIRTH_FADE, LIMB_POSITIONS)
    radii = arm.radii + shares * (create_average_arm(measurement, side).radii - arm.radii)
    return replace(arm, joints=np.array([shoulder, elbow, elbow + length * arm.end_direction]), radii=radii)


def _move_wrist_into_cuff(subject: Subject, side: int) -> Limb:
    """The pose model puts the wrist of a pocketed hand too near to the body."""
    shape, sign = subject.measurement.shape, OUTWARD_SIGNS[side]
    arm = shape.arms[side]
    steps = np.arange(round((MAX_FOREARM_RADIUS + MAX_WRIST_SHIFT) * shape.torso_length))
    points = np.round(arm.compute_centres(CUFF_POSITIONS)[:, None] + np.outer(steps, (sign, 0)))
    widths = np.logical_and.accumulate(sample_image(subject.label_map, points) == Region.UPPER, axis=1).sum(axis=1)
    ease = np.median(widths - arm.compute_radii(CUFF_POSITIONS)) / shape.torso_length
    shift = sign * np.clip(ease - MAX_CUFF_EASE, 0, MAX_WRIST_SHIFT) * shape.torso_length
    return replace(arm, joints=arm.joints + np.outer((0, 0, 1), (shift, 0)))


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

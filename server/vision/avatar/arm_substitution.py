"""Replaces a bent, hidden or damaged arm of the photo by one that hangs at the side."""

from dataclasses import dataclass, replace
from typing import TypeVar

import cv2
import numpy as np

from vision.avatar.arm_checks import is_arm_intact, is_elbow_behind_torso, is_hand_evenly_lit
from vision.avatar.arm_proportions import correct_covered_arms, create_average_arm
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.arm_motion import ArmMotion
from vision.body.pose_presets import HangingArm, PosedArm
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, Limb
from vision.geometry import compute_angle
from vision.layer import CANVAS, Layer
from vision.raster import dilate_mask, sample_image, smoothstep

Item = TypeVar("Item")

# The mean angles of people who stand as the photo guide asks.
REST_POSE = HangingArm(0.16, 0.07, 0.07)
# In radians from straight down. An arm that is held further out looks odd beside one at rest,
# and its hand is seen edge-on.
MAX_UNPAIRED_ANGLE = 0.3
# A forearm that turns inwards by more lies in front of the thigh, where its hand is enlarged.
MIN_UNPAIRED_FOREARM_ANGLE = -0.25
# In torso lengths. Skin this near to the hair has strands on it, which must not move with the arm.
STRAY_HAIR_REACH = 0.1
# A sleeve with less than this share of the other one's area is replaced by it.
MIN_SLEEVE_SHARE = 0.55
# Relative to the average arm's. A wrist that measures less is seen edge-on, or the hip hides part of it.
MIN_WRIST_GIRTH = 0.95
# Positions along the arm, from where that limit starts to apply to where it applies fully.
WRIST_GIRTH_FADE = (0.6, 0.85)


@dataclass(frozen=True)
class ArmSource:
    subject: Subject  # in which the arm hangs
    has_hand: bool


def select_arm_source(subject: Subject, side: int) -> ArmSource:
    """Prefer the arm itself, then the mirror image of the other arm, then an arm of the limb model."""
    is_intact = [is_arm_intact(subject, each) for each in SIDES]
    average_arm = create_average_arm(subject.measurement, side)
    if not all(is_intact):
        is_intact = [is_intact[each] and _can_be_mirrored(subject, each) for each in SIDES]
    subject = _remove_stray_hair(replace(subject, measurement=correct_covered_arms(subject.measurement)))
    shape = subject.measurement.shape
    if is_intact[side]:
        if is_elbow_behind_torso(shape, side):
            subject = _move_to_rest(subject, side, shape.arms[side], side)
        return ArmSource(_widen_wrist(subject, side, average_arm), has_hand=True)
    if is_intact[1 - side]:
        other = shape.arms[1 - side]
        mirrored = replace(other, centre_offsets=-other.centre_offsets)
        subject = _move_to_rest(subject, 1 - side, mirrored, side)
        return ArmSource(_widen_wrist(subject, side, average_arm), has_hand=True)
    # Hair, a bag or the body may hide one sleeve.
    areas = [sleeve.sum() for sleeve in subject.measurement.sleeves]
    sleeve_side = side if areas[side] >= MIN_SLEEVE_SHARE * areas[1 - side] else 1 - side
    skin = replace(subject.measurement.skin, arms=tuple(np.zeros(CANVAS.shape, bool) for _ in SIDES))
    sleeves_only = replace(subject, measurement=replace(subject.measurement, skin=skin))
    return ArmSource(_move_to_rest(sleeves_only, sleeve_side, average_arm, side), has_hand=False)


def _can_be_mirrored(subject: Subject, side: int) -> bool:
    """The mirror image repeats every flaw, so the arm has to be near its rest pose and its hand in even light."""
    shoulder, elbow, wrist = subject.measurement.shape.arms[side].joints
    arm_angle, forearm_angle = (OUTWARD_SIGNS[side] * compute_angle(wrist - joint) for joint in (shoulder, elbow))
    is_near_rest = arm_angle <= MAX_UNPAIRED_ANGLE and forearm_angle >= MIN_UNPAIRED_FOREARM_ANGLE
    return is_near_rest and is_hand_evenly_lit(subject, side)


def _widen_wrist(subject: Subject, side: int, average_arm: Limb) -> Subject:
    shape = subject.measurement.shape
    arm = shape.arms[side]
    deficits = np.maximum(MIN_WRIST_GIRTH * average_arm.radii - arm.radii, 0)
    arm = replace(arm, radii=arm.radii + deficits * smoothstep(*WRIST_GIRTH_FADE, LIMB_POSITIONS))
    shape = replace(shape, arms=_replace_item(shape.arms, side, arm))
    return replace(subject, measurement=replace(subject.measurement, shape=shape))


def _remove_stray_hair(subject: Subject) -> Subject:
    measurement = subject.measurement
    is_clear = ~dilate_mask(subject.label_map == Region.HAIR, STRAY_HAIR_REACH * measurement.shape.torso_length)
    skin = replace(measurement.skin, arms=tuple(arm & is_clear for arm in measurement.skin.arms))
    return replace(subject, measurement=replace(measurement, skin=skin))


def _move_to_rest(subject: Subject, source_side: int, limb: Limb, side: int) -> Subject:
    """Return `subject` with `limb` hanging on `side`, covered with the pixels of the arm on `source_side`."""
    measurement, shape = subject.measurement, subject.measurement.shape
    source, target = shape.arms[source_side], REST_POSE.place_arm(limb, shape, side)
    motion = ArmMotion(PosedArm(source, source.end_direction), target, side, is_mirrored=source_side != side)
    box = motion.compute_box(shape.torso_length).intersect(CANVAS)
    sources = motion.find_sources(box.create_grid()).astype(np.float32)

    def move_mask(mask: np.ndarray) -> np.ndarray:
        moved = np.zeros(CANVAS.shape, bool)
        moved[box.get_slices(CANVAS)] = sample_image(mask.astype(np.float32), sources) > 0.5
        return moved

    # Bilinear sampling would blur the fingers.
    pixels = np.clip(cv2.remap(subject.person.pixels, sources[..., 0], sources[..., 1], cv2.INTER_CUBIC), 0, 1)
    arm_skins = _replace_item(measurement.skin.arms, side, move_mask(measurement.skin.arms[source_side]))
    measurement = replace(
        measurement,
        shape=replace(shape, arms=_replace_item(shape.arms, side, target.limb)),
        skin=replace(measurement.skin, arms=arm_skins),
        sleeves=_replace_item(measurement.sleeves, side, move_mask(measurement.sleeves[source_side])),
    )
    return replace(subject, person=Layer(pixels.astype(np.float32), box).crop_to(CANVAS), measurement=measurement)


def _replace_item(items: tuple[Item, ...], index: int, item: Item) -> tuple[Item, ...]:
    return (*items[:index], item, *items[index + 1 :])

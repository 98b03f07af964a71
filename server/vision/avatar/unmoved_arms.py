"""Selects the photographed arms with their sleeves, in front of a new bottom. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.cloth_outline import OVERLAP, select_body_width, select_rows
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import SIDES
from vision.raster import close_mask, dilate_mask, erode_mask, keep_seeded_components

# From the bones.
SLEEVE_REACH = 0.2
FOREARM_REACH = 0.1
HAND_REACH = 0.06
WRIST_RADIUS = 0.05
FINGER_RADIUS = 0.022
# The photographed thigh can be this much wider than the measured body.
THIGH_EASE = 0.04
HIP_EASE = 0.06
CUFF_SLANT = 0.02
SPECK_RADIUS_PIXELS = 1.5
MIN_BOTTOM_RADIUS_PIXELS = 4


def select_unmoved_arms(subject: Subject) -> np.ndarray:
    figure, shape = subject.figure, subject.measurement.shape
    lower = subject.label_map == Region.LOWER
    bottom = keep_seeded_components(erode_mask(lower, MIN_BOTTOM_RADIUS_PIXELS), figure.select_spine(SLEEVE_REACH))
    off_bottom = lower & ~dilate_mask(bottom, 2 * MIN_BOTTOM_RADIUS_PIXELS)
    arms = _select_arm(subject, 0, off_bottom) | _select_arm(subject, 1, off_bottom)
    arms &= ~_select_cloth_beside_skin(subject)
    # A bare thigh that a hand touches may have been given to the arm.
    is_near_legs = figure.compute_distance_to(np.any(subject.measurement.skin.legs, axis=0)) < FOREARM_REACH
    is_on_thigh = is_near_legs & select_body_width(shape, THIGH_EASE * shape.torso_length)
    hands = close_mask(_select_hand_outline(subject, 0) | _select_hand_outline(subject, 1), OVERLAP)
    left, right = (figure.select_stroke(figure.landmarks.get_arm(side), WRIST_RADIUS) for side in SIDES)
    arms &= ~is_on_thigh | hands | left | right
    return keep_seeded_components(arms, left | right | figure.finger_bones)


def _select_arm(subject: Subject, side: int, off_bottom: np.ndarray) -> np.ndarray:
    figure, measurement, shape = subject.figure, subject.measurement, subject.measurement.shape
    upper, skin = subject.label_map == Region.UPPER, subject.label_map == Region.SKIN
    bones, is_beside_body = figure.landmarks.get_arm(side), ~select_body_width(shape, OVERLAP)
    arm = measurement.skin.arms[side] | measurement.sleeves[side] | figure.select_stroke(bones, HAND_REACH) & upper
    arm |= figure.select_stroke(bones, SLEEVE_REACH) & is_beside_body & select_rows(bottom=shape.waist_y) & upper
    # A long sleeve covers part of the hand.
    arm |= figure.select_stroke(figure.landmarks.get_hand_axis(side), FOREARM_REACH) & is_beside_body & upper
    # A cuff can be parsed as skin, and a watch as the bottom.
    arm |= figure.select_stroke(bones, FOREARM_REACH) & skin & select_rows(bottom=shape.hip_centre[1])
    arm |= figure.select_stroke(bones, HAND_REACH) & off_bottom
    arm |= figure.select_hand(side, HAND_REACH / 2) & skin
    return arm


def _select_cloth_beside_skin(subject: Subject) -> np.ndarray:
    """Return the clothes on the trunk that lie beside a bare part of an arm. A sleeve or a watch covers its axis."""
    figure, shape, skin = subject.figure, subject.measurement.shape, subject.label_map == Region.SKIN
    chains = (np.vstack([shape.arms[side].joints, figure.landmarks.get_hand_axis(side)[1]]) for side in SIDES)
    axis = np.any([figure.select_stroke(chain) for chain in chains], axis=0)
    is_bare = figure.compute_distance_to(axis & skin) + CUFF_SLANT < figure.compute_distance_to(axis & ~skin)
    cloth = keep_seeded_components(~skin, erode_mask(~skin, SPECK_RADIUS_PIXELS))
    return is_bare & cloth & select_body_width(shape, HIP_EASE * shape.torso_length) & select_rows(shape.armpits[0, 1])


def _select_hand_outline(subject: Subject, side: int) -> np.ndarray:
    """Without the hand's landmarks, the outline has to allow for fingers in any direction."""
    landmarks = subject.figure.landmarks
    if landmarks.hands[side] is not None:
        return subject.figure.select_hand(side, FINGER_RADIUS)
    wrist, knuckles = landmarks.get_hand_axis(side)
    return subject.figure.select_stroke(np.array([wrist, 1.5 * knuckles - 0.5 * wrist]), FOREARM_REACH)
